import { adjustFilter } from '@/domain/listFilter';
import { REMINDER_FILTER_RULES } from '@/domain/reminderFilter';

import { createReminder } from '../support/records';

const REMINDERS = ['gutters', 'alarms', 'filter'].map((id) =>
  createReminder({ id, categoryId: 'home' }),
);

describe('an edit that arrives with a new notificationId of another reminder', () => {
  function adjustHomeFilter(editedFields) {
    const [editedReminder, rescheduledReminder, unchangedReminder] = REMINDERS;
    return adjustFilter(REMINDER_FILTER_RULES, 'home', REMINDERS, [
      { ...editedReminder, ...editedFields },
      { ...rescheduledReminder, notificationId: 'notification' },
      unchangedReminder,
    ]);
  }

  it('clears a filter that hides the edited reminder', () => {
    expect(adjustHomeFilter({ categoryId: 'car' })).toBeNull();
  });

  it('keeps a filter that lists the edited reminder', () => {
    expect(adjustHomeFilter({ title: 'Clear the gutters' })).toBe('home');
  });
});
