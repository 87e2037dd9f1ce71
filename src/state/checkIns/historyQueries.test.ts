import { upsertCheckIns } from '@/database/checkInRepository';
import { openDatabase } from '@/database/openDatabase';
import { getTrailingRange, listDatesInRange } from '@/domain/localDate';
import { buildCheckIn } from '../../../dev/builders';
import { createFaultyDatabaseFile } from '../../../dev/fakes/createFaultyDatabaseFile';
import { createTestDatabaseFile } from '../../../test/createTestDatabaseFile';
import { createHistoryMonthQuery } from './historyQueries';

const QUERY = createHistoryMonthQuery('2026-12');

async function openWithCheckIns(dayCount) {
  const file = createFaultyDatabaseFile(createTestDatabaseFile());
  const database = await openDatabase(file);
  const dates = listDatesInRange(getTrailingRange('2027-01-14', dayCount));
  await upsertCheckIns(
    database,
    dates.map((localDate) => buildCheckIn(localDate)),
  );
  file.readRowCount = 0;
  return { file, database };
}

test.each([
  [0, null],
  [365, { startDate: '2026-01-15', endDate: '2027-01-14' }],
])('with %i check-ins, historyRange is %j', async (dayCount, expected) => {
  const { database } = await openWithCheckIns(dayCount);
  expect((await QUERY.read(database)).historyRange).toEqual(expected);
});

test.each([365, 3650])('with %i check-ins, a month of 31 days reads 32 rows', async (dayCount) => {
  const { file, database } = await openWithCheckIns(dayCount);

  await QUERY.read(database);

  expect(file.readRowCount).toBe(32);
});

test('every access to checkIns searches the index', async () => {
  const { database } = await openWithCheckIns(10);
  const planSteps = [];

  await QUERY.read({
    async selectRows(sql, parameters) {
      planSteps.push(...(await database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
      return [];
    },
  });

  const accessKinds = planSteps.flatMap(({ detail }) => detail.match(/^\w+(?= checkIns)/) ?? []);
  expect(new Set(accessKinds)).toEqual(new Set(['SEARCH']));
});
