import type { Dimension } from './checkIn';

// Strain values are integers, rounded half up.

export interface RisingStrainInsight {
  kind: 'rising_strain';
  baselineMean: number;
  /** The weighted recent strain minus the baseline mean. At least 10. */
  strainIncrease: number;
  /** The dimension whose strain term rose most, or null when several are tied. */
  mostIncreasedDimension: Dimension | null;
}

/** All values cover the last 14 days. */
export interface SustainedStrainInsight {
  kind: 'sustained_strain';
  averageStrain: number;
  checkInCount: number;
  redDayCount: number;
}

export interface HighestStrainWeekdayInsight {
  kind: 'highest_strain_weekday';
  /** The ISO weekday: 1 is Monday and 7 is Sunday. */
  weekday: number;
  weekdayMean: number;
  otherWeekdaysMean: number;
  weekdayCheckInCount: number;
}

/** The ratings are unrounded means of the 1–5 answers over two consecutive 4-week periods. */
export interface ChangedDimensionInsight {
  kind: 'changed_dimension';
  dimension: Dimension;
  /** True when the strain term fell, such as with a higher `energy` or a lower `guilt`. */
  isImprovement: boolean;
  baselineMeanRating: number;
  recentMeanRating: number;
}

export type TodayInsight = SustainedStrainInsight | RisingStrainInsight;
export type Insight = TodayInsight | HighestStrainWeekdayInsight | ChangedDimensionInsight;
export type InsightKind = Insight['kind'];
