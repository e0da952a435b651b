import { type AppData, createEmptyData } from '@/domain/appData';
import { createFailure, parseExportFile, type ParseResult } from '@/domain/exportFile';
import { MAX_FILE_BYTES } from '@/domain/exportFormat';
import type { PickedFile } from '@/services/fileService';
import { saveAllData } from '@/storage/saveData';

import type { ActionContext } from './actionContext';
import { createExportAction } from './dataExport';

export type PickedExport = ParseResult & { fileName: string };

async function readPickedFile(file: PickedFile): Promise<ParseResult> {
  try {
    if (file.byteCount > MAX_FILE_BYTES) return createFailure({ code: 'tooLarge' });
    return parseExportFile(await file.readBytes());
  } finally {
    file.deleteCopy();
  }
}

export function createDataActions(context: ActionContext) {
  const { store, storage, files, notifier } = context;
  const replaceState = (data: AppData) =>
    store.setState({ data, loadError: null, undoOffer: null });

  return {
    exportData: createExportAction(context),

    /** Opens the file picker and validates the chosen file. Resolves to null if it is cancelled. */
    pickExportFile: async (): Promise<PickedExport | null> => {
      try {
        const file = await files.pickFile();
        return file && { ...(await readPickedFile(file)), fileName: file.name };
      } catch {
        return { ...createFailure({ code: 'unreadable' }), fileName: '' };
      }
    },

    /** Replaces all data with the `data` of a parsed export file, in one commit. */
    restoreData: (data: AppData) => {
      saveAllData(storage, data);
      replaceState(data);
    },

    deleteAllData: () => {
      // The files go first, so that a failure leaves the records in place for another attempt.
      files.deleteCachedFiles();
      storage.clear();
      replaceState(createEmptyData());
      notifier.cancelAll().catch(() => {
        // The next reconciliation cancels each notification that has no record.
      });
    },
  };
}
