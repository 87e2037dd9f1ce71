import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSubscaleBand, type Subscale } from '@/domain/assessment';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { BAND_RANGES, getBandTone, getScoreFraction } from './subscaleStyles';

const MARKER_SIZE = 18;

/** The three bands as a track, with a marker at `score`. The text beside it has the same values. */
export function ScoreScale({ subscale, score }: { subscale: Subscale; score: number }): ReactNode {
  const { colors } = useTheme();
  const scoreBand = getSubscaleBand(score);
  const fillColor = colors[`${getBandTone(subscale, scoreBand)}Fill`];

  return (
    <View aria-hidden style={styles.scale}>
      {BAND_RANGES.map(({ band, minScore, maxScore }) => (
        <View key={band} style={{ flex: maxScore - minScore + 1 }}>
          <View
            style={[
              styles.segment,
              band === scoreBand
                ? { backgroundColor: fillColor, opacity: 0.4 }
                : { backgroundColor: colors.surfaceMuted },
            ]}
          />
        </View>
      ))}
      <View
        style={[
          styles.marker,
          {
            left: `${getScoreFraction(score) * 100}%`,
            backgroundColor: colors.surface,
            borderColor: fillColor,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', alignItems: 'center', height: MARKER_SIZE },
  segment: { height: 8, marginHorizontal: 1.5, borderRadius: RADIUS.pill },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 4,
  },
});
