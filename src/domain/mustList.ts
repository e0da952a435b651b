import type { AppData } from './appData';
import { normalizeInstant } from './dates';
import { matchesMustFilter, type MustFilter } from './mustFilter';
import { sortPeople } from './people';
import type { Must } from './schemas/must';
import type { Person } from './schemas/person';
import type { SortOrders } from './schemas/settings';
import { type Comparator, sortNewestFirst } from './sorting';

/** Orders by the recommender's name, then removed recommenders, then no recommender. */
function createRecommenderComparator(
  people: readonly Person[],
  compareText: Comparator<string>,
): Comparator<Must> {
  const sortedPeople = sortPeople(people, compareText);
  const ranksByPersonId = new Map(sortedPeople.map((person, index) => [person.id, index]));
  const getRank = ({ recommenderId }: Must) => {
    if (recommenderId === null) return people.length + 1;
    return ranksByPersonId.get(recommenderId) ?? people.length;
  };
  return (first, second) => getRank(first) - getRank(second);
}

export function listMusts(
  { musts, people }: Pick<AppData, 'musts' | 'people'>,
  filter: MustFilter,
  sortOrder: SortOrders['musts'],
  compareText: Comparator<string>,
): Must[] {
  const matchingMusts = musts.filter((must) => matchesMustFilter(must, filter));
  const compareTitles: Comparator<Must> = (first, second) => compareText(first.title, second.title);
  switch (sortOrder) {
    case 'dateAdded':
      return sortNewestFirst(matchingMusts, (must) => normalizeInstant(must.addedAt));
    case 'title':
      return matchingMusts.sort(compareTitles);
    case 'recommender': {
      const compareRecommenders = createRecommenderComparator(people, compareText);
      return matchingMusts.sort(
        (first, second) => compareRecommenders(first, second) || compareTitles(first, second),
      );
    }
  }
}

export function countTodoMusts(musts: readonly Must[]): number {
  return musts.filter((must) => must.status === 'todo').length;
}
