import { z } from 'zod';

import { createEntryDateSchema, createSettlementCheck, getMinimumSettledDate } from './iouDates';
import { createAmountInputSchema, type Money } from './money';
import { calculateRemainder, joinNotes, sumRepayments } from './repayments';
import { MAX_NOTE_LENGTH, noteSchema } from './schemas/fields';
import type { MoneyIou, Repayment } from './schemas/iou';
import { withErrorCode } from './validation';

export interface RepaymentContext {
  iou: MoneyIou;
  /** All repayments of `iou`, including `editedRepayment`. */
  repayments: readonly Repayment[];
  editedRepayment?: Repayment;
}

function getOtherRepayments({ repayments, editedRepayment }: RepaymentContext): Repayment[] {
  return repayments.filter((repayment) => repayment.id !== editedRepayment?.id);
}

/** Returns the largest value of the new or edited repayment, which settles the IOU. */
export function calculateMaximumRepayment(context: RepaymentContext): Money {
  return calculateRemainder(context.iou, sumRepayments(getOtherRepayments(context)));
}

export function createRepaymentInputSchema(
  context: RepaymentContext,
  today: string,
  languageTag: string,
) {
  const { iou, repayments } = context;
  const maximum = calculateMaximumRepayment(context);
  const minimumSettledDate = getMinimumSettledDate(iou, getOtherRepayments(context));

  return z
    .object({
      amount: createAmountInputSchema(languageTag).refine(
        (amount) => amount <= maximum.amount,
        withErrorCode('amountAboveRemainder', { money: maximum }),
      ),
      date: createEntryDateSchema(iou, repayments, today).check(
        createSettlementCheck(iou.settledAt),
      ),
      note: noteSchema,
    })
    .superRefine(({ amount, date, note }, refinement) => {
      // The remaining rules apply to a repayment that settles the IOU.
      if (amount !== maximum.amount) return;
      if (date < minimumSettledDate) {
        refinement.addIssue({
          code: 'custom',
          path: ['date'],
          ...withErrorCode('dateBeforeRepayment', { date: minimumSettledDate }),
        });
      }
      if (!noteSchema.safeParse(joinNotes(iou.note, note)).success) {
        refinement.addIssue({
          code: 'too_big',
          origin: 'string',
          path: ['note'],
          maximum: MAX_NOTE_LENGTH,
          ...withErrorCode('combinedNoteTooLong'),
        });
      }
    });
}
