import { replaceCheckInDraft } from '@/database/checkInDraftRepository';
import { createCheckInDraft } from '@/domain/checkInDraft';
import { buildCheckIn, buildTimestamp } from '../../../dev/builders';
import { parseDateTime } from '../../../dev/fakes/createFakeClock';
import { seedRecords } from '../../../dev/scenarios/seed';
import { startTestApp } from '../../../test/startTestApp';
import { startApp } from '../startApp';
import { deleteCheckIn } from './deleteCheckIn';

const YESTERDAY = '2027-01-13';
const TODAY = '2027-01-14';

/** Both dates have a check-in and a rest permission. A draft edits the one of `draftDate`. */
async function startWithCheckIns(draftDate = TODAY) {
  const checkIns = [YESTERDAY, TODAY].map((date) => buildCheckIn(date, { sittingNote: 'Tired' }));
  const restPermissions = checkIns.map(({ localDate }) => ({
    id: `rest-${localDate}`,
    localDate,
    triggerReason: 'streak',
    response: 'accepted',
    createdAt: buildTimestamp(localDate),
  }));
  const { context, fakes, selectRows } = await startTestApp(async (seedContext) => {
    await seedRecords(seedContext, { checkIns, restPermissions });
    const draft = createCheckInDraft(checkIns[0], parseDateTime(`${draftDate}T08:00`));
    await replaceCheckInDraft(seedContext.database, { ...draft, energy: 1 });
  });

  return {
    fakes,
    context,
    selectDates: (tableName) =>
      selectRows(`SELECT localDate FROM ${tableName}`).map((row) => row.localDate),
  };
}

test.each(['checkIns', 'restPermissions'])('deletes only that date from %s', async (tableName) => {
  const { context, selectDates } = await startWithCheckIns();

  await deleteCheckIn(context, YESTERDAY);

  expect(selectDates(tableName)).toEqual([TODAY]);
});

test('deletes the draft that edits the check-in', async () => {
  const { context, selectDates } = await startWithCheckIns();

  await deleteCheckIn(context, TODAY);

  expect(context.store.checkInDraft).toBeNull();
  expect(selectDates('checkInDraft')).toEqual([]);
});

test('keeps the draft of another date', async () => {
  const { context, selectDates } = await startWithCheckIns();

  await deleteCheckIn(context, YESTERDAY);

  expect(context.store.checkInDraft).toMatchObject({ localDate: TODAY });
  expect(selectDates('checkInDraft')).toEqual([TODAY]);
});

test('an expired draft does not restore the deleted note at the next launch', async () => {
  const { fakes, context } = await startWithCheckIns(YESTERDAY);

  await deleteCheckIn(context, YESTERDAY);

  expect((await startApp(fakes)).store.checkInDraft).toBeNull();
});

test('a failure in the last statement changes nothing', async () => {
  const { fakes, context, selectDates } = await startWithCheckIns();
  fakes.databaseFile.shouldFail = (sql) => sql.startsWith('DELETE FROM checkInDraft');

  await expect(deleteCheckIn(context, TODAY)).rejects.toThrow();

  expect(selectDates('checkIns')).toEqual([YESTERDAY, TODAY]);
  expect(context.store.checkInDraft).toMatchObject({ localDate: TODAY });
});
