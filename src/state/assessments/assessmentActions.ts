import {
  deleteAssessmentDraftRow,
  deleteAssessmentRow,
  selectAssessmentResult,
  upsertAssessments,
} from '@/database/assessmentRepository';
import { scoreAssessment, type Assessment, type DraftAssessment } from '@/domain/assessment';
import { toLocalDate } from '@/domain/localDate';
import { toTimestamp } from '@/domain/timestamp';
import type { AppContext } from '../AppContext';
import { refreshQueries } from '../queries';

/** Stores `draft` as the only draft. */
export function saveAssessmentDraft(context: AppContext, draft: DraftAssessment): Promise<void> {
  const updatedAt = toTimestamp(context.services.clock.getNow());
  return replaceDraft(context, { ...draft, updatedAt });
}

/** Rejects with a `RangeError` when `draft` has an unanswered item. */
export async function completeAssessment(
  context: AppContext,
  draft: DraftAssessment,
): Promise<void> {
  const now = context.services.clock.getNow();
  await replaceDraft(context, {
    ...draft,
    ...scoreAssessment(draft.answers),
    status: 'complete',
    updatedAt: toTimestamp(now),
    completedAt: toTimestamp(now),
    completedLocalDate: toLocalDate(now),
  });
}

export async function deleteAssessment(context: AppContext, id: string): Promise<void> {
  await deleteAssessmentRow(context.database, id);
  await refreshQueries(context, ['assessments']);
}

/** Writes nothing when `assessment.id` is already complete, because that row is immutable. */
async function replaceDraft(context: AppContext, assessment: Assessment): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    if (await selectAssessmentResult(transaction, assessment.id)) return;
    await deleteAssessmentDraftRow(transaction);
    await upsertAssessments(transaction, [assessment]);
  });
  await refreshQueries(context, ['assessments']);
}
