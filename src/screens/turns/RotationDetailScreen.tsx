import { useMemo } from 'react';

import { PageScreen } from '@/components/layout/PageScreen';
import { getTurnHistory } from '@/domain/turnEvents';
import { useData } from '@/hooks/useAppStore';
import { useRouteRecord } from '@/hooks/useRecord';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { RotationDetailList } from './RotationDetailList';
import { useRotationAdvance } from './useRotationAdvance';
import { useRotationDeletion } from './useRotationDeletion';

export function RotationDetailScreen({ route, navigation }: ScreenProps<'RotationDetail'>) {
  const { rotationId } = route.params;
  const { t } = useTranslation();
  const advanceRotation = useRotationAdvance();
  const confirmDeletion = useRotationDeletion();
  const rotation = useRouteRecord('rotations', rotationId);
  const turnEvents = useData('turnEvents');
  const history = useMemo(() => getTurnHistory(turnEvents, rotationId), [turnEvents, rotationId]);

  if (!rotation) return null;
  return (
    <PageScreen
      record={{
        name: rotation.name,
        onEdit: () => navigation.navigate('RotationEdit', { rotationId }),
        onDelete: () => confirmDeletion(rotation),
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
