import { z } from 'zod';

import { getLaterDate } from './dates';
import { createPastDateSchema } from './schemas/fields';
import type { Iou, Repayment } from './schemas/iou';
import { withErrorCode } from './validation';

export function isIouOverdue({ status, dueDate }: Iou, today: string): boolean {
  return status === 'open' && dueDate !== null && dueDate < today;
}

/** Returns the date of the latest of `repayments`, or the IOU's date if there is none. */
export function getMinimumSettledDate(iou: Iou, repayments: readonly Repayment[]): string {
  return repayments.map((repayment) => repayment.date).reduce(getLaterDate, iou.date);
}

/** Returns `today`, or a later date that was saved before a move to an earlier time zone. */
export function getMaximumEntryDate(
  iou: Iou,
  repayments: readonly Repayment[],
  today: string,
): string {
  return [getMinimumSettledDate(iou, repayments), iou.settledAt ?? today].reduce(
    getLaterDate,
    today,
  );
}

/** Returns the schema for the date of a history entry: a repayment or the settlement. */
export function createEntryDateSchema(iou: Iou, repayments: readonly Repayment[], today: string) {
  return createPastDateSchema(getMaximumEntryDate(iou, repayments, today)).refine(
    (date) => date >= iou.date,
    withErrorCode('dateBeforeIou', { date: iou.date }),
  );
}

export function createSettledDateInputSchema(
  iou: Iou,
  repayments: readonly Repayment[],
  today: string,
) {
  const minimumDate = getMinimumSettledDate(iou, repayments);
  return z.object({
    settledAt: createEntryDateSchema(iou, repayments, today).refine(
      (date) => date >= minimumDate,
      withErrorCode('dateBeforeRepayment', { date: minimumDate }),
    ),
  });
}

/** Returns a check that rejects a date after `settledAt`. Without one, every date passes. */
export function createSettlementCheck(settledAt: string | null | undefined) {
  return z.refine<string>(
    (date) => !settledAt || date <= settledAt,
    withErrorCode('dateAfterSettlement', { date: settledAt ?? undefined }),
  );
}
