import { init, use as registerExtension } from 'echarts/core';
import 'echarts/lib/chart/line';
import 'echarts/lib/chart/scatter';
import 'echarts/lib/component/graphic';
import 'echarts/lib/component/gridSimple';
import { SVGRenderer } from 'echarts/renderers';
import type { SVGVNode } from 'zrender/lib/svg/core.js';
import type SVGPainter from 'zrender/lib/svg/Painter.js';
import type { ChartModel } from './chartModel';
import { buildChartOption } from './chartOption';

// This module evaluates echarts. Reach it only through a dynamic import.

registerExtension(SVGRenderer);

/** The chart as a tree of SVG elements. It needs neither React Native nor a DOM. */
export function buildChartNode(model: ChartModel): SVGVNode {
  const { width, height } = model;
  const chart = init(null, null, { renderer: 'svg', ssr: true, width, height });
  try {
    chart.setOption(buildChartOption(model));
    const painter = chart.getZr().painter as SVGPainter;
    return convertAttributes(painter.renderToVNode({ useViewBox: true }));
  } finally {
    chart.dispose();
  }
}

/**
 * react-native-svg supports neither a CSS `style` string nor `xml:space`. On Android it throws on
 * `pointer-events: visible`, which echarts sets on every unfilled path.
 */
function convertAttributes({ attrs, children, ...node }: SVGVNode): SVGVNode {
  const {
    style = '',
    'xml:space': _xmlSpace,
    'pointer-events': _pointerEvents,
    ...supportedAttrs
  } = attrs;
  const declarations = String(style)
    .split(';')
    .filter(Boolean)
    .map((declaration) => declaration.split(':').map((part) => part.trim()));
  return {
    ...node,
    attrs: { ...supportedAttrs, ...Object.fromEntries(declarations) },
    children: children?.map(convertAttributes),
  };
}
