import { ASSESSMENT_ITEM_COUNT, UNANSWERED, type DraftAssessment } from './assessment';
import { getElapsedMs, MS_PER_HOUR, type Timestamp } from './timestamp';

export const LAST_ITEM_INDEX = ASSESSMENT_ITEM_COUNT - 1;

const MIN_STALE_DRAFT_AGE_MS = 7 * 24 * MS_PER_HOUR;

/** A stale draft can still be resumed. An incompatible one answers another instrument's wording. */
export type DraftState = 'recent' | 'stale' | 'incompatible';

export function createAssessmentDraft(
  id: string,
  instrumentId: string,
  startedAt: Timestamp,
): DraftAssessment {
  const answers = Array<number>(ASSESSMENT_ITEM_COUNT).fill(UNANSWERED);
  return { id, instrumentId, status: 'draft', answers, startedAt, updatedAt: startedAt };
}

export function getDraftState(
  draft: DraftAssessment,
  instrumentId: string,
  currentTimestamp: Timestamp,
): DraftState {
  if (draft.instrumentId !== instrumentId) return 'incompatible';
  const ageMs = getElapsedMs(draft.startedAt, currentTimestamp);
  return ageMs >= MIN_STALE_DRAFT_AGE_MS ? 'stale' : 'recent';
}

export function countAnswers(answers: number[]): number {
  return answers.filter((answer) => answer !== UNANSWERED).length;
}

export function findUnansweredIndex(answers: number[], startIndex = 0): number | null {
  const itemIndex = answers.indexOf(UNANSWERED, startIndex);
  return itemIndex === -1 ? null : itemIndex;
}

/** The item after the last answered one, so that skipped items do not restart the sequence. */
export function getResumeIndex(answers: number[]): number {
  const lastAnsweredIndex = answers.findLastIndex((answer) => answer !== UNANSWERED);
  return Math.min(lastAnsweredIndex + 1, LAST_ITEM_INDEX);
}
