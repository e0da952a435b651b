import { useNavigationState } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { adjustMustFilter, DEFAULT_MUST_FILTER, type MustFilter } from '@/domain/mustFilter';
import { useData } from '@/hooks/useAppStore';

/** Holds the list's filter. It updates during render, so a saved row is never unmounted first. */
export function useMustFilter() {
  const musts = useData('musts');
  const [filter, setFilter] = useState(DEFAULT_MUST_FILTER);
  const [previousMusts, setPreviousMusts] = useState(musts);
  // Unlike focus, this stays true while a sheet or a stack screen covers the tab.
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.name === 'musts');

  if (musts !== previousMusts) {
    setPreviousMusts(musts);
    setFilter(adjustMustFilter(filter, previousMusts, musts));
  } else if (!isTabSelected && filter.retainedIds.length > 0) {
    setFilter({ ...filter, retainedIds: [] });
  }

  const changeFilter = useCallback(
    (status: MustFilter['status'], type: MustFilter['type']) =>
      setFilter({ status, type, retainedIds: [] }),
    [],
  );

  return { filter, changeFilter };
}
