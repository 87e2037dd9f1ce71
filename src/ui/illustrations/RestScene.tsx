import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { PALETTES, SKY_COLORS } from '../colors';
import { Landscape } from './Landscape';
import { Hills, Moon, Stars, Tree } from './shapes';

const VIEW_BOX_HEIGHT = 316;
const COLORS = {
  skyBottom: '#8A6486',
  hillFar: '#5C4F7C',
  hillMiddle: '#403F6B',
  silhouette: '#1D1F3D',
  window: '#F8CF7E',
};

const STAR_POSITIONS = [
  { x: 38, y: 128 },
  { x: 92, y: 112 },
  { x: 140, y: 146 },
  { x: 206, y: 118 },
  { x: 366, y: 162 },
  { x: 64, y: 168 },
  { x: 230, y: 170 },
];

/** A house under the moon. Its nearest hill has the background color of `NightTheme`. */
export function RestScene({ visibleHeight = 204 }: { visibleHeight?: number }): ReactNode {
  const { background } = PALETTES.night;

  return (
    <Landscape
      visibleHeight={visibleHeight}
      viewBoxHeight={VIEW_BOX_HEIGHT}
      skyColors={[background, COLORS.skyBottom]}
    >
      <Stars positions={STAR_POSITIONS} fill={SKY_COLORS.moon} />
      <Moon x={292} y={162} scale={1.05} fill={SKY_COLORS.moon} />
      <Hills y={188} fills={[COLORS.hillFar, COLORS.hillMiddle, background]} />
      <G transform="translate(96 252)">
        <Path d="M-15 2V-17L0-30 15-17V2Z" fill={COLORS.silhouette} />
        <Rect x={-4.5} y={-15} width={9} height={10} rx={2} fill={COLORS.window} />
      </G>
      <Tree x={128} y={261} scale={0.62} fill={COLORS.silhouette} trunkColor={COLORS.hillMiddle} />
    </Landscape>
  );
}
