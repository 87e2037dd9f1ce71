import type { ReactNode } from 'react';
import type { Tool } from '@/domain/tool';
import { RowGroup } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { ToolRow } from './ToolRow';

const FREE_TOOL_ROWS = [
  { tool: 'breathing', title: 'Breathe', description: 'Slowly, for a minute or a few' },
  { tool: 'selfCompassion', title: 'Be kind to yourself', description: 'Three short steps' },
  { tool: 'helpRequest', title: 'Ask for help', description: 'A message that is easy to send' },
] as const;

/** The exercises and the help request, which need no subscription. */
export function FreeToolRows({ excludedTools = [] }: { excludedTools?: Tool[] }): ReactNode {
  return (
    <Section title="If you have two minutes">
      <RowGroup>
        {FREE_TOOL_ROWS.filter(({ tool }) => !excludedTools.includes(tool)).map((row) => (
          <ToolRow key={row.tool} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
