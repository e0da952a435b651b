import { useNavigationState } from '@react-navigation/native';
import { useCallback } from 'react';

import { MUST_FILTER_RULES, type MustFilter } from '@/domain/mustFilter';
import { useData } from '@/hooks/useAppStore';
import { useListFilter } from '@/hooks/useListFilter';

/** Holds the list's filter, and clears its `retainedIds` when the tab is left. */
export function useMustFilter() {
  const [filter, setFilter] = useListFilter(useData('musts'), MUST_FILTER_RULES);
  const hasRetainedIds = filter.retainedIds.length > 0;
  // Unlike focus, the selected tab does not change while a sheet or a stack screen covers it.
  const shouldClearIds = useNavigationState(
    ({ routes, index }) => hasRetainedIds && routes[index]?.name !== 'musts',
  );

  if (shouldClearIds) {
    setFilter((currentFilter) => ({ ...currentFilter, retainedIds: [] }));
  }

  const changeFilter = useCallback(
    (status: MustFilter['status'], type: MustFilter['type']) =>
      setFilter({ status, type, retainedIds: [] }),
    [setFilter],
  );

  return { filter, changeFilter };
}
