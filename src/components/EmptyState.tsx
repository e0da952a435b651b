import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { PaletteName } from '@/domain/schemas/category';
import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  palette?: PaletteName;
  /** Shown on either side of `icon` when a section has no records at all. */
  sideIcons?: [IconName, IconName];
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  palette = 'mint',
  sideIcons,
  title,
  message,
  action,
  children,
}: Props) {
  const colors = useColors();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      {sideIcons ? (
        <View style={styles.illustration}>
          <View style={styles.leftTile}>
            <IconTile icon={sideIcons[0]} palette="amber" size={66} />
          </View>
          <View style={styles.centerTile}>
            <Icon name={icon} size={54} color={colors.onBrand} />
          </View>
          <View style={styles.rightTile}>
            <IconTile icon={sideIcons[1]} palette="sky" size={66} />
          </View>
        </View>
      ) : (
        <IconTile icon={icon} palette={palette} size={72} />
      )}
      <Text role="heading" variant={sideIcons ? 'hero' : 'heading'} style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', paddingHorizontal: spacing.xl, paddingTop: 56 },
  illustration: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  leftTile: { transform: [{ rotate: '-10deg' }] },
  rightTile: { transform: [{ rotate: '10deg' }] },
  centerTile: {
    width: 100,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    backgroundColor: colors.brand,
  },
  title: { maxWidth: '100%', marginTop: spacing.xxl, textAlign: 'center' },
  message: { maxWidth: 330, marginTop: spacing.md, marginBottom: spacing.xxl, textAlign: 'center' },
}));
