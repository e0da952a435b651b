import { useMemo } from 'react';

import { sortPeople } from '@/domain/people';
import type { Person } from '@/domain/schemas/person';
import { useData } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';

export function useSortedPeople(): Person[] {
  const { compareText } = useFormatters();
  const people = useData('people');

  return useMemo(() => sortPeople(people, compareText), [people, compareText]);
}
