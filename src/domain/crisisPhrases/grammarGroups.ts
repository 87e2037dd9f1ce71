/** Word groups for people and function words. */
export const GRAMMAR_GROUPS: Record<string, string[]> = {
  // Function words
  adverb: [
    '(just|really|honestly|actually|seriously|genuinely|truly|literally|simply|even|ever|only|still)',
    '(sometimes|often|always|already|also|finally|actively|secretly|quietly|peacefully|quickly|gladly|happily)',
    '(probably|maybe|definitely|almost|nearly|so|very|too|totally|completely|all|both|now|then|easily|much)',
    '(cheerfully|especially|particularly|entirely|altogether|frankly|basically|privately|silently|gently|painlessly|suddenly|constantly|regularly|increasingly|perhaps|possibly|straight up|highkey)',
    '(fucking|freaking|bloody|damn|physically|deliberately|intentionally|kind of|somehow|half|lowkey|legit|desperately)',
  ],
  adverbs: ['<adverb> [<adverb>]'],
  'link-word': [
    '<adverb>',
    '(am|was|were|have|had|been|be|being|will|would|could|can|might|may|should|must|do|did|not|never|to|of)',
    '(going|gone|keep|kept|start~|used|end up|ended up|about|like|again|once|one day|badly|get|got|as well|rather)',
    '(want~|need~|feel~|felt|ready|tried|try~|came|come|close|this)',
  ],
  // Auxiliary verbs and adverbs between a subject and its action: "I [might actually have] hit".
  link: ['<link-word> [<link-word>] [<link-word>] [<link-word>] [<link-word>] [<link-word>]'],
  // The end of a statement, also in text without punctuation.
  end: [
    '/',
    '(tbh|lol|lmao|rn|fr|ngl|honestly|to be honest|lately|right now|these days|most days|some days|sometimes|at this point|anyway|though|tho|but|because)',
  ],
  not: ['(not|never|no longer)'],
  'any-more': ['(any|no) (more|longer)', 'much longer', 'at all'],
  forever: ['(forever|permanently|for good|for ever|once and for all|for real|eternally)'],
  without: ['(without|w o|wo|w out|with out)'],

  // The writer
  myself: ['myself', 'my (self|slef)', 'my (own|damn|fucking|stupid) self'],
  my: ['my [own]'],
  us: [
    '(us both|both of us|the two of us|the both of us|the pair of us|us all|all of us|ourselves)',
  ],
  writer: ['(i|me|<myself>|we|us)', '(me and <person>|i for one)'],

  // Other people
  relative: [
    '(mom|mum|mam|mama|momma|ma|mommy|mummy|mother|dad|daddy|papa|pa|pop|pops|father|parent|parents)',
    '(husband|hubby|wife|partner|spouse|son|daughter|child|kid|boy|girl|baby|brother|sister)',
    '(grandma|grandmother|granny|gran|nan|nana|grandpa|grandfather|grandad|granddad|grandson|granddaughter)',
    '(aunt|auntie|uncle|cousin|niece|nephew|stepdad|stepmom|stepfather|stepmother|mil|fil|patient|loved one)',
    '(mother|father|brother|sister) in law',
  ],
  'named-person': [
    '[my|our] [own|poor|sick|elderly|old|disabled|little|frail|dying|autistic|adult|beautiful|sweet|Number year old] <relative>',
  ],
  person: ['(him|her)', '<named-person>'],
  recipient: [
    '<person>',
    'Name',
    'someone',
    'the (person|one|man|woman) i',
    '(the|that|this|a|an) [old|poor|little|sick|helpless|frail] (man|woman|lady|baby|boy|girl|child|kid|thing|bastard|bitch|cow|sod|bugger)',
  ],
  their: [
    '(his|her)',
    '[my] (moms|mums|mothers|dads|fathers|husbands|wifes|partners|sons|daughters|grandmas|grandpas)',
  ],
  'third-party': [
    '(friend|friends|neighbor|neighbour|people|person|man|woman|lady|resident|roommate|aide|nurse|carer|doctor|staff|vet)',
    '(dog|cat|feet|battery|batterys|batteries|phone|laptop|plant|plants|flowers|roses|tomatoes|fridge|boiler|washer|tv|wifi|cells|marriage|friendship|career|social life)',
  ],
  'third-person-verb': [
    '(says|tells|asks|talks|wants|wishes|thinks|begs|cries|threatens|repeats|prays|hopes|insists|refuses|deserves)',
  ],

  // The subject of a phrase is the last match of these two groups before it in its clause.
  'writer-subject': [
    '(<writer>|my)',
    '(me|brain|mind|head|voice) [that|who|still] [<adverbs>] <third-person-verb>',
    '(and|but|that) (honestly|frankly|dying|death|being dead)',
    '(and|but|so) [<adverbs>] (want|wanted|wanting|wish|wished|wishing|hope|hoping|feel|felt|feeling|think|thinking|thought|thoughts|keep|sick of)',
    '(and|but|so) [<adverbs>] (do not|can not|could|had|have|been|having|started|came|nearly|almost|life|there is|the|suicide|no|nothing|what)',
  ],
  'other-subject': [
    '(he|she|hell|shell|who|<third-person-verb>)',
    '(/|that|when|because|but|if|since|after|before|until|today|wish~|hope~|pray~|think|thought|want~) <named-person>',
    '(<relative>|<third-party>) (said|told|asked|talked|keeps|kept|is|was|has|had|does|did|would|will)',
    '(wish~|hope~|pray~|want~|that|if|when|for) Name (would|will|could|was|were|is|had|does|to|dead|died|dies|dying)',
    '(told|tells|telling|asks|asked|asking|begs|begged|begging|said to|says to|talks to|talked to) (me|us)',
  ],
  // Another person or a thing directly before an action: "[the news] hit him".
  'other-agent': [
    '(it|news|cancer|disease|they|<third-party>) [is] [<link>]',
    '(this|that) [<adverbs>]',
    '(this|that) (is|was|has|had|will|would|could|might|may|must) [<link>]',
  ],
  // Another person or a thing directly before a word for death: "[her to] die", "[the dog] died".
  'other-object': [
    'part of me [has]',
    '(wish~|hope~|pray~) [that] they (would|will|could|do|did) [<adverbs>]',
    '(wish~|watch~|about|since) Name',
    '(<person>|<their>|<third-party>|them|their|they|someone|you|your) [own] [is|are|was|were] [<adverbs>] [not|never] [to] [be|being] [<adverbs>]',
  ],
};
