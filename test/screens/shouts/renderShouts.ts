import { pressButton, pressTab } from '../../support/interactions';
import { createPeople, createShoutGroup } from '../../support/records';
import { renderApp } from '../../support/renderApp';

/** Opens the Shouts tab. By default it has "Friday coffee" with the members A, B and C. */
export async function renderShouts(data = {}, options = {}) {
  const defaultData = { people: createPeople('A', 'B', 'C'), shoutGroups: [createShoutGroup()] };
  const app = await renderApp({ data: { ...defaultData, ...data }, ...options });
  await pressTab('Shouts');
  return app;
}

export async function renderGroupDetail(data, options) {
  const app = await renderShouts(data, options);
  await pressButton('Friday coffee');
  return app;
}
