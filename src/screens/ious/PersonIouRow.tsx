import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { getRepaidAmount } from '@/domain/repayments';
import type { Iou } from '@/domain/schemas/iou';
import { useAppState } from '@/hooks/useAppStore';

import { IouSummaryRow } from './IouSummaryRow';

export const PersonIouRow = memo(function PersonIouRow({ iou }: { iou: Iou }) {
  const navigation = useNavigation();
  const repaidAmount = useAppState((state) => getRepaidAmount(state.data.repayments, iou.id));

  return (
    <IouSummaryRow
      iou={iou}
      repaidAmount={repaidAmount}
      onPress={() => navigation.navigate('IouDetail', { iouId: iou.id })}
    />
  );
});
