import { createReconciler } from '@/notifications/reconciler';
import { loadData } from '@/storage/loadData';

import { createNotifyingReminder, flushPromises, NOW } from './support';
import { formatters } from '../support/locale';
import { createSettings } from '../support/records';
import { createTestStore } from '../support/testStore';

const DUE_IDS = ['due:gutters', 'due:tyres'];

function createTestReconciler() {
  jest.useFakeTimers({ now: new Date(NOW) });
  const testStore = createTestStore({
    reminders: [
      createNotifyingReminder(),
      createNotifyingReminder({ id: 'tyres', nextDue: '2027-04-01' }),
    ],
    settings: createSettings({ overdueFollowUpEnabled: false }),
  });
  const { store, notifier } = testStore;
  jest.spyOn(notifier, 'schedule');
  jest.spyOn(notifier, 'cancel');
  jest.spyOn(notifier, 'listPending');
  return { ...testStore, reconcileNotifications: createReconciler(store, notifier, formatters) };
}

function getScheduledIds(notifier) {
  return notifier.schedule.mock.calls.map(([id]) => id);
}

function addUnplannedNotification(notifier) {
  notifier.pending.set('due:deleted', { title: 'Deleted', body: '', fireAt: new Date(NOW) });
}

/** Suspends the next `schedule` call, and returns the function that resumes it. */
function suspendScheduling(notifier) {
  let resumeScheduling;
  const resumption = new Promise((resolve) => (resumeScheduling = resolve));
  notifier.schedule.mockImplementationOnce(async (...parameters) => {
    await resumption;
    return notifier.schedule(...parameters);
  });
  return resumeScheduling;
}

describe('scheduling', () => {
  it('schedules the whole plan at launch, even if it is listed as pending', async () => {
    const { store, notifier, reconcileNotifications } = createTestReconciler();
    await reconcileNotifications();
    notifier.schedule.mockClear();
    const reconcileAfterRelaunch = createReconciler(store, notifier, formatters);

    await reconcileAfterRelaunch();

    expect(getScheduledIds(notifier)).toEqual(DUE_IDS);
  });

  it.each([{ title: 'Clear gutters' }, { lastDoneAt: '2027-01-01' }, { notifyTime: '10:00' }])(
    'schedules only the difference after the change %j',
    async (change) => {
      const { actions, notifier, reconcileNotifications } = createTestReconciler();
      await reconcileNotifications();
      notifier.schedule.mockClear();
      actions.updateReminder('gutters', change);

      await reconcileNotifications();

      expect(getScheduledIds(notifier)).toEqual(['due:gutters']);
    },
  );

  it('cancels a pending notification that is not in the plan', async () => {
    const { notifier, reconcileNotifications } = createTestReconciler();
    addUnplannedNotification(notifier);

    await reconcileNotifications();

    expect([...notifier.pending.keys()]).toEqual(DUE_IDS);
  });

  it('cancels before it schedules, to stay within the system limit', async () => {
    const { notifier, reconcileNotifications } = createTestReconciler();
    addUnplannedNotification(notifier);

    await reconcileNotifications();

    const [cancelCallIndex] = notifier.cancel.mock.invocationCallOrder;
    const [scheduleCallIndex] = notifier.schedule.mock.invocationCallOrder;
    expect(cancelCallIndex).toBeLessThan(scheduleCallIndex);
  });

  it('keeps pending notifications while the stored data is unreadable', async () => {
    const { store, notifier, reconcileNotifications } = createTestReconciler();
    addUnplannedNotification(notifier);
    store.setState({ loadError: 'invalidData' });

    await reconcileNotifications();

    expect([...notifier.pending.keys()]).toEqual(['due:deleted']);
  });
});

describe('notificationId', () => {
  it('is stored for each scheduled reminder', async () => {
    const { storage, reconcileNotifications } = createTestReconciler();

    await reconcileNotifications();

    const { reminders } = loadData(storage).data;
    expect(reminders.map((reminder) => reminder.notificationId)).toEqual(DUE_IDS);
  });

  it('is not committed again if it is unchanged', async () => {
    const { getData, reconcileNotifications } = createTestReconciler();
    await reconcileNotifications();
    const previousData = getData();

    await reconcileNotifications();

    expect(getData()).toBe(previousData);
  });

  it('is stored without ending the Undo offer', async () => {
    const { store, actions, getData, reconcileNotifications } = createTestReconciler();
    const undoOffer = { message: 'Done', previousData: getData() };
    actions.offerUndo(undoOffer);

    await reconcileNotifications();

    expect(store.getState().undoOffer).toBe(undoOffer);
  });
});

describe('concurrency', () => {
  it('schedules no duplicate if two runs start together', async () => {
    const { notifier, reconcileNotifications } = createTestReconciler();

    await Promise.all([reconcileNotifications(), reconcileNotifications()]);

    expect(getScheduledIds(notifier)).toEqual(DUE_IDS);
  });

  it('does not start a run while another is in progress', async () => {
    const { notifier, reconcileNotifications } = createTestReconciler();
    suspendScheduling(notifier);
    reconcileNotifications();
    await flushPromises();

    reconcileNotifications();
    await flushPromises();

    expect(notifier.listPending).toHaveBeenCalledTimes(1);
  });

  it('keeps a change that is saved during a run', async () => {
    const { actions, getData, notifier, reconcileNotifications } = createTestReconciler();
    const resumeScheduling = suspendScheduling(notifier);
    const run = reconcileNotifications();
    await flushPromises();

    actions.updateReminder('gutters', { title: 'Clear gutters' });
    resumeScheduling();
    await run;

    expect(getData().reminders[0]).toMatchObject({
      title: 'Clear gutters',
      notificationId: 'due:gutters',
    });
  });
});

describe('failures', () => {
  it('stores null for only the reminder whose scheduling fails', async () => {
    const { getData, notifier, reconcileNotifications } = createTestReconciler();
    notifier.schedule.mockRejectedValueOnce(new Error('Scheduling failed'));

    await reconcileNotifications();

    const { reminders } = getData();
    expect(reminders.map((reminder) => reminder.notificationId)).toEqual([null, 'due:tyres']);
  });

  it('cancels an outdated notification even if its replacement fails', async () => {
    const { actions, notifier, reconcileNotifications } = createTestReconciler();
    await reconcileNotifications();
    actions.postponeReminder('gutters', '2027-05-01');
    notifier.shouldFail = true;

    await reconcileNotifications();

    expect([...notifier.pending.keys()]).toEqual(['due:tyres']);
  });

  it.each(['listPending', 'cancel', 'schedule'])(
    'recovers in the next run after %s fails',
    async (methodName) => {
      const { notifier, reconcileNotifications } = createTestReconciler();
      addUnplannedNotification(notifier);
      notifier[methodName].mockRejectedValueOnce(new Error('Call failed'));
      await reconcileNotifications();

      await reconcileNotifications();

      expect([...notifier.pending.keys()].sort()).toEqual(DUE_IDS);
    },
  );

  it('schedules the plan even if storage fails', async () => {
    const { storage, notifier, reconcileNotifications } = createTestReconciler();
    storage.remainingWriteCount = 0;

    await reconcileNotifications();

    expect([...notifier.pending.keys()]).toEqual(DUE_IDS);
  });
});
