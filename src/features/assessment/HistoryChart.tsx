import type { ReactNode } from 'react';
import { SUBSCALE_NAMES } from '@/content/assessmentLabels';
import { SUBSCALES, type AssessmentResult } from '@/domain/assessment';
import { useDateFormat } from '@/state/dateFormat';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Caption, Heading, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { ScoreSparkline } from './ScoreSparkline';

const MAX_POINT_COUNT = 12;

/** Plots the newest `results` that share the first one's instrument, if there are at least two. */
export function HistoryChart({ results }: { results: AssessmentResult[] }): ReactNode {
  const { formatDate } = useDateFormat();
  const { isLargeText, isSmallScreen } = useTheme();
  const latest = results[0]?.assessment;
  const series = results
    .map(({ assessment }) => assessment)
    .filter(({ instrumentId }) => instrumentId === latest?.instrumentId)
    .slice(0, MAX_POINT_COUNT)
    .reverse();
  const [earliest] = series;

  if (!latest || !earliest || earliest === latest) return null;

  const TitleLayout = isLargeText || isSmallScreen ? Column : Row;

  return (
    <Card>
      <Column gap="xxs">
        <Heading variant="heading">Over time</Heading>
        <Caption>{`${series.length} results since ${formatDate(earliest.completedLocalDate, 'monthDayYear')}`}</Caption>
      </Column>
      {SUBSCALES.map((subscale) => {
        const scoreKey = `${subscale}Score` as const;
        const scores = series.map((assessment) => assessment[scoreKey]);
        return (
          <Column
            key={subscale}
            accessible
            role="img"
            aria-label={`${SUBSCALE_NAMES[subscale]}, oldest first: ${scores.join(', ')}`}
            gap="none"
          >
            <TitleLayout gap="xxs" justify="space-between">
              <Text variant="captionStrong">{SUBSCALE_NAMES[subscale]}</Text>
              <Caption>{`From ${earliest[scoreKey]} to ${latest[scoreKey]}`}</Caption>
            </TitleLayout>
            <ScoreSparkline subscale={subscale} scores={scores} />
          </Column>
        );
      })}
    </Card>
  );
}
