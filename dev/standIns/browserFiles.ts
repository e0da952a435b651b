import type { FileService, PickedFile } from '@/services/fileService';

const fileNamesByUri = new Map<string, string>();

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    // A browser reads the original file and makes no copy.
    deleteCopy: () => undefined,
  };
}

/** Exports through a browser download and picks through a file input. */
export const browserFiles: FileService = {
  writeExportFile: (fileName, text) => {
    const uri = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    fileNamesByUri.set(uri, fileName);
    return uri;
  },

  shareFile: (uri) => {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileNamesByUri.get(uri) ?? '';
    link.click();
    return Promise.resolve();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? createPickedFile(file) : null);
      };
      input.click();
    }),

  deleteCachedFiles: () => {
    for (const uri of fileNamesByUri.keys()) URL.revokeObjectURL(uri);
    fileNamesByUri.clear();
  },
};
