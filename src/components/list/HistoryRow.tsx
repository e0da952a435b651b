import { View } from 'react-native';

import { useLineHeight } from '@/hooks/useLineHeight';
import { createThemedStyles } from '@/theme/ThemeContext';
import { minHeight, radius, spacing } from '@/theme/tokens';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MARKER_SIZE = 14;
const VERTICAL_PADDING = 11;

interface Props {
  title: string;
  trailingText?: string;
  note?: string;
  /** `hollow` marks an event that finished nothing, such as a skipped turn. */
  marker?: 'filled' | 'hollow';
  isLast: boolean;
  accessibilityHint: string;
  onPress: () => void;
}

/** One entry of a timeline. */
export function HistoryRow({
  title,
  trailingText,
  note = '',
  marker = 'filled',
  isLast,
  ...touchableProps
}: Props) {
  const styles = useStyles();
  const markerOffset = VERTICAL_PADDING + (useLineHeight('row') - MARKER_SIZE) / 2;

  return (
    <Touchable {...touchableProps} style={styles.row}>
      <View style={[styles.line, isLast ? { height: markerOffset } : styles.continuedLine]} />
      <View style={[styles.marker, styles[marker], { marginTop: markerOffset }]} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="row" weight="semibold" style={styles.title}>
            {title}
          </Text>
          {trailingText !== undefined && (
            <Text variant="metadata" color="textSecondary">
              {trailingText}
            </Text>
          )}
        </View>
        {note !== '' && <Text color="textSecondary">{note}</Text>}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: MARKER_SIZE, minHeight: minHeight.touchTarget },
  line: {
    position: 'absolute',
    top: 0,
    left: MARKER_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.separator,
  },
  continuedLine: { bottom: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  filled: { backgroundColor: colors.brand, borderColor: colors.accent },
  hollow: { backgroundColor: colors.card, borderColor: colors.controlBorder },
  body: { flex: 1, paddingVertical: VERTICAL_PADDING },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  title: { maxWidth: '100%' },
}));
