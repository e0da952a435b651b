import type { FilterRules } from './listFilter';
import type { Reminder } from './schemas/reminder';

/** The filter is a category id, or null for all reminders. */
export const REMINDER_FILTER_RULES: FilterRules<Reminder, string | null> = {
  getDefaultFilter: () => null,
  matchesFilter: (reminder, categoryId) =>
    categoryId === null || reminder.categoryId === categoryId,
  getFilterAfterSave: () => null,
};
