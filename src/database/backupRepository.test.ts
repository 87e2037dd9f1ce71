import { buildBackup, buildDraftAssessment } from '../../dev/backupBuilders';
import { buildCheckIn, buildThoughtRecord } from '../../dev/builders';
import { createTestDatabaseFile } from '../../test/createTestDatabaseFile';
import { readFixtureDatabaseFile } from '../../test/fixtures/version-1/readFixtures';
import { planMerge } from '@/domain/backupMerge';
import { getTrailingRange, listDatesInRange } from '@/domain/localDate';
import { applyMergePlan, selectUserData, wipeDatabase } from './backupRepository';
import { upsertCheckIns } from './checkInRepository';
import { openDatabase } from './openDatabase';
import { TABLE_NAMES } from './table';
import { upsertThoughtRecords } from './thoughtRecordRepository';

const CHECK_INS = listDatesInRange(getTrailingRange('2027-01-14', 1000)).map((localDate) =>
  buildCheckIn(localDate),
);

async function mergeUserData(database, userData, onProgress) {
  const plan = planMerge(await selectUserData(database), buildBackup(userData));
  await applyMergePlan(database, plan, onProgress);
}

test('reads every row of a table that spans several pages', async () => {
  const database = await openDatabase(createTestDatabaseFile());
  await upsertCheckIns(database, CHECK_INS);

  expect((await selectUserData(database)).checkIns).toEqual(CHECK_INS);
});

test('reports progress after each page read', async () => {
  const database = await openDatabase(createTestDatabaseFile());
  await upsertCheckIns(database, CHECK_INS);
  const onProgress = jest.fn();

  await selectUserData(database, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});

test('reports progress after each page written', async () => {
  const database = await openDatabase(createTestDatabaseFile());
  const onProgress = jest.fn();

  await mergeUserData(database, { checkIns: CHECK_INS }, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});

test('deletes the assessment draft that a later draft supersedes', async () => {
  const database = await openDatabase(createTestDatabaseFile());
  const laterDraft = buildDraftAssessment('2027-01-02');
  await mergeUserData(database, { assessments: [buildDraftAssessment('2027-01-01')] });

  await mergeUserData(database, { assessments: [laterDraft] });

  expect((await selectUserData(database)).assessments).toMatchObject([laterDraft]);
});

test.each(TABLE_NAMES)('wipeDatabase empties %s', async (tableName) => {
  const database = await openDatabase(readFixtureDatabaseFile());

  await wipeDatabase(database);

  expect(await database.selectRows(`SELECT * FROM ${tableName}`)).toEqual([]);
});

test('wipeDatabase leaves no deleted text in the file', async () => {
  const file = createTestDatabaseFile();
  const database = await openDatabase(file);
  await upsertCheckIns(database, [buildCheckIn('2027-01-14', { sittingNote: 'private text' })]);
  await upsertThoughtRecords(database, [
    buildThoughtRecord('2027-01-14', { evidenceFor: 'private text '.repeat(150) }),
  ]);

  await wipeDatabase(database);

  expect(Buffer.from(file.readBytes()).includes('private text')).toBe(false);
});

test('wipeDatabase resolves when VACUUM fails after the commit', async () => {
  const database = await openDatabase(readFixtureDatabaseFile());
  const runScript = jest.fn().mockRejectedValue(new Error('database or disk is full'));

  await expect(wipeDatabase({ ...database, runScript })).resolves.toBeUndefined();
  expect(runScript).toHaveBeenCalledWith('VACUUM');
});
