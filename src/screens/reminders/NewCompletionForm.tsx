import { useSelector } from '@tanstack/react-form';

import { FormSheet } from '@/components/layout/FormSheet';
import { applyNewCompletion, createCompletionInputSchema, isBackdated } from '@/domain/completions';
import type { Reminder } from '@/domain/schemas/reminder';
import { useActions, useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useTranslation } from '@/hooks/useTranslation';

import { CompletionFields } from './CompletionFields';
import { NextDuePreview } from './NextDuePreview';
import { PreviousNote } from './PreviousNote';

interface Props {
  reminder: Reminder;
  previousNote: string;
}

export function NewCompletionForm({ reminder, previousNote }: Props) {
  const { t } = useTranslation();
  const { addCompletion } = useActions();
  const { formatDate } = useFormatters();
  const today = useToday();

  const { form, submitForm } = useSaveForm({
    schema: createCompletionInputSchema(today),
    defaultValues: { doneOn: today, note: '' },
    onSave: (input) => addCompletion(reminder.id, input),
    getFeedback: (input) => {
      if (isBackdated(reminder, input.doneOn))
        return { undoMessage: t('reminders.completion.savedToHistory'), hasHaptic: true };
      const date = formatDate(applyNewCompletion(reminder, input.doneOn).nextDue);
      return {
        undoMessage: t('reminders.completion.saved', { date }),
        hasHaptic: true,
        completedId: reminder.id,
      };
    },
  });
  const doneOn = useSelector(form.store, (state) => state.values.doneOn);

  return (
    <FormSheet
      title={reminder.title}
      subtitle={
        reminder.lastDoneAt === null
          ? t('reminders.completion.neverDone')
          : t('reminders.completion.lastDone', { date: formatDate(reminder.lastDoneAt) })
      }
      submitLabel={t('common.markDone')}
      submitIcon="check"
      onSubmit={submitForm}
    >
      {previousNote !== '' && <PreviousNote note={previousNote} />}
      <CompletionFields form={form} />
      <NextDuePreview
        nextDue={applyNewCompletion(reminder, doneOn).nextDue}
        isHistoryOnly={isBackdated(reminder, doneOn)}
      />
    </FormSheet>
  );
}
