import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { isTimedPhase, PHASE_DURATIONS_MS, type BreathingPhase } from '@/domain/breathing';
import { SKY_COLORS } from '@/ui/colors';
import { RADIUS } from '@/ui/tokens';

const IDLE_TRANSITION_MS = 2000;

/** Three halos and the moon, outermost first. Scales are fractions of the full diameter. */
const DISCS = [
  { expandedScale: 1, contractedScale: 0.56, opacity: 0.05 },
  { expandedScale: 0.81, contractedScale: 0.48, opacity: 0.08 },
  { expandedScale: 0.62, contractedScale: 0.4, opacity: 0.14 },
  { expandedScale: 0.43, contractedScale: 0.31, opacity: 1 },
];
const DIMMED_OPACITY_FACTOR = 0.45;

interface BreathingMoonProps {
  phase: BreathingPhase;
  diameter: number;
}

/** Grows during an inhale and shrinks during an exhale. With reduced motion it brightens and dims instead. */
export function BreathingMoon({ phase, diameter }: BreathingMoonProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const isExpanded = phase === 'inhale' || phase === 'finished';
  const isDimmed = isMotionReduced && !isExpanded;

  return (
    <View aria-hidden style={{ width: diameter, height: diameter }}>
      {DISCS.map(({ expandedScale, contractedScale, opacity }) => (
        <Animated.View
          key={expandedScale}
          testID="moon-disc"
          style={[
            StyleSheet.absoluteFill,
            styles.disc,
            {
              opacity: isDimmed ? opacity * DIMMED_OPACITY_FACTOR : opacity,
              transform: [
                { scale: isExpanded || isMotionReduced ? expandedScale : contractedScale },
              ],
              transitionProperty: ['opacity', 'transform'],
              transitionDuration: isTimedPhase(phase)
                ? PHASE_DURATIONS_MS[phase]
                : IDLE_TRANSITION_MS,
              transitionTimingFunction: 'ease-in-out',
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, backgroundColor: SKY_COLORS.moon },
});
