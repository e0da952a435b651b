import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { FileService } from '@/services/fileService';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache subdirectory into which expo-document-picker copies files on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFiles: FileService = {
  writeExportFile: (fileName, text) => {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(text);
    return file.uri;
  },

  shareFile: async (uri) => {
    if (!(await isAvailableAsync())) throw new Error(`Sharing is unavailable: uri=${uri}`);
    await shareAsync(uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  pickFile: async () => {
    // Providers mislabel JSON, so a narrower type would hide valid exports.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    return {
      name: asset.name,
      // An Android provider can omit `asset.size`.
      byteCount: cachedCopy.size,
      readBytes: () => cachedCopy.bytes(),
      deleteCopy: () => deleteIfExists(cachedCopy),
    };
  },

  deleteCachedFiles: () => {
    deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
  },
};
