import { createCheckInDraft } from '@/domain/checkInDraft';
import { buildCheckIn } from '../../../dev/builders';
import { parseDateTime } from '../../../dev/fakes/createFakeClock';
import { startTestApp } from '../../../test/startTestApp';
import { answerRestPermission } from '../restPermissions';
import { persistCheckInDraft } from './checkInDraftActions';
import { saveCheckIn } from './saveCheckIn';

const SAVE_STATEMENT_COUNT = 8;

function buildDraft(overrides) {
  return createCheckInDraft(
    buildCheckIn('2027-01-14', overrides),
    parseDateTime('2027-01-14T09:41'),
  );
}

test(`runs ${SAVE_STATEMENT_COUNT} statements for a save that creates a permission`, async () => {
  const { context, fakes } = await startTestApp();
  fakes.databaseFile.shouldFail = jest.fn(() => false);

  await saveCheckIn(context, buildDraft({ strain: 100 }));

  expect(fakes.databaseFile.shouldFail).toHaveBeenCalledTimes(SAVE_STATEMENT_COUNT);
});

test.each([...Array(SAVE_STATEMENT_COUNT).keys()])(
  'changes no row when statement %i fails',
  async (failingIndex) => {
    const { context, fakes, selectRows } = await startTestApp();
    const draft = buildDraft({ strain: 100 });
    await persistCheckInDraft(context, draft);
    let statementIndex = 0;
    fakes.databaseFile.shouldFail = () => statementIndex++ === failingIndex;

    await expect(saveCheckIn(context, draft)).rejects.toThrow('disk I/O error');

    expect(selectRows('SELECT * FROM checkIns')).toEqual([]);
    expect(selectRows('SELECT * FROM restPermissions')).toEqual([]);
    expect(selectRows('SELECT * FROM checkInDraft')).toHaveLength(1);
  },
);

test('creates one row for two concurrent saves', async () => {
  const { context, selectRows } = await startTestApp();

  await Promise.all([saveCheckIn(context, buildDraft({})), saveCheckIn(context, buildDraft({}))]);

  expect(selectRows('SELECT id FROM checkIns')).toEqual([{ id: 'id-1' }]);
});

test('rejects a draft with a missing rating', async () => {
  const { context } = await startTestApp();

  await expect(saveCheckIn(context, { ...buildDraft({}), guilt: null })).rejects.toThrow(
    /received null/,
  );
});

test('stores a blank note as null', async () => {
  const { context } = await startTestApp();

  const checkIn = await saveCheckIn(context, buildDraft({ sittingNote: ' \n' }));

  expect(checkIn.sittingNote).toBeNull();
});

test('deletes a pending permission when an edit no longer meets the rule', async () => {
  const { context, selectRows } = await startTestApp();
  await saveCheckIn(context, buildDraft({ strain: 100 }));

  await saveCheckIn(context, buildDraft({ strain: 20 }));

  expect(selectRows('SELECT * FROM restPermissions')).toEqual([]);
});

test('updates the reason of a pending permission', async () => {
  const { context, selectRows } = await startTestApp('rest-needed');

  await saveCheckIn(context, buildDraft({ strain: 100 }));

  expect(selectRows('SELECT id, triggerReason FROM restPermissions')).toEqual([
    { id: 'rest', triggerReason: 'single_day' },
  ]);
});

test.each(['accepted', 'dismissed'])(
  'leaves a permission that was %s unchanged',
  async (response) => {
    const { context, selectRows } = await startTestApp('rest-needed');
    await answerRestPermission(context, { localDate: '2027-01-14', response });

    await saveCheckIn(context, buildDraft({ strain: 0 }));

    expect(selectRows('SELECT triggerReason, response FROM restPermissions')).toEqual([
      { triggerReason: 'streak', response },
    ]);
  },
);

describe('after three red days in Auckland and a flight to Los Angeles', () => {
  async function saveInBothZones() {
    const app = await startTestApp();
    for (const day of [12, 13, 15]) {
      app.fakes.clock.setNow(parseDateTime(`2027-01-${day}T08:00`, 'Pacific/Auckland'));
      await saveCheckIn(app.context, buildDraft({ strain: 80 }));
    }
    app.fakes.clock.setNow(parseDateTime('2027-01-14T23:00', 'America/Los_Angeles'));
    await saveCheckIn(app.context, buildDraft({ strain: 50 }));
    return app;
  }

  test('the stored dates are unchanged', async () => {
    const { selectRows } = await saveInBothZones();

    expect(selectRows("SELECT localDate FROM checkIns WHERE band = 'red' ORDER BY 1")).toEqual([
      { localDate: '2027-01-12' },
      { localDate: '2027-01-13' },
      { localDate: '2027-01-15' },
    ]);
  });

  test('the row dated tomorrow does not count toward a streak', async () => {
    const { selectRows } = await saveInBothZones();

    expect(selectRows("SELECT * FROM restPermissions WHERE localDate = '2027-01-14'")).toEqual([]);
  });
});
