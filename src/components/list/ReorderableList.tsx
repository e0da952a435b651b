import { type ReactNode, useContext, useMemo, useState } from 'react';
import Sortable from 'react-native-sortables';
import { useShallow } from 'zustand/react/shallow';

import type { Identified } from '@/domain/records';
import { useStableCallback } from '@/hooks/useStableCallback';
import { playLightHaptic } from '@/services/haptics';

import { RowOrderContext } from './DragHandle';
import { PageButtons } from './PageButtons';
import { usePagination } from './usePagination';
import { ScrollViewRefContext } from '../layout/ScrollViewRefContext';

interface Props<Item> {
  items: readonly Item[];
  /** Renders one row, which must contain a DragHandle outside its pressable area. */
  renderItem: (info: { item: Item }) => ReactNode;
  /** Returns whether the new order was applied. */
  onReorder: (orderedIds: string[]) => boolean;
}

export function ReorderableList<Item extends Identified>({
  items,
  renderItem,
  onReorder,
}: Props<Item>) {
  const scrollViewRef = useContext(ScrollViewRefContext);
  // The grid keeps a dragged order, so it is remounted if that order is not applied.
  const [gridKey, setGridKey] = useState(0);
  const pagination = usePagination(items);
  // The array keeps its identity while the order is unchanged, so an edit renders no other handle.
  const selectIds = useShallow((records: readonly Item[]) => records.map((record) => record.id));
  const ids = selectIds(items);

  const moveRow = useStableCallback((id: string, targetIndex: number) => {
    if (targetIndex < 0 || targetIndex >= ids.length) return;
    const orderedIds = ids.filter((otherId) => otherId !== id);
    orderedIds.splice(targetIndex, 0, id);
    if (onReorder(orderedIds)) pagination.showIndex(targetIndex);
    else setGridKey(gridKey + 1);
  });
  const rowOrder = useMemo(() => ({ ids, moveRow }), [ids, moveRow]);

  return (
    <PageButtons pagination={pagination}>
      <RowOrderContext value={rowOrder}>
        <Sortable.Grid
          key={gridKey}
          data={pagination.pageItems}
          renderItem={renderItem}
          onDragStart={playLightHaptic}
          onDragEnd={({ key, fromIndex, toIndex }) => {
            if (fromIndex !== toIndex) moveRow(key, pagination.startIndex + toIndex);
          }}
          scrollableRef={scrollViewRef}
          customHandle
          dragActivationDelay={0}
          // Activation takes two frames, in which a movement beyond this offset cancels the drag.
          dragActivationFailOffset={Infinity}
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
        />
      </RowOrderContext>
    </PageButtons>
  );
}
