import { DATA_KEYS } from '@/domain/appData';
import { MAX_FILE_BYTES } from '@/domain/exportFormat';
import { loadData } from '@/storage/loadData';
import { createAppStore } from '@/store/appStore';

import { createSampleData } from '../../dev/fixtures/sampleData';
import { FORMAT_1_DATA, FORMAT_1_TEXT } from '../fixtures/exportFixture';
import { createData } from '../support/records';
import { createFakeServices, createTestStore } from '../support/testStore';

const PREVIOUS_DATA = createSampleData('2027-03-10');
const UNDO_OFFER = { message: 'Deleted', previousData: PREVIOUS_DATA };

describe('pickExportFile', () => {
  it('returns null when the picker is cancelled', async () => {
    expect(await createTestStore().actions.pickExportFile()).toBeNull();
  });

  it('returns the data of the file without restoring it', async () => {
    const { actions, files, getData } = createTestStore(PREVIOUS_DATA);
    files.setPickedText(FORMAT_1_TEXT);

    expect((await actions.pickExportFile()).data).toEqual(FORMAT_1_DATA);
    expect(getData()).toEqual(PREVIOUS_DATA);
  });

  it('rejects a file above the maximum size without reading it', async () => {
    const { actions, files } = createTestStore();
    files.setPickedText(FORMAT_1_TEXT);
    Object.assign(files.pickedFile, { byteCount: MAX_FILE_BYTES + 1, readBytes: jest.fn() });

    expect((await actions.pickExportFile()).error).toEqual({ code: 'tooLarge' });
    expect(files.pickedFile.readBytes).not.toHaveBeenCalled();
  });

  it('reports a picker failure as an unreadable file', async () => {
    const { actions, files } = createTestStore();
    files.pickFile = jest.fn().mockRejectedValue(new Error('Provider is offline'));

    expect((await actions.pickExportFile()).error).toEqual({ code: 'unreadable' });
  });

  it.each([
    ['a valid', {}],
    ['an oversized', { byteCount: MAX_FILE_BYTES + 1 }],
    ['an unreadable', { readBytes: () => Promise.reject(new Error('Read failed')) }],
  ])('deletes the cached copy of %s file', async (_, overrides) => {
    const { actions, files } = createTestStore();
    files.setPickedText(FORMAT_1_TEXT);
    Object.assign(files.pickedFile, overrides);

    await actions.pickExportFile();

    expect(files.cachedFiles.size).toBe(0);
  });
});

describe('restoreData', () => {
  it('replaces all stored data', () => {
    const { actions, storage } = createTestStore(PREVIOUS_DATA);

    actions.restoreData(FORMAT_1_DATA);

    expect(loadData(storage).data).toEqual(FORMAT_1_DATA);
  });

  it('duplicates nothing when it runs twice', () => {
    const { actions, getData } = createTestStore();

    actions.restoreData(FORMAT_1_DATA);
    actions.restoreData(FORMAT_1_DATA);

    expect(getData()).toEqual(FORMAT_1_DATA);
  });

  it('ends the Undo offer', () => {
    const { actions, store } = createTestStore();
    actions.offerUndo(UNDO_OFFER);

    actions.restoreData(FORMAT_1_DATA);

    expect(store.getState().undoOffer).toBeNull();
  });

  it.each([
    ['reminders', '[{"title":"Clean gutt'],
    ['formatVersion', '2'],
    ['journal', 'reminders,,\u0000compl'],
  ])('recovers from storage in which %s is %j', (key, value) => {
    const services = createFakeServices(PREVIOUS_DATA);
    services.storage.set(key, value);
    const store = createAppStore(services);
    expect(store.getState().loadError).not.toBeNull();

    store.actions.restoreData(FORMAT_1_DATA);

    expect(store.getState().loadError).toBeNull();
    expect(loadData(services.storage).data).toEqual(FORMAT_1_DATA);
  });

  it('leaves the old data or the new when it is interrupted at each write', () => {
    const results = new Set();
    // For each key, a commit writes a backup and the value, then removes the backup.
    for (let writeCount = 0; writeCount < DATA_KEYS.length * 4; writeCount += 1) {
      const { actions, storage, getData } = createTestStore(PREVIOUS_DATA);
      storage.remainingWriteCount = writeCount;
      let expectedData = FORMAT_1_DATA;

      try {
        actions.restoreData(FORMAT_1_DATA);
      } catch {
        expectedData = PREVIOUS_DATA;
      }

      expect(loadData(storage).data).toEqual(expectedData);
      expect(getData()).toEqual(expectedData);
      results.add(expectedData);
    }
    expect([...results]).toEqual([PREVIOUS_DATA, FORMAT_1_DATA]);
  });
});

describe('deleteAllData', () => {
  it('removes every record and storage key', () => {
    const { actions, storage, getData } = createTestStore(PREVIOUS_DATA);

    actions.deleteAllData();

    expect(getData()).toEqual(createData());
    expect(storage.values.size).toBe(0);
  });

  it('deletes cached exports', async () => {
    const { actions, files } = createTestStore(PREVIOUS_DATA);
    await actions.exportData();

    actions.deleteAllData();

    expect(files.cachedFiles.size).toBe(0);
  });

  it('cancels all notifications', async () => {
    const { actions, notifier } = createTestStore(PREVIOUS_DATA);
    await notifier.schedule('gutters', 'Clean gutters', 'Due today', new Date());

    actions.deleteAllData();

    expect(await notifier.listPending()).toEqual([]);
  });

  it('ends the Undo offer', () => {
    const { actions, store } = createTestStore(PREVIOUS_DATA);
    actions.offerUndo(UNDO_OFFER);

    actions.deleteAllData();

    expect(store.getState().undoOffer).toBeNull();
  });

  it('keeps the records when storage cannot be cleared', () => {
    const { actions, storage, getData } = createTestStore(PREVIOUS_DATA);
    storage.remainingWriteCount = 0;

    expect(actions.deleteAllData).toThrow('Write failed');
    expect(getData()).toEqual(PREVIOUS_DATA);
  });
});
