import type { NavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

export type RootNavigation = NavigationContainerRef<RootStackParamList>;

/** Matches the name of every editor and sheet in RootStackParamList. */
const DRAFT_ROUTE_PATTERN = /(Edit|Sheet)$/;

/** Tests the whole stack, because an editor keeps its draft below a screen such as Categories. */
export function hasOpenDraft(navigation: RootNavigation): boolean {
  const routes = navigation.getRootState()?.routes ?? [];
  return routes.some((route) => DRAFT_ROUTE_PATTERN.test(route.name));
}

export function isStackAtRoot(navigation: RootNavigation): boolean {
  return navigation.getRootState()?.routes.length === 1;
}
