import { useCallback } from 'react';

import { findRecord } from '@/domain/records';
import { OWNER_ID } from '@/domain/schemas/person';

import { useData } from './useAppStore';
import { useTranslation } from './useTranslation';

/** Returns a function from a person id to a name, "You" or "Removed person". */
export function usePersonName(): (personId: string) => string {
  const { t } = useTranslation();
  const people = useData('people');

  return useCallback(
    (personId) => {
      if (personId === OWNER_ID) return t('common.you');
      return findRecord(people, personId)?.name ?? t('common.removedPerson');
    },
    [people, t],
  );
}
