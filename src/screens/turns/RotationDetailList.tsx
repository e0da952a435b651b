import { useMemo } from 'react';

import { RecordList } from '@/components/list/RecordList';
import { getWaitingMemberIds } from '@/domain/rotations';
import type { Rotation, TurnEvent } from '@/domain/schemas/rotation';
import { usePersonNames } from '@/hooks/usePersonName';

import { canRenderCircle } from './RotationCircle';
import { RotationOverview } from './RotationOverview';
import { TurnEventRow } from './TurnEventRow';
import { TurnHistoryHeading } from './TurnHistoryHeading';
import { WaitingMemberRow } from './WaitingMemberRow';

type ListItem =
  | { type: 'member'; id: string; turnCount: number }
  | { type: 'historyHeading'; id: string; history: readonly TurnEvent[] }
  | { type: 'event'; id: string; event: TurnEvent; isLast: boolean };

function createItems(
  rotation: Rotation,
  history: readonly TurnEvent[],
  hasCircle: boolean,
): ListItem[] {
  const listedMemberIds = hasCircle ? [] : getWaitingMemberIds(rotation);
  return [
    ...listedMemberIds.map((id, index) => ({ type: 'member' as const, id, turnCount: index + 1 })),
    { type: 'historyHeading', id: 'historyHeading', history },
    ...history.map((event, index) => ({
      type: 'event' as const,
      id: `event:${event.id}`,
      event,
      isLast: index === history.length - 1,
    })),
  ];
}

function renderItem({ item }: { item: ListItem }) {
  switch (item.type) {
    case 'member':
      return <WaitingMemberRow personId={item.id} turnCount={item.turnCount} />;
    case 'historyHeading':
      return <TurnHistoryHeading history={item.history} />;
    case 'event':
      return <TurnEventRow event={item.event} isLast={item.isLast} />;
  }
}

interface Props {
  rotation: Rotation;
  history: readonly TurnEvent[];
}

/** The overview, the members that fit no circle and the history, as one virtualised list. */
export function RotationDetailList({ rotation, history }: Props) {
  const hasCircle = canRenderCircle(usePersonNames(rotation.memberIds));
  const items = useMemo(
    () => createItems(rotation, history, hasCircle),
    [rotation, history, hasCircle],
  );

  return (
    <RecordList
      layout="page"
      data={items}
      renderItem={renderItem}
      getItemType={(item) => item.type}
      ListHeaderComponent={
        <RotationOverview rotation={rotation} eventCount={history.length} hasCircle={hasCircle} />
      }
    />
  );
}
