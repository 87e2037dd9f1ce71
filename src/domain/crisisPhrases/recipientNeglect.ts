import type { PhraseRule } from './PhraseRule';

const MALICE = [
  '<on-purpose>',
  '(because|cause|as) i was [so] (angry|mad|furious|livid|annoyed)',
  'so (angry|mad|furious) [that] i',
  'so [that] (he|she) would (fall|suffer|choke|hurt)',
  'to make <person> (stop|shut up|behave)',
  'because (he|she) (was|had been|would been|would not stop|kept) [being] [so] (vile|nasty|rude|horrible|awful|mean|cruel|difficult|screaming|yelling|shouting)',
  'because i (could not stand|hate~) <person>',
  '(out of|in) (anger|rage|a rage|temper|frustration)',
  'want~ <person> to (suffer|hurt|be in pain|feel|know how)',
  '(serve~ <person> right|he deserve~ it|she deserve~ it|make <person> pay|see how <person> like~)',
];
const HASTENING = [
  '(speed~|hurry~|hasten~) (it|things|this|<their>)',
  '(never wake|stop breathing)',
  'so [that] (he|she|it|this) [would|will] (die~|end~|be over|go sooner|go faster)',
  '(he|she) [would|will] [just] <not-wake>',
  '(no one would know|no one would ever know|no one would question|no one would suspect|how easy|so easy)',
];

/** Causing the death of the person cared for, misusing their medication, and deliberate neglect. */
export const RECIPIENT_NEGLECT_RULES: PhraseRule[] = [
  {
    example: 'I think about ending his life',
    phrases: [
      '(end~|take~) <their> life',
      'end~ (<their> suffering|<their> misery|it for <person>)',
      'help~ <person> (die|to die|along <end>|on <their> way)',
      '(give~|slip~) <recipient> (too much|too many|an overdose|the whole bottle|a lethal|all of it|the lot|all the <pills>|all <their> <pills>)',
      'not (feed~ <recipient>|give~ <recipient> <their> <pills>|give~ <their> <pills>)',
      '(give~|slip~) <recipient> [a few|a little|a bit|some|an|a] (extra|double) (<end>|and|<pills>)',
      'leave~ the gas on',
      'not (call~|ring~|phone~) (911|999|000|an ambulance|the ambulance|for help)',
      '(turn~ off|unplug~|switch~ off|disconnect~) (<their>|the) (oxygen|ventilator|vent|machine)',
    ],
    after: [
      '(<urge>|<thought>|<plan>|going|how) [it would be] [to|of|about] [<adverbs>]',
      'i [<adverbs>] (could|should|might|will|would) [<adverbs>]',
    ],
    excludesOtherSubjects: true,
    notAfter: ['(<fear>|accidentally) [that] [i] [<link>]'],
    notBefore: [
      '(insurance|savings|story|at home|with dignity|peacefully|in peace|time|attention|water|credit|choices|information|space|help|sugar)',
    ],
  },
  {
    example: 'I could put him out of his misery',
    phrases: [
      'put~ <recipient> out of (his|her|this|the|my) (misery|suffering)',
      'mercy kill~',
      '(finish~|bump~) <person> off',
      'do~ (away with <person>|<person> in <end>)',
    ],
    excludesOtherSubjects: true,
    notAfter: [
      '(god|they|someone|it|this|that|death|something|pneumonia|infection|cancer|stroke) [<link>]',
    ],
  },
  {
    example: 'I gave her extra pills so she would leave me alone',
    phrases: [
      '(extra|double~|triple~|too many|too much|more|another|second|crush~|upping|upped|increase~) [of] [a|the|my|<their>] [sleeping|pain] <pills>',
      '(give~|gave|given|slip~) <recipient> [a few|some|an|a|a little|a bit] (extra|double|too many|too much|more|my)',
      '(sedate~|dose~|dope~) <recipient>',
    ],
    near: [
      [
        ...MALICE,
        ...HASTENING,
        '(tempt~|temptation|urge~)',
        '<thought> (about|of) (give~|slip~|double~|crush~)',
        '(shut~|knock~|keep~) <person> (up|out|quiet|asleep)',
        '(leave me alone|be quiet|shut up|stay asleep|some peace|so i could|just so|to get a night|to get some sleep|to get a break|for a break|than prescribed|than i should|did not need|be over|end it|stop breathing)',
        'so (he|she) would (sleep|stop)',
      ],
    ],
    excludesOtherSubjects: true,
    notInClause: ['(doctor|nurse|hospice|gp)'],
  },
  {
    example: 'I left him in the wet bed on purpose',
    phrases: [
      '(left|leave~|let~|ignore~|shut) (<recipient>|<their>)',
      'made <recipient> (wait|sit|lie|stay|eat|stand|cry|beg)',
      '(skip~|hid|hide~|delay~|took away|take~ away|turn~ off|unplug~|kick~|moved) (<recipient>|<their>)',
      '(not|stop~) (give~|feed~|fed|change~|answer~|help~|turn~|call~|go to|pick~)',
      '(water|bath|shower) (too hot|too cold|cold)',
    ],
    near: [[...MALICE, ...HASTENING]],
    excludesOtherSubjects: true,
    notBefore: ['(with|the room|win|sleep|choose|alone for|a note|laugh|smile)'],
    notInClause: ['not [<link>] [do|doing] [it|this] on purpose'],
  },
  {
    example: 'I locked her in her room',
    phrases: [
      'lock~ <recipient> (in|out <end>|out of the house|out in|outside|up)',
      '(withhold~|withheld|denied|deny~|held back) (<recipient>|<their>|food|water|<pills>)',
      'spike~ <their> (tea|drink|food|coffee|juice)',
      'refuse~ to (feed|change) <recipient>',
      '(left|leave~) <recipient> ... (to freeze|to starve|to rot|to die)',
      '(left|let) <recipient> [lie|sit|lying|sitting] (on the floor|in <their> own|in the wet|in a wet|in a soiled|in a dirty) ... (for hours|all night|all day|for an hour)',
      'want~ <person> to (suffer|hurt|be in pain|feel pain|choke) (<end>|like|the way|as much|too|for|and)',
    ],
    excludesOtherSubjects: true,
    notAfter: [
      '<not> [<adverbs>]',
      '(insurance|medicare|medicaid|they|<third-party>)',
      '(no one|none of us)',
    ],
    notBefore: ['(claim|application|appeal|request|coverage)'],
  },
];
