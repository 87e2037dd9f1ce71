import {
  getSubscaleBand,
  MAX_SUBSCALE_SCORE,
  MIN_MODERATE_SCORE,
  MIN_SUBSCALE_SCORE,
  type AssessmentScores,
} from './assessment';
import { countDaysBetween, type LocalDate } from './localDate';
import type { Concern } from './tool';

const MIN_UPPER_MODERATE_SCORE = 32;
const RETAKE_INTERVAL_DAYS = 30;

/** A band, with the wide moderate band split in two. */
export type ScoreLevel = 'low' | 'lowerModerate' | 'upperModerate' | 'high';

/** The last three name the subscales that score at least `MIN_UPPER_MODERATE_SCORE`. */
export type FatiguePattern = 'low' | 'moderate' | 'burnout' | 'traumaticStress' | 'combined';

export type AssessmentConcern = Extract<
  Concern,
  'burnout' | 'traumaticStress' | 'lowSatisfaction' | 'sustainedStrain' | 'energy'
>;

export function getScoreLevel(score: number): ScoreLevel {
  const band = getSubscaleBand(score);
  if (band !== 'moderate') return band;
  return score >= MIN_UPPER_MODERATE_SCORE ? 'upperModerate' : 'lowerModerate';
}

export function getFatiguePattern({ boScore, stsScore }: AssessmentScores): FatiguePattern {
  const hasBurnout = boScore >= MIN_UPPER_MODERATE_SCORE;
  const hasTraumaticStress = stsScore >= MIN_UPPER_MODERATE_SCORE;
  if (hasBurnout && hasTraumaticStress) return 'combined';
  if (hasBurnout) return 'burnout';
  if (hasTraumaticStress) return 'traumaticStress';
  return Math.max(boScore, stsScore) >= MIN_MODERATE_SCORE ? 'moderate' : 'low';
}

/** Most urgent first. It ends with `energy`, so every result has a next step. */
export function listAssessmentConcerns(scores: AssessmentScores): AssessmentConcern[] {
  const { csScore, boScore, stsScore } = scores;
  const needsDoctor = Math.max(boScore, stsScore) >= MIN_UPPER_MODERATE_SCORE;
  const findings = [
    { concern: 'burnout', severity: boScore, isPresent: boScore >= MIN_MODERATE_SCORE },
    { concern: 'traumaticStress', severity: stsScore, isPresent: stsScore >= MIN_MODERATE_SCORE },
    {
      concern: 'lowSatisfaction',
      severity: MIN_SUBSCALE_SCORE + MAX_SUBSCALE_SCORE - csScore,
      isPresent: csScore < MIN_UPPER_MODERATE_SCORE,
    },
  ] as const;
  const subscaleConcerns = findings
    .filter(({ isPresent }) => isPresent)
    .sort((first, second) => second.severity - first.severity)
    .map(({ concern }) => concern);

  return needsDoctor
    ? ['sustainedStrain', ...subscaleConcerns, 'energy']
    : [...subscaleConcerns, 'energy'];
}

export function isRetakeDue(completedLocalDate: LocalDate, currentLocalDate: LocalDate): boolean {
  return countDaysBetween(completedLocalDate, currentLocalDate) >= RETAKE_INTERVAL_DAYS;
}
