import { z } from 'zod';

import { type ValidationErrorCode, withErrorCode } from '../validation';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_TITLE_LENGTH = 80;
export const MAX_AMOUNT = 999_999_999.99;
export const MAX_NAME_LENGTH = 40;
const MIN_MEMBER_COUNT = 2;

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, withErrorCode('tooLong'));
}

export function createRequiredTextSchema(maxLength: number, emptyErrorCode: ValidationErrorCode) {
  return createTextSchema(maxLength).min(1, withErrorCode(emptyErrorCode));
}

export const idSchema = z.string().min(1);
export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'nameRequired');
export const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, 'titleRequired');
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

/** A local calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();
/** An ISO 8601 instant. */
export const dateTimeSchema = z.iso.datetime({ offset: true });
/** A local time of day, `HH:MM`. */
export const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

/** Returns a schema for a date that is no later than `today`. */
export function createPastDateSchema(today: string) {
  return dateSchema.refine((date) => date <= today, withErrorCode('dateInFuture'));
}

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const amountSchema = z
  .number()
  .positive()
  .max(MAX_AMOUNT)
  .refine((amount) => Math.round(amount * 100) / 100 === amount);

export const memberIdsSchema = z
  .array(idSchema)
  .min(MIN_MEMBER_COUNT, withErrorCode('tooFewMembers'))
  .refine((memberIds) => new Set(memberIds).size === memberIds.length);
