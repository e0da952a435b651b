import { memo } from 'react';
import Animated from 'react-native-reanimated';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { usePersonName } from '@/hooks/usePersonName';
import { useTransitionStyle } from '@/hooks/useTransitionStyle';
import { createThemedStyles } from '@/theme/ThemeContext';
import { duration, radius, spacing } from '@/theme/tokens';

export const MEMBER_WIDTH = 84;
const RING_SIZE = 76;
const RING_WIDTH = 4;
const AVATAR_SIZE = 62;
const WAITING_SCALE = 0.72;
const NAME_TOP = (RING_SIZE + AVATAR_SIZE * WAITING_SCALE) / 2;
/** A larger name would overlap the next avatar. */
const MAX_NAME_FONT_SCALE = 1.3;

interface Props {
  personId: string;
  /** Degrees clockwise from the top of the circle. */
  angle: number;
  circleRadius: number;
  isCurrent: boolean;
}

/** An avatar and name, positioned relative to the centre of the parent view. */
export const CircleMember = memo(function CircleMember({
  personId,
  angle,
  circleRadius,
  isCurrent,
}: Props) {
  const styles = useStyles();
  const name = usePersonName(personId);
  const transformTransition = useTransitionStyle('transform', duration.standard);
  const opacityTransition = useTransitionStyle('opacity', duration.standard);
  // The first rotation moves the member along the circle. The second one keeps it upright.
  const transform = [
    { rotate: `${angle}deg` },
    { translateY: -circleRadius },
    { rotate: `${-angle}deg` },
  ];

  return (
    <Animated.View
      testID={`circle-member-${personId}`}
      style={[styles.member, transformTransition, { transform }]}
    >
      <Animated.View
        style={[
          styles.avatar,
          transformTransition,
          { transform: [{ scale: isCurrent ? 1 : WAITING_SCALE }] },
        ]}
      >
        <Avatar personId={personId} size={AVATAR_SIZE} />
        <Animated.View style={[styles.ring, opacityTransition, { opacity: isCurrent ? 1 : 0 }]} />
      </Animated.View>
      <Animated.View style={[styles.name, opacityTransition, { opacity: isCurrent ? 0 : 1 }]}>
        <Text
          variant="metadata"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        >
          {name}
        </Text>
      </Animated.View>
    </Animated.View>
  );
});

// The card colour masks the dashed line behind the avatar and the name.
const useStyles = createThemedStyles((colors) => ({
  member: { position: 'absolute', width: MEMBER_WIDTH, alignItems: 'center' },
  avatar: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    borderWidth: RING_WIDTH,
    borderColor: colors.brand,
  },
  name: {
    position: 'absolute',
    top: NAME_TOP,
    maxWidth: MEMBER_WIDTH,
    padding: spacing.xxs,
    backgroundColor: colors.card,
  },
}));
