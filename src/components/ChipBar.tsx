import { memo, useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslation } from '@/hooks/useTranslation';
import { inset, spacing } from '@/theme/tokens';

import { Chip, CHIP_HIT_SLOP } from './Chip';
import type { IconName } from './Icon';

/** The width in which chips are mounted, in multiples of the bar's width. */
const WINDOW_SIZE = 7;
/** A longer label is truncated, so that part of the next chip stays visible. */
const MAX_CHIP_WIDTH_FRACTION = 0.65;

interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface BarChipProps extends Omit<Option<unknown>, 'value'> {
  index: number;
  isSelected: boolean;
  onSelectIndex: (index: number) => void;
}

const BarChip = memo(function BarChip({ index, onSelectIndex, ...chipProps }: BarChipProps) {
  const maxWidth = useWindowDimensions().width * MAX_CHIP_WIDTH_FRACTION;

  return (
    <View style={[styles.chip, { maxWidth }]}>
      <Chip {...chipProps} fill="card" onPress={() => onSelectIndex(index)} />
    </View>
  );
});

interface Props<Value> {
  options: Option<Value>[];
  /** Null selects the All chip. */
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
}

/** A tab's filter chips, after an All chip, in one row that scrolls to the selected chip. */
export function ChipBar<Value extends string>({ options, selectedValue, onSelect }: Props<Value>) {
  const { t } = useTranslation();
  const animated = !useReducedMotion();
  const listRef = useRef<FlatList<Option<Value | null>>>(null);
  const allOptions = [{ value: null, label: t('common.all') }, ...options];
  const selectedIndex = options.findIndex(({ value }) => value === selectedValue) + 1;
  const selectIndex = useStableCallback((index: number) =>
    onSelect(allOptions[index]?.value ?? null),
  );

  const scrollToSelection = useCallback(() => {
    if (selectedIndex === 0) listRef.current?.scrollToOffset({ offset: 0, animated });
    else listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated });
  }, [selectedIndex, animated]);

  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <FlatList<Option<Value | null>>
      ref={listRef}
      horizontal
      data={allOptions}
      keyExtractor={({ value }) => value ?? ''}
      renderItem={({ item: { label, icon }, index }) => (
        <BarChip
          index={index}
          label={label}
          icon={icon}
          isSelected={index === selectedIndex}
          onSelectIndex={selectIndex}
        />
      )}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated })
      }
      onLayout={scrollToSelection}
      windowSize={WINDOW_SIZE}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: inset.card - spacing.xs, paddingBottom: spacing.md },
  // A hit slop does not extend beyond the parent view.
  chip: { paddingHorizontal: spacing.xs, paddingVertical: CHIP_HIT_SLOP },
});
