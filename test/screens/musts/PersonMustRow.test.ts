import { screen } from '@testing-library/react-native';

import { DONE_FIELDS } from './renderMusts';
import { pressButton } from '../../support/interactions';
import { createMust, createPeople } from '../../support/records';
import { renderPeople } from '../people/renderPeople';

async function renderRecommenderDetail(overrides) {
  const must = createMust({ recommenderId: 'noor', ...overrides });
  await renderPeople({ people: createPeople('Noor'), musts: [must] });
  await pressButton('Noor');
}

describe('a must on the detail screen of its recommender', () => {
  it.each([
    ['Piranesi · To do', {}],
    ['Piranesi · Done', { ...DONE_FIELDS, rating: null }],
    ['Piranesi · Done · 4 stars', DONE_FIELDS],
  ])('has the accessible name "%s"', async (expectedName, overrides) => {
    await renderRecommenderDetail(overrides);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('opens the must', async () => {
    await renderRecommenderDetail();

    await pressButton('Piranesi');

    expect(screen.getByRole('heading', { name: 'Piranesi' })).toBeOnTheScreen();
  });
});
