import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { DURATION_MS } from '../tokens';
import { useTransitionStyle } from '../useTransitionStyle';
import { SCENE_WIDTH } from './shapes';

export const SCENE_HEIGHT = 250;

interface SceneLayerProps {
  isVisible?: boolean;
  /** In view box units. */
  translateY?: number;
  rotationDegrees?: number;
  scale?: number;
  /** The center of rotation and scaling, in view box units. */
  origin?: { x: number; y: number };
}

/** One layer of a `DimensionScene`. It is a view, so its changes animate on the UI thread. */
export function SceneLayer({
  isVisible = true,
  translateY = 0,
  rotationDegrees = 0,
  scale = 1,
  origin = { x: 0, y: 0 },
  children,
}: PropsWithChildren<SceneLayerProps>): ReactNode {
  const transitionStyle = useTransitionStyle(['opacity', 'transform'], DURATION_MS.illustration);

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        transitionStyle,
        {
          opacity: isVisible ? 1 : 0,
          transformOrigin: `${formatPercent(origin.x, SCENE_WIDTH)} ${formatPercent(origin.y, SCENE_HEIGHT)}`,
          transform: [
            { translateY: formatPercent(translateY, SCENE_HEIGHT) },
            { rotate: `${rotationDegrees}deg` },
            { scale },
          ],
        },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {children}
      </Svg>
    </Animated.View>
  );
}

/** Rounds to an integer, because React Native's `transformOrigin` parser takes no decimals. */
function formatPercent(length: number, totalLength: number): `${number}%` {
  return `${Math.round((length / totalLength) * 100)}%`;
}
