import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  type NotificationResponse as ExpoNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications';

import type { NotificationResponse } from '@/notifications/notifier';

import { MARK_DONE_ACTION_ID } from './notificationSetup';

function ignoreDismissalError(): void {
  // The notification stays visible until the owner dismisses it.
}

export function subscribeToResponses(
  listener: (response: NotificationResponse) => void,
): () => void {
  const handleResponse = ({ actionIdentifier, notification }: ExpoNotificationResponse) => {
    const notificationId = notification.request.identifier;
    // Clearing the response keeps a later subscriber from receiving it again.
    clearLastNotificationResponse();
    // Android does not dismiss a notification when its action button is pressed.
    dismissNotificationAsync(notificationId).catch(ignoreDismissalError);
    listener({
      notificationId,
      action: actionIdentifier === MARK_DONE_ACTION_ID ? 'markDone' : 'open',
    });
  };

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  // The response that launches the app is emitted before any listener exists.
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
