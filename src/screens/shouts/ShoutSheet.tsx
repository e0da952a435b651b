import { useState } from 'react';

import { findRecord } from '@/domain/records';
import { getShoutHistory } from '@/domain/shouts';
import { useDataSnapshot } from '@/hooks/useAppStore';
import type { ScreenProps } from '@/navigation/routes';

import { EditShoutForm } from './EditShoutForm';
import { NewShoutForm } from './NewShoutForm';

export function ShoutSheet({ route }: ScreenProps<'ShoutSheet'>) {
  const { groupId, shoutId } = route.params;
  const { shoutGroups, shouts } = useDataSnapshot();
  const [history] = useState(() => getShoutHistory(shouts, groupId));
  const group = findRecord(shoutGroups, groupId);
  const shout = findRecord(history, shoutId);

  if (!group) return null;
  if (shout) return <EditShoutForm group={group} shout={shout} />;
  return <NewShoutForm group={group} history={history} />;
}
