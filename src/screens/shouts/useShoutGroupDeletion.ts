import type { ShoutGroup } from '@/domain/schemas/shout';
import { getShoutHistory } from '@/domain/shouts';
import { useAppStore } from '@/hooks/useAppStore';
import { useNamedDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useTranslation } from '@/hooks/useTranslation';

export function useShoutGroupDeletion(): (group: ShoutGroup) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirmDeletion = useNamedDeleteConfirmation();

  return ({ id, name }) => {
    const history = getShoutHistory(store.getState().data.shouts, id);
    confirmDeletion({
      name,
      message: t('shouts.deleteMessage', { count: history.length }),
      onDelete: () => store.actions.deleteShoutGroup(id),
    });
  };
}
