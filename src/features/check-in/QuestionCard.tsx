import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FocusedHeading } from '@/components/FocusedHeading';
import { DIMENSION_TEXT } from '@/content/dimensions';
import { DIMENSIONS, RATINGS, type Dimension, type Rating } from '@/domain/checkIn';
import { RadioGroup } from '@/ui/Choice';
import { DimensionScene } from '@/ui/illustrations/DimensionScene';
import { Column } from '@/ui/layout';
import { StopSlider } from '@/ui/StopSlider';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/ui/tokens';

const SMALL_SCREEN_CROP = 18;

interface QuestionCardProps {
  dimension: Dimension;
  rating: Rating | null;
  onChangeRating: (rating: Rating) => void;
}

export function QuestionCard({ dimension, rating, onChangeRating }: QuestionCardProps): ReactNode {
  const { isLargeText, isSmallScreen } = useTheme();
  const { name, question, answerLabels } = DIMENSION_TEXT[dimension];
  // On a small screen the last card needs the space for its note.
  const hasIllustration = !(isSmallScreen && dimension === 'sittingWeight');
  const options = RATINGS.map((value) => ({ value, label: answerLabels[value] }));
  const inputProps = { label: question, options, value: rating, onChange: onChangeRating };

  if (isLargeText) {
    return (
      <>
        <FocusedHeading>{question}</FocusedHeading>
        <RadioGroup {...inputProps} />
      </>
    );
  }

  return (
    <>
      {hasIllustration && (
        <View style={styles.illustration}>
          <DimensionScene
            name={dimension}
            value={rating}
            bottomCrop={isSmallScreen ? SMALL_SCREEN_CROP : 0}
          />
        </View>
      )}
      <Column gap="xs">
        <Text variant="label" color={dimension}>
          {`${name} · ${DIMENSIONS.indexOf(dimension) + 1} of ${DIMENSIONS.length}`}
        </Text>
        <FocusedHeading>{question}</FocusedHeading>
      </Column>
      <View aria-hidden style={[styles.answer, hasIllustration && styles.flexibleAnswer]}>
        {rating === null ? (
          <Text color="textSecondary" align="center">
            Tap or slide to answer
          </Text>
        ) : (
          <Text variant="heading" color={dimension} align="center">
            {answerLabels[rating]}
          </Text>
        )}
      </View>
      <StopSlider {...inputProps} tone={dimension} />
    </>
  );
}

const styles = StyleSheet.create({
  // Takes nearly all free height up to its maximum; the answer takes the remainder.
  illustration: {
    flexGrow: 100,
    minHeight: 130,
    maxHeight: 320,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.illustration,
    overflow: 'hidden',
  },
  flexibleAnswer: { flexGrow: 1 },
  answer: { justifyContent: 'flex-end', minHeight: TYPOGRAPHY.heading.lineHeight },
});
