import { getMemberTallies, getNextPayerReason } from '@/domain/shoutTallies';

import { createShout } from '../support/records';

describe('getMemberTallies', () => {
  it('returns an empty tally for a member who has never shouted', () => {
    expect(getMemberTallies(['b'], [createShout({ payerId: 'a' })])).toEqual([
      { memberId: 'b', shoutDates: [], totals: [] },
    ]);
  });

  it('counts a shout that has no amount', () => {
    const [tally] = getMemberTallies(['a'], [createShout({ date: '2027-03-01' })]);

    expect(tally).toEqual({ memberId: 'a', shoutDates: ['2027-03-01'], totals: [] });
  });

  it('returns one exact total per currency', () => {
    const history = [
      createShout({ amount: 0.1, currency: 'AUD' }),
      createShout({ amount: 1500, currency: 'JPY' }),
      createShout({ amount: 0.2, currency: 'AUD' }),
    ];

    expect(getMemberTallies(['a'], history)[0].totals).toEqual([
      { amount: 0.3, currency: 'AUD' },
      { amount: 1500, currency: 'JPY' },
    ]);
  });
});

describe('getNextPayerReason', () => {
  it.each([
    [{ type: 'firstNeverShouted' }, [], []],
    [{ type: 'neverShouted' }, [], ['2027-03-01']],
    [{ type: 'oldestShout', date: '2027-03-01' }, ['2027-03-01', '2027-02-01'], ['2027-03-02']],
    [{ type: 'tieByEarlierShouts' }, ['2027-03-02'], ['2027-03-02', '2027-03-01']],
    [{ type: 'tieByMemberOrder' }, ['2027-03-02'], ['2027-03-02']],
  ])('returns %j for the dates %j ahead of %j', (expectedReason, firstDates, secondDates) => {
    const tallies = [
      { memberId: 'a', shoutDates: firstDates, totals: [] },
      { memberId: 'b', shoutDates: secondDates, totals: [] },
    ];

    expect(getNextPayerReason(tallies)).toEqual(expectedReason);
  });
});
