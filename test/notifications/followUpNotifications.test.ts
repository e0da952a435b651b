import {
  createNotifyingReminder,
  createPlan,
  filterByKind,
  getFireTimes,
  toDefaultFireTimes,
} from './support';
import { createSettings } from '../support/records';

const overdueReminder = createNotifyingReminder({ nextDue: '2027-03-01' });

function planFollowUps(data, now = '2027-03-07T12:00') {
  return filterByKind(createPlan({ reminders: [overdueReminder], ...data }, now), 'followUp');
}

it.each([
  ['2027-03-07T12:00', ['2027-03-08', '2027-03-15', '2027-03-22']],
  ['2027-01-01T12:00', ['2027-03-08', '2027-03-15', '2027-03-22']],
  ['2027-03-01T08:00', ['2027-03-08', '2027-03-15', '2027-03-22']],
  ['2027-03-08T08:59', ['2027-03-08', '2027-03-15', '2027-03-22']],
  ['2027-03-08T09:00', ['2027-03-15', '2027-03-22', '2027-03-29']],
  ['2029-03-01T12:00', ['2029-03-05', '2029-03-12', '2029-03-19']],
])('plans the next three for a reminder due 2027-03-01, at %s', (now, expectedDates) => {
  expect(getFireTimes(planFollowUps({}, now))).toEqual(toDefaultFireTimes(expectedDates));
});

it('fires at the default time, not at notifyTime', () => {
  const [followUp] = planFollowUps({ settings: createSettings({ defaultNotifyTime: '19:15' }) });

  expect(followUp.fireAt).toEqual(new Date('2027-03-08T19:15'));
});

it('names what will be overdue on each date', () => {
  const reminders = [
    createNotifyingReminder({ id: 'alarms', title: 'Test smoke alarms', nextDue: '2027-03-08' }),
    overdueReminder,
    createNotifyingReminder({ id: 'tyres', title: 'Rotate tyres', nextDue: '2027-03-21' }),
  ];

  expect(planFollowUps({ reminders }).map(({ body }) => body)).toEqual([
    'Clean gutters is overdue',
    'Clean gutters and 1 more are overdue',
    'Clean gutters and 2 more are overdue',
  ]);
});

it('ignores a reminder with notify off', () => {
  const reminder = createNotifyingReminder({ id: 'tyres', nextDue: '2027-02-20', notify: false });

  expect(planFollowUps({ reminders: [reminder, overdueReminder] })).toEqual(planFollowUps({}));
});

it('plans none if overdueFollowUpEnabled is false', () => {
  const settings = createSettings({ overdueFollowUpEnabled: false });

  expect(planFollowUps({ settings })).toEqual([]);
});
