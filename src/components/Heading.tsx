import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from './Text';

/** A longer title uses the smaller display size, so that it takes fewer lines. */
const MAX_LARGE_TITLE_LENGTH = 32;
const MAX_LARGE_HERO_LENGTH = 20;

export function getTitleVariant(title: string): 'title' | 'hero' {
  return title.length > MAX_LARGE_TITLE_LENGTH ? 'hero' : 'title';
}

export function getHeroVariant(text: string): 'hero' | 'heading' {
  return text.length > MAX_LARGE_HERO_LENGTH ? 'heading' : 'hero';
}

interface Props {
  title: string;
  subtitle?: string;
}

/** The title at the top of a plain page. */
export const PageHeading = memo(function PageHeading({ title, subtitle }: Props) {
  return (
    <View style={styles.pageHeading}>
      <Text role="heading" variant={getTitleVariant(title)}>
        {title}
      </Text>
      {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
    </View>
  );
});

export const SectionHeading = memo(function SectionHeading({
  title,
  subtitle,
  trailing,
}: Props & { trailing?: ReactNode }) {
  return (
    <View style={styles.sectionHeading}>
      <View style={styles.row}>
        <Text role="heading" variant="heading" style={styles.sectionTitle}>
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle !== undefined && (
        <Text variant="metadata" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pageHeading: { gap: spacing.xxs, paddingBottom: spacing.xl },
  sectionHeading: { gap: spacing.xs, paddingTop: spacing.xxl, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  sectionTitle: { flex: 1 },
});
