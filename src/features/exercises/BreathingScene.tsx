import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BreathingPhase } from '@/domain/breathing';
import { SKY_COLORS } from '@/ui/colors';
import { Landscape } from '@/ui/illustrations/Landscape';
import { Hills, SCENE_WIDTH, Stars } from '@/ui/illustrations/shapes';
import { useTheme } from '@/ui/theme';
import { BreathingMoon } from './BreathingMoon';

const VIEW_BOX_HEIGHT = 440;
const HILL_HEIGHT = 128;
/** How far the outer halo may reach below the farthest ridge, in view box units. */
const MOON_OVERLAP = 38;
const COLORS = { skyBottom: '#6F5682', hillFar: '#4F4675', hillMiddle: '#3B3A65' };

/** The points that the header, the text and the footer need. The scene takes the rest of the safe area. */
const RESERVED_HEIGHT = { regularText: 324, largeText: 490 };
const MIN_SCENE_HEIGHT = 220;
const MAX_MOON_WIDTH_FRACTION = 0.82;

const STAR_POSITIONS = [
  { x: 34, y: 44 },
  { x: 96, y: 18 },
  { x: 22, y: 168 },
  { x: 58, y: 282 },
  { x: 300, y: 26 },
  { x: 352, y: 78 },
  { x: 372, y: 204 },
  { x: 336, y: 296 },
];

/** The pacing moon above hills. The nearest hill has the screen's background color. */
export function BreathingScene({ phase }: { phase: BreathingPhase }): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pointsPerUnit = width / SCENE_WIDTH;
  const reservedHeight = RESERVED_HEIGHT[isLargeText ? 'largeText' : 'regularText'];
  const sceneHeight = Math.max(
    height - insets.top - insets.bottom - reservedHeight,
    MIN_SCENE_HEIGHT,
  );
  const skyHeight = sceneHeight - (HILL_HEIGHT - MOON_OVERLAP) * pointsPerUnit;

  return (
    <View>
      <Landscape
        visibleHeight={sceneHeight / pointsPerUnit}
        viewBoxHeight={VIEW_BOX_HEIGHT}
        skyColors={[colors.background, COLORS.skyBottom]}
      >
        <Stars positions={STAR_POSITIONS} fill={SKY_COLORS.moon} />
        <Hills
          y={VIEW_BOX_HEIGHT - HILL_HEIGHT}
          fills={[COLORS.hillFar, COLORS.hillMiddle, colors.background]}
        />
      </Landscape>
      <View style={[styles.sky, { height: skyHeight }]}>
        <BreathingMoon
          phase={phase}
          diameter={Math.min(skyHeight, width * MAX_MOON_WIDTH_FRACTION)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', width: '100%', alignItems: 'center', justifyContent: 'center' },
});
