import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePersonNames } from '@/hooks/usePersonName';
import { useTransitionStyle } from '@/hooks/useTransitionStyle';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { duration, radius, spacing } from '@/theme/tokens';

import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_AVATAR_COUNT = 4;
const AVATAR_SIZE = 28;
const CHEVRON_SIZE = 16;

/** Returns the length of the longest queue that fits beside a card's button with chevrons. */
function getMaxSeparatedCount(windowWidth: number): number {
  if (windowWidth >= 390) return 4;
  return windowWidth >= 350 ? 3 : 2;
}

/** The avatars are separated by chevrons if they fit beside a card's button, and overlap if not. */
export function AvatarQueue({ personIds }: { personIds: readonly string[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const names = usePersonNames(personIds);
  const visibleIds = personIds.slice(0, MAX_AVATAR_COUNT);
  const hiddenCount = personIds.length - visibleIds.length;
  const isOverlapping = personIds.length > getMaxSeparatedCount(width);
  const avatarSpacing = AVATAR_SIZE + (isOverlapping ? -spacing.xs : CHEVRON_SIZE);
  const transitionStyle = useTransitionStyle('transform', duration.standard);

  return (
    <View accessible aria-label={t('common.queue', { names: names.join(', ') })} style={styles.row}>
      <Text variant="metadata" color="textSecondary" style={styles.prefix}>
        {t('common.queuePrefix')}
      </Text>
      <View
        style={[styles.avatars, { width: AVATAR_SIZE + (visibleIds.length - 1) * avatarSpacing }]}
      >
        {visibleIds.map((personId, index) => (
          <Animated.View
            key={personId}
            style={[
              styles.avatar,
              transitionStyle,
              { transform: [{ translateX: index * avatarSpacing }] },
            ]}
          >
            <View style={styles.outline}>
              <Avatar personId={personId} size={AVATAR_SIZE} />
            </View>
            {!isOverlapping && index < visibleIds.length - 1 && (
              <Icon name="chevron-right" size={CHEVRON_SIZE} color={colors.textTertiary} />
            )}
          </Animated.View>
        ))}
      </View>
      {hiddenCount > 0 && (
        <Text variant="label" color="textSecondary" style={styles.hiddenCount}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  prefix: { marginRight: spacing.md },
  avatars: { height: AVATAR_SIZE },
  avatar: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  outline: {
    margin: -spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  hiddenCount: { marginLeft: spacing.md },
}));
