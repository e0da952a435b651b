import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from '../Text';

export function FieldLabel({ label, trailing }: { label: string; trailing?: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text variant="label" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  label: { flex: 1 },
});
