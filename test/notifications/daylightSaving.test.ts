/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @timezone Europe/Berlin
 */
import {
  createNotifyingReminder,
  createPlan,
  filterByKind,
  flushPromises,
  launchSync,
} from './support';

it('fires at 09:00 local time on the day that daylight saving starts', async () => {
  const reminder = createNotifyingReminder({ intervalCount: 1, nextDue: '2027-03-27' });
  const { actions, notifier } = await launchSync({
    data: { reminders: [reminder] },
    now: '2027-03-27T12:00',
  });

  actions.addCompletion('gutters', { doneOn: '2027-03-27', note: '' });
  await flushPromises();

  expect(notifier.pending.get('due:gutters').fireAt).toEqual(new Date('2027-03-28T07:00Z'));
});

it('fires an hour later if daylight saving skips notifyTime', () => {
  const reminder = createNotifyingReminder({ nextDue: '2027-03-28', notifyTime: '02:30' });

  const [notification] = createPlan({ reminders: [reminder] }, '2027-03-28T03:10');

  expect(notification.fireAt).toEqual(new Date('2027-03-28T03:30+02:00'));
});

it('does not fire again in the repeated hour when daylight saving ends', () => {
  const reminder = createNotifyingReminder({ nextDue: '2027-10-31', notifyTime: '02:30' });

  const plan = createPlan({ reminders: [reminder] }, '2027-10-31T02:10+01:00');

  expect(filterByKind(plan, 'due')).toEqual([]);
});
