import * as fc from 'fast-check';

import { serializeCollection } from '@/storage/serializeCollection';

import { createCompletion } from '../support/records';

const NOTES = ['front', 'b]', '[c', '},{"', 'é😀', '$&', '\\'];
const completions = [...NOTES, ...NOTES].map((note, index) =>
  createCompletion({ id: `c${index}`, note }),
);

function serializeCompletions(storedRecords, records, storedJson = JSON.stringify(storedRecords)) {
  return serializeCollection('completions', records, {
    records: storedRecords,
    readJson: () => storedJson,
  });
}

it('equals JSON.stringify after any change', () => {
  fc.assert(
    fc.property(
      fc.subarray(completions),
      fc.shuffledSubarray(completions),
      (storedRecords, records) => {
        expect(serializeCompletions(storedRecords, records)).toBe(JSON.stringify(records));
      },
    ),
  );
});

it.each([
  ['an insertion', 0, [createCompletion()]],
  ['an edit', 1, [createCompletion()]],
  ['a deletion', 1, []],
])('equals JSON.stringify after %s at any index', (_description, deleteCount, insertedRecords) => {
  fc.assert(
    fc.property(fc.subarray(completions), fc.nat(completions.length), (storedRecords, index) => {
      const records = storedRecords.toSpliced(index, deleteCount, ...insertedRecords);

      expect(serializeCompletions(storedRecords, records)).toBe(JSON.stringify(records));
    }),
  );
});

it('leaves a note unchanged that contains the JSON of the edited range', () => {
  const [first, second] = completions;
  const last = createCompletion({ note: JSON.stringify([first, second]) });
  const records = [{ ...first, note: 'back' }, second, last];

  expect(serializeCompletions([first, second, last], records)).toBe(JSON.stringify(records));
});

it.each([
  ['is indented', JSON.stringify(completions.slice(0, 2), null, 2)],
  ['has no records', '[]'],
])('serialises every record if the stored JSON %s', (_description, storedJson) => {
  expect(serializeCompletions(completions.slice(0, 2), completions, storedJson)).toBe(
    JSON.stringify(completions),
  );
});

it('does not serialise a record that is far from the change', () => {
  const toJSON = jest.fn();
  const storedRecords = [{ ...completions[0], toJSON }, ...completions.slice(1)];

  serializeCompletions(storedRecords, storedRecords.slice(0, -1), JSON.stringify(completions));

  expect(toJSON).not.toHaveBeenCalled();
});

it('throws for an invalid new record', () => {
  expect(() =>
    serializeCompletions(completions, [...completions, createCompletion({ doneOn: '' })]),
  ).toThrow('doneOn');
});
