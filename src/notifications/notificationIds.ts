type NotificationKind = 'due' | 'advanceNotice' | 'iou' | 'followUp';

const SEPARATOR = ':';

/** `key` is the id of the reminder or IOU, or the date of a follow-up. */
export function createNotificationId(kind: NotificationKind, key: string): string {
  return `${kind}${SEPARATOR}${key}`;
}

/** Returns the id of the record that a notification refers to. A follow-up refers to none. */
export function parseNotificationId(notificationId: string): {
  reminderId?: string;
  iouId?: string;
} {
  const [kind, ...keyParts] = notificationId.split(SEPARATOR);
  const key = keyParts.join(SEPARATOR);
  if (kind === 'due' || kind === 'advanceNotice') return { reminderId: key };
  if (kind === 'iou') return { iouId: key };
  return {};
}
