import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { useColors } from '@/theme/ThemeContext';
import { iconSize, spacing } from '@/theme/tokens';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface Props {
  side: 'left' | 'right';
  label: string;
  icon: IconName;
  fill: ColorRole;
  color: ColorRole;
}

/** The action that a swipe reveals. It lies just outside its parent, and moves with it. */
export function SwipePanel({ side, label, icon, fill, color }: Props) {
  const colors = useColors();

  return (
    <View aria-hidden style={[styles.panel, styles[side], { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={iconSize.row} color={colors[color]} />
      <Text variant="chip" weight="bold" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  left: { right: '100%', justifyContent: 'flex-end' },
  right: { left: '100%' },
});
