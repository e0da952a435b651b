import type { FileService, PickedFile } from '@/services/fileService';

/** An in-memory FileService. A file's URI is its name. */
export class FakeFiles implements FileService {
  readonly cachedFiles = new Map<string, string>();
  readonly sharedUris: string[] = [];
  isSharingAvailable = true;
  shouldFailWrite = false;
  /** The result of the picker. Null is a cancellation. */
  pickedFile: PickedFile | null = null;

  writeExportFile = (fileName: string, text: string) => {
    if (this.shouldFailWrite) throw new Error(`Write failed: fileName=${fileName}`);
    this.cachedFiles.set(fileName, text);
    return fileName;
  };

  shareFile = async (uri: string) => {
    if (!this.isSharingAvailable) throw new Error(`Sharing is unavailable: uri=${uri}`);
    this.sharedUris.push(uri);
  };

  pickFile = async () => this.pickedFile;

  deleteCachedFiles = () => this.cachedFiles.clear();

  /** Makes the picker return a cached copy of a file that contains `text`. */
  setPickedText(text: string, name = 'backup.json'): void {
    this.cachedFiles.set(name, text);
    const bytes = new TextEncoder().encode(text);
    this.pickedFile = {
      name,
      byteCount: bytes.length,
      readBytes: async () => bytes,
      deleteCopy: () => this.cachedFiles.delete(name),
    };
  }
}
