import type { AppData, Changes } from './appData';
import { getLaterDate } from './dates';
import { getMinimumSettledDate } from './iouDates';
import type { IouInput } from './iouInput';
import { findRecord, getRecord, groupRecords, removeRecord, replaceRecord } from './records';
import { findRepaymentError, getRepayments } from './repayments';
import type { Iou } from './schemas/iou';

/** The editor hides the notification switch without a due date, so its value is then ignored. */
function normalizeInput(input: IouInput): IouInput {
  return { ...input, notificationEnabled: input.notificationEnabled && input.dueDate !== null };
}

export function addIou(data: AppData, input: IouInput, id: string): Changes {
  const iou: Iou = { id, ...normalizeInput(input), status: 'open', settledAt: null };
  return { ious: [...data.ious, iou] };
}

/** Returns the first field of `editedIou` that conflicts with the people or with its repayments. */
function findConflictingField(data: AppData, savedIou: Iou, editedIou: Iou): keyof Iou | null {
  const repayments = getRepayments(data.repayments, savedIou.id);
  const repaymentError = findRepaymentError(editedIou, repayments);
  if (repaymentError) return repaymentError.field;
  if (repayments.length > 0 && editedIou.currency !== savedIou.currency) return 'currency';
  const hasRemovedPerson = !findRecord(data.people, editedIou.personId);
  return editedIou.status === 'open' && hasRemovedPerson ? 'personId' : null;
}

export function updateIou(data: AppData, iouId: string, input: IouInput): Changes {
  const savedIou = getRecord(data.ious, iouId);
  const iou = { ...savedIou, ...normalizeInput(input) };
  const field = findConflictingField(data, savedIou, iou);
  if (field) throw new Error(`Cannot save a conflicting value: iouId=${iouId}, field=${field}`);
  return { ious: replaceRecord(data.ious, iou) };
}

export function deleteIou(data: AppData, iouId: string): Changes {
  return {
    ious: removeRecord(data.ious, iouId),
    repayments: data.repayments.filter((repayment) => repayment.iouId !== iouId),
  };
}

/** Sets `settledAt` of each open IOU in `iouIds` to `today`, but never before its own history. */
export function settleIous(data: AppData, iouIds: readonly string[], today: string): Changes {
  const selectedIds = new Set(iouIds);
  const repaymentsByIouId = groupRecords(data.repayments, (repayment) => repayment.iouId);
  return {
    ious: data.ious.map((iou) => {
      if (!selectedIds.has(iou.id) || iou.status === 'settled') return iou;
      const minimumDate = getMinimumSettledDate(iou, repaymentsByIouId.get(iou.id) ?? []);
      return { ...iou, status: 'settled', settledAt: getLaterDate(today, minimumDate) };
    }),
  };
}

export function updateSettledDate(data: AppData, iouId: string, settledAt: string): Changes {
  const iou = getRecord(data.ious, iouId);
  return { ious: replaceRecord(data.ious, { ...iou, status: 'settled', settledAt }) };
}

/** `personId` differs from the saved one if that person was removed after the IOU was settled. */
export function reopenIou(data: AppData, iouId: string, personId: string): Changes {
  const iou: Iou = {
    ...getRecord(data.ious, iouId),
    personId: getRecord(data.people, personId).id,
    status: 'open',
    settledAt: null,
  };
  return { ious: replaceRecord(data.ious, iou) };
}
