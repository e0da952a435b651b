import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { usePersonName } from '@/hooks/usePersonName';
import { useColors } from '@/theme/ThemeContext';
import { duration, spacing } from '@/theme/tokens';

import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_AVATAR_COUNT = 4;
const LAYOUT_TRANSITION = LinearTransition.duration(duration.standard);

export function AvatarQueue({ personIds }: { personIds: readonly string[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const getPersonName = usePersonName();
  const visibleIds = personIds.slice(0, MAX_AVATAR_COUNT);
  const hiddenCount = personIds.length - visibleIds.length;

  return (
    <View
      accessible
      aria-label={t('common.queue', { names: personIds.map(getPersonName).join(', ') })}
      style={styles.row}
    >
      <Text variant="metadata" color="textSecondary" style={styles.prefix}>
        {t('common.queuePrefix')}
      </Text>
      {visibleIds.map((personId, index) => (
        <Animated.View key={personId} layout={LAYOUT_TRANSITION} style={styles.row}>
          <Avatar personId={personId} size={28} />
          {index < visibleIds.length - 1 && (
            <Icon name="chevron-right" size={16} color={colors.textTertiary} />
          )}
        </Animated.View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="label" color="textSecondary" style={styles.hiddenCount}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  prefix: { marginRight: spacing.md },
  hiddenCount: { marginLeft: spacing.xs },
});
