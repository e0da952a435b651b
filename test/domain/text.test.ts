import { createUniqueNameSchema, matchesQuery } from '@/domain/text';

import { createPeople } from '../support/records';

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

describe('createUniqueNameSchema', () => {
  const people = createPeople('René', "Pat O'Neil");

  it.each(['RENÉ', ' Rene\u0301 ', 'pat  o’neil'])('refuses %p as a duplicate', (name) => {
    const { error } = createUniqueNameSchema(people).safeParse(name);

    expect(error.issues[0].message).toBe('duplicateName');
  });

  it('accepts a name that differs by an accent', () => {
    expect(createUniqueNameSchema(people).parse('Rene')).toBe('Rene');
  });

  it('accepts the name of the edited record', () => {
    expect(createUniqueNameSchema(people, 'rené').parse('René')).toBe('René');
  });
});
