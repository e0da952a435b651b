import { useTranslation } from 'react-i18next';

import type { ShoutGroup } from '@/domain/schemas/shout';
import { getShoutHistory } from '@/domain/shouts';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';

export function useShoutGroupDeletion(): (group: ShoutGroup) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirmDeletion = useDeleteConfirmation();

  return ({ id, name }) => {
    const history = getShoutHistory(store.getState().data.shouts, id);
    confirmDeletion({
      title: t('common.deleteTitle', { name }),
      message: t('shouts.deleteMessage', { count: history.length }),
      undoMessage: t('common.deleted', { name }),
      onDelete: () => store.actions.deleteShoutGroup(id),
    });
  };
}
