import { type AppData, FORMAT_VERSION } from './appData';
import { toIsoDate } from './dates';
import { APP_ID, MAX_FILE_BYTES, parseJson } from './exportFormat';

export interface ExportFile {
  name: string;
  text: string;
}

/** The JSON has no indentation, which would count towards the size limit of a restore. */
function serializeFile(values: object, now: Date): string {
  const header = { app: APP_ID, formatVersion: FORMAT_VERSION, exportedAt: now.toISOString() };
  return JSON.stringify({ ...header, ...values });
}

export function createExportFile(data: AppData, now: Date): ExportFile {
  return { name: `${APP_ID}-${toIsoDate(now)}.json`, text: serializeFile(data, now) };
}

/**
 * Puts unvalidated stored values in the layout of an export, so that the file restores once it is
 * repaired. A value that is not JSON is kept as a string.
 */
export function createRawExportFile(rawValues: ReadonlyMap<string, string>, now: Date): ExportFile {
  const entries = Array.from(rawValues, ([key, text]) => [key, parseJson(text) ?? text] as const);
  return {
    name: `${APP_ID}-raw-${toIsoDate(now)}.json`,
    text: serializeFile(Object.fromEntries(entries), now),
  };
}

export function exceedsSizeLimit({ text }: ExportFile): boolean {
  return new TextEncoder().encode(text).length > MAX_FILE_BYTES;
}
