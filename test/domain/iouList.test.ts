import { createIouEntries } from '@/domain/iouEntries';
import { listIous } from '@/domain/iouList';
import { countOpenIous, sumRemainders } from '@/domain/iouTotals';
import { createTextComparator } from '@/domain/sorting';

import {
  createData,
  createItemIou,
  createMoneyIou,
  createPeople,
  createRepayment,
  SETTLED,
} from '../support/records';

function listIds(ious, { direction = 'owedToMe', status = 'open', sortOrder = 'date' } = {}) {
  const data = createData({ ious, people: createPeople('Zoe', 'amy', 'Ben') });
  const entries = listIous(data, { direction, status }, sortOrder, createTextComparator('en-AU'));
  return entries.map(({ id }) => id);
}

describe('listIous', () => {
  it.each([
    ['owedToMe', 'open', 'lent'],
    ['owedToMe', 'settled', 'received'],
    ['iOwe', 'open', 'borrowed'],
    ['iOwe', 'settled', 'returned'],
  ])('filters by direction %s and status %s', (direction, status, expectedId) => {
    const ious = [
      createMoneyIou({ id: 'lent' }),
      createMoneyIou({ id: 'received', ...SETTLED }),
      createMoneyIou({ id: 'borrowed', direction: 'iOwe' }),
      createMoneyIou({ id: 'returned', direction: 'iOwe', ...SETTLED }),
    ];

    expect(listIds(ious, { direction, status })).toEqual([expectedId]);
  });

  it('sorts by date, newest first', () => {
    const ious = [
      createMoneyIou({ id: 'first', date: '2027-03-05' }),
      createMoneyIou({ id: 'second', date: '2027-03-05' }),
      createMoneyIou({ id: 'backdated', date: '2027-03-01' }),
    ];

    expect(listIds(ious)).toEqual(['second', 'first', 'backdated']);
  });

  it('sorts settled IOUs by their settled date', () => {
    const ious = [
      createMoneyIou({ id: 'later', ...SETTLED, date: '2027-01-01', settledAt: '2027-03-09' }),
      createMoneyIou({ id: 'earlier', ...SETTLED, date: '2027-03-01', settledAt: '2027-03-02' }),
    ];

    expect(listIds(ious, { status: 'settled' })).toEqual(['later', 'earlier']);
  });

  it('sorts by due date, with IOUs that have none last', () => {
    const ious = [
      createMoneyIou({ id: 'march', dueDate: '2027-03-20' }),
      createMoneyIou({ id: 'none' }),
      createMoneyIou({ id: 'april', dueDate: '2027-04-01' }),
    ];

    expect(listIds(ious, { sortOrder: 'dueDate' })).toEqual(['march', 'april', 'none']);
  });

  it('sorts by person, ignoring case, with removed people last', () => {
    const ious = ['ben', 'removed', 'amy', 'zoe'].map((id) => createMoneyIou({ id, personId: id }));

    expect(listIds(ious, { sortOrder: 'person' })).toEqual(['amy', 'ben', 'zoe', 'removed']);
  });

  it('sorts the IOUs of one person newest first', () => {
    const ious = [
      createMoneyIou({ id: 'older', personId: 'ben', date: '2027-03-01' }),
      createMoneyIou({ id: 'newer', personId: 'ben', date: '2027-03-02' }),
    ];

    expect(listIds(ious, { sortOrder: 'person' })).toEqual(['newer', 'older']);
  });
});

describe('sumRemainders', () => {
  it('adds the remainders of the money IOUs exactly', () => {
    const ious = [
      createMoneyIou({ amount: 5.1 }),
      createMoneyIou({ id: 'other', amount: 0.2 }),
      createItemIou(),
    ];
    const entries = createIouEntries(ious, [createRepayment({ amount: 5 })]);

    expect(sumRemainders(entries, 'AUD')).toEqual([{ amount: 0.3, currency: 'AUD' }]);
  });

  it('puts the preferred currency first and the others in order of code', () => {
    const ious = ['JPY', 'NZD', 'AUD'].map((currency) => createMoneyIou({ currency }));

    const totals = sumRemainders(createIouEntries(ious, []), 'NZD');

    expect(totals.map(({ currency }) => currency)).toEqual(['NZD', 'AUD', 'JPY']);
  });
});

describe('countOpenIous', () => {
  it('counts the open and overdue IOUs of both directions', () => {
    const ious = [
      createMoneyIou(),
      createItemIou({ direction: 'iOwe', dueDate: '2027-03-09' }),
      createMoneyIou({ ...SETTLED, dueDate: '2027-03-02' }),
    ];

    expect(countOpenIous(ious, '2027-03-10')).toEqual({ openCount: 2, overdueCount: 1 });
  });
});
