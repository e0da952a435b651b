import type { z } from 'zod';

import { COLLECTION_NAMES, type CollectionName } from './appData';
import type { IntegrityError } from './integrity';
import { MAX_TITLE_LENGTH } from './schemas/fields';

export interface RecordError extends Omit<IntegrityError, 'code'> {
  code: IntegrityError['code'] | 'invalidValue' | 'textTooLong';
  /** The title or name of the record, or else of its parent. */
  recordName: string | null;
  maxLength?: number;
}

/** The reason that a file cannot be restored. */
export type ExportFileError =
  | { code: 'unreadable' | 'tooLarge' | 'notUtf8' | 'notTallymate' | 'damaged' | 'newerFormat' }
  | { code: 'missingCollection'; collection: CollectionName }
  | { code: 'invalidSetting'; field: string }
  | RecordError;

const NAME_FIELDS = ['title', 'name', 'item'];

const PARENTS: Partial<Record<CollectionName, { collection: CollectionName; field: string }>> = {
  completions: { collection: 'reminders', field: 'reminderId' },
  shouts: { collection: 'shoutGroups', field: 'groupId' },
  turnEvents: { collection: 'rotations', field: 'rotationId' },
  ious: { collection: 'people', field: 'personId' },
  repayments: { collection: 'ious', field: 'iouId' },
};

function getProperty(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

function getRecords(file: unknown, collection: CollectionName): unknown[] {
  const records = getProperty(file, collection);
  return Array.isArray(records) ? records : [];
}

/** `file` has failed validation, so any part of it can have any type. */
function findRecordName(file: unknown, collection: CollectionName, record: unknown): string | null {
  for (const field of NAME_FIELDS) {
    const name = getProperty(record, field);
    if (typeof name === 'string' && name.trim() !== '')
      return name.trim().slice(0, MAX_TITLE_LENGTH);
  }
  const parent = PARENTS[collection];
  if (!parent) return null;
  const parentRecord = getRecords(file, parent.collection).find(
    (candidate) => getProperty(candidate, 'id') === getProperty(record, parent.field),
  );
  return findRecordName(file, parent.collection, parentRecord);
}

export function addRecordName(file: unknown, error: Omit<RecordError, 'recordName'>): RecordError {
  const record = getRecords(file, error.collection)[error.index];
  return { ...error, recordName: findRecordName(file, error.collection, record) };
}

/** Converts the first issue that the data schema found in `file`. */
export function convertSchemaError(
  file: unknown,
  { issues: [issue] }: z.ZodError,
): ExportFileError {
  const [dataKey, indexOrSetting, field = 'id'] = issue?.path ?? [];
  const collection = COLLECTION_NAMES.find((name) => name === dataKey);
  if (!collection) return { code: 'invalidSetting', field: String(indexOrSetting ?? dataKey) };
  if (typeof indexOrSetting !== 'number') return { code: 'missingCollection', collection };

  const location = { collection, index: indexOrSetting, field: String(field) };
  if (issue?.code === 'too_big' && issue.origin === 'string') {
    const maxLength = Number(issue.maximum);
    return addRecordName(file, { ...location, code: 'textTooLong', maxLength });
  }
  return addRecordName(file, { ...location, code: 'invalidValue' });
}
