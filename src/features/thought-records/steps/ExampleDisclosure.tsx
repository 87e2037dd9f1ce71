import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactNode } from 'react';
import type { GuiltExample } from '@/content/guiltExamples';
import type { ThoughtRecordStep } from '@/domain/thoughtRecordSteps';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Caption, Text } from '@/ui/Text';
import { InlineButton } from '../InlineButton';

export type AnswerStep = Exclude<ThoughtRecordStep, 'guiltType'>;

/** A step also repeats the part of the example that its answer responds to. */
const STEP_PARTS: Record<AnswerStep, (keyof GuiltExample)[]> = {
  situation: ['situation'],
  thought: ['situation', 'thought'],
  emotions: ['thought', 'emotions'],
  evidence: ['thought', 'evidenceFor', 'evidenceAgainst'],
  balancedThought: ['thought', 'balancedThought'],
  outcome: ['thought', 'outcome'],
};

const PART_LABELS: Record<keyof GuiltExample, string> = {
  situation: 'What happened',
  thought: 'The thought',
  emotions: 'The feelings',
  evidenceFor: 'What makes it seem true',
  evidenceAgainst: 'What it leaves out',
  balancedThought: 'A fairer thought',
  outcome: 'Afterward',
};

interface ExampleDisclosureProps {
  step: AnswerStep;
  example: GuiltExample;
  /** Shown beside the button. */
  saveStatus: string | null;
}

export function ExampleDisclosure({
  step,
  example,
  saveStatus,
}: ExampleDisclosureProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Column gap="xs">
      <Row canWrap justify="space-between">
        <InlineButton
          label={isExpanded ? 'Hide the example' : 'See an example'}
          icon={Lightbulb}
          color="guilt"
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {saveStatus && (
          <Row gap="xs">
            <Icon icon={Check} color="textSecondary" size={16} />
            <Caption>{saveStatus}</Caption>
          </Row>
        )}
      </Row>
      {isExpanded && (
        <Card>
          <Caption>Another caregiver might write:</Caption>
          {STEP_PARTS[step].map((part) => (
            <Column key={part} gap="xxs">
              <Text variant="label" color="guilt">
                {PART_LABELS[part]}
              </Text>
              <Text>{example[part]}</Text>
            </Column>
          ))}
        </Card>
      )}
    </Column>
  );
}
