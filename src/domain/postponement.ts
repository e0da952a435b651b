import { z } from 'zod';

import { addToDate, getLaterDate } from './dates';
import { dateSchema } from './schemas/fields';
import type { Reminder } from './schemas/reminder';
import { withErrorCode } from './validation';

export const POSTPONE_UNITS = ['day', 'week', 'month'] as const;

type PostponeUnit = (typeof POSTPONE_UNITS)[number];

/** Returns the date one `unit` after the later of `today` and the reminder's due date. */
export function calculatePostponedDate(
  reminder: Reminder,
  unit: PostponeUnit,
  today: string,
): string {
  return addToDate(getLaterDate(today, reminder.nextDue), 1, unit);
}

export function createPostponeInputSchema(minimumDate: string) {
  return z.object({
    nextDue: dateSchema.refine(
      (date) => date >= minimumDate,
      withErrorCode('dateTooEarly', { date: minimumDate }),
    ),
  });
}
