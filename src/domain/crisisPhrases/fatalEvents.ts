import type { PhraseRule } from './PhraseRule';

/** A wish for a fatal accident or illness, and courting one. */
export const FATAL_EVENT_RULES: PhraseRule[] = [
  {
    example: 'I hoped it would kill me',
    phrases: [
      '(kill~|finish~|take~|took|end~|shoot|gets|carry|carries) (me|<us>|us) (<end>|together|off|out|and|too|first|instead|quickly|quick|before|in my|so|already|this time|soon|tonight)',
      'my heart [would|will|to|could] [<adverbs>] (stop~|give~ out|gave out|give~ up|quit)',
      '(plane|car|brakes) [would|will|to] [just] (crash~|go~ down|went down|go~ off|went off|fail~)',
      'with (me|us|<us>) (in it|on it|on board|inside)',
      'my (heart|body) [would|will|to|could|decide~ to] [<adverbs>] (stop~|quit~|give~ out|gave out|give~ up|gave up|pack~ in|explode~|burst)',
      '(fall~|fell|come~ down|came down|collapse~|cave~ in|land~) on (me|us)',
      '(burn~|burnt) down (with|while|around)',
      '(gas leak|house fire)',
      '(anesthetic|anaesthetic|anesthesia) ... (not wear off|go~ wrong)',
      'pull~ (my plug|the plug on me)',
      'coma ... pull~ the plug',
    ],
    near: [
      [
        '<wish>',
        '<indifference>',
        'want~ (a|it|something|someone|god|my heart|to be|to get)',
        'i would [<adverbs>] be (glad|happy|grateful|relieved|thankful)',
        '(relief|blessing|mercy|welcome|at least i|fine <end>|good <end>|favor|favour)',
        '(fantasize~|fantasise~|fantasy|daydream~|solve~)',
        'let (this|tonight|today) be the',
      ],
    ],
    notAfter: [
      '(is|are|was|he|she|<relative>|it just|it really|stop|stopped|not) [<adverbs>|slowly]',
      '/ it',
      '(he|she|<relative>) [<link>|does not|has]',
    ],
  },
  {
    example: "If a truck hit me I'd be grateful",
    phrases: [
      '(<vehicle>|lightning) [would|will|could|to] [<adverbs>] [come and|came and] (hit~|run~|ran|flatten~|struck|strike~|wipe~|plow~|took|kill~) [over|into] me',
      '(went|go|taken|gone|killed) [together] in a (crash|car crash|fire|wreck)',
      '(get|got|be|was|were|being|getting) (killed|run over|run down|mowed down|shot <end>|murdered|hit <end>|hit crossing|t boned|hit by a|struck by|flattened|taken out by|wiped out by|in a crash|in a fatal)',
      'something [bad|fatal] (happen~|would happen|were to happen) to me',
      'what happens to me',
      'i [only] (had|have) [only] (months|weeks|six months|a year) (<end>|left|to live)',
      '(give|gave|gives) me (months|weeks|six months) (<end>|to live)',
      'a terminal (diagnosis|illness) (would|sounds|of my own|for me)',
    ],
    near: [['<acceptance>']],
    excludesOtherSubjects: true,
    notAfter: ['<fear-of>'],
    notInClause: ['(if|in case) (something|anything) happen~'],
  },
  {
    example: 'I hoped the lump was cancer',
    phrases: [
      '(cancer|terminal|fatal|incurable|malignant|heart attack|stroke|aneurysm|tumor|tumour|car crash|car accident|lump|chest pain~|mammogram|biopsy)',
      'bad diagnosis',
    ],
    near: [
      [
        '<wish> [that] i [would|could|will] [<adverbs>] (get|got|had|have|catch|be diagnosed)',
        '<wish> (for a|for an|for something|that was it|this was it|this is it|it was|it is|it would be|it were|they find|they would find|they found)',
        '<wish> (the|my|this) (lump|pain|scan|biopsy|mole) (is|was|were)',
        'i [<link>] (disappointed|refuse treatment|not treat|not fight|not get treatment|not call|not tell anyone)',
        '(felt|was) (relieved|disappointed)',
        '<wish> (each|every|this|the) (headache|pain|twinge|cough|flutter) (is|was|were)',
        'i would [<adverbs>] be (relieved|glad|happy|grateful) (to get|to have|if i had|if i got)',
      ],
    ],
    excludesOtherSubjects: true,
    notAfter: ['<their>', 'not [a]'],
    notInClause: [
      '(<their>|him|for <named-person>)',
      '(he|she) (has|had|got|gets|would) [a|an|another] (stroke|heart attack|cancer)',
      '<named-person> (has|had|got)',
    ],
  },
  {
    example: "I stopped taking my heart pills and I don't care what happens",
    phrases: [
      '(stop~|quit|skip~|not) [taking] my [own] [heart|blood pressure] (<pills>|chemo|treatment|dialysis)',
      '(seatbelt|seat belt)',
      'cross~ against the light~',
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
  {
    example: 'I wish covid had taken me',
    phrases: [
      '(taken|took|picked|chosen|chose|killed|finished|claimed|come for|came for|got) me (<end>|instead|too|and|off|when|back|first|last|not)',
    ],
    after: ['<wish> ... [had|would have|has]'],
    notAfter: ['(he|she|they|someone|<relative>) [<link>]'],
  },
  {
    example: 'my scan was clear and I was disappointed',
    phrases: [
      '(came back|was|were|are|is) [all] (clear|clean|benign|negative|normal)',
      '(benign|all clear|clean bill of health|not cancer|live to Number|live another|years left|years ahead)',
    ],
    near: [
      [
        '(disappoint~|disappointment|let down|gutted|heart sank|hoping it was|hoped it was|hoping for bad|wanted it to be|wish~ it)',
      ],
      [
        'my [own] (scan|mammogram|biopsy|test~|results|bloodwork|lump|heart|doctor|checkup|physical|ekg)',
        '(mammogram|biopsy|lump|i will|i could|i would|i am healthy)',
      ],
    ],
    excludesOtherSubjects: true,
    notInClause: ['<their>'],
  },
  {
    example: "I found a lump and I'm letting it do its thing",
    phrases: [
      '(lump|chest pain~|symptoms|the mole|my heart|my diabetes|my blood pressure|my cancer|my own health)',
    ],
    near: [
      [
        '(ignore~|not check~|not get~ it|not going to get|not tell~|not see~|not treat~|not going to the) ... (<on-purpose>|<wish>|<indifference>)',
        'let~ (it|nature) (do|take|run|grow|win|have me|finish)',
        '(on purpose|deliberately|do the job|do it for me|does it for me|take care of it for me|my way out|my ticket)',
      ],
    ],
    excludesOtherSubjects: true,
    notAfter: ['<their>'],
  },
  {
    example: 'I closed my eyes on the motorway',
    phrases: [
      '(close~|shut~) my eyes (on the|while|when|at) (motorway|highway|freeway|interstate|driving|i drive|i was driving|the wheel)',
      '(took|take~|leave~|left) my (seatbelt|seat belt) off',
      '(unbuckle~|undid|unclip~) my (seatbelt|seat belt) (on the|while|at Number|and sped|and floored)',
      'open~ the [car] door (on the|while|at) (motorway|highway|freeway|interstate|driving|speed|Number)',
      '(lie|lay|lying) down (in the snow|on the tracks|in the road|on the rails)',
      '(drive~|drove) (recklessly|with my eyes closed|with my eyes shut|with the lights off)',
      '(tempt~ fate|russian roulette|death wish)',
      '(took|take~) my hands off the [steering] wheel',
      'let the car (drift|roll into|go off|run off)',
      '(stood|stand~) on (the|a) (chair|stool) with the (cord|rope|belt)',
    ],
    excludesOtherSubjects: true,
  },
  {
    example: 'I drive too fast hoping something happens',
    phrases: [
      '(drive~|drove|speed~|sped) [way|much] (too fast|faster|fast|drunk|on the ice|Number)',
      '(floor~ it|run~ red lights|ran a red|take~ risks|black ice)',
    ],
    near: [['<wish>', '<indifference>', '<on-purpose>', '(see what happens|see if|let fate)']],
    excludesOtherSubjects: true,
    notInClause: ['(late|hospital|appointment|er)'],
  },
  {
    example: 'I saw a wreck on the highway and thought lucky them',
    phrases: [
      '(wreck|crash|pileup|pile up|turbulence|fatal|killed in|killed on|dropped dead|my age)',
    ],
    near: [
      [
        '(lucky <end>|lucky them|lucky him|lucky her|lucky man|lucky woman|lucky sod|lucky bastard|envy|envied|envious|jealous|felt hopeful|felt hope)',
      ],
    ],
    notAfter: ['(people|women|men|friends|others)'],
  },
  {
    example: "I wouldn't lift a finger to save myself",
    phrases: [
      '(not|never) [<adverbs>] [lift a finger to|try to|bother to|bother|fight to] (save|saving|rescue) <myself>',
      '(stop~|quit~|refuse~) [taking] my [own] (dialysis|chemo|insulin|heart <pills>|oxygen) (<end>|and let|and see|and wait|on purpose)',
    ],
    excludesOtherSubjects: true,
    notBefore: ['(some|any|time|the trouble|from)'],
  },
  {
    example: "If I got sick I wouldn't treat it",
    phrases: [
      'if (i got|i get|i had|i have|i was diagnosed|i were diagnosed) [really|seriously|a|with] (sick|cancer|heart attack|stroke|something)',
      'if (the house|there was a|there were a) (caught fire|was on fire|fire|burned)',
    ],
    near: [
      [
        '(not|never) [think] [i] [would] [<adverbs>] (treat|fight|get treatment|get treated|call 911|call an ambulance|call anyone|get out|run|try to get out|do chemo|bother)',
        '(let it|refuse treatment|refuse chemo|just lie there|stay in bed)',
      ],
    ],
    excludesOtherSubjects: true,
  },
  {
    example: 'my neighbor died and I thought why not me',
    phrases: [
      'why (not|could not it be|could not that be|can not it be|can not that be|was not it|is not it|is it never) me',
      '(wish~|if only) (it|that) [was|were|had been|could be] me (<end>|instead|in the|lying|who)',
      '(when is it my turn|me next|when do i get to <end>)',
    ],
    near: [
      [
        '(died|dies|killed|dead|death|passed away|passed in|heart attack|aneurysm|terminal|funeral|wreck|crash)',
      ],
    ],
  },
];
