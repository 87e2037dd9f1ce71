import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '@/ui/colors';
import { useTheme } from '@/ui/theme';

/** A symbol of the chart, for a legend. `path` is in a 12 × 12 box. */
export function ChartSymbol({ path, color }: { path: string; color: ColorName }): ReactNode {
  const { colors, isLargeText } = useTheme();
  const size = isLargeText ? 18 : 11;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 12 12">
        <Path d={path} fill={colors[color]} />
      </Svg>
    </View>
  );
}
