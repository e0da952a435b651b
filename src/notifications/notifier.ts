export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PendingNotification {
  id: string;
  title: string;
  body: string;
  fireAt: Date;
}

export interface NotificationResponse {
  notificationId: string;
  action: 'open' | 'markDone';
}

/** Schedules local notifications. */
export interface Notifier {
  /** Replaces any pending notification with the same `id`, and resolves to `id`. */
  schedule: (id: string, title: string, body: string, fireAt: Date) => Promise<string>;
  cancel: (notificationId: string) => Promise<void>;
  /** Also dismisses the notifications that have been delivered. */
  cancelAll: () => Promise<void>;
  listPending: () => Promise<PendingNotification[]>;
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings: () => Promise<void>;
  /** Also delivers the response that launched the app. Returns the unsubscribe function. */
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => () => void;
}
