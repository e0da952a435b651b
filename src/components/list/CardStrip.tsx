import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PaletteName } from '@/domain/schemas/category';
import { useColors } from '@/theme/ThemeContext';
import { iconSize, minHeight, radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface CardStripProps {
  title: string;
  palette: PaletteName;
  icon?: IconName;
  trailingText: string;
}

/** The coloured heading at the top of a card. */
export const CardStrip = memo(function CardStrip({
  title,
  palette,
  icon,
  trailingText,
}: CardStripProps) {
  const { tint, text } = useColors().palettes[palette];

  return (
    <View style={[styles.strip, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={iconSize.chip} color={text} />}
      <Text role="heading" variant="strip" style={[styles.title, { color: text }]}>
        {title}
      </Text>
      <Text variant="label" style={{ color: text }}>
        {trailingText}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: minHeight.strip,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  title: { flex: 1 },
});
