import type { ReactNode } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { getSubscaleBand, type Subscale } from '@/domain/assessment';
import { useTheme } from '@/ui/theme';
import { BAND_RANGES, getBandTone, getScoreFraction } from './subscaleStyles';

const PLOT_HEIGHT = 60;
const POINT_RADIUS = 4;
const VERTICAL_PADDING = POINT_RADIUS + 1;
const HORIZONTAL_PADDING_PERCENT = 5;

function getScoreY(score: number): number {
  return VERTICAL_PADDING + (1 - getScoreFraction(score)) * PLOT_HEIGHT;
}

interface ScoreSparklineProps {
  subscale: Subscale;
  /** At least two, oldest first. They are spaced evenly, not by date. */
  scores: number[];
}

export function ScoreSparkline({ subscale, scores }: ScoreSparklineProps): ReactNode {
  const { colors } = useTheme();
  const stepPercent = (100 - 2 * HORIZONTAL_PADDING_PERCENT) / (scores.length - 1);
  const points = scores.map((score, index) => ({
    x: `${HORIZONTAL_PADDING_PERCENT + index * stepPercent}%`,
    y: getScoreY(score),
    color: colors[`${getBandTone(subscale, getSubscaleBand(score))}Fill`],
  }));

  return (
    <Svg width="100%" height={PLOT_HEIGHT + 2 * VERTICAL_PADDING}>
      {BAND_RANGES.map(({ band, minScore, maxScore }) => (
        <Rect
          key={band}
          y={getScoreY(maxScore)}
          width="100%"
          height={getScoreY(minScore) - getScoreY(maxScore)}
          rx={5}
          fill={colors[`${getBandTone(subscale, band)}Muted`]}
          fillOpacity={0.7}
        />
      ))}
      {points.slice(1).map(({ x, y }, index) => (
        <Line
          key={x}
          x1={points[index]?.x}
          y1={points[index]?.y}
          x2={x}
          y2={y}
          stroke={colors.text}
          strokeWidth={1.5}
        />
      ))}
      {points.map(({ x, y, color }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={POINT_RADIUS}
          fill={colors.surface}
          stroke={color}
          strokeWidth={2.5}
        />
      ))}
    </Svg>
  );
}
