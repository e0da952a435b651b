import { daysInWeek, daysInYear, monthsInYear } from 'date-fns/constants';

import { countDaysBetween } from './dates';
import type { Completion, Interval } from './schemas/reminder';

const DAYS_IN_MONTH = daysInYear / monthsInYear;
const RECENT_GAP_COUNT = 12;

/** Rounds `dayCount` to the largest unit that still distinguishes similar gaps. */
function roundToInterval(dayCount: number): Interval {
  if (dayCount < 2 * daysInWeek)
    return { intervalCount: Math.round(dayCount), intervalUnit: 'day' };
  if (dayCount <= 8 * daysInWeek) {
    return { intervalCount: Math.round(dayCount / daysInWeek), intervalUnit: 'week' };
  }
  const monthCount = Math.round(dayCount / DAYS_IN_MONTH);
  if (monthCount < 2 * monthsInYear) return { intervalCount: monthCount, intervalUnit: 'month' };
  return { intervalCount: Math.round(dayCount / daysInYear), intervalUnit: 'year' };
}

export function calculateGap(startDate: string, endDate: string): Interval {
  return roundToInterval(countDaysBetween(startDate, endDate));
}

/** Returns the median of the recent gaps between distinct dates, or null. `history` is latest first. */
export function getUsualGap(history: readonly Completion[]): Interval | null {
  const dates = [...new Set(history.map((completion) => completion.doneOn))];
  const gaps = dates
    .slice(0, RECENT_GAP_COUNT)
    .flatMap((date, index) => {
      const precedingDate = dates[index + 1];
      return precedingDate ? [countDaysBetween(precedingDate, date)] : [];
    })
    .sort((first, second) => first - second);
  const lowerMedian = gaps[Math.ceil(gaps.length / 2) - 1];
  const upperMedian = gaps[Math.floor(gaps.length / 2)];
  if (lowerMedian === undefined || upperMedian === undefined) return null;
  return roundToInterval((lowerMedian + upperMedian) / 2);
}
