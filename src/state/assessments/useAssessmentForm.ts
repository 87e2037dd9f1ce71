import { useState } from 'react';
import { INSTRUMENT } from '@/content/instrument';
import type { DraftAssessment } from '@/domain/assessment';
import { createAssessmentDraft } from '@/domain/assessmentDraft';
import { toTimestamp } from '@/domain/timestamp';
import { useServices } from '../ServicesContext';
import { useAction } from '../useAction';
import { completeAssessment, saveAssessmentDraft } from './assessmentActions';

interface AssessmentForm {
  answers: number[];
  hasWriteError: boolean;
  /** True when the last write of the draft failed, so `answers` exists only in memory. */
  hasUnsavedAnswers: boolean;
  setAnswer(itemIndex: number, answer: number): void;
  retrySave(callbacks: { onSuccess(): void; onError(): void }): void;
  submitAnswers(onSuccess: (id: string) => void): void;
}

/** The assessment form, which persists each answer. `storedDraft` is read once, on mount. */
export function useAssessmentForm(storedDraft: DraftAssessment | null): AssessmentForm {
  const { clock, generateId } = useServices();
  const [draft, setDraft] = useState(
    () =>
      storedDraft ??
      createAssessmentDraft(generateId(), INSTRUMENT.instrumentId, toTimestamp(clock.getNow())),
  );
  const save = useAction(saveAssessmentDraft);
  const complete = useAction(completeAssessment);
  const isSubmitted = complete.isPending || complete.isSuccess;
  const hasUnsavedAnswers = save.isError && !isSubmitted;

  return {
    answers: draft.answers,
    hasWriteError: hasUnsavedAnswers || complete.isError,
    hasUnsavedAnswers,
    setAnswer(itemIndex, answer) {
      if (isSubmitted) return;
      const answers = draft.answers.map((value, index) => (index === itemIndex ? answer : value));
      setDraft({ ...draft, answers });
      save.mutate({ ...draft, answers });
    },
    retrySave: (callbacks) => save.mutate(draft, callbacks),
    submitAnswers(onSuccess) {
      if (!isSubmitted) complete.mutate(draft, { onSuccess: () => onSuccess(draft.id) });
    },
  };
}
