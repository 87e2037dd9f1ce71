import type { Dimension } from '@/domain/checkIn';
import { countDaysBetween, type LocalDate } from '@/domain/localDate';
import type { Tool } from '@/domain/tool';

export type RestActivity =
  | 'drink'
  | 'sit'
  | 'sleep'
  | 'listen'
  | 'look'
  | 'write'
  | 'ask'
  | 'chat'
  | 'walk'
  | 'wash'
  | 'breathe'
  | 'comfort';

export interface RestSuggestion {
  text: string;
  activity: RestActivity;
  dimensions: Dimension[];
  /** True when it is possible without leaving the person cared for. */
  isPossibleOnDuty: boolean;
  /** The free tool that the suggestion opens. */
  tool?: Tool;
}

type Entry = [text: string, activity: RestActivity, dimensions: Dimension[], tool?: Tool];

// Each takes 2 to 20 minutes and costs nothing. None mentions the person cared for, so that all of
// them still fit after caring has ended.
const ON_DUTY_ENTRIES: Entry[] = [
  ['Drink something warm, sitting down', 'drink', ['energy', 'selfCompassion']],
  ['Put your feet up for ten minutes', 'sit', ['energy', 'guilt']],
  ['Eat something, from a plate, slowly', 'drink', ['energy', 'selfCompassion']],
  ['Close your eyes for one whole song', 'listen', ['energy', 'sittingWeight']],
  ['Pick one chore, leave it until tomorrow, and sit', 'sit', ['guilt', 'energy']],
  ['Write down three things you did today', 'write', ['guilt', 'selfCompassion']],
  ['Do nothing useful for five minutes', 'sit', ['guilt']],
  ['Text someone who is easy to talk to', 'chat', ['support']],
  ['Look at photos of people who love you', 'look', ['support', 'selfCompassion']],
  ['Listen to a familiar voice for ten minutes', 'listen', ['support']],
  ['Hold your hands under warm water', 'wash', ['selfCompassion', 'sittingWeight']],
  ['Wrap up in something soft and stay there', 'comfort', ['selfCompassion', 'support']],
  ['Write the worry down, then turn the page over', 'write', ['sittingWeight']],
  ['Watch the sky from a window for a while', 'look', ['sittingWeight', 'guilt']],
  ['Unclench your jaw and let your shoulders drop', 'comfort', ['sittingWeight', 'energy']],
  [
    'Breathe slowly for a few minutes',
    'breathe',
    ['energy', 'sittingWeight', 'guilt'],
    'breathing',
  ],
  [
    'Let each breath out be a long one',
    'breathe',
    ['sittingWeight', 'selfCompassion'],
    'breathing',
  ],
  ['Ask someone to take over a task', 'ask', ['support', 'energy'], 'helpRequest'],
  ['Tell one person what would help', 'ask', ['support', 'sittingWeight'], 'helpRequest'],
  [
    'Say to yourself what you would say to a friend',
    'comfort',
    ['selfCompassion', 'guilt'],
    'selfCompassion',
  ],
  [
    'Give yourself two minutes of kindness',
    'comfort',
    ['selfCompassion', 'guilt', 'support'],
    'selfCompassion',
  ],
];

const OFF_DUTY_ENTRIES: Entry[] = [
  ['If you can, lie down for a while', 'sleep', ['energy', 'guilt']],
  ['If you can, go to bed twenty minutes early', 'sleep', ['energy', 'selfCompassion']],
  ['If you can, take a shower without hurrying', 'wash', ['selfCompassion', 'energy']],
  ['If you can, walk to the corner and back', 'walk', ['sittingWeight', 'guilt']],
  ['If you can, step outside for a while', 'look', ['sittingWeight', 'support']],
  ['If you can, call a friend from another room', 'chat', ['support']],
  [
    'If you can, spend ten minutes on something you used to love',
    'listen',
    ['guilt', 'selfCompassion'],
  ],
];

function createSuggestions(entries: Entry[], isPossibleOnDuty: boolean): RestSuggestion[] {
  return entries.map(([text, activity, dimensions, tool]) => ({
    text,
    activity,
    dimensions,
    isPossibleOnDuty,
    tool,
  }));
}

export const REST_SUGGESTIONS = [
  ...createSuggestions(ON_DUTY_ENTRIES, true),
  ...createSuggestions(OFF_DUTY_ENTRIES, false),
];

/** Three suggestions for `dimension` that rotate by date: one on duty, one that opens a tool, one off duty. */
export function chooseRestSuggestions(
  localDate: LocalDate,
  dimension: Dimension,
): RestSuggestion[] {
  const dayNumber = countDaysBetween('1970-01-01', localDate);
  const candidates = REST_SUGGESTIONS.filter(({ dimensions }) => dimensions.includes(dimension));
  const groups = [
    candidates.filter(({ isPossibleOnDuty, tool }) => isPossibleOnDuty && !tool),
    candidates.filter(({ tool }) => tool),
    candidates.filter(({ isPossibleOnDuty }) => !isPossibleOnDuty),
  ];
  return groups.flatMap((group) => group[dayNumber % group.length] ?? []);
}
