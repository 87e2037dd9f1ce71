import { useState } from 'react';
import { INSTRUMENT } from '@/content/instrument';
import type { DraftAssessment } from '@/domain/assessment';
import { createAssessmentDraft } from '@/domain/assessmentDraft';
import { toTimestamp } from '@/domain/timestamp';
import { useAppContext } from '../AppContext';
import { completeAssessment, saveAssessmentDraft } from './assessmentActions';

interface AssessmentForm {
  id: string;
  answers: number[];
  hasUnsavedChanges: boolean;
  /** Stays true until a write succeeds, so that the error is announced once. */
  hasWriteError: boolean;
  setAnswer(itemIndex: number, answer: number): void;
  /** Resolves to false when the write fails. */
  saveChanges(): Promise<boolean>;
  /** Resolves to false when the write fails. */
  submitAnswers(): Promise<boolean>;
}

/** The assessment form, which persists each answer. `storedDraft` is read once, on mount. */
export function useAssessmentForm(storedDraft: DraftAssessment | null): AssessmentForm {
  const context = useAppContext();
  const { clock, generateId } = context.services;
  const [draft, setDraft] = useState(
    () =>
      storedDraft ??
      createAssessmentDraft(generateId(), INSTRUMENT.instrumentId, toTimestamp(clock.getNow())),
  );
  const [savedDraft, setSavedDraft] = useState(draft);
  const [hasWriteError, setHasWriteError] = useState(false);

  async function writeDraft(
    action: typeof saveAssessmentDraft,
    nextDraft: DraftAssessment,
  ): Promise<boolean> {
    try {
      await action(context, nextDraft);
    } catch {
      setHasWriteError(true);
      return false;
    }
    setSavedDraft(nextDraft);
    setHasWriteError(false);
    return true;
  }

  return {
    id: draft.id,
    answers: draft.answers,
    hasUnsavedChanges: draft !== savedDraft,
    hasWriteError,
    setAnswer(itemIndex, answer) {
      const answers = draft.answers.map((value, index) => (index === itemIndex ? answer : value));
      const nextDraft = { ...draft, answers };
      setDraft(nextDraft);
      void writeDraft(saveAssessmentDraft, nextDraft);
    },
    saveChanges: () => writeDraft(saveAssessmentDraft, draft),
    submitAnswers: () => writeDraft(completeAssessment, draft),
  };
}
