import { selectAssessmentDraft, selectAssessmentResult } from '@/database/assessmentRepository';
import { buildAssessmentDraft } from '../../../dev/assessmentBuilders';
import { parseDateTime } from '../../../dev/fakes/createFakeClock';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createTestDatabaseFile } from '../../../test/createTestDatabaseFile';
import { startApp } from '../startApp';
import { completeAssessment, deleteAssessment, saveAssessmentDraft } from './assessmentActions';

const PARTIAL_DRAFT = buildAssessmentDraft('2027-01-13', 29);
const FULL_DRAFT = buildAssessmentDraft('2027-01-13', 30);

let context;

beforeEach(async () => {
  context = await startApp(createFakeServices(createTestDatabaseFile()));
});

function selectStatuses() {
  return context.database.selectRows('SELECT id, status FROM assessments ORDER BY id');
}

test('saving a draft replaces a draft with another id', async () => {
  await saveAssessmentDraft(context, { ...PARTIAL_DRAFT, id: 'old' });

  await saveAssessmentDraft(context, { ...PARTIAL_DRAFT, id: 'new' });

  expect(await selectStatuses()).toEqual([{ id: 'new', status: 'draft' }]);
});

test('a failed insert keeps the stored draft', async () => {
  await saveAssessmentDraft(context, PARTIAL_DRAFT);
  context.services.databaseFile.shouldFail = (sql) => sql.includes('INSERT');

  await expect(saveAssessmentDraft(context, FULL_DRAFT)).rejects.toThrow();

  expect((await selectAssessmentDraft(context.database)).answers).toEqual(PARTIAL_DRAFT.answers);
});

test('completion stores the local date, not the UTC date', async () => {
  context.services.clock.setNow(parseDateTime('2027-01-14T23:30'));

  await completeAssessment(context, FULL_DRAFT);

  expect((await selectAssessmentResult(context.database, FULL_DRAFT.id)).assessment).toMatchObject({
    completedAt: '2027-01-15T04:30:00.000Z',
    completedLocalDate: '2027-01-14',
  });
});

test('completion rejects a draft with an unanswered item', async () => {
  await expect(completeAssessment(context, PARTIAL_DRAFT)).rejects.toThrow(RangeError);
});

test('a draft save queued after completion does not undo it', async () => {
  await Promise.all([
    completeAssessment(context, FULL_DRAFT),
    saveAssessmentDraft(context, PARTIAL_DRAFT),
  ]);

  expect(await selectStatuses()).toEqual([{ id: FULL_DRAFT.id, status: 'complete' }]);
});

test('a second completion does not change the result', async () => {
  await completeAssessment(context, FULL_DRAFT);

  await completeAssessment(context, { ...FULL_DRAFT, answers: Array(30).fill(5) });

  const { assessment } = await selectAssessmentResult(context.database, FULL_DRAFT.id);
  expect(assessment.answers).toEqual(FULL_DRAFT.answers);
});

test('a draft save in flight does not restore a deleted draft', async () => {
  await Promise.all([
    saveAssessmentDraft(context, PARTIAL_DRAFT),
    deleteAssessment(context, PARTIAL_DRAFT.id),
  ]);

  expect(await selectStatuses()).toEqual([]);
});
