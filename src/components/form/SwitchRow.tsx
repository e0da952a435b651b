import Animated from 'react-native-reanimated';

import { useTransitionStyle } from '@/hooks/useTransitionStyle';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radius } from '@/theme/tokens';

import { FieldRow, type FieldRowProps } from './FieldRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface Props extends Pick<FieldRowProps, 'icon' | 'label' | 'subtitle'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is a switch as a whole, so the label is part of the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props) {
  const styles = useStyles();
  const trackTransition = useTransitionStyle('backgroundColor');
  const thumbTransition = useTransitionStyle('transform');

  return (
    <FieldRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <Animated.View style={[styles.track, trackTransition, isOn && styles.onTrack]}>
          <Animated.View style={[styles.thumb, thumbTransition, isOn && styles.onThumb]} />
        </Animated.View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  onTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onAccent,
    transform: [{ translateX: 0 }],
  },
  onThumb: { transform: [{ translateX: THUMB_TRAVEL }] },
}));
