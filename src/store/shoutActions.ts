import {
  addShoutGroup,
  deleteShoutGroup,
  type ShoutGroupInput,
  updateShoutGroup,
} from '@/domain/shoutGroups';
import { addShout, deleteShout, type ShoutInput, updateShout } from '@/domain/shouts';

import type { ActionContext } from './actionContext';

export function createShoutActions({ getData, commitChanges, createId }: ActionContext) {
  return {
    addShoutGroup: (input: ShoutGroupInput) =>
      commitChanges(addShoutGroup(getData(), input, createId(), new Date())),
    updateShoutGroup: (groupId: string, input: ShoutGroupInput) =>
      commitChanges(updateShoutGroup(getData(), groupId, input)),
    deleteShoutGroup: (groupId: string) => commitChanges(deleteShoutGroup(getData(), groupId)),
    addShout: (groupId: string, input: ShoutInput) =>
      commitChanges(addShout(getData(), groupId, input, createId())),
    updateShout: (shoutId: string, input: ShoutInput) =>
      commitChanges(updateShout(getData(), shoutId, input)),
    deleteShout: (shoutId: string) => commitChanges(deleteShout(getData(), shoutId)),
  };
}
