import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { playLightHaptic } from '@/services/haptics';
import type { ColorRole } from '@/theme/colors';
import { useColors } from '@/theme/ThemeContext';
import { iconSize, spacing } from '@/theme/tokens';

import { Checkbox, type CheckboxProps } from '../Checkbox';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { ListRow, type ListRowProps } from './ListRow';

const COMMIT_DISTANCE = 80;

interface SwipePanelProps {
  label: string;
  icon: IconName;
  fill: ColorRole;
  color: ColorRole;
}

function SwipePanel({ label, icon, fill, color }: SwipePanelProps) {
  const colors = useColors();

  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={iconSize.row} color={colors[color]} />
      <Text variant="chip" weight="bold" color={color}>
        {label}
      </Text>
    </View>
  );
}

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
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);

  // FlashList reuses this component for other records.
  useEffect(() => swipeableRef.current?.reset(), [recordId]);

  const commitSwipe = (direction: SwipeDirection) => {
    playLightHaptic();
    swipeableRef.current?.close();
    if (direction === SwipeDirection.RIGHT) swipeAction.onCommit();
    else onDelete();
  };

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    if (nativeEvent.actionName === 'commit') swipeAction.onCommit();
    if (nativeEvent.actionName === 'delete') onDelete();
  };

  // Releasing a swipe can also fire a press.
  const ignoreWhileSwiping = (handlePress: () => void) => () => {
    if (!isSwipingRef.current) handlePress();
  };

  const setIsSwiping = (isSwiping: boolean) => {
    isSwipingRef.current = isSwiping;
  };

  // A new touch is not part of the swipe, even if the row is still closing.
  const handleTouchStart = () => {
    setIsSwiping(false);
    return false;
  };

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={COMMIT_DISTANCE}
      rightThreshold={COMMIT_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={commitSwipe}
      onSwipeableClose={() => setIsSwiping(false)}
      renderLeftActions={() => (
        <SwipePanel
          label={swipeAction.label}
          icon={swipeAction.icon}
          fill="brand"
          color="onBrand"
        />
      )}
      renderRightActions={() => (
        <SwipePanel
          label={t('common.delete')}
          icon="trash-can-outline"
          fill="dangerFill"
          color="onDangerFill"
        />
      )}
    >
      <View collapsable={false} onStartShouldSetResponderCapture={handleTouchStart}>
        <ListRow
          {...rowProps}
          variant="card"
          onPress={ignoreWhileSwiping(onPress)}
          control={
            checkbox && <Checkbox {...checkbox} onPress={ignoreWhileSwiping(checkbox.onPress)} />
          }
          accessibilityActions={[
            { name: 'commit', label: swipeAction.label },
            { name: 'delete', label: t('common.delete') },
          ]}
          onAccessibilityAction={handleAccessibilityAction}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
