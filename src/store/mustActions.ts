import {
  addMust,
  completeMust,
  deleteMust,
  type MustInput,
  reopenMust,
  updateMust,
} from '@/domain/musts';

import type { ActionContext } from './actionContext';

export function createMustActions({ store, getData, commitChanges, createId }: ActionContext) {
  return {
    addMust: (input: MustInput) => commitChanges(addMust(getData(), input, createId(), new Date())),
    updateMust: (mustId: string, input: MustInput) =>
      commitChanges(updateMust(getData(), mustId, input)),
    completeMust: (mustId: string, rating: number | null) =>
      commitChanges(completeMust(getData(), mustId, rating, store.getState().today)),
    rateMust: (mustId: string, rating: number | null) =>
      commitChanges(updateMust(getData(), mustId, { rating })),
    reopenMust: (mustId: string) => commitChanges(reopenMust(getData(), mustId)),
    deleteMust: (mustId: string) => commitChanges(deleteMust(getData(), mustId)),
  };
}
