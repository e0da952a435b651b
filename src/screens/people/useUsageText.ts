import { useMemo } from 'react';

import { countUsageByPerson } from '@/domain/personUsage';
import { useData } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/i18n/joinDetails';

const USAGE_KEYS = ['shoutGroups', 'rotations', 'openIous'] as const;

/** Returns a function from a person id to a text such as "1 rotation · 2 open IOUs". */
export function useUsageText(): (personId: string) => string {
  const { t } = useTranslation();
  const shoutGroups = useData('shoutGroups');
  const rotations = useData('rotations');
  const ious = useData('ious');
  const countsByPersonId = useMemo(
    () => countUsageByPerson({ shoutGroups, rotations, ious }),
    [shoutGroups, rotations, ious],
  );

  return (personId) => {
    const counts = countsByPersonId.get(personId);
    if (!counts) return '';
    return joinDetails(
      USAGE_KEYS.map((key) => counts[key] > 0 && t(`people.usage.${key}`, { count: counts[key] })),
    );
  };
}
