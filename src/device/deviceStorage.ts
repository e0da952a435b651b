import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '@/storage/keyValueStore';

/** At least the size that clearAll truncates the file to, which is one memory page. */
const OVERWRITE_BYTE_COUNT = 64 * 1024;

export function createDeviceStorage(): KeyValueStore {
  // The default strategy discards every key after a checksum failure.
  const mmkv = createMMKV({ id: 'tallymate', recoveryStrategy: 'recover-on-error' });

  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => {
      // remove returns false for both a missing key and a failed write.
      if (!mmkv.remove(key) && mmkv.contains(key))
        throw new Error(`MMKV remove failed: key=${key}`);
    },
    // deleteMMKV frees the native instance, which the library's own AppState listener still calls.
    // clearAll keeps it but can leave old bytes in the file, so those are overwritten.
    clear: () => {
      mmkv.clearAll();
      mmkv.set('overwrite', new ArrayBuffer(OVERWRITE_BYTE_COUNT));
      mmkv.clearAll();
    },
  };
}
