import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { duration, iconSize, radius, spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CHECK_ANIMATION = {
  animationName: {
    '0%': { transform: [{ scale: 0.8 }] },
    '60%': { transform: [{ scale: 1.2 }] },
    '100%': { transform: [{ scale: 1 }] },
  },
  animationDuration: duration.standard,
  // The sheet that confirmed the completion is still closing.
  animationDelay: duration.fast,
};

/** The visual part of a checkbox, for a row that is itself the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const colors = useColors();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  if (!isChecked) return <View style={styles.box} />;

  return (
    <Animated.View style={[styles.box, styles.checkedBox, !isMotionReduced && CHECK_ANIMATION]}>
      <Icon name="check-bold" size={iconSize.chip} color={colors.onBrand} />
    </Animated.View>
  );
}

export interface CheckboxProps {
  isChecked: boolean;
  accessibilityLabel: string;
  onPress: () => void;
}

export function Checkbox({ isChecked, accessibilityLabel, onPress }: CheckboxProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { padding: spacing.md },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.checkbox,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checkedBox: { backgroundColor: colors.brand, borderColor: colors.accent },
}));
