import { useMemo } from 'react';

import type { ShoutGroup } from '@/domain/schemas/shout';
import { getShoutHistory, getShoutQueue } from '@/domain/shouts';
import { useData } from '@/hooks/useAppStore';

/** Returns a group's shouts, newest first, and its member ids, next payer first. */
export function useGroupShouts({ id: groupId, memberIds }: ShoutGroup) {
  const shouts = useData('shouts');

  return useMemo(() => {
    const history = getShoutHistory(shouts, groupId);
    return { history, queue: getShoutQueue(memberIds, history) };
  }, [shouts, groupId, memberIds]);
}
