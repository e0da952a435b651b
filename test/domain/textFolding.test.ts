import { matchesQuery } from '@/domain/textFolding';

describe('matchesQuery', () => {
  it.each([
    ['Café Léon', 'CAFE LEON'],
    ['Cafe', 'café'],
    ['Cafe\u0301', 'café'],
    ['Nguyễn Đức', 'nguyen duc'],
    ['Søren', 'soren'],
    ['Łukasz', 'lukasz'],
    ['Straße', 'STRASSE'],
    ['İstanbul', 'istanbul'],
    ['Κώστας', 'ΚΩΣ'],
    ['Sam’s drill', "sam's"],
    ['ＡＢＣ', 'abc'],
    ['Mary\u00a0Jane', ' jane  mary '],
    ['Sam', ''],
  ])('finds in %p the query %p', (text, query) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  it('requires every word of the query', () => {
    expect(matchesQuery('Mary Jane', 'mary ann')).toBe(false);
  });
});
