import type { AppData } from '@/domain/appData';
import { toIsoDate } from '@/domain/dates';
import type { KeyValueStore } from '@/storage/keyValueStore';
import { readRawValues } from '@/storage/loadData';
import { saveAllData } from '@/storage/saveData';

import { FakeStorage } from '../../test/fakes/storage';
import { generateData, LARGE_SCALE } from '../fixtures/generatedData';
import { createLongListsData } from '../fixtures/longListsData';
import { createLongTextData } from '../fixtures/longTextData';
import { createSampleData } from '../fixtures/sampleData';

const FIXTURES: Record<string, (today: string) => AppData> = {
  sample: createSampleData,
  longText: createLongTextData,
  longLists: createLongListsData,
  large: (today) => generateData(today, LARGE_SCALE),
};

function wrapWebStorage(webStorage: Storage): KeyValueStore {
  return {
    get: (key) => webStorage.getItem(key) ?? undefined,
    set: (key, value) => webStorage.setItem(key, value),
    remove: (key) => webStorage.removeItem(key),
    clear: () => webStorage.clear(),
  };
}

/** Only the preview without options uses localStorage, so no option overwrites that data. */
function selectStorage(fixtureName: string | null, failureMode: string | null): KeyValueStore {
  if (failureMode !== null) return new FakeStorage();
  if (fixtureName === null) return wrapWebStorage(localStorage);
  return fixtureName === 'sample' ? wrapWebStorage(sessionStorage) : new FakeStorage();
}

export function createPreviewStorage(
  fixtureName: string | null,
  failureMode: string | null,
): KeyValueStore {
  const storage = selectStorage(fixtureName, failureMode);
  const createFixture = FIXTURES[fixtureName ?? ''];
  if (createFixture && readRawValues(storage).size === 0) {
    const start = performance.now();
    saveAllData(storage, createFixture(toIsoDate(new Date())));
    // The screen benchmark subtracts this from the launch time.
    performance.measure('fixture', { start });
  }
  if (failureMode === 'corrupt') storage.set('reminders', '[{"title":"Clean gutt');
  if (failureMode === 'failing' && storage instanceof FakeStorage) storage.remainingWriteCount = 0;
  return storage;
}
