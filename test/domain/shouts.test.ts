import * as fc from 'fast-check';

import { addToDate } from '@/domain/dates';
import {
  addShout,
  createShoutInputSchema,
  deleteShout,
  getShoutHistory,
  getShoutQueue,
  updateShout,
} from '@/domain/shouts';

import { createData, createShout, createShoutGroup } from '../support/records';

/** Creates one shout per `[payerId, date]` pair, in insertion order. */
function createShouts(...entries) {
  return entries.map(([payerId, date], index) =>
    createShout({ id: `shout-${index}`, payerId, date }),
  );
}

describe('getShoutQueue', () => {
  it('returns member order when there are no shouts', () => {
    expect(getShoutQueue(['c', 'a', 'b'], [])).toEqual(['c', 'a', 'b']);
  });

  it('puts members who have never shouted first, in member order', () => {
    const shouts = createShouts(['a', '2020-01-01']);

    expect(getShoutQueue(['a', 'c', 'b'], shouts)).toEqual(['c', 'b', 'a']);
  });

  it('orders a backdated shout by its date', () => {
    const shouts = createShouts(['a', '2027-03-01'], ['b', '2027-03-08'], ['c', '2027-02-20']);

    expect(getShoutQueue(['a', 'b', 'c'], shouts)).toEqual(['c', 'a', 'b']);
  });

  it('compares latest dates, not shout counts', () => {
    const shouts = createShouts(['b', '2027-03-01'], ['b', '2027-03-02'], ['a', '2027-03-03']);

    expect(getShoutQueue(['a', 'b'], shouts)).toEqual(['b', 'a']);
  });

  it('uses the latest date of a member whose older shout was inserted last', () => {
    const shouts = createShouts(['a', '2027-03-08'], ['b', '2027-03-05'], ['a', '2027-03-01']);

    expect(getShoutQueue(['a', 'b'], shouts)).toEqual(['b', 'a']);
  });

  it('breaks a full tie by member order', () => {
    const shouts = createShouts(['b', '2027-03-01'], ['a', '2027-03-01']);

    expect(getShoutQueue(['a', 'b'], shouts)).toEqual(['a', 'b']);
  });

  it('puts a member who shouted twice on one date after those who shouted once', () => {
    const shouts = createShouts(...['a', 'b', 'c', 'a'].map((payerId) => [payerId, '2027-03-01']));

    expect(getShoutQueue(['a', 'b', 'c'], shouts)).toEqual(['b', 'c', 'a']);
  });

  it('breaks a tie in favour of a missing preceding shout', () => {
    const shouts = createShouts(['a', '2027-03-01'], ['b', '2027-03-02'], ['a', '2027-03-02']);

    expect(getShoutQueue(['a', 'b'], shouts)).toEqual(['b', 'a']);
  });

  it('breaks a tie in favour of the older preceding shout', () => {
    const shouts = createShouts(
      ['b', '2027-03-01'],
      ['a', '2027-03-02'],
      ['a', '2027-03-03'],
      ['b', '2027-03-03'],
    );

    expect(getShoutQueue(['a', 'b'], shouts)).toEqual(['b', 'a']);
  });

  it('omits a former member', () => {
    const shouts = createShouts(['former', '2027-02-01'], ['a', '2027-03-01']);

    expect(getShoutQueue(['a', 'b'], shouts)).toEqual(['b', 'a']);
  });
});

