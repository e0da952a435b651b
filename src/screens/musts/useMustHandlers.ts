import { useNavigation } from '@react-navigation/native';

import type { Must } from '@/domain/schemas/must';
import { useActions } from '@/hooks/useAppStore';
import { useNamedDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTranslation } from '@/hooks/useTranslation';

/** Returns the handlers that a must's row and its detail screen share. */
export function useMustHandlers() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteMust, reopenMust } = useActions();
  const runSaveAction = useSaveAction();
  const confirmDeletion = useNamedDeleteConfirmation();

  return {
    /** Opens the rating sheet for a must that is to do, and reopens one that is done. */
    toggleStatus: ({ id, title, status }: Must) => {
      // Both branches share one double-tap guard, so the sheet never covers the Undo offer.
      if (status === 'todo') {
        runSaveAction(() => navigation.navigate('RatingSheet', { mustId: id }));
      } else {
        runSaveAction(() => reopenMust(id), { undoMessage: t('musts.reopened', { name: title }) });
      }
    },
    confirmMustDeletion: ({ id, title }: Must) =>
      confirmDeletion({
        name: title,
        message: t('musts.deleteMessage'),
        onDelete: () => deleteMust(id),
      }),
  };
}
