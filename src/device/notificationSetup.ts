import {
  AndroidImportance,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

export const CHANNEL_ID = 'dueDates';
export const REMINDER_CATEGORY_ID = 'reminder';
export const MARK_DONE_ACTION_ID = 'markDone';

/** Without a handler, a notification that fires while the app is in the foreground is hidden. */
export function enableForegroundNotifications(): void {
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
}

/** Registers the Android channel, and the category that gives a reminder its "Mark done" action. */
export async function registerChannelAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('notifications.channelName'),
      description: i18n.t('notifications.channelDescription'),
      importance: AndroidImportance.HIGH,
    });
  }
  await setNotificationCategoryAsync(REMINDER_CATEGORY_ID, [
    {
      identifier: MARK_DONE_ACTION_ID,
      buttonTitle: i18n.t('common.markDone'),
      options: { opensAppToForeground: true },
    },
  ]);
}
