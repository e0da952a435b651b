import { z } from 'zod';

import type { AppData, Changes } from './appData';
import { getRecord, removeRecord, replaceRecord } from './records';
import { memberIdsSchema, nameSchema } from './schemas/fields';
import type { Rotation } from './schemas/rotation';

export const rotationInputSchema = z.object({ name: nameSchema, memberIds: memberIdsSchema });

export type RotationInput = z.output<typeof rotationInputSchema>;

/** Wraps `index` at both ends of the member list. */
function getMemberIdAt({ id, memberIds }: Rotation, index: number): string {
  const memberId = memberIds.at(index % memberIds.length);
  if (memberId === undefined) throw new Error(`Rotation has no members: id=${id}`);
  return memberId;
}

export function getCurrentMemberId(rotation: Rotation): string {
  return getMemberIdAt(rotation, rotation.currentIndex);
}

export function getNextMemberId(rotation: Rotation): string {
  return getMemberIdAt(rotation, rotation.currentIndex + 1);
}

/** Returns the member whose turn comes directly before that of `memberId`. */
export function getPrecedingMemberId(rotation: Rotation, memberId: string): string {
  return getMemberIdAt(rotation, rotation.memberIds.indexOf(memberId) - 1);
}

/** Returns every member except the current one, in turn order. */
export function getWaitingMemberIds({ memberIds, currentIndex }: Rotation): string[] {
  return [...memberIds.slice(currentIndex + 1), ...memberIds.slice(0, currentIndex)];
}

/**
 * Replaces the members and keeps the same person current. If that person is removed, the next
 * remaining member in the previous order is current, or the first member if none remains.
 */
export function updateRotationMembers(rotation: Rotation, memberIds: string[]): Rotation {
  const previousOrder = [getCurrentMemberId(rotation), ...getWaitingMemberIds(rotation)];
  const currentId = previousOrder.find((memberId) => memberIds.includes(memberId));
  const currentIndex = currentId === undefined ? 0 : memberIds.indexOf(currentId);
  return { ...rotation, memberIds, currentIndex };
}

export function addRotation(data: AppData, input: RotationInput, id: string, now: Date): Changes {
  const rotation: Rotation = { id, ...input, currentIndex: 0, createdAt: now.toISOString() };
  return { rotations: [...data.rotations, rotation] };
}

export function updateRotation(data: AppData, rotationId: string, input: RotationInput): Changes {
  const rotation = updateRotationMembers(getRecord(data.rotations, rotationId), input.memberIds);
  return { rotations: replaceRecord(data.rotations, { ...rotation, name: input.name }) };
}

export function deleteRotation(data: AppData, rotationId: string): Changes {
  return {
    rotations: removeRecord(data.rotations, rotationId),
    turnEvents: data.turnEvents.filter((event) => event.rotationId !== rotationId),
  };
}
