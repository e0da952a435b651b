import { type ReactNode, useContext, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useTranslation } from '@/hooks/useTranslation';
import { playLightHaptic } from '@/services/haptics';
import { spacing } from '@/theme/tokens';

import { PageButtons } from './PageButtons';
import { usePagination } from './usePagination';
import { IconTarget } from '../IconButton';
import { ScrollViewRefContext } from '../layout/ScrollViewRefContext';

interface Props<Item> {
  items: Item[];
  /** Renders one row, which must contain `dragHandle` outside its pressable area. */
  renderRow: (item: Item, dragHandle: ReactNode) => ReactNode;
  /** Returns whether the new order was applied. */
  onReorder: (orderedIds: string[]) => boolean;
}

/** Rows that are reordered by dragging a handle, or through the handle's accessibility actions. */
export function ReorderableList<Item extends { id: string; name: string }>({
  items,
  renderRow,
  onReorder,
}: Props<Item>) {
  const { t } = useTranslation();
  const scrollViewRef = useContext(ScrollViewRefContext);
  // The grid keeps a dragged order, so it is remounted if that order is not applied.
  const [gridKey, setGridKey] = useState(0);
  const pagination = usePagination(items.length);
  const { startIndex, endIndex } = pagination;

  const moveRow = (id: string, targetIndex: number) => {
    if (targetIndex < 0 || targetIndex >= items.length) return;
    const orderedIds = items.map((item) => item.id).filter((otherId) => otherId !== id);
    orderedIds.splice(targetIndex, 0, id);
    if (onReorder(orderedIds)) pagination.showIndex(targetIndex);
    else setGridKey(gridKey + 1);
  };

  const renderDragHandle = ({ id, name }: Item, index: number) => (
    <Sortable.Handle style={styles.handle}>
      <View
        accessible
        role="button"
        aria-label={t('common.reorder', { name })}
        aria-valuetext={t('common.position', { position: index + 1, total: items.length })}
        accessibilityActions={[
          { name: 'moveUp', label: t('common.moveUp') },
          { name: 'moveDown', label: t('common.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
          moveRow(id, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
      >
        <IconTarget icon="drag-horizontal-variant" color="controlBorder" />
      </View>
    </Sortable.Handle>
  );

  return (
    <PageButtons pagination={pagination}>
      <Sortable.Grid
        key={gridKey}
        data={items.slice(startIndex, endIndex)}
        renderItem={({ item, index }) =>
          renderRow(item, renderDragHandle(item, startIndex + index))
        }
        onDragStart={playLightHaptic}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) moveRow(key, startIndex + toIndex);
        }}
        scrollableRef={scrollViewRef}
        customHandle
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
      />
    </PageButtons>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icon in a 44 pt target with the row's edge.
  handle: { justifyContent: 'center', marginLeft: -spacing.md },
});
