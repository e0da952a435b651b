import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import type { Notifier } from '@/notifications/notifier';

import { getAndroidPermissionStatus, getIosPermissionStatus } from './notificationPermission';
import { toNotificationRequest, toPendingNotification } from './notificationRequests';
import { subscribeToResponses } from './notificationResponses';
import { enableForegroundNotifications, registerChannelAndCategory } from './notificationSetup';

const PROMPT_SHOWN_KEY = 'wasPromptShown';

export function createDeviceNotifier(): Notifier {
  // The flag is in its own instance because it must outlast "Delete all data".
  const promptStorage = createMMKV({ id: 'notificationPermission' });
  let registration: Promise<void> | null = null;
  enableForegroundNotifications();

  /** Concurrent calls share one registration. After a failure, the next call retries. */
  const ensureRegistration = async () => {
    registration ??= registerChannelAndCategory();
    try {
      await registration;
    } catch (error) {
      registration = null;
      throw error;
    }
  };

  const getPermissionStatus = () =>
    Platform.OS === 'android'
      ? getAndroidPermissionStatus(promptStorage.contains(PROMPT_SHOWN_KEY))
      : getIosPermissionStatus();

  return {
    schedule: async (id, title, body, fireAt) => {
      await ensureRegistration();
      return scheduleNotificationAsync(toNotificationRequest({ id, title, body, fireAt }));
    },
    cancel: cancelScheduledNotificationAsync,
    cancelAll: async () => {
      await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
    },
    listPending: async () => (await getAllScheduledNotificationsAsync()).map(toPendingNotification),
    getPermissionStatus,
    requestPermission: async () => {
      // Android shows the prompt only after a channel exists.
      await ensureRegistration();
      // The flag is set first, because closing the prompt causes a foreground status read.
      promptStorage.set(PROMPT_SHOWN_KEY, true);
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return getPermissionStatus();
    },
    openSystemSettings: () => Linking.openSettings(),
    subscribeToResponses,
  };
}
