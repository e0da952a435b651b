import type { AppData } from './appData';
import { isIouOverdue } from './iouDates';
import { type IouFilter, matchesIouFilter } from './iouFilter';
import { type Money, sumByCurrency } from './money';
import { groupRecords } from './records';
import { calculateRemainder, sumRepayments } from './repayments';
import type { Iou, Repayment } from './schemas/iou';
import type { Person } from './schemas/person';
import type { SortOrders } from './schemas/settings';
import { type Comparator, compareDates, sortNewestFirst, sortRecords } from './sorting';

export interface IouEntry<T extends Iou = Iou> {
  id: string;
  iou: T;
  repaidAmount: number;
}

/** Pairs each IOU with the sum of its repayments. */
export function createIouEntries<T extends Iou>(
  ious: readonly T[],
  repayments: readonly Repayment[],
): IouEntry<T>[] {
  const repaymentsByIouId = groupRecords(repayments, (repayment) => repayment.iouId);
  return ious.map((iou) => ({
    id: iou.id,
    iou,
    repaidAmount: sumRepayments(repaymentsByIouId.get(iou.id) ?? []),
  }));
}

/** IOUs without a due date are last. */
function sortByDueDate(ious: readonly Iou[]): Iou[] {
  const datedIous = ious
    .filter((iou) => iou.dueDate !== null)
    .sort((first, second) => compareDates(first.dueDate ?? '', second.dueDate ?? ''));
  return [...datedIous, ...ious.filter((iou) => iou.dueDate === null)];
}

/** IOUs of removed people are last. Collation is slow, so it sorts the people, not the IOUs. */
function sortByPerson(
  ious: readonly Iou[],
  people: readonly Person[],
  compareText: Comparator<string>,
): Iou[] {
  const iousByPersonId = groupRecords(ious, (iou) => iou.personId);
  const sortedPeople = sortRecords(people, (first, second) => compareText(first.name, second.name));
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

/** Sorts `values`, which has one value per currency, by code, with `preferredCurrency` first. */
export function sortByCurrency<T extends Money>(
  values: readonly T[],
  preferredCurrency: string,
): T[] {
  const getKey = ({ currency }: Money) => (currency === preferredCurrency ? '' : currency);
  return sortRecords(values, (first, second) => (getKey(first) < getKey(second) ? -1 : 1));
}

/** Returns one total per currency. */
export function sumRemainders(entries: readonly IouEntry[], preferredCurrency: string): Money[] {
  const remainders = entries.flatMap(({ iou, repaidAmount }) =>
    iou.kind === 'money' ? calculateRemainder(iou, repaidAmount) : [],
  );
  return sortByCurrency(sumByCurrency(remainders), preferredCurrency);
}

export function countOpenIous(ious: readonly Iou[], today: string) {
  return {
    openCount: ious.filter((iou) => iou.status === 'open').length,
    overdueCount: ious.filter((iou) => isIouOverdue(iou, today)).length,
  };
}
