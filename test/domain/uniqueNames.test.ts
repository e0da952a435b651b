import { createUniqueNameSchema } from '@/domain/uniqueNames';

import { createPeople } from '../support/records';

describe('createUniqueNameSchema', () => {
  const people = createPeople('René', "Pat O'Neil");

  it.each(['RENÉ', ' Rene\u0301 ', 'pat  o’neil'])('rejects %p as a duplicate', (name) => {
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
