import { screen } from '@testing-library/react-native';
import { codes } from 'currency-codes';

import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
  runAccessibilityAction,
} from '../support/interactions';
import {
  createCategory,
  createMoneyIou,
  createPeople,
  createReminder,
  createRotation,
  createShoutGroup,
} from '../support/records';
import { renderApp } from '../support/renderApp';

const MAX_ROW_COUNT = 60;
const names = Array.from({ length: 70 }, (_, index) => `N${index + 1}`);
const people = createPeople(...names);
const memberIds = people.map((person) => person.id);
const categories = names.map((name, sortOrder) => createCategory({ id: name, name, sortOrder }));

function countMountedNames() {
  return screen.getAllByText(/^N\d+$/).length;
}

describe('70 categories', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ data: { categories, reminders: [createReminder()] } });
  });

  it('mount at most 60 filter chips', () => {
    expect(countMountedNames()).toBeLessThanOrEqual(MAX_ROW_COUNT);
  });

  it('mount at most 60 rows in the picker', async () => {
    await pressButton('Add reminder');
    await pressButton('Category: Uncategorised');

    expect(countMountedNames()).toBeLessThanOrEqual(MAX_ROW_COUNT);
  });

  describe('on the Categories screen', () => {
    beforeEach(async () => {
      await pressButton('Settings');
      await pressButton(/^Categories/);
    });

    it('mount at most 60 rows', () => {
      expect(countMountedNames()).toBeLessThanOrEqual(MAX_ROW_COUNT);
    });

    it('save the whole order after a move on the last page', async () => {
      await pressButton('Next page');

      await runAccessibilityAction('Reorder N70', 'Move up');

      const sortOrders = app.getStoredData().categories.map((category) => category.sortOrder);
      expect(sortOrders).toEqual([...Array(68).keys(), 69, 68]);
    });

    it('keep a row mounted that moves past the end of the page', async () => {
      await runAccessibilityAction('Reorder N50', 'Move down');

      expect(screen.getByText('N50')).toBeOnTheScreen();
    });

    it('show an added category', async () => {
      await pressButton('Add category');
      await enterText('Name', 'Boat');
      await pressButton('Save');

      expect(screen.getByText('Boat')).toBeOnTheScreen();
    });
  });
});

describe('70 members', () => {
  let app;

  async function showAllPayers() {
    await pressTab('Shouts');
    await pressButton('Record shout for Friday coffee');
    await pressButton('Show all 70 people');
  }

  beforeEach(async () => {
    app = await renderApp({
      data: {
        people,
        shoutGroups: [createShoutGroup({ memberIds })],
        rotations: [createRotation({ memberIds })],
      },
    });
  });

  it('mount at most 60 rows in an editor', async () => {
    await pressTab('Turns');
    await pressButton(/^Bins out/);
    await pressButton('Edit Bins out');

    expect(countMountedNames()).toBeLessThanOrEqual(MAX_ROW_COUNT);
  });

  it('mount at most 60 payers', async () => {
    await showAllPayers();

    expect(countMountedNames()).toBeLessThanOrEqual(MAX_ROW_COUNT);
  });

  it('offer the last one as a payer on the last page', async () => {
    await showAllPayers();

    await pressButton('Next page');
    await pressControl('radio', 'N70');
    await pressButton('Save shout');

    expect(app.getStoredData().shouts).toMatchObject([{ payerId: 'n70' }]);
  });
});

it('mounts at most 60 balance cards for 70 currencies', async () => {
  const ious = codes()
    .slice(0, 70)
    .map((currency) => createMoneyIou({ id: currency, currency }));
  await renderApp({ data: { people: createPeople('A'), ious } });

  await pressButton('Settings');
  await pressButton(/^People/);
  await pressButton(/^A\b/);

  expect(screen.getAllByText('Settle up').length).toBeLessThanOrEqual(MAX_ROW_COUNT);
});
