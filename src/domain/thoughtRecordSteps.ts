import { isBlank } from './text';
import type { RequiredField, ThoughtRecordAnswers } from './thoughtRecord';

export const THOUGHT_RECORD_STEPS = [
  'guiltType',
  'situation',
  'thought',
  'emotions',
  'evidence',
  'balancedThought',
  'outcome',
] as const;
export type ThoughtRecordStep = (typeof THOUGHT_RECORD_STEPS)[number];

export const REQUIRED_FIELD_STEPS: Record<RequiredField, ThoughtRecordStep> = {
  situation: 'situation',
  automaticThought: 'thought',
  beliefBefore: 'thought',
  balancedThought: 'balancedThought',
};

/** True when `step` has a text field above a second input, and only the text field is answered. */
export function isStepPartlyAnswered(
  step: ThoughtRecordStep,
  answers: ThoughtRecordAnswers,
): boolean {
  if (step === 'thought')
    return !isBlank(answers.automaticThought) && answers.beliefBefore === null;
  if (step === 'evidence') return !isBlank(answers.evidenceFor) && isBlank(answers.evidenceAgainst);
  return false;
}

/** The last step that has an answer, where a reopened draft continues. */
export function findResumeStep(answers: ThoughtRecordAnswers): ThoughtRecordStep {
  if (answers.beliefAfter !== null || answers.outcomeIntensity !== null) return 'outcome';
  if (!isBlank(answers.balancedThought)) return 'balancedThought';
  if (!isBlank(answers.evidenceFor + answers.evidenceAgainst)) return 'evidence';
  if (answers.emotions.length > 0) return 'emotions';
  if (!isBlank(answers.automaticThought) || answers.beliefBefore !== null) return 'thought';
  return 'situation';
}
