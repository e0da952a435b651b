import { useState } from 'react';

import { adjustFilter, type FilterRules } from '@/domain/listFilter';
import type { Identified } from '@/domain/records';

/** Holds a list's filter. It adjusts during render, so a saved row is never unmounted first. */
export function useListFilter<Item extends Identified, Filter>(
  records: readonly Item[],
  rules: FilterRules<Item, Filter>,
) {
  const [filter, setFilter] = useState(() => rules.getDefaultFilter(records));
  const [previousRecords, setPreviousRecords] = useState(records);

  if (records !== previousRecords) {
    setPreviousRecords(records);
    setFilter(adjustFilter(rules, filter, previousRecords, records));
  }

  return [filter, setFilter] as const;
}
