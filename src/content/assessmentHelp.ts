import type { AssessmentConcern } from '@/domain/assessmentFindings';

interface ConcernAdvice {
  title: string;
  body: string;
  /** The description of the row that opens the concern's tool. */
  toolDescription: string;
}

const CONCERN_ADVICE: Record<AssessmentConcern, ConcernAdvice> = {
  sustainedStrain: {
    title: 'Tell your own doctor',
    body: 'You could start with: "Caring for someone has been affecting my own health." Ask about counseling, and about respite care, where someone else takes over for a while.',
    toolDescription: 'One page to take with you',
  },
  burnout: {
    title: 'Hand over one thing',
    body: 'Trying harder does not ease burnout. Carrying less can. People find it easier to say yes to one clear job, like a meal or a short visit.',
    toolDescription: 'The message is already written',
  },
  traumaticStress: {
    title: 'Help your body settle',
    body: 'After so much listening for trouble, your body can stay braced even when all is quiet. A longer breath out is one way to tell it that this minute is safe.',
    toolDescription: 'Right where you are',
  },
  lowSatisfaction: {
    title: 'Give yourself some credit',
    body: 'Much of what you do goes unseen, even by you. You do not have to enjoy caring for it to count.',
    toolDescription: 'Three short steps',
  },
  energy: {
    title: 'Keep a little time for you',
    body: 'You do not have to earn a break, or be at your limit to take one. A few minutes count.',
    toolDescription: "Even if you can't get away",
  },
};

/** Replaces the advice that assumes the user is still caring for someone. */
const AFTER_CARING_ADVICE: Partial<Record<AssessmentConcern, Partial<ConcernAdvice>>> = {
  sustainedStrain: {
    body: 'You could start with: "I was caring for someone, and it has affected my own health." Ask about counseling, or a group for former caregivers.',
  },
  burnout: {
    title: 'Let someone help',
    body: 'Tiredness can last long after the caring ends. People find it easier to say yes to one clear job, like a meal or an errand.',
  },
  lowSatisfaction: {
    body: 'Much of what you did went unseen, even by you. You did not have to enjoy caring for it to count.',
  },
};

export function getConcernAdvice(
  concern: AssessmentConcern,
  hasCaringEnded: boolean,
): ConcernAdvice {
  return { ...CONCERN_ADVICE[concern], ...(hasCaringEnded && AFTER_CARING_ADVICE[concern]) };
}
