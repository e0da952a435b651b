import type { AppData } from './appData';
import { createIouEntries, type IouEntry } from './iouEntries';
import { type IouFilter, matchesIouFilter } from './iouFilter';
import { sortPeople } from './people';
import { groupRecords } from './records';
import type { Iou } from './schemas/iou';
import type { Person } from './schemas/person';
import type { SortOrders } from './schemas/settings';
import { type Comparator, compareIsoStrings, sortNewestFirst } from './sorting';

/** IOUs without a due date are last. */
function sortByDueDate(ious: readonly Iou[]): Iou[] {
  const iousByDueDate = groupRecords(ious, (iou) => iou.dueDate);
  const dueDates = [...iousByDueDate.keys()]
    .filter((date) => date !== null)
    .sort(compareIsoStrings);
  return [...dueDates, null].flatMap((dueDate) => iousByDueDate.get(dueDate) ?? []);
}

/** IOUs of removed people are last. Collation is slow, so it sorts the people, not the IOUs. */
function sortByPerson(
  ious: readonly Iou[],
  people: readonly Person[],
  compareText: Comparator<string>,
): Iou[] {
  const iousByPersonId = groupRecords(ious, (iou) => iou.personId);
  const sortedPeople = sortPeople(people, compareText);
  const personIds = new Set([...sortedPeople.map((person) => person.id), ...iousByPersonId.keys()]);
  return [...personIds].flatMap((personId) => iousByPersonId.get(personId) ?? []);
}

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
  if (sortOrder === 'dueDate') sortedIous = sortByDueDate(sortedIous);
  if (sortOrder === 'person') sortedIous = sortByPerson(sortedIous, people, compareText);
  return createIouEntries(sortedIous, repayments);
}
