import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findStrongestEmotion, type ThoughtRecord } from '@/domain/thoughtRecord';
import { Card } from '@/ui/Card';
import type { ColorName } from '@/ui/colors';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

/** The belief and the strongest emotion, before and after. An unset rating is omitted. */
export function RatingChanges({ record }: { record: ThoughtRecord }): ReactNode {
  const { beliefBefore, beliefAfter, outcomeIntensity } = record;
  const emotion = findStrongestEmotion(record.emotions);
  if (beliefAfter === null && outcomeIntensity === null) return null;

  return (
    <Card gap="lg">
      {beliefAfter !== null && (
        <RatingChange
          title="Belief in the guilty thought"
          before={beliefBefore}
          after={beliefAfter}
        />
      )}
      {outcomeIntensity !== null && (
        <RatingChange
          title={emotion ? `Feeling: ${emotion.name}` : 'The feeling'}
          before={emotion?.intensity ?? null}
          after={outcomeIntensity}
        />
      )}
    </Card>
  );
}

function RatingChange({
  title,
  before,
  after,
}: {
  title: string;
  before: number | null;
  after: number;
}): ReactNode {
  const beforeText = before === null ? '' : `${before}% before, `;

  return (
    <Column accessible role="img" aria-label={`${title}, ${beforeText}${after}% after`} gap="xs">
      <Text variant="captionStrong">{title}</Text>
      {before !== null && <RatingBar label="Before" value={before} color="borderStrong" />}
      <RatingBar label="After" value={after} color="guilt" />
    </Column>
  );
}

function RatingBar({
  label,
  value,
  color,
}: {
  label: string;
  value: number;
  color: ColorName;
}): ReactNode {
  const { colors, isLargeText } = useTheme();
  if (isLargeText) return <Caption>{`${label}: ${value}%`}</Caption>;

  return (
    <Row gap="sm">
      <View style={styles.label}>
        <Caption>{label}</Caption>
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <View style={[styles.fill, { width: `${value}%`, backgroundColor: colors[color] }]} />
      </View>
      <View style={styles.value}>
        <Text variant="captionStrong" align="right">{`${value}%`}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The widths fit "Before" and "100%" at the largest regular text scale.
  label: { width: 60 },
  value: { width: 52 },
  track: { flex: 1, height: 10, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
