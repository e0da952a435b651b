import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { HistoryRow } from '@/components/list/HistoryRow';
import type { Shout } from '@/domain/schemas/shout';
import { getShoutMoney } from '@/domain/shoutTallies';
import { useFormatters } from '@/hooks/useFormatters';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';
import { joinDetails } from '@/i18n/joinDetails';

interface Props {
  shout: Shout;
  isLast: boolean;
}

export const ShoutRow = memo(function ShoutRow({ shout, isLast }: Props) {
  const { id: shoutId, groupId, payerId, date, note } = shout;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const payerName = usePersonName(payerId);
  const money = getShoutMoney(shout);

  return (
    <HistoryRow
      title={joinDetails([payerName, money && formatMoney(money)])}
      trailingText={formatRelativeDate(date)}
      note={note}
      isLast={isLast}
      accessibilityHint={t('common.editEntryHint')}
      onPress={() => navigation.navigate('ShoutSheet', { groupId, shoutId })}
    />
  );
});
