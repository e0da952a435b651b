import { appDataSchema, type CollectionName } from '@/domain/appData';

interface StoredCollection {
  records: readonly unknown[];
  readJson: () => string | undefined;
}

function countUnchangedPrefix(
  previousRecords: readonly unknown[],
  records: readonly unknown[],
): number {
  const maxCount = Math.min(previousRecords.length, records.length);
  let count = 0;
  while (count < maxCount && previousRecords[count] === records[count]) count += 1;
  return count;
}

/** Returns the JSON of `records`. Throws if a new or changed one would fail validation at load. */
export function serializeCollection(
  name: CollectionName,
  records: readonly unknown[],
  stored: StoredCollection,
): string {
  const prefixLength = countUnchangedPrefix(stored.records, records);
  const storedSuffix = new Set(stored.records.slice(prefixLength));
  const suffix = records.slice(prefixLength);
  appDataSchema.shape[name].parse(suffix.filter((record) => !storedSuffix.has(record)));

  // Most saves append to a long history, whose stored JSON is extended instead of rebuilt.
  const isAppend = prefixLength > 0 && storedSuffix.size === 0 && suffix.length > 0;
  const storedJson = isAppend ? stored.readJson() : undefined;
  if (!storedJson?.endsWith('}]')) return JSON.stringify(records);
  return [storedJson.slice(0, -1), JSON.stringify(suffix).slice(1)].join(',');
}
