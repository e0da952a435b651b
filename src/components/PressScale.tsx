import { type ReactNode, useMemo, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTransitionStyle } from '@/hooks/useTransitionStyle';
import { pressFeedback } from '@/theme/tokens';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: (pressHandlers: { onPressIn: () => void; onPressOut: () => void }) => ReactNode;
}

/** Scales its child down while pressed, or dims it if Reduce Motion is on. */
export function PressScale({ style, children }: Props) {
  const [isPressed, setIsPressed] = useState(false);
  const transitionStyle = useTransitionStyle('transform');
  const feedbackStyle = useReducedMotion()
    ? { opacity: isPressed ? pressFeedback.opacity : 1 }
    : { transform: [{ scale: isPressed ? pressFeedback.scale : 1 }] };

  // A press changes only this component's style, so it does not render the child again.
  const child = useMemo(
    () => children({ onPressIn: () => setIsPressed(true), onPressOut: () => setIsPressed(false) }),
    [children],
  );

  return <Animated.View style={[style, transitionStyle, feedbackStyle]}>{child}</Animated.View>;
}
