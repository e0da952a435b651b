import * as fc from 'fast-check';

import { serializeCollection } from '@/storage/serializeCollection';

import { createPeople } from '../support/records';

const people = createPeople('Ana', 'B]', '[C', 'D,"', 'É😀');

function serializePeople(storedRecords, records, storedJson = JSON.stringify(storedRecords)) {
  return serializeCollection('people', records, {
    records: storedRecords,
    readJson: () => storedJson,
  });
}

it('equals JSON.stringify after any change', () => {
  fc.assert(
    fc.property(fc.subarray(people), fc.shuffledSubarray(people), (storedRecords, records) => {
      expect(serializePeople(storedRecords, records)).toBe(JSON.stringify(records));
    }),
  );
});

it.each([0, 1, 4, 5])('equals JSON.stringify after an append to %i records', (storedCount) => {
  expect(serializePeople(people.slice(0, storedCount), people)).toBe(JSON.stringify(people));
});

it('returns valid JSON if the stored JSON ends in whitespace', () => {
  const storedRecords = people.slice(0, 2);

  const json = serializePeople(storedRecords, people, `${JSON.stringify(storedRecords)}\n`);

  expect(JSON.parse(json)).toEqual(people);
});

it('throws for an invalid appended record', () => {
  expect(() => serializePeople(people, [...people, { ...people[0], name: '' }])).toThrow('name');
});

it('returns valid JSON if the stored JSON has no records', () => {
  expect(JSON.parse(serializePeople(people.slice(0, 1), people, '[]'))).toEqual(people);
});
