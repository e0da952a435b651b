import { readCommittedValue, writeAtomically } from '@/storage/journal';

import { FakeStorage } from '../fakes/storage';

const OLD_VALUES = { a: 'old a', b: 'old b', c: undefined };
const NEW_VALUES = { a: 'new a', b: 'new b', c: 'new c' };

function createStorage() {
  const storage = new FakeStorage();
  storage.set('a', OLD_VALUES.a);
  storage.set('b', OLD_VALUES.b);
  return storage;
}

/** Returns whether the commit succeeded. */
function tryCommit(storage, values) {
  try {
    writeAtomically(storage, new Map(Object.entries(values)));
    return true;
  } catch {
    return false;
  }
}

function readValues(storage) {
  return Object.fromEntries(['a', 'b', 'c'].map((key) => [key, readCommittedValue(storage, key)]));
}

function countCommitWrites() {
  const storage = createStorage();
  storage.remainingWriteCount = 1000;
  tryCommit(storage, NEW_VALUES);
  return 1000 - storage.remainingWriteCount;
}

it('leaves only the new values after a commit', () => {
  const storage = createStorage();

  tryCommit(storage, NEW_VALUES);

  expect(Object.fromEntries(storage.values)).toEqual(NEW_VALUES);
});

it('restores the stored keys if one write throws', () => {
  const storage = createStorage();
  const setValue = storage.set;
  storage.set = (key, value) => {
    if (value === NEW_VALUES.c) throw new Error(`Write failed: key=${key}`);
    setValue(key, value);
  };

  tryCommit(storage, NEW_VALUES);

  expect(Object.fromEntries(storage.values)).toEqual(OLD_VALUES);
});

describe.each([...Array(countCommitWrites()).keys()])(
  'a commit interrupted after %i writes',
  (writeCount) => {
    let storage;
    let expectedValues;

    beforeEach(() => {
      storage = createStorage();
      storage.remainingWriteCount = writeCount;
      expectedValues = tryCommit(storage, NEW_VALUES) ? NEW_VALUES : OLD_VALUES;
    });

    it('reads as all new if it returned, and as all old if it threw', () => {
      expect(readValues(storage)).toEqual(expectedValues);
    });

    it('does not affect the next commit', () => {
      storage.remainingWriteCount = Infinity;

      tryCommit(storage, { a: 'next a' });

      expect(readValues(storage)).toEqual({ ...expectedValues, a: 'next a' });
    });

    it('stays consistent if the next commit is also interrupted', () => {
      storage.remainingWriteCount = 1;

      tryCommit(storage, { a: 'next a', b: 'next b' });

      expect(readValues(storage)).toEqual(expectedValues);
    });
  },
);
