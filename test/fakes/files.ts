import type { FileService, PickedFile } from '@/services/fileService';

/** An in-memory FileService. A file's URI is its name. */
export class FakeFiles implements FileService {
  readonly cachedFiles = new Map<string, string>();
  readonly sharedUris: string[] = [];
  isSharingAvailable = true;
  pickedFile: PickedFile | null = null;

  writeExportFile = (fileName: string, text: string) => {
    this.cachedFiles.set(fileName, text);
    return fileName;
  };

  shareFile = async (uri: string) => {
    if (!this.isSharingAvailable) throw new Error(`Sharing is unavailable: uri=${uri}`);
    this.sharedUris.push(uri);
  };

  pickFile = async () => this.pickedFile;

  deleteCachedFiles = () => this.cachedFiles.clear();
}
