import { loadData } from '@/storage/loadData';
import { createAppStore } from '@/store/appStore';

import { createReminder } from '../support/records';
import { createFakeServices, createTestStore } from '../support/testStore';

it('writes loadable data in the first commit', () => {
  const { actions, storage, getData } = createTestStore();

  actions.addPerson('Sam');

  expect(loadData(storage)).toEqual({ success: true, data: getData() });
});

it('writes only the changed collection', () => {
  const { actions, storage } = createTestStore({ reminders: [createReminder()] });
  jest.spyOn(storage, 'set');

  actions.addPerson('Sam');

  expect(storage.set.mock.calls.map(([key]) => key)).toEqual(['people']);
});

it('leaves the state unchanged if a write fails', () => {
  const { actions, storage, getData } = createTestStore({ reminders: [createReminder()] });
  const previousData = getData();
  storage.remainingWriteCount = 0;

  expect(() => actions.deleteReminder('gutters')).toThrow('Write failed');
  expect(getData()).toBe(previousData);
});

it('rejects a record that would fail validation at load', () => {
  const { actions, storage } = createTestStore({ reminders: [createReminder()] });

  expect(() => actions.postponeReminder('gutters', '10000-01-01')).toThrow('nextDue');
  expect(loadData(storage).success).toBe(true);
});

it('rejects to overwrite unreadable data', () => {
  const services = createFakeServices({});
  services.storage.set('people', '[{"name":');

  expect(() => createAppStore(services).actions.addPerson('Sam')).toThrow('loadError=invalidData');
  expect(services.storage.get('people')).toBe('[{"name":');
});
