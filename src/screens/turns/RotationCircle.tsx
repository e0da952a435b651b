import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { Text } from '@/components/Text';
import { getCurrentMemberId, getWaitingMemberIds } from '@/domain/rotations';
import type { Rotation } from '@/domain/schemas/rotation';
import { usePersonNameLookup } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';
import { useColors } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';
import { getMaxFontScale, type TextVariant } from '@/theme/typography';

import { CircleMember, MEMBER_WIDTH } from './CircleMember';
import { useUnwrappedIndex } from './useUnwrappedIndex';

const MAX_MEMBER_COUNT = 8;
const MAX_NAME_LENGTH = 20;
/** With a member on each side, the circle is 312 pt wide, which fits a 320 pt screen. */
const CIRCLE_RADIUS = 114;
const CIRCLE_SIZE = 2 * CIRCLE_RADIUS + MEMBER_WIDTH;
const CENTER_WIDTH = 2 * CIRCLE_RADIUS - MEMBER_WIDTH;

export function canRenderCircle(memberNames: readonly string[]): boolean {
  return (
    memberNames.length <= MAX_MEMBER_COUNT &&
    memberNames.every((name) => name.length <= MAX_NAME_LENGTH)
  );
}

/** Returns the largest text size at which `name` fits `CENTER_WIDTH`. */
function getNameVariant(name: string): TextVariant {
  if (name.length <= 6) return 'title';
  if (name.length <= 7) return 'hero';
  return name.length <= 12 ? 'heading' : 'strip';
}

interface Props {
  rotation: Rotation;
  eventCount: number;
}

/** Shows the members clockwise in turn order, with the current member at the top. */
export function RotationCircle({ rotation, eventCount }: Props) {
  const { memberIds, currentIndex } = rotation;
  const { t } = useTranslation();
  const colors = useColors();
  const getPersonName = usePersonNameLookup();
  const unwrappedIndex = useUnwrappedIndex(rotation, eventCount);
  const name = getPersonName(getCurrentMemberId(rotation));
  const waitingNames = getWaitingMemberIds(rotation).map(getPersonName).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('turns.detail.circleLabel', { name, waitingNames })}
      style={styles.container}
    >
      <Svg width={CIRCLE_SIZE} height={CIRCLE_SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={CIRCLE_SIZE / 2}
          cy={CIRCLE_SIZE / 2}
          r={CIRCLE_RADIUS}
          fill="none"
          stroke={colors.controlBorder}
          strokeOpacity={0.55}
          strokeWidth={2}
          strokeDasharray="4 6"
          strokeLinecap="round"
        />
      </Svg>
      {memberIds.map((memberId, index) => (
        <CircleMember
          key={memberId}
          personId={memberId}
          angle={((index - unwrappedIndex) * 360) / memberIds.length}
          circleRadius={CIRCLE_RADIUS}
          isCurrent={index === currentIndex}
        />
      ))}
      <Text
        variant="metadata"
        color="textSecondary"
        maxFontSizeMultiplier={getMaxFontScale('title')}
      >
        {t('turns.upNow')}
      </Text>
      <Text
        variant={getNameVariant(name)}
        numberOfLines={3}
        allowFontScaling={false}
        style={styles.name}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.lg,
  },
  name: { width: CENTER_WIDTH, textAlign: 'center' },
});
