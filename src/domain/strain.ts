import {
  DIMENSIONS,
  type CheckIn,
  type CheckInAnswers,
  type Dimension,
  type StrainBand,
} from './checkIn';

export const MIN_AMBER_STRAIN = 40;
export const MIN_RED_STRAIN = 65;
export const MAX_STRAIN = 100;

const STRAIN_PER_TERM_POINT = 5;

/** One answer on a 0–4 scale on which a higher value always means more strain. */
export function getStrainTerm(answers: CheckInAnswers, dimension: Dimension): number {
  const rating = answers[dimension];
  return dimension === 'guilt' || dimension === 'sittingWeight' ? rating - 1 : 5 - rating;
}

/** An integer from 0 to 100, equal to `mean(terms) / 4 * 100` without the rounding error. */
export function calculateStrain(answers: CheckInAnswers): number {
  const termSum = DIMENSIONS.reduce((sum, dimension) => sum + getStrainTerm(answers, dimension), 0);
  return STRAIN_PER_TERM_POINT * termSum;
}

export function getStrainBand(strain: number): StrainBand {
  if (strain >= MIN_RED_STRAIN) return 'red';
  if (strain >= MIN_AMBER_STRAIN) return 'amber';
  return 'green';
}

export function sumStrain(checkIns: CheckIn[]): number {
  return checkIns.reduce((sum, checkIn) => sum + checkIn.strain, 0);
}

/** The mean strain, rounded half up. `checkIns` must not be empty. */
export function calculateAverageStrain(checkIns: CheckIn[]): number {
  return Math.round(sumStrain(checkIns) / checkIns.length);
}

/** A tie resolves to the first of the tied dimensions in `DIMENSIONS`. */
export function findMostStrainedDimension(answers: CheckInAnswers): Dimension {
  return DIMENSIONS.reduce((highest, dimension) =>
    getStrainTerm(answers, dimension) > getStrainTerm(answers, highest) ? dimension : highest,
  );
}
