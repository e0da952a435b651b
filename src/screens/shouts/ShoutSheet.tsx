import { useState } from 'react';

import { getShoutHistory } from '@/domain/shouts';
import { useDataSnapshot } from '@/hooks/useAppStore';
import { useSheetRecord } from '@/hooks/useSheetRecord';
import type { ScreenProps } from '@/navigation/routes';

import { EditShoutForm } from './EditShoutForm';
import { NewShoutForm } from './NewShoutForm';

export function ShoutSheet({ route }: ScreenProps<'ShoutSheet'>) {
  const { groupId, shoutId } = route.params;
  const { shouts } = useDataSnapshot();
  const [history] = useState(() => getShoutHistory(shouts, groupId));
  const group = useSheetRecord('shoutGroups', groupId);
  const shout = useSheetRecord('shouts', shoutId);

  if (!group) return null;
  if (shout) return <EditShoutForm group={group} shout={shout} />;
  return <NewShoutForm group={group} history={history} />;
}
