import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabaseFile } from './createDatabaseFile';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const SQL_INJECTION_TEXT = "'); DROP TABLE check_in; --";

const directory = new Directory(Paths.document, 'SQLite');
const databaseFile = createDatabaseFile('app.db');

function createFiles(...fileNames) {
  for (const fileName of fileNames) new File(directory, fileName).create({ intermediates: true });
}

function listFileNames() {
  const fileNames = directory.list().map(({ name }) => name);
  return fileNames.sort();
}

beforeEach(() => {
  if (directory.exists) directory.delete();
  jest.useFakeTimers({ now: 1000 });
});

afterEach(() => jest.useRealTimers());

test.each([
  ['runStatement', 'runAsync'],
  ['selectRows', 'getAllAsync'],
])('%s passes parameters to %s as bound values', async (methodName, sqliteMethodName) => {
  const sqliteMethod = jest.fn();
  openDatabaseAsync.mockResolvedValue({ [sqliteMethodName]: sqliteMethod });
  const connection = await databaseFile.openConnection();

  await connection[methodName]('SELECT ?, ?', [SQL_INJECTION_TEXT, null]);

  expect(sqliteMethod).toHaveBeenCalledWith('SELECT ?, ?', [SQL_INJECTION_TEXT, null]);
});

test('archives the file and its journal under matching names', async () => {
  createFiles('app.db', 'app.db-journal');

  await databaseFile.archiveFile();

  expect(listFileNames()).toEqual(['app.db.archived-1000', 'app.db.archived-1000-journal']);
});

test('keeps an earlier archive', async () => {
  createFiles('app.db', 'app.db.archived-1');

  await databaseFile.archiveFile();

  expect(listFileNames()).toEqual(['app.db.archived-1', 'app.db.archived-1000']);
});

test('deletes the archives of its own database only', async () => {
  createFiles('app.db', 'app.db.archived-1', 'app.db.archived-1-journal', 'other.db.archived-1');

  await databaseFile.deleteArchivedFiles();

  expect(listFileNames()).toEqual(['app.db', 'other.db.archived-1']);
});

test('resolves a deletion when the directory does not exist', async () => {
  await expect(databaseFile.deleteArchivedFiles()).resolves.toBeUndefined();
});
