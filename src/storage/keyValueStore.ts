/** Synchronous string storage. A write is atomic for one key and throws on failure. */
export interface KeyValueStore {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  /** Erases every key, including its bytes on disk. */
  clear: () => void;
}
