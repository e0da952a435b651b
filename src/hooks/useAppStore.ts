import { createContext, useState } from 'react';
import { useStore } from 'zustand';

import type { AppData } from '@/domain/appData';
import type { SectionName, SortOrders } from '@/domain/schemas/settings';
import type { AppState, StateStore } from '@/store/appState';
import type { Actions, AppStore } from '@/store/appStore';

import { useRequiredContext } from './useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);

/** The state that components render: the app store, or a DeferredStateProvider's copy of it. */
export const RenderedStateContext = createContext<StateStore | null>(null);

/** Returns the store without subscribing to it, for event handlers and effects. */
export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStoreContext');
}

/** `selector` must return a primitive or an existing reference. Derive new objects in useMemo. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useRequiredContext(RenderedStateContext, 'RenderedStateContext'), selector);
}

export function useData<Key extends keyof AppData>(key: Key): AppData[Key] {
  return useAppState((state) => state.data[key]);
}

/** Returns the data as of mount, so that a sheet does not change while it closes after a save. */
export function useDataSnapshot(): AppData {
  const store = useAppStore();
  const [data] = useState(() => store.getState().data);
  return data;
}

export function useSortOrder<Section extends SectionName>(section: Section): SortOrders[Section] {
  return useAppState((state) => state.data.settings.sortOrders[section]);
}

export function useToday(): string {
  return useAppState((state) => state.today);
}

export function useActions(): Actions {
  return useAppStore().actions;
}
