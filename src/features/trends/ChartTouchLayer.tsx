import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getBucketX, getPlotBox, getStrainY, type ChartModel } from '@/components/chart/chartModel';
import { describeStrain, listDimensionValues } from '@/content/trendText';
import type { TrendSummary } from '@/domain/trend';
import { Text } from '@/ui/Text';
import { SIZE } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useHorizontalDrag } from '@/ui/useHorizontalDrag';
import { useBucketLabel } from './useBucketLabel';

const CURSOR_SIZE = 36;

interface ChartTouchLayerProps {
  model: ChartModel;
  /** The indexes of the buckets that have a point or a marker, in ascending order. */
  selectableIndexes: number[];
  selectedIndex: number;
  onSelect: (bucketIndex: number) => void;
}

/** Selects the nearest point on a tap or a horizontal drag. Its buttons are the chart's text equivalent. */
export function ChartTouchLayer({
  model,
  selectableIndexes,
  selectedIndex,
  onSelect,
}: ChartTouchLayerProps): ReactNode {
  const getBucketLabel = useBucketLabel();
  const plotBox = getPlotBox(model);

  // A column extends halfway to each neighbor, so the columns cover the whole width.
  const columns = selectableIndexes.map((bucketIndex, columnIndex) => {
    const previousIndex = selectableIndexes[columnIndex - 1];
    const nextIndex = selectableIndexes[columnIndex + 1];
    const left =
      previousIndex === undefined ? 0 : getBucketX(model, (previousIndex + bucketIndex) / 2);
    const right =
      nextIndex === undefined ? model.width : getBucketX(model, (bucketIndex + nextIndex) / 2);
    return { bucketIndex, left, width: right - left };
  });

  const { gesture, isDragging } = useHorizontalDrag((offsetX) => {
    const column = columns.findLast(({ left }) => left <= offsetX);
    if (column) onSelect(column.bucketIndex);
  });

  function describeBucket(bucket: TrendSummary): string {
    const dimensionValues = listDimensionValues(bucket, model.dimensions);
    return [getBucketLabel(bucket), describeStrain(bucket), ...dimensionValues].join('. ');
  }

  return (
    <GestureDetector gesture={gesture.withTestId('chart-pan')} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Cursor model={model} bucketIndex={selectedIndex} />
        {model.buckets.map((bucket, index) => {
          const column = columns.find(({ bucketIndex }) => bucketIndex === index);
          return (
            column && (
              <Touchable
                key={bucket.endDate}
                label={describeBucket(bucket)}
                aria-expanded={index === selectedIndex}
                onPress={isDragging ? undefined : () => onSelect(index)}
                style={[styles.column, { left: column.left, width: column.width }]}
              />
            )
          );
        })}
        {model.buckets.map(
          (bucket, index) =>
            model.markerIndexes.includes(index) && (
              <Touchable
                key={bucket.endDate}
                label={`Assessment, ${getBucketLabel(bucket)}`}
                aria-expanded={index === selectedIndex}
                onPress={isDragging ? undefined : () => onSelect(index)}
                style={[styles.marker, { left: getBucketX(model, index), top: plotBox.height }]}
              />
            ),
        )}
      </View>
    </GestureDetector>
  );
}

function Cursor({ model, bucketIndex }: { model: ChartModel; bucketIndex: number }): ReactNode {
  const bucket = model.buckets[bucketIndex];
  if (!bucket) return null;
  const { colors } = model;
  const left = getBucketX(model, bucketIndex);
  const { top, height } = getPlotBox(model);

  return (
    <>
      <View style={[styles.cursorLine, { left, top, height, backgroundColor: colors.primary }]} />
      {bucket.averages && (
        <View
          aria-hidden
          style={[
            styles.cursorPoint,
            {
              left,
              top: getStrainY(model, bucket.averages.strain),
              backgroundColor: colors.primary,
              borderColor: colors.surface,
            },
          ]}
        >
          <Text variant="gridLabel" color="onPrimary">
            {bucket.averages.strain}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0 },
  marker: {
    position: 'absolute',
    width: SIZE.minTouchTarget,
    height: SIZE.minTouchTarget,
    marginLeft: -SIZE.minTouchTarget / 2,
    marginTop: -SIZE.minTouchTarget / 4,
  },
  cursorLine: { position: 'absolute', width: 1.5, marginLeft: -0.75 },
  cursorPoint: {
    position: 'absolute',
    width: CURSOR_SIZE,
    height: CURSOR_SIZE,
    marginLeft: -CURSOR_SIZE / 2,
    marginTop: -CURSOR_SIZE / 2,
    borderRadius: CURSOR_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
