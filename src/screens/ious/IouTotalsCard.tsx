import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { IouEntry } from '@/domain/iouEntries';
import { sumRemainders } from '@/domain/iouTotals';
import type { IouDirection } from '@/domain/schemas/iou';
import { useDefaultCurrency } from '@/hooks/useDefaultCurrency';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

import { AmountText, getAmountVariant } from './AmountText';

interface Props {
  direction: IouDirection;
  entries: readonly IouEntry[];
}

/** What remains of the open IOUs in one direction: a total per currency and the item count. */
export function IouTotalsCard({ direction, entries }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const defaultCurrency = useDefaultCurrency();

  const totals = sumRemainders(entries, defaultCurrency).map(formatMoney);
  const itemCount = entries.filter((entry) => entry.iou.kind === 'item').length;
  if (itemCount > 0) totals.push(t('ious.totals.itemCount', { count: itemCount }));
  const [mainTotal, ...extraTotals] = totals;
  const others = extraTotals.slice(0, -1).join(', ');
  const last = extraTotals.at(-1);

  if (mainTotal === undefined) return null;
  return (
    <View accessible style={styles.card}>
      <Text variant="metadata" color="textSecondary">
        {t(`ious.totals.${direction}`)}
      </Text>
      <AmountText variant={getAmountVariant(mainTotal, 'title')}>{mainTotal}</AmountText>
      {last !== undefined && (
        <Text variant="metadata" color="textSecondary">
          {others === ''
            ? t('ious.totals.plusOne', { last })
            : t('ious.totals.plusSeveral', { others, last })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginBottom: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
