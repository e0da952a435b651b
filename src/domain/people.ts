import type { AppData, Changes } from './appData';
import { normalizeInstant } from './dates';
import { getPersonUsage, isPersonInUse } from './personUsage';
import { findRecord, getRecord, groupRecords, removeRecord, replaceRecord } from './records';
import type { Must } from './schemas/must';
import { OWNER_ID, type Person } from './schemas/person';
import { type Comparator, sortByText, sortNewestFirst } from './sorting';
import { createUniqueNameSchema, isSameName } from './uniqueNames';
import { withErrorCode } from './validation';

/** `reservedNames` are the labels that the app shows in place of a name. */
export function createPersonNameSchema(
  people: readonly Person[],
  reservedNames: readonly string[],
  editedId?: string,
) {
  return createUniqueNameSchema(people, editedId).refine(
    (name) => reservedNames.every((reservedName) => !isSameName(reservedName, name)),
    withErrorCode('reservedName'),
  );
}

export function sortPeople(people: readonly Person[], compareText: Comparator<string>): Person[] {
  return sortByText(people, (person) => person.name, compareText);
}

/** Groups records in the order of `sortedPeople`, then by any other id. The sort is stable. */
export function sortByPerson<T>(
  records: readonly T[],
  getPersonId: (record: T) => string | null,
  sortedPeople: readonly Person[],
): T[] {
  const recordsByPersonId = groupRecords(records, getPersonId);
  const personIds = new Set([
    ...sortedPeople.map((person) => person.id),
    ...recordsByPersonId.keys(),
  ]);
  return [...personIds].flatMap((personId) => recordsByPersonId.get(personId) ?? []);
}

export function isRemovedPerson(people: readonly Person[], personId: string): boolean {
  return personId !== OWNER_ID && !findRecord(people, personId);
}

/** Returns the musts that a person recommended: to do before done, then newest first. */
export function getRecommendations(musts: readonly Must[], personId: string): Must[] {
  const recommendations = sortNewestFirst(
    musts.filter((must) => must.recommenderId === personId),
    (must) => normalizeInstant(must.addedAt),
  );
  return [
    ...recommendations.filter((must) => must.status === 'todo'),
    ...recommendations.filter((must) => must.status === 'done'),
  ];
}

export function addPerson(data: AppData, name: string, id: string, now: Date): Changes {
  return { people: [...data.people, { id, name, createdAt: now.toISOString() }] };
}

export function renamePerson(data: AppData, personId: string, name: string): Changes {
  return { people: replaceRecord(data.people, { ...getRecord(data.people, personId), name }) };
}

/** Past records keep `personId`, which then denotes a removed person. */
export function deletePerson(data: AppData, personId: string): Changes {
  if (isPersonInUse(getPersonUsage(data, personId))) {
    throw new Error(`Cannot delete a person in use: personId=${personId}`);
  }
  return { people: removeRecord(data.people, personId) };
}
