import type { Reminder } from '@/domain/schemas/reminder';
import { createNotificationId } from '@/notifications/notificationIds';
import type { PermissionStatus } from '@/notifications/notifier';
import { hasNotifyingRecord } from '@/notifications/notifyingRecords';

import type { ActionContext } from './actionContext';

/** Returns `reminder` itself if its `notificationId` is unchanged. */
function updateNotificationId(reminder: Reminder, scheduledIds: ReadonlySet<string>): Reminder {
  const dueId = createNotificationId('due', reminder.id);
  const notificationId = scheduledIds.has(dueId) ? dueId : null;
  return notificationId === reminder.notificationId ? reminder : { ...reminder, notificationId };
}

export function createNotificationActions({
  store,
  getData,
  commitChanges,
  notifier,
}: ActionContext) {
  let isRequestingPermission = false;

  const updatePermissionStatus = async (getStatus: () => Promise<PermissionStatus>) => {
    try {
      store.setState({ permissionStatus: await getStatus() });
    } catch {
      // The last known status remains until the next foreground reads it again.
    }
  };

  /** Shows the system prompt if the status is undetermined. Never rejects. */
  const requestPermission = async () => {
    if (isRequestingPermission) return;
    isRequestingPermission = true;
    await updatePermissionStatus(async () => {
      const status = await notifier.getPermissionStatus();
      return status === 'undetermined' ? notifier.requestPermission() : status;
    });
    isRequestingPermission = false;
  };

  return {
    refreshPermissionStatus: () => updatePermissionStatus(notifier.getPermissionStatus),
    requestPermission,
    requestPermissionIfNeeded: () => {
      if (hasNotifyingRecord(getData())) void requestPermission();
    },
    /** Updates the current reminders, so a change saved during a reconciliation is kept. */
    storeNotificationIds: (scheduledIds: ReadonlySet<string>) => {
      const previousReminders = getData().reminders;
      const reminders = previousReminders.map((reminder) =>
        updateNotificationId(reminder, scheduledIds),
      );
      const hasChanges = reminders.some((reminder, index) => reminder !== previousReminders[index]);
      if (hasChanges) commitChanges({ reminders }, { keepUndoOffer: true });
    },
  };
}
