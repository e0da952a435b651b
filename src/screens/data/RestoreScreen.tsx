import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ActionButtonsProps } from '@/components/layout/ActionButtons';
import { PageScreen, PageScrollView } from '@/components/layout/PageScreen';
import type { AppData } from '@/domain/appData';
import { useActions } from '@/hooks/useAppStore';
import { useDialog } from '@/hooks/useDialog';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTranslation } from '@/hooks/useTranslation';

import { RestorePreview } from './RestorePreview';
import { RestoreIntro, RestoreProgress, RestoreError } from './RestoreStates';
import { useHasStoredData } from './useHasStoredData';
import { usePickedExport } from './usePickedExport';

/** Opens from Settings and from the recovery screen. */
export function RestoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restoreData, requestPermissionIfNeeded, showToast } = useActions();
  const showDialog = useDialog();
  const runSaveAction = useSaveAction();
  const { file, isPicking, pickFile } = usePickedExport();
  const hasDataNow = useHasStoredData();
  // Read once, so that the screen does not change while it closes after the restore.
  const [hasStoredData] = useState(hasDataNow);

  const runRestore = (data: AppData) => {
    if (!runSaveAction(() => restoreData(data), { hasHaptic: true })) return;
    showToast({ message: t('data.restore.done'), tone: 'info' });
    navigation.dispatch(StackActions.popToTop());
    requestPermissionIfNeeded();
  };

  const confirmRestore = (data: AppData) =>
    showDialog({
      title: t('data.restore.confirm.title'),
      message: t('data.restore.confirm.message'),
      actions: [
        {
          label: t('data.restore.confirm.submit'),
          variant: 'destructive',
          onPress: () => runRestore(data),
        },
      ],
    });

  const getActions = (): ActionButtonsProps => {
    // The native picker rejects a second call while it is open.
    if (isPicking) return {};
    if (!file?.success) {
      const label = t(file ? 'data.restore.chooseAnother' : 'data.restore.choose');
      return { primaryAction: { label, onPress: pickFile } };
    }
    const submitRestore = hasStoredData ? confirmRestore : runRestore;
    return {
      secondaryAction: { label: t('data.restore.change'), onPress: pickFile },
      primaryAction: { label: t('data.restore.submit'), onPress: () => submitRestore(file.data) },
    };
  };

  const renderContent = () => {
    if (isPicking) return <RestoreProgress />;
    if (!file) return <RestoreIntro />;
    if (!file.success) return <RestoreError fileName={file.fileName} error={file.error} />;
    return <RestorePreview file={file} hasStoredData={hasStoredData} />;
  };

  return (
    <PageScreen {...getActions()}>
      <PageScrollView>{renderContent()}</PageScrollView>
    </PageScreen>
  );
}
