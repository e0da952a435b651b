import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PageScreen } from '@/components/layout/PageScreen';
import { getTurnHistory } from '@/domain/turnEvents';
import { useActions, useData } from '@/hooks/useAppStore';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useRouteRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/navigation/routes';

import { RotationDetailList } from './RotationDetailList';
import { useRotationAdvance } from './useRotationAdvance';

export function RotationDetailScreen({ route, navigation }: ScreenProps<'RotationDetail'>) {
  const { rotationId } = route.params;
  const { t } = useTranslation();
  const { deleteRotation } = useActions();
  const advanceRotation = useRotationAdvance();
  const confirmDeletion = useDeleteConfirmation();
  const rotation = useRouteRecord('rotations', rotationId);
  const turnEvents = useData('turnEvents');
  const history = useMemo(() => getTurnHistory(turnEvents, rotationId), [turnEvents, rotationId]);

  if (!rotation) return null;
  const { name } = rotation;
  return (
    <PageScreen
      record={{
        name,
        onEdit: () => navigation.navigate('RotationEdit', { rotationId }),
        onDelete: () =>
          confirmDeletion({
            title: t('common.deleteTitle', { name }),
            message: t('turns.deleteMessage', { count: history.length }),
            undoMessage: t('common.deleted', { name }),
            onDelete: () => deleteRotation(rotationId),
          }),
      }}
      secondaryAction={{
        label: t('turns.detail.skip'),
        icon: 'skip-next-outline',
        onPress: () => advanceRotation(rotation, 'skipped'),
      }}
      primaryAction={{
        label: t('common.done'),
        icon: 'check',
        onPress: () => advanceRotation(rotation, 'done'),
      }}
    >
      <RotationDetailList rotation={rotation} history={history} />
    </PageScreen>
  );
}
