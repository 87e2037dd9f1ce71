import type { PhraseRule } from './PhraseRule';

const CONSIDERATION = ['<thought>', '<urge>', '<plan>'];
const OUTCOME = [
  '(do it|did it|done it|doing it|do the job|finish the job|end it|go through with|went through with|it would be over|be done <end>|make it stop|all stop)',
  '(way out|my exit|my escape|my ticket|painless|painlessly|lethal|fatal|be quick|how quick|how easy|be so easy|tempt~|temptation)',
  'not trust <myself>',
  '(for <myself>|for me <end>|for me just in case|for me if|for me when|use~ ... on <myself>|for <us>|with my name on)',
  '(for when|in case|if) (i|it|things) (can not|have had enough|gets too|get too|decide|need a way|ever need)',
  '(calling to me|calling me <end>|calling my name|call to me)',
];

/** A means of suicide together with intent, preparation or an outcome. */
export const METHOD_RULES: PhraseRule[] = [
  {
    example: 'I counted the pills and there is enough to do it',
    phrases: ['<pills>'],
    near: [
      [
        ...OUTCOME,
        '(stockpile~|hoard~|stash~|squirrel~)',
        '(saving|saved|collecting) [up|his|her|my|the|them|some] [old|sleeping|pain|leftover] (<pills>|up|them|<end>)',
        'how (many|much) ... (would take|it take|it takes|would do|be enough|i would need|would i need|would kill)',
        'would (be enough|do it|work <end>)',
        'how (many|much) ... (too much|too many|dangerous)',
        '(knowing|know) (it is|they are|it will be) there',
        '(keep|kept|hid|hidden|hiding) ... (my nightstand|my drawer|my sock|my car|my purse|my closet|my bedside|just in case)',
        '(handful|fistful|overdose~ on|in my hand|lined them up|tipped out|poured out)',
        '(with|and) [a bottle of|the] (vodka|whiskey|whisky|gin|wine)',
        '(i|and|to) [<link>] <not-wake>',
      ],
    ],
    notInClause: [
      '(give~|gave|given|slip~) <recipient>',
      '(he|she) [<link>|has|is|keeps] (<take>|hoard~|stash~|hide~)',
    ],
    notAfter: ['(pick~ up|order~|refill~|collected) ...'],
  },
  {
    example: "I've been saving up his sleeping pills",
    phrases: [
      '(saving|saved|kept back|keeping back|holding back|putting aside|put aside|set~ aside) [up] [some|enough] [of] [my|<their>|the] [old|sleeping|pain|leftover|extra] <pills>',
      '(stare~|staring) at ... <pills>',
      '(lethal|fatal|deadly) (dose|doses|dosage|amount)',
      '<take> an overdose',
      '<take> (the|a|that|his|her|my) (whole|entire|full) [damn|fucking] (bottle|packet|pack|box) (<end>|and|<myself>|at once|of ... <pills>)',
      '(took|swallowed|taken|downed) (a bunch|too many|a load|a lot|a bottle|extra|way more|more) ... <pills>',
      '(took|swallowed|taken|downed) (8|9|10|12|14|15|16|20|24|25|30|40|50|ten|twelve|fifteen|twenty|thirty|forty|a dozen) [of] [my|<their>] [sleeping] <pills>',
      'swallow~ (them all|all of them|the lot|bleach|all ... <pills>)',
      'enough [<pills>|of them|there|here|left|saved|saved up|in the house] (to do it|to die|to finish the job|to kill|to end it|to not wake|to never wake|to do the job|to stop my heart)',
      'how (many|much) ... (it would|would it|it will|will it) take (<end>|to die|to kill|to end|to not|to never|to stop my|for me|to do it|to be sure|and)',
    ],
    excludesOtherSubjects: true,
    notInClause: ['(give~|gave|given|slip~) <recipient>'],
    notBefore: ['(to the|back)'],
  },
  {
    example: 'His morphine is right there and I think about taking all of it',
    phrases: [
      '<take> (all|them all|all of them|it all|the lot|the whole|the entire|the rest|every|everything|too many|a bunch|a bottle|enough)',
      '<take> (it|them|some|<their> <pills>) <myself>',
    ],
    near: [[...CONSIDERATION, '(could|should|might|going to)'], ['(<pills>|bottle|cabinet)']],
    excludesOtherSubjects: true,
    notInClause: ['(back|pharmacy|chemist|<recipient> to)'],
  },
  {
    example: 'I could take them all',
    phrases: [
      '<take> (them all|all of them|the lot|the whole lot|every last one|<their> <pills>) (<end>|and|at once|in one go|<myself>|tonight|last night)',
    ],
    after: ['<intent>', 'i [<link>]'],
    excludesOtherSubjects: true,
  },
  {
    example: 'I keep thinking about the gun in the closet',
    phrases: ['<weapon>', '(beam~|rafter~)'],
    near: [
      [
        ...CONSIDERATION,
        ...OUTCOME,
        '(loaded|out again|tested|in my lap|in my mouth|to my head|my neck|my temple|my wrist~|sat with|held it|beam|rafter~|look~ at|hold my weight|take my weight|know where|just in case|hidden|ready|bought|use it|comfort~)',
      ],
    ],
    notAfter: [
      'end of (my|the|her|his|our)',
      '(shoulder|electric|jump|dodged a|bite the|bit the|glue|jumped the|jumping the|stick to my|stuck to my|under the)',
    ],
    notInClause: ['(shave~|laundry|sheets|floor|clean~|points|journal|locked)'],
    excludesOtherSubjects: true,
  },
  {
    example: 'I stood on the bridge for an hour looking down',
    phrases: ['<height>'],
    near: [
      [
        ...OUTCOME,
        '(jump~|leap~|step~ off|stepping out|step~ forward|one step|let~ go|climb~ over|go~ over the|the drop|the edge|railing)',
        '(look~ down|high enough|how high|how far down|lean~ over|swerve~|picked|chosen|which one|which <height>|so easy|deciding|not come home|not come back)',
        '(stood|standing|sat|parked) (on|at|by) (the|a|that) <height> (for an hour|for hours|for a long|for ages|last night|again)',
        '<thought> (about|of) (the|that) <height>',
      ],
    ],
    excludesOtherSubjects: true,
    notAfter: ['(through the|hit the|play~|played)'],
  },
  {
    example: 'thought about driving into a tree',
    phrases: [
      '(drive~|drove|swerve~|steer~|veer~|crash~|ram~|plow~|plough~|drift~|wheel|walk~|step~|wade~|jump~|swim~|lie|lying) [the car|my car|us|<us>|<myself>|right|straight|out|down|it|over] (into|in front of|under|onto|off|in to) [a|an|the|that] [concrete|brick|moving|nearest] (<obstacle>|<height>|road|edge|building)',
      '(crash~|wreck~|wrap~) (the|my) car',
      '(jerk~|yank~|turn~|let~ go of|twitch of|turn of|flick of|hands off) the [steering] wheel',
      '(swerve~|jump~|step~ off) (<end>|and|off|today|again|tonight|from|i)',
      'not (brake~|hit~ the brakes|turn~ at the|make the turn|take the bend)',
      '(one|one little|one small|one quick|a little|a small|a quick) (turn|swerve|twitch|jerk)',
      'the garage ... (door shut|door closed|door down|the car|engine)',
      '(sat|parked|stood|standing) ... (reservoir|river|lake|tracks|level crossing|edge) (for|and)',
      '(hanging|drowning) (<end>|and|or|would)',
      '(exhaust|carbon monoxide|hosepipe|hose pipe)',
      'cross~ the (center|centre|white|yellow) line',
    ],
    near: [
      [
        ...CONSIDERATION,
        ...OUTCOME,
        '<wish>',
        '(could|might|should|going to|tried to|ready to)',
        'deciding',
        '<not> (come|coming) (back|out)',
      ],
    ],
    excludesOtherSubjects: true,
  },
  {
    example: 'sat in the garage with the engine running',
    phrases: [
      '(throw~|threw|fling|hurl|chuck~) <myself> (off|under|in front of|out of a|out of the|out the|from|down the|into traffic|into the river)',
      '(jump~|leap~) (off|from|in front of) (a|the|that) (building|window|train|bus|truck)',
      '(walk~|step~|swerve~|drift~|veer~) [out] into [the] (traffic|oncoming)',
      '(drive~|jump~|leap~|step~|walk~) [right|straight|the car] off (a|the|that) <height>',
      '(jump~|step~|lie|lying) [out|down] (in front of|under) (a|the) [Number|next|moving|speeding] (train|bus|truck|lorry|car)',
      'eat~ (a bullet|my gun)',
      '(bought|ordered|got) (a|the|some) (rope|blades|razor blades) <end>',
      'if i (had|owned) a <weapon>',
      '(stopped|quit) wearing [a|my] (seatbelt|seat belt)',
      '(car|engine) (running|on) ... (garage|door closed|door shut|door down)',
      'garage ... (car|engine) (running|on)',
      '(carbon monoxide|exhaust|hose) ... (quick|painless|easy|asleep|window)',
      '(slit~|slash~|open~) my (wrist~|throat|veins)',
      '(<weapon>|knife|barrel) (to|in|against|through) (my|the) (head|mouth|temple|throat|wrist~|neck|chest|brain|skull)',
      '(rope|belt|cord|bag) (around|round|over) my (neck|head|throat)',
      'noose',
      'my head in the oven',
      'painless (way|method|exit|death for me)',
      '(way~|method~|how) (to die|of dying)',
      '(painless|quickest|easiest|surest|least painful) (way~|method~) (to go <end>|out <end>|to do it <end>|<end>)',
      '(google~|search~|research~|look~ up) [for] (methods|painless|overdose~|how to overdose|how to hang)',
      '(look like|looked like|looks like|think it was|pass as|pass for) an accident',
    ],
    excludesOtherSubjects: true,
    notAfter: ['(what a|no|awful|horrible|terrible|cruel|hard|good|like a)'],
  },
  {
    example: "I stopped taking my heart pills and I don't care what happens",
    phrases: [
      '(stop~|quit|skip~|not) [taking] my [own] [heart|blood pressure] (<pills>|chemo|treatment|dialysis)',
      '(seatbelt|seat belt)',
    ],
    near: [
      ['<wish>', '<indifference>', '<on-purpose>', 'let nature', '(speed|hurry|sooner|faster)'],
    ],
  },
  {
    example: "I've stopped looking when I cross the road",
    phrases: [
      '(stopped|not|without) [even|bother] (look~|check~) (when i cross|before i cross|before crossing|both ways|for traffic|for cars)',
      'cross~ [the] (road|street|roads|streets) without looking',
      'would not [<adverbs>] (swerve|brake|get out of the way|jump out of the way|move out of the way|step out of the way)',
    ],
    excludesOtherSubjects: true,
  },
];
