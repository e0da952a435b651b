import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { PageScreen } from '@/components/layout/PageScreen';
import { RecordList } from '@/components/list/RecordList';
import { getIouHistory } from '@/domain/iouHistory';
import { getRepayments, sumRepayments } from '@/domain/repayments';
import type { Iou } from '@/domain/schemas/iou';
import { useData } from '@/hooks/useAppStore';
import { useRouteRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { IouHistoryRow } from './IouHistoryRow';
import { IouOverview } from './IouOverview';
import { useIouDeletion } from './useIouDeletion';
import { useIouDescription } from './useIouDescription';
import { useStatusAction } from './useStatusAction';

function IouDetail({ iou }: { iou: Iou }) {
  const iouId = iou.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const description = useIouDescription(iou);
  const confirmDeletion = useIouDeletion(iou);
  const statusAction = useStatusAction(iou);
  const allRepayments = useData('repayments');
  const repayments = useMemo(() => getRepayments(allRepayments, iouId), [allRepayments, iouId]);
  const history = useMemo(() => getIouHistory(iou, repayments), [iou, repayments]);
  const isOpen = iou.status === 'open';

  const repaymentAction = {
    label: t('ious.repayment.title'),
    onPress: () => navigation.navigate('RepaymentSheet', { iouId }),
  };

  return (
    <PageScreen
      record={{
        name: description,
        onEdit: () => navigation.navigate('IouEdit', { iouId }),
        onDelete: confirmDeletion,
      }}
      secondaryAction={isOpen && iou.kind === 'money' ? repaymentAction : undefined}
      primaryAction={{ ...statusAction, variant: isOpen ? 'primary' : 'secondary' }}
    >
      <RecordList
        layout="page"
        data={history}
        ListHeaderComponent={<IouOverview iou={iou} repaidAmount={sumRepayments(repayments)} />}
        renderItem={({ item }) => <IouHistoryRow iou={iou} {...item} />}
      />
    </PageScreen>
  );
}

export function IouDetailScreen({ route }: ScreenProps<'IouDetail'>) {
  const iou = useRouteRecord('ious', route.params.iouId);
  return iou ? <IouDetail iou={iou} /> : null;
}
