import type { Rotation } from '@/domain/schemas/rotation';
import { getTurnHistory } from '@/domain/turnEvents';
import { useAppStore } from '@/hooks/useAppStore';
import { useNamedDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useTranslation } from '@/hooks/useTranslation';

export function useRotationDeletion(): (group: Rotation) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirmDeletion = useNamedDeleteConfirmation();

  return ({ id, name }) => {
    const history = getTurnHistory(store.getState().data.turnEvents, id);
    confirmDeletion({
      name,
      message: t('turns.deleteMessage', { count: history.length }),
      onDelete: () => store.actions.deleteRotation(id),
    });
  };
}
