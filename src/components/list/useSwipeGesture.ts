import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '@/hooks/useStableCallback';
import { duration } from '@/theme/tokens';

const ACTIVATION_DISTANCE = 10;
const COMMIT_DISTANCE = 80;
/** A release counts as if the pointer had kept its velocity for this long. */
const PROJECTION_SECONDS = 0.05;
const CLOSE_ANIMATION = { duration: duration.standard };

interface Options {
  recordId: string;
  onStart: () => void;
  onClose: () => void;
  onCommit: (direction: 'left' | 'right') => void;
}

/** A horizontal drag that moves a view on the UI thread, and moves it back on release. */
export function useSwipeGesture({ recordId, onStart, onClose, onCommit }: Options) {
  const offset = useSharedValue(0);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  // FlashList can reuse the row for another record during a swipe.
  const isRecycled = swipedId !== null && swipedId !== recordId;

  const handleCommit = useStableCallback((direction: 'left' | 'right') => {
    if (!isRecycled) onCommit(direction);
  });

  const handleStart = useStableCallback(() => {
    setSwipedId(recordId);
    onStart();
  });
  const handleClose = useStableCallback(() => {
    setSwipedId(null);
    onClose();
  });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('swipe')
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(handleStart))
        .onUpdate(({ translationX }) => offset.set(translationX))
        .onEnd(({ translationX, velocityX }, isReleased) => {
          const distance = translationX + velocityX * PROJECTION_SECONDS;
          const isSameDirection = distance * translationX > 0;
          if (isReleased && isSameDirection && Math.abs(distance) >= COMMIT_DISTANCE) {
            scheduleOnRN(handleCommit, distance > 0 ? 'right' : 'left');
          }
          offset.set(
            withTiming(0, CLOSE_ANIMATION, (isFinished) => {
              if (isFinished) scheduleOnRN(handleClose);
            }),
          );
        }),
    [handleClose, handleCommit, handleStart, offset],
  );

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isRecycled ? 0 : offset.get() }],
  }));

  return { gesture, animatedStyle, arePanelsVisible: swipedId === recordId };
}
