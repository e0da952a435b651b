import { COLLECTION_NAMES } from '@/domain/appData';
import { parseExportFile } from '@/domain/exportFile';
import { MAX_FILE_BYTES } from '@/domain/exportFormat';
import { createExportFile, createRawExportFile } from '@/domain/exportSerialization';

import { generateData, LARGE_SCALE } from '../../dev/fixtures/generatedData';
import { editExport, FORMAT_1_DATA, FORMAT_1_TEXT } from '../fixtures/exportFixture';
import {
  createCompletion,
  createData,
  createMoneyIou,
  createPeople,
  createReminder,
  createRepayment,
  createSettings,
  SETTLED,
} from '../support/records';

const NOW = new Date('2027-03-10T23:30');

function parseText(text) {
  return parseExportFile(Buffer.from(text));
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('createExportFile', () => {
  it('names the file after the local date', () => {
    expect(createExportFile(createData(), NOW).name).toBe('tallymate-2027-03-10.json');
  });

  it('writes the header and the data as JSON without indentation', () => {
    const header = { app: 'tallymate', formatVersion: 1, exportedAt: NOW.toISOString() };

    expect(createExportFile(FORMAT_1_DATA, NOW).text).toBe(
      JSON.stringify({ ...header, ...FORMAT_1_DATA }),
    );
  });

  it('writes a restorable file for the large fixture', () => {
    const { text } = createExportFile(generateData('2027-03-10', LARGE_SCALE), NOW);

    expect(parseText(text).success).toBe(true);
  });
});

describe('createRawExportFile', () => {
  it('keeps a value that is not JSON as a string', () => {
    const { text } = createRawExportFile(new Map([['musts', '[{"title":"Pira']]), NOW);

    expect(JSON.parse(text).musts).toBe('[{"title":"Pira');
  });

  it('keeps the stored format version', () => {
    const { text } = createRawExportFile(new Map([['formatVersion', '2']]), NOW);

    expect(JSON.parse(text).formatVersion).toBe(2);
  });

  it('writes a restorable file if every value is valid', () => {
    const entries = Object.entries(FORMAT_1_DATA).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);

    expect(parseText(createRawExportFile(new Map(entries), NOW).text).data).toEqual(FORMAT_1_DATA);
  });
});

describe('parseExportFile with a valid file', () => {
  it('returns the data and the date of the format 1 export', () => {
    expect(parseText(FORMAT_1_TEXT)).toEqual({
      success: true,
      data: FORMAT_1_DATA,
      exportedAt: '2026-11-02T09:15:00.000Z',
    });
  });

  it.each([
    ['a byte order mark', `\uFEFF${FORMAT_1_TEXT}`],
    ['CRLF line ends', FORMAT_1_TEXT.replaceAll('\n', '\r\n')],
    ['CR line ends', FORMAT_1_TEXT.replaceAll('\n', '\r')],
    ['tab indentation', JSON.stringify(JSON.parse(FORMAT_1_TEXT), null, '\t')],
    ['reversed keys', JSON.stringify(JSON.parse(FORMAT_1_TEXT, reverseKeys))],
    ['an unknown top-level key', editExport((file) => (file.comment = 'Old phone'))],
    ['an unknown record key', editExport((file) => (file.musts[0].year = 2020))],
    [
      'null fields omitted',
      JSON.stringify(JSON.parse(FORMAT_1_TEXT), (_, value) => value ?? undefined),
    ],
    ['no export date', editExport((file) => delete file.exportedAt)],
  ])('returns the same data with %s', (_, text) => {
    expect(parseText(text).data).toEqual(FORMAT_1_DATA);
  });

  it.each([
    ['categories', 'color', 'mint'],
    ['reminders', 'advanceNoticeDays', null],
    ['reminders', 'notes', ''],
    ['completions', 'previousDueDate', null],
    ['ious', 'notificationEnabled', false],
  ])('defaults a missing %s.%s to %p', (collection, field, expectedValue) => {
    const text = editExport((file) => delete file[collection][0][field]);

    expect(parseText(text).data[collection][0][field]).toBe(expectedValue);
  });

  it('defaults missing settings', () => {
    expect(parseText(editExport((file) => delete file.settings)).data.settings).toEqual(
      createSettings(),
    );
  });

  it('accepts a file of exactly the maximum size', () => {
    const bytes = Buffer.alloc(MAX_FILE_BYTES, ' ');
    bytes.write(FORMAT_1_TEXT);

    expect(parseExportFile(bytes).success).toBe(true);
  });
});

