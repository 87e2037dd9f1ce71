import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { readFixtureDatabaseFile } from '../../../test/fixtures/version-1/readFixtures';
import { selectRowCount } from '@/database/backupRepository';
import { createCheckInQuery } from '../checkIns/checkInQueries';
import { fetchDatabaseQuery } from '../queries';
import { startApp } from '../startApp';
import { createInitialUserState } from '../store';
import { deleteAllData } from './deleteAllData';
import { exportBackup } from './exportBackup';

function createContext(databaseFile = readFixtureDatabaseFile()) {
  return startApp(createFakeServices(databaseFile));
}

test.each([
  ['a note', 'I cried in the car'],
  ['the check-in draft', 'Halfway through'],
  ['the support contact', '555 010 0199'],
])('removes %s from the bytes of the database file', async (_, text) => {
  const databaseFile = readFixtureDatabaseFile();
  expect(Buffer.from(databaseFile.readBytes()).includes(text)).toBe(true);

  await deleteAllData(await createContext(databaseFile));

  expect(Buffer.from(databaseFile.readBytes()).includes(text)).toBe(false);
});

test('deletes archived database files', async () => {
  const databaseFile = readFixtureDatabaseFile();
  await databaseFile.archiveFile();

  await deleteAllData(await createContext(databaseFile));

  expect(databaseFile.archivedFiles).toEqual([]);
});

test('deletes exported files from the cache', async () => {
  const context = await createContext();
  await exportBackup(context);

  await deleteAllData(context);

  expect(context.services.files.jsonFiles).toEqual([]);
});

test('removes scheduled and delivered reminders', async () => {
  const context = await createContext();
  const { notifications } = context.services;
  Object.assign(notifications, { scheduled: [{ id: 'reminder-2027-01-15' }], deliveredCount: 1 });

  await deleteAllData(context);

  expect(notifications).toMatchObject({ scheduled: [], deliveredCount: 0 });
});

test.each([
  ['files', 'deleteCachedFiles'],
  ['notifications', 'cancelScheduledNotifications'],
  ['notifications', 'dismissDeliveredNotifications'],
])('deletes the records when %s.%s rejects', async (serviceName, methodName) => {
  const context = await createContext();
  jest.spyOn(context.services[serviceName], methodName).mockRejectedValue(new Error('Failed'));

  await deleteAllData(context);

  expect(await selectRowCount(context.database, 'checkIns')).toBe(0);
});

test('keeps the reminders when the records cannot be deleted', async () => {
  const context = await createContext();
  const { notifications, databaseFile } = context.services;
  notifications.scheduled = [{ id: 'reminder-2027-01-15' }];
  databaseFile.setWritesFailing(true);

  await expect(deleteAllData(context)).rejects.toThrow();

  expect(notifications.scheduled).toHaveLength(1);
});

test('resets the store', async () => {
  const context = await createContext();

  await deleteAllData(context);

  expect(context.store).toMatchObject(createInitialUserState());
});

test('removes cached query results', async () => {
  const context = await createContext();
  const query = createCheckInQuery('2027-01-05');
  await fetchDatabaseQuery(context, query);

  await deleteAllData(context);

  expect(context.queryClient.getQueryData(query.key)).toBeUndefined();
});

test('keeps every record when one table cannot be emptied', async () => {
  const context = await createContext();
  context.services.databaseFile.shouldFail = (sql) => sql === 'DELETE FROM thoughtRecords';

  await expect(deleteAllData(context)).rejects.toThrow();

  expect(await selectRowCount(context.database, 'checkIns')).toBe(5);
});
