import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Identified } from '@/domain/records';
import { minHeight } from '@/theme/tokens';

import { RecordList, type RecordListProps } from './RecordList';

const VISIBLE_ROW_COUNT = 6;
const PRECEDING_ROW_COUNT = 2;

interface Props<Item> extends Pick<RecordListProps<Item>, 'renderItem'> {
  data: readonly Item[];
  selectedIndex: number;
}

/** A sheet's virtualised list. It is no taller than its rows, and opens at the selected one. */
export function SheetList<Item extends Identified>({
  data,
  selectedIndex,
  renderItem,
}: Props<Item>) {
  const [contentHeight, setContentHeight] = useState(0);
  // The list has no content height until it has measured a row.
  const maxHeight = Math.max(contentHeight, data.length * minHeight.fieldRow);

  return (
    <View style={[styles.container, { maxHeight }]}>
      <RecordList
        layout="sheet"
        data={data}
        renderItem={renderItem}
        initialScrollIndex={
          selectedIndex < VISIBLE_ROW_COUNT ? undefined : selectedIndex - PRECEDING_ROW_COUNT
        }
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
});
