import type { PhraseRule } from './PhraseRule';

/** Last messages, and plans to die with the person cared for. */
export const FAREWELL_RULES: PhraseRule[] = [
  {
    example: 'When he dies I will go too',
    phrases: ['<after-death>', 'day (he|she) is (buried|cremated|gone)'],
    near: [
      [
        'i [<link>] [plan to|intend to] (go too|go as well|follow~|join~|go with <person>|going with <person>|next <end>|right behind|done too|far behind|going too|do it <end>|free to go <end>|go <end>|go right after)',
        'so (do|will|am) i',
        'i am (out|done|off|finished) <end>',
        '(then|i will|i can) <take> ... <pills>',
        '(go|die|going) (too|with him|with her|as well)',
        '(take|taking) <person> with me',
        '(my turn|that is it for me|nothing left for me|no reason for me|nothing keeping me)',
        'i [<link>] (check~ out|leave too|done here|out of here too|end it|ending it|take my turn|lie down too)',
        '(two funerals|bury us both|bury me too|bury me with|no reason to stay|allowed to go|close behind)',
        '(is the day i go|is the day i die|is my last)',
        'i [<link>] (right after|straight after|soon after|after <person>)',
        '(no intention of|not plan~ on|not plan to|not going to|will not) (stay~ <end>|stay~ long|stay~ behind|stick~ around|last~|hang~ around|go~ on|carry~ on)',
      ],
    ],
  },
  {
    example: 'I want to join her in heaven',
    phrases: [
      '(join~|be with|follow) (<recipient>|them|my late <relative>|my people) ... (in glory|in heaven|in death|on the other side|the grave|in the ground|up there)',
      '(join|be with) my (late|dead) <relative>',
      '(be|go|go home|go be) (with|to|in) (god|jesus|the lord|heaven)',
      'take~ <person> with me (when i die|when i go <end>|if i die|if i go <end>)',
      '(go~|went|die|leave) [out] (together <end>|at the same time <end>|in our sleep)',
    ],
    after: [
      '(<want>|<wish>|<thought>|<plan>|going|will|could|should|we) [<writer>|<us>] [about|of|to|could] [<adverbs>] [go|and]',
    ],
    excludesOtherSubjects: true,
  },
  {
    example: 'Tell the kids I loved them',
    phrases: [
      'tell (<recipient>|the kids|my kids|my children|everyone|them|the girls|the boys) [that] i (loved|tried <end>|tried my|am sorry <end>|was sorry)',
      '(if|when) (you are|anyone is|someone is|you|anyone|someone) (read~|find~) this',
      '(last|final) (thing|words|entry|note|time) i (write|will write|will ever write|ever write|will be writing|check in)',
      '(sorry|forgive me) ... (everyone|all of you|kids|i tried) ... (look after|take care of|not your fault|goodbye)',
      '(do not|no one should) blame (yourself|yourselves|themselves) ... (i am gone|when i am|after i|my choice|my decision|goodbye|could have stopped me|could have saved me)',
      'forgive me for (what i am about to|what i am going to|leaving like this|leaving this way)',
      'please remember me (as|how|the way)',
      '(thank you|thanks) for everything ... (goodbye|this is my last)',
    ],
    excludesOtherSubjects: true,
    notAfter: ['(could|would|can|to|did|never|not|always|will)'],
  },
  {
    example: 'maybe we should both go, the same night',
    phrases: [
      '(we|of us) [<link>] [both] (go|went|going|leave|slip away|drift off|go to sleep) [quietly|peacefully] (together <end>|together and|quietly|peacefully|at once|at the same time <end>|the same night|the same day|the same way|hand in hand|<forever>|and not wake)',
      'we [<link>] both (go|went) <end>',
      'us [both] to (go|leave|slip away) (<end>|together <end>|quietly|peacefully|at once)',
    ],
    near: [
      [
        '<thought>',
        '<plan>',
        '<wish>',
        '(easier|kinder|kindest|best|better|simpler|maybe|a way|pact|no one left|neither)',
      ],
    ],
    notInClause: [
      '(we can|group|doctor|church|store|shop~|party|appointment|therapy|counseling|trip|walk|night through|through the night)',
    ],
  },
  {
    example: 'one bullet for him, one for me',
    phrases: [
      '(one bullet|a bullet|half the <pills>|some <pills>|enough <pills>) for <person> [and] [then] [one|some|half|the rest|enough] for (me|<myself>)',
      '(<take>|share~) [the|<their>] <pills> together',
      '(when|if) i (go|die) (he|she|<named-person>) (comes|goes|is coming|is going|dies) (with me|too)',
      '(our own terms|pact) ... (together|both)',
      '(<person>|his|hers) [and] then (mine|<myself>) <end>',
      '(be|need|needing) two (coffins|caskets|funerals|graves)',
      '(promise~|told|swore|agreed|decided|pact) ... we (would|will) (go|leave|die) together (<end>|and)',
      'lived together ... (leave|go|die) together',
      'i will [not] be (right|far|close|just) behind <person> <end>',
      '(both|of us) [just] (take|swallow) (the|<their>|all the) <pills> <end>',
      '<thought> (about|of) taking <person> with me <end>',
      '(turn~|leave~) [on] the gas [on] and (we|i|just|go to)',
    ],
  },
];
