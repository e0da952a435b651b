import { useSelector } from '@tanstack/react-form';

import { FormSheet } from '@/components/layout/FormSheet';
import { applyEditedCompletion, createCompletionInputSchema } from '@/domain/completions';
import { getLaterDate } from '@/domain/dates';
import type { Completion, Reminder } from '@/domain/schemas/reminder';
import { useActions, useToday } from '@/hooks/useAppStore';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useFormatters } from '@/hooks/useFormatters';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useTranslation } from '@/hooks/useTranslation';

import { CompletionFields } from './CompletionFields';
import { NextDuePreview } from './NextDuePreview';

interface Props {
  reminder: Reminder;
  history: readonly Completion[];
  completion: Completion;
}

export function EditCompletionForm({ reminder, history, completion }: Props) {
  const { t } = useTranslation();
  const { updateCompletion, deleteCompletion } = useActions();
  const { formatDate } = useFormatters();
  const confirmDeletion = useDeleteConfirmation();
  const today = useToday();

  const { form, submitForm } = useSaveForm({
    // After a move to an earlier time zone, the saved date can be later than today.
    schema: createCompletionInputSchema(getLaterDate(today, completion.doneOn)),
    defaultValues: completion,
    onSave: (input) => updateCompletion(completion.id, input),
    getFeedback: () => ({ undoMessage: t('reminders.completion.updated') }),
  });
  const doneOn = useSelector(form.store, (state) => state.values.doneOn);

  const confirmCompletionDeletion = () =>
    confirmDeletion({
      title: t('reminders.completion.deleteTitle', { date: formatDate(completion.doneOn) }),
      message: t(
        completion === history[0]
          ? 'reminders.completion.deleteLatestMessage'
          : 'reminders.completion.deleteOlderMessage',
      ),
      undoMessage: t('common.entryDeleted'),
      onDelete: () => deleteCompletion(completion.id),
    });

  return (
    <FormSheet
      title={t('reminders.completion.editTitle')}
      subtitle={reminder.title}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      onDelete={confirmCompletionDeletion}
    >
      <CompletionFields form={form} />
      <NextDuePreview
        nextDue={applyEditedCompletion(reminder, history, { ...completion, doneOn }).nextDue}
      />
    </FormSheet>
  );
}
