export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the app's cached copy. The file that the owner picked is unaffected. */
  deleteCopy: () => void;
}

export interface FileService {
  /** Writes `text` to the cache directory and returns the file's URI. */
  writeExportFile: (fileName: string, text: string) => string;
  /** Opens the share sheet. Rejects if sharing is unavailable, and resolves also if cancelled. */
  shareFile: (uri: string) => Promise<void>;
  /** Resolves to null if the picker is cancelled. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes every cached export and every cached copy of a picked file. */
  deleteCachedFiles: () => void;
}
