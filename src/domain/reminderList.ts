import type { AppData } from './appData';
import { sortCategories } from './categories';
import { groupRecords } from './records';
import type { Category } from './schemas/category';
import type { Reminder } from './schemas/reminder';
import type { SortOrders } from './schemas/settings';
import { type Comparator, compareIsoStrings } from './sorting';

interface ReminderGroup {
  /** Null for uncategorised reminders. */
  category: Category | null;
  reminders: Reminder[];
}

function createReminderComparator(
  sortOrder: SortOrders['reminders'],
  compareText: Comparator<string>,
): Comparator<Reminder> {
  const compareTitles: Comparator<Reminder> = (first, second) =>
    compareText(first.title, second.title);
  switch (sortOrder) {
    case 'title':
      return compareTitles;
    case 'dueDate':
      return (first, second) =>
        compareIsoStrings(first.nextDue, second.nextDue) || compareTitles(first, second);
    case 'lastDone':
      return (first, second) =>
        compareIsoStrings(second.lastDoneAt ?? '', first.lastDoneAt ?? '') ||
        compareTitles(first, second);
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
  const comparator = createReminderComparator(sortOrder, compareText);
  return [...sortCategories(categories), null]
    .map((category) => ({
      category,
      reminders: remindersByCategory.get(category)?.sort(comparator) ?? [],
    }))
    .filter((group) => group.reminders.length > 0);
}

export function countDueReminders(reminders: readonly Reminder[], today: string) {
  return {
    overdueCount: reminders.filter((reminder) => reminder.nextDue < today).length,
    dueTodayCount: reminders.filter((reminder) => reminder.nextDue === today).length,
  };
}
