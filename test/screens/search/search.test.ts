import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as searchIndex from '@/domain/searchIndex';

import { FORMAT_1_DATA } from '../../fixtures/exportFixture';
import {
  advanceTime,
  enterText,
  getTexts,
  pressButton,
  pressTab,
} from '../../support/interactions';
import { createMoneyIou, createMust, createPeople, createRepayment } from '../../support/records';
import { renderApp } from '../../support/renderApp';

async function searchFor(query, data = FORMAT_1_DATA) {
  await renderApp({ data });
  await pressButton('Search');
  await enterText('Search', query);
}

describe('states', () => {
  it.each(['Reminders', 'Shouts', 'Turns', 'IOUs', 'Musts'])(
    'opens from the %s tab',
    async (tabName) => {
      await renderApp();
      await pressTab(tabName);

      await pressButton('Search');

      expect(screen.getByText('Search everything')).toBeOnTheScreen();
    },
  );

  it('repeats a query that has no results', async () => {
    await searchFor('zebra (');

    expect(screen.getByText(/^Nothing matches “zebra \(”/)).toBeOnTheScreen();
  });

  it('returns to the initial state when the query is cleared', async () => {
    await searchFor('ladder');

    await pressButton('Clear search');

    expect(screen.getByText('Search everything')).toBeOnTheScreen();
  });

  it('closes on Cancel', async () => {
    await searchFor('ladder');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Add reminder' })).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('groups the results by section', async () => {
    await searchFor('ladder');

    expect(getTexts(/^(Reminders|IOUs|Musts|Clean gutters|Step ladder)$/)).toEqual([
      'Reminders',
      'Clean gutters',
      'IOUs',
      'Step ladder',
    ]);
  });

  it('marks the match in the original spelling', async () => {
    await searchFor('LEON');

    expect(screen.getByText('Léon')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  it.each([
    ['gutters', 'Home · in 27 days'],
    ['front', '6 Apr 2026: Front only 🍂'],
    ['friday', 'With Sam, Zoë'],
    ['concert', 'Sam · Concert tickets'],
    ['step', 'Removed person · settled 3 Oct 2026'],
    ['piranesi', 'From Zoë · to do'],
  ])('describes the result for %p as %p', async (query, expectedText) => {
    await searchFor(query);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('announces the result count when typing pauses', async () => {
    await searchFor('ladder');

    await advanceTime();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 results');
  });

  it('mounts at most 60 of 500 results', async () => {
    const musts = Array.from({ length: 500 }, (_, index) => createMust({ id: String(index) }));

    await searchFor('pira', { musts });

    expect(screen.getAllByText('Piranesi').length).toBeLessThanOrEqual(60);
  });

  it('builds the index once for several keystrokes', async () => {
    const buildSearchIndex = jest.spyOn(searchIndex, 'buildSearchIndex');

    await searchFor('la');
    await enterText('Search', 'lad');

    expect(buildSearchIndex).toHaveBeenCalledTimes(1);
  });
});

describe('opening a result', () => {
  it.each([
    ['front', 'Clean gutters'],
    ['croissant', 'Friday coffee'],
    ['bins', 'Bins out'],
    ['step', 'Step ladder'],
    ['knowing', 'Piranesi'],
  ])('opens the record that %p finds', async (query, title) => {
    await searchFor(query);

    await pressButton(title);

    expect(screen.getByRole('button', { name: new RegExp(`^Edit .*${title}`) })).toBeOnTheScreen();
  });

  it('opens a person', async () => {
    await searchFor('zo', { people: FORMAT_1_DATA.people });

    await pressButton('Zoë');

    expect(screen.getByRole('button', { name: 'Edit Zoë' })).toBeOnTheScreen();
  });

  it('shows an edit on return', async () => {
    await searchFor('gutters');
    await pressButton('Clean gutters');
    await pressButton('Edit Clean gutters');
    await enterText('Title', 'Clear the gutters');
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Clear the gutters' })).toBeOnTheScreen();
  });

  describe('after the record is deleted', () => {
    beforeEach(async () => {
      await searchFor('gutters');
      await pressButton('Clean gutters');
      await pressButton('Delete Clean gutters');
      await pressButton('Delete');
    });

    it('removes the result', () => {
      expect(screen.getByText('No results')).toBeOnTheScreen();
    });

    it('shows the result again after Undo', async () => {
      await pressButton('Undo');

      expect(screen.getByRole('button', { name: 'Clean gutters' })).toBeOnTheScreen();
    });
  });
});

it.each(['1,250', '$1,250.50', '1250.50'])('finds an IOU of 1250.5 by %p', async (query) => {
  const ious = [createMoneyIou({ amount: 1250.5 })];
  await renderApp({ data: { people: createPeople('A'), ious } });
  await pressButton('Search');

  await enterText('Search', query);

  expect(screen.getByText('$1,250.50')).toBeOnTheScreen();
});

it.each(['200', '125'])('shows the remainder of a partly repaid IOU found by %p', async (query) => {
  const ious = [createMoneyIou({ amount: 200 })];
  const repayments = [createRepayment({ amount: 75 })];
  await renderApp({ data: { people: createPeople('A'), ious, repayments } });
  await pressButton('Search');

  await enterText('Search', query);

  expect(screen.getByText('$125.00 of $200.00')).toBeOnTheScreen();
});
