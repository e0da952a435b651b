import type { Formatters } from '@/i18n/formatters';
import type { AppState } from '@/store/appState';
import type { AppStore } from '@/store/appStore';

import type { Notifier } from './notifier';
import { hasSavedNotifyingRecord } from './notifyingRecords';
import { PLAN_INPUT_KEYS } from './planNotifications';
import { createReconciler } from './reconciler';

function needsReconciliation(state: AppState, previousState: AppState): boolean {
  return (
    state.today !== previousState.today ||
    // iOS can refuse to schedule until permission is granted.
    state.permissionStatus !== previousState.permissionStatus ||
    PLAN_INPUT_KEYS.some((key) => state.data[key] !== previousState.data[key])
  );
}

function needsPermissionRequest(state: AppState, previousState: AppState): boolean {
  return (
    state.permissionStatus === 'undetermined' &&
    state.data !== previousState.data &&
    hasSavedNotifyingRecord(state.data, previousState.data)
  );
}

/** Connects the store to the notifier, so that no screen or action schedules a notification. */
export function createNotificationSync(
  store: AppStore,
  notifier: Notifier,
  formatters: Formatters,
) {
  const reconcileNotifications = createReconciler(store, notifier, formatters);

  return {
    /** Reads the permission status and reconciles. For launch and foreground. Never rejects. */
    refreshNotifications: async () => {
      await store.actions.refreshPermissionStatus();
      await reconcileNotifications();
    },

    /** Returns the unsubscribe function. */
    subscribeToStore: () =>
      store.subscribe((state, previousState) => {
        if (needsPermissionRequest(state, previousState)) void store.actions.requestPermission();
        if (needsReconciliation(state, previousState)) void reconcileNotifications();
      }),
  };
}
