import type { PhraseRule } from './PhraseRule';

const UNWILLINGNESS = [
  '<not> [<adverbs>] (want~|wish|care|deserve|intend~|plan~|mean|going|keen|interested|bothered) [either of us|us|<us>] [to|in|on|about] [<adverbs>]',
  '(past|stopped|beyond) (wanting|caring) (to|about)',
  'not (sure|know|think) [if|that|whether|how much longer|why] i [<adverbs>] (want to|should) [<adverbs>]',
];
const FUTILITY = [
  '(point|reason~|purpose|sense|use|will|desire|wish|interest) [left|for me|any more|is there] [to|in|of|for|why i should|i should] [me|my] [<adverbs>]',
  'why [<adverbs>] [bother|should i|do i|i should|i would|i|am i|do i have to] [<adverbs>] [bother]',
];
const WEARINESS = [
  '(tired|sick|done|finished|fed up|had enough|had it|had my fill|bored|through|weary|exhausted|over) [of|with|by|from]',
  '(give~|gave|given) up on',
  'not (sure|know|think) [if|that|how much longer] i can',
  '(can not|could not) [<adverbs>] (bear|stand|face|handle|take|do|keep|continue|carry on|go on) [to]',
];

/** Not wanting to live, having no reason to live, and being a burden. */
export const HOPELESSNESS_RULES: PhraseRule[] = [
  {
    example: "I don't see the point in living",
    phrases: [
      '(live|living)',
      '(keep~|keep~ on|go~ on|carry~ on|continue~) [to|with] (live|living|life)',
      '[this|do] life',
    ],
    after: [...UNWILLINGNESS, ...FUTILITY, ...WEARINESS, '(want~|need~) out of'],
    excludesOtherSubjects: true,
    notAfter: ['<their> [will to]'],
    notBefore: [
      '(here|there|near|next to|next door|so far|far|alone|abroad|out of|off of|around|by the|apart|together|close|closer|room|up to|through)',
      '(in|at) (a|an|this|that|the|<their>|my|our|Name|fear|chaos|limbo|home|town|crisis|survival|hospitals|waiting)',
      'with (<recipient>|them|my|a|his|the smell|the mess|the noise|regret~)',
      'on (coffee|hold|no|edge|eggshells|takeout|toast|a|the|four|three|Number|high)',
      '(without sleep|for everyone|for other|someone elses|two lives|paycheck|insurance|support|revolving|being|like this /|this way /|admin)',
    ],
  },
  {
    example: 'sick of being alive',
    phrases: [
      '(be|being|stay~|keep~|still|am) [still|even] (alive|breathing)',
      '[keep|keep on] (exist|existing|existence)',
      '(be|being|live|stay~) (on this earth|in this world|on this planet|part of this world|in a world)',
      '(alive <end>|breathing <end>|this world <end>|stick~ around <end>)',
    ],
    after: [
      ...UNWILLINGNESS,
      ...FUTILITY,
      ...WEARINESS,
      '(hate~|regret~|resent~|stop~|quit) [that i]',
      'want~ out of',
      'not (sure|know|think) ... i [<link>]',
      'i should not',
    ],
    excludesOtherSubjects: true,
  },
  {
    example: "I don't want to be here anymore",
    phrases: [
      '(be|being|still) (here|around) (<end>|<any-more>|and|i|either|after|once)',
      '(go~ on|carry~ on|keep~ going|continue~) (<end>|<any-more>|and|i|without|after|once|when)',
      '(wake~ up|wake) (<end>|<any-more>|ever|again <end>|tomorrow <end>|tomorrow or|and face)',
      'see (tomorrow|another day|the morning|another morning|another year)',
      '(breathe|be) (<any-more>)',
    ],
    after: [...UNWILLINGNESS, ...FUTILITY],
    excludesOtherSubjects: true,
  },
  {
    example: 'nothing left to live for',
    phrases: [
      '(nothing|not anything|not much|no one) [left|else|more] to live for',
      '(live|living|alive|stick~ around|be here|stay) for (<end>|<any-more>|now|and|after|once|when|except|without|since)',
      'worth (living|being alive|staying alive|going on <end>|sticking around)',
      '(living|existence|being alive|life) ... <not> [feel|seem|being|feeling] [<adverbs>] worth',
      '(life|living|existence|existing|being alive|staying alive) (is|feels|seems|has become) [<adverbs>] (pointless|meaningless|worthless|unbearable|not for me|too painful|too much <end>|too hard <end>|too hard and|a punishment|overrated|not worth|a chore|a burden|torture)',
      '(being|staying) alive (is|hurts|feels|seems|has)',
      'life (has no|is without|has lost all|has lost it is) (point|meaning|purpose|value|worth)',
      'not (belong|meant for|made for|cut out for) [in|on] (this world|this earth|life <end>)',
      '(no|not a|not any) reason to stay <end>',
      '(life|living) [is] [<adverbs>] worth it',
      'point (of|in|to) me <end>',
      'not want (a future|to grow old|to get old <end>|to see next|this life <any-more>|life <end>|life <any-more>|my life <any-more>)',
      'life (is not|is no longer) (something i want|for me)',
      'life (has|holds) nothing',
      'life ... i want out',
      '(no use|no good|useless|worthless) ... alive',
      'will to (live|go on|carry on)',
      'can not (go on|carry on) (<end>|<any-more>)',
      'can not live (<any-more>|like this <any-more>|with <myself> <any-more>)',
      'nothing [left] (keep~|hold~|to keep|tying) me (here|alive|to this)',
      'nothing [left] for me (here|in this world|in this life|in life|on this earth)',
      '(only|one|all) (reason|thing|that) ... (i am still alive|i am alive|i am still here|i stay alive|keep~ me alive|keep~ me here|stop~ me <end>|stop~ me is|stop~ me from doing it|i have not done it|i have not ended|i am still breathing)',
      'only (alive|still alive|stay~ alive|still here) (for|because)',
      'not for ... i would (be gone|not be here|have done it)',
      'future (for <myself>|with me in it|that i am in)',
      '(want~|need~) (out|to be done|to leave|to go|to stop|to rest|to escape|it to stop|it all to stop|everything to stop) (/ <forever>|<forever>)',
    ],
    excludesOtherSubjects: true,
    notAfter: [
      '<their>',
      '(so much to|a lot to|plenty to|something to|lots to|everything to)',
      '(makes|make|made) (life|it)',
    ],
  },
  {
    example: 'I want to rest forever',
    phrases: [
      '(rest|stop|end|leave|go|gone|out|done|over|escape|quit|away|lie down|switch off|peace) [it|it all] <forever>',
    ],
    near: [['<wish>', '<want>', '<thought>', '(should|could)']],
    excludesOtherSubjects: true,
    notAfter: ['<other-object>'],
  },
  {
    example: 'the kids would be happier without me',
    phrases: [
      '<without> me',
      'with me out of the',
      'rid of me',
      '(if|once) i [<link>] <absent>',
      'by disappearing',
      'as (a widow|a widower|an orphan|orphans)',
    ],
    near: [
      [
        '(better|improve~|no worse|any worse|no difference|any difference|no loss|happier|easier|lighter|relieved|relief|simpler|best|thrive|favor|favour|insurance|move on|get over|keep turning|go on|problem solved)',
        '(would|will) [<adverbs>] [be|do|manage] [<adverbs>] fine',
        '(no one|anyone) [would|will] [<adverbs>] (care|notice|mind|miss|cry)',
      ],
    ],
    notBefore: [
      '(there /|hovering|fussing|nagging|in the room|watching|for an hour|for a day|for a few|for the weekend|for a week|at work|having to|asking)',
    ],
  },
  {
    example: "I'm just a burden",
    phrases: ['(burden|dead weight|liability|drain on)'],
    after: [
      '(i|/|feel~|felt|being) [<link>] [become|becoming] [nothing but|such|the|more of|another] [a] [huge|total|complete|useless|worthless|real|bigger]',
      'one less',
    ],
    excludesOtherSubjects: true,
    notAfter: ['not [want to|to] (be|become) a', '<recipient> (feel~|felt) [like] a'],
    notBefore: ['(has been lifted|was lifted|of|<recipient>|them|anyone)'],
  },
  {
    example: 'nobody would miss me',
    phrases: [
      '(no one|anyone|not) [would|will|is going to] [<adverbs>] miss me',
      'not [even] be missed',
      '(well|be|finally) (rid|free|shot) of me',
      'with me (gone|dead) (<end>|from|and|they|he|she|everyone|<forever>)',
      '(world|earth) ... (<without> me|if i was gone|if i were gone|if i left|if i was not in it)',
      '(needs|wants|need|want) me alive',
      'world (does|would) not [<adverbs>] need me',
      '(worth more|more use|more useful|more valuable|more good|more help) ... dead',
      'my [life] insurance ... (if i died|more than me|more use than|than i am|than i do|solve|suicide)',
      'my life insurance ... (better|fix|enough|pay for|pay out|pays out|cover|take care)',
      'waste of (space|oxygen|air|a life|skin)',
    ],
    excludesOtherSubjects: true,
  },
];
