import type { AppData } from './appData';
import type { Iou } from './schemas/iou';
import type { Rotation } from './schemas/rotation';
import type { ShoutGroup } from './schemas/shout';
import { sortNewestFirst } from './sorting';

type UsageData = Pick<AppData, 'shoutGroups' | 'rotations' | 'ious'>;

/** The records that block the deletion of a person. */
export interface PersonUsage {
  shoutGroups: ShoutGroup[];
  rotations: Rotation[];
  /** Newest first. */
  openIous: Iou[];
}

export function getPersonUsage(
  { shoutGroups, rotations, ious }: UsageData,
  personId: string,
): PersonUsage {
  const openIous = ious.filter((iou) => iou.personId === personId && iou.status === 'open');
  return {
    shoutGroups: shoutGroups.filter((group) => group.memberIds.includes(personId)),
    rotations: rotations.filter((rotation) => rotation.memberIds.includes(personId)),
    openIous: sortNewestFirst(openIous, (iou) => iou.date),
  };
}

export function isPersonInUse({ shoutGroups, rotations, openIous }: PersonUsage): boolean {
  return shoutGroups.length + rotations.length + openIous.length > 0;
}

type UsageCounts = Record<keyof PersonUsage, number>;

/** Returns the counts of each person who is in use, in one pass over the records. */
export function countUsageByPerson({
  shoutGroups,
  rotations,
  ious,
}: UsageData): Map<string, UsageCounts> {
  const countsByPersonId = new Map<string, UsageCounts>();
  const incrementCount = (personId: string, key: keyof PersonUsage) => {
    const counts = countsByPersonId.get(personId) ?? { shoutGroups: 0, rotations: 0, openIous: 0 };
    counts[key] += 1;
    countsByPersonId.set(personId, counts);
  };

  for (const { memberIds } of shoutGroups) {
    for (const memberId of memberIds) incrementCount(memberId, 'shoutGroups');
  }
  for (const { memberIds } of rotations) {
    for (const memberId of memberIds) incrementCount(memberId, 'rotations');
  }
  for (const { personId, status } of ious) {
    if (status === 'open') incrementCount(personId, 'openIous');
  }
  return countsByPersonId;
}
