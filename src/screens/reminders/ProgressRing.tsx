import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Circle, type CircleProps, Svg } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { calculateProgress } from '@/domain/reminders';
import type { Reminder } from '@/domain/schemas/reminder';
import { useToday } from '@/hooks/useAppStore';
import { useRecord } from '@/hooks/useRecord';
import { useColors } from '@/theme/ThemeContext';
import { duration } from '@/theme/tokens';

import { getCategoryAppearance } from '../categories/categoryAppearance';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface AnimatedArcProps extends CircleProps {
  initialDashOffset: number;
  dashOffset: number;
}

function AnimatedArc({ initialDashOffset, dashOffset, ...circleProps }: AnimatedArcProps) {
  const animatedOffset = useSharedValue(initialDashOffset);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: animatedOffset.get() }));

  useEffect(() => {
    animatedOffset.set(
      withDelay(duration.fast, withTiming(dashOffset, { duration: duration.standard })),
    );
  }, [animatedOffset, dashOffset]);

  return <AnimatedCircle {...circleProps} animatedProps={animatedProps} />;
}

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
    stroke: color,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const arc = { ...circle, strokeLinecap: 'round', strokeDasharray: circumference } as const;
  const dashOffset = circumference * (1 - calculateProgress(reminder, today));

  // Only a change to the same reminder animates, so a recycled row mounts no animation.
  const initialArcState = {
    reminderId: reminder.id,
    initialDashOffset: dashOffset,
    isAnimated: false,
  };
  const [arcState, setArcState] = useState(initialArcState);
  if (arcState.reminderId !== reminder.id) setArcState(initialArcState);
  else if (!arcState.isAnimated && arcState.initialDashOffset !== dashOffset)
    setArcState({ ...arcState, isAnimated: true });

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} strokeOpacity={0.2} />
          {arcState.isAnimated ? (
            <AnimatedArc
              {...arc}
              initialDashOffset={arcState.initialDashOffset}
              dashOffset={dashOffset}
            />
          ) : (
            <Circle {...arc} strokeDashoffset={dashOffset} />
          )}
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
