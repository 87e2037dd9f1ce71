import {
  selectBalancedThoughts,
  selectThoughtRecordPage,
} from '@/database/thoughtRecordRepository';
import {
  createThoughtRecordScenario,
  DRAFT_FIELDS,
} from '../../../dev/scenarios/thoughtRecordScenarios';
import { startTestApp } from '../../../test/startTestApp';
import { createGuiltTypeCountQuery } from './thoughtRecordQueries';

async function seedDatabase(overrides) {
  return (await startTestApp(createThoughtRecordScenario(overrides))).context.database;
}

describe('createGuiltTypeCountQuery', () => {
  const query = createGuiltTypeCountQuery(
    { startDate: '2027-01-10', endDate: '2027-01-13' },
    'America/New_York',
  );

  test.each([
    ['2027-01-10T04:59:59.999Z', {}],
    ['2027-01-10T05:00:00.000Z', { resentment: 1 }],
    ['2027-01-14T04:59:59.999Z', { resentment: 1 }],
    ['2027-01-14T05:00:00.000Z', {}],
  ])('compares createdAt %s in the time zone', async (createdAt, expectedCounts) => {
    expect(await query.read(await seedDatabase([{ createdAt }]))).toEqual(expectedCounts);
  });

  test('counts only completed records, by type', async () => {
    const database = await seedDatabase([{}, {}, DRAFT_FIELDS, { guiltType: 'rest' }]);

    expect(await query.read(database)).toEqual({ resentment: 2, rest: 1 });
  });
});

test.each([null, 'resentment'])(
  'pages through equal timestamps without a gap, with filter %s',
  async (guiltType) => {
    const createdAt = '2027-01-01T00:00:00.000Z';
    const database = await seedDatabase(['a', 'b', 'c'].map((id) => ({ id, createdAt })));

    const firstPage = await selectThoughtRecordPage(database, {
      guiltType,
      cursor: null,
      limit: 2,
    });
    const secondPage = await selectThoughtRecordPage(database, {
      guiltType,
      cursor: firstPage[1],
      limit: 2,
    });

    expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(['c', 'b', 'a']);
  },
);

test('selects balanced thoughts from the latest completed records', async () => {
  const database = await seedDatabase([
    { status: 'draft' },
    { id: 'latest', balancedThought: 'Fair.' },
    {},
  ]);

  expect(await selectBalancedThoughts(database, 1)).toEqual([
    { id: 'latest', balancedThought: 'Fair.' },
  ]);
});
