import type { LineSeriesOption, ScatterSeriesOption } from 'echarts/charts';
import type { GraphicComponentOption, GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';
import type { Dimension } from '@/domain/checkIn';
import { MAX_STRAIN, MIN_AMBER_STRAIN, MIN_RED_STRAIN } from '@/domain/strain';
import { buildBandGraphics } from './bandGraphics';
import {
  ASSESSMENT_SYMBOL,
  DIMENSION_LINE_STYLES,
  getBucketWidth,
  getGridBox,
  MARKER_ROW_HEIGHT,
  STRAIN_AXIS,
  type ChartModel,
} from './chartModel';

type ChartOption = ComposeOption<
  LineSeriesOption | ScatterSeriesOption | GridComponentOption | GraphicComponentOption
>;

const MIN_CENTERED_LABEL_WIDTH_EM = 2.7;

// A null value is a gap, so a value between two gaps is visible only as its symbol.
const LINE_DEFAULTS = { type: 'line', showAllSymbol: true, clip: false } as const;

export function buildChartOption(model: ChartModel): ChartOption {
  const { axisLabels, colors, dimensions, fontFamily, fontSize } = model;
  const labelStyle = { color: colors.textSecondary, fontFamily, fontSize };
  const hasWideBuckets = getBucketWidth(model) >= MIN_CENTERED_LABEL_WIDTH_EM * fontSize;

  return {
    animation: false,
    // Otherwise echarts can shrink the grid, which would then differ from `getGridBox`.
    grid: { ...getGridBox(model), outerBoundsMode: 'none' },
    graphic: buildBandGraphics(model),
    xAxis: {
      type: 'category',
      data: model.buckets.map(({ endDate }) => endDate),
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: {
        ...labelStyle,
        margin: MARKER_ROW_HEIGHT,
        interval: (index) => axisLabels[index] !== '',
        formatter: (_endDate, index) => axisLabels[index] ?? '',
        alignMinLabel: hasWideBuckets ? 'center' : 'left',
        alignMaxLabel: hasWideBuckets ? 'center' : 'right',
      },
    },
    yAxis: {
      ...STRAIN_AXIS,
      splitLine: { show: false },
      axisLabel: {
        ...labelStyle,
        margin: 11,
        customValues: [0, MIN_AMBER_STRAIN, MIN_RED_STRAIN, MAX_STRAIN],
      },
    },
    series: [
      ...dimensions.map((dimension) => buildDimensionSeries(model, dimension)),
      buildStrainSeries(model),
      buildMarkerSeries(model),
    ],
  };
}

function buildStrainSeries({ buckets, colors }: ChartModel): LineSeriesOption {
  const latestIndex = buckets.findLastIndex(({ averages }) => averages !== null);
  const latestPointStyle = {
    symbolSize: 9,
    itemStyle: { color: colors.surface, borderColor: colors.text, borderWidth: 2.5 },
  };

  return {
    ...LINE_DEFAULTS,
    z: 4,
    color: colors.text,
    symbol: 'circle',
    symbolSize: 6,
    lineStyle: { width: 2, join: 'round' },
    data: buckets.map(({ averages }, index) => ({
      value: averages?.strain ?? null,
      ...(index === latestIndex && latestPointStyle),
    })),
  };
}

function buildDimensionSeries(model: ChartModel, dimension: Dimension): LineSeriesOption {
  const { symbol, dashes } = DIMENSION_LINE_STYLES[dimension];
  return {
    ...LINE_DEFAULTS,
    color: model.colors[dimension],
    symbol: `path://${symbol}`,
    symbolSize: 7,
    lineStyle: { width: 1.25, type: dashes },
    data: model.buckets.map(({ averages }) => averages?.dimensions[dimension] ?? null),
  };
}

function buildMarkerSeries({ markerIndexes, colors }: ChartModel): ScatterSeriesOption {
  return {
    type: 'scatter',
    clip: false,
    symbol: `path://${ASSESSMENT_SYMBOL}`,
    symbolSize: 12,
    symbolOffset: [0, MARKER_ROW_HEIGHT / 2],
    itemStyle: { color: colors.primary, opacity: 1 },
    data: markerIndexes.map((index) => [index, STRAIN_AXIS.min]),
  };
}
