import { buildCheckIn } from '../../dev/builders';
import { createTestDatabaseFile } from '../../test/createTestDatabaseFile';
import { selectCheckIn, upsertCheckIns } from './checkInRepository';
import { DatabaseError } from './DatabaseError';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';
import { TABLE_NAMES } from './table';

const CHECK_IN = buildCheckIn('2027-01-14');

test('migrates a new file to the latest user_version', async () => {
  const database = await openDatabase(createTestDatabaseFile());

  expect(await database.selectRows('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test('creates exactly the tables in TABLE_NAMES', async () => {
  const database = await openDatabase(createTestDatabaseFile());

  const tables = await database.selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'");

  expect(tables.map(({ name }) => name).sort()).toEqual([...TABLE_NAMES].sort());
});

test('keeps the rows of a file that is opened again', async () => {
  const file = createTestDatabaseFile();
  await upsertCheckIns(await openDatabase(file), [CHECK_IN]);

  expect(await selectCheckIn(await openDatabase(file), CHECK_IN.localDate)).toEqual(CHECK_IN);
});

test('rejects a row that breaks a constraint with a DatabaseError', async () => {
  const database = await openDatabase(createTestDatabaseFile());

  await expect(upsertCheckIns(database, [{ ...CHECK_IN, energy: 7 }])).rejects.toThrow(
    DatabaseError,
  );
});

test('rolls back a transaction whose task throws', async () => {
  const database = await openDatabase(createTestDatabaseFile());

  const result = database.runTransaction(async (transaction) => {
    await upsertCheckIns(transaction, [CHECK_IN]);
    throw new Error('task failed');
  });

  await expect(result).rejects.toThrow('task failed');
  expect(await selectCheckIn(database, CHECK_IN.localDate)).toBeNull();
});

test('keeps a concurrent write out of a transaction that rolls back', async () => {
  const database = await openDatabase(createTestDatabaseFile());

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await selectCheckIn(transaction, CHECK_IN.localDate);
      throw new Error('task failed');
    }),
    upsertCheckIns(database, [CHECK_IN]),
  ]);

  expect(await selectCheckIn(database, CHECK_IN.localDate)).toEqual(CHECK_IN);
});
