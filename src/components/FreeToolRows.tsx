import type { ReactNode } from 'react';
import { RowGroup } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { ToolRow } from './ToolRow';

/** The exercises and the help request, which need no subscription. */
export function FreeToolRows(): ReactNode {
  return (
    <Section title="If you have two minutes">
      <RowGroup>
        <ToolRow tool="breathing" title="Breathe" description="Slowly, for a minute or a few" />
        <ToolRow
          tool="selfCompassion"
          title="Be kind to yourself"
          description="Three short steps"
        />
        <ToolRow
          tool="helpRequest"
          title="Ask for help"
          description="A message that is easy to send"
        />
      </RowGroup>
    </Section>
  );
}
