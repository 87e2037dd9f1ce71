import { useWindowDimensions } from 'react-native';
import type { CompletedAssessment } from '@/domain/assessment';
import type { Dimension } from '@/domain/checkIn';
import type { Trend } from '@/domain/trend';
import { useDateFormat } from '@/state/dateFormat';
import { useTheme } from '@/ui/theme';
import { SIZE, SPACING, TYPOGRAPHY } from '@/ui/tokens';
import { listAxisLabels, listMarkerIndexes, type ChartModel } from './chartModel';

/** The screen's margin, then the border and `md` padding of the card. */
const HORIZONTAL_INSET = SPACING.screen + 1 + SPACING.md;
const REGULAR_SIZE = { height: 192, fontSize: 13 };
const LARGE_TEXT_SIZE = { height: 260, fontSize: 16 };
const WEEK_DAY_COUNT = 7;
const MIN_WIDTH_FOR_WEEKDAYS_EM = 22.5;

/**
 * The model of a chart that fills a `Card` with `md` padding. The width is calculated rather than
 * measured, so the first frame already has the chart.
 */
export function useChartModel(
  { buckets, summary }: Trend,
  assessments: CompletedAssessment[],
  dimensions: Dimension[],
): ChartModel {
  const { colors, isLargeText } = useTheme();
  const { formatDate } = useDateFormat();
  const width = Math.min(useWindowDimensions().width, SIZE.maxContentWidth) - 2 * HORIZONTAL_INSET;
  const { height, fontSize } = isLargeText ? LARGE_TEXT_SIZE : REGULAR_SIZE;
  const hasWeekdayLabels =
    buckets.length === WEEK_DAY_COUNT && width >= MIN_WIDTH_FOR_WEEKDAYS_EM * fontSize;

  return {
    buckets,
    axisLabels: listAxisLabels(buckets, hasWeekdayLabels ? WEEK_DAY_COUNT : 3, (localDate) =>
      localDate === summary.endDate
        ? 'Today'
        : formatDate(localDate, hasWeekdayLabels ? 'shortWeekday' : 'shortMonthDay'),
    ),
    markerIndexes: listMarkerIndexes(buckets, assessments),
    dimensions,
    width,
    height,
    colors,
    fontFamily: TYPOGRAPHY.label.fontFamily,
    fontSize,
  };
}
