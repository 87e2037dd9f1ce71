import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DIMENSION_TEXT } from '@/content/dimensions';
import { DIMENSIONS, RATINGS, type CheckInAnswers } from '@/domain/checkIn';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

const MIN_WIDTH_FOR_METERS = 360;

/** The five answers of a check-in, each as a meter and a word. */
export function AnswerList({ answers }: { answers: CheckInAnswers }): ReactNode {
  const { colors, isLargeText } = useTheme();
  const hasMeters = useWindowDimensions().width >= MIN_WIDTH_FOR_METERS && !isLargeText;

  return (
    <Column gap="sm">
      {DIMENSIONS.map((dimension) => {
        const { name, answerLabels } = DIMENSION_TEXT[dimension];
        const answerLabel = answerLabels[answers[dimension]];
        return (
          <Row
            key={dimension}
            accessible
            aria-label={`${name}: ${answerLabel}`}
            canWrap={!hasMeters}
            justify="space-between"
            gap="xs"
          >
            <View style={hasMeters && styles.name}>
              <Text variant="caption">{name}</Text>
            </View>
            {hasMeters && (
              <View style={styles.meter}>
                {RATINGS.map((rating) => (
                  <View
                    key={rating}
                    style={[
                      styles.segment,
                      {
                        backgroundColor:
                          colors[
                            rating <= answers[dimension]
                              ? dimension
                              : (`${dimension}Muted` as const)
                          ],
                      },
                    ]}
                  />
                ))}
              </View>
            )}
            <View style={hasMeters && styles.answer}>
              <Caption align="right">{answerLabel}</Caption>
            </View>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flex: 8 },
  meter: { flex: 5, flexDirection: 'row', gap: 3, paddingVertical: SPACING.sm },
  segment: { flex: 1, height: 8, borderRadius: RADIUS.pill },
  answer: { flex: 7 },
});
