import {
  createNotifyingIou,
  createNotifyingReminder,
  createReminderInput,
  createRemindersDueOn,
  filterByKind,
  flushPromises,
  getDateRange,
  getFireTimes,
  launchSync,
  toDefaultFireTimes,
} from './support';
import { createIouInput, createPeople } from '../support/records';

async function getDueFireTimes(notifier) {
  return getFireTimes(filterByKind(await notifier.listPending(), 'due'));
}

function launchWithReminder(options = {}) {
  return launchSync({ data: { reminders: [createNotifyingReminder()] }, ...options });
}

it('keeps days +1 to +60 after a reminder for day +1 is added to 70 others', async () => {
  const reminders = createRemindersDueOn(getDateRange(2, 71));
  const { actions, notifier } = await launchSync({ data: { reminders } });

  actions.addReminder(createReminderInput({ nextDue: '2027-03-11' }));
  await flushPromises();

  expect(await getDueFireTimes(notifier)).toEqual(toDefaultFireTimes(getDateRange(1, 60)));
});

it('moves the notification from 25 March to 19 April after a completion on 20 March', async () => {
  const { actions, notifier } = await launchWithReminder({ now: '2027-03-20T15:00' });

  actions.addCompletion('gutters', { doneOn: '2027-03-20', note: '' });
  await flushPromises();

  expect(await getDueFireTimes(notifier)).toEqual(toDefaultFireTimes(['2027-04-19']));
});

it('cancels every notification of a deleted reminder', async () => {
  const { actions, notifier } = await launchWithReminder();

  actions.deleteReminder('gutters');
  await flushPromises();

  expect(await notifier.listPending()).toEqual([]);
});

it('clears notificationId when notify is turned off', async () => {
  const { actions, getData } = await launchWithReminder();

  actions.updateReminder('gutters', createReminderInput({ notify: false }));
  await flushPromises();

  expect(getData().reminders[0].notificationId).toBeNull();
});

it.each([
  ['updateIou', ['loan', createIouInput(createNotifyingIou({ amount: 30 }))], 'A owes you $30.00'],
  ['addRepayment', ['loan', { amount: 5, date: '2027-03-05', note: '' }], 'A owes you $15.00'],
  ['renamePerson', ['a', 'Sam'], 'Sam owes you $20.00'],
])('updates an IOU notification after %s', async (actionName, actionArguments, expectedTitle) => {
  const { actions, notifier } = await launchSync({
    data: { people: createPeople('A'), ious: [createNotifyingIou()] },
  });

  actions[actionName](...actionArguments);
  await flushPromises();

  expect(notifier.pending.get('iou:loan').title).toBe(expectedTitle);
});

it('does not reconcile after a change that the plan does not read', async () => {
  const { actions, notifier } = await launchWithReminder();
  jest.spyOn(notifier, 'listPending');

  actions.addCategory({ name: 'Home', icon: 'home', color: 'amber' });
  await flushPromises();

  expect(notifier.listPending).not.toHaveBeenCalled();
});

it('returns from a save before it calls the notifier', async () => {
  const { actions, notifier } = await launchSync();
  jest.spyOn(notifier, 'listPending');

  actions.addReminder(createReminderInput());

  expect(notifier.listPending).not.toHaveBeenCalled();
});

it('extends the 60 due notifications on a refresh after time has passed', async () => {
  const reminders = createRemindersDueOn(getDateRange(1, 70));
  const { sync, notifier } = await launchSync({ data: { reminders } });
  jest.setSystemTime(new Date('2027-03-15T15:00'));

  await sync.refreshNotifications();

  expect(await getDueFireTimes(notifier)).toEqual(toDefaultFireTimes(getDateRange(6, 65)));
});

it('reconciles when the date changes', async () => {
  const { store, notifier } = await launchWithReminder();
  jest.setSystemTime(new Date('2027-03-26T00:00'));

  store.setState({ today: '2027-03-26' });
  await flushPromises();

  expect(await getDueFireTimes(notifier)).toEqual([]);
});

it('schedules rejected notifications once permission is granted', async () => {
  const { actions, notifier } = await launchSync({ permissionStatus: 'denied' });
  notifier.shouldFail = true;
  actions.addReminder(createReminderInput());
  await flushPromises();
  notifier.shouldFail = false;
  notifier.permissionStatus = 'granted';

  await actions.refreshPermissionStatus();
  await flushPromises();

  expect(await getDueFireTimes(notifier)).toEqual(toDefaultFireTimes(['2027-03-25']));
});
