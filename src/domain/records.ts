export interface Identified {
  id: string;
}

export function findRecord<T extends Identified>(
  records: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return records.find((record) => record.id === id);
}

const indexesByCollection = new WeakMap<readonly Identified[], Map<unknown, number>>();

/** Like findRecord, for repeated lookups in one immutable collection. */
export function findIndexedRecord<T extends Identified>(
  records: readonly T[],
  id: string | null | undefined,
): T | undefined {
  let indexesById = indexesByCollection.get(records);
  if (!indexesById) {
    indexesById = new Map(records.map((record, index) => [record.id, index]));
    indexesByCollection.set(records, indexesById);
  }
  const index = indexesById.get(id);
  return index === undefined ? undefined : records[index];
}

export function getRecord<T extends Identified>(records: readonly T[], id: string): T {
  const record = findRecord(records, id);
  if (!record) throw new Error(`Record not found: id=${id}`);
  return record;
}

/** Replaces the record that has the id of `replacement`, at the same index. */
export function replaceRecord<T extends Identified>(records: readonly T[], replacement: T): T[] {
  const index = records.findIndex((record) => record.id === replacement.id);
  const nextRecords = records.slice();
  if (index !== -1) nextRecords[index] = replacement;
  return nextRecords;
}

export function removeRecord<T extends Identified>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}

export function groupRecords<T, Key>(
  records: readonly T[],
  getKey: (record: T) => Key,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  records.forEach((record) => {
    const key = getKey(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  });
  return groups;
}
