import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import type { Person } from '@/domain/schemas/person';
import { spacing } from '@/theme/tokens';

/** A longer name uses a smaller size, so that its words fit beside the avatar at 320 pt. */
const MAX_LARGE_NAME_LENGTH = 20;

export function PersonHeading({ person }: { person: Person }) {
  return (
    <View style={styles.row}>
      <Avatar personId={person.id} size={64} />
      <Text
        role="heading"
        variant={person.name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
        style={styles.name}
      >
        {person.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  name: { flex: 1 },
});
