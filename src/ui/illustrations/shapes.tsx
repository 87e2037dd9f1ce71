import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

/** Every illustration is drawn in a view box of this width. */
export const SCENE_WIDTH = 390;

interface Position {
  x: number;
  y: number;
}

const HILL_PATHS = [
  'M0 22C40 2 82-4 128 12S214 40 268 22 352-2 390 8V200H0Z',
  'M0 52C52 60 96 36 158 38S262 66 318 56 372 42 390 42V200H0Z',
  'M0 70C46 54 104 62 164 80S300 96 390 74V200H0Z',
];

interface HillsProps {
  y: number;
  /** From the farthest hill to the nearest. */
  fills: [string, string, string];
  opacities?: [number, number, number];
}

export function Hills({ y, fills, opacities }: HillsProps): ReactNode {
  return (
    <G transform={`translate(0 ${y})`}>
      {HILL_PATHS.map((path, index) => (
        <Path key={path} d={path} fill={fills[index]} opacity={opacities?.[index]} />
      ))}
    </G>
  );
}

export function Sun({
  x,
  y,
  radius,
  fill,
}: Position & { radius: number; fill: string }): ReactNode {
  return (
    <>
      <Circle cx={x} cy={y} r={radius * 2.1} fill={fill} opacity={0.1} />
      <Circle cx={x} cy={y} r={radius * 1.5} fill={fill} opacity={0.18} />
      <Circle cx={x} cy={y} r={radius} fill={fill} />
    </>
  );
}

export function Moon({ x, y, scale, fill }: Position & { scale: number; fill: string }): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={fill}>
      <Circle r={44} opacity={0.06} />
      <Circle r={31} opacity={0.08} />
      <Path d="M4-19.6A20 20 0 1 0 19.2 5.6 16 16 0 0 1 4-19.6Z" />
    </G>
  );
}

export function Stars({ positions, fill }: { positions: Position[]; fill: string }): ReactNode {
  return positions.map(({ x, y }, index) => (
    <Circle key={x} cx={x} cy={y} r={index % 2 ? 1.3 : 1} fill={fill} opacity={0.75} />
  ));
}

export function Birds({ x, y, stroke }: Position & { stroke: string }): ReactNode {
  return (
    <Path
      transform={`translate(${x} ${y})`}
      d="M0 0q5-5 9 0 4-5 9 0M24-12q4-4 7 0 3-4 7 0"
      fill="none"
      stroke={stroke}
      strokeWidth={1.6}
      strokeLinecap="round"
      opacity={0.55}
    />
  );
}

interface TreeProps extends Position {
  scale: number;
  fill: string;
  trunkColor: string;
}

export function Tree({ x, y, scale, fill, trunkColor }: TreeProps): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        d="M0-58C14-46 19-32 19-24 19-12 10-7 0-7S-19-12-19-24C-19-32-14-46 0-58Z"
        fill={fill}
      />
      <Path
        d="M0 2V-34M0-16l8-8M0-23l-7-7"
        fill="none"
        stroke={trunkColor}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </G>
  );
}
