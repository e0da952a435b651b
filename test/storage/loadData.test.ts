import { loadData } from '@/storage/loadData';

import { FakeStorage } from '../fakes/storage';
import { createData, createReminder } from '../support/records';
import { createFakeServices } from '../support/testStore';

it('returns empty data for empty storage', () => {
  expect(loadData(new FakeStorage())).toEqual({ success: true, data: createData() });
});

it('returns the saved data', () => {
  const data = createData({ reminders: [createReminder()] });

  expect(loadData(createFakeServices(data).storage)).toEqual({ success: true, data });
});

it('fills a missing optional field with its default', () => {
  const { storage } = createFakeServices({
    reminders: [createReminder({ advanceNoticeDays: undefined })],
  });

  expect(loadData(storage).data.reminders[0].advanceNoticeDays).toBeNull();
});

it.each([
  ['truncated JSON', '[{"id":'],
  ['a value that is not an array', '{}'],
  ['an invalid date', JSON.stringify([createReminder({ nextDue: '2027-02-30' })])],
])('reports %s as invalid data', (_description, json) => {
  const { storage } = createFakeServices({});
  storage.set('reminders', json);

  expect(loadData(storage)).toEqual({ success: false, error: 'invalidData' });
});

it('reports a missing collection as invalid data', () => {
  const { storage } = createFakeServices({});
  storage.remove('reminders');

  expect(loadData(storage)).toEqual({ success: false, error: 'invalidData' });
});

it('reports a newer format version', () => {
  const { storage } = createFakeServices({});
  storage.set('formatVersion', '2');

  expect(loadData(storage)).toEqual({ success: false, error: 'newerFormat' });
});
