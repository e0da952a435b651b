import type { ViewStyle } from 'react-native';
import { type CSSTransitionProperties, useReducedMotion } from 'react-native-reanimated';

import { duration } from '@/theme/tokens';

/** Returns an Animated.View style that animates `property`, unless Reduce Motion is on. */
export function useTransitionStyle(
  property: keyof ViewStyle,
  durationMs: number = duration.fast,
): CSSTransitionProperties<ViewStyle> | undefined {
  const isMotionReduced = useReducedMotion();
  return isMotionReduced
    ? undefined
    : { transitionProperty: property, transitionDuration: durationMs };
}
