import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { minHeight, spacing } from '@/theme/tokens';

import { memoizeControl } from './memoizeControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  color?: ColorRole;
  accessibilityLabel?: string;
}

export const TextButton = memoizeControl(function TextButton({
  label,
  onPress,
  color,
  accessibilityLabel,
}: Props) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Text variant="row" weight="semibold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: minHeight.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
