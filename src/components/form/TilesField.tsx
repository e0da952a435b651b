import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { FormField } from './formField';

interface Props<Value> {
  field: FormField<Value>;
  label: string;
  options: { value: NoInfer<Value>; label: string; image: ReactNode }[];
  /** The number of columns at the default text size. Larger text gets fewer. */
  columnCount: number;
}

/** A single choice in a grid of labelled tiles. */
export function TilesField<Value extends string>({
  field,
  label,
  options,
  columnCount,
}: Props<Value>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const scaledColumnCount = Math.max(2, Math.round(columnCount / Math.max(1, fontScale)));

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === field.state.value;
        return (
          <View
            key={option.value}
            style={[styles.cell, { width: `${Math.floor(10_000 / scaledColumnCount) / 100}%` }]}
          >
            <Touchable
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => field.handleChange(option.value)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              {option.image}
              <Text
                variant="label"
                weight={isSelected ? 'bold' : 'medium'}
                numberOfLines={2}
                style={styles.label}
              >
                {option.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingVertical: 10,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent },
  label: { maxWidth: '100%', textAlign: 'center' },
}));
