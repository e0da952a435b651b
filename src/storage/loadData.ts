import {
  type AppData,
  appDataSchema,
  createEmptyData,
  DATA_KEYS,
  FORMAT_VERSION,
} from '@/domain/appData';

import { readCommittedValue } from './journal';
import type { KeyValueStore } from './keyValueStore';

export const FORMAT_VERSION_KEY = 'formatVersion';

export type LoadError = 'invalidData' | 'newerFormat';

type LoadResult = { success: true; data: AppData } | { success: false; error: LoadError };

/** Returns the unparsed value of each stored key. */
export function readRawValues(storage: KeyValueStore): Map<string, string> {
  const rawValues = new Map<string, string>();
  for (const key of [FORMAT_VERSION_KEY, ...DATA_KEYS]) {
    const value = readCommittedValue(storage, key);
    if (value !== undefined) rawValues.set(key, value);
  }
  return rawValues;
}

/** Reads and validates all stored data. Never writes, so invalid data stays recoverable. */
export function loadData(storage: KeyValueStore): LoadResult {
  try {
    const rawValues = readRawValues(storage);
    if (rawValues.size === 0) return { success: true, data: createEmptyData() };
    if (Number(rawValues.get(FORMAT_VERSION_KEY)) > FORMAT_VERSION) {
      return { success: false, error: 'newerFormat' };
    }
    const entries = Array.from(rawValues, ([key, json]): [string, unknown] => [
      key,
      JSON.parse(json),
    ]);
    return { success: true, data: appDataSchema.parse(Object.fromEntries(entries)) };
  } catch {
    return { success: false, error: 'invalidData' };
  }
}
