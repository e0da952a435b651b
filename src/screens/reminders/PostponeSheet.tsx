import { DateChipsField } from '@/components/form/DateChipsField';
import { FormSheet } from '@/components/layout/FormSheet';
import {
  calculatePostponedDate,
  createPostponeInputSchema,
  POSTPONE_UNITS,
} from '@/domain/postponement';
import type { Reminder } from '@/domain/schemas/reminder';
import { useActions, useToday } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useSheetRecord } from '@/hooks/useSheetRecord';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { NextDuePreview } from './NextDuePreview';

function PostponeForm({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation();
  const { postponeReminder } = useActions();
  const { formatDate } = useFormatters();
  const today = useToday();
  const minimumDate = calculatePostponedDate(reminder, 'day', today);
  const presets = POSTPONE_UNITS.map((unit) => ({
    label: t(`reminders.postpone.units.${unit}`),
    date: calculatePostponedDate(reminder, unit, today),
  }));

  const { form, submitForm } = useSaveForm({
    schema: createPostponeInputSchema(minimumDate),
    defaultValues: { nextDue: calculatePostponedDate(reminder, 'week', today) },
    onSave: ({ nextDue }) => postponeReminder(reminder.id, nextDue),
    getFeedback: ({ nextDue }) => ({
      undoMessage: t('reminders.postpone.saved', { date: formatDate(nextDue) }),
    }),
  });

  return (
    <FormSheet
      title={t('reminders.postpone.title')}
      subtitle={reminder.title}
      submitLabel={t('reminders.postpone.title')}
      onSubmit={submitForm}
    >
      <form.Field name="nextDue">
        {(field) => (
          <>
            <DateChipsField
              field={field}
              label={t('reminders.postpone.label')}
              presets={presets}
              minimumDate={minimumDate}
            />
            <NextDuePreview nextDue={field.state.value} />
          </>
        )}
      </form.Field>
    </FormSheet>
  );
}

export function PostponeSheet({ route }: ScreenProps<'PostponeSheet'>) {
  const reminder = useSheetRecord('reminders', route.params.reminderId);
  return reminder ? <PostponeForm reminder={reminder} /> : null;
}
