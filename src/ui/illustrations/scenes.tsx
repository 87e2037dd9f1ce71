import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { PALETTES, SKY_COLORS } from '../colors';
import { SceneLayer } from './SceneLayer';
import { Birds, Hills, Sun, Tree } from './shapes';

interface SceneProps {
  /** From 1 to 5. */
  value: number;
  color: string;
  /** The sky color. A translucent shape is drawn over a copy in this color, so it hides what is behind it. */
  mutedColor: string;
}

function TintedHills({ color, mutedColor }: SceneProps): ReactNode {
  return (
    <SceneLayer>
      <Hills y={146} fills={[mutedColor, mutedColor, mutedColor]} />
      <Hills y={146} fills={[color, color, color]} opacities={[0.2, 0.3, 0.6]} />
    </SceneLayer>
  );
}

function PaleSun(props: { x: number; y: number; radius: number }): ReactNode {
  return (
    <SceneLayer>
      <Sun {...props} fill={SKY_COLORS.paleSun} />
    </SceneLayer>
  );
}

export function SunriseScene(props: SceneProps): ReactNode {
  const stepCount = 5 - props.value;
  return (
    <>
      <SceneLayer
        translateY={stepCount * 24}
        scale={1 - stepCount * 0.05}
        origin={{ x: 205, y: 84 }}
      >
        <Sun x={205} y={84} radius={40} fill={SKY_COLORS.sun} />
      </SceneLayer>
      <SceneLayer isVisible={props.value >= 4}>
        <Birds x={78} y={84} stroke={props.color} />
      </SceneLayer>
      <TintedHills {...props} />
    </>
  );
}

const CLOUD_PATH =
  'M-40 16a16 16 0 0 1-2-31.9A22 22 0 0 1-4-28a26 26 0 0 1 40 12 16 16 0 0 1 4 32Z';
const CLOUD_TRANSFORMS = [
  'translate(128 84) scale(0.8)',
  'translate(196 92) scale(1.15)',
  'translate(290 100) scale(0.95)',
  'translate(70 116) scale(0.7)',
  'translate(236 66) scale(0.9)',
];

export function CloudScene(props: SceneProps): ReactNode {
  return (
    <>
      <PaleSun x={238} y={78} radius={26} />
      {CLOUD_TRANSFORMS.map((transform, index) => (
        <SceneLayer key={transform} isVisible={index < props.value}>
          <Path d={CLOUD_PATH} transform={transform} fill={props.mutedColor} />
          <Path
            d={CLOUD_PATH}
            transform={transform}
            fill={props.color}
            opacity={0.24 + index * 0.11}
          />
        </SceneLayer>
      ))}
      <TintedHills {...props} />
    </>
  );
}

const SIDE_TREES = [
  { x: 140, y: 220, scale: 1.45 },
  { x: 252, y: 232, scale: 1.6 },
  { x: 90, y: 212, scale: 1.1 },
  { x: 304, y: 232, scale: 1.15 },
];

export function TreeScene(props: SceneProps): ReactNode {
  const { value, color, mutedColor } = props;
  return (
    <>
      <PaleSun x={316} y={62} radius={20} />
      <TintedHills {...props} />
      {SIDE_TREES.map((tree, index) => (
        <SceneLayer
          key={tree.x}
          isVisible={index + 1 < value}
          scale={index + 1 < value ? 1 : 0.6}
          origin={tree}
        >
          <Tree {...tree} fill={mutedColor} trunkColor="none" />
          <G opacity={0.62}>
            <Tree {...tree} fill={color} trunkColor={mutedColor} />
          </G>
        </SceneLayer>
      ))}
      <SceneLayer>
        <Tree x={195} y={230} scale={2.1} fill={color} trunkColor={mutedColor} />
      </SceneLayer>
    </>
  );
}

const PETAL_BASE = { x: 195, y: 150 };
/** `spread` is the fraction of the opening angle by which a petal turns. */
const PETALS = [
  { spread: -1, opacity: 0.4 },
  { spread: 1, opacity: 0.4 },
  { spread: -0.5, opacity: 0.65 },
  { spread: 0.5, opacity: 0.65 },
  { spread: 0, opacity: 0.9 },
];

export function FlowerScene(props: SceneProps): ReactNode {
  const openingDegrees = 4 + props.value * 14;
  const stemColor = PALETTES.light.hillNear;
  return (
    <>
      <SceneLayer scale={0.5 + props.value * 0.1} origin={{ x: 195, y: 112 }}>
        <Circle cx={195} cy={112} r={89} fill={props.color} opacity={0.07} />
      </SceneLayer>
      <TintedHills {...props} />
      <SceneLayer>
        <Path d="M195 236V146" stroke={stemColor} strokeWidth={4} strokeLinecap="round" />
        <Path
          d="M195 206c4-22 20-30 38-30-2 20-16 30-38 30ZM195 218c-4-18-16-25-32-25 2 17 13 25 32 25Z"
          fill={stemColor}
        />
      </SceneLayer>
      {PETALS.map(({ spread, opacity }) => (
        <SceneLayer key={spread} rotationDegrees={spread * openingDegrees} origin={PETAL_BASE}>
          <Path
            transform={`translate(${PETAL_BASE.x} ${PETAL_BASE.y})`}
            d="M0 0C-26-20-22-58 0-80 22-58 26-20 0 0Z"
            fill={props.color}
            opacity={opacity}
          />
        </SceneLayer>
      ))}
    </>
  );
}

const STONES = [
  { transform: 'translate(195 212) rotate(-2)', rx: 62, ry: 21 },
  { transform: 'translate(199 176) rotate(4)', rx: 50, ry: 18 },
  { transform: 'translate(192 145) rotate(-5)', rx: 40, ry: 15 },
  { transform: 'translate(198 119) rotate(5)', rx: 30, ry: 13 },
  { transform: 'translate(195 97) rotate(-4)', rx: 20, ry: 10 },
];

export function StoneScene(props: SceneProps): ReactNode {
  return (
    <>
      <PaleSun x={84} y={118} radius={20} />
      <TintedHills {...props} />
      {STONES.map((stone, index) => (
        <SceneLayer
          key={stone.transform}
          isVisible={index < props.value}
          translateY={index < props.value ? 0 : -15}
        >
          <Ellipse {...stone} fill={props.mutedColor} />
          <Ellipse {...stone} fill={props.color} opacity={1 - index * 0.13} />
        </SceneLayer>
      ))}
    </>
  );
}
