import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withDelay, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { calculateProgress } from '@/domain/reminders';
import type { Reminder } from '@/domain/schemas/reminder';
import { useToday } from '@/hooks/useAppStore';
import { useRecord } from '@/hooks/useRecord';
import { useColors } from '@/theme/ThemeContext';
import { duration } from '@/theme/tokens';

import { getCategoryAppearance } from '../categories/categoryAppearance';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The category icon inside a ring that fills as the reminder's interval elapses. */
export function ProgressRing({ reminder, size }: { reminder: Reminder; size: number }) {
  const colors = useColors();
  const today = useToday();
  const { icon, palette } = getCategoryAppearance(useRecord('categories', reminder.categoryId));
  const color = reminder.nextDue < today ? colors.danger : colors.palettes[palette].icon;

  const strokeWidth = size / 14;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const unfilledLength = circumference * (1 - calculateProgress(reminder, today));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withDelay(
      duration.fast,
      withTiming(unfilledLength, { duration: duration.standard }),
    ),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={color} strokeOpacity={0.2} />
          <AnimatedCircle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at its rightmost point.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
