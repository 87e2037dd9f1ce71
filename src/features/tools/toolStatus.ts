import {
  ASSESSMENT_LENGTH,
  describeDraftProgress,
  RETAKE_SUGGESTION,
} from '@/content/assessmentStatus';
import { formatCount } from '@/content/formatCount';
import type { AssessmentStatus } from '@/state/assessments/useAssessmentStatus';
import type { DateFormat } from '@/state/dateFormat';

export function describeAssessmentStatus(
  { resumableDraft, lastCompletedLocalDate, shouldSuggestRetake }: AssessmentStatus,
  { formatDate }: DateFormat,
): string {
  if (resumableDraft) return `${describeDraftProgress(resumableDraft)}. Tap to continue.`;
  if (shouldSuggestRetake) return RETAKE_SUGGESTION;
  if (!lastCompletedLocalDate) return `${ASSESSMENT_LENGTH}.`;
  return `Last taken ${formatDate(lastCompletedLocalDate, 'monthDayYear')}.`;
}

export function describeThoughtRecordCounts(completedCount: number, draftCount: number): string {
  const phrases = [
    completedCount > 0 && formatCount(completedCount, 'record'),
    draftCount > 0 && formatCount(draftCount, 'draft'),
  ].filter(Boolean);
  return phrases.length > 0 ? `${phrases.join(' and ')}.` : 'Seven short steps, at your own pace.';
}
