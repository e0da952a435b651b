import type { AppData, Changes } from '@/domain/appData';
import type { Services } from '@/services/services';
import { saveChangedData } from '@/storage/saveData';

import type { StateStore } from './appState';

export type StoreServices = Pick<Services, 'storage' | 'notifier' | 'files' | 'createId'>;

export interface ActionContext extends StoreServices {
  store: StateStore;
  getData: () => AppData;
  /**
   * Writes `changes` to storage, then to the state, and ends the Undo offer unless
   * `keepUndoOffer` is set. If it throws, storage and state are unchanged.
   */
  commitChanges: (changes: Changes, options?: { keepUndoOffer: boolean }) => void;
}

export function createActionContext(store: StateStore, services: StoreServices): ActionContext {
  return {
    ...services,
    store,
    getData: () => store.getState().data,
    commitChanges: (changes, options) => {
      const { data, loadError, undoOffer } = store.getState();
      if (loadError) throw new Error(`Cannot commit over unreadable data: loadError=${loadError}`);
      const nextData = { ...data, ...changes };
      saveChangedData(services.storage, data, nextData);
      store.setState({ data: nextData, undoOffer: options?.keepUndoOffer ? undoOffer : null });
    },
  };
}
