import { StyleSheet, View } from 'react-native';

import { usePersonName } from '@/hooks/usePersonName';
import { spacing } from '@/theme/tokens';

import { Avatar } from './Avatar';
import { Text } from './Text';

/** An avatar and a name, as the value of a FieldRow. */
export function PersonLabel({ personId }: { personId: string }) {
  const name = usePersonName(personId);

  return (
    <View style={styles.person}>
      <Avatar personId={personId} size={28} />
      <Text weight="bold" style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  person: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
});
