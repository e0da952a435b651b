import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AppData, createEmptyData } from '@/domain/appData';
import { toIsoDate } from '@/domain/dates';
import type { PermissionStatus } from '@/notifications/notifier';
import type { KeyValueStore } from '@/storage/keyValueStore';
import { loadData, type LoadError } from '@/storage/loadData';

export interface UndoOffer {
  message: string;
  previousData: AppData;
  /** The id of the record that the change completed, if any. */
  completedId?: string;
}

export interface Toast {
  message: string;
  tone: 'info' | 'error';
}

export interface AppState {
  data: AppData;
  /** Set if the stored data is unreadable. `data` is then empty and `commitChanges` throws. */
  loadError: LoadError | null;
  today: string;
  undoOffer: UndoOffer | null;
  toast: Toast | null;
  permissionStatus: PermissionStatus;
}

export type StateStore = StoreApi<AppState>;

export function createStateStore(storage: KeyValueStore): StateStore {
  const loadResult = loadData(storage);
  return createStore<AppState>(() => ({
    data: loadResult.success ? loadResult.data : createEmptyData(),
    loadError: loadResult.success ? null : loadResult.error,
    today: toIsoDate(new Date()),
    undoOffer: null,
    toast: null,
    permissionStatus: 'undetermined',
  }));
}
