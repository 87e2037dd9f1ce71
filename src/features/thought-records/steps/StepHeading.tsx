import type { ReactNode } from 'react';
import { FocusedHeading } from '@/components/FocusedHeading';
import { Column } from '@/ui/layout';
import { Caption } from '@/ui/Text';

export function StepHeading({ question, prompt }: { question: string; prompt: string }): ReactNode {
  return (
    <Column gap="xs">
      <FocusedHeading>{question}</FocusedHeading>
      <Caption>{prompt}</Caption>
    </Column>
  );
}
