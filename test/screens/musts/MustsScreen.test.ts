import { fireEvent, screen } from '@testing-library/react-native';

import { getListedTitles, renderMustsTab } from './renderMusts';
import {
  getTexts,
  pressButton,
  pressControl,
  pressTab,
  runAccessibilityAction,
  selectMenuItem,
  advanceTime,
} from '../../support/interactions';
import { createMust } from '../../support/records';

describe('the list', () => {
  it('shows the empty state with no musts', async () => {
    await renderMustsTab([]);

    expect(screen.getByText('No musts yet')).toBeOnTheScreen();
  });

  it('counts the musts that are to do', async () => {
    await renderMustsTab();

    expect(screen.getByText('2 to try')).toBeOnTheScreen();
  });

  it('groups the digits of a count above 999', async () => {
    await renderMustsTab(
      Array.from({ length: 1200 }, (_, index) => createMust({ id: `must-${index}` })),
    );

    expect(screen.getByText('1,200 to try')).toBeOnTheScreen();
  });

  it('shows the type and the recommender in a row', async () => {
    await renderMustsTab();

    expect(screen.getByText('Book · from Noor')).toBeOnTheScreen();
  });

  it('mounts at most 60 of 500 rows', async () => {
    await renderMustsTab(
      Array.from({ length: 500 }, (_, index) => createMust({ id: `must-${index}` })),
    );

    expect(screen.getAllByText('Piranesi').length).toBeLessThanOrEqual(60);
  });
});

describe('filtering and sorting', () => {
  beforeEach(() => renderMustsTab());

  it('starts with the musts that are to do, newest first', () => {
    expect(getListedTitles()).toEqual(['Piranesi', 'Alien']);
  });

  it('filters by status', async () => {
    await pressTab('Done');

    expect(getListedTitles()).toEqual(['Circe']);
  });

  it('filters by type', async () => {
    await pressButton('Film');

    expect(getListedTitles()).toEqual(['Alien']);
  });

  it.each([
    ['To do', 'No shows to try'],
    ['Done', 'No shows done yet'],
  ])('names a filter with no match under %s', async (status, expectedTitle) => {
    await pressButton('Show');
    await pressTab(status);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('sorts by title', async () => {
    await selectMenuItem('Sort by', 'Title');

    expect(getListedTitles()).toEqual(['Alien', 'Piranesi']);
  });

  it('groups the musts under their recommenders when sorted by recommender', async () => {
    await selectMenuItem('Sort by', 'Recommender');

    expect(getTexts(/^(Noor|Theo|Alien|Piranesi)$/)).toEqual(['Noor', 'Piranesi', 'Theo', 'Alien']);
  });
});

it('groups the musts of all removed recommenders under one heading', async () => {
  await renderMustsTab(['first', 'second'].map((id) => createMust({ id, recommenderId: id })));

  await selectMenuItem('Sort by', 'Recommender');

  expect(screen.getAllByText('Removed person')).toHaveLength(1);
});

it('keeps the sort order after a restart', async () => {
  const app = await renderMustsTab();
  await selectMenuItem('Sort by', 'Title');

  await app.restartApp();
  await pressTab('Musts');

  expect(getListedTitles()).toEqual(['Alien', 'Piranesi']);
});

describe('a must just marked done', () => {
  beforeEach(async () => {
    await renderMustsTab();
    await pressControl('checkbox', 'Mark Piranesi done');
    await pressButton('Mark done');
  });

  it('stays listed after the Undo offer ends', async () => {
    await advanceTime(10_000);

    expect(getListedTitles()).toEqual(['Piranesi', 'Alien']);
  });

  it('stays listed after another must is marked done', async () => {
    await pressControl('checkbox', 'Mark Alien done');
    await pressButton('Mark done');

    expect(getListedTitles()).toEqual(['Piranesi', 'Alien']);
  });

  it('stays listed after a detail screen is opened', async () => {
    await pressButton('Alien');
    await pressButton('Back');

    expect(getListedTitles()).toEqual(['Piranesi', 'Alien']);
  });

  it('leaves To do when the type filter changes', async () => {
    await pressButton('Book');

    expect(getListedTitles()).toEqual([]);
  });

  it('leaves To do when the tab is left', async () => {
    await pressTab('Turns');
    await pressTab('Musts');

    expect(getListedTitles()).toEqual(['Alien']);
  });

  it('is listed under Done', async () => {
    await pressTab('Done');

    expect(getListedTitles()).toEqual(['Circe', 'Piranesi']);
  });

  it('is unchecked by Undo', async () => {
    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Mark Piranesi done' })).not.toBeChecked();
  });
});

describe('unchecking a done must', () => {
  let app;

  beforeEach(async () => {
    app = await renderMustsTab();
    await pressTab('Done');
    await pressControl('checkbox', 'Mark Circe done');
  });

  it('moves it back to To do', () => {
    expect(app.getStoredMust('Circe').status).toBe('todo');
  });

  it('restores the rating on Undo', async () => {
    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Circe · Book · 4 stars' })).toBeOnTheScreen();
  });
});

it('opens no rating sheet on a double tap of a done must', async () => {
  await renderMustsTab();
  await pressTab('Done');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Mark Circe done' }));
  await pressControl('checkbox', 'Mark Circe done');

  expect(screen.queryByRole('radio', { name: '4 stars' })).toBeNull();
});

describe('swipe actions', () => {
  beforeEach(() => renderMustsTab());

  it('opens the rating sheet for Done', async () => {
    await runAccessibilityAction('Piranesi', 'Done');

    expect(screen.getByText('Piranesi, from Noor')).toBeOnTheScreen();
  });

  it('deletes the must after confirmation', async () => {
    await runAccessibilityAction('Piranesi', 'Delete');
    await pressButton('Delete');

    expect(getListedTitles()).toEqual(['Alien']);
  });

  it('restores a deleted must on Undo', async () => {
    await runAccessibilityAction('Piranesi', 'Delete');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(getListedTitles()).toEqual(['Piranesi', 'Alien']);
  });
});
