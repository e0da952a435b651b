import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { useColors } from '@/theme/ThemeContext';
import { iconSize, minHeight, radius, spacing } from '@/theme/tokens';
import { getMaxFontScale, typography } from '@/theme/typography';

import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { PressScale } from './PressScale';

export const CHIP_HIT_SLOP = (minHeight.touchTarget - minHeight.chip) / 2;

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** The fill when unselected: `card` on a tinted page, `surface` on a plain page. */
  fill?: 'card' | 'surface';
}

export const Chip = memoizeControl(function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  fill = 'surface',
}: Props) {
  const colors = useColors();
  const labelColor = isSelected ? colors.onAccent : colors.text;

  return (
    <PressScale>
      {(pressHandlers) => (
        <PaperChip
          {...pressHandlers}
          onPress={onPress}
          selected={isSelected}
          showSelectedCheck={false}
          accessibilityLabel={label}
          icon={icon && (() => <Icon name={icon} size={iconSize.chip} color={labelColor} />)}
          hitSlop={CHIP_HIT_SLOP}
          rippleColor="transparent"
          maxFontSizeMultiplier={getMaxFontScale('chip')}
          style={[
            styles.chip,
            icon && styles.chipWithIcon,
            { backgroundColor: isSelected ? colors.accent : colors[fill] },
          ]}
          textStyle={[styles.label, !icon && styles.labelWithoutIcon, { color: labelColor }]}
        >
          {label}
        </PaperChip>
      )}
    </PressScale>
  );
});

/** Lays chips out in rows that wrap. */
export function ChipGroup({ isCentered, children }: PropsWithChildren<{ isCentered?: boolean }>) {
  return <View style={[styles.group, isCentered && styles.centeredGroup]}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: { borderRadius: radius.pill, borderWidth: 0 },
  chipWithIcon: { paddingLeft: spacing.xs },
  label: {
    ...typography.chip,
    marginVertical: spacing.md,
    marginRight: spacing.lg,
    minHeight: 0,
    flexShrink: 1,
  },
  labelWithoutIcon: { marginLeft: spacing.lg },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 5,
    rowGap: spacing.md,
    paddingVertical: CHIP_HIT_SLOP,
  },
  centeredGroup: { justifyContent: 'center' },
});
