import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

/** Opens People from Settings. */
export async function renderPeople(data) {
  const app = await renderApp({ data });
  await pressButton('Settings');
  await pressButton(/^People/);
  return app;
}
