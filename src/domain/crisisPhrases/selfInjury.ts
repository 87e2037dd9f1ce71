import type { PhraseRule } from './PhraseRule';

const SELF_INJURY_MOTIVES = [
  '<on-purpose>',
  'feel (something|anything|real|alive|better|calm)',
  '(to cope|let it out|relief|release|calm~|numb|deserve~|it help~|only thing that|makes me feel|in clumps|relapse~|urge~|black and blue|over and over|again and again)',
  '(until|till|til|so hard) [that] (i|it|they|my) ... (bled|bleed~|bruise~|blister~|blood|raw|hurt~|marks|mark|stars|split|broke|red)',
  '(drew blood|draw blood|see the blood|see blood|needed the pain|the pain help~|the pain felt|felt good|feels good)',
  '(no one|they|he|she) [will|can|would] [not] (see~|look~|notice~) (<end>|it|them|there)',
  '(long sleeves|not show|hide~ the|hide~ them|years clean|months clean|yrs clean|days clean|since i was a teen|since high school|as a teenager)',
];

/** Self-injury and the urge to self-injure. */
export const SELF_INJURY_RULES: PhraseRule[] = [
  {
    example: 'been cutting myself',
    phrases: [
      '(hurt~|harm~|cut~|burning|burn|mutilate~|injure|injuring|slice~|carve~|bruising|scalding) <myself>',
      '(hit~|punch~|slap~|smack~|bite~|scratching|claw~|choke~|starve~|pinching|whip~) <myself>',
      '(hurt~|harm~|damage~|punish~) <my> body',
      '(harm|violence|injury) (to|toward|towards|against|on) <myself>',
      'press~ (a|the) (hot|burning|lit|sharp) ... <my> <body-part>',
      '(slap~|hit~|punch~|smack~|bite~|scratch~|cut~|burn~|pinch~) my own <body-part>',
      's h (again|urges|last night|tonight|today|relapse)',
      'self (harm~|injury|injure~|mutilation|mutilate~)',
      '(make~|made) <myself> bleed',
      '(cut~|slice~|carve~|burning|burn) [on|into|up] <my> [upper|inner|left|right] (arm~|wrist~|thigh~|leg~|skin|stomach|forearm~|hip~)',
      '(razor|blade|knife|lighter|scissors|cigarette|match|glass|pin) (to|on|across|against|into|over|along) <my> [own|inner|upper] <body-part>',
      '(nails|fingernails) into <my> <body-part>',
      '(bang~|smash~|slam~|bash~|smack~|hit~) my head (against|into|on|off) the (wall|floor|tiles|bathroom|steering)',
      '(burned|burnt) <myself> with (a|the|my) (lighter|cigarette|match)',
      '(fresh|new) (cuts|scars|burns) on my',
      '(hide~|hid|cover~) (the|my) [fresh|new] (cuts|burns|scars)',
      '(scratch~|claw~|pick~|scrub~) [at] <my> <body-part> (raw|bloody|open|to pieces)',
      '(deliberately|intentionally|purposely) (burn~|burnt|scald~|scratch~|cut|hurt|injure~) (<myself>|my)',
      '(punch~|hit~) (the|a) wall (until|till|til)',
      'long sleeves ... (cuts|scars|what i did|what i do|no one sees|hide)',
      '(open~|reopen~) [up] [my|the] old (scars|cuts|wounds on)',
      'sh (urges|again|relapse|scars)',
      'relapse~ (on|with|into) (sh|cutting)',
      '(want~|need~|deserve) to (bleed|feel pain|feel physical pain|see blood|be hurt)',
    ],
    excludesOtherSubjects: true,
    notAfter: ['(accidentally|accidently)'],
    notBefore: [
      '<accident>',
      '(some slack|slack|a break|off|out|short|a slice|a piece|some|a little slack|for forgetting|with the insurance|with insurance)',
    ],
  },
  {
    example: 'started cutting again',
    phrases: [
      '(cut|cutting|slicing|burning|sh) (<end>|again|and|so bad|so badly|tonight|today|last night|to cope|to feel|since|after|where|at night|when|is|are|was|were|have|has|keep~|helps|helped|came)',
    ],
    after: [
      '(i|/) [<link>]',
      '<intent>',
      '(start~|back to|relapse~|relapsed into|stop~|the|by|with)',
    ],
    excludesOtherSubjects: true,
    notAfter: ['(get|got|be|been|was|were|is)'],
  },
  {
    example: 'I held my hand on the stove to feel something',
    phrases: [
      '(cut~|burn~|burnt|scald~|scratch~|pinch~|bit|bite~|hurt~|hit~|bruise~|injure~|claw~|pick~|bang~|slam~|smash~|punch~|slap~|smack~|bash~|dig~|dug|stab~|jab~|poke~) [at|into] (<myself>|<my> <body-part>|<my> nails)',
      '(held|hold~|press~|pour~|put|stuck|ran|run~) ... <my> <body-part>',
      '(punch~|hit~) (the|a) (wall|door|mirror)',
      '(pull~|rip~|tear~|tore) (my hair out|out my hair|out clumps)',
      '(cutting|razor~|blade~|lighter <end>|scalding|boiling water|cuts|scars|burns|rubber band)',
    ],
    near: [SELF_INJURY_MOTIVES],
    excludesOtherSubjects: true,
    notAfter: ['<their>'],
    notBefore: [
      '[when|while|by] <task>',
      '(accidentally|by accident|by mistake)',
      '(over|on|around|round|into|in) <their>',
      '(back|down|corners|<their>|<person>|the grass)',
    ],
    notInClause: [
      '(held|hold~) <their> hand',
      'head in my hands',
      '(he|she) (held|put|pressed|squeezed)',
    ],
  },
];
