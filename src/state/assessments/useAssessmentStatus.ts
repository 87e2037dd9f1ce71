import { INSTRUMENT } from '@/content/instrument';
import type { DraftAssessment } from '@/domain/assessment';
import { getDraftState, type DraftState } from '@/domain/assessmentDraft';
import { isRetakeDue } from '@/domain/assessmentFindings';
import type { LocalDate } from '@/domain/localDate';
import { useStore } from '../AppContext';
import { useProfile } from '../profile';
import { useAssessmentDraft, useLatestAssessment } from './assessmentQueries';

export interface AssessmentStatus {
  /** Null when there is no draft or its state is `incompatible`. */
  resumableDraft: DraftAssessment | null;
  draftState: DraftState | null;
  lastCompletedLocalDate: LocalDate | null;
  shouldSuggestRetake: boolean;
}

/** Returns undefined until the first read completes. */
export function useAssessmentStatus(): AssessmentStatus | undefined {
  const { currentTimestamp, currentLocalDate } = useStore();
  const { hasCaringEnded } = useProfile();
  const draft = useAssessmentDraft();
  const latest = useLatestAssessment();
  if (draft === undefined || latest === undefined) return undefined;

  const draftState = draft && getDraftState(draft, INSTRUMENT.instrumentId, currentTimestamp);
  const resumableDraft = draftState === 'incompatible' ? null : draft;
  const isDue = latest !== null && isRetakeDue(latest.completedLocalDate, currentLocalDate);
  return {
    resumableDraft,
    draftState,
    lastCompletedLocalDate: latest?.completedLocalDate ?? null,
    shouldSuggestRetake: isDue && !resumableDraft && !hasCaringEnded,
  };
}
