import { MAX_FILE_BYTES } from '@/domain/exportFormat';
import { MAX_NOTE_LENGTH } from '@/domain/schemas/fields';
import { loadData } from '@/storage/loadData';
import { createAppStore } from '@/store/appStore';

import { FORMAT_1_DATA } from '../fixtures/exportFixture';
import { createMust } from '../support/records';
import { createFakeServices, createTestStore } from '../support/testStore';

const NOW = new Date('2027-03-10T15:00');
const FILE_NAME = 'tallymate-2027-03-10.json';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe('exportData', () => {
  it('shares a file with all of the data', async () => {
    const { actions, files, getData } = createTestStore(FORMAT_1_DATA);

    await actions.exportData();

    expect(JSON.parse(files.cachedFiles.get(files.sharedUris[0]))).toMatchObject(getData());
  });

  it('stores the time of the export', async () => {
    const { actions, storage } = createTestStore();

    await actions.exportData();

    expect(loadData(storage).data.settings.lastExportedAt).toBe(NOW.toISOString());
  });

  it('shares the file when storage cannot be written', async () => {
    const { actions, files, storage } = createTestStore(FORMAT_1_DATA);
    storage.remainingWriteCount = 0;

    expect(await actions.exportData()).toBeNull();
    expect(files.sharedUris).toEqual([FILE_NAME]);
  });

  it('keeps the file when sharing is unavailable', async () => {
    const { actions, files } = createTestStore();
    files.isSharingAvailable = false;

    expect(await actions.exportData()).toBe('shareFailed');
    expect(files.cachedFiles.has(FILE_NAME)).toBe(true);
  });

  it('stores no time when the file cannot be written', async () => {
    const { actions, files, getData } = createTestStore();
    files.shouldFailWrite = true;

    expect(await actions.exportData()).toBe('writeFailed');
    expect(getData().settings.lastExportedAt).toBeNull();
  });

  it('stores no time when sharing is unavailable', async () => {
    const { actions, files, getData } = createTestStore();
    files.isSharingAvailable = false;

    await actions.exportData();

    expect(getData().settings.lastExportedAt).toBeNull();
  });

  it('ignores a second call while the share sheet is open', async () => {
    const { actions, files } = createTestStore();

    await Promise.all([actions.exportData(), actions.exportData()]);

    expect(files.sharedUris).toEqual([FILE_NAME]);
  });

  it('exports again after a failure', async () => {
    const { actions, files } = createTestStore();
    files.isSharingAvailable = false;
    await actions.exportData();
    files.isSharingAvailable = true;

    await actions.exportData();

    expect(files.sharedUris).toEqual([FILE_NAME]);
  });

  it('reports a file that has too many bytes to restore', async () => {
    const note = '語'.repeat(MAX_NOTE_LENGTH);
    const length = Math.ceil(MAX_FILE_BYTES / Buffer.byteLength(note));
    const musts = Array.from({ length }, (_, index) => createMust({ id: String(index), note }));

    expect(await createTestStore({ musts }).actions.exportData()).toBe('tooLarge');
  });
});

describe.each([
  ['collection', 'reminders', '[{"title":"Clean gutt'],
  ['journal', 'journal', 'musts,sett'],
])('exportData with a damaged %s', (_, key, value) => {
  let services;

  beforeEach(() => {
    services = createFakeServices(FORMAT_1_DATA);
    services.storage.set(key, value);
  });

  it('exports the intact values', async () => {
    await createAppStore(services).actions.exportData();

    const text = services.files.cachedFiles.get('tallymate-raw-2027-03-10.json');
    expect(JSON.parse(text).musts).toEqual(FORMAT_1_DATA.musts);
  });

  it('does not write to storage', async () => {
    const previousValues = new Map(services.storage.values);

    await createAppStore(services).actions.exportData();

    expect(services.storage.values).toEqual(previousValues);
  });
});
