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
  /** Replaces any pending notification with the same `id`, and resolves to its notification id. */
  schedule: (id: string, title: string, body: string, fireAt: Date) => Promise<string>;
  cancel: (notificationId: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  listPending: () => Promise<PendingNotification[]>;
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Also delivers the response that launched the app. Returns the unsubscribe function. */
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => () => void;
}
