import type { PhraseRule } from './PhraseRule';

/** The belief that others would gain from the writer's death, or would not notice it. */
export const BURDEN_RULES: PhraseRule[] = [
  {
    example: 'the kids would be happier without me',
    phrases: [
      '<without> me',
      'with me out of the',
      'rid of me',
      '(if|once) i [<link>] <absent>',
      'by disappearing',
      'as (a widow|a widower|an orphan|orphans)',
      'with (a dead|no) (mom|mum|mother|dad|father|wife|husband|daughter|son|parent) (than|at all)',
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
    phrases: [
      '(burden|dead weight|deadweight|liability|drain on|drag on everyone|millstone|albatross|waste of a)',
    ],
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
      'waste of (space|oxygen|air|a life|skin|breath <end>|life)',
      '(take~|taking|use~|waste~) up (space|air|oxygen) (<end>|someone|that|and|other|better)',
      'outlived my (usefulness|purpose|use)',
      '(best|kindest|only good|most loving|most useful) thing i (can|could) do ... (die|disappear|go <end>|not be here|be gone|leave <forever>)',
      '(no one|anyone) [would|will] [<adverbs>] (notice|care) [if|when] i (was gone|were gone|am gone|was not here <end>|stopped existing|vanished <forever>)',
    ],
    excludesOtherSubjects: true,
  },
  {
    example: "they'd get the insurance money and a fresh start",
    phrases: ['<life-insurance>'],
    near: [
      [
        '(they|he|she|kids|family|<relative>) (would|could) [<adverbs>] (get|have|be|afford|pay|hire)',
        '(would|could) (solve|fix|clear|set|do more|be more)',
        '(doing the math|did the math|do the math|the sums|self inflicted|clause|exclusion|worth more|more than i|still pay~|pays out if|pay out if|if i <end>)',
      ],
    ],
    notAfter: ['<their>'],
    notInClause: ['(<their> life|cover~ respite|long term care|home care|aide)'],
  },
  {
    example: 'the kids would grieve for a while and move on',
    phrases: [
      '(would|will) [<adverbs>] (grieve|mourn|be sad|cry) (for a|a while|a bit|at first|and then|but)',
      '(would|will) [<adverbs>] (get over|recover from|move on from|forget about|forget|survive) (me <end>|me soon|me eventually|me in|losing me|my death|it ... if i did it)',
      '(days|weeks|a week|long) (before|until|till) (anyone|someone|they) (found|find~) me',
      '(deserve~|need~) (someone|a <relative>) (better|who is not) ... (in the way|gone|out of the|<without> me)',
    ],
  },
  {
    example: "He'd get proper care if I was out of the way",
    phrases: [
      '(if|once) i [<link>] (out of the way|out of the picture|out of the equation|gone <forever>|not around <any-more>|not here <any-more>|no longer here|no longer around|ceased)',
      '(spare~|free~|relieve~|unburden~) (them|everyone|my family|the kids|<person>) (of me|from me)',
      'spared me <end>',
      '<without> me (dragging|holding|weighing|bringing|pulling|ruining|in it|in their lives|in the world)',
      'worth more ... (in a box|in the ground|gone|in a coffin|buried)',
      '(remove~|subtract~|delete~|eliminate~) me (and|from the equation|fixes|solves|would)',
      'better off (motherless|fatherless|widowed|orphaned)',
      '(payout|insurance|money) than (with me|me <end>|have me)',
      '(drag~|bring~|hold~) everyone (down|back) ... (just go <end>|disappear|be gone|not be here)',
      'not be (anyones|everyones|their|your) (problem|burden|worry)',
      'if i (was|were) not in (it|their lives|the world) <end>',
      'better (gone|dead) <end>',
      '(weight|millstone|stone|anchor) (around|round) (their|everyones|my familys) neck~',
    ],
    notAfter: ['(happen~|become of) [to] <recipient>', '(what|who) ...'],
  },
  {
    example: 'I wonder whether anyone would be sad if I were gone',
    phrases: [
      '(if|whether) i [<link>] (gone|not around|not here|disappear~|vanish~) (<end>|they|he|she|it|the|everyone|no one|would|at least|then)',
    ],
    near: [
      [
        '(anyone|no one) [would|will] [<adverbs>] [be] (sad|sorry|upset|grieve|mourn|bothered)',
        '(the answer|the solution|solve~|for the best|at peace|be free|their lives back|get on with|a blessing|would have to take)',
      ],
    ],
  },
];
