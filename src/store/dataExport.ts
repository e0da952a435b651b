import { DATA_KEYS } from '@/domain/appData';
import {
  createExportFile,
  createRawExportFile,
  exceedsSizeLimit,
  type ExportFile,
} from '@/domain/exportSerialization';
import type { KeyValueStore } from '@/storage/keyValueStore';
import { readRawValues } from '@/storage/loadData';

import type { ActionContext } from './actionContext';

/** `tooLarge` means that the file was written and offered, but exceeds the limit of a restore. */
type ExportError = 'writeFailed' | 'shareFailed' | 'tooLarge';

type WrittenFile = ExportFile & { uri: string };

/** A damaged journal can list a key that has no backup. That key's own value is then exported. */
function readRecoverableValues(storage: KeyValueStore): Map<string, string> {
  const rawValues = readRawValues(storage);
  for (const key of DATA_KEYS) {
    const value = rawValues.get(key) ?? storage.get(key);
    if (value !== undefined) rawValues.set(key, value);
  }
  return rawValues;
}

function writeExportFile({ store, storage, files }: ActionContext, now: Date): WrittenFile {
  const { data, loadError } = store.getState();
  const settings = { ...data.settings, lastExportedAt: now.toISOString() };
  const file = loadError
    ? createRawExportFile(readRecoverableValues(storage), now)
    : createExportFile({ ...data, settings }, now);
  return { ...file, uri: files.writeExportFile(file.name, file.text) };
}

function storeExportTime({ getData, commitChanges }: ActionContext, now: Date): void {
  try {
    commitChanges({ settings: { ...getData().settings, lastExportedAt: now.toISOString() } });
  } catch {
    // The export succeeded, although storage is failing or its data is unreadable.
  }
}

async function exportData(context: ActionContext): Promise<ExportError | null> {
  const now = new Date();
  let file: WrittenFile;
  try {
    file = writeExportFile(context, now);
  } catch {
    return 'writeFailed';
  }
  try {
    await context.files.shareFile(file.uri);
  } catch {
    return 'shareFailed';
  }
  storeExportTime(context, now);
  return exceedsSizeLimit(file) ? 'tooLarge' : null;
}

/** The action exports the data, or the raw stored values if they are unreadable. It never rejects. */
export function createExportAction(context: ActionContext) {
  let isExporting = false;

  return async (): Promise<ExportError | null> => {
    // A second share sheet cannot open while one is showing.
    if (isExporting) return null;
    isExporting = true;
    try {
      return await exportData(context);
    } finally {
      isExporting = false;
    }
  };
}
