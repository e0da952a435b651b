import type { TFunction } from 'i18next';
import { useShallow } from 'zustand/react/shallow';

import { findIndexedRecord } from '@/domain/records';
import { OWNER_ID, type Person } from '@/domain/schemas/person';

import { useAppState, useData } from './useAppStore';
import { useTranslation } from './useTranslation';

function getPersonName(
  t: TFunction,
  people: readonly Person[],
  personId: string | null | undefined,
): string {
  if (personId === OWNER_ID) return t('common.you');
  return findIndexedRecord(people, personId)?.name ?? t('common.removedPerson');
}

/**
 * Returns the name, "You", or "Removed person" for any other `personId`, null included. A change to
 * another person causes no render.
 */
export function usePersonName(personId: string | null | undefined): string {
  const { t } = useTranslation();
  return useAppState((state) => getPersonName(t, state.data.people, personId));
}

export function usePersonNames(personIds: readonly string[]): string[] {
  const { t } = useTranslation();
  return useAppState(
    useShallow((state) => personIds.map((id) => getPersonName(t, state.data.people, id))),
  );
}

/** Returns a function from any id to its name. Not for rows: any change to people causes a render. */
export function usePersonNameLookup(): (personId: string) => string {
  const { t } = useTranslation();
  const people = useData('people');
  return (personId) => getPersonName(t, people, personId);
}
