import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeStrain } from '@/content/trendText';
import type { TrendSummary } from '@/domain/trend';
import { RADIUS } from '@/ui/tokens';
import { getPlotBox, type ChartModel } from './chartModel';

const ChartSvg = lazy(() => import('./ChartSvg'));

/** The drawing alone, without touch handling. It has its final size while echarts loads. */
export function StrainChart({
  model,
  summary,
}: {
  model: ChartModel;
  summary: TrendSummary;
}): ReactNode {
  const { width, height, colors } = model;
  const placeholderStyle = { ...getPlotBox(model), backgroundColor: colors.surfaceMuted };

  return (
    <View
      accessible
      role="img"
      aria-label={`Strain chart. ${describeStrain(summary)}.`}
      style={{ width, height }}
    >
      <Suspense fallback={<View style={[styles.placeholder, placeholderStyle]} />}>
        <ChartSvg key={JSON.stringify(model)} model={model} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', borderRadius: RADIUS.control },
});
