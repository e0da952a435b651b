import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { deviceFiles } from '@/device/deviceFiles';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

function createCachedFile(path, text) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function mockPickedFile(text) {
  const cachedCopy = createCachedFile('DocumentPicker/copy.json', text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: cachedCopy.uri, name: 'backup.json' }],
  });
  return cachedCopy;
}

beforeEach(() => {
  for (const entry of Paths.cache.list()) entry.delete();
});

describe('writeExportFile', () => {
  it('writes below the cache directory', () => {
    expect(deviceFiles.writeExportFile('a.json', '{}')).toBe(`${Paths.cache.uri}exports/a.json`);
  });

  it('replaces a file of the same name', async () => {
    deviceFiles.writeExportFile('a.json', '{"first":true}');

    const uri = deviceFiles.writeExportFile('a.json', '{}');

    expect(await new File(uri).text()).toBe('{}');
  });
});

describe('shareFile', () => {
  it('shares the file as JSON', async () => {
    isAvailableAsync.mockResolvedValue(true);

    await deviceFiles.shareFile('file:///a.json');

    expect(shareAsync).toHaveBeenCalledWith('file:///a.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('rejects when sharing is unavailable', async () => {
    isAvailableAsync.mockResolvedValue(false);

    await expect(deviceFiles.shareFile('file:///a.json')).rejects.toThrow('Sharing is unavailable');
  });
});

describe('pickFile', () => {
  it('requests a cached copy of a file of any type', async () => {
    mockPickedFile('{}');

    await deviceFiles.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickFile()).toBeNull();
  });

  it('returns the size when the provider omits it', async () => {
    mockPickedFile('Zoë');

    expect(await deviceFiles.pickFile()).toMatchObject({ name: 'backup.json', byteCount: 4 });
  });

  it('reads the bytes of the file', async () => {
    mockPickedFile('{}');

    const file = await deviceFiles.pickFile();

    expect([...(await file.readBytes())]).toEqual([0x7b, 0x7d]);
  });

  it('deletes the cached copy on request', async () => {
    const cachedCopy = mockPickedFile('{}');
    const file = await deviceFiles.pickFile();

    file.deleteCopy();

    expect(cachedCopy.exists).toBe(false);
  });
});

describe('deleteCachedFiles', () => {
  it('deletes exports and copies of picked files', () => {
    deviceFiles.writeExportFile('a.json', '{}');
    mockPickedFile('{}');

    deviceFiles.deleteCachedFiles();

    expect(Paths.cache.list()).toEqual([]);
  });

  it('keeps the cached files of other libraries', () => {
    const fontFile = createCachedFile('font.ttf', '');

    deviceFiles.deleteCachedFiles();

    expect(fontFile.exists).toBe(true);
  });
});
