import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { BottomOverlay } from '@/components/layout/BottomOverlay';
import { useAppState } from '@/hooks/useAppStore';
import { useTranslation } from '@/hooks/useTranslation';

import { DeleteAllRow } from './DeleteAllRow';
import { ErrorPage } from './ErrorPage';
import { ExportRow } from './ExportRow';
import { RestoreRow } from './RestoreRow';

export function RecoveryScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const loadError = useAppState((state) => state.loadError);

  if (!loadError) return null;
  return (
    <>
      <ErrorPage>
        <EmptyState
          icon={loadError === 'newerFormat' ? 'update' : 'lifebuoy'}
          sideIcons={['export-variant', 'tray-arrow-down']}
          title={t(`data.recovery.${loadError}.title`)}
          message={t(`data.recovery.${loadError}.message`)}
        />
        <ExportRow label={t('data.export.rawLabel')} />
        <RestoreRow subtitle={t('data.recovery.restoreHint')} />
        <DeleteAllRow
          label={t('data.recovery.startAgain')}
          subtitle={t('data.recovery.startAgainHint')}
        />
      </ErrorPage>
      <BottomOverlay bottomInset={insets.bottom} />
    </>
  );
}
