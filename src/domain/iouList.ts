import type { AppData } from './appData';
import { isIouOverdue } from './iouDates';
import { type Money, sumByCurrency } from './money';
import { groupRecords } from './records';
import { calculateRemainder, sumRepayments } from './repayments';
import type { Iou, Repayment } from './schemas/iou';
import type { SortOrders } from './schemas/settings';
import { type Comparator, compareDates, sortNewestFirst } from './sorting';

export type IouFilter = Pick<Iou, 'direction' | 'status'>;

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

/** Returns a comparator that orders IOUs by a key, with those that have no key last. */
function createKeyComparator(
  getKey: (iou: Iou) => string | null | undefined,
  compareKeys: Comparator<string>,
): Comparator<Iou> {
  return (first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    if (firstKey === secondKey) return 0;
    if (!firstKey) return 1;
    if (!secondKey) return -1;
    return compareKeys(firstKey, secondKey);
  };
}

/** Returns the matching IOUs in `sortOrder`, then newest first, by settled date if there is one. */
export function listIous(
  { ious, repayments, people }: Pick<AppData, 'ious' | 'repayments' | 'people'>,
  { direction, status }: IouFilter,
  sortOrder: SortOrders['ious'],
  compareText: Comparator<string>,
): IouEntry[] {
  const sortedIous = sortNewestFirst(
    ious.filter((iou) => iou.direction === direction && iou.status === status),
    (iou) => iou.settledAt ?? iou.date,
  );
  if (sortOrder === 'dueDate') {
    sortedIous.sort(createKeyComparator((iou) => iou.dueDate, compareDates));
  }
  if (sortOrder === 'person') {
    const namesById = new Map(people.map((person) => [person.id, person.name]));
    sortedIous.sort(createKeyComparator((iou) => namesById.get(iou.personId), compareText));
  }
  return createIouEntries(sortedIous, repayments);
}

/** Returns one total per currency, with `preferredCurrency` first and the others by code. */
export function sumRemainders(entries: readonly IouEntry[], preferredCurrency: string): Money[] {
  const remainders = entries.flatMap(({ iou, repaidAmount }) =>
    iou.kind === 'money' ? calculateRemainder(iou, repaidAmount) : [],
  );
  return sortByCurrency(sumByCurrency(remainders), preferredCurrency);
}

export function sortByCurrency<T extends Money>(
  values: readonly T[],
  preferredCurrency: string,
): T[] {
  const getKey = ({ currency }: Money) => (currency === preferredCurrency ? '' : currency);
  return [...values].sort((first, second) => (getKey(first) < getKey(second) ? -1 : 1));
}

export function countOpenIous(ious: readonly Iou[], today: string) {
  return {
    openCount: ious.filter((iou) => iou.status === 'open').length,
    overdueCount: ious.filter((iou) => isIouOverdue(iou, today)).length,
  };
}
