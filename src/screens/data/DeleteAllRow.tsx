import { FieldRow } from '@/components/form/FieldRow';
import { useActions } from '@/hooks/useAppStore';
import { useDialog } from '@/hooks/useDialog';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTranslation } from '@/hooks/useTranslation';

import { ExportRow } from './ExportRow';
import { useHasStoredData } from './useHasStoredData';

export function DeleteAllRow({ label, subtitle }: { label: string; subtitle?: string }) {
  const { t } = useTranslation();
  const { deleteAllData, showToast } = useActions();
  const showDialog = useDialog();
  const runSaveAction = useSaveAction();
  const hasStoredData = useHasStoredData();

  const runDeletion = () => {
    if (runSaveAction(deleteAllData))
      showToast({ message: t('data.deleteAll.done'), tone: 'info' });
  };

  const confirmDeletion = () =>
    showDialog({
      title: t('data.deleteAll.title'),
      message: t('data.deleteAll.message'),
      content: hasStoredData && <ExportRow label={t('data.export.firstLabel')} />,
      actions: [
        { label: t('data.deleteAll.submit'), variant: 'destructive', onPress: runDeletion },
      ],
    });

  return (
    <FieldRow
      icon="trash-can-outline"
      label={label}
      subtitle={subtitle}
      titleColor="danger"
      onPress={confirmDeletion}
    />
  );
}
