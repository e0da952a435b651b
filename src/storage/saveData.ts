import {
  type AppData,
  appDataSchema,
  COLLECTION_NAMES,
  DATA_KEYS,
  FORMAT_VERSION,
} from '@/domain/appData';

import { readCommittedValue, writeAtomically } from './journal';
import type { KeyValueStore } from './keyValueStore';
import { FORMAT_VERSION_KEY } from './loadData';

function serializeValues(data: AppData, keys: readonly (keyof AppData)[]): Map<string, string> {
  return new Map(keys.map((key) => [key, JSON.stringify(data[key])]));
}

/** Throws if a new or changed record would fail validation at the next load. */
function validateChangedRecords(previousData: AppData, nextData: AppData): void {
  for (const name of COLLECTION_NAMES) {
    if (nextData[name] === previousData[name]) continue;
    const previousRecords = new Set<unknown>(previousData[name]);
    appDataSchema.shape[name].parse(
      nextData[name].filter((record) => !previousRecords.has(record)),
    );
  }
  appDataSchema.shape.settings.parse(nextData.settings);
}

/** Replaces everything in storage with `data`, which the caller has validated, in one commit. */
export function saveAllData(storage: KeyValueStore, data: AppData): void {
  const values = serializeValues(data, DATA_KEYS).set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  writeAtomically(storage, values);
}

/** Writes the collections that differ between `previousData` and `nextData` in one commit. */
export function saveChangedData(
  storage: KeyValueStore,
  previousData: AppData,
  nextData: AppData,
): void {
  validateChangedRecords(previousData, nextData);
  // The first commit writes every key, so a key that is missing at load indicates corruption.
  if (readCommittedValue(storage, FORMAT_VERSION_KEY) === undefined) {
    saveAllData(storage, nextData);
    return;
  }
  const changedKeys = DATA_KEYS.filter((key) => nextData[key] !== previousData[key]);
  writeAtomically(storage, serializeValues(nextData, changedKeys));
}
