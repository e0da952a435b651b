import { randomUUID } from 'node:crypto';

import { type AppData, createEmptyData } from '@/domain/appData';
import { saveAllData } from '@/storage/saveData';
import { createAppStore } from '@/store/appStore';

import { FakeFiles } from '../fakes/files';
import { FakeNotifier } from '../fakes/notifier';
import { FakeStorage } from '../fakes/storage';

/** Returns fake store services whose storage holds `data`, or is empty if `data` is omitted. */
export function createFakeServices(data?: Partial<AppData>) {
  const storage = new FakeStorage();
  if (data) saveAllData(storage, { ...createEmptyData(), ...data });
  return { storage, notifier: new FakeNotifier(), files: new FakeFiles(), createId: randomUUID };
}

export function createTestStore(data?: Partial<AppData>) {
  const services = createFakeServices(data);
  const store = createAppStore(services);
  return { ...services, store, actions: store.actions, getData: () => store.getState().data };
}
