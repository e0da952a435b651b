import type { AppData } from './appData';
import { sortCategories } from './categories';
import { groupRecords } from './records';
import type { Category } from './schemas/category';
import type { Reminder } from './schemas/reminder';
import type { SortOrders } from './schemas/settings';
import { type Comparator, sortByKey, sortByText } from './sorting';

interface ReminderGroup {
  /** Null for uncategorised reminders. */
  category: Category | null;
  reminders: Reminder[];
}

function sortReminders(
  reminders: readonly Reminder[],
  sortOrder: SortOrders['reminders'],
  compareText: Comparator<string>,
): Reminder[] {
  const compareTitles: Comparator<Reminder> = (first, second) =>
    compareText(first.title, second.title);

  switch (sortOrder) {
    case 'title':
      return sortByText(reminders, (reminder) => reminder.title, compareText);
    case 'dueDate':
      return sortByKey(reminders, (reminder) => reminder.nextDue, compareTitles);
    case 'lastDone':
      // The reversals put the latest date first, and keep titles and full ties in order.
      return sortByKey(
        [...reminders].reverse(),
        (reminder) => reminder.lastDoneAt ?? '',
        (first, second) => compareTitles(second, first),
      ).reverse();
  }
}

/** Returns the non-empty groups in category order, with uncategorised reminders last. */
export function groupReminders(
  { reminders, categories }: Pick<AppData, 'reminders' | 'categories'>,
  sortOrder: SortOrders['reminders'],
  compareText: Comparator<string>,
): ReminderGroup[] {
  const categoriesById = new Map<string | null, Category>(
    categories.map((category) => [category.id, category]),
  );
  const remindersByCategory = groupRecords(
    reminders,
    (reminder) => categoriesById.get(reminder.categoryId) ?? null,
  );

  return [...sortCategories(categories), null]
    .map((category) => ({
      category,
      reminders: sortReminders(remindersByCategory.get(category) ?? [], sortOrder, compareText),
    }))
    .filter((group) => group.reminders.length > 0);
}

export function countDueReminders(reminders: readonly Reminder[], today: string) {
  return {
    overdueCount: reminders.filter((reminder) => reminder.nextDue < today).length,
    dueTodayCount: reminders.filter((reminder) => reminder.nextDue === today).length,
  };
}
