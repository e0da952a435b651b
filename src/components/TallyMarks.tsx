import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useFormatters } from '@/hooks/useFormatters';
import { useColors } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { Text } from './Text';

const GROUP_SIZE = 5;
const MAX_DRAWN_COUNT = 15;
const HEIGHT = 24;
const STROKE_SPACING = 6;
const STROKE_PATHS = ['M6 3v18', 'M12 3v18', 'M18 3v18', 'M24 3v18', 'M1.5 17.5l27-11'];

function TallyGroup({ strokeCount }: { strokeCount: number }) {
  const colors = useColors();

  return (
    <Svg width={strokeCount * STROKE_SPACING + 2} height={HEIGHT}>
      <Path
        d={STROKE_PATHS.slice(0, strokeCount).join('')}
        stroke={colors.text}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

interface Props {
  count: number;
  /** Shows the number even if every stroke is drawn. */
  isNumberShown?: boolean;
}

/** Decorative: the enclosing row or heading states the count for screen readers. */
export function TallyMarks({ count, isNumberShown = false }: Props) {
  const { formatNumber } = useFormatters();
  const drawnCount = count > MAX_DRAWN_COUNT ? GROUP_SIZE : count;

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: Math.ceil(drawnCount / GROUP_SIZE) }, (_, groupIndex) => (
        <TallyGroup
          key={groupIndex}
          strokeCount={Math.min(GROUP_SIZE, drawnCount - groupIndex * GROUP_SIZE)}
        />
      ))}
      {(isNumberShown || drawnCount < count) && (
        <Text weight="bold" style={styles.number}>
          {formatNumber(count)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  number: { minWidth: spacing.xxl, textAlign: 'right' },
});
