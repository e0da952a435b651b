import type { AppData, Changes } from './appData';
import { normalizeInstant } from './dates';
import { getRecord, removeRecord, replaceRecord } from './records';
import { getCurrentMemberId } from './rotations';
import type { TurnEvent } from './schemas/rotation';
import { sortNewestFirst } from './sorting';

export type AdvanceAction = Exclude<TurnEvent['action'], 'set'>;

/** Returns the events of one rotation, newest first. */
export function getTurnHistory(turnEvents: readonly TurnEvent[], rotationId: string): TurnEvent[] {
  return sortNewestFirst(
    turnEvents.filter((event) => event.rotationId === rotationId),
    (event) => normalizeInstant(event.date),
  );
}

export function countTurns(history: readonly TurnEvent[], action: AdvanceAction): number {
  return history.filter((event) => event.action === action).length;
}

/** Logs `action` for the current member and makes the next member current. */
export function advanceRotation(
  data: AppData,
  rotationId: string,
  action: AdvanceAction,
  eventId: string,
  now: Date,
): Changes {
  const rotation = getRecord(data.rotations, rotationId);
  const personId = getCurrentMemberId(rotation);
  const currentIndex = (rotation.currentIndex + 1) % rotation.memberIds.length;
  const date = now.toISOString();
  return {
    rotations: replaceRecord(data.rotations, { ...rotation, currentIndex }),
    turnEvents: [...data.turnEvents, { id: eventId, rotationId, personId, action, date }],
  };
}

export function setCurrentMember(
  data: AppData,
  rotationId: string,
  personId: string,
  eventId: string,
  now: Date,
): Changes {
  const rotation = getRecord(data.rotations, rotationId);
  const currentIndex = rotation.memberIds.indexOf(personId);
  if (currentIndex === -1)
    throw new Error(`Member not found: rotationId=${rotationId}, personId=${personId}`);
  const date = now.toISOString();
  return {
    rotations: replaceRecord(data.rotations, { ...rotation, currentIndex }),
    turnEvents: [...data.turnEvents, { id: eventId, rotationId, personId, action: 'set', date }],
  };
}

export function deleteTurnEvent(data: AppData, eventId: string): Changes {
  return { turnEvents: removeRecord(data.turnEvents, eventId) };
}
