import type { AppData } from '@/domain/appData';
import type { Iou } from '@/domain/schemas/iou';
import type { Reminder } from '@/domain/schemas/reminder';

export function isNotifyingIou(iou: Iou): iou is Iou & { dueDate: string } {
  return iou.notificationEnabled && iou.status === 'open' && iou.dueDate !== null;
}

export function hasNotifyingRecord({
  reminders,
  ious,
}: Pick<AppData, 'reminders' | 'ious'>): boolean {
  return reminders.some((reminder) => reminder.notify) || ious.some(isNotifyingIou);
}

/** Only reconciliation changes `notificationId`, and it also does so at launch, without a save. */
function isSavedReminder(reminder: Reminder, previousReminder: Reminder | undefined): boolean {
  if (!previousReminder) return true;
  return (
    reminder !== previousReminder && reminder.notificationId === previousReminder.notificationId
  );
}

/** Tests whether the commit from `previousData` to `data` saved a notifying reminder or IOU. */
export function hasSavedNotifyingRecord(data: AppData, previousData: AppData): boolean {
  const previousRemindersById = new Map(
    previousData.reminders.map((reminder) => [reminder.id, reminder]),
  );
  const previousIous = new Set(previousData.ious);
  return hasNotifyingRecord({
    reminders: data.reminders.filter((reminder) =>
      isSavedReminder(reminder, previousRemindersById.get(reminder.id)),
    ),
    ious: data.ious.filter((iou) => !previousIous.has(iou)),
  });
}
