import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Tone } from './colors';
import { useTheme } from './theme';
import { RADIUS } from './tokens';
import { useTransitionStyle } from './useTransitionStyle';

const MAX_SEGMENT_COUNT = 7;

interface ProgressBarProps {
  label: string;
  value: number;
  /** Up to 7 steps are drawn as segments, and more as one bar. */
  maxValue: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  maxValue,
  tone = 'primary',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle('width');
  const fillFractions =
    maxValue <= MAX_SEGMENT_COUNT
      ? Array.from({ length: maxValue }, (_, segmentIndex) => (segmentIndex < value ? 1 : 0))
      : [value / maxValue];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={styles.bar}
    >
      {fillFractions.map((fraction, segmentIndex) => (
        <View key={segmentIndex} style={[styles.segment, { backgroundColor: colors.border }]}>
          <Animated.View
            style={[
              styles.fill,
              { width: `${fraction * 100}%`, backgroundColor: colors[tone] },
              transitionStyle,
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 5 },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
