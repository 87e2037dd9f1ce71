import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../theme';
import { DURATION_MS } from '../tokens';
import { useTransitionStyle } from '../useTransitionStyle';
import { SCENE_HEIGHT } from './SceneLayer';
import { CloudScene, FlowerScene, StoneScene, SunriseScene, TreeScene } from './scenes';
import { SCENE_WIDTH } from './shapes';

const SCENES = {
  energy: SunriseScene,
  guilt: CloudScene,
  support: TreeScene,
  selfCompassion: FlowerScene,
  sittingWeight: StoneScene,
};
export type SceneName = keyof typeof SCENES;

const UNANSWERED_VALUE = 3;

interface DimensionSceneProps {
  name: SceneName;
  /** From 1 to 5. Null draws the middle value, faded. */
  value: number | null;
  /** Lowers the scene by this many points, to keep its sky in a short container. */
  bottomCrop?: number;
}

/** Fills its parent, which sets the size and the corner radius. */
export function DimensionScene({ name, value, bottomCrop = 0 }: DimensionSceneProps): ReactNode {
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle('opacity', DURATION_MS.illustration);
  const Scene = SCENES[name];
  const mutedColor = colors[`${name}Muted`];

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.sky, { backgroundColor: mutedColor }]}
    >
      <Animated.View
        needsOffscreenAlphaCompositing
        style={[
          styles.scene,
          { bottom: -1 - bottomCrop, opacity: value === null ? 0.5 : 1 },
          transitionStyle,
        ]}
      >
        <Scene value={value ?? UNANSWERED_VALUE} color={colors[name]} mutedColor={mutedColor} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden' },
  scene: { position: 'absolute', width: '100%', aspectRatio: SCENE_WIDTH / SCENE_HEIGHT },
});
