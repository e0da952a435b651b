import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PaletteName } from '@/domain/schemas/category';
import { useColors } from '@/theme/ThemeContext';

import { Icon, type IconName } from './Icon';

export interface IconAppearance {
  icon: IconName;
  palette: PaletteName;
}

export const IconTile = memo(function IconTile({
  icon,
  palette,
  size = 36,
}: IconAppearance & { size?: number }) {
  const { tint, text } = useColors().palettes[palette];

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={text} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
