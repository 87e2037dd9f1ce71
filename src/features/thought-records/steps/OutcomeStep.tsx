import type { ReactNode } from 'react';
import { isBlank } from '@/domain/text';
import { findStrongestEmotion } from '@/domain/thoughtRecord';
import { listEmotions } from '@/domain/thoughtRecordInput';
import { QuoteCard } from '../QuoteCard';
import { RatingCard } from './RatingCard';
import { StepHeading } from './StepHeading';
import type { StepProps } from './StepProps';

export function OutcomeStep({ input, exampleDisclosure, onChange }: StepProps): ReactNode {
  const strongestEmotion = findStrongestEmotion(listEmotions(input));

  return (
    <>
      <StepHeading
        question="How does it sit now?"
        prompt="Any answer is fine, even if nothing has changed."
      />
      {exampleDisclosure}
      {!isBlank(input.balancedThought) && (
        <QuoteCard label="Your fairer thought" text={input.balancedThought} tone="primary" />
      )}
      <RatingCard
        label="How much do you believe the first thought now?"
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
    </>
  );
}
