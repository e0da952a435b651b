import { type AppData, appDataSchema, DATA_KEYS, FORMAT_VERSION } from '@/domain/appData';

import { readCommittedValue, writeAtomically } from './journal';
import type { KeyValueStore } from './keyValueStore';
import { FORMAT_VERSION_KEY } from './loadData';
import { serializeCollection } from './serializeCollection';

/** Replaces everything in storage with `data`, which the caller has validated, in one commit. */
export function saveAllData(storage: KeyValueStore, data: AppData): void {
  const values = new Map<string, string>(DATA_KEYS.map((key) => [key, JSON.stringify(data[key])]));
  writeAtomically(storage, values.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION)));
}

/**
 * Writes the collections that differ between `previousData` and `nextData` in one commit. Throws
 * before writing if a new or changed value would fail validation at the next load.
 */
export function saveChangedData(
  storage: KeyValueStore,
  previousData: AppData,
  nextData: AppData,
): void {
  // The first commit writes every key, so a key that is missing at load indicates corruption.
  if (readCommittedValue(storage, FORMAT_VERSION_KEY) === undefined) {
    appDataSchema.parse(nextData);
    saveAllData(storage, nextData);
    return;
  }

  const serializeValue = (key: keyof AppData) =>
    key === 'settings'
      ? JSON.stringify(appDataSchema.shape.settings.parse(nextData.settings))
      : serializeCollection(key, nextData[key], {
          records: previousData[key],
          readJson: () => readCommittedValue(storage, key),
        });
  const changedKeys = DATA_KEYS.filter((key) => nextData[key] !== previousData[key]);
  writeAtomically(storage, new Map(changedKeys.map((key) => [key, serializeValue(key)])));
}
