import { getTexts, pressButton, pressTab } from '../../support/interactions';
import { createMust, createPeople } from '../../support/records';
import { renderApp } from '../../support/renderApp';

export const DONE_FIELDS = { status: 'done', rating: 4, doneAt: '2027-01-05' };

const DEFAULT_MUSTS = [
  createMust({ id: 'alien', title: 'Alien', type: 'film', recommenderId: 'theo' }),
  createMust({ id: 'piranesi', title: 'Piranesi', type: 'book', recommenderId: 'noor' }),
  createMust({ id: 'circe', title: 'Circe', type: 'book', ...DONE_FIELDS }),
];

/** Opens the Musts tab on 10 March 2027. By default Alien and Piranesi are to do, and Circe is done. */
export async function renderMustsTab(musts = DEFAULT_MUSTS) {
  const app = await renderApp({
    now: '2027-03-10T15:00',
    data: { people: createPeople('Noor', 'Theo'), musts },
  });
  await pressTab('Musts');
  return {
    ...app,
    getStoredMust: (title) => app.getStoredData().musts.find((must) => must.title === title),
  };
}

/** Opens the detail screen of the book Piranesi. */
export async function renderMustDetail(overrides = {}) {
  const app = await renderMustsTab([createMust(overrides)]);
  if (overrides.status === 'done') await pressTab('Done');
  await pressButton('Piranesi');
  return app;
}

export function getListedTitles() {
  return getTexts(/^(Alien|Circe|Dune|Piranesi)$/);
}
