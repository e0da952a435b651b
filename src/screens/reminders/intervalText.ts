import { daysInWeek } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import type { Interval } from '@/domain/schemas/reminder';

/** Returns text such as "6 months". */
export function formatDuration(t: TFunction, { intervalCount, intervalUnit }: Interval): string {
  return t(`reminders.duration.${intervalUnit}`, { count: intervalCount });
}

/** Returns text such as "every 6 months". */
export function formatFrequency(t: TFunction, { intervalCount, intervalUnit }: Interval): string {
  return t(`reminders.frequency.${intervalUnit}`, { count: intervalCount });
}

/** Returns text such as "2 weeks before". */
export function formatAdvanceNotice(t: TFunction, dayCount: number): string {
  const interval: Interval =
    dayCount % daysInWeek === 0
      ? { intervalCount: dayCount / daysInWeek, intervalUnit: 'week' }
      : { intervalCount: dayCount, intervalUnit: 'day' };
  return t('reminders.edit.advanceNoticeValue', { duration: formatDuration(t, interval) });
}
