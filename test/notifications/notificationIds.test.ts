import { createNotificationId, parseNotificationId } from '@/notifications/notificationIds';

it.each([
  ['due', 'gutters', { reminderId: 'gutters' }],
  ['due', 'imported:1', { reminderId: 'imported:1' }],
  ['advanceNotice', 'gutters', { reminderId: 'gutters' }],
  ['iou', 'loan', { iouId: 'loan' }],
  ['followUp', '2027-03-08', {}],
])('parses the id created from kind=%s and key=%s', (kind, key, expectedResult) => {
  expect(parseNotificationId(createNotificationId(kind, key))).toEqual(expectedResult);
});

it('finds no record in an id of an unknown format', () => {
  expect(parseNotificationId('unknown')).toEqual({});
});
