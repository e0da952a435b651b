import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { SwipeRow } from '@/components/list/SwipeRow';
import { isIouOverdue } from '@/domain/iouDates';
import { calculateRemainder, isPartlyRepaid } from '@/domain/repayments';
import type { Iou, MoneyIou } from '@/domain/schemas/iou';
import { useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';
import type { ColorRole } from '@/theme/colors';

import { AmountText } from './AmountText';
import { IouMetadata } from './IouMetadata';
import { useIouDeletion } from './useIouDeletion';
import { useStatusAction } from './useStatusAction';

interface RowAmountProps {
  iou: MoneyIou;
  repaidAmount: number;
  color: ColorRole;
}

function RowAmount({ iou, repaidAmount, color }: RowAmountProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isRemainderShown = isPartlyRepaid(iou, repaidAmount);

  return (
    <View style={styles.amount}>
      <AmountText variant="row" weight="bold" color={color}>
        {formatMoney(isRemainderShown ? calculateRemainder(iou, repaidAmount) : iou)}
      </AmountText>
      {isRemainderShown && (
        <AmountText variant="metadata" color="textSecondary">
          {t('ious.ofTotal', { money: formatMoney(iou) })}
        </AmountText>
      )}
    </View>
  );
}

interface Props {
  iou: Iou;
  repaidAmount: number;
}

export const IouRow = memo(function IouRow({ iou, repaidAmount }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const personName = usePersonName(iou.personId);
  const { label, icon, onPress: changeStatus } = useStatusAction(iou);
  const confirmDeletion = useIouDeletion(iou);
  const color = isIouOverdue(iou, today) ? 'danger' : 'text';
  const isItem = iou.kind === 'item';

  return (
    <SwipeRow
      recordId={iou.id}
      title={isItem ? iou.item : personName}
      titleColor={isItem ? color : 'text'}
      subtitle={<IouMetadata iou={iou} prefix={isItem ? personName : undefined} />}
      leading={<Avatar personId={iou.personId} size={40} />}
      trailing={!isItem && <RowAmount iou={iou} repaidAmount={repaidAmount} color={color} />}
      swipeAction={{ label, icon, onCommit: changeStatus }}
      onDelete={confirmDeletion}
      onPress={() => navigation.navigate('IouDetail', { iouId: iou.id })}
    />
  );
});

const styles = StyleSheet.create({
  amount: { maxWidth: '100%', alignItems: 'flex-end', marginLeft: 'auto' },
});
