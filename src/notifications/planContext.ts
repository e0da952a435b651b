import { toLocalInstant } from '@/domain/dates';
import type { Formatters } from '@/i18n/formatters';

export interface PlanContext {
  now: Date;
  /** The local date of `now`. */
  today: string;
  formatters: Formatters;
}

export function isLaterToday(time: string, { now, today }: PlanContext): boolean {
  return toLocalInstant(today, time) > now;
}

/** Compares dates as strings, and parses `time` only if `date` is today. */
export function isInFuture(date: string, time: string, context: PlanContext): boolean {
  return date === context.today ? isLaterToday(time, context) : date > context.today;
}
