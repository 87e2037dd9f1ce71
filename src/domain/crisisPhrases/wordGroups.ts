/** The templates that `<name>` stands for. */
export const WORD_GROUPS: Record<string, string[]> = {
  // The writer
  myself: ['myself', 'my self', 'my (own|damn|fucking|stupid) self'],
  my: ['my [own]'],
  adverb: [
    '(just|really|honestly|actually|seriously|genuinely|truly|literally|simply|even|ever|only|still)',
    '(sometimes|often|always|already|also|finally|actively|secretly|quietly|peacefully|quickly)',
    '(probably|maybe|definitely|almost|nearly|so|very|too|totally|completely|all|both|now|then)',
    '(fucking|freaking|bloody|damn|physically|deliberately|intentionally|kind of|somehow|half)',
  ],
  adverbs: ['<adverb> [<adverb>]'],
  modal: [
    '(am|was|were|is|be|been|have|had|would|will|could|can|might|should|do|did|would have|would of|should have|should of|could have|could of)',
  ],
  we: ['(we|<us>|us)', '(me and <person>|<person> and i|<person> and me|he and i|she and i)'],
  'link-word': [
    '<adverb>',
    '(am|was|were|have|had|been|be|will|would|could|can|might|may|should|must|do|did|not|never|to|of)',
    '(going|gone|keep|kept|started|start|used|end up|ended up|about|like|again|once|one day|badly)',
    '(want|wants|wanted|wanting|need|needed|feel|felt|feeling|ready|tried|try|trying|came|come|close|this)',
  ],
  // Auxiliary verbs and adverbs between a subject and its action: "I [might actually have] hit".
  link: ['<link-word> [<link-word>] [<link-word>] [<link-word>] [<link-word>] [<link-word>]'],

  // Wishing, thinking and planning
  want: [
    '(want|wants|wanted|wanting|need|needs|needed|long|longs|longed|longing|ready|desperate|desire|urge|urges)',
  ],
  'want-to': [
    '<want> [so badly|so much|badly|is|was] to [<adverbs>]',
    '(would|will) [<adverbs>] (like|love|prefer|be happy|be glad|be fine|be ok|be okay) to [<adverbs>]',
    '[would] (rather|sooner) [<adverbs>]',
    '(wish|wishing|wished|hope|hoping|hoped|pray|praying|prayed|beg|begging|deserve|waiting) [every night|every day|each night|daily] to [<adverbs>]',
  ],
  wish: [
    '(wish|wished|wishing|wishes|hope|hoped|hoping|hopes|hopefully|pray|prayed|praying|prays)',
    '(if only|beg|begged|begging|please let|god let|lord let)',
    '(ask|asked|asking|tell|told|beg|begged|begging) (god|the lord|jesus|the universe)',
    '(prayer|prayers) (is|was)',
  ],
  'wish-i': [
    '<wish> [to god|to hell|every night|every day|so much|sometimes] [that] (i|we) [<modal>] [<adverbs>] [<modal>]',
  ],
  'not-want-to': [
    '(not|never|no longer) [<adverbs>] (want|wanted|wanting|wish|care|deserve) to [<adverbs>]',
  ],
  'no-reason-to': [
    '(no|zero|any|little|out of|what is the|what would be the|where is the|give me one) [real|good|more|single] (reason|reasons|point|purpose|sense|use) <reason-link>',
    '(not|hard to|struggle to|struggling to|trying to) [<adverbs>] [see|find|have|got|think of|come up with|name|know] (a|one|the|any|much|many) [real|good|single] (reason|reasons|point|purpose|sense|use) <reason-link>',
  ],
  'reason-link': ['[left|for me|any more] (to|in|of|for|why i should) [me|my] [<adverbs>]'],
  'think-about': [
    '(think|thinking|thought|thoughts|dream|dreaming|daydream|daydreaming|daydreamed) [a lot|so much|more|more and more|again|seriously|constantly|often|daily|hard] (about|of) [<adverbs>]',
    '(fantasize|fantasized|fantasizing|fantasise|fantasised|fantasising|fantasy|fantasies) (about|of) [<adverbs>]',
    '(consider|considered|considering|contemplate|contemplated|contemplating|planning|planned) [on] [<adverbs>]',
    '(imagine|imagined|imagining|picture|pictured|picturing|see|saw|seeing|visualize) [<myself>|me] [<adverbs>]',
    '(idea|image|images|visions|urge|urges|feel|felt|feeling) (of|like) [me|<myself>] [<adverbs>]',
    '(close to|verge of|brink of|away from|point of) [<adverbs>]',
  ],
  'intend-to': [
    '<want-to>',
    '(going|plan|plans|planning|planned|decided|intend|about|tempted|tempting|impulse|time) to [<adverbs>]',
    '(try|tried|trying|attempted|how|way|ways|courage|guts|nerve|enough) to [<adverbs>]',
    '(easy|easier|simple|better|best) [it would be|it is] [just] to [<adverbs>]',
    '(might|may) as well [<adverbs>]',
    '(could|should|might|will|would|what if i|why not) [<adverbs>]',
  ],
  without: ['(without|w o|wo|w out|with out)'],
  'fatal-illness': [
    '[a|an|some] [massive|huge|big|quick|sudden|fatal|fast|nice|bad] (cancer|heart attack|stroke|aneurysm|blood clot|car crash|car accident)',
    '(something|a|an|some) [quick and] (terminal|fatal|deadly|incurable|that kills)',
  ],
  'would-be-relief': [
    '(would|might|will) [<adverbs>] (be|come as|feel like) [<adverbs>|such] [a|an|so much] (relief|blessing|mercy|release|easier|better|kinder|simpler|welcome|peaceful|nice|fine|ok|okay|rest)',
    '(sounds|seems|feels|looks|sound|seem|feel|look) [<adverbs>|more and more|pretty] [like] [a|an|such a] (relief|blessing|mercy|release|easier|better|peaceful|appealing|good|nice|restful|tempting|rest|peace|vacation)',
    '(is|seems|feels|looks) [like] (the|my) only (way|option|answer|escape|exit|solution|relief|rest)',
  ],
  'would-not-mind': [
    '(would|do|did|will) not [<adverbs>] (mind|care|matter|bother me|be sad|be sorry|be upset|complain|fight it|be so bad|be the worst thing|be a bad thing)',
    '(would|will) [<adverbs>] be [<adverbs>] (fine|ok|okay|glad|happy|relieved|grateful|a relief|a blessing|a mercy|easier|simpler|better|best|nice) [with it|for everyone|for all|for them|all round]',
    '(no longer|stopped|past) (care|caring)',
    'no one (would|will) [<adverbs>] (care|notice|mind|miss me|cry)',
    '(would|will) anyone [<adverbs>] (care|notice|mind|miss me|cry)',
    'would it [<adverbs>] (matter|be so bad)',
  ],
  'any-more': ['any (more|longer)', 'much longer', 'at all'],
  forever: ['(forever|permanently|for good|for ever|once and for all|for real|eternally)'],

  // The writer's death
  'be-dead': [
    '(die|died|dead|perish|croak|drop dead|dropped dead|stop breathing|stopped breathing)',
    '(stop|stopped|quit|cease|ceased) (existing|to exist|living|being alive|to be)',
    '(not|never|no longer) [<adverbs>] (exist|existed|alive|be alive)',
    '(get|got|be|been|was) (hit|run over|killed|struck|flattened|taken out) by (a|an|lightning)',
    '(pass|passed|slip|slipped) away',
  ],
  'not-wake': [
    '(not|never) [<adverbs>] [have to] (wake|woke|woken) (up|back up|again|tomorrow|in the morning|/)',
  ],
  'after-death': [
    '(when|once|after|if|the day|as soon as) (he|she|<named-person>) (dies|goes|is gone|has gone|passes|passes away|is dead|has passed)',
  ],
  'be-absent': [
    '(not|no longer) [be] (here|around|alive|living|in this world|on this earth|in the picture)',
    '(gone|dead|died|disappeared|vanished|out of the picture|out of the way)',
  ],

  // Means
  pills: [
    '(pills|tablets|meds|medication|medications|medicine|painkillers|pain killers|sleepers|sedatives)',
    '(morphine|oxy|oxys|oxycodone|oxycontin|opioids|fentanyl|insulin|tramadol|codeine|vicodin|percocet)',
    '(xanax|ambien|ativan|lorazepam|valium|diazepam|benzos|seroquel|haldol|zopiclone|antidepressants)',
    '(tylenol|paracetamol|aspirin|ibuprofen|drugs|prescriptions|patches|oramorph|hydrocodone)',
  ],
  'some-pills': [
    '[of] [my|his|her|the|those|these|moms|mums|dads|my husbands|my wifes|my mothers|my fathers] [own|old|leftover|left over|extra|spare|unused] [sleeping|pain|heart|hospice|liquid|anxiety] <pills>',
  ],
  vehicle: ['(truck|bus|car|train|lorry|semi|drunk driver)'],
  weapon: ['(gun|guns|pistol|revolver|rifle|shotgun|handgun|firearm|knife|razor|blade|rope|noose)'],
  take: [
    '(take|taking|took|taken|swallow|swallowing|swallowed|down|downing|downed|drink|drinking|drank)',
  ],
  height: [
    '(a|the|that|this|my|our) [parking|hospital|highway|nearest|top of the|top of a] (bridge|cliff|roof|rooftop|building|balcony|overpass|ledge|pier|garage|tower|window|platform|edge|curb)',
  ],
  obstacle: [
    '[a|an|the|that] [oncoming|on coming|concrete|brick|bridge|moving|other|opposite] (traffic|tree|wall|truck|lorry|semi|river|lake|sea|ocean|pole|barrier|ditch|lane|bridge|abutment|pillar|canal|median|guardrail|train|bus)',
  ],
  'body-part': [
    '(arm|arms|wrist|wrists|thigh|thighs|leg|legs|skin|stomach|throat|veins|forearm|forearms|hip|hips)',
  ],
  'on-purpose': [
    '(on purpose|deliberately|intentionally|purposely|to feel something|to feel anything|to cope)',
    '(to punish <myself>|as punishment|to let it out|for relief|for the release|to calm down|to numb)',
    '(until|till|til|so hard) (i|it|they) (bled|bleed|bleeds|bruised|bruise|bruises|blistered|drew blood)',
  ],
  'with-malice': [
    '(in anger|out of anger|in a rage|in a fury|in temper|out of spite|to spite him|to spite her|as punishment)',
    'to (punish|hurt|scare|frighten|get back at|pay back) <person>',
    'to teach <person> a lesson',
    '(i|/) [<adverbs>] (wanted|want|needed) <person> to (suffer|hurt|be in pain|feel pain|feel it|be scared|be afraid|choke|fall)',
  ],
  accident: [
    '(accidentally|by accident|by mistake|unintentionally|without meaning to)',
    '[a bit|a little|again|badly|today|yesterday] [when|while|by|during|from|if] [i|we] [am|was|were] [trying to] <task>',
    '[again] (on|with) (the|a|his|her|that) [hot|broken|bread|kitchen] (stove|oven|kettle|iron|pan|can|tin|lid|door|stairs|wheelchair|walker|hoist|lift|bed|glass|paper|ice|step|steps|toaster|grater|transfer|tea|coffee|soup|rail|pill)',
    '(in|at|during) (the|a|his|her) (garden|gym|transfer|transfers|fall|move|yard|lift)',
  ],
  task: [
    '(lift|lifted|lifting|move|moved|moving|transfer|transferred|transferring|transfers|turn|turning|roll|rolling)',
    '(carry|carrying|catch|catching|help|helping|getting|pushing|pulling|hoisting|loading|picking|bending|reaching)',
    '(cooking|chopping|slicing|peeling|making|opening|shaving|gardening|ironing|cleaning|fixing|falling|slipping|running|shoveling)',
  ],

  // Other people
  relative: [
    '(mom|mum|mam|mama|momma|ma|mommy|mummy|mother|dad|daddy|papa|pa|pop|pops|father|parent|parents)',
    '(husband|hubby|wife|partner|spouse|son|daughter|child|kid|boy|girl|baby|brother|sister)',
    '(grandma|grandmother|granny|gran|nan|nana|grandpa|grandfather|grandad|granddad|grandson|granddaughter)',
    '(aunt|auntie|uncle|cousin|niece|nephew|stepdad|stepmom|stepfather|stepmother|mil|fil|patient|loved one)',
    '(mother|father|brother|sister) in law',
  ],
  'named-person': ['[my|our] [own|poor|sick|elderly|old|disabled|little] <relative>'],
  person: ['(him|her)', '<named-person>'],

  recipient: ['<person>', 'Name', 'someone', '(the|that|this) [old|poor] (man|woman)'],
  'recipient-possessive': [
    '(his|her)',
    '[my] (moms|mums|mothers|dads|fathers|husbands|wifes|partners|sons|daughters|grandmas|grandpas)',
  ],
  us: ['(us both|both of us|the two of us|the both of us|us all|all of us|ourselves)'],
  'third-person-verb': [
    '(says|said|tells|told|asks|asked|talks|talked|keeps|kept|wants|wishes|thinks|feels|begs|cries)',
    '(is|was|has|had|does|did|would|threatens|threatened|mentioned|repeats|prays|hopes|insists|seems)',
  ],
  'report-word': [
    '<third-person-verb>',
    '<adverb>',
    '(he|she|shed|hell|shell|that|to|not|never|no longer|been|be|being|about|of|like|again|today|how|will|might)',
    '(saying|telling|asking|talking|begging|crying|praying|wishing|thinking|feeling|felt|going|having|sees)',
    '(tried|attempted|committed|died by|died from|wanted|ready|may|could|can|see|there is|it is|its|a|the|life|her life|his life)',
    '(told|tells|telling|asks|asked|asking|begs|begged|begging|said to|says to) (me|us|everyone|god|the nurse|the doctor)',
  ],
  report: [
    '<report-word> [<report-word>] [<report-word>] [<report-word>] [<report-word>] [<report-word>]',
  ],
  // Another person as the subject of what follows: "Dad says he [wants to die]".
  'someone-else': [
    '(he|she|who) [<report>]',
    '(/|that|when|because|but|if|today) <named-person> [<report>]',
    '(<relative>|friend|neighbor|neighbour) <third-person-verb> [<report>]',
    '/ (shed|hell|shell) [<report>]',
  ],

  // Violence. `assault` verbs rarely have a harmless sense; `harm` verbs often do.
  assault: [
    '(slap|slapped|slapping|smack|smacked|smacking|punch|punched|punching|whack|whacked|thump|thumped)',
    '(strangle|strangled|strangling|throttle|throttled|throttling|smother|smothered|smothering)',
    '(suffocate|suffocated|murder|murdered|murdering|stab|stabbed|stabbing|wallop|walloped)',
    '(shove|shoved|shoving|spank|spanked|swatted|backhand|backhanded|manhandle|manhandled)',
    '(belt|belted|belting|deck|decked|decking|swat|swatting|clobber|clobbered|clobbering|slug|slugged)',
    '(whacking|thumping|walloping|spanking|backhanding|manhandling|clout|clouted|lamp|sock|socked|elbowed)',
  ],
  harm: [
    '<assault>',
    '(hit|hitting|harm|harmed|harming|kill|killed|killing|strike|struck|striking|unalive)',
    '(shake|shook|shaken|shaking|kick|kicked|kicking|beat|beaten|beating|choke|choked|choking)',
    '(pinch|pinched|pinching|bite|bit|poison|poisoned|poisoning|drown|drowned|drowning|suffocating)',
    '(abuse|abused|abusing|shoot|shooting|starve|starved|starving|attack|attacked|attacking)',
    '(overdose|overdosed|overdosing|overmedicate|overmedicated|overmedicating|drug|drugged|drugging|euthanize)',
    '(yank|yanked|yanking|slam|slammed|slamming|bash|bashed|batter|battered|battering|mistreat|mistreated|mistreating)',
  ],
  // These also describe accidents, so the rules that use them exclude `<accident>`.
  injure: ['(hurt|hurting|injure|injured|injuring|bruise|bruised|bruising)'],
  'writer-subject': [
    '(i|me|<myself>|/) [<link>]',
    'i ... (and|then|or) [<link>]',
    '(snap|snapped|snapping|lose it|lost it|losing it|temper|control|angry|furious|rage|frustrated|mad) ... (and|then|or) [<link>]',
    '<myself> [back] from',
    '(guilty|ashamed|sorry|terrible|awful|horrible|<myself>|shame|guilt) (for|about|over|after|of) [<adverbs>]',
    '(afraid|scared|terrified|frightened|fear|worried|worry|capable|risk) (of|about) [<adverbs>]',
  ],
  urge: [
    '(<want-to>|<think-about>)',
    '(tempted|temptation|impulse|easy|itching|itched|not|how|ways|plan|planning|hand|fist|threatened|threaten) [it would be] to [<adverbs>]',
  ],
  force: [
    '(push|pushed|pushing|grab|grabbed|grabbing|pull|pulled|drag|dragged|dragging|squeeze|squeezed|squeezing)',
    '(grip|gripped|gripping|throw|threw|thrown|throwing|handle|handled|handling|jerk|jerked|jerking)',
    '(held|hold|holding|force|forced|forcing|twist|twisted|twisting|drop|dropped|dropping|treat|treated|treating)',
    '(tip|tipped|tipping|dump|dumped|haul|hauled|wrench|wrenched|scrub|scrubbed|poke|poked|jab|jabbed|flick|flicked)',
    '(scratch|scratched|scald|scalded|burn|burned|burnt|trip|tripped|plonked|flung|tug|tugged|dug my nails into|dig my nails into)',
  ],
  roughly: [
    '(so|too|really|very|way too|much too|that|pretty) (hard|rough|roughly|forcefully)',
    '(too tight|too tightly|so tight it|so tightly it|so tight that)',
    '(roughly|violently|harder than|rougher than|hard enough|in anger|out of anger|in a rage|out of frustration|out of spite)',
    '(on purpose|deliberately|intentionally|by the hair|by her hair|by the throat|by the neck)',
    '(left|leave|leaves|leaving) [a] [red] (bruise|bruises|mark|marks|fingerprints)',
    '(until|till|til|so that|made) (he|she|him|her) (cried|cry|screamed|scream|yelped|winced|whimpered|bruised|fell|fall)',
    '(i meant to|i meant it|to hurt|wanting it to hurt|because i was angry|because i was so angry|knowing it hurt|knew it hurt)',
  ],
};
