import { z } from 'zod';

import { type AppData, appDataSchema, FORMAT_VERSION } from './appData';
import { deriveLastDoneDates } from './completions';
import { addRecordName, convertSchemaError, type ExportFileError } from './exportErrors';
import { APP_ID, MAX_FILE_BYTES, parseJson } from './exportFormat';
import { findIntegrityError } from './integrity';
import { dateTimeSchema } from './schemas/fields';
import { settingsSchema } from './schemas/settings';

/** Recognises part of an export whatever its key order. An empty file counts as one. */
const PARTIAL_EXPORT = /^\s*$|"(tallymate|defaultNotifyTime|shoutGroups|musts)"/;

const headerSchema = z.object({
  app: z.literal(APP_ID),
  formatVersion: z.int().positive().nullable().catch(null),
  // The date is only displayed, so a file without a valid one still restores.
  exportedAt: dateTimeSchema.nullable().catch(null),
});
const dataSchema = appDataSchema.extend({ settings: settingsSchema.prefault({}) });

export type ParseResult =
  | { success: true; data: AppData; exportedAt: string | null }
  | { success: false; error: ExportFileError };

/** Returns undefined if `bytes` is not UTF-8. Drops a byte order mark. */
function decodeText(bytes: Uint8Array): string | undefined {
  try {
    // With `stream`, a file that is truncated inside a character fails as JSON, not as UTF-8.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return undefined;
  }
}

export function createFailure(error: ExportFileError): ParseResult {
  return { success: false, error };
}

function parseFileObject(file: unknown): ParseResult {
  const header = headerSchema.safeParse(file).data;
  if (!header) return createFailure({ code: 'notTallymate' });
  if (header.formatVersion === null) return createFailure({ code: 'damaged' });
  if (header.formatVersion > FORMAT_VERSION) return createFailure({ code: 'newerFormat' });

  const { data, error } = dataSchema.safeParse(file);
  if (error) return createFailure(convertSchemaError(file, error));
  const integrityError = findIntegrityError(data);
  if (integrityError) return createFailure(addRecordName(data, integrityError));
  // A file can omit lastDoneAt, or contradict its own completions.
  const reminders = deriveLastDoneDates(data);
  return { success: true, data: { ...data, reminders }, exportedAt: header.exportedAt };
}

/** Validates a whole export file and returns its data or its first error. Never throws. */
export function parseExportFile(bytes: Uint8Array): ParseResult {
  if (bytes.length > MAX_FILE_BYTES) return createFailure({ code: 'tooLarge' });
  const text = decodeText(bytes);
  if (text === undefined) return createFailure({ code: 'notUtf8' });
  const file = parseJson(text);
  if (file !== undefined) return parseFileObject(file);
  return createFailure({ code: PARTIAL_EXPORT.test(text) ? 'damaged' : 'notTallymate' });
}