describe('when the suggested member always pays', () => {
  /** Returns the payer of each shout, in order. */
  function simulateShouts(memberIds, dailyShoutCounts) {
    const dates = dailyShoutCounts.flatMap((shoutCount, dayIndex) =>
      Array(shoutCount).fill(addToDate('2026-12-20', dayIndex, 'day')),
    );
    const shouts = [];
    for (const date of dates) {
      shouts.push(createShout({ payerId: getShoutQueue(memberIds, shouts)[0], date }));
    }
    return shouts.map((shout) => shout.payerId);
  }

  function countShouts(memberIds, payerIds) {
    return memberIds.map((memberId) => payerIds.filter((payerId) => payerId === memberId).length);
  }

  it('gives three members 20 shouts each over 30 days of two shouts', () => {
    const payerIds = simulateShouts(['a', 'b', 'c'], Array(30).fill(2));

    expect(countShouts(['a', 'b', 'c'], payerIds)).toEqual([20, 20, 20]);
  });

  it('keeps shout counts within one of each other after every shout', () => {
    const memberIdsArbitrary = fc.uniqueArray(fc.uuid(), {
      minLength: 2,
      maxLength: 20,
      size: 'max',
    });
    const dailyCountsArbitrary = fc.array(fc.oneof(fc.nat(3), fc.nat(45)), {
      maxLength: 20,
      size: 'max',
    });

    const property = fc.property(
      memberIdsArbitrary,
      dailyCountsArbitrary,
      (memberIds, dailyCounts) => {
        const payerIds = simulateShouts(memberIds, dailyCounts);

        const countDifferences = payerIds.map((_, index) => {
          const counts = countShouts(memberIds, payerIds.slice(0, index + 1));
          return Math.max(...counts) - Math.min(...counts);
        });
        expect(Math.max(0, ...countDifferences)).toBeLessThanOrEqual(1);
      },
    );

    fc.assert(property, { seed: 20270109, numRuns: 200 });
  });
});

describe('getShoutHistory', () => {
  it('orders by date, then by insertion, newest first', () => {
    const shouts = createShouts(['a', '2027-03-02'], ['b', '2027-03-02'], ['c', '2027-03-01']);

    expect(getShoutHistory(shouts, 'coffee').map((shout) => shout.payerId)).toEqual([
      'b',
      'a',
      'c',
    ]);
  });

  it('omits the shouts of other groups', () => {
    expect(getShoutHistory([createShout({ groupId: 'quiz' })], 'coffee')).toEqual([]);
  });
});

describe('createShoutInputSchema', () => {
  function parseInput(overrides, languageTag = 'en-AU') {
    const values = { payerId: 'a', date: '2027-03-10', amount: '', currency: 'AUD', note: '' };
    return createShoutInputSchema('2027-03-10', languageTag).safeParse({ ...values, ...overrides });
  }

  it.each(['', '  '])('converts the blank amount "%s" to no amount and no currency', (amount) => {
    expect(parseInput({ amount }).data).toMatchObject({ amount: null, currency: null });
  });

  it('parses the amount in the given locale', () => {
    expect(parseInput({ amount: '1.250,5' }, 'de-DE').data).toMatchObject({
      amount: 1250.5,
      currency: 'AUD',
    });
  });

  it.each(['0', '-5', ',', '1e3', '1.250', '1000000000'])('rejects the amount "%s"', (amount) => {
    expect(parseInput({ amount }).error.issues).toMatchObject([{ path: ['amount'] }]);
  });

  it('rejects a date after today', () => {
    expect(parseInput({ date: '2027-03-11' }).error.issues).toMatchObject([
      { path: ['date'], message: 'dateInFuture' },
    ]);
  });

  it('rejects a note of more than 2,000 characters', () => {
    expect(parseInput({ note: 'x'.repeat(2001) }).error.issues).toMatchObject([
      { path: ['note'], message: 'tooLong' },
    ]);
  });
});

describe('shout changes', () => {
  const input = { payerId: 'c', date: '2027-03-09', amount: 18.5, currency: 'AUD', note: 'Cake' };
  const data = createData({
    shoutGroups: [createShoutGroup()],
    shouts: createShouts(['a', '2027-03-01'], ['b', '2027-03-08']),
  });

  it('appends a new shout', () => {
    const { shouts } = addShout(data, 'coffee', input, 'new');

    expect(shouts).toEqual([...data.shouts, { id: 'new', groupId: 'coffee', ...input }]);
  });

  it('throws when a shout is added to an unknown group', () => {
    expect(() => addShout(data, 'unknown', input, 'new')).toThrow('id=unknown');
  });

  it('updates a shout at its index', () => {
    const { shouts } = updateShout(data, 'shout-0', input);

    expect(shouts).toEqual([{ id: 'shout-0', groupId: 'coffee', ...input }, data.shouts[1]]);
  });

  it('makes a member next again when their shout is deleted', () => {
    const { shouts } = deleteShout(data, 'shout-1');

    expect(getShoutQueue(['a', 'b', 'c'], shouts)[0]).toBe('b');
  });
});
