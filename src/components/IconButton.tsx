import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { useColors } from '@/theme/ThemeContext';
import { minHeight } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { Touchable } from './Touchable';

interface IconTargetProps {
  icon: IconName;
  size?: number;
  color?: ColorRole;
}

/** An icon centred in the minimum touch target. */
export function IconTarget({ icon, size, color = 'text' }: IconTargetProps) {
  const colors = useColors();

  return (
    <View style={styles.target}>
      <Icon name={icon} size={size} color={colors[color]} />
    </View>
  );
}

interface Props extends IconTargetProps {
  accessibilityLabel: string;
  onPress: () => void;
}

export const IconButton = memoizeControl(function IconButton({
  accessibilityLabel,
  onPress,
  ...iconProps
}: Props) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      <IconTarget {...iconProps} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: {
    width: minHeight.touchTarget,
    height: minHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
