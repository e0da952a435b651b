import type {
  NotificationResponse,
  Notifier,
  PendingNotification,
  PermissionStatus,
} from '@/notifications/notifier';

type ResponseListener = (response: NotificationResponse) => void;

/** An in-memory Notifier with a settable permission status and failure mode. */
export class FakeNotifier implements Notifier {
  readonly pending = new Map<string, Omit<PendingNotification, 'id'>>();
  permissionStatus: PermissionStatus;
  /** The status that a request changes `undetermined` to. */
  promptResult: PermissionStatus = 'granted';
  shouldFail = false;
  wereSystemSettingsOpened = false;
  private listener: ResponseListener | null = null;
  private launchResponse: NotificationResponse | null = null;

  constructor(permissionStatus: PermissionStatus = 'granted') {
    this.permissionStatus = permissionStatus;
  }

  schedule = async (id: string, title: string, body: string, fireAt: Date) => {
    if (this.shouldFail) throw new Error(`Scheduling failed: id=${id}`);
    this.pending.set(id, { title, body, fireAt });
    return id;
  };

  cancel = async (notificationId: string) => {
    this.pending.delete(notificationId);
  };

  cancelAll = async () => this.pending.clear();

  listPending = async () => Array.from(this.pending, ([id, content]) => ({ id, ...content }));

  getPermissionStatus = async () => this.permissionStatus;

  requestPermission = async () => {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.promptResult;
    return this.permissionStatus;
  };

  openSystemSettings = async () => {
    this.wereSystemSettingsOpened = true;
  };

  subscribeToResponses = (listener: ResponseListener) => {
    this.listener = listener;
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = null;
    return () => {
      this.listener = null;
    };
  };

  /** Simulates a tap. Without a subscriber, it becomes the response that launches the app. */
  emitResponse(response: NotificationResponse): void {
    if (this.listener) this.listener(response);
    else this.launchResponse = response;
  }
}
