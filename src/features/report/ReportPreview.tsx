import type { ReactNode } from 'react';
import { StrainChart } from '@/components/chart/StrainChart';
import { useChartModel } from '@/components/chart/useChartModel';
import { formatCount } from '@/content/formatCount';
import type { CompletedAssessment } from '@/domain/assessment';
import type { Trend } from '@/domain/trend';
import { Card } from '@/ui/Card';
import { Caption } from '@/ui/Text';

interface ReportPreviewProps {
  trend: Trend;
  assessments: CompletedAssessment[];
}

/** Shows what the report will disclose, before it is shared. */
export function ReportPreview({ trend, assessments }: ReportPreviewProps): ReactNode {
  const model = useChartModel(trend, assessments, []);
  const { checkInCount } = trend.summary;
  const checkInText = `this chart, the averages of ${formatCount(checkInCount, 'check-in')}, any recent rise`;
  const assessmentText = assessments.length > 0 ? 'your assessment scores' : null;
  const contents = [checkInCount > 0 && checkInText, assessmentText].filter(Boolean).join(', ');

  return (
    <Card padding="md" gap="sm">
      {checkInCount > 0 && <StrainChart model={model} summary={trend.summary} />}
      <Caption>It shows {contents} and the details in your profile.</Caption>
    </Card>
  );
}
