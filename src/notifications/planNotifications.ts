import type { AppData } from '@/domain/appData';
import { toIsoDate } from '@/domain/dates';
import type { Reminder } from '@/domain/schemas/reminder';
import { compareIsoStrings, sortRecords } from '@/domain/sorting';
import type { Formatters } from '@/i18n/formatters';

import { planFollowUps } from './followUpNotifications';
import { planIouNotifications } from './iouNotifications';
import type { PendingNotification } from './notifier';
import { planAdvanceNotices, planDueNotifications } from './reminderNotifications';

// iOS limits pending notifications to 64.
const MAX_PENDING_COUNT = 64;
const MAX_DUE_COUNT = 60;

/** The keys of AppData that `planNotifications` reads. */
export const PLAN_INPUT_KEYS = ['reminders', 'ious', 'repayments', 'people', 'settings'] as const;

function compareDueTimes(first: Reminder, second: Reminder): number {
  return (
    compareIsoStrings(first.nextDue, second.nextDue) ||
    compareIsoStrings(first.notifyTime, second.notifyTime)
  );
}

function compareFireTimes(first: PendingNotification, second: PendingNotification): number {
  return first.fireAt.getTime() - second.fireAt.getTime();
}

/**
 * Returns the notifications that should be pending at `now`: the soonest due notifications of
 * reminders, then the soonest of all other kinds up to the system limit.
 */
export function planNotifications(
  data: AppData,
  now: Date,
  formatters: Formatters,
): PendingNotification[] {
  const context = { now, today: toIsoDate(now), formatters };
  const notifyingReminders = data.reminders.filter((reminder) => reminder.notify);
  const sortedReminders = sortRecords(notifyingReminders, compareDueTimes);

  const dueNotifications = planDueNotifications(sortedReminders, MAX_DUE_COUNT, context);
  const remainingCount = MAX_PENDING_COUNT - dueNotifications.length;
  const otherNotifications = [
    ...planAdvanceNotices(sortedReminders, remainingCount, context),
    ...planIouNotifications(data, remainingCount, context),
    ...planFollowUps(sortedReminders, data.settings, context),
  ];
  return [
    ...dueNotifications,
    ...sortRecords(otherNotifications, compareFireTimes).slice(0, remainingCount),
  ];
}
