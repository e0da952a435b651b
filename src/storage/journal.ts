import type { KeyValueStore } from './keyValueStore';

/** Lists the keys of an unfinished commit. While it exists, their backups are the valid values. */
const JOURNAL_KEY = 'journal';

function getBackupKey(key: string): string {
  return `${JOURNAL_KEY}.${key}`;
}

function getJournaledKeys(storage: KeyValueStore): string[] {
  return storage.get(JOURNAL_KEY)?.split(',') ?? [];
}

function copyValue(storage: KeyValueStore, sourceKey: string, targetKey: string): void {
  const value = storage.get(sourceKey);
  if (value === undefined) storage.remove(targetKey);
  else storage.set(targetKey, value);
}

function rollBackJournal(storage: KeyValueStore): void {
  const keys = getJournaledKeys(storage);
  if (keys.length === 0) return;
  for (const key of keys) copyValue(storage, getBackupKey(key), key);
  storage.remove(JOURNAL_KEY);
  removeBackups(storage, keys);
}

function removeBackups(storage: KeyValueStore, keys: readonly string[]): void {
  for (const key of keys) storage.remove(getBackupKey(key));
}

function cleanUpCommit(storage: KeyValueStore, keys: readonly string[]): void {
  try {
    rollBackJournal(storage);
    removeBackups(storage, keys);
  } catch {
    // The result of the commit is unaffected: reads follow a remaining journal, the next commit
    // rolls it back, and a backup without a journal is never read.
  }
}

/** Returns the value of `key` as of the last finished commit. Never writes. */
export function readCommittedValue(storage: KeyValueStore, key: string): string | undefined {
  return storage.get(getJournaledKeys(storage).includes(key) ? getBackupKey(key) : key);
}

/** Writes all of `values` or none, also if a write throws or the process exits between writes. */
export function writeAtomically(storage: KeyValueStore, values: ReadonlyMap<string, string>): void {
  rollBackJournal(storage);
  const writeValues = () => values.forEach((value, key) => storage.set(key, value));
  if (values.size <= 1) {
    writeValues();
    return;
  }

  const keys = [...values.keys()];
  try {
    for (const key of keys) copyValue(storage, key, getBackupKey(key));
    storage.set(JOURNAL_KEY, keys.join(','));
    writeValues();
    storage.remove(JOURNAL_KEY);
  } finally {
    cleanUpCommit(storage, keys);
  }
}
