import { FlatList, StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { inset, spacing } from '@/theme/tokens';

import { Chip, CHIP_HIT_SLOP } from './Chip';
import type { IconName } from './Icon';

/** The width in which chips are mounted, in multiples of the bar's width. */
const WINDOW_SIZE = 7;

interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  options: Option<Value>[];
  /** Null selects the All chip. */
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
}

/** A tab's filter chips, after an All chip, in one row that scrolls. */
export function ChipBar<Value extends string>({ options, selectedValue, onSelect }: Props<Value>) {
  const { t } = useTranslation();

  return (
    <FlatList<Option<Value | null>>
      horizontal
      data={[{ value: null, label: t('common.all') }, ...options]}
      keyExtractor={({ value }) => value ?? ''}
      renderItem={({ item: { value, ...chipProps } }) => (
        <Chip
          {...chipProps}
          fill="card"
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      )}
      windowSize={WINDOW_SIZE}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: inset.card,
    paddingTop: CHIP_HIT_SLOP,
    paddingBottom: spacing.lg,
  },
});
