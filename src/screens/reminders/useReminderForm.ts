import { useState } from 'react';

import {
  calculateNextDue,
  intervalInputSchema,
  recalculateNextDue,
  type ReminderFormValues,
  reminderInputSchema,
} from '@/domain/reminders';
import type { Interval } from '@/domain/schemas/reminder';
import { useActions, useData, useToday } from '@/hooks/useAppStore';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useRecord } from '@/hooks/useRecord';
import type { ReminderPreset, RootStackParamList } from '@/navigation/routes';

function createNewFormValues(
  preset: ReminderPreset,
  today: string,
  notifyTime: string,
): ReminderFormValues {
  const { title = '', categoryId = null, intervalCount = 1, intervalUnit = 'year' } = preset;
  return {
    title,
    categoryId,
    intervalCount: String(intervalCount),
    intervalUnit,
    nextDue: calculateNextDue(today, intervalCount, intervalUnit),
    notify: true,
    notifyTime,
    advanceNoticeDays: null,
    notes: '',
  };
}

/** The reminder editor's form, with the field listeners that keep `nextDue` in sync. */
export function useReminderForm({ reminderId, preset = {} }: RootStackParamList['ReminderEdit']) {
  const reminder = useRecord('reminders', reminderId);
  const { addReminder, updateReminder } = useActions();
  const { defaultNotifyTime } = useData('settings');
  const today = useToday();
  const [isNextDuePicked, setIsNextDuePicked] = useState(false);

  const { form, submitForm } = useEditorForm({
    collectionName: 'reminders',
    recordId: reminderId,
    schema: reminderInputSchema,
    defaultValues: reminder
      ? { ...reminder, intervalCount: String(reminder.intervalCount) }
      : createNewFormValues(preset, today, defaultNotifyTime),
    onAdd: addReminder,
    onUpdate: updateReminder,
  });

  const deriveNextDue = (interval: Interval): string | null => {
    if (reminder) return recalculateNextDue(reminder, interval);
    if (isNextDuePicked) return null;
    return calculateNextDue(today, interval.intervalCount, interval.intervalUnit);
  };

  const updateNextDue = () => {
    const interval = intervalInputSchema.safeParse(form.state.values).data;
    const nextDue = interval && deriveNextDue(interval);
    if (nextDue) form.setFieldValue('nextDue', nextDue, { dontRunListeners: true });
  };

  return {
    form,
    submitForm,
    intervalListeners: { onChange: updateNextDue },
    nextDueListeners: { onChange: () => setIsNextDuePicked(true) },
  };
}
