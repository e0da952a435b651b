import type { AppData, Changes } from './appData';
import { type Money, subtractAmount, sumAmounts } from './money';
import { getRecord, removeRecord, replaceRecord } from './records';
import type { Iou, MoneyIou, Repayment } from './schemas/iou';

export type RepaymentInput = Pick<Repayment, 'amount' | 'date' | 'note'>;

export interface RepaymentError {
  code: 'repaymentOnItem' | 'repaymentsTooLarge' | 'repaymentBeforeIou';
  /** The field of the IOU that conflicts with its repayments. */
  field: keyof Iou;
}

export function getRepayments(repayments: readonly Repayment[], iouId: string): Repayment[] {
  return repayments.filter((repayment) => repayment.iouId === iouId);
}

export function sumRepayments(repayments: readonly Repayment[]): number {
  return sumAmounts(repayments.map((repayment) => repayment.amount));
}

export function getRepaidAmount(repayments: readonly Repayment[], iouId: string): number {
  return sumRepayments(getRepayments(repayments, iouId));
}

export function isPartlyRepaid(iou: Iou, repaidAmount: number): boolean {
  return iou.status === 'open' && repaidAmount > 0;
}

export function calculateRemainder(iou: MoneyIou, repaidAmount: number): Money {
  return { amount: subtractAmount(iou.amount, repaidAmount), currency: iou.currency };
}

/** Returns the first conflict between `iou` and its `repayments`. */
export function findRepaymentError(
  iou: Iou,
  repayments: readonly Repayment[],
): RepaymentError | null {
  if (repayments.length === 0) return null;
  if (iou.kind === 'item') return { code: 'repaymentOnItem', field: 'kind' };
  if (sumRepayments(repayments) >= iou.amount) {
    return { code: 'repaymentsTooLarge', field: 'amount' };
  }
  if (repayments.some((repayment) => repayment.date < iou.date)) {
    return { code: 'repaymentBeforeIou', field: 'date' };
  }
  return null;
}

export function joinNotes(iouNote: string, repaymentNote: string): string {
  return [iouNote, repaymentNote].filter(Boolean).join('\n');
}

/**
 * Returns the changes that store `repayments`, which includes the new or edited `repayment`. If it
 * covers the remainder, it is not stored: the IOU is settled on its date and takes its note.
 */
function applyRepayment(data: AppData, repayments: Repayment[], repayment: Repayment): Changes {
  const iou = getRecord(data.ious, repayment.iouId);
  if (iou.kind !== 'money') throw new Error(`Cannot repay an item IOU: iouId=${iou.id}`);
  if (repayment.date < iou.date) {
    throw new Error(`Cannot repay before the IOU: date=${repayment.date}, iou.date=${iou.date}`);
  }

  const repaidAmount = getRepaidAmount(repayments, iou.id);
  if (repaidAmount > iou.amount) {
    throw new Error(
      `Repayments exceed the IOU: repaidAmount=${repaidAmount}, amount=${iou.amount}`,
    );
  }
  if (repaidAmount < iou.amount) return { repayments };

  return {
    repayments: removeRecord(repayments, repayment.id),
    ious: replaceRecord(data.ious, {
      ...iou,
      status: 'settled',
      settledAt: repayment.date,
      note: joinNotes(iou.note, repayment.note),
    }),
  };
}

export function addRepayment(
  data: AppData,
  iouId: string,
  input: RepaymentInput,
  id: string,
): Changes {
  const repayment = { id, iouId, ...input };
  return applyRepayment(data, [...data.repayments, repayment], repayment);
}

export function updateRepayment(
  data: AppData,
  repaymentId: string,
  input: RepaymentInput,
): Changes {
  const repayment = { ...getRecord(data.repayments, repaymentId), ...input };
  return applyRepayment(data, replaceRecord(data.repayments, repayment), repayment);
}

export function deleteRepayment(data: AppData, repaymentId: string): Changes {
  return { repayments: removeRecord(data.repayments, repaymentId) };
}
