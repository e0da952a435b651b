import { daysInWeek } from 'date-fns/constants';

import { addToDate, countDaysBetween, toLocalInstant } from '@/domain/dates';
import type { Reminder } from '@/domain/schemas/reminder';
import type { Settings } from '@/domain/schemas/settings';
import { i18n } from '@/i18n';

import { createNotificationId } from './notificationIds';
import type { PendingNotification } from './notifier';
import { isInFuture, type PlanContext } from './planContext';

const FOLLOW_UP_COUNT = 3;

/** Returns the next dates that are a whole number of weeks after `dueDate`. */
function getFollowUpDates(dueDate: string, time: string, context: PlanContext): string[] {
  const overdueDayCount = countDaysBetween(dueDate, context.today);
  const firstWeekCount = Math.max(1, Math.ceil(overdueDayCount / daysInWeek));
  // The extra date replaces the first if that is today and `time` has passed.
  return Array.from({ length: FOLLOW_UP_COUNT + 1 }, (_, index) =>
    addToDate(dueDate, firstWeekCount + index, 'week'),
  )
    .filter((date) => isInFuture(date, time, context))
    .slice(0, FOLLOW_UP_COUNT);
}

function formatOverdueSummary(title: string, overdueCount: number): string {
  return overdueCount === 1
    ? i18n.t('notifications.followUp.single', { title })
    : i18n.t('notifications.followUp.multiple', { title, count: overdueCount - 1 });
}

/** Returns weekly summaries of what will be overdue. `sortedReminders` is in due order. */
export function planFollowUps(
  sortedReminders: readonly Reminder[],
  { overdueFollowUpEnabled, defaultNotifyTime }: Settings,
  context: PlanContext,
): PendingNotification[] {
  const [earliestReminder] = sortedReminders;
  if (!overdueFollowUpEnabled || !earliestReminder) return [];

  return getFollowUpDates(earliestReminder.nextDue, defaultNotifyTime, context).map((date) => {
    const overdueCount = sortedReminders.filter((reminder) => reminder.nextDue < date).length;
    return {
      id: createNotificationId('followUp', date),
      title: i18n.t('notifications.followUp.title'),
      body: formatOverdueSummary(earliestReminder.title, overdueCount),
      fireAt: toLocalInstant(date, defaultNotifyTime),
    };
  });
}
