import SvgChart from '@wuba/react-native-echarts/svgChart';
import { useState, type ReactNode } from 'react';
import { buildChartNode } from './buildChartNode';
import type { ChartModel } from './chartModel';

/** Like `SvgChart`, it reads its input on mount only. */
export default function ChartSvg({ model }: { model: ChartModel }): ReactNode {
  const [node] = useState(() => buildChartNode(model));
  return <SvgChart node={node} handleGesture={false} />;
}
