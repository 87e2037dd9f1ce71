import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import type { Tone } from '@/ui/colors';
import { HeaderBar, HeaderButton } from '@/ui/HeaderBar';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { SlideIn } from '@/ui/SlideIn';
import { useBackListener } from './useBackListener';

interface StepScreenProps {
  stepIndex: number;
  stepCount: number;
  /** Called by Back and by Android's back action, except on the first step, where they exit. */
  onPreviousStep: () => void;
  tone?: Tone;
  footer: ReactNode;
}

/** One step of a form with several steps. Start its content with a `FocusedHeading`. */
export function StepScreen({
  stepIndex,
  stepCount,
  onPreviousStep,
  tone,
  footer,
  children,
}: PropsWithChildren<StepScreenProps>): ReactNode {
  const navigation = useNavigation();
  const hasPreviousStep = stepIndex > 0;
  useBackListener(useIsFocused() && hasPreviousStep, onPreviousStep);

  const header = (
    <HeaderBar
      leading={
        <HeaderButton
          label="Back"
          icon={ChevronLeft}
          onPress={hasPreviousStep ? onPreviousStep : navigation.goBack}
        />
      }
      trailing={<HeaderButton label="Close" icon={X} onPress={navigation.goBack} />}
    >
      <ProgressBar
        label={`Step ${stepIndex + 1} of ${stepCount}`}
        value={stepIndex + 1}
        maxValue={stepCount}
        tone={tone}
      />
    </HeaderBar>
  );

  return (
    <Screen header={header} footer={footer} contentKey={stepIndex}>
      <SlideIn>{children}</SlideIn>
    </Screen>
  );
}
