import { buildAssessmentDraft, buildScoredAssessment } from '../../dev/assessmentBuilders';
import { buildAssessment } from '../../dev/builders';
import { createTestDatabaseFile } from '../../test/createTestDatabaseFile';
import {
  selectAssessmentResult,
  selectAssessmentResults,
  selectCompletedAssessmentsInRange,
  upsertAssessments,
} from './assessmentRepository';
import { openDatabase } from './openDatabase';

const DRAFT = buildAssessmentDraft('2027-01-10', 5);

async function openSeededDatabase(assessments) {
  const database = await openDatabase(createTestDatabaseFile());
  await upsertAssessments(database, assessments);
  return database;
}

test('a range includes both end dates, oldest first, and no draft', async () => {
  const assessments = ['2027-01-04', '2027-01-05', '2027-01-14', '2027-01-15'].map((date) =>
    buildAssessment(date),
  );
  const database = await openSeededDatabase([DRAFT, ...assessments].reverse());

  const selected = await selectCompletedAssessmentsInRange(database, {
    startDate: '2027-01-05',
    endDate: '2027-01-14',
  });

  expect(selected).toEqual(assessments.slice(1, 3));
});

test('previous is the latest earlier assessment with the same instrumentId', async () => {
  const database = await openSeededDatabase([
    DRAFT,
    buildScoredAssessment('2026-09-01', { cs: 11, bo: 12, sts: 13 }),
    buildScoredAssessment('2026-10-01', { cs: 21, bo: 22, sts: 23 }),
    buildScoredAssessment('2026-11-01', { cs: 31, bo: 32, sts: 33 }, { instrumentId: 'other' }),
    buildScoredAssessment('2026-12-01', { cs: 41, bo: 42, sts: 43 }, { id: 'selected' }),
    buildScoredAssessment('2027-01-01', { cs: 45, bo: 46, sts: 47 }),
  ]);

  const { previous } = await selectAssessmentResult(database, 'selected');

  expect(previous).toEqual({
    completedLocalDate: '2026-10-01',
    csScore: 21,
    boScore: 22,
    stsScore: 23,
  });
});

test('previous is null for the first assessment of an instrumentId', async () => {
  const assessment = buildAssessment('2027-01-01');
  const database = await openSeededDatabase([
    DRAFT,
    buildAssessment('2026-12-01', { instrumentId: 'other' }),
    assessment,
  ]);

  expect(await selectAssessmentResult(database, assessment.id)).toEqual({
    assessment,
    previous: null,
  });
});

test('a draft has no result', async () => {
  const database = await openSeededDatabase([DRAFT]);

  expect(await selectAssessmentResult(database, DRAFT.id)).toBeNull();
});

test('pages return each result once when completedAt values are equal', async () => {
  const assessments = ['a', 'b', 'c'].map((id) => buildAssessment('2027-01-01', { id }));
  const database = await openSeededDatabase([DRAFT, ...assessments]);

  const firstPage = await selectAssessmentResults(database, 2, null);
  const secondPage = await selectAssessmentResults(database, 2, firstPage[1].assessment);

  expect([...firstPage, ...secondPage].map(({ assessment }) => assessment.id)).toEqual([
    'c',
    'b',
    'a',
  ]);
});

test.each([null, buildAssessment('2027-01-01')])(
  'page query %# needs no table scan and no sort',
  async (cursor) => {
    const database = await openSeededDatabase([]);
    const selectRows = jest.spyOn(database, 'selectRows');
    await selectAssessmentResults(database, 20, cursor);
    const [sql, parameters] = selectRows.mock.calls[0];

    const plan = await database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);

    expect(JSON.stringify(plan)).not.toMatch(/SCAN|TEMP B-TREE/);
  },
);
