import type { LocalDate } from './localDate';
import type { Timestamp } from './timestamp';

export const ASSESSMENT_ITEM_COUNT = 30;
export const UNANSWERED = 0;

/** Compassion satisfaction, burnout and secondary traumatic stress. */
export const SUBSCALES = ['cs', 'bo', 'sts'] as const;
export type Subscale = (typeof SUBSCALES)[number];

export type SubscaleBand = 'low' | 'moderate' | 'high';

export const MIN_SUBSCALE_SCORE = 10;
export const MIN_MODERATE_SCORE = 23;
export const MIN_HIGH_SCORE = 42;
export const MAX_SUBSCALE_SCORE = 50;

export type AssessmentScores = Record<`${Subscale}Score`, number> &
  Record<`${Subscale}Band`, SubscaleBand>;

interface AssessmentFields {
  id: string;
  instrumentId: string;
  /** One value per item: `UNANSWERED`, or 1 (never) to 5 (very often). */
  answers: number[];
  startedAt: Timestamp;
  updatedAt: Timestamp;
}

export interface DraftAssessment extends AssessmentFields {
  status: 'draft';
}

export interface CompletedAssessment extends AssessmentFields, AssessmentScores {
  status: 'complete';
  completedAt: Timestamp;
  completedLocalDate: LocalDate;
}

export type Assessment = DraftAssessment | CompletedAssessment;

export interface AssessmentResult {
  assessment: CompletedAssessment;
  /** The latest earlier assessment that has the same `instrumentId`. */
  previous: Pick<CompletedAssessment, 'completedLocalDate' | `${Subscale}Score`> | null;
}

/** The scoring key of ProQOL 5. Item numbers start at 1. */
export const ITEM_NUMBERS: Record<Subscale, number[]> = {
  cs: [3, 6, 12, 16, 18, 20, 22, 24, 27, 30],
  bo: [1, 4, 8, 10, 15, 17, 19, 21, 26, 29],
  sts: [2, 5, 7, 9, 11, 13, 14, 23, 25, 28],
};
export const REVERSED_ITEM_NUMBERS = [1, 4, 15, 17, 29];

export function scoreAssessment(answers: number[]): AssessmentScores {
  const csScore = sumSubscale(answers, 'cs');
  const boScore = sumSubscale(answers, 'bo');
  const stsScore = sumSubscale(answers, 'sts');
  return {
    csScore,
    boScore,
    stsScore,
    csBand: getSubscaleBand(csScore),
    boBand: getSubscaleBand(boScore),
    stsBand: getSubscaleBand(stsScore),
  };
}

function sumSubscale(answers: number[], subscale: Subscale): number {
  return ITEM_NUMBERS[subscale].reduce((sum, itemNumber) => {
    const answer = answers[itemNumber - 1] ?? UNANSWERED;
    if (answer === UNANSWERED) throw new RangeError(`answers has no value for item ${itemNumber}`);
    return sum + (REVERSED_ITEM_NUMBERS.includes(itemNumber) ? 6 - answer : answer);
  }, 0);
}

export function getSubscaleBand(score: number): SubscaleBand {
  if (score >= MIN_HIGH_SCORE) return 'high';
  if (score >= MIN_MODERATE_SCORE) return 'moderate';
  return 'low';
}
