import type { RequiredField, ThoughtRecordAnswers } from '@/domain/thoughtRecord';

export const MISSING_FIELD_MESSAGES: Record<RequiredField, string> = {
  situation: 'To complete this record, add a few words about what happened.',
  automaticThought: 'To complete this record, add the thought.',
  beliefBefore: 'To complete this record, set how much you believed the thought.',
  balancedThought: 'To complete this record, add a fairer way to say it. One sentence is enough.',
};

export const REVERTED_TO_DRAFT_MESSAGE =
  'One answer is now blank, so this record is a draft again. Everything else is kept.';

export function formatThoughtLabel(beliefBefore: number | null): string {
  return beliefBefore === null ? 'The thought' : `The thought · believed ${beliefBefore}%`;
}

const REREAD_REMINDER = 'If it comes back, your answer is here.';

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
      detail: REREAD_REMINDER,
    };
  }
  if (beliefAfter === 0) {
    return { headline: "You don't believe that thought now.", detail: REREAD_REMINDER };
  }
  if (beliefAfter > beliefBefore) {
    return {
      headline: 'The thought feels stronger right now.',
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
    detail: REREAD_REMINDER,
  };
}
