import { OWNER_ID } from '@/domain/schemas/person';

/** Returns the i18next context that selects the `_owner` variant of a key, if the key has one. */
export function getPersonContext(personId: string): 'owner' | undefined {
  return personId === OWNER_ID ? 'owner' : undefined;
}
