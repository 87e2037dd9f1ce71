import type { Tool } from '@/domain/tool';

/** What a control that opens the tool offers to do. */
export const TOOL_ACTION_LABELS: Record<Tool, string> = {
  rest: 'See three small ways to rest',
  breathing: 'Breathe slowly for a minute',
  selfCompassion: 'Say something kind to yourself',
  helpRequest: 'Ask someone for one thing',
  thoughtRecord: 'Work through one thought',
  report: 'Make a summary for your doctor',
};
