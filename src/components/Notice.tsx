import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';
import { getToneColors, type Tone } from '@/theme/tones';

import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
}

/** A tinted box with a message. Children render below the text. */
export function Notice({ tone, icon, title, message, children }: Props) {
  const { tint, text } = getToneColors(useColors(), tone);

  return (
    <View style={[styles.container, { backgroundColor: tint }]}>
      <View accessible role={tone === 'error' ? 'alert' : undefined} style={styles.row}>
        {icon && <LineIcon name={icon} color={text} />}
        <View style={styles.text}>
          {title !== undefined && (
            <Text weight="bold" style={{ color: text }}>
              {title}
            </Text>
          )}
          {message !== undefined && <Text style={{ color: text }}>{message}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radius.button,
  },
  row: { flexDirection: 'row', gap: spacing.lg },
  text: { flex: 1 },
});
