import { screen } from '@testing-library/react-native';

import { renderGroupDetail } from './renderShouts';
import { getTexts, pressButton } from '../../support/interactions';
import { createShout, createShoutGroup } from '../../support/records';

const shouts = [
  createShout({ id: 'first', payerId: 'a', date: '2027-03-01', amount: 18, currency: 'AUD' }),
  createShout({ id: 'second', payerId: 'b', date: '2027-03-08', amount: 7, currency: 'AUD' }),
  createShout({ id: 'third', payerId: 'c', date: '2027-02-16', amount: 9, currency: 'AUD' }),
];

it('states why the next payer is next', async () => {
  await renderGroupDetail({ shouts });

  expect(screen.getByText('Next: C')).toBeOnTheScreen();
  expect(screen.getByText('Longest since a shout: 22 days')).toBeOnTheScreen();
});

describe('the tally', () => {
  it('shows the count, latest date and total per currency of a member', async () => {
    const laterShouts = [
      createShout({ id: 'fourth', date: '2027-03-02', amount: 1500, currency: 'JPY' }),
      createShout({ id: 'fifth', date: '2027-03-09', amount: 1.6, currency: 'AUD' }),
    ];

    await renderGroupDetail({ shouts: [...shouts, ...laterShouts] });

    expect(
      screen.getByLabelText('A, 3 shouts, latest Yesterday · $19.60 + JPY 1,500 in all'),
    ).toBeOnTheScreen();
  });

  it('includes a member who has never shouted', async () => {
    await renderGroupDetail();

    expect(screen.getByLabelText('B, no shouts yet')).toBeOnTheScreen();
  });

  it('omits a former member', async () => {
    await renderGroupDetail({ shouts, shoutGroups: [createShoutGroup({ memberIds: ['a', 'b'] })] });

    expect(getTexts(/^[ABC]$/)).toEqual(['A', 'B']);
  });
});

describe('the history', () => {
  it('lists shouts newest first', async () => {
    await renderGroupDetail({ shouts });

    expect(getTexts(/^[ABC] · /)).toEqual(['B\u00a0· $7.00', 'A\u00a0· $18.00', 'C\u00a0· $9.00']);
  });

  it('keeps the shout of a former member', async () => {
    await renderGroupDetail({ shouts, shoutGroups: [createShoutGroup({ memberIds: ['a', 'b'] })] });

    expect(screen.getByText('C · $9.00')).toBeOnTheScreen();
  });

  it('shows a deleted payer as "Removed person"', async () => {
    await renderGroupDetail({ shouts: [createShout({ payerId: 'deleted' })] });

    expect(screen.getByRole('button', { name: 'Removed person' })).toBeOnTheScreen();
  });

  it('mounts at most 60 of 500 shouts', async () => {
    const manyShouts = Array.from({ length: 500 }, (_, index) =>
      createShout({ id: `shout-${index}`, note: 'Latte' }),
    );

    await renderGroupDetail({ shouts: manyShouts });

    expect(screen.getAllByText('Latte').length).toBeLessThanOrEqual(60);
  });
});

describe('deleting the group', () => {
  let app;

  beforeEach(async () => {
    app = await renderGroupDetail({ shouts });
    await pressButton('Delete Friday coffee');
  });

  it('states the shout count in the confirmation', () => {
    expect(screen.getByText(/^Its 3 shouts go with it/)).toBeOnTheScreen();
  });

  it('deletes its shouts', async () => {
    await pressButton('Delete');

    expect(app.getStoredData()).toMatchObject({ shoutGroups: [], shouts: [] });
  });

  it('returns to the list', async () => {
    await pressButton('Delete');

    expect(screen.getByText('No shout groups yet')).toBeOnTheScreen();
  });

  it('restores the group and its shouts on Undo', async () => {
    await pressButton('Delete');

    await pressButton('Undo');

    expect(app.getStoredData()).toMatchObject({ shoutGroups: [createShoutGroup()], shouts });
  });
});
