import { screen } from '@testing-library/react-native';

import { renderPeople } from './renderPeople';
import { enterText, getTexts, pressButton, pressTab } from '../../support/interactions';
import {
  createItemIou,
  createMoneyIou,
  createMust,
  createPeople,
  createRepayment,
  createRotation,
  createShout,
  createShoutGroup,
} from '../../support/records';

const SECTION_TITLE_PATTERN = /^(IOUs|Shouts and turns|Recommended)$/;

const people = createPeople('A', 'B', 'C');
const recordsInEverySection = {
  shoutGroups: [createShoutGroup()],
  rotations: [createRotation()],
  ious: [createMoneyIou({ amount: 20, note: 'Taxi' }), createItemIou()],
  repayments: [createRepayment({ amount: 5 })],
  musts: [createMust({ recommenderId: 'a' })],
};

async function renderPersonDetail(data) {
  const app = await renderPeople({ people, ...data });
  await pressButton('A');
  return app;
}

describe('the sections', () => {
  it('are IOUs, then shouts and turns, then recommendations', async () => {
    await renderPersonDetail(recordsInEverySection);

    expect(getTexts(SECTION_TITLE_PATTERN)).toEqual(['IOUs', 'Shouts and turns', 'Recommended']);
  });

  it('omit IOUs when all are settled', async () => {
    await renderPersonDetail({
      rotations: [createRotation()],
      ious: [createMoneyIou({ status: 'settled', settledAt: '2027-03-02' })],
    });

    expect(getTexts(SECTION_TITLE_PATTERN)).toEqual(['Shouts and turns']);
  });

  it.each(['Cordless drill', 'Friday coffee', 'Bins out', 'Piranesi'])(
    'open the record "%s"',
    async (recordName) => {
      await renderPersonDetail(recordsInEverySection);

      await pressButton(new RegExp(`^${recordName}`));

      expect(
        screen.getByRole('button', { name: new RegExp(`^Edit ${recordName}`) }),
      ).toBeOnTheScreen();
    },
  );
});

it.each([
  ['Next to shout · No shouts yet', []],
  ['Shouted yesterday', [createShout({ payerId: 'a', date: '2027-03-09' })]],
])('shows "%s" on a group row', async (expectedText, shouts) => {
  await renderPersonDetail({ shoutGroups: [createShoutGroup()], shouts });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows an empty state for a person without records', async () => {
  await renderPersonDetail();

  expect(screen.getByText('All square')).toBeOnTheScreen();
});

it('presets the person in a new IOU', async () => {
  await renderPersonDetail();

  await pressButton('Add IOU');

  expect(screen.getByRole('button', { name: 'Person: A' })).toBeOnTheScreen();
});

it('renames the person', async () => {
  await renderPersonDetail();
  await pressButton('Edit A');
  await enterText('Name', 'Alex');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Alex' })).toBeOnTheScreen();
});

describe('deleting a person in use', () => {
  it.each(['Friday coffee', 'Bins out', 'Owes you $15.00 · Taxi', 'Cordless drill'])(
    'names "%s" in the message',
    async (expectedText) => {
      await renderPersonDetail(recordsInEverySection);

      await pressButton('Delete A');

      expect(screen.getByText('Can’t delete “A” yet')).toBeOnTheScreen();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it.each([
    ['Remove them from these first.', { shoutGroups: [createShoutGroup()] }],
    ['Settle these first.', { ious: [createItemIou()] }],
    ['Remove them as a member and settle their IOUs first.', recordsInEverySection],
  ])('shows the instruction "%s"', async (expectedMessage, data) => {
    await renderPersonDetail(data);

    await pressButton('Delete A');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('deleting a former member', () => {
  let app;

  beforeEach(async () => {
    app = await renderPersonDetail({
      shoutGroups: [createShoutGroup({ memberIds: ['b', 'c'] })],
      shouts: [createShout({ payerId: 'a', date: '2027-03-09' })],
    });
    await pressButton('Delete A');
    await pressButton('Delete');
  });

  it('returns to the list without the person', () => {
    expect(getTexts(/^[ABC]$/)).toEqual(['B', 'C']);
  });

  it('shows "Removed person" on their past shout', async () => {
    await app.restartApp();
    await pressTab('Shouts');

    expect(screen.getByText('Removed person shouted yesterday')).toBeOnTheScreen();
  });

  it('restores the person on Undo', async () => {
    await pressButton('Undo');

    expect(app.getStoredData().people).toEqual(people);
  });
});

it('names only the first 15 of 500 IOUs that block a deletion', async () => {
  const ious = Array.from({ length: 500 }, (_, index) =>
    createMoneyIou({ id: `iou-${index}`, note: 'Taxi' }),
  );
  await renderPersonDetail({ ious });

  await pressButton('Delete A');

  expect(getTexts(/^(Owes you \$20.00 · Taxi|and \d+ more)$/)).toEqual([
    ...Array(15).fill('Owes you $20.00\u00a0· Taxi'),
    'and 485 more',
  ]);
});
