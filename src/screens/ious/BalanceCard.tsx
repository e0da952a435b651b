import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Balance } from '@/domain/balances';
import type { IouDirection } from '@/domain/schemas/iou';
import { useActions } from '@/hooks/useAppStore';
import { useDialog } from '@/hooks/useDialog';
import { useFormatters } from '@/hooks/useFormatters';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTranslation } from '@/hooks/useTranslation';
import { useColors } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

import { AmountText, getAmountVariant } from './AmountText';
import { DIRECTION_APPEARANCES } from './iouAppearance';
import { SettleUpList } from './SettleUpList';

function getBalanceDirection({ amount }: Balance): IouDirection | 'even' {
  if (amount === 0) return 'even';
  return amount > 0 ? 'owedToMe' : 'iOwe';
}

/** The net balance with the person called `name` in one currency, and its Settle up button. */
export function BalanceCard({ name, balance }: { name: string; balance: Balance }) {
  const { currency, entries } = balance;
  const { t } = useTranslation();
  const { palettes } = useColors();
  const { formatMoney } = useFormatters();
  const { settleIous } = useActions();
  const showDialog = useDialog();
  const runSaveAction = useSaveAction();
  const direction = getBalanceDirection(balance);
  const money = formatMoney({ amount: Math.abs(balance.amount), currency });
  const { tint, text } =
    palettes[direction === 'even' ? 'gray' : DIRECTION_APPEARANCES[direction].palette];

  const settleBalance = () =>
    runSaveAction(() => settleIous(entries.map((entry) => entry.id)), {
      undoMessage: t('ious.settleUp.saved', { name }),
      hasHaptic: true,
    });

  const confirmSettlement = () =>
    showDialog({
      title: t('ious.settleUp.title', { name }),
      message: t('ious.settleUp.message', {
        payment: t(`ious.settleUp.payment.${direction}`, { name, money }),
        count: entries.length,
      }),
      content: <SettleUpList entries={entries} />,
      actions: [{ label: t('ious.settleUp.label'), variant: 'primary', onPress: settleBalance }],
    });

  return (
    <View style={[styles.card, { backgroundColor: tint }]}>
      <Text variant="metadata" weight="medium" style={{ color: text }}>
        {t(`ious.person.balance.${direction}`, { name })}
      </Text>
      <View style={styles.row}>
        <AmountText
          variant={getAmountVariant(money, 'hero')}
          style={[styles.amount, { color: text }]}
        >
          {money}
        </AmountText>
        <Button
          label={t('ious.settleUp.label')}
          accessibilityLabel={t('ious.settleUp.accessibilityLabel', { name, currency })}
          isCompact
          onPress={confirmSettlement}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.xl, borderRadius: radius.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  // The amount takes the free width, so the button grows only after it wraps to its own line.
  amount: { flexGrow: 1000 },
  button: { flexGrow: 1 },
});
