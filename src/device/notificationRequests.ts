import {
  type NotificationRequest,
  type NotificationRequestInput,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { parseNotificationId } from '@/notifications/notificationIds';
import type { PendingNotification } from '@/notifications/notifier';

import { CHANNEL_ID, REMINDER_CATEGORY_ID } from './notificationSetup';

function createTrigger(fireAt: Date): NotificationTriggerInput {
  // Android rejects a calendar trigger.
  if (Platform.OS === 'android') {
    return { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID };
  }
  // Without a time zone, the trigger keeps its local time after travel.
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: fireAt.getFullYear(),
    month: fireAt.getMonth() + 1,
    day: fireAt.getDate(),
    hour: fireAt.getHours(),
    minute: fireAt.getMinutes(),
  };
}

export function toNotificationRequest({
  id,
  title,
  body,
  fireAt,
}: PendingNotification): NotificationRequestInput {
  const isReminder = parseNotificationId(id).reminderId !== undefined;
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      // The shape of a listed trigger differs by platform, so fireAt is read back from here.
      data: { fireAt: fireAt.toISOString() },
      ...(isReminder && { categoryIdentifier: REMINDER_CATEGORY_ID }),
    },
    trigger: createTrigger(fireAt),
  };
}

/** A request without `data.fireAt` gets the epoch, which no plan contains. */
export function toPendingNotification({
  identifier,
  content: { title, body, data },
}: NotificationRequest): PendingNotification {
  return {
    id: identifier,
    title: title ?? '',
    body: body ?? '',
    fireAt: new Date(typeof data?.fireAt === 'string' ? data.fireAt : 0),
  };
}
