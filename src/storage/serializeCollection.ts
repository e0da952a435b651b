import { appDataSchema, type CollectionName } from '@/domain/appData';

type Records = readonly unknown[];

/** A longer range costs more to find in the stored JSON than it saves. */
const MAX_REPLACED_RECORD_COUNT = 10;

interface StoredCollection {
  records: Records;
  readJson: () => string | undefined;
}

/** Returns the range in which the arrays differ, plus one common record on each side if it exists. */
function findChangedRange(previous: Records, next: Records) {
  const maxLength = Math.min(previous.length, next.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && previous[prefixLength] === next[prefixLength])
    prefixLength += 1;

  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (
    previousEnd > prefixLength &&
    nextEnd > prefixLength &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd -= 1;
    nextEnd -= 1;
  }

  const start = Math.max(prefixLength - 1, 0);
  return {
    previousRange: previous.slice(start, previousEnd + 1),
    nextRange: next.slice(start, nextEnd + 1),
  };
}

/**
 * Returns `json` with one range of records replaced, or undefined if `json` lacks that range.
 * Text in a record cannot match a range, because JSON escapes the quotes inside a string.
 */
function replaceRange(
  json: string,
  previousRange: Records,
  nextRange: Records,
): string | undefined {
  const previousText = JSON.stringify(previousRange).slice(1, -1);
  const nextText = JSON.stringify(nextRange).slice(1, -1);
  const offset = json.lastIndexOf(previousText);
  if (offset === -1 || previousText === '' || nextText === '') return undefined;
  return [json.slice(0, offset), nextText, json.slice(offset + previousText.length)].join('');
}

/**
 * Returns the JSON of `records`, reusing the stored JSON around a small change. Throws if a new or
 * changed record would fail validation at load.
 */
export function serializeCollection(
  name: CollectionName,
  records: Records,
  stored: StoredCollection,
): string {
  const { previousRange, nextRange } = findChangedRange(stored.records, records);
  const previousRecords = new Set(previousRange);
  appDataSchema.shape[name].parse(nextRange.filter((record) => !previousRecords.has(record)));

  if (previousRange.length > MAX_REPLACED_RECORD_COUNT) return JSON.stringify(records);
  return replaceRange(stored.readJson() ?? '', previousRange, nextRange) ?? JSON.stringify(records);
}
