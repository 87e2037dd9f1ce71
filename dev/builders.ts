import {
  ASSESSMENT_ITEM_COUNT,
  scoreAssessment,
  type CompletedAssessment,
} from '@/domain/assessment';
import type { CheckIn, CheckInAnswers, Rating } from '@/domain/checkIn';
import type { LocalDate } from '@/domain/localDate';
import { calculateStrain, getStrainBand } from '@/domain/strain';
import type { ThoughtRecord } from '@/domain/thoughtRecord';
import type { Timestamp } from '@/domain/timestamp';

/** 17:00 UTC, which falls on `localDate` in the Americas, Europe and Africa. */
export function buildTimestamp(localDate: LocalDate): Timestamp {
  return `${localDate}T17:00:00.000Z`;
}

/** Answers that spread `strain`, a multiple of 5, evenly over the dimensions. */
function buildAnswers(strain: number): CheckInAnswers {
  function getTerm(dimensionIndex: number): number {
    return Math.floor((strain / 5 + 4 - dimensionIndex) / 5);
  }
  return {
    energy: (5 - getTerm(0)) as Rating,
    guilt: (1 + getTerm(1)) as Rating,
    support: (5 - getTerm(2)) as Rating,
    selfCompassion: (5 - getTerm(3)) as Rating,
    sittingWeight: (1 + getTerm(4)) as Rating,
  };
}

/** `strain` selects default answers. The result's strain and band always match its answers. */
export function buildCheckIn(
  localDate: LocalDate,
  { strain = 50, ...overrides }: Partial<Omit<CheckIn, 'band'>> = {},
): CheckIn {
  const fields = {
    id: `check-in-${localDate}`,
    localDate,
    ...buildAnswers(strain),
    sittingNote: null,
    createdAt: buildTimestamp(localDate),
    updatedAt: buildTimestamp(localDate),
    ...overrides,
  };
  const actualStrain = calculateStrain(fields);
  return { ...fields, strain: actualStrain, band: getStrainBand(actualStrain) };
}

/** The result's scores and bands always match its answers. */
export function buildAssessment(
  localDate: LocalDate,
  overrides: Partial<CompletedAssessment> = {},
): CompletedAssessment {
  const answers = overrides.answers ?? Array<number>(ASSESSMENT_ITEM_COUNT).fill(3);
  return {
    id: `assessment-${localDate}`,
    instrumentId: 'caregiver-adaptation-1',
    status: 'complete',
    answers,
    startedAt: buildTimestamp(localDate),
    updatedAt: buildTimestamp(localDate),
    completedAt: buildTimestamp(localDate),
    completedLocalDate: localDate,
    ...overrides,
    ...scoreAssessment(answers),
  };
}

export function buildThoughtRecord(
  localDate: LocalDate,
  overrides: Partial<ThoughtRecord> = {},
): ThoughtRecord {
  return {
    id: `thought-record-${localDate}`,
    guiltType: 'resentment',
    status: 'complete',
    situation: 'My brother called from his vacation while I was changing the sheets again.',
    automaticThought: "A good daughter wouldn't feel this way.",
    beliefBefore: 85,
    emotions: [{ name: 'Guilty', intensity: 80 }],
    evidenceFor: 'I was short with Dad for the rest of the evening.',
    evidenceAgainst:
      'I still made his dinner and sat with him. I have not had a day off since May.',
    balancedThought:
      "I resent the situation, not Dad. I keep showing up, and I'm allowed to be tired.",
    beliefAfter: 40,
    outcomeIntensity: 45,
    createdAt: buildTimestamp(localDate),
    updatedAt: buildTimestamp(localDate),
    ...overrides,
  };
}
