import type { TFunction } from 'i18next';
import { useShallow } from 'zustand/react/shallow';

import { findIndexedRecord } from '@/domain/records';
import { OWNER_ID, type Person } from '@/domain/schemas/person';

import { useAppState, useData } from './useAppStore';
import { useTranslation } from './useTranslation';

type PersonId = string | null | undefined;

function findStoredName(people: readonly Person[], personId: PersonId): string | undefined {
  return findIndexedRecord(people, personId)?.name;
}

/** Translation is slow, so no selector calls this. */
function getDisplayName(t: TFunction, personId: PersonId, storedName: string | undefined): string {
  if (personId === OWNER_ID) return t('common.you');
  return storedName ?? t('common.removedPerson');
}

/**
 * Returns the name, "You", or "Removed person" for any other `personId`, null included. A change to
 * another person causes no render.
 */
export function usePersonName(personId: PersonId): string {
  const { t } = useTranslation();
  const storedName = useAppState((state) => findStoredName(state.data.people, personId));
  return getDisplayName(t, personId, storedName);
}

export function usePersonNames(personIds: readonly string[]): string[] {
  const { t } = useTranslation();
  const storedNames = useAppState(
    useShallow((state) => personIds.map((id) => findStoredName(state.data.people, id))),
  );
  return personIds.map((id, index) => getDisplayName(t, id, storedNames[index]));
}

/** Returns a function from any id to its name. Not for rows: any change to people causes a render. */
export function usePersonNameLookup(): (personId: string) => string {
  const { t } = useTranslation();
  const people = useData('people');
  return (personId) => getDisplayName(t, personId, findStoredName(people, personId));
}
