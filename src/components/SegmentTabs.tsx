import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { inset, minHeight, spacing } from '@/theme/tokens';

import { TAB_ROLE } from './tabRole';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  trailing?: ReactNode;
}

/** The underlined segments below a tab's header. */
export function SegmentTabs<Value extends string>({
  options,
  selectedValue,
  onSelect,
  trailing,
}: Props<Value>) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View role="tablist" style={styles.segments}>
        {options.map(({ value, label }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <Text
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingLeft: inset.cardContent,
    paddingRight: inset.card,
    paddingBottom: spacing.md,
  },
  segments: { flexDirection: 'row', gap: spacing.xxl },
  segment: {
    minWidth: minHeight.touchTarget,
    minHeight: minHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderBottomWidth: 4,
    borderColor: 'transparent',
  },
  selectedSegment: { borderColor: colors.brand },
}));
