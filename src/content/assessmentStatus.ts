import { ASSESSMENT_ITEM_COUNT, type DraftAssessment } from '@/domain/assessment';
import { countAnswers } from '@/domain/assessmentDraft';

export const ASSESSMENT_LENGTH = `${ASSESSMENT_ITEM_COUNT} statements, about 5 minutes`;

export const RETAKE_SUGGESTION = "It's been a month or more. Take it again when you're ready.";

export function describeDraftProgress({ answers }: DraftAssessment): string {
  return `${countAnswers(answers)} of ${ASSESSMENT_ITEM_COUNT} answered`;
}
