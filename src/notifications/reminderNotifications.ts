import { addToDate, toLocalInstant } from '@/domain/dates';
import { groupRecords } from '@/domain/records';
import type { Reminder } from '@/domain/schemas/reminder';
import { i18n } from '@/i18n';

import { createNotificationId } from './notificationIds';
import type { PendingNotification } from './notifier';
import { isInFuture, isLaterToday, type PlanContext } from './planContext';

function createDueNotification(
  { id, title, nextDue, notifyTime, lastDoneAt }: Reminder,
  { formatters }: PlanContext,
): PendingNotification {
  return {
    id: createNotificationId('due', id),
    title,
    body:
      lastDoneAt === null
        ? i18n.t('notifications.due')
        : i18n.t('notifications.dueWithLastDone', { date: formatters.formatDate(lastDoneAt) }),
    fireAt: toLocalInstant(nextDue, notifyTime),
  };
}

function createAdvanceNotice(
  { id, title, nextDue, notifyTime }: Reminder,
  dayCount: number,
  { formatters }: PlanContext,
): PendingNotification {
  const noticeDate = addToDate(nextDue, -dayCount, 'day');
  return {
    id: createNotificationId('advanceNotice', id),
    title,
    body: i18n.t('notifications.advanceNotice', {
      count: dayCount,
      date: formatters.formatDate(nextDue, 'longWeekday', noticeDate),
    }),
    fireAt: toLocalInstant(noticeDate, notifyTime),
  };
}

/** Returns the soonest `maxCount` due notifications. `sortedReminders` is in due order. */
export function planDueNotifications(
  sortedReminders: readonly Reminder[],
  maxCount: number,
  context: PlanContext,
): PendingNotification[] {
  return sortedReminders
    .filter((reminder) => isInFuture(reminder.nextDue, reminder.notifyTime, context))
    .slice(0, maxCount)
    .map((reminder) => createDueNotification(reminder, context));
}

/**
 * Returns the soonest `maxCount` notices of each notice period. Within one period, due order is
 * also notice order, so the selection needs no date arithmetic per reminder.
 */
export function planAdvanceNotices(
  sortedReminders: readonly Reminder[],
  maxCount: number,
  context: PlanContext,
): PendingNotification[] {
  const remindersByPeriod = groupRecords(sortedReminders, (reminder) => reminder.advanceNoticeDays);
  return [...remindersByPeriod].flatMap(([dayCount, reminders]) => {
    if (dayCount === null) return [];
    // A reminder with this due date has its notice today.
    const minimumDueDate = addToDate(context.today, dayCount, 'day');
    return reminders
      .filter(({ nextDue, notifyTime }) =>
        nextDue === minimumDueDate ? isLaterToday(notifyTime, context) : nextDue > minimumDueDate,
      )
      .slice(0, maxCount)
      .map((reminder) => createAdvanceNotice(reminder, dayCount, context));
  });
}
