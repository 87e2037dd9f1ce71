import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FocusedHeading } from '@/components/FocusedHeading';
import { StepScreen } from '@/components/StepScreen';
import { getSelfCompassionText } from '@/content/selfCompassion';
import { useProfile } from '@/state/profile';
import { Button } from '@/ui/Button';
import { DimensionScene } from '@/ui/illustrations/DimensionScene';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { useDoubleTapGuard } from '@/ui/useDoubleTapGuard';
import { KindSentence } from './KindSentence';

export function SelfCompassionScreen(): ReactNode {
  const navigation = useNavigation();
  const { isLargeText, isSmallScreen } = useTheme();
  const { steps, kindSentences } = getSelfCompassionText(useProfile().hasCaringEnded);
  const guardDoubleTap = useDoubleTapGuard();
  const [stepIndex, setStepIndex] = useState(0);
  const { title, instruction } = steps[stepIndex] ?? steps[0];
  const isLastStep = stepIndex === steps.length - 1;
  const hasIllustration = !isLargeText && !(isSmallScreen && isLastStep);

  function advanceStep(): void {
    if (isLastStep) navigation.goBack();
    else setStepIndex(stepIndex + 1);
  }

  return (
    <StepScreen
      stepIndex={stepIndex}
      stepCount={steps.length}
      tone="selfCompassion"
      onPreviousStep={() => setStepIndex(stepIndex - 1)}
      footer={
        <Button label={isLastStep ? 'Done' : 'Next'} onPress={() => guardDoubleTap(advanceStep)} />
      }
    >
      {hasIllustration && (
        <View style={[styles.illustration, isLastStep && styles.shortIllustration]}>
          {/* The three steps show the flower at values 1, 3 and 5. */}
          <DimensionScene name="selfCompassion" value={2 * stepIndex + 1} />
        </View>
      )}
      <Column gap="sm">
        <FocusedHeading variant={isLastStep ? 'title' : 'display'}>{title}</FocusedHeading>
        <Text color="textSecondary">{instruction}</Text>
      </Column>
      {isLastStep && <KindSentence suggestions={kindSentences} />}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    minHeight: 170,
    maxHeight: 340,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.illustration,
    overflow: 'hidden',
  },
  shortIllustration: { maxHeight: 230 },
});
