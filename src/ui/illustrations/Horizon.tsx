import type { ReactNode } from 'react';
import { SKY_COLORS } from '../colors';
import { useTheme } from '../theme';
import { Landscape } from './Landscape';
import { Birds, Hills, Moon, Stars, Sun, Tree } from './shapes';

const VIEW_BOX_HEIGHT = 210;

const STAR_POSITIONS = [
  { x: 40, y: 60 },
  { x: 120, y: 88 },
  { x: 196, y: 50 },
  { x: 350, y: 42 },
  { x: 236, y: 92 },
];

interface HorizonProps {
  /** Draws the moon instead of the sun. Defaults to true in the dark color scheme. */
  isNight?: boolean;
  /** In units of 1/390 of the width. The default is the least that shows the whole moon. */
  visibleHeight?: number;
}

/** The hills under the sun or the moon, for the `hero` of a `Screen`. */
export function Horizon({ isNight, visibleHeight = 178 }: HorizonProps): ReactNode {
  const { colors, isDark } = useTheme();
  const nightLightColor = isDark ? SKY_COLORS.moon : SKY_COLORS.sun;

  return (
    <Landscape
      visibleHeight={visibleHeight}
      viewBoxHeight={VIEW_BOX_HEIGHT}
      skyColors={[colors.background, colors.skyBottom]}
    >
      {(isNight ?? isDark) ? (
        <>
          <Stars positions={STAR_POSITIONS} fill={nightLightColor} />
          <Moon x={292} y={82} scale={1.05} fill={nightLightColor} />
        </>
      ) : (
        <>
          <Sun x={286} y={114} radius={32} fill={SKY_COLORS.sun} />
          <Birds x={150} y={76} stroke={colors.text} />
        </>
      )}
      <Hills y={106} fills={[colors.hillFar, colors.hillMiddle, colors.hillNear]} />
      <Tree x={58} y={172} scale={0.86} fill={colors.tree} trunkColor={colors.treeTrunk} />
      <Tree x={88} y={174} scale={0.56} fill={colors.treeFar} trunkColor={colors.treeTrunk} />
    </Landscape>
  );
}
