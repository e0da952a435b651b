import type { NavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

export type RootNavigation = NavigationContainerRef<RootStackParamList>;

/** Every editor and sheet. */
const DRAFT_ROUTE_NAMES: readonly string[] = [
  'CategoryEdit',
  'IouEdit',
  'MustEdit',
  'ReminderEdit',
  'RotationEdit',
  'ShoutGroupEdit',
  'CategoryPickerSheet',
  'CompletionSheet',
  'CurrentMemberSheet',
  'PersonPickerSheet',
  'PersonSheet',
  'PostponeSheet',
  'RatingSheet',
  'RepaymentSheet',
  'SettledDateSheet',
  'ShoutSheet',
] satisfies (keyof RootStackParamList)[];

/** Tests the whole stack, because an editor keeps its draft below a screen such as Categories. */
export function hasOpenDraft(navigation: RootNavigation): boolean {
  const routes = navigation.getRootState()?.routes ?? [];
  return routes.some((route) => DRAFT_ROUTE_NAMES.includes(route.name));
}

export function isStackAtRoot(navigation: RootNavigation): boolean {
  return navigation.getRootState()?.routes.length === 1;
}
