import type { Notifier, PendingNotification } from './notifier';

interface Options {
  plan: readonly PendingNotification[];
  pending: readonly PendingNotification[];
  /** Also schedules the planned notifications that are already in `pending`. */
  shouldScheduleAll: boolean;
}

function includesNotification(
  notifications: readonly PendingNotification[],
  { id, title, body, fireAt }: PendingNotification,
): boolean {
  return notifications.some(
    (other) =>
      other.id === id &&
      other.title === title &&
      other.body === body &&
      other.fireAt.getTime() === fireAt.getTime(),
  );
}

/**
 * Makes the system's pending notifications match `plan`, and resolves to the ids of those that are
 * scheduled. A call that fails does not affect the others.
 */
export async function applyPlan(
  notifier: Notifier,
  { plan, pending, shouldScheduleAll }: Options,
): Promise<Set<string>> {
  // Cancelling first keeps the count within the system limit, and leaves no outdated notification
  // if scheduling its replacement fails.
  const outdated = pending.filter((notification) => !includesNotification(plan, notification));
  await Promise.allSettled(outdated.map(({ id }) => notifier.cancel(id)));

  const results = await Promise.allSettled(
    plan.map(async (notification) => {
      const { id, title, body, fireAt } = notification;
      const isScheduled = !shouldScheduleAll && includesNotification(pending, notification);
      return isScheduled ? id : notifier.schedule(id, title, body, fireAt);
    }),
  );
  return new Set(
    results.filter((result) => result.status === 'fulfilled').map((result) => result.value),
  );
}
