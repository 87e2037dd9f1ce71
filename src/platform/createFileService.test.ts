import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createFileService } from './createFileService';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { fileName: 'summary.pdf', html: '<p>Summary</p>', paperSize: 'letter' };

const files = createFileService();

async function* generateChunks(...chunks) {
  yield* chunks;
}

function createCacheFile(path, text) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

function mockPickedFile(text) {
  const file = createCacheFile('DocumentPicker/copy.json', text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  for (const entry of Paths.cache.list()) entry.delete();
  printToFileAsync.mockImplementation(async () => createCacheFile('Print/random.pdf', '%PDF'));
});

describe('shareJsonFile', () => {
  test('writes the chunks in order to a file that outlives the call', async () => {
    await files.shareJsonFile('export.json', generateChunks('{"note":', '"🌿"}'));

    expect(await getSharedFile().text()).toBe('{"note":"🌿"}');
  });

  test('shares the file under its name and type', async () => {
    await files.shareJsonFile('export.json', generateChunks('{}'));

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/export\.json$/), {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  test('replaces an earlier file with the same name', async () => {
    await files.shareJsonFile('export.json', generateChunks('[1]'));
    await files.shareJsonFile('export.json', generateChunks('[2]'));

    expect(await getSharedFile().text()).toBe('[2]');
  });

  test('does not share a partial file', async () => {
    async function* generateThenFail() {
      yield '{';
      throw new Error('SQLITE_IOERR');
    }

    await expect(files.shareJsonFile('export.json', generateThenFail())).rejects.toThrow('IOERR');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('sharePdfFile', () => {
  test.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ])('prints %s at %d × %d points', async (paperSize, width, height) => {
    await files.sharePdfFile({ ...PDF, paperSize });

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: PDF.html, width, height }),
    );
  });

  test('shares the printed file under the same name a second time', async () => {
    await files.sharePdfFile(PDF);
    await files.sharePdfFile(PDF);

    expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['summary.pdf', '%PDF']);
  });
});

describe('pickTextFile', () => {
  test('returns cancelled when the picker is dismissed', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickTextFile(4)).toEqual({ status: 'cancelled' });
  });

  test.each([
    ['1234', { status: 'picked', text: '1234' }],
    ['12345', { status: 'too_large' }],
    ['🌿1', { status: 'too_large' }],
  ])('applies a 4-byte limit to %s', async (text, expectedResult) => {
    mockPickedFile(text);

    expect(await files.pickTextFile(4)).toEqual(expectedResult);
  });

  test.each(['1234', '12345'])('deletes the temporary copy of %s', async (text) => {
    const temporaryCopy = mockPickedFile(text);

    await files.pickTextFile(4);

    expect(temporaryCopy.exists).toBe(false);
  });

  test('requests a copy on Android, where the picker would return the original', async () => {
    mockPickedFile('{}');

    await files.pickTextFile(4);

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      copyToCacheDirectory: Platform.OS === 'android',
    });
  });
});

test('deleteCachedFiles deletes shared, printed and picked files only', async () => {
  await files.shareJsonFile('export.json', generateChunks('{}'));
  createCacheFile('Print/interrupted.pdf', '%PDF');
  createCacheFile('DocumentPicker/interrupted.json', '{}');
  createCacheFile('font.ttf', '');

  await files.deleteCachedFiles();

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['font.ttf']);
});
