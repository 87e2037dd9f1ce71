import type { ReactNode } from 'react';
import { MISSING_FIELD_MESSAGES } from '@/content/thoughtRecordText';
import { isBlank } from '@/domain/text';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Caption, Heading, Text } from '@/ui/Text';
import { AnswerField } from './AnswerField';
import { RatingCard } from './RatingCard';
import { StepHeading } from './StepHeading';
import type { StepProps } from './StepProps';

export function SituationStep(props: StepProps): ReactNode {
  return (
    <>
      <StepHeading question="What happened?" prompt={props.prompts.situation} />
      <AnswerField
        {...props}
        field="situation"
        placeholder="Where you were, and what was going on"
      />
      {props.exampleDisclosure}
    </>
  );
}

export function ThoughtStep(props: StepProps): ReactNode {
  const { input, prompts, onChange, missingField } = props;

  return (
    <>
      <StepHeading question="What did you tell yourself?" prompt={prompts.thought} />
      <AnswerField
        {...props}
        field="automaticThought"
        placeholder="The one thought that stings most"
      />
      {props.exampleDisclosure}
      {missingField === 'beliefBefore' && (
        <Notice kind="error" message={MISSING_FIELD_MESSAGES.beliefBefore} />
      )}
      <RatingCard
        label="How much did you believe it?"
        scale="belief"
        value={input.beliefBefore}
        onChange={(beliefBefore) => onChange({ beliefBefore })}
      />
    </>
  );
}

export function EvidenceStep(props: StepProps): ReactNode {
  const { prompts } = props;

  return (
    <>
      <StepHeading
        question="Is it the whole story?"
        prompt="Your feelings are real. Two questions can show whether the thought is fair to you."
      />
      {props.exampleDisclosure}
      <Column gap="xxs">
        <Heading variant="bodyStrong">What makes it seem true?</Heading>
        <Caption>{prompts.evidenceFor}</Caption>
      </Column>
      <AnswerField {...props} field="evidenceFor" placeholder="Just the facts, if there are any" />
      <Column gap="xxs">
        <Heading variant="bodyStrong">What does it leave out?</Heading>
        {prompts.evidenceAgainst.map((question) => (
          <Row key={question} gap="sm" align="flex-start">
            <Text aria-hidden variant="caption" color="guilt">
              •
            </Text>
            <Column isFlexible>
              <Caption>{question}</Caption>
            </Column>
          </Row>
        ))}
      </Column>
      <AnswerField {...props} field="evidenceAgainst" placeholder="Answer any one of these" />
    </>
  );
}

export function BalancedThoughtStep(props: StepProps): ReactNode {
  const { input, prompts } = props;

  return (
    <>
      <StepHeading question="What is a fairer thought?" prompt={prompts.balancedThought} />
      <AnswerField
        {...props}
        field="balancedThought"
        placeholder="It doesn't have to be cheerful, only true"
      />
      {props.exampleDisclosure}
      {!isBlank(input.evidenceAgainst) && (
        <Card gap="xs">
          <Text variant="label" color="textSecondary">
            From your last step
          </Text>
          <Text variant="caption">{input.evidenceAgainst}</Text>
        </Card>
      )}
    </>
  );
}
