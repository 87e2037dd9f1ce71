import type { ReactNode } from 'react';
import { SUBSCALE_BAND_LABELS, SUBSCALE_NAMES } from '@/content/assessmentLabels';
import { SCORE_EXPLANATIONS } from '@/content/assessmentResult';
import type { AssessmentResult, Subscale } from '@/domain/assessment';
import { getScoreLevel } from '@/domain/assessmentFindings';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { Caption, Heading } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { ScoreChange } from './ScoreChange';
import { ScoreScale } from './ScoreScale';
import { getBandTone } from './subscaleStyles';

interface SubscaleCardProps {
  subscale: Subscale;
  result: AssessmentResult;
}

export function SubscaleCard({ subscale, result }: SubscaleCardProps): ReactNode {
  const { isLargeText } = useTheme();
  const { assessment, previous } = result;
  const score = assessment[`${subscale}Score`];
  const band = assessment[`${subscale}Band`];

  return (
    <Card gap="sm">
      <Row gap="sm" justify="space-between" canWrap={isLargeText}>
        <Heading variant="bodyStrong">{SUBSCALE_NAMES[subscale]}</Heading>
        <Badge
          label={`${SUBSCALE_BAND_LABELS[band]} · ${score}`}
          tone={getBandTone(subscale, band)}
        />
      </Row>
      <ScoreScale subscale={subscale} score={score} />
      <Caption>{SCORE_EXPLANATIONS[subscale][getScoreLevel(score)]}</Caption>
      {previous && (
        <ScoreChange
          difference={score - previous[`${subscale}Score`]}
          sinceLocalDate={previous.completedLocalDate}
        />
      )}
    </Card>
  );
}
