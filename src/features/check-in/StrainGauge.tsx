import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { STRAIN_BAND_STYLES } from '@/components/strainBandStyles';
import type { StrainBand } from '@/domain/checkIn';
import { MAX_STRAIN, MIN_AMBER_STRAIN, MIN_RED_STRAIN } from '@/domain/strain';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { DURATION_MS, SPACING } from '@/ui/tokens';

const ARC_RADIUS = 118;
const KNOB_SIZE = 26;
const CENTER = ARC_RADIUS + KNOB_SIZE / 2;
const SWEEP_KEYFRAMES = { from: { transform: [{ rotate: '0deg' }] } };

// Strain moves in steps of 5, so each arc ends on the highest score of its band.
const ARCS: { band: StrainBand; startStrain: number; endStrain: number }[] = [
  { band: 'green', startStrain: 0, endStrain: MIN_AMBER_STRAIN - 5 },
  { band: 'amber', startStrain: MIN_AMBER_STRAIN, endStrain: MIN_RED_STRAIN - 5 },
  { band: 'red', startStrain: MIN_RED_STRAIN, endStrain: MAX_STRAIN },
];

function formatArcPoint(strain: number): string {
  const angle = (strain / MAX_STRAIN) * Math.PI;
  return `${CENTER - ARC_RADIUS * Math.cos(angle)} ${CENTER - ARC_RADIUS * Math.sin(angle)}`;
}

export function StrainGauge({ strain, band }: { strain: number; band: StrainBand }): ReactNode {
  const { colors, isLargeText } = useTheme();
  const isMotionReduced = useReducedMotion();
  const caption = <Caption align="center">strain, out of 100</Caption>;

  return (
    <View accessible role="img" aria-label={`Strain ${strain} out of 100`} style={styles.container}>
      <View style={styles.gauge}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {ARCS.map((arc) => (
            <Path
              key={arc.band}
              d={`M${formatArcPoint(arc.startStrain)}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${formatArcPoint(arc.endStrain)}`}
              fill="none"
              stroke={colors[`${STRAIN_BAND_STYLES[arc.band].tone}Fill`]}
              strokeOpacity={arc.band === band ? 1 : 0.25}
              strokeWidth={14}
              strokeLinecap="round"
            />
          ))}
        </Svg>
        <Animated.View
          style={[
            styles.needle,
            { transform: [{ rotate: `${(strain / MAX_STRAIN) * 180}deg` }] },
            !isMotionReduced && {
              animationName: SWEEP_KEYFRAMES,
              animationDuration: DURATION_MS.gauge,
              animationTimingFunction: 'ease-out',
            },
          ]}
        >
          <View
            style={[
              styles.knob,
              {
                backgroundColor: colors.background,
                borderColor: colors[`${STRAIN_BAND_STYLES[band].tone}Fill`],
              },
            ]}
          />
        </Animated.View>
        <Text variant="score">{strain}</Text>
        {!isLargeText && caption}
      </View>
      {isLargeText && caption}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  gauge: {
    width: 2 * CENTER,
    height: CENTER + KNOB_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.sm,
  },
  // Spans the diameter and rotates about the arc's center, with the knob at one end.
  needle: { position: 'absolute', bottom: 0, left: 0, right: 0 },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, borderRadius: KNOB_SIZE / 2, borderWidth: 5 },
});
