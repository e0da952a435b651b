import * as fc from 'fast-check';

import { MAX_AMOUNT } from '@/domain/schemas/fields';
import { loadData } from '@/storage/loadData';

import { generateData } from '../../dev/fixtures/generatedData';
import { createTestStore } from '../support/testStore';

const SCALE = 0.05;

const textArbitrary = fc
  .string({ unit: 'binary', maxLength: 20 })
  .map((text) => text.trim())
  .filter((text) => text !== '');

const dataArbitrary = fc
  .record({
    seed: fc.integer({ min: 1, max: 1_000_000 }),
    name: textArbitrary,
    note: fc.oneof(textArbitrary, fc.json({ maxDepth: 0 })),
    hundredths: fc.integer({ min: 1, max: MAX_AMOUNT * 100 }),
  })
  .map(({ seed, name, note, hundredths }) => {
    const data = generateData('2027-03-10', SCALE, seed);
    return {
      ...data,
      people: data.people.map((person) => ({ ...person, name })),
      shouts: data.shouts.map((shout) => ({ ...shout, note, amount: hundredths / 100 })),
    };
  });

it('restores on another phone the same data that was exported', async () => {
  const property = fc.asyncProperty(dataArbitrary, async (data) => {
    const source = createTestStore(data);
    const target = createTestStore();

    await source.actions.exportData();
    target.files.setPickedText(source.files.cachedFiles.get(source.files.sharedUris[0]));
    target.actions.restoreData((await target.actions.pickExportFile()).data);

    expect(loadData(target.storage).data).toEqual({ ...data, settings: source.getData().settings });
  });

  await fc.assert(property, { seed: 20270109, numRuns: 50 });
});
