import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { HistoryRow } from '@/components/list/HistoryRow';
import type { IouHistoryEntry } from '@/domain/iouHistory';
import type { Iou } from '@/domain/schemas/iou';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

interface Props extends IouHistoryEntry {
  iou: Iou;
}

export const IouHistoryRow = memo(function IouHistoryRow({
  iou,
  id,
  type,
  date,
  amount,
  note,
}: Props) {
  const { id: iouId, kind, direction, currency } = iou;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const money = amount === null || currency === null ? '' : formatMoney({ amount, currency });
  const rowProps = { trailingText: formatRelativeDate(date), isLast: type === 'loan' };

  switch (type) {
    case 'settlement':
      return (
        <HistoryRow
          {...rowProps}
          title={t(`ious.history.${kind}.settlement`, { money })}
          accessibilityHint={t('ious.history.settlementHint')}
          onPress={() => navigation.navigate('SettledDateSheet', { iouId })}
        />
      );
    case 'repayment':
      return (
        <HistoryRow
          {...rowProps}
          title={t('ious.history.money.repayment', { money })}
          note={note}
          accessibilityHint={t('common.editEntryHint')}
          onPress={() => navigation.navigate('RepaymentSheet', { iouId, repaymentId: id })}
        />
      );
    case 'loan':
      return (
        <HistoryRow
          {...rowProps}
          title={t(`ious.history.${kind}.${direction}`, { money })}
          marker="hollow"
          accessibilityHint={t('ious.history.loanHint')}
          onPress={() => navigation.navigate('IouEdit', { iouId })}
        />
      );
  }
});
