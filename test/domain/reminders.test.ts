import { calculatePostponedDate } from '@/domain/postponement';
import {
  calculateNextDue,
  calculateProgress,
  deleteReminder,
  recalculateNextDue,
  reminderInputSchema,
  updateReminder,
} from '@/domain/reminders';

import { createCompletion, createData, createReminder } from '../support/records';

describe('calculateNextDue', () => {
  it.each([
    ['2027-03-10', 30, 'day', '2027-04-09'],
    ['2027-12-25', 2, 'week', '2028-01-08'],
    ['2027-03-04', 3, 'month', '2027-06-04'],
    ['2027-01-09', 99, 'year', '2126-01-09'],
  ])('adds the interval: %s + %i %s', (doneOn, count, unit, expectedDate) => {
    expect(calculateNextDue(doneOn, count, unit)).toBe(expectedDate);
  });

  it.each([
    ['2027-01-31', 'month', '2027-02-28'],
    ['2028-01-31', 'month', '2028-02-29'],
    ['2028-02-29', 'year', '2029-02-28'],
  ])('clamps %s + 1 %s to the last day of February', (doneOn, unit, expectedDate) => {
    expect(calculateNextDue(doneOn, 1, unit)).toBe(expectedDate);
  });
});

describe('recalculateNextDue', () => {
  const postponedReminder = createReminder({ lastDoneAt: '2026-03-10', nextDue: '2027-06-01' });

  it('adds a changed interval to lastDoneAt', () => {
    expect(recalculateNextDue(postponedReminder, { intervalCount: 2, intervalUnit: 'year' })).toBe(
      '2028-03-10',
    );
  });

  it('keeps a postponement if the interval is the saved one', () => {
    expect(recalculateNextDue(postponedReminder, { intervalCount: 1, intervalUnit: 'year' })).toBe(
      '2027-06-01',
    );
  });

  it('returns null for a reminder without a completion', () => {
    expect(
      recalculateNextDue(createReminder(), { intervalCount: 2, intervalUnit: 'year' }),
    ).toBeNull();
  });
});

describe('calculateProgress', () => {
  it.each([
    ['2027-03-01', 0],
    ['2027-03-06', 0.5],
    ['2027-03-11', 1],
    ['2027-04-01', 1],
  ])('on %s is %d', (today, expectedProgress) => {
    const reminder = createReminder({ lastDoneAt: '2027-03-01', nextDue: '2027-03-11' });

    expect(calculateProgress(reminder, today)).toBe(expectedProgress);
  });

  it('starts one interval before nextDue if there is no completion', () => {
    const reminder = createReminder({
      intervalCount: 4,
      intervalUnit: 'day',
      nextDue: '2027-03-11',
    });

    expect(calculateProgress(reminder, '2027-03-10')).toBe(0.75);
  });
});

describe('calculatePostponedDate', () => {
  it('counts from today for an overdue reminder', () => {
    expect(
      calculatePostponedDate(createReminder({ nextDue: '2027-01-01' }), 'week', '2027-03-10'),
    ).toBe('2027-03-17');
  });

  it('counts from nextDue for a future reminder', () => {
    expect(
      calculatePostponedDate(createReminder({ nextDue: '2027-05-31' }), 'month', '2027-03-10'),
    ).toBe('2027-06-30');
  });
});

describe('reminderInputSchema', () => {
  const parseValues = (overrides) =>
    reminderInputSchema.safeParse(createReminder({ intervalCount: '1', ...overrides }));

  it('trims the title', () => {
    expect(parseValues({ title: '  Clean gutters ' }).data.title).toBe('Clean gutters');
  });

  it('treats a whitespace title as empty', () => {
    expect(parseValues({ title: ' \t ' }).error.issues[0].message).toBe('titleRequired');
  });

  it('counts an emoji as one character', () => {
    expect(parseValues({ title: '🪜'.repeat(80) }).success).toBe(true);
  });

  it('rejects an 81-character title', () => {
    expect(parseValues({ title: 'x'.repeat(81) }).error.issues[0].message).toBe('tooLong');
  });

  it.each(['', '0', '100', '1.5', '-1', '1e1'])(
    'rejects the interval count %j',
    (intervalCount) => {
      expect(parseValues({ intervalCount }).error.issues[0].message).toBe('intervalOutOfRange');
    },
  );
});

describe('updateReminder', () => {
  it('stores null for a categoryId that no longer exists', () => {
    const data = createData({ reminders: [createReminder()] });

    const { reminders } = updateReminder(data, 'gutters', { categoryId: 'deleted' });

    expect(reminders[0].categoryId).toBeNull();
  });
});

describe('deleteReminder', () => {
  it('deletes only the completions of that reminder', () => {
    const otherCompletion = createCompletion({ id: 'other', reminderId: 'tyres' });
    const data = createData({
      reminders: [createReminder(), createReminder({ id: 'tyres' })],
      completions: [createCompletion(), otherCompletion],
    });

    expect(deleteReminder(data, 'gutters').completions).toEqual([otherCompletion]);
  });
});
