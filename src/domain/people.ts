import type { AppData, Changes } from './appData';

export function addPerson(data: AppData, name: string, id: string, now: Date): Changes {
  return { people: [...data.people, { id, name, createdAt: now.toISOString() }] };
}
