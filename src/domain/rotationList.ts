import type { AppData } from './appData';
import { normalizeInstant } from './dates';
import { getCurrentMemberId } from './rotations';
import { OWNER_ID } from './schemas/person';
import type { Rotation, TurnEvent } from './schemas/rotation';
import type { SortOrders } from './schemas/settings';
import { type Comparator, compareIsoStrings } from './sorting';

interface RotationSummary {
  id: string;
  rotation: Rotation;
  latestEvent: TurnEvent | undefined;
  /** The normalised instant of `latestEvent`, or of the rotation's creation if it has no event. */
  latestActivityAt: string;
}

function summarizeRotations(
  rotations: readonly Rotation[],
  turnEvents: readonly TurnEvent[],
): RotationSummary[] {
  const latestByRotationId = new Map<string, { event: TurnEvent; instant: string }>();
  for (const event of turnEvents) {
    const instant = normalizeInstant(event.date);
    const latest = latestByRotationId.get(event.rotationId);
    if (!latest || instant >= latest.instant)
      latestByRotationId.set(event.rotationId, { event, instant });
  }

  return rotations.map((rotation) => {
    const latest = latestByRotationId.get(rotation.id);
    return {
      id: rotation.id,
      rotation,
      latestEvent: latest?.event,
      latestActivityAt: latest?.instant ?? normalizeInstant(rotation.createdAt),
    };
  });
}

export function listRotations(
  { rotations, turnEvents }: Pick<AppData, 'rotations' | 'turnEvents'>,
  sortOrder: SortOrders['turns'],
  compareText: Comparator<string>,
): RotationSummary[] {
  const compareNames: Comparator<RotationSummary> = (first, second) =>
    compareText(first.rotation.name, second.rotation.name);
  const compareActivity: Comparator<RotationSummary> = (first, second) =>
    compareIsoStrings(second.latestActivityAt, first.latestActivityAt) ||
    compareNames(first, second);

  return summarizeRotations(rotations, turnEvents).sort(
    sortOrder === 'name' ? compareNames : compareActivity,
  );
}

/** Returns the number of rotations in which the owner is the current member. */
export function countOwnerTurns(rotations: readonly Rotation[]): number {
  return rotations.filter((rotation) => getCurrentMemberId(rotation) === OWNER_ID).length;
}
