import { DIMENSIONS, type CheckIn, type Dimension } from './checkIn';
import {
  getInsightRange,
  selectChangedDimensionSample,
  selectRisingStrainSample,
  selectSustainedStrainSample,
  selectWeekdaySamples,
} from './insightSamples';
import type { InsightKind } from './insightTypes';
import type { LocalDate } from './localDate';
import { findMaxima } from './statistics';
import { filterCheckIns, sumStrainTerms } from './trend';

/** The dimension lists include ties. Both are empty when all five dimensions are equal. */
export interface CheckInDescription {
  checkInCount: number;
  mostStrainedDimensions: Dimension[];
  leastStrainedDimensions: Dimension[];
  /** The insights that lack enough check-ins to be evaluated, smallest requirement first. */
  pendingKinds: InsightKind[];
}

/** Describes the check-ins of `getInsightRange`, for use when no insight applies. */
export function describeCheckIns(
  checkIns: CheckIn[],
  currentLocalDate: LocalDate,
): CheckInDescription | null {
  const checkInsInRange = filterCheckIns(checkIns, getInsightRange(currentLocalDate));
  if (checkInsInRange.length === 0) return null;
  const getTermSum = (dimension: Dimension): number => sumStrainTerms(checkInsInRange, dimension);
  const mostStrained = findMaxima(DIMENSIONS, getTermSum);
  const leastStrained = findMaxima(DIMENSIONS, (dimension) => -getTermSum(dimension));
  const areAllEqual = mostStrained.length === DIMENSIONS.length;
  return {
    checkInCount: checkInsInRange.length,
    mostStrainedDimensions: areAllEqual ? [] : mostStrained,
    leastStrainedDimensions: areAllEqual ? [] : leastStrained,
    pendingKinds: listPendingKinds(checkInsInRange, currentLocalDate),
  };
}

function listPendingKinds(checkIns: CheckIn[], currentLocalDate: LocalDate): InsightKind[] {
  const kinds: InsightKind[] = [];
  if (!selectSustainedStrainSample(checkIns, currentLocalDate)) kinds.push('sustained_strain');
  if (!selectRisingStrainSample(checkIns, currentLocalDate)) kinds.push('rising_strain');
  if (!selectChangedDimensionSample(checkIns, currentLocalDate)) kinds.push('changed_dimension');
  if (selectWeekdaySamples(checkIns, currentLocalDate).length === 0) {
    kinds.push('highest_strain_weekday');
  }
  return kinds;
}
