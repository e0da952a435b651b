import { calculateRemainder, sumRepayments } from './repayments';
import type { Iou, Repayment } from './schemas/iou';
import { sortNewestFirst } from './sorting';

export interface IouHistoryEntry {
  /** The repayment's id, or the type for the other two, which occur at most once. */
  id: string;
  type: 'loan' | 'repayment' | 'settlement';
  date: string;
  /** Null for an item IOU. */
  amount: number | null;
  note?: string;
}

/** Returns the settlement if there is one, then `repayments` newest first, then the loan. */
export function getIouHistory(iou: Iou, repayments: readonly Repayment[]): IouHistoryEntry[] {
  const history: IouHistoryEntry[] = [];
  if (iou.settledAt !== null) {
    const amount =
      iou.kind === 'money' ? calculateRemainder(iou, sumRepayments(repayments)).amount : null;
    history.push({ id: 'settlement', type: 'settlement', date: iou.settledAt, amount });
  }
  for (const { id, date, amount, note } of sortNewestFirst(repayments, (entry) => entry.date)) {
    history.push({ id, type: 'repayment', date, amount, note });
  }
  history.push({ id: 'loan', type: 'loan', date: iou.date, amount: iou.amount });
  return history;
}
