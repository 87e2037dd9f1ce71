import type { GraphicComponentOption } from 'echarts/components';
import { STRAIN_BAND_LABELS } from '@/content/dimensions';
import { findMaxima } from '@/domain/statistics';
import { MIN_AMBER_STRAIN, MIN_RED_STRAIN } from '@/domain/strain';
import {
  getBucketX,
  getPlotBox,
  getStrainY,
  STRAIN_AXIS,
  type Box,
  type ChartModel,
} from './chartModel';

const RADIUS = 10;
const LABEL_INSET = { x: 8, y: 4 };
const CHARACTER_WIDTH_EM = 0.55;
const POINT_CLEARANCE = 3;

const BANDS = [
  {
    band: 'green',
    tone: 'bandGreen',
    min: STRAIN_AXIS.min,
    max: MIN_AMBER_STRAIN,
    radii: [0, 0, RADIUS, RADIUS],
  },
  { band: 'amber', tone: 'bandAmber', min: MIN_AMBER_STRAIN, max: MIN_RED_STRAIN, radii: [0] },
  {
    band: 'red',
    tone: 'bandRed',
    min: MIN_RED_STRAIN,
    max: STRAIN_AXIS.max,
    radii: [RADIUS, RADIUS, 0, 0],
  },
] as const;

/** The three labeled bands, and a line at each threshold, because their fills match in grayscale. */
export function buildBandGraphics(model: ChartModel): GraphicComponentOption[] {
  const { bandLabels = STRAIN_BAND_LABELS, colors, fontFamily, fontSize } = model;
  const { left, width } = getPlotBox(model);

  const bands = BANDS.flatMap(({ band, tone, min, max, radii }): GraphicComponentOption[] => {
    const top = getStrainY(model, max);
    const height = getStrainY(model, min) - top;
    const text = bandLabels[band];
    const labelBox = findLabelBox(model, { left, top, width, height }, text, band === 'green');
    return [
      {
        type: 'rect',
        shape: { x: left, y: top, width, height, r: [...radii] },
        style: { fill: colors[`${tone}Muted`] },
      },
      {
        type: 'text',
        x: labelBox.left,
        y: labelBox.top,
        style: { text, fill: colors[tone], fontFamily, fontSize },
      },
    ];
  });

  const thresholds = [MIN_AMBER_STRAIN, MIN_RED_STRAIN].map((strain): GraphicComponentOption => {
    const y = getStrainY(model, strain);
    return {
      type: 'line',
      shape: { x1: left, y1: y, x2: left + width, y2: y },
      style: { stroke: colors.borderStrong, lineWidth: 0.5 },
    };
  });

  return [...bands, ...thresholds];
}

/** The position in `bandBox` that the strain line crosses least. A tie resolves to the leftmost. */
function findLabelBox(model: ChartModel, bandBox: Box, text: string, prefersBottom: boolean): Box {
  const width = text.length * model.fontSize * CHARACTER_WIDTH_EM;
  const height = model.fontSize;
  const tops = [bandBox.top + LABEL_INSET.y, bandBox.top + bandBox.height - height - LABEL_INSET.y];
  if (prefersBottom) tops.reverse();
  const freeWidth = bandBox.width - width - 2 * LABEL_INSET.x;
  const candidates = [0, 1, 0.25, 0.5, 0.75].flatMap((fraction) =>
    tops.map((top) => ({
      left: bandBox.left + LABEL_INSET.x + fraction * freeWidth,
      top,
      width,
      height,
    })),
  );

  const segmentBoxes = listSegmentBoxes(model);
  const [labelBox = bandBox] = findMaxima(
    candidates,
    (candidate) => -segmentBoxes.filter((box) => doBoxesOverlap(box, candidate)).length,
  );
  return labelBox;
}

/** The bounding box of each point of the strain line with its segment to the next point. */
function listSegmentBoxes(model: ChartModel): Box[] {
  return model.buckets.flatMap(({ averages }, index) => {
    if (!averages) return [];
    const next = model.buckets[index + 1]?.averages;
    const strains = [averages.strain, next?.strain ?? averages.strain];
    const left = getBucketX(model, index) - POINT_CLEARANCE;
    const top = getStrainY(model, Math.max(...strains)) - POINT_CLEARANCE;
    return {
      left,
      top,
      width: getBucketX(model, next ? index + 1 : index) + POINT_CLEARANCE - left,
      height: getStrainY(model, Math.min(...strains)) + POINT_CLEARANCE - top,
    };
  });
}

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}
