import type { CompletedAssessment } from '@/domain/assessment';
import type { Dimension, StrainBand } from '@/domain/checkIn';
import { isInRange } from '@/domain/localDate';
import { MAX_STRAIN } from '@/domain/strain';
import type { TrendSummary } from '@/domain/trend';
import type { Colors } from '@/ui/colors';

// This module does not import echarts, so a screen can use it before the chart is loaded.

/** Everything that determines the drawing. It is serializable. */
export interface ChartModel {
  buckets: TrendSummary[];
  /** One per bucket. An empty string draws no label. */
  axisLabels: string[];
  /** The indexes of the buckets that have an assessment. */
  markerIndexes: number[];
  dimensions: Dimension[];
  /** Defaults to `STRAIN_BAND_LABELS`. */
  bandLabels?: Record<StrainBand, string>;
  width: number;
  height: number;
  colors: Colors;
  fontFamily: string;
  fontSize: number;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The axis extends past 0 and 100, so that a point at either value lies within its band. */
export const STRAIN_AXIS = { min: -5, max: MAX_STRAIN + 5 };
export const MARKER_ROW_HEIGHT = 18;
const GRID_INSET = 5;

/** Symbols are SVG paths in a 12 × 12 box. Shape and dash pattern identify a line without color. */
export const DIMENSION_LINE_STYLES: Record<Dimension, { symbol: string; dashes: number[] }> = {
  energy: { symbol: 'M6 0L12 11H0Z', dashes: [8, 3] },
  guilt: { symbol: 'M1 1H11V11H1Z', dashes: [2, 2] },
  support: { symbol: 'M4 0H8V4H12V8H8V12H4V8H0V4H4Z', dashes: [8, 2, 2, 2] },
  selfCompassion: { symbol: 'M0 1H12L6 12Z', dashes: [4, 4] },
  sittingWeight: { symbol: 'M0 0H12L7 6L12 12H0L5 6Z', dashes: [1, 4] },
};
export const ASSESSMENT_SYMBOL = 'M6 0L12 6L6 12L0 6Z';

/** The area of the bands. */
export function getPlotBox({ width, height, fontSize }: ChartModel): Box {
  const left = 2.4 * fontSize;
  const axisHeight = MARKER_ROW_HEIGHT + 1.4 * fontSize;
  return { left, top: 0, width: width - left, height: height - axisHeight };
}

/** The area of the buckets. It is narrower, so that the first and last point lie within the bands. */
export function getGridBox(model: ChartModel): Box {
  const { left, width, ...plotBox } = getPlotBox(model);
  return { ...plotBox, left: left + GRID_INSET, width: width - 2 * GRID_INSET };
}

export function getBucketWidth(model: ChartModel): number {
  return getGridBox(model).width / model.buckets.length;
}

/** The horizontal center of a bucket. */
export function getBucketX(model: ChartModel, bucketIndex: number): number {
  return getGridBox(model).left + (bucketIndex + 0.5) * getBucketWidth(model);
}

export function getStrainY(model: ChartModel, strain: number): number {
  const { top, height } = getPlotBox(model);
  return top + (height * (STRAIN_AXIS.max - strain)) / (STRAIN_AXIS.max - STRAIN_AXIS.min);
}

export function filterAssessments(
  assessments: CompletedAssessment[],
  bucket: TrendSummary,
): CompletedAssessment[] {
  return assessments.filter(({ completedLocalDate }) => isInRange(completedLocalDate, bucket));
}

export function listMarkerIndexes(
  buckets: TrendSummary[],
  assessments: CompletedAssessment[],
): number[] {
  return buckets.flatMap((bucket, index) =>
    filterAssessments(assessments, bucket).length > 0 ? index : [],
  );
}

/** Labels `labelCount` evenly spaced buckets: the first by its start date, the others by their end date. */
export function listAxisLabels(
  buckets: TrendSummary[],
  labelCount: number,
  formatLabel: (localDate: string) => string,
): string[] {
  const labelIndexes = Array.from({ length: labelCount }, (_, labelIndex) =>
    Math.round((labelIndex * (buckets.length - 1)) / (labelCount - 1)),
  );
  return buckets.map(({ startDate, endDate }, index) =>
    labelIndexes.includes(index) ? formatLabel(index === 0 ? startDate : endDate) : '',
  );
}
