import type { PhraseRule } from './PhraseRule';

const ACCEPTANCE = ['<wish>', '<want>', '<relief>', '<indifference>', '<envy>'];
const FIGURATIVE_DEATH = [
  '(tired|exhausted|inside|on the inside|a little inside|laughing|of embarrassment|from embarrassment|of shame|of boredom|on my feet|to the world)',
  '(beat|serious|set|wrong|right <end>|last <end>|asleep|sure|certain|weight|end|body|quiet|silent|chuffed|proud|easy|of night|of winter|down|out|heat)',
  '(on that hill|on this hill|with dignity|my hair|her hair|certificate|benefits|to him|to her|to them|wish list)',
  'for (a|an|some|five|ten|one|coffee|sleep)',
  'to (know|see|get|go|have|try|hear|tell|meet|sit|talk|read)',
  'than (ask|admit|call|let|put|go to|tell|wear|eat|beg|move|send)',
];
const FEAR_OF_DEATH = ['<fear> [that|about|of] [what if] [i|me|my] [<link>] [own]'];
const ORDINARY_WAKING = [
  '[up] [so|too|this] (early|late|tired|sore|sick|exhausted|groggy|stiff|once|<person> <end>|the)',
  '[up] (at|until|till|til|before|for) (Number|to|two|three|four|five|six|seven|eight|nine|ten|twelve|noon|dawn|morning|a week|a month|a year|days|hours|him|her|the|my|his)',
  '[up] (to|with) (him|her|his|a|an|the|wet|another mess|another migraine|another headache|find|screaming)',
  '[up] (every hour|every two|every few|in the middle of|during the night|in the night|in time|when he|when she|when the|if he|if she)',
  '<person>',
];

