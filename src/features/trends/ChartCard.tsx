import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ASSESSMENT_SYMBOL, filterAssessments } from '@/components/chart/chartModel';
import { StrainChart } from '@/components/chart/StrainChart';
import { useChartModel } from '@/components/chart/useChartModel';
import type { CompletedAssessment } from '@/domain/assessment';
import type { CheckIn, Dimension } from '@/domain/checkIn';
import type { DateRange } from '@/domain/localDate';
import { filterCheckIns, type Trend } from '@/domain/trend';
import { Card } from '@/ui/Card';
import { playLightHaptic } from '@/ui/haptics';
import { Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/Text';
import { BucketDetails } from './BucketDetails';
import { ChartSymbol } from './ChartSymbol';
import { ChartTouchLayer } from './ChartTouchLayer';
import { DimensionChips } from './DimensionChips';

interface ChartCardProps {
  trend: Trend;
  assessments: CompletedAssessment[];
  recentCheckIns: CheckIn[];
}

export function ChartCard({ trend, assessments, recentCheckIns }: ChartCardProps): ReactNode {
  const [dimensions, setDimensions] = useState<Dimension[]>([]);
  // The selection is a date range, so it cannot move to another date when the window changes.
  const [selection, setSelection] = useState<DateRange | undefined>();
  const model = useChartModel(trend, assessments, dimensions);
  const { buckets, markerIndexes } = model;

  const selectableIndexes = buckets.flatMap(({ averages }, index) =>
    averages || markerIndexes.includes(index) ? index : [],
  );
  const selectedIndex = buckets.findIndex(
    ({ startDate, endDate }, index) =>
      startDate === selection?.startDate &&
      endDate === selection.endDate &&
      selectableIndexes.includes(index),
  );
  const selectedBucket = buckets[selectedIndex];
  const isWeekly = buckets.some(({ startDate, endDate }) => startDate !== endDate);

  function selectBucket(bucketIndex: number): void {
    if (bucketIndex === selectedIndex) return;
    playLightHaptic();
    setSelection(buckets[bucketIndex]);
  }

  function createStepHandler(step: -1 | 1): (() => void) | undefined {
    const bucketIndex = selectableIndexes[selectableIndexes.indexOf(selectedIndex) + step];
    return bucketIndex === undefined ? undefined : () => selectBucket(bucketIndex);
  }

  return (
    <Card padding="md" gap="xs">
      <Row justify="space-between" gap="xs" canWrap>
        <Heading variant="captionStrong">{isWeekly ? 'Strain by week' : 'Strain by day'}</Heading>
        {markerIndexes.length > 0 && (
          <Row gap="xs">
            <ChartSymbol path={ASSESSMENT_SYMBOL} color="primary" />
            <Text variant="label" color="textSecondary">
              Assessment
            </Text>
          </Row>
        )}
      </Row>
      <View>
        <StrainChart model={model} summary={trend.summary} />
        <ChartTouchLayer
          model={model}
          selectableIndexes={selectableIndexes}
          selectedIndex={selectedIndex}
          onSelect={selectBucket}
        />
      </View>
      {selectedBucket && (
        <BucketDetails
          bucket={selectedBucket}
          latestCheckIn={filterCheckIns(recentCheckIns, selectedBucket).at(-1)}
          assessments={filterAssessments(assessments, selectedBucket)}
          dimensions={dimensions}
          onPrevious={createStepHandler(-1)}
          onNext={createStepHandler(1)}
          onClose={() => setSelection(undefined)}
        />
      )}
      <DimensionChips dimensions={dimensions} onChange={setDimensions} />
    </Card>
  );
}
