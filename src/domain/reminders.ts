import { z } from 'zod';

import type { AppData, Changes } from './appData';
import { addToDate, countDaysBetween } from './dates';
import { getRecord, removeRecord, replaceRecord } from './records';
import { dateSchema, idSchema, noteSchema, timeSchema, titleSchema } from './schemas/fields';
import {
  type Interval,
  INTERVAL_UNITS,
  intervalCountSchema,
  type IntervalUnit,
  type Reminder,
} from './schemas/reminder';
import { withErrorCode } from './validation';

export const ADVANCE_NOTICE_DAY_OPTIONS = [1, 3, 7, 14, 30, 90];

export const intervalInputSchema = z.object({
  intervalCount: z
    .string()
    .trim()
    .regex(/^\d+$/, withErrorCode('intervalOutOfRange'))
    .transform(Number)
    .pipe(intervalCountSchema),
  intervalUnit: z.enum(INTERVAL_UNITS),
});

export const reminderInputSchema = intervalInputSchema.extend({
  title: titleSchema,
  categoryId: idSchema.nullable(),
  nextDue: dateSchema,
  notify: z.boolean(),
  notifyTime: timeSchema,
  advanceNoticeDays: z.int().nullable(),
  notes: noteSchema,
});

export type ReminderFormValues = z.input<typeof reminderInputSchema>;
export type ReminderInput = z.output<typeof reminderInputSchema>;

export function calculateNextDue(
  doneOn: string,
  intervalCount: number,
  intervalUnit: IntervalUnit,
): string {
  return addToDate(doneOn, intervalCount, intervalUnit);
}

/**
 * Returns the due date of a completed reminder after its interval is edited, or null if it has no
 * completion. Reverting to the saved interval returns the saved date, which keeps a postponement.
 */
export function recalculateNextDue(
  reminder: Reminder,
  { intervalCount, intervalUnit }: Interval,
): string | null {
  if (reminder.lastDoneAt === null) return null;
  const isSavedInterval =
    intervalCount === reminder.intervalCount && intervalUnit === reminder.intervalUnit;
  return isSavedInterval
    ? reminder.nextDue
    : calculateNextDue(reminder.lastDoneAt, intervalCount, intervalUnit);
}

/** Returns the elapsed fraction of the current interval, from 0 to 1. */
export function calculateProgress(reminder: Reminder, today: string): number {
  const { lastDoneAt, nextDue, intervalCount, intervalUnit } = reminder;
  if (today >= nextDue) return 1;
  const startDate = lastDoneAt ?? addToDate(nextDue, -intervalCount, intervalUnit);
  if (today <= startDate) return 0;
  return countDaysBetween(startDate, today) / countDaysBetween(startDate, nextDue);
}

/** The category of a draft can be deleted while the editor is open. */
function resolveCategoryId(data: AppData, categoryId: string | null): string | null {
  return data.categories.some((category) => category.id === categoryId) ? categoryId : null;
}

export function addReminder(data: AppData, input: ReminderInput, id: string, now: Date): Changes {
  const reminder: Reminder = {
    id,
    ...input,
    categoryId: resolveCategoryId(data, input.categoryId),
    notificationId: null,
    createdAt: now.toISOString(),
    lastDoneAt: null,
  };
  return { reminders: [...data.reminders, reminder] };
}

export function updateReminder(
  data: AppData,
  reminderId: string,
  input: Partial<ReminderInput>,
): Changes {
  const reminder = { ...getRecord(data.reminders, reminderId), ...input };
  const categoryId = resolveCategoryId(data, reminder.categoryId);
  return { reminders: replaceRecord(data.reminders, { ...reminder, categoryId }) };
}

export function deleteReminder(data: AppData, reminderId: string): Changes {
  return {
    reminders: removeRecord(data.reminders, reminderId),
    completions: data.completions.filter((completion) => completion.reminderId !== reminderId),
  };
}
