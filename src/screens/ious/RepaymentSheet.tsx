import { getRepayments } from '@/domain/repayments';
import { useDataSnapshot } from '@/hooks/useAppStore';
import { useSheetRecord } from '@/hooks/useSheetRecord';
import type { ScreenProps } from '@/navigation/routes';

import { RepaymentForm } from './RepaymentForm';

export function RepaymentSheet({ route }: ScreenProps<'RepaymentSheet'>) {
  const { iouId, repaymentId } = route.params;
  const data = useDataSnapshot();
  const iou = useSheetRecord('ious', iouId);
  const repayments = getRepayments(data.repayments, iouId);
  const editedRepayment = useSheetRecord('repayments', repaymentId);

  if (iou?.kind !== 'money') return null;
  return <RepaymentForm iou={iou} repayments={repayments} editedRepayment={editedRepayment} />;
}
