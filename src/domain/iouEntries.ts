import { groupRecords } from './records';
import { sumRepayments } from './repayments';
import type { Iou, Repayment } from './schemas/iou';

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
