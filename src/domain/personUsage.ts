import type { AppData } from './appData';
import type { Iou } from './schemas/iou';
import type { Rotation } from './schemas/rotation';
import type { ShoutGroup } from './schemas/shout';
import { sortNewestFirst } from './sorting';

/** The records that block the deletion of a person. */
export interface PersonUsage {
  shoutGroups: ShoutGroup[];
  rotations: Rotation[];
  /** Newest first. */
  openIous: Iou[];
}

export function getPersonUsage(
  { shoutGroups, rotations, ious }: Pick<AppData, 'shoutGroups' | 'rotations' | 'ious'>,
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
