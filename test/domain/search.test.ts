import { searchRecords } from '@/domain/search';
import { buildSearchIndex } from '@/domain/searchIndex';

import { FORMAT_1_DATA } from '../fixtures/exportFixture';
import { formatters } from '../support/locale';
import {
  createCompletion,
  createData,
  createMust,
  createPeople,
  createReminder,
} from '../support/records';

function getResults(data, query) {
  return searchRecords(buildSearchIndex(createData(data), formatters.formatMoney), query).flatMap(
    (group) => group.results,
  );
}

function getRecords(data, query) {
  return getResults(data, query).map((result) => result.entry.record);
}

describe('searched text', () => {
  it.each([
    ['a reminder title', 'gutter', 'reminders'],
    ['reminder notes', 'downpipe', 'reminders'],
    ['a category name', 'home', 'reminders'],
    ['a completion note', 'front only', 'reminders'],
    ['a group name', 'friday', 'shoutGroups'],
    ['a shout note', 'croissant', 'shoutGroups'],
    ['a rotation name', 'bins', 'rotations'],
    ['an IOU amount', '200', 'ious'],
    ['an IOU note', 'concert', 'ious'],
    ['a repayment note', 'cash', 'ious'],
    ['a must title', 'PIRANÉSI', 'musts'],
    ['a must note', 'knowing', 'musts'],
    ['a must link', 'example.com', 'musts'],
  ])('includes %s', (_, query, collection) => {
    expect(getRecords(FORMAT_1_DATA, query)).toEqual([FORMAT_1_DATA[collection][0]]);
  });

  it('includes the item of a settled IOU', () => {
    expect(getRecords(FORMAT_1_DATA, 'step')).toMatchObject([{ item: 'Step ladder' }]);
  });

  it('includes the name of a person in every section that refers to them', () => {
    const groups = searchRecords(buildSearchIndex(FORMAT_1_DATA, formatters.formatMoney), 'zoe');

    expect(groups.map((group) => group.section)).toEqual(['people', 'shouts', 'musts']);
  });
});

describe('query', () => {
  it.each(['', '  ', '\u0301'])('returns nothing for %p', (query) => {
    expect(getRecords(FORMAT_1_DATA, query)).toEqual([]);
  });

  it.each(['.*', '(', '[a-z]', '\\', '$'])('treats %p as plain text', (query) => {
    const must = createMust({ id: 'symbols', title: `Symbols ${query}` });

    expect(getRecords({ musts: [createMust(), must] }, query)).toEqual([must]);
  });

  it('combines words from the names and a note', () => {
    expect(getRecords(FORMAT_1_DATA, 'tickets sam')).toEqual([FORMAT_1_DATA.ious[0]]);
  });

  it('does not combine words from two notes', () => {
    expect(getRecords(FORMAT_1_DATA, 'downpipe front')).toEqual([]);
  });
});

describe('results', () => {
  const completions = ['2025-01-01', '2026-01-01', '2024-01-01'].map((doneOn) =>
    createCompletion({ id: doneOn, doneOn, note: 'Ladder' }),
  );

  it('ranks the start of a title, then a title, then names, then notes', () => {
    const musts = [
      createMust({ id: 'note', note: 'Ask Rose' }),
      createMust({ id: 'names', recommenderId: 'rose' }),
      createMust({ id: 'title', title: 'The Name of the Rose' }),
      createMust({ id: 'start', title: 'Rosewater' }),
    ];

    const records = getRecords({ people: createPeople('Rose'), musts }, 'rose');

    expect(records.map(({ id }) => id)).toEqual(['rose', 'start', 'title', 'names', 'note']);
  });

  it('returns a record once, with its latest matching history note', () => {
    const results = getResults({ reminders: [createReminder()], completions }, 'ladder');

    expect(results.map(({ match }) => match.note.date)).toEqual(['2026-01-01']);
  });

  it("prefers the record's own note to a history note", () => {
    const reminders = [createReminder({ notes: 'Long ladder' })];

    const [{ match }] = getResults({ reminders, completions }, 'ladder');

    expect(match.note.text).toBe('Long ladder');
  });

  it('gives different ids to records that have the same id in two collections', () => {
    const data = { reminders: [createReminder({ id: '1' })], musts: [createMust({ id: '1' })] };

    expect(getResults(data, 'e').map(({ id }) => id)).toEqual(['reminders:1', 'musts:1']);
  });
});
