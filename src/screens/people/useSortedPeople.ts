import { useMemo } from 'react';

import type { Person } from '@/domain/schemas/person';
import { sortRecords } from '@/domain/sorting';
import { useData } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';

export function useSortedPeople(): Person[] {
  const { compareText } = useFormatters();
  const people = useData('people');

  return useMemo(
    () => sortRecords(people, (first, second) => compareText(first.name, second.name)),
    [people, compareText],
  );
}
