import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import type { ColorRole } from '@/theme/colors';
import { useColors } from '@/theme/ThemeContext';
import { iconSize, minHeight, radius, spacing } from '@/theme/tokens';
import { fontFamily, getMaxFontScale, typography } from '@/theme/typography';

import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { PressScale } from './PressScale';

const VARIANT_COLORS = {
  primary: { fill: 'accent', label: 'onAccent' },
  secondary: { fill: 'surface', label: 'text' },
  brand: { fill: 'brand', label: 'onBrand' },
  danger: { fill: 'surface', label: 'danger' },
  destructive: { fill: 'dangerFill', label: 'onDangerFill' },
} satisfies Record<string, { fill: ColorRole; label: ColorRole }>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = memoizeControl(function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const colors = useColors();
  const labelColor = colors[VARIANT_COLORS[variant].label];

  return (
    <PressScale style={[styles.container, style]}>
      {(pressHandlers) => (
        <PaperButton
          {...pressHandlers}
          mode="contained"
          onPress={onPress}
          accessibilityLabel={accessibilityLabel ?? label}
          icon={icon && (() => <Icon name={icon} size={iconSize.chip} color={labelColor} />)}
          buttonColor={colors[VARIANT_COLORS[variant].fill]}
          textColor={labelColor}
          rippleColor="transparent"
          maxFontSizeMultiplier={getMaxFontScale('row')}
          style={isCompact ? styles.compactButton : styles.button}
          contentStyle={isCompact ? styles.compactContent : styles.content}
          labelStyle={[
            isCompact ? typography.chip : typography.row,
            styles.label,
            icon && styles.labelAfterIcon,
          ]}
        >
          {label}
        </PaperButton>
      )}
    </PressScale>
  );
});

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  button: { borderRadius: radius.button },
  compactButton: { borderRadius: radius.input },
  content: { minHeight: minHeight.button },
  compactContent: { minHeight: minHeight.touchTarget },
  label: {
    fontFamily: fontFamily.bold,
    marginVertical: spacing.sm,
    marginHorizontal: spacing.xl,
    flexShrink: 1,
  },
  labelAfterIcon: { marginLeft: spacing.xxl },
});
