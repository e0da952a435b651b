import type { z } from 'zod';

import type { AppData, Changes } from './appData';
import { getRecord, removeRecord, replaceRecord } from './records';
import { shoutGroupSchema } from './schemas/shout';

export const shoutGroupInputSchema = shoutGroupSchema.pick({
  name: true,
  kind: true,
  memberIds: true,
});

export type ShoutGroupInput = z.infer<typeof shoutGroupInputSchema>;

export function addShoutGroup(
  data: AppData,
  input: ShoutGroupInput,
  id: string,
  now: Date,
): Changes {
  return { shoutGroups: [...data.shoutGroups, { id, ...input, createdAt: now.toISOString() }] };
}

export function updateShoutGroup(data: AppData, groupId: string, input: ShoutGroupInput): Changes {
  const group = { ...getRecord(data.shoutGroups, groupId), ...input };
  return { shoutGroups: replaceRecord(data.shoutGroups, group) };
}

export function deleteShoutGroup(data: AppData, groupId: string): Changes {
  return {
    shoutGroups: removeRecord(data.shoutGroups, groupId),
    shouts: data.shouts.filter((shout) => shout.groupId !== groupId),
  };
}
