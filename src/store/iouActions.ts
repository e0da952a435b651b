import type { IouInput } from '@/domain/iouInput';
import {
  addIou,
  deleteIou,
  reopenIou,
  settleIous,
  updateIou,
  updateSettledDate,
} from '@/domain/ious';
import {
  addRepayment,
  deleteRepayment,
  type RepaymentInput,
  updateRepayment,
} from '@/domain/repayments';

import type { ActionContext } from './actionContext';

export function createIouActions({ store, getData, commitChanges, createId }: ActionContext) {
  return {
    addIou: (input: IouInput) => commitChanges(addIou(getData(), input, createId())),
    updateIou: (iouId: string, input: IouInput) =>
      commitChanges(updateIou(getData(), iouId, input)),
    deleteIou: (iouId: string) => commitChanges(deleteIou(getData(), iouId)),
    settleIous: (iouIds: readonly string[]) =>
      commitChanges(settleIous(getData(), iouIds, store.getState().today)),
    updateSettledDate: (iouId: string, settledAt: string) =>
      commitChanges(updateSettledDate(getData(), iouId, settledAt)),
    reopenIou: (iouId: string, personId: string) =>
      commitChanges(reopenIou(getData(), iouId, personId)),
    addRepayment: (iouId: string, input: RepaymentInput) =>
      commitChanges(addRepayment(getData(), iouId, input, createId())),
    updateRepayment: (repaymentId: string, input: RepaymentInput) =>
      commitChanges(updateRepayment(getData(), repaymentId, input)),
    deleteRepayment: (repaymentId: string) =>
      commitChanges(deleteRepayment(getData(), repaymentId)),
  };
}