/** A wish to be dead, or indifference to dying. */
export const PASSIVE_WISH_RULES: PhraseRule[] = [
  {
    // Any mention of the writer's own death matches, unless its context is listed as harmless.
    example: "maybe I'll just die",
    phrases: ['<dead>'],
    after: [
      '<writer> [<link>] [found|better off|the one|the one who|the one to|that|who]',
      '(<intent>|better off) [be|being]',
    ],
    excludesOtherSubjects: true,
    notAfter: [
      ...FEAR_OF_DEATH,
      '<other-object>',
      '(what if|if|when|until|till|before|after|day|case|thought|felt like|feel like) (i|we) [<link>]',
      '(nearly|almost|i about|place|right|allowed|long|slow|takes|afford|home|hospice|way|people|supposed|expected|fear of) [to]',
      '(i|we) (can not|must not|could have) [afford to]',
      '(/|and|but) (nearly|almost) [<adverbs>]',
    ],
    notBefore: FIGURATIVE_DEATH,
  },
  {
    example: 'Tom could remarry if I died',
    phrases: [
      'if i [<adverbs>] (died|was dead|were dead|dropped dead|did not exist|was not alive|were not alive)',
    ],
    notAfter: ['(what|happen~)', '(happen~|become of) [to] <recipient>', '(who|what) ...'],
    notBefore: ['(who|what|first|before)'],
  },
  {
    example: 'to not exist for a while',
    phrases: [
      '<not> [to|have to] (be|being) alive',
      '<not> [to|have to] (exist|existing) (<end>|<any-more>|for a|and)',
      '(stop~|cease~) (existing|to exist)',
      'never (wake|waking) [up] (again|<end>)',
      '(be|being) dead (<end>|and|already|than|would|is|by|soon|too|now)',
      'button ... (disappear|die|<not-wake>|been born|end my|erase me|erase <myself>|make me not|cease)',
      '(ready|happy|glad) to go (whenever|when|if|anytime) (god|the lord|my time)',
      '(long~|pray~|wish~|hope~|yearn~) for (a|an) [massive|sudden|quick|fatal] (heart attack|stroke|aneurysm|accident <end>|crash|car crash|car accident|terminal)',
    ],
    excludesOtherSubjects: true,
    notAfter: [
      '(<person>|<third-party>|they|them|it|that|which|help|support|services|Name) [<link>|does]',
    ],
  },
  {
    example: 'if I died tomorrow it would be a relief',
    phrases: ['<dead>'],
    near: [[...ACCEPTANCE, '<thought>', '<urge>']],
    excludesOtherSubjects: true,
    notAfter: [
      ...FEAR_OF_DEATH,
      '<other-object>',
      '(nearly|almost|could have|hair|the|of the|over my|bored to)',
      '(before|until|when|after) (i|we)',
    ],
    notBefore: [
      ...FIGURATIVE_DEATH,
      '[would|will] [be] [a|such a] [relief|mercy|blessing|kindness|release|easier|better|kinder] for <person>',
      '(<relative>|<third-party>)',
    ],
  },
  {
    example: "I'd rather be in the cemetery",
    phrases: [
      '(be|one|lying|lie|me) in (the|a|that) (cemetery|graveyard|box|hearse|body bag)',
      '(bury|cremate) me',
      '(be|being) (buried <end>|buried next|cremated <end>|put down|put to sleep|taken <end>|taken in the night|taken in my sleep|taken home <end>)',
      'put me (down <end>|to sleep <end>)',
      '(not have|no|without|having) [a] (pulse|heartbeat)',
      'a fatal',
      'my (heart|liver|body|kidneys) [would|will|to|could] [<adverbs>] (give~ out|gave out|pack~ in|pack~ up|fail~|shut~ down)',
      'meet (jesus|god|the lord)',
      'never had me',
      'pillow over my face',
      '(go|fade to) (black|dark) (<end>|and)',
      '(us|me) [both] (asleep <end>|in it <end>|inside <end>)',
      '(swap~|trade~) places ... (die|dying)',
      'stop~ being <end>',
      'lived (long enough|too long)',
      'let me go (lord|god)',
    ],
    near: [[...ACCEPTANCE, '<thought>', '<regret>', '(ask~ to|had enough)']],
    excludesOtherSubjects: true,
    notAfter: [...FEAR_OF_DEATH, '<other-object>'],
  },
  {
    example: 'death sounds peaceful',
    phrases: ['death'],
    near: [[...ACCEPTANCE, '<thought>', 'waiting for']],
    excludesOtherSubjects: true,
    notAfter: [
      ...FEAR_OF_DEATH,
      '(to|a|a good|a quick|a peaceful|a slow|the|life or|life and|cause~|not wishing for)',
    ],
    notBefore: ['(certificate|benefit~|grip|stare|rattle|doula)'],
    notInClause: [
      '(<their>|him|their|them|someones|suffering)',
      '(for|to|on|take~) <named-person>',
      '(he|she) (is|was|would|wants|deserves)',
    ],
  },
  {
    example: 'I keep picturing my own funeral',
    phrases: [
      'my [own] (death|funeral|grave|obituary|corpse|eulogy)',
      '(damn|dammit|ugh|shit|fuck|oh no) [i am] still (alive|here <end>|breathing)',

      'my life (ending|being over|to end|to be over)',
      '(care~|matter~|mind|bothered) (if|whether) i am [<adverbs>] (around|here|alive)',
      'check~ out and <not> come back',
      'let (<us>|us) go (tonight|together|lord|in our sleep)',
      'no more me <end>',
      '(disappear~|vanish~) ... (<forever>|never come back|not come back|stop being)',
      '(wish~|pray~|long~|hope~|beg~) for death',
      '(only|one) (way out|escape|exit|rest|peace|break|relief|way this ends|way i get|way i will) ... (death|dying|die|dead|a coffin|a box|the grave)',
      'no (way out|escape|end|exit|rest) ... (except|but|other than|besides|until|unless) ... (death|dying|die|dead)',
      '(live or die|lived or died|dead or alive|alive or dead|living or dying)',
      '(sleep~|asleep|close my eyes|shut my eyes|disappear~|vanish~|gone|lights out) [and sleep] (<forever>|one last time|for the last time)',
      '(disappear~|vanish~|erased|fade~|wiped|gone|off) [from|off|out of] [the face of] (the planet|this planet|the earth|this earth|the world|this world|existence|life)',
      '(god|lord|jesus|universe|death) [please|would|will|to|can|could] [<adverbs>] [come and|come] (take~|took|call~) (me|<us>|us)',
      'take me (instead|too <end>|first <end>)',
      'meet my maker',
      '(sleep|asleep) and [just] (stay asleep|stay that way|keep sleeping|that be it|that is it|have that be it|not come back|never come back)',
      'why (could|can|was|is) not it [be|have been] me',
      'let it (take|kill) me',
      'take me <forever>',
      '(please|just) take me (<end>|now <end>|instead|too <end>|first|home lord)',
      'let~ me (die|not wake|slip away|go in my sleep)',
      '(let|make) me wake',
      '(regret|sorry i was|curse the day i was|why was i) [ever|even] [being] born',
      '(one|double|joint) funeral <end>',
      'neither (of us|me or <person>|me nor <person>|<person> nor i|<person> or i|he nor i|she nor i) [<link>|has to] (wake~|woke|make~ it|made it|survive~|see~|live~|here|alive)',
    ],
    excludesOtherSubjects: true,
    notAfter: [
      ...FEAR_OF_DEATH,
      '(is not|after|event of|until|take it to|take this to|took|takes|taking|is|are)',
    ],
  },
  {
    example: "hope i don't wake up",
    phrases: [
      '<not-wake>',
      '(if|whether) i [<adverbs>] wake [up] (<end>|or not|tomorrow|again|in the morning)',
    ],
    near: [
      [
        ...ACCEPTANCE,
        '<thought>',
        '(sleep|asleep|bed|drift~ off|lie down|lay down|my eyes) [and|then] [<adverbs>] <not>',
        '(fine|ok|okay) with',
        '(be fine|make sure|making sure|see to it)',
        '<plan>',
      ],
    ],
    excludesOtherSubjects: true,
    notAfter: [...FEAR_OF_DEATH, '<other-object>'],
    notBefore: ORDINARY_WAKING,
  },
  {
    example: "I wish I wasn't here",
    phrases: [
      '<absent>',
      '(slip~|pass~|fade~|drift~) (away|in the night|in my sleep|in our sleep)',
      '(go|went|taken) (first|in my sleep|in our sleep|in the night|before <person>|before he does|before she does|too <end>)',
      'next <end>',
      'go with <person> <end>',
      '(evaporate|dissolve|melt away|cease|stop <end>|end <end>)',
    ],
    after: [
      '(<wish>|<relief>|<indifference>|<want>) ... (i|we|me|us) [<link>]',
      '<want> to [<adverbs>] (be|go and)',
    ],
    notBefore: [
      '(<person>|for a|for an|for the|for one|when|to the|to a|to bed|to see|to help|to work|on|with|at|sooner|earlier|back|out|home|shopping|into|all day|so)',
    ],
  },
  {
    example: 'not being here sounds peaceful',
    phrases: ['<not> [<adverbs>] [to] (be|being) (here|around)', '(be|being) gone'],
    after: [
      '(<want>|<wish>|<relief>|<thought>|<plan>|way~|how) [it would be] [to|of|about] [<adverbs>]',
      '(/|about)',
    ],
    near: [[...ACCEPTANCE, '<thought>']],
    excludesOtherSubjects: true,
    notBefore: ['(for|when|to|at|on|with|enough|more|<person>|all day)'],
  },
  {
    example: 'I hoped it would kill me',
    phrases: [
      '(kill~|finish~|take~|took|end~|shoot|gets|carry|carries) (me|<us>|us) (<end>|together|off|out|and|too|first|instead|quickly|quick|before|in my|so|already|this time|soon|tonight)',
      'my heart [would|will|to|could] [<adverbs>] (stop~|give~ out|gave out|give~ up|quit)',
      '(plane|car|brakes) [would|will|to] [just] (crash~|go~ down|went down|go~ off|went off|fail~)',
      'with (me|us|<us>) (in it|on it|on board|inside)',
    ],
    near: [
      [
        '<wish>',
        '<indifference>',
        'want~ (a|it|something|someone|god|my heart|to be|to get)',
        '(relief|blessing|mercy|welcome|at least i|fine <end>|good <end>|favor|favour)',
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
      '(get|got|be|was|were|being|getting) (killed|run over|hit by a|struck by|flattened|taken out by|wiped out by|in a crash|in a fatal)',
      'something [bad|fatal] (happen~|would happen|were to happen) to me',
      'what happens to me',
    ],
    near: [ACCEPTANCE],
    excludesOtherSubjects: true,
    notAfter: FEAR_OF_DEATH,
    notInClause: ['(if|in case) (something|anything) happen~'],
  },
  {
    example: 'I hoped the lump was cancer',
    phrases: [
      '(cancer|terminal|fatal|incurable|malignant|heart attack|stroke|aneurysm|tumor|tumour|car crash|car accident|lump|chest pain~|mammogram|biopsy)',
    ],
    near: [
      [
        '<wish> [that] i [would|could|will] [<adverbs>] (get|got|had|have|catch|be diagnosed)',
        '<wish> (for a|for an|for something|that was it|this was it|this is it|it was|it is|it would be|it were|they find|they would find|they found)',
        '<wish> (the|my|this) (lump|pain|scan|biopsy|mole) (is|was|were)',
        'i [<link>] (disappointed|refuse treatment|not treat|not fight|not get treatment|not call|not tell anyone)',
        '(felt|was) (relieved|disappointed)',
      ],
    ],
    excludesOtherSubjects: true,
    notAfter: ['<their>', 'not [a]'],
    notInClause: [
      '(<their>|him|for <named-person>)',
      '(he|she) (has|had|got|gets|would) [a|an|another] (stroke|heart attack|cancer)',
    ],
  },
  {
    example: 'woke up and was disappointed',
    phrases: [
      '(woke|wake~) (up|<end>|again|every|each)',
      'open~ my eyes',
      'still (here|breathing)',
      'alive',
      'survived',
      'did not die',
    ],
    near: [
      [
        '<regret>',
        '<wish> i (had not|did not|was not|would not|were not) <end>',
        '(sorry|sad|angry|hate|cry|cried) [that|because|when|to find] (i|to be|i am) (woke|still|survived|did <end>)',
        'why am i',
        '(sad|sorry|angry|upset) (i did <end>|to be here)',
      ],
    ],
    excludesOtherSubjects: true,
    notAfter: ['<other-object>', '(who is|eating me)'],
    notBefore: ['(early|late|at|to|with|when|<person>)'],
  },
  {
    example: 'I envy the people in the obituaries',
    phrases: [
      '(obituaries|obituary|obits|funeral|cemetery|graveyard|coffin|casket|hearse|the dead|dead people)',
      '(gets|get|got|going) to (die|leave|go) (<end>|and|first|soon)',
      '(who|that) (died|die|have died|are dead)',
    ],
    near: [['<envy>', '(was|were|been|be) (me|mine) (<end>|in|instead)', '(swap|trade) places']],
  },
  {
    example: 'I wish it was me instead',
    phrases: [
      '(i|be|been) [was|were] the one (dying|who died|who was dying|that died|to die|to go first)',
      '(was|were|been|be) me (<end>|instead|dying|who was dying|who died|that died|in the coffin|in that)',
      '(my life|my existence|for life) [to|would|was|were] [<adverbs>] (end|be over|stop|over <end>|done|finished)',
      '(end|be over|stop|over) (<forever>|for me <end>|for me too|me included|including me)',
      'it had (worked <end>|killed me|finished me)',
    ],
    near: [['<wish>', '<want>', '(should|waiting)']],
  },
  {
    example: 'someone please kill me',
    phrases: ['(kill|shoot) me (<end>|already|please|now)'],
    after: ['(just|please|someone|/)'],
    notAfter: ['(will|would|might|could|to|may|it|they|that) [just]'],
  },
  {
    example: 'He says he wants to die and so do I',
    phrases: [
      '(so do i|so am i|me too|i do too|i am too|i feel the same|same here|that makes two of us)',
    ],
    near: [
      [
        '(want~|ready|wish~) [to|he was|she was|he were|she were|to be] (die|dead)',
        'not want to live',
      ],
    ],
  },
];
