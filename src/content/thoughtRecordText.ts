import type { RequiredField, ThoughtRecordAnswers } from '@/domain/thoughtRecord';

export const MISSING_FIELD_MESSAGES: Record<RequiredField, string> = {
  situation: 'To complete this record, add a few words about what happened.',
  automaticThought: 'To complete this record, add the thought.',
  beliefBefore: 'To complete this record, set how much you believed the thought.',
  balancedThought: 'To complete this record, add a fairer way to say it. One sentence is enough.',
};

export const REVERTED_TO_DRAFT_MESSAGE =
  'A part that this record needs is blank, so it is a draft again. Nothing else has changed.';

export function formatThoughtLabel(beliefBefore: number | null): string {
  return beliefBefore === null ? 'The thought' : `The thought · believed ${beliefBefore}%`;
}

/** A smaller decrease of the belief rating is described as a small one. */
const MIN_CLEAR_DECREASE = 20;

/** Describes the change from `beliefBefore` to `beliefAfter`. No result is described as a failure. */
export function describeBeliefChange({
  beliefBefore,
  beliefAfter,
}: Pick<ThoughtRecordAnswers, 'beliefBefore' | 'beliefAfter'>): {
  headline: string;
  detail: string;
} {
  if (beliefBefore === null || beliefAfter === null) {
    return {
      headline: 'You looked at a hard thought.',
      detail: 'If it comes back, your answer is here.',
    };
  }
  if (beliefAfter > beliefBefore) {
    return {
      headline: 'It feels closer right now.',
      detail:
        "Looking straight at a thought can stir it up. You didn't do it wrong. It may help to tell someone you trust.",
    };
  }
  if (beliefAfter === beliefBefore) {
    return {
      headline: 'You gave it a fair hearing.',
      detail:
        "The number didn't move, and that is common. Fairer words can take time to feel true.",
    };
  }
  if (beliefBefore - beliefAfter < MIN_CLEAR_DECREASE) {
    return {
      headline: 'The thought eased a little.',
      detail: 'A little counts. Read your words again when it comes back.',
    };
  }
  return {
    headline: 'The thought lost some of its grip.',
    detail: 'If it comes back, your answer is here.',
  };
}
