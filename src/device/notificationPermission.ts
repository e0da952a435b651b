import {
  AndroidImportance,
  PermissionStatus as ExpoPermissionStatus,
  getNotificationChannelAsync,
  getPermissionsAsync,
  IosAuthorizationStatus,
} from 'expo-notifications';

import type { PermissionStatus } from '@/notifications/notifier';

import { CHANNEL_ID } from './notificationSetup';

/** Reads `ios.status`, because `status` reports provisional permission as undetermined. */
export async function getIosPermissionStatus(): Promise<PermissionStatus> {
  const { ios } = await getPermissionsAsync();
  if (ios?.status === IosAuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return ios?.status === IosAuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Reads `status`, because `granted` can be true while notifications are switched off. */
export async function getAndroidPermissionStatus(
  wasPromptShown: boolean,
): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status !== ExpoPermissionStatus.GRANTED) {
    // Android 13 and later report the same values before the first prompt and after one refusal.
    return !granted && canAskAgain && !wasPromptShown ? 'undetermined' : 'denied';
  }
  // The owner can switch off the only channel and leave the app's permission on.
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE ? 'denied' : 'granted';
}
