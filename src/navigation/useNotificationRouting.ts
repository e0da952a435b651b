import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';

import type { AppData } from '@/domain/appData';
import { findRecord } from '@/domain/records';
import { useAppStore } from '@/hooks/useAppStore';
import { parseNotificationId } from '@/notifications/notificationIds';
import type { NotificationResponse } from '@/notifications/notifier';
import { useServices } from '@/services/ServicesContext';

import { hasOpenDraft, type RootNavigation } from './stackState';

/** Opens the record above its list. A follow-up or a deleted record opens only the list. */
function openResponse(
  navigation: RootNavigation,
  { notificationId, action }: NotificationResponse,
  { reminders, ious }: AppData,
): void {
  const { reminderId, iouId } = parseNotificationId(notificationId);
  const reminder = findRecord(reminders, reminderId);
  const iou = findRecord(ious, iouId);

  navigation.navigate('Tabs', { screen: iouId ? 'ious' : 'reminders' }, { pop: true });
  if (iou) navigation.navigate('IouDetail', { iouId: iou.id });
  if (reminder) {
    const routeName = action === 'markDone' ? 'CompletionSheet' : 'ReminderDetail';
    navigation.navigate(routeName, { reminderId: reminder.id });
  }
}

/** Tests whether the owner is already completing the reminder that `notificationId` refers to. */
function isCompletionSheetOpen(navigation: RootNavigation, notificationId: string): boolean {
  const { reminderId } = parseNotificationId(notificationId);
  const route = navigation.getCurrentRoute();
  return route?.name === 'CompletionSheet' && shallow<unknown>(route.params, { reminderId });
}

/**
 * Navigates in response to a notification tap. While an editor or sheet is open, the tap is
 * deferred until it closes: navigating would discard the draft, or open behind an iOS sheet.
 */
export function useNotificationRouting(navigation: RootNavigation): void {
  const store = useAppStore();
  const { notifier } = useServices();

  useEffect(() => {
    let pendingResponse: NotificationResponse | null = null;

    const openPendingResponse = () => {
      const response = pendingResponse;
      if (!response || !navigation.isReady()) return;
      if (isCompletionSheetOpen(navigation, response.notificationId)) {
        pendingResponse = null;
      } else if (!hasOpenDraft(navigation)) {
        pendingResponse = null;
        openResponse(navigation, response, store.getState().data);
      }
    };

    const unsubscribeFunctions = [
      navigation.addListener('ready', openPendingResponse),
      navigation.addListener('state', openPendingResponse),
      notifier.subscribeToResponses((response) => {
        pendingResponse = response;
        openPendingResponse();
      }),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, notifier, store]);
}
