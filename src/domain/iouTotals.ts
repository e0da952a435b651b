import { isIouOverdue } from './iouDates';
import type { IouEntry } from './iouEntries';
import { type Money, sortByCurrency, sumByCurrency } from './money';
import { calculateRemainder } from './repayments';
import type { Iou } from './schemas/iou';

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
