import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SCENE_WIDTH } from './shapes';

interface LandscapeProps {
  viewBoxHeight: number;
  /** The height of the landscape in view box units. */
  visibleHeight: number;
  skyColors: [top: string, bottom: string];
}

/**
 * A sky gradient behind a scene. The scene keeps its aspect ratio, fills the width and stands on
 * the lower edge, so a short landscape crops the sky and a tall one extends it.
 */
export function Landscape({
  viewBoxHeight,
  visibleHeight,
  skyColors,
  children,
}: PropsWithChildren<LandscapeProps>): ReactNode {
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.landscape, { aspectRatio: SCENE_WIDTH / visibleHeight }]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={skyColors[0]} />
            <Stop offset="1" stopColor={skyColors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.scene, { aspectRatio: SCENE_WIDTH / viewBoxHeight }]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SCENE_WIDTH} ${viewBoxHeight}`}
          preserveAspectRatio="none"
        >
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { width: '100%', overflow: 'hidden' },
  // Extends 1 point past the edge, so that pixel rounding cannot expose the sky below the hills.
  scene: { position: 'absolute', bottom: -1, width: '100%' },
});
