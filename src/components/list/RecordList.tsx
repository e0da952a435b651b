import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Identified } from '@/domain/records';

import { ListCell } from './ListCell';
import { contentStyles } from '../layout/contentStyles';

// When enabled, FlashList scrolls to follow a row that a new sort order moves.
const VISIBLE_POSITION_OPTIONS = { disabled: true };
const SHEET_LIST_HEIGHT = 340;
/** How far beyond the viewport rows are mounted, once the visible rows have been drawn. */
const DRAW_DISTANCE = 250;

function getItemKey(item: Identified): string {
  return item.id;
}

export interface RecordListProps<Item> extends FlashListProps<Item> {
  layout: keyof typeof contentStyles;
  /** The list scrolls to the top when this changes. Pass the active filter. */
  scrollResetKey?: string;
}

/** The virtualised list that every long list uses. Rows are recycled, so they keep no state. */
export function RecordList<Item extends Identified>({
  layout,
  scrollResetKey,
  ...listProps
}: RecordListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [drawDistance, setDrawDistance] = useState(0);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  return (
    <View style={layout === 'sheet' ? styles.sheetContainer : styles.container}>
      <FlashList
        ref={listRef}
        CellRendererComponent={ListCell}
        keyExtractor={getItemKey}
        drawDistance={drawDistance}
        onLoad={() => setDrawDistance(DRAW_DISTANCE)}
        maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        contentContainerStyle={contentStyles[layout]}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // A sheet fits its content and would collapse around flex: 1.
  sheetContainer: { height: SHEET_LIST_HEIGHT, flexShrink: 1 },
});
