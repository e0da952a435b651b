import type { AppData } from './appData';
import { createIouEntries, type IouEntry } from './iouEntries';
import { type IouFilter, matchesIouFilter } from './iouFilter';
import { sortByPerson, sortPeople } from './people';
import type { SortOrders } from './schemas/settings';
import { type Comparator, sortByKey, sortNewestFirst } from './sorting';

/** Follows every ISO date in code unit order. */
const NO_DUE_DATE_KEY = 'none';

/** Returns the matching IOUs in `sortOrder`, then newest first, by settled date if there is one. */
export function listIous(
  { ious, repayments, people }: Pick<AppData, 'ious' | 'repayments' | 'people'>,
  filter: IouFilter,
  sortOrder: SortOrders['ious'],
  compareText: Comparator<string>,
): IouEntry[] {
  let sortedIous = sortNewestFirst(
    ious.filter((iou) => matchesIouFilter(iou, filter)),
    (iou) => iou.settledAt ?? iou.date,
  );
  if (sortOrder === 'dueDate') {
    sortedIous = sortByKey(sortedIous, (iou) => iou.dueDate ?? NO_DUE_DATE_KEY);
  }
  if (sortOrder === 'person') {
    sortedIous = sortByPerson(sortedIous, (iou) => iou.personId, sortPeople(people, compareText));
  }
  return createIouEntries(sortedIous, repayments);
}
