export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileService {
  /** Writes `text` to the cache directory and returns the file's URI. */
  writeExportFile: (fileName: string, text: string) => string;
  /** Opens the share sheet. Rejects if sharing is unavailable. */
  shareFile: (uri: string) => Promise<void>;
  /** Resolves to null if the picker is cancelled. */
  pickFile: () => Promise<PickedFile | null>;
  deleteCachedFiles: () => void;
}
