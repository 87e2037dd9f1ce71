import type { ComponentType, ReactNode } from 'react';
import { getGuiltExample } from '@/content/guiltExamples';
import { getGuiltPrompts } from '@/content/guiltPrompts';
import { GUILT_TYPE_NAMES } from '@/content/guiltTypes';
import { formatThoughtLabel } from '@/content/thoughtRecordText';
import { isBlank } from '@/domain/text';
import { THOUGHT_RECORD_STEPS } from '@/domain/thoughtRecordSteps';
import { useProfile } from '@/state/profile';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/layout';
import { GUILT_TYPE_ICONS } from '../guiltTypeIcons';
import { QuoteCard } from '../QuoteCard';
import { EmotionsStep } from './EmotionsStep';
import { ExampleDisclosure, type AnswerStep } from './ExampleDisclosure';
import { OutcomeStep } from './OutcomeStep';
import type { StepProps } from './StepProps';
import { BalancedThoughtStep, EvidenceStep, SituationStep, ThoughtStep } from './writingSteps';

const STEP_COMPONENTS: Record<AnswerStep, ComponentType<StepProps>> = {
  situation: SituationStep,
  thought: ThoughtStep,
  emotions: EmotionsStep,
  evidence: EvidenceStep,
  balancedThought: BalancedThoughtStep,
  outcome: OutcomeStep,
};

interface AnswerStepContentProps extends Omit<StepProps, 'prompts'> {
  step: AnswerStep;
  saveStatus: string | null;
}

/** Any step after the first: the thought so far, the step's own inputs, and its example. */
export function AnswerStepContent({
  step,
  saveStatus,
  ...stepProps
}: AnswerStepContentProps): ReactNode {
  const profile = useProfile();
  const { guiltType, input } = stepProps;
  const { automaticThought, beliefBefore } = input;
  const StepComponent = STEP_COMPONENTS[step];
  const isAfterThoughtStep =
    THOUGHT_RECORD_STEPS.indexOf(step) > THOUGHT_RECORD_STEPS.indexOf('thought');

  return (
    <>
      {isAfterThoughtStep && !isBlank(automaticThought) ? (
        <QuoteCard label={formatThoughtLabel(beliefBefore)} text={automaticThought} tone="guilt" />
      ) : (
        <Row>
          <Badge
            label={GUILT_TYPE_NAMES[guiltType]}
            icon={GUILT_TYPE_ICONS[guiltType]}
            tone="guilt"
          />
        </Row>
      )}
      <StepComponent {...stepProps} prompts={getGuiltPrompts(guiltType, profile.hasCaringEnded)} />
      <ExampleDisclosure
        step={step}
        example={getGuiltExample(guiltType, profile)}
        saveStatus={saveStatus}
      />
    </>
  );
}