describe('parseExportFile with an invalid file', () => {
  it.each([
    ['plain text', 'notTallymate', 'Milk, bread'],
    ['JSON null', 'notTallymate', 'null'],
    ['a JSON array', 'notTallymate', '[]'],
    ["another app's export", 'notTallymate', editExport((file) => (file.app = 'todo'))],
    ['an empty file', 'damaged', ''],
    ['a missing format version', 'damaged', editExport((file) => delete file.formatVersion)],
    ['a newer format with other keys', 'newerFormat', '{"app":"tallymate","formatVersion":2}'],
  ])('rejects %s as %s', (_, code, text) => {
    expect(parseText(text)).toEqual({ success: false, error: { code } });
  });

  it('rejects a file that is truncated at any byte after the app name as damaged', () => {
    const bytes = Buffer.from(createExportFile(FORMAT_1_DATA, NOW).text);
    const errorCodes = new Set();

    for (let length = '{"app":"tallymate"'.length; length < bytes.length; length += 1) {
      errorCodes.add(parseExportFile(bytes.subarray(0, length)).error.code);
    }

    expect([...errorCodes]).toEqual(['damaged']);
  });

  it('rejects Latin-1 text instead of replacing its accented letters', () => {
    expect(parseExportFile(Buffer.from(FORMAT_1_TEXT, 'latin1')).error).toEqual({
      code: 'notUtf8',
    });
  });

  it('rejects a file above the maximum size', () => {
    expect(parseExportFile(new Uint8Array(MAX_FILE_BYTES + 1)).error).toEqual({ code: 'tooLarge' });
  });

  it.each(COLLECTION_NAMES)('rejects a file without %s', (collection) => {
    const text = editExport((file) => delete file[collection]);

    expect(parseText(text).error).toEqual({ code: 'missingCollection', collection });
  });

  it('returns the record and the field of an invalid value', () => {
    const text = editExport((file) => (file.reminders[1].nextDue = '2027-02-30'));

    expect(parseText(text).error).toEqual({
      code: 'invalidValue',
      collection: 'reminders',
      index: 1,
      recordName: 'Dentist check-up',
      field: 'nextDue',
    });
  });

  it('returns the first error of a file with several invalid records', () => {
    const text = editExport((file) => (file.shouts = [{}, null, 0]));

    expect(parseText(text).error).toMatchObject({ collection: 'shouts', index: 0, field: 'id' });
  });
});

describe('parseExportFile with inconsistent dates', () => {
  function parseData(data) {
    return parseText(createExportFile(createData(data), NOW).text);
  }

  it.each([undefined, '2025-01-01', '2027-01-01'])(
    'replaces a lastDoneAt of %p with the date of the latest completion',
    (lastDoneAt) => {
      const completions = ['2026-03-10', '2025-03-10'].map((doneOn) =>
        createCompletion({ id: doneOn, doneOn }),
      );

      const { data } = parseData({ reminders: [createReminder({ lastDoneAt })], completions });

      expect(data.reminders[0].lastDoneAt).toBe('2026-03-10');
    },
  );

  it('keeps the lastDoneAt of a reminder without completions', () => {
    const reminders = [createReminder({ lastDoneAt: '2026-03-10' })];

    expect(parseData({ reminders }).data.reminders).toEqual(reminders);
  });

  it('rejects a repayment dated before its IOU', () => {
    const { error } = parseData({
      people: createPeople('A'),
      ious: [createMoneyIou({ date: '2027-03-01' })],
      repayments: [createRepayment({ date: '2027-02-28' })],
    });

    expect(error).toMatchObject({ code: 'repaymentBeforeIou', collection: 'ious', index: 0 });
  });

  it('rejects a settled date before the date of the IOU', () => {
    const { error } = parseData({ ious: [createMoneyIou({ ...SETTLED, date: '2027-03-09' })] });

    expect(error).toMatchObject({ code: 'invalidValue', field: 'settledAt' });
  });
});
