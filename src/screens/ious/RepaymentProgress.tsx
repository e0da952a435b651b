import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { MoneyIou } from '@/domain/schemas/iou';
import { useFormatters } from '@/hooks/useFormatters';
import { useTransitionStyle } from '@/hooks/useTransitionStyle';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles } from '@/theme/ThemeContext';
import { duration, radius, spacing } from '@/theme/tokens';

import { AmountText } from './AmountText';

const BAR_HEIGHT = 8;

export function RepaymentProgress({ iou, repaidAmount }: { iou: MoneyIou; repaidAmount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const transitionStyle = useTransitionStyle('width', duration.standard);
  const amount = iou.status === 'settled' ? iou.amount : repaidAmount;
  const percentage = (amount / iou.amount) * 100;
  const repaidText = t('ious.detail.repaid', { money: formatMoney({ ...iou, amount }) });
  const totalText = t('ious.ofTotal', { money: formatMoney(iou) });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${repaidText} ${totalText}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentage)}
      style={styles.card}
    >
      <View style={styles.track}>
        {amount > 0 && (
          <Animated.View style={[styles.fill, transitionStyle, { width: `${percentage}%` }]} />
        )}
      </View>
      <View style={styles.labels}>
        <AmountText variant="metadata" color="textSecondary">
          {repaidText}
        </AmountText>
        <AmountText variant="metadata" color="textSecondary">
          {totalText}
        </AmountText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  track: { height: BAR_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.separator },
  fill: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.brandText,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
