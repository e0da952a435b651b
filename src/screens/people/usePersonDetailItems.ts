import { useMemo } from 'react';

import { getRecommendations } from '@/domain/people';
import type { Identified } from '@/domain/records';
import type { Iou } from '@/domain/schemas/iou';
import type { Must } from '@/domain/schemas/must';
import type { Rotation } from '@/domain/schemas/rotation';
import type { ShoutGroup } from '@/domain/schemas/shout';
import { useData } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';

import { usePersonUsage } from './usePersonUsage';

export type PersonDetailItem =
  | { type: 'heading'; id: string; title: string }
  | { type: 'iou'; id: string; record: Iou }
  | { type: 'shoutGroup'; id: string; record: ShoutGroup }
  | { type: 'rotation'; id: string; record: Rotation }
  | { type: 'must'; id: string; record: Must };

/** Ids are unique only within one collection, so the list key includes `type`. */
function createRowItems<Type extends string, Row extends Identified>(
  type: Type,
  records: readonly Row[],
) {
  return records.map((record) => ({ type, id: `${type}:${record.id}`, record }));
}

function createSection(title: string, rowItems: PersonDetailItem[]): PersonDetailItem[] {
  if (rowItems.length === 0) return [];
  return [{ type: 'heading', id: `heading:${title}`, title }, ...rowItems];
}

/** Returns the headings and rows of a person's detail screen, without the empty sections. */
export function usePersonDetailItems(personId: string): PersonDetailItem[] {
  const { t } = useTranslation();
  const { openIous, shoutGroups, rotations } = usePersonUsage(personId);
  const musts = useData('musts');

  return useMemo(
    () => [
      ...createSection(t('common.sections.ious'), createRowItems('iou', openIous)),
      ...createSection(t('people.detail.memberships'), [
        ...createRowItems('shoutGroup', shoutGroups),
        ...createRowItems('rotation', rotations),
      ]),
      ...createSection(
        t('people.detail.recommendations'),
        createRowItems('must', getRecommendations(musts, personId)),
      ),
    ],
    [openIous, shoutGroups, rotations, musts, personId, t],
  );
}
