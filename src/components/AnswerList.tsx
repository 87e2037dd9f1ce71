import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DIMENSION_TEXT } from '@/content/dimensions';
import {
  DIMENSIONS,
  RATINGS,
  type CheckInAnswers,
  type Dimension,
  type Rating,
} from '@/domain/checkIn';
import { Column } from '@/ui/layout';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

const MIN_WIDTH_FOR_METERS = 360;

/** The five answers of a check-in, each as a meter and a word. */
export function AnswerList({ answers }: { answers: CheckInAnswers }): ReactNode {
  const { isLargeText } = useTheme();
  const hasMeters = useWindowDimensions().width >= MIN_WIDTH_FOR_METERS && !isLargeText;

  return (
    <Column gap={isLargeText ? 'md' : 'sm'}>
      {DIMENSIONS.map((dimension) => {
        const { name, answerLabels } = DIMENSION_TEXT[dimension];
        const answerLabel = answerLabels[answers[dimension]];
        return (
          <View
            key={dimension}
            accessible
            aria-label={`${name}: ${answerLabel}`}
            style={!isLargeText && styles.row}
          >
            <View style={hasMeters && styles.name}>
              <Text variant={isLargeText ? 'captionStrong' : 'caption'}>{name}</Text>
            </View>
            {hasMeters && <RatingMeter dimension={dimension} rating={answers[dimension]} />}
            <View style={hasMeters && styles.answer}>
              <Caption align={isLargeText ? 'left' : 'right'}>{answerLabel}</Caption>
            </View>
          </View>
        );
      })}
    </Column>
  );
}

function RatingMeter({ dimension, rating }: { dimension: Dimension; rating: Rating }): ReactNode {
  const { colors } = useTheme();
  const filledStyle = { backgroundColor: colors[dimension] };
  const emptyStyle = { backgroundColor: colors[`${dimension}Muted`] };

  return (
    <View style={styles.meter}>
      {RATINGS.map((segmentRating) => (
        <View
          key={segmentRating}
          style={[styles.segment, segmentRating <= rating ? filledStyle : emptyStyle]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  // Each basis fits the column's longest text on one line at 360 points.
  name: { flexGrow: 1, flexBasis: 116 },
  answer: { flexGrow: 1, flexBasis: 104 },
  meter: { flexGrow: 4, flexBasis: 48, flexDirection: 'row', gap: 3, paddingVertical: SPACING.sm },
  segment: { flex: 1, height: 8, borderRadius: RADIUS.pill },
});
