import { StyleSheet, View } from 'react-native';

import type { Identified } from '@/domain/records';
import { minHeight } from '@/theme/tokens';

import { RecordList, type RecordListProps } from './RecordList';

interface Props<Item> extends Pick<RecordListProps<Item>, 'renderItem'> {
  data: readonly Item[];
}

/** A sheet's virtualised list, which is shorter if it has few rows. */
export function SheetList<Item extends Identified>({ data, renderItem }: Props<Item>) {
  return (
    <View style={[styles.container, { maxHeight: data.length * minHeight.listRow }]}>
      <RecordList layout="sheet" data={data} renderItem={renderItem} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
});
