import { z } from 'zod';

import { withErrorCode } from '../validation';
import {
  createTextSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
  noteSchema,
  timeSchema,
  titleSchema,
} from './fields';

export const INTERVAL_UNITS = ['day', 'week', 'month', 'year'] as const;
export const MAX_INTERVAL_COUNT = 99;
export const MAX_COMPLETION_NOTE_LENGTH = 500;
const MAX_ADVANCE_NOTICE_DAYS = 365;

export const intervalCountSchema = z
  .int(withErrorCode('intervalOutOfRange'))
  .min(1)
  .max(MAX_INTERVAL_COUNT);

export const completionNoteSchema = createTextSchema(MAX_COMPLETION_NOTE_LENGTH);

export const reminderSchema = z.object({
  id: idSchema,
  title: titleSchema,
  categoryId: idSchema.nullable().default(null),
  intervalCount: intervalCountSchema,
  intervalUnit: z.enum(INTERVAL_UNITS),
  nextDue: dateSchema,
  notify: z.boolean(),
  notifyTime: timeSchema,
  notificationId: z.string().nullable().default(null),
  advanceNoticeDays: z.int().min(1).max(MAX_ADVANCE_NOTICE_DAYS).nullable().default(null),
  notes: noteSchema.default(''),
  createdAt: dateTimeSchema,
  lastDoneAt: dateSchema.nullable().default(null),
});

export const completionSchema = z.object({
  id: idSchema,
  reminderId: idSchema,
  doneOn: dateSchema,
  note: completionNoteSchema.default(''),
  /** The `nextDue` that this completion replaced, or null if it only added history. */
  previousDueDate: dateSchema.nullable().default(null),
});

export type IntervalUnit = (typeof INTERVAL_UNITS)[number];
export type Reminder = z.infer<typeof reminderSchema>;
export type Completion = z.infer<typeof completionSchema>;
export type Interval = Pick<Reminder, 'intervalCount' | 'intervalUnit'>;
