import { addToDate } from '@/domain/dates';
import { createNotificationSync } from '@/notifications/notificationSync';
import { planNotifications } from '@/notifications/planNotifications';

import { formatters } from '../support/locale';
import { createData, createMoneyIou, createReminder } from '../support/records';
import { createTestStore } from '../support/testStore';

export const TODAY = '2027-03-10';
export const NOW = `${TODAY}T15:00`;

export function createReminderInput(overrides = {}) {
  return {
    title: 'Clean gutters',
    categoryId: null,
    intervalCount: 30,
    intervalUnit: 'day',
    nextDue: '2027-03-25',
    notify: true,
    notifyTime: '09:00',
    advanceNoticeDays: null,
    notes: '',
    ...overrides,
  };
}

export function createNotifyingReminder(overrides = {}) {
  return createReminder(createReminderInput(overrides));
}

export function createNotifyingIou(overrides = {}) {
  return createMoneyIou({ dueDate: '2027-03-20', notificationEnabled: true, ...overrides });
}

/** Returns the dates from `firstOffset` to `lastOffset` days after TODAY. */
export function getDateRange(firstOffset, lastOffset) {
  return Array.from({ length: lastOffset - firstOffset + 1 }, (_, index) =>
    addToDate(TODAY, firstOffset + index, 'day'),
  );
}

/** Creates one notifying reminder per due date. Each id is the date. */
export function createRemindersDueOn(dates, overrides = {}) {
  return dates.map((nextDue) => createNotifyingReminder({ id: nextDue, nextDue, ...overrides }));
}

export function createPlan(data, now = NOW) {
  return planNotifications(createData(data), new Date(now), formatters);
}

export function filterByKind(notifications, kind) {
  return notifications.filter(({ id }) => id.startsWith(`${kind}:`));
}

export function getFireTimes(notifications) {
  return notifications.map(({ fireAt }) => fireAt).sort((first, second) => first - second);
}

/** Returns 09:00 local time on each of `dates`. */
export function toDefaultFireTimes(dates) {
  return dates.map((date) => new Date(`${date}T09:00`));
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts the synchronisation on a real store, as the app does at launch. */
export async function launchSync({ data, now = NOW, permissionStatus = 'granted' } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const testStore = createTestStore(data);
  testStore.notifier.permissionStatus = permissionStatus;
  jest.spyOn(testStore.notifier, 'requestPermission');
  const sync = createNotificationSync(testStore.store, testStore.notifier, formatters);
  sync.subscribeToStore();
  await sync.refreshNotifications();
  await flushPromises();
  return { ...testStore, sync };
}
