import { getCompletionHistory } from '@/domain/completions';
import type { Reminder } from '@/domain/schemas/reminder';
import { useAppStore } from '@/hooks/useAppStore';
import { useNamedDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useTranslation } from '@/hooks/useTranslation';

export function useReminderDeletion(): (reminder: Reminder) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirmDeletion = useNamedDeleteConfirmation();

  return ({ id, title }) => {
    const history = getCompletionHistory(store.getState().data.completions, id);
    confirmDeletion({
      name: title,
      message: t('reminders.deleteMessage', { count: history.length }),
      onDelete: () => store.actions.deleteReminder(id),
    });
  };
}
