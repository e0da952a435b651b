import { isIouOverdue } from './iouDates';
import type { IouEntry } from './iouEntries';
import { type Money, sumByCurrency } from './money';
import { calculateRemainder } from './repayments';
import type { Iou } from './schemas/iou';

/** Sorts `values`, which has one value per currency, by code, with `preferredCurrency` first. */
export function sortByCurrency<T extends Money>(
  values: readonly T[],
  preferredCurrency: string,
): T[] {
  const preferredValues = values.filter((value) => value.currency === preferredCurrency);
  const otherValues = values
    .filter((value) => value.currency !== preferredCurrency)
    .sort((first, second) => (first.currency < second.currency ? -1 : 1));
  return [...preferredValues, ...otherValues];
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
