import { useMemo } from 'react';

import { getPersonUsage, type PersonUsage } from '@/domain/personUsage';
import { useData } from '@/hooks/useAppStore';

export function usePersonUsage(personId: string): PersonUsage {
  const shoutGroups = useData('shoutGroups');
  const rotations = useData('rotations');
  const ious = useData('ious');

  return useMemo(
    () => getPersonUsage({ shoutGroups, rotations, ious }, personId),
    [shoutGroups, rotations, ious, personId],
  );
}
