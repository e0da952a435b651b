import type { Formatters } from '@/i18n/formatters';
import type { AppStore } from '@/store/appStore';

import { applyPlan } from './applyPlan';
import type { Notifier } from './notifier';
import { planNotifications } from './planNotifications';

/**
 * Returns `reconcileNotifications`, which makes the system match the plan and never rejects. Runs
 * do not overlap: all calls made during a run share the one run that follows it.
 */
export function createReconciler(store: AppStore, notifier: Notifier, formatters: Formatters) {
  // A force-stop or hibernation clears Android's alarms but not its list of pending notifications,
  // so the list is reliable only after this process has scheduled the whole plan.
  let shouldScheduleAll = true;
  let isRunQueued = false;
  let latestRun = Promise.resolve();

  async function runReconciliation(): Promise<void> {
    isRunQueued = false;
    // Unreadable data loads as empty, and its plan would cancel every pending notification.
    if (store.getState().loadError) return;
    try {
      const pending = await notifier.listPending();
      const plan = planNotifications(store.getState().data, new Date(), formatters);
      const scheduledIds = await applyPlan(notifier, { plan, pending, shouldScheduleAll });
      if (scheduledIds.size === plan.length) shouldScheduleAll = false;
      store.actions.storeNotificationIds(scheduledIds);
    } catch {
      // The records are already saved. The next change, foreground or launch retries the run.
    }
  }

  return function reconcileNotifications(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(runReconciliation);
    }
    return latestRun;
  };
}
