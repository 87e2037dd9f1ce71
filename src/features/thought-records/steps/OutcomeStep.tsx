import type { ReactNode } from 'react';
import { findStrongestEmotion } from '@/domain/thoughtRecord';
import { listEmotions } from '@/domain/thoughtRecordInput';
import { RatingCard } from './RatingCard';
import { StepHeading } from './StepHeading';
import type { StepProps } from './StepProps';

export function OutcomeStep({ input, exampleDisclosure, onChange }: StepProps): ReactNode {
  const strongestEmotion = findStrongestEmotion(listEmotions(input));

  return (
    <>
      <StepHeading
        question="Back to the guilty thought"
        prompt="Any answer is fine, even if nothing has changed."
      />
      <RatingCard
        label="How much do you believe it now?"
        scale="belief"
        value={input.beliefAfter}
        previousValue={input.beliefBefore}
        onChange={(beliefAfter) => onChange({ beliefAfter })}
      />
      <RatingCard
        label={`${strongestEmotion?.name ?? 'The feeling'}: how strong now?`}
        scale="intensity"
        value={input.outcomeIntensity}
        previousValue={strongestEmotion?.intensity}
        onChange={(outcomeIntensity) => onChange({ outcomeIntensity })}
      />
      {exampleDisclosure}
    </>
  );
}
