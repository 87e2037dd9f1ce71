import { ASSESSMENT_ITEM_COUNT, type DraftAssessment } from '@/domain/assessment';
import { countAnswers } from '@/domain/assessmentDraft';
import { formatCount } from './formatCount';

export const ASSESSMENT_LENGTH = `${ASSESSMENT_ITEM_COUNT} statements, about 5 minutes`;

export const RETAKE_SUGGESTION = "It's been a month or more. Take it again when you're ready.";

export function describeDraftProgress({ answers }: DraftAssessment): string {
  return `${countAnswers(answers)} of ${ASSESSMENT_ITEM_COUNT} answered`;
}

export function describeUnansweredCount(unansweredCount: number): string {
  if (unansweredCount === 0) return "That's all of them. You can finish now.";
  return `${formatCount(unansweredCount, 'statement')} to answer before you finish.`;
}
