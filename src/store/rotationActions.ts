import {
  addRotation,
  deleteRotation,
  type RotationInput,
  updateRotation,
} from '@/domain/rotations';
import {
  type AdvanceAction,
  advanceRotation,
  deleteTurnEvent,
  setCurrentMember,
} from '@/domain/turnEvents';

import type { ActionContext } from './actionContext';

export function createRotationActions({ getData, commitChanges, createId }: ActionContext) {
  return {
    addRotation: (input: RotationInput) =>
      commitChanges(addRotation(getData(), input, createId(), new Date())),
    updateRotation: (rotationId: string, input: RotationInput) =>
      commitChanges(updateRotation(getData(), rotationId, input)),
    deleteRotation: (rotationId: string) => commitChanges(deleteRotation(getData(), rotationId)),
    advanceRotation: (rotationId: string, action: AdvanceAction) =>
      commitChanges(advanceRotation(getData(), rotationId, action, createId(), new Date())),
    setCurrentMember: (rotationId: string, personId: string) =>
      commitChanges(setCurrentMember(getData(), rotationId, personId, createId(), new Date())),
    deleteTurnEvent: (eventId: string) => commitChanges(deleteTurnEvent(getData(), eventId)),
  };
}
