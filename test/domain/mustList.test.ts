import { DEFAULT_MUST_FILTER } from '@/domain/mustFilter';
import { listMusts } from '@/domain/mustList';
import { createTextComparator } from '@/domain/sorting';

import { createMust, createPeople } from '../support/records';

const compareText = createTextComparator('en-AU');

function listTitles(mustOverrides, { sortOrder = 'title', ...filter } = {}) {
  const data = {
    people: createPeople('Theo', 'mei'),
    musts: mustOverrides.map((overrides) => createMust({ id: overrides.title, ...overrides })),
  };
  const musts = listMusts(data, { ...DEFAULT_MUST_FILTER, ...filter }, sortOrder, compareText);
  return musts.map((must) => must.title);
}

describe('listMusts filtering', () => {
  const MUSTS = [
    { title: 'Alien', type: 'film' },
    { title: 'Beloved', type: 'book' },
    { title: 'Circe', type: 'book', status: 'done' },
  ];

  it('filters by status', () => {
    expect(listTitles(MUSTS, { status: 'done' })).toEqual(['Circe']);
  });

  it('filters by type', () => {
    expect(listTitles(MUSTS, { type: 'book' })).toEqual(['Beloved']);
  });

  it('includes a retained must that has the other status', () => {
    expect(listTitles(MUSTS, { retainedIds: ['Circe'] })).toEqual(['Alien', 'Beloved', 'Circe']);
  });
});

describe('listMusts sorting', () => {
  it('sorts by the instant added, newest first', () => {
    const musts = [
      { title: 'Newest', addedAt: '2027-03-01T23:00:00Z' },
      { title: 'Oldest', addedAt: '2027-01-01T00:00:00.000Z' },
      { title: 'Middle', addedAt: '2027-03-02T08:00:00+11:00' },
    ];

    expect(listTitles(musts, { sortOrder: 'dateAdded' })).toEqual(['Newest', 'Middle', 'Oldest']);
  });

  it('sorts by title, ignoring case, with numbers in numeric order', () => {
    const musts = [{ title: 'Rocky 10' }, { title: 'rocky 2' }, { title: 'Émile' }];

    expect(listTitles(musts, { sortOrder: 'title' })).toEqual(['Émile', 'rocky 2', 'Rocky 10']);
  });

  it('sorts by recommender name, then removed recommenders, then no recommender', () => {
    const musts = [
      { title: 'A', recommenderId: null },
      { title: 'B', recommenderId: 'removed' },
      { title: 'C', recommenderId: 'theo' },
      { title: 'D', recommenderId: 'mei' },
    ];

    expect(listTitles(musts, { sortOrder: 'recommender' })).toEqual(['D', 'C', 'B', 'A']);
  });

  it('sorts the musts of one recommender by title', () => {
    const musts = ['B', 'A'].map((title) => ({ title, recommenderId: 'theo' }));

    expect(listTitles(musts, { sortOrder: 'recommender' })).toEqual(['A', 'B']);
  });
});
