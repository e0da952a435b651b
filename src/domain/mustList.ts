import type { AppData } from './appData';
import { normalizeInstant } from './dates';
import { matchesMustFilter, type MustFilter } from './mustFilter';
import { sortByPerson, sortPeople } from './people';
import { findIndexedRecord } from './records';
import type { Must } from './schemas/must';
import type { SortOrders } from './schemas/settings';
import { type Comparator, sortByText, sortNewestFirst } from './sorting';

export function listMusts(
  { musts, people }: Pick<AppData, 'musts' | 'people'>,
  filter: MustFilter,
  sortOrder: SortOrders['musts'],
  compareText: Comparator<string>,
): Must[] {
  const matchingMusts = musts.filter((must) => matchesMustFilter(must, filter));
  const sortByTitle = () => sortByText(matchingMusts, (must) => must.title, compareText);
  switch (sortOrder) {
    case 'dateAdded':
      return sortNewestFirst(matchingMusts, (must) => normalizeInstant(must.addedAt));
    case 'title':
      return sortByTitle();
    case 'recommender': {
      // All removed recommenders form one group, before the musts without a recommender.
      const sortedMusts = sortByPerson(
        sortByTitle(),
        (must) => findIndexedRecord(people, must.recommenderId)?.id ?? null,
        sortPeople(people, compareText),
      );
      return [
        ...sortedMusts.filter((must) => must.recommenderId !== null),
        ...sortedMusts.filter((must) => must.recommenderId === null),
      ];
    }
  }
}

export function countTodoMusts(musts: readonly Must[]): number {
  return musts.filter((must) => must.status === 'todo').length;
}
