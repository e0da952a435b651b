import { screen } from '@testing-library/react-native';

import { getTexts, pressButton, pressControl, pressTab } from '../support/interactions';
import { createMust, createPeople } from '../support/records';
import { renderApp } from '../support/renderApp';

describe('check 9: musts filter and rating', () => {
  beforeEach(async () => {
    const musts = [
      createMust({ id: 'film', title: 'Perfect Days', type: 'film' }),
      createMust({ id: 'book', title: 'Piranesi', type: 'book', recommenderId: 'noor' }),
    ];
    await renderApp({ data: { people: createPeople('Noor'), musts } });
    await pressTab('Musts');
    await pressButton('Book');
    await pressControl('checkbox', 'Mark Piranesi done');
    await pressControl('radio', '4 stars');
    await pressButton('Mark done');
  });

  it('shows only the book', () => {
    expect(getTexts(/^(Perfect Days|Piranesi)$/)).toEqual(['Piranesi']);
  });

  it('shows the book as done', () => {
    expect(screen.getByRole('checkbox', { name: 'Mark Piranesi done' })).toBeChecked();
  });

  it('shows a rating of 4', () => {
    expect(screen.getByRole('button', { name: /^Piranesi .* 4 stars$/ })).toBeOnTheScreen();
  });
});
