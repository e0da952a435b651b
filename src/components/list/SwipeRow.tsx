import { useRef } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useTranslation } from '@/hooks/useTranslation';
import { playLightHaptic } from '@/services/haptics';

import { Checkbox, type CheckboxProps } from '../Checkbox';
import type { IconName } from '../Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { SwipePanel } from './SwipePanel';
import { useSwipeGesture } from './useSwipeGesture';

interface Props extends Omit<ListRowProps, 'control'> {
  recordId: string;
  checkbox?: CheckboxProps;
  /** Runs on a swipe to the right. */
  swipeAction: { label: string; icon: IconName; onCommit: () => void };
  /** Runs on a swipe to the left. */
  onDelete: () => void;
  onPress: () => void;
}

/** A card row with two swipes, each of which is also an accessibility action. */
export function SwipeRow({
  recordId,
  checkbox,
  swipeAction,
  onDelete,
  onPress,
  ...rowProps
}: Props) {
  const { t } = useTranslation();
  const isSwipingRef = useRef(false);
  const deleteLabel = t('common.delete');

  const setIsSwiping = (isSwiping: boolean) => {
    isSwipingRef.current = isSwiping;
  };

  const { gesture, animatedStyle, arePanelsVisible } = useSwipeGesture({
    recordId,
    onStart: () => setIsSwiping(true),
    onClose: () => setIsSwiping(false),
    onCommit: (direction) => {
      playLightHaptic();
      if (direction === 'right') swipeAction.onCommit();
      else onDelete();
    },
  });

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    if (nativeEvent.actionName === 'commit') swipeAction.onCommit();
    if (nativeEvent.actionName === 'delete') onDelete();
  };

  // Releasing a swipe can also fire a press.
  const ignoreWhileSwiping = (handlePress: () => void) => () => {
    if (!isSwipingRef.current) handlePress();
  };

  // A new touch is not part of the swipe, even if the row is still closing.
  const handleTouchStart = () => {
    setIsSwiping(false);
    return false;
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onStartShouldSetResponderCapture={handleTouchStart}>
        <Animated.View style={animatedStyle}>
          <ListRow
            {...rowProps}
            variant="card"
            onPress={ignoreWhileSwiping(onPress)}
            control={
              checkbox && <Checkbox {...checkbox} onPress={ignoreWhileSwiping(checkbox.onPress)} />
            }
            accessibilityActions={[
              { name: 'commit', label: swipeAction.label },
              { name: 'delete', label: deleteLabel },
            ]}
            onAccessibilityAction={handleAccessibilityAction}
          />
          {arePanelsVisible && (
            <>
              <SwipePanel
                side="left"
                label={swipeAction.label}
                icon={swipeAction.icon}
                fill="brand"
                color="onBrand"
              />
              <SwipePanel
                side="right"
                label={deleteLabel}
                icon="trash-can-outline"
                fill="dangerFill"
                color="onDangerFill"
              />
            </>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
