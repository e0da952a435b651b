import { type ReactNode, useCallback, useMemo } from 'react';
import { View } from 'react-native';

import type { Identified } from '@/domain/records';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

import { CardStrip, type CardStripProps } from './CardStrip';
import { RecordList, type RecordListProps } from './RecordList';

export interface CardSection<Row> {
  id: string;
  /** Omitted for a card without a heading. */
  strip?: Omit<CardStripProps, 'trailingText'>;
  rows: readonly Row[];
}

type ListItem<Row> =
  | { type: 'strip'; id: string; strip: CardStripProps }
  | { type: 'row'; id: string; row: Row; isFirst: boolean; isLast: boolean };

function flattenSection<Row extends Identified>(
  { id, strip, rows }: CardSection<Row>,
  formatCount: (count: number) => string,
): ListItem<Row>[] {
  const rowItems = rows.map((row, index) => ({
    type: 'row' as const,
    id: row.id,
    row,
    isFirst: index === 0 && !strip,
    isLast: index === rows.length - 1,
  }));
  if (!strip || rows.length === 0) return rowItems;
  return [
    {
      type: 'strip',
      id: `strip:${id}`,
      strip: { ...strip, trailingText: formatCount(rows.length) },
    },
    ...rowItems,
  ];
}

function getItemType(item: ListItem<unknown>): string {
  return item.type;
}

interface Props<Row> extends Pick<
  RecordListProps<unknown>,
  'scrollResetKey' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'onScrollBeginDrag'
> {
  sections: readonly CardSection<Row>[];
  /** Should be stable and return a memoised component, so that a save re-renders only its rows. */
  renderRow: (row: Row) => ReactNode;
}

/** Renders each non-empty section as a card, in one virtualised list. */
export function SectionCardList<Row extends Identified>({
  sections,
  renderRow,
  ...listProps
}: Props<Row>) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const items = useMemo(
    () => sections.flatMap((section) => flattenSection(section, formatNumber)),
    [sections, formatNumber],
  );

  const renderItem = useCallback(
    ({ item }: { item: ListItem<Row> }) =>
      item.type === 'strip' ? (
        <CardStrip {...item.strip} />
      ) : (
        <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
          {renderRow(item.row)}
        </View>
      ),
    [renderRow, styles],
  );

  return (
    <RecordList
      layout="tab"
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { overflow: 'hidden', backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
