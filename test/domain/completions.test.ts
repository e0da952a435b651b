import {
  addCompletion,
  deleteCompletion,
  getCompletionHistory,
  updateCompletion,
} from '@/domain/completions';
import { updateReminder } from '@/domain/reminders';

import { createCompletion, createData, createReminder } from '../support/records';

const EVERY_30_DAYS = { intervalCount: 30, intervalUnit: 'day', nextDue: '2026-12-25' };

/** Adds a completion whose id is its insertion index. */
function completeReminder(data, doneOn) {
  return {
    ...data,
    ...addCompletion(data, 'gutters', { doneOn, note: '' }, String(data.completions.length)),
  };
}

function createCompletedData(reminderOverrides, dates) {
  return dates.reduce(
    completeReminder,
    createData({ reminders: [createReminder(reminderOverrides)] }),
  );
}

describe('addCompletion', () => {
  it('resets the reminder from the completion date', () => {
    const { reminders } = createCompletedData(EVERY_30_DAYS, ['2027-03-10']);

    expect(reminders[0]).toMatchObject({ lastDoneAt: '2027-03-10', nextDue: '2027-04-09' });
  });

  it('stores the replaced due date', () => {
    const { completions } = createCompletedData(EVERY_30_DAYS, ['2027-03-10']);

    expect(completions[0].previousDueDate).toBe('2026-12-25');
  });

  it('adds the interval once for two completions on one date', () => {
    const { reminders, completions } = createCompletedData(EVERY_30_DAYS, [
      '2027-03-10',
      '2027-03-10',
    ]);

    expect(reminders[0].nextDue).toBe('2027-04-09');
    expect(completions).toHaveLength(2);
  });

  it('only adds history for a date before the latest completion', () => {
    const { reminders, completions } = createCompletedData(
      { intervalCount: 3, intervalUnit: 'month' },
      ['2027-03-04', '2026-12-01'],
    );

    expect(reminders[0]).toMatchObject({ lastDoneAt: '2027-03-04', nextDue: '2027-06-04' });
    expect(completions[1]).toMatchObject({ doneOn: '2026-12-01', previousDueDate: null });
  });
});

describe('updateCompletion', () => {
  const data = createCompletedData(EVERY_30_DAYS, ['2027-01-01', '2027-03-01']);

  it('follows a changed latest date', () => {
    const { reminders } = updateCompletion(data, '1', { doneOn: '2027-03-05', note: '' });

    expect(reminders[0]).toMatchObject({ lastDoneAt: '2027-03-05', nextDue: '2027-04-04' });
  });

  it('follows the preceding completion if the latest one moves before it', () => {
    const { reminders } = updateCompletion(data, '1', { doneOn: '2026-06-01', note: '' });

    expect(reminders[0]).toMatchObject({ lastDoneAt: '2027-01-01', nextDue: '2027-01-31' });
  });

  it('follows an older completion that becomes the latest', () => {
    const { reminders } = updateCompletion(data, '0', { doneOn: '2027-03-10', note: '' });

    expect(reminders[0]).toMatchObject({ lastDoneAt: '2027-03-10', nextDue: '2027-04-09' });
  });

  it('keeps a postponement if only the note changes', () => {
    const postponedData = {
      ...data,
      ...updateReminder(data, 'gutters', { nextDue: '2027-06-01' }),
    };

    const { reminders } = updateCompletion(postponedData, '1', {
      doneOn: '2027-03-01',
      note: 'Front',
    });

    expect(reminders[0].nextDue).toBe('2027-06-01');
  });
});

describe('deleteCompletion', () => {
  it('changes no reminder for an older completion', () => {
    const data = createCompletedData(EVERY_30_DAYS, ['2027-01-01', '2027-03-01']);

    expect(deleteCompletion(data, '0')).toEqual({ completions: [data.completions[1]] });
  });

  it('restores a postponement that the deleted completion replaced', () => {
    const completedData = createCompletedData(EVERY_30_DAYS, ['2027-01-01']);
    const postponedData = {
      ...completedData,
      ...updateReminder(completedData, 'gutters', { nextDue: '2027-06-01' }),
    };

    const { reminders } = deleteCompletion(completeReminder(postponedData, '2027-03-10'), '1');

    expect(reminders[0]).toMatchObject({ lastDoneAt: '2027-01-01', nextDue: '2027-06-01' });
  });

  it('uses the remaining completion if its due date is later than previousDueDate', () => {
    const data = createCompletedData(EVERY_30_DAYS, ['2027-03-10', '2027-03-01']);

    expect(deleteCompletion(data, '0').reminders[0].nextDue).toBe('2027-03-31');
  });

  it('restores the original due date after the only completion', () => {
    const data = createCompletedData(EVERY_30_DAYS, ['2027-03-10']);

    expect(deleteCompletion(data, '0').reminders[0]).toMatchObject({
      lastDoneAt: null,
      nextDue: '2026-12-25',
    });
  });

  it('keeps nextDue without a previousDueDate or a remaining completion', () => {
    const data = createData({
      reminders: [createReminder({ nextDue: '2027-08-01' })],
      completions: [createCompletion()],
    });

    expect(deleteCompletion(data, 'completion').reminders[0].nextDue).toBe('2027-08-01');
  });
});

describe('getCompletionHistory', () => {
  it('orders by date, then by insertion, latest first', () => {
    const { completions } = createCompletedData(EVERY_30_DAYS, [
      '2027-03-10',
      '2027-01-01',
      '2027-03-10',
    ]);

    expect(getCompletionHistory(completions, 'gutters').map(({ id }) => id)).toEqual([
      '2',
      '0',
      '1',
    ]);
  });
});
