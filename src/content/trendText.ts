import type { Dimension } from '@/domain/checkIn';
import type { TrendSummary } from '@/domain/trend';
import { STRAIN_BAND_LABELS } from './dimensions';

/** The name of each dimension in the strain direction, where a higher value is harder. */
export const DIMENSION_STRAIN_NAMES: Record<Dimension, string> = {
  energy: 'Low energy',
  guilt: 'Guilt',
  support: 'Lack of support',
  selfCompassion: 'Self-criticism',
  sittingWeight: 'Weight on the mind',
};

/** The strain of a day, or the average of a longer range, as a phrase. */
export function describeStrain({ startDate, endDate, averages }: TrendSummary): string {
  if (!averages) return 'No check-in';
  const measure = startDate === endDate ? 'Strain' : 'Average strain';
  return `${measure} ${averages.strain}, ${STRAIN_BAND_LABELS[averages.band]}`;
}

export function listDimensionValues({ averages }: TrendSummary, dimensions: Dimension[]): string[] {
  if (!averages) return [];
  return dimensions.map(
    (dimension) => `${DIMENSION_STRAIN_NAMES[dimension]}: ${averages.dimensions[dimension]}`,
  );
}
