import * as fc from 'fast-check';

import { appDataSchema } from '@/domain/appData';
import { parseExportFile } from '@/domain/exportFile';
import { restoreErrors } from '@/i18n/en/restoreErrors';

import { editExport, FORMAT_1_TEXT } from '../fixtures/exportFixture';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 2000 };
const FILE_BYTES = Buffer.from(FORMAT_1_TEXT);

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function expectValidDataOrKnownError(bytes) {
  const result = parseExportFile(bytes);
  if (result.success) expect(appDataSchema.parse(result.data)).toEqual(result.data);
  else expect(restoreErrors.causes).toHaveProperty(result.error.code);
}

describe('parseExportFile', () => {
  it('never throws when a range of bytes is replaced', () => {
    const property = fc.property(
      fc.nat(FILE_BYTES.length),
      fc.nat(40),
      fc.uint8Array({ maxLength: 4 }),
      (offset, removedCount, insertedBytes) => {
        const parts = [
          FILE_BYTES.subarray(0, offset),
          insertedBytes,
          FILE_BYTES.subarray(offset + removedCount),
        ];

        expectValidDataOrKnownError(Buffer.concat(parts));
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never throws when a value is replaced or removed', () => {
    const paths = fc.constantFrom(...listPaths(JSON.parse(FORMAT_1_TEXT)));
    const values = fc.option(fc.jsonValue(), { nil: undefined });
    const property = fc.property(paths, values, (path, value) => {
      const text = editExport((file) => {
        const parent = path.slice(0, -1).reduce((object, key) => object[key], file);
        parent[path.at(-1)] = value;
      });

      expectValidDataOrKnownError(Buffer.from(text));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
