import { findRecord, type Identified } from './records';

export interface FilterRules<Item, Filter> {
  getDefaultFilter: (records: readonly Item[]) => Filter;
  matchesFilter: (record: Item, filter: Filter) => boolean;
  /** Returns the replacement for a `filter` that hides `savedRecord`. */
  getFilterAfterSave: (filter: Filter, savedRecord: Item, previousRecord?: Item) => Filter;
}

/**
 * Returns the one new record, else the one changed record, else the one that has left the list.
 * A restore has many of each, and returns none.
 */
function findSavedRecord<Item extends Identified>(
  previousRecords: readonly Item[],
  records: readonly Item[],
  isListed: (record: Item | undefined) => boolean,
): Item | undefined {
  const previousById = new Map(previousRecords.map((record) => [record.id, record]));
  const changedRecords = records.filter((record) => record !== previousById.get(record.id));
  // Saving a reminder can also change the notificationId of another one.
  const newRecords = changedRecords.filter((record) => !previousById.has(record.id));
  if (newRecords.length === 1) return newRecords[0];
  if (changedRecords.length === 1) return changedRecords[0];
  if (changedRecords.length === records.length) return undefined;

  const unlistedRecords = changedRecords.filter(
    (record) => isListed(previousById.get(record.id)) && !isListed(record),
  );
  return unlistedRecords.length === 1 ? unlistedRecords[0] : undefined;
}

/**
 * Returns `filter`, unless a save has hidden a new or listed record. Returns the default filter if
 * the collection was emptied or replaced.
 */
export function adjustFilter<Item extends Identified, Filter>(
  rules: FilterRules<Item, Filter>,
  filter: Filter,
  previousRecords: readonly Item[],
  records: readonly Item[],
): Filter {
  const isListed = (record: Item | undefined) =>
    record !== undefined && rules.matchesFilter(record, filter);
  const savedRecord = findSavedRecord(previousRecords, records, isListed);
  if (!savedRecord) {
    const previousSet = new Set(previousRecords);
    const hasUnchangedRecord = records.some((record) => previousSet.has(record));
    return hasUnchangedRecord ? filter : rules.getDefaultFilter(records);
  }
  if (isListed(savedRecord)) return filter;

  const previousRecord = findRecord(previousRecords, savedRecord.id);
  if (previousRecord && !isListed(previousRecord)) return filter;
  return rules.getFilterAfterSave(filter, savedRecord, previousRecord);
}
