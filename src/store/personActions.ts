import { addPerson, deletePerson, renamePerson } from '@/domain/people';

import type { ActionContext } from './actionContext';

export function createPersonActions({ getData, commitChanges, createId }: ActionContext) {
  return {
    /** Returns the id of the new person. */
    addPerson: (name: string) => {
      const personId = createId();
      commitChanges(addPerson(getData(), name, personId, new Date()));
      return personId;
    },
    renamePerson: (personId: string, name: string) =>
      commitChanges(renamePerson(getData(), personId, name)),
    deletePerson: (personId: string) => commitChanges(deletePerson(getData(), personId)),
  };
}
