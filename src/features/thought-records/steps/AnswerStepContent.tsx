import type { ComponentType, ReactNode } from 'react';
import { getGuiltExample } from '@/content/guiltExamples';
import { getGuiltPrompts } from '@/content/guiltPrompts';
import { MISSING_FIELD_MESSAGES } from '@/content/thoughtRecordText';
import { isBlank } from '@/domain/text';
import { REQUIRED_FIELD_STEPS, THOUGHT_RECORD_STEPS } from '@/domain/thoughtRecordSteps';
import { useProfile } from '@/state/profile';
import { Notice } from '@/ui/Notice';
import { useTheme } from '@/ui/theme';
import { GuiltTypeBadge } from '../GuiltTypeBadge';
import { EmotionsStep } from './EmotionsStep';
import { ExampleDisclosure, type AnswerStep } from './ExampleDisclosure';
import { OutcomeStep } from './OutcomeStep';
import type { StepProps } from './StepProps';
import { ThoughtCard } from './ThoughtCard';
import { BalancedThoughtStep, EvidenceStep, SituationStep, ThoughtStep } from './writingSteps';

const STEP_COMPONENTS: Record<AnswerStep, ComponentType<StepProps>> = {
  situation: SituationStep,
  thought: ThoughtStep,
  emotions: EmotionsStep,
  evidence: EvidenceStep,
  balancedThought: BalancedThoughtStep,
  outcome: OutcomeStep,
};

interface AnswerStepContentProps extends Omit<StepProps, 'prompts' | 'exampleDisclosure'> {
  step: AnswerStep;
  saveStatus: string | null;
}

/** Any step after the first: the thought so far, the step's own inputs, and its example. */
export function AnswerStepContent({
  step,
  saveStatus,
  missingField,
  ...stepProps
}: AnswerStepContentProps): ReactNode {
  const profile = useProfile();
  const { isLargeText, isSmallScreen } = useTheme();
  const { guiltType, input } = stepProps;
  const { automaticThought, beliefBefore } = input;
  const StepComponent = STEP_COMPONENTS[step];
  const isAfterThoughtStep =
    THOUGHT_RECORD_STEPS.indexOf(step) > THOUGHT_RECORD_STEPS.indexOf('thought');

  // With little room, a message beside its field would be outside the viewport.
  const isMessageAtTop = isLargeText || isSmallScreen;

  return (
    <>
      {isMessageAtTop && missingField && REQUIRED_FIELD_STEPS[missingField] === step && (
        <Notice kind="error" message={MISSING_FIELD_MESSAGES[missingField]} />
      )}
      {isAfterThoughtStep && !isBlank(automaticThought) ? (
        <ThoughtCard text={automaticThought} belief={beliefBefore} />
      ) : (
        <GuiltTypeBadge guiltType={guiltType} />
      )}
      <StepComponent
        {...stepProps}
        prompts={getGuiltPrompts(guiltType, profile.hasCaringEnded)}
        missingField={isMessageAtTop ? null : missingField}
        exampleDisclosure={
          <ExampleDisclosure
            step={step}
            example={getGuiltExample(guiltType, profile)}
            saveStatus={saveStatus}
          />
        }
      />
    </>
  );
}
