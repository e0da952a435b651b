import { useCallback } from 'react';

import { useDialog } from './useDialog';
import { useSaveAction } from './useSaveAction';
import { useTranslation } from './useTranslation';

interface DeletionOptions {
  title: string;
  /** States what else is deleted with the record. */
  message: string;
  undoMessage: string;
  onDelete: () => void;
}

/** Returns a function that asks for confirmation, runs `onDelete` and offers Undo. */
export function useDeleteConfirmation() {
  const { t } = useTranslation();
  const showDialog = useDialog();
  // The dialog accepts one press, so a second call is always a separate deletion.
  const runSaveAction = useSaveAction({ isRepeatable: true });

  return useCallback(
    ({ title, message, undoMessage, onDelete }: DeletionOptions) => {
      showDialog({
        title,
        message,
        actions: [
          {
            label: t('common.delete'),
            variant: 'destructive',
            onPress: () => runSaveAction(onDelete, { undoMessage }),
          },
        ],
      });
    },
    [runSaveAction, showDialog, t],
  );
}

type NamedDeletionOptions = Pick<DeletionOptions, 'message' | 'onDelete'> & { name: string };

/** The form of useDeleteConfirmation whose title and Undo message quote the record's `name`. */
export function useNamedDeleteConfirmation() {
  const { t } = useTranslation();
  const confirmDeletion = useDeleteConfirmation();

  return ({ name, ...options }: NamedDeletionOptions) =>
    confirmDeletion({
      ...options,
      title: t('common.deleteTitle', { name }),
      undoMessage: t('common.deleted', { name }),
    });
}
