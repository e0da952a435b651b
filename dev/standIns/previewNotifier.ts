import type { Notifier, PermissionStatus } from '@/notifications/notifier';

import { FakeNotifier } from '../../test/fakes/notifier';

export function createPreviewNotifier(permissionStatus: PermissionStatus): Notifier {
  const notifier = new FakeNotifier(permissionStatus);
  const { listPending } = notifier;

  // A native module answers in a later task, so a reconciliation never runs in the task of a tap.
  notifier.listPending = () => new Promise((resolve) => setTimeout(resolve)).then(listPending);
  return notifier;
}
