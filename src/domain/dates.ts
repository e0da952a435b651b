import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

import type { IntervalUnit } from './schemas/reminder';

const ADD_FUNCTIONS = { day: addDays, week: addWeeks, month: addMonths, year: addYears };

/** Returns the local calendar date of `instant` as `YYYY-MM-DD`. */
export function toIsoDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the local calendar date of a stored ISO 8601 `instant`. */
export function toLocalDate(instant: string): string {
  return toIsoDate(new Date(instant));
}

/** Returns the instant of `date` at `time` in the local time zone. */
export function toLocalInstant(date: string, time = '00:00'): Date {
  // A date-time string without an offset is parsed as local time; a date alone is parsed as UTC.
  return new Date(`${date}T${time}:00`);
}

/** Adds `count` units to `date`. Month and year steps clamp to the last day of the month. */
export function addToDate(date: string, count: number, unit: IntervalUnit): string {
  return toIsoDate(ADD_FUNCTIONS[unit](toLocalInstant(date), count));
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(toLocalInstant(endDate), toLocalInstant(startDate));
}

export function getLaterDate(first: string, second: string): string {
  return first > second ? first : second;
}

const UTC_INSTANT_LENGTH = '2027-01-01T00:00:00.000Z'.length;

/** Returns `instant` in the format of `toISOString`, in which instants compare as strings. */
export function normalizeInstant(instant: string): string {
  const isNormalized = instant.length === UTC_INSTANT_LENGTH && instant.endsWith('Z');
  return isNormalized ? instant : new Date(instant).toISOString();
}
