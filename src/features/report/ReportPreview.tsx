import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StrainChart } from '@/components/chart/StrainChart';
import { useChartModel } from '@/components/chart/useChartModel';
import { formatCount } from '@/content/formatCount';
import { REPORT_BAND_LABELS } from '@/content/reportText';
import type { CompletedAssessment } from '@/domain/assessment';
import type { Trend } from '@/domain/trend';
import { useProfile } from '@/state/profile';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/Text';

interface ReportPreviewProps {
  trend: Trend;
  assessments: CompletedAssessment[];
}

/** Shows what the report will disclose, before it is shared. */
export function ReportPreview({ trend, assessments }: ReportPreviewProps): ReactNode {
  const model = useChartModel(trend, assessments, []);
  const { firstName, recipientType, hasCaringEnded } = useProfile();
  const { checkInCount } = trend.summary;
  const items = [
    checkInCount > 0 && `Chart and averages of ${formatCount(checkInCount, 'check-in')}`,
    assessments.length > 0 && 'Your assessment scores',
    firstName !== null && 'Your first name',
    recipientType !== null && `Who you ${hasCaringEnded ? 'cared' : 'care'} for`,
    hasCaringEnded && 'That caring has ended',
  ].filter((item) => item !== false);

  return (
    <Card padding="md" gap="xs">
      <Heading variant="captionStrong">{"What's on the page"}</Heading>
      {checkInCount > 0 && (
        <StrainChart model={{ ...model, bandLabels: REPORT_BAND_LABELS }} summary={trend.summary} />
      )}
      {items.map((item) => (
        <Row key={item} gap="sm">
          <Icon icon={Check} color="primary" size={18} />
          <Text variant="caption">{item}</Text>
        </Row>
      ))}
    </Card>
  );
}
