import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';
import { getToneColors, type Tone } from '@/theme/tones';

import { getHeroVariant } from './Heading';
import { Text } from './Text';

interface Props {
  tone: Tone;
  leading: ReactNode;
  title: string;
  subtitle: string;
}

/** The tinted card that states the main fact of a detail screen. */
export function HeroCard({ tone, leading, title, subtitle }: Props) {
  const { tint, text } = getToneColors(useColors(), tone);

  return (
    <View accessible style={[styles.card, { backgroundColor: tint }]}>
      {leading}
      <View style={styles.titles}>
        <Text variant={getHeroVariant(title)} style={{ color: text }}>
          {title}
        </Text>
        <Text variant="metadata" weight="medium" style={{ color: text }}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.card,
  },
  titles: { flex: 1, gap: spacing.xxs },
});
