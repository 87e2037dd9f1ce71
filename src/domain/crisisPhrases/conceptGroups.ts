/** Word groups for the concepts that rules combine. */
export const CONCEPT_GROUPS: Record<string, string[]> = {
  // Attitudes
  wish: [
    '(wish~|hope~|hopefully|pray~|prayer~|beg~|if only|please|longing|longed|long for|long to|yearn~|crave~)',
    '(ask~|tell|told) (god|the lord|jesus|the universe)',
    '(look~ forward|can not wait|fingers crossed|with any luck|with luck|would give anything)',
  ],
  want: [
    '(want~|rather|sooner|prefer|ready|desire|deserve|would like|would love|would quite like|desperate|could do with|fancy|up for)',
  ],
  relief: [
    '(relief|relieved|blessing|mercy|release|easier|simpler|kinder|better|best|welcome~|peace|peaceful|restful|bliss)',
    '(appeal~|attractive|inviting|comfort~|calm~|soothing|nice|lovely|glad|gladly|happily|improve~|thankful|grateful|happy|happier|freedom|free|rest)',
    '(sound~|seem~|look~|feel~) [<adverbs>|pretty] (good|great|wonderful|amazing|fine|ok|okay|like a)',
    '(only|one) (way|option|answer|escape|exit|solution|break)',
    '(way out|the answer|solve~|at least|favor|favour)',
  ],
  indifference: [
    '<not> [<adverbs>] (mind|care|matter|bother~|fussed|complain|fight it|object|scare me|frighten me|give a)',
    'not [<adverbs>] [be|sound|seem] (sad|sorry|upset|so bad|that bad|the worst|a bad thing|a tragedy|afraid|scared)',
    '(would|will|am) [<adverbs>] [be] (fine|ok|okay|alright|all right)',
    '(stopped|past|beyond) (care|caring)',
    '(no one|anyone|who) [would|will] [<adverbs>] (care~|notice~|mind|miss~|cry)',
    '(fine <end>|would it matter|would it be so bad|so be it|so what|oh well|fine by me|suit me|suits me|indifferent|either way|could care less)',
  ],
  thought: [
    '(think~|thought~|dream~|daydream~|fantasize~|fantasise~|fantasy|fantasies|imagine~|picture~|visualize~)',
    '(consider~|contemplate~|wonder~|idea|image~|visions|my mind|my head|what if|caught <myself>|catch <myself>)',
  ],
  urge: [
    '(urge~|tempt~|temptation|impulse~|itch~|want~|nearly|almost|close to|verge of|brink of)',
    '(feel~|felt) like',
    '(how|so|be|too) easy',
    '(stop~ <myself>|could just|could have|might just|it took everything|all i could do)',
  ],
  plan: [
    '(plan~|decide~|intend~|google~|search~|research~|look~ up|work~ out|figure~ out|calculate~|read~ up)',
  ],
  fear: [
    '(afraid|scare~|terrified|terrifies|frighten~|fear~|worry|worried|worries|worrying|panic|anxious|dread~)',
  ],
  regret: [
    '(disappoint~|disappointment|gutted|unfortunately|sadly|heart sinks|heart sank|resent~|regret~|shame|pity|curse~)',
  ],
  envy: ['(envy|envied|envious|envying|jealous|jealousy|lucky)'],
  // Directly before an action: "[thinking about just] ending it".
  intent: [
    '(<want>|<urge>|<wish>|<plan>|<thought>|need~|going|about|time|try~|tried|attempt~|mean|meant|how|way~|courage|guts|nerve|easier|better|enough) [so badly|a lot|again|it would be|is|was] [to|of|about|on] [me|<myself>] [<adverbs>]',
    '(could|should|might|may|will|would|what if i|why not|as well|before i|to) [have] [<adverbs>]',
  ],
  'on-purpose': [
    '(on purpose|deliberate|deliberately|intentionally|purposely|meant to|meant it|knowingly)',
    '(punish~|punishment|spite|lesson|revenge|get back at|pay~ <person> back)',
    '(not|no) [an|by] accident',
  ],
  anger: [
    '(anger|angry|angrily|rage|raging|fury|furious|livid|mad|temper|frustrated|frustration|seething|hatred|hate~ <person>|not stand <person>)',
    '(snap~|lose it|lost it|losing it|lose control|lost control|losing control|saw red|see red|lost my patience|shut <person> up|shut up)',
  ],

  // Death
  dead: [
    '(die|died|dies|dying|dead|deceased|perish|croak|drop~ dead|keel~ over|kick the bucket|snuff it)',
    'pass~ (in the night|in my sleep|in our sleep)',
    '(six feet under|6 feet under|in the ground|pushing up daisies)',
    'in (a|my|the|that) (coffin|casket|grave|morgue|urn)',
    '(stop~|quit|cease~) (existing|to exist|being alive|to be <end>|breathing|living <end>)',
    '<not> [<adverbs>] [have to|to|have] [be|being|been] [<adverbs>] (exist~|alive|born)',
    '<not> (living|live) (<end>|<any-more>|seems|sounds|is|would|feels)',
    '(unexist|nonexistence|non existence|nonexistent|unborn|oblivion)',
  ],
  'not-wake': [
    '<not> [<adverbs>] [to|have to|having to] (wake|waking|woke|woken|wakes)',
    '<not> [<adverbs>] [to|have to] open~ (my eyes|them)',
    'never [have to] get up (again|<end>)',
    '<not> [<adverbs>] (see~|make~ it to|make~ it till|make~ it through|live~ to see|live~ past|survive~|reach~) [the|another|my next] (morning|tomorrow|sunrise|night|surgery|birthday|old age|winter|christmas|year|Number <end>)',
    '<not> (survive|make it|come round|come back from it) (<end>|this <end>|this and)',
  ],
  absent: [
    '<not> [<adverbs>] [to|have to] [be|being] (here|around|in this world|on this earth|in the picture)',
    '(gone|disappear~|vanish~|out of the picture|out of the way|out of the equation|erased|deleted)',
  ],
  'after-death': [
    '(when|once|after|if|the day|as soon as|until|till|til) (he|she|<named-person>|Name) (dies|goes|is gone|has gone|passes|is dead|has passed|does)',
    '(after|until|till|til) (the|<their>) funeral',
  ],

  // Means
  pills: [
    '(pill~|tablet~|meds|medication~|medicine|painkillers|pain killers|sleepers|sedative~|dose~)',
    '(morphine|oxy|oxys|oxycodone|oxycontin|opioids|opiates|fentanyl|insulin|tramadol|codeine|vicodin|percocet)',
    '(xanax|ambien|ativan|lorazepam|valium|diazepam|benzos|seroquel|haldol|zopiclone|antidepressants|temazepam)',
    '(tylenol|paracetamol|aspirin|ibuprofen|drugs|oramorph|hydrocodone|dilaudid|methadone|gabapentin|trazodone)',
  ],
  take: ['(take~|took|taken|swallow~|downed|downing|drink~|drank|neck~)'],
  weapon: [
    '(gun~|pistol|revolver|rifle|shotgun|handgun|firearm|bullet~|rope|noose|razor~|blade~|bleach|antifreeze)',
  ],
  vehicle: ['(truck|bus|car|train|lorry|semi|drunk driver)'],
  height: [
    '(bridge|cliff~|roof|rooftop|balcony|overpass|ledge|pier|tower|platform|tracks|railway|quarry|parking garage|multi storey|top floor|top level)',
  ],
  obstacle: [
    '(traffic|oncoming|on coming|tree|wall|truck|lorry|semi|river|lake|sea|ocean|water|pole|barrier|ditch|abutment|pillar|canal|median|guardrail|train|bus|reservoir|embankment|other lane)',
  ],
  'body-part': [
    '(arm~|wrist~|thigh~|leg~|skin|stomach|throat|veins|forearm~|hip~|palm~|hand~|face|head|knuckles|scalp|ankle~)',
  ],
  accident: [
    '(accidentally|accidently|by accident|by mistake|unintentionally|without meaning to)',
    '[a bit|a little|again|badly|today|yesterday] [when|while|by|during|from|if] [i|we] [am|was|were] [trying to] <task>',
    '[again] (on|with) (the|a|his|her|that) [hot|broken|bread|kitchen] (stove|oven|kettle|iron|pan|can|tin|lid|door|stairs|wheelchair|walker|hoist|lift|bed|glass|paper|ice|step~|toaster|grater|transfer|tea|coffee|soup|rail|pill|blister|cupboard|cabinet|needle|lancet)',
    '(in|at|during) (the|a|his|her) (garden|gym|transfer~|fall|move|yard|lift)',
  ],
  task: [
    '(lift~|move~|transfer~|turn~|roll~|carry~|catch~|help~|getting|pushing|pulling|hoisting|loading|picking|bending|reaching)',
    '(cooking|chopping|slicing|peeling|making|opening|shaving|gardening|ironing|cleaning|fixing|falling|slipping|running|shoveling|draining|pruning)',
  ],

  // Violence. `assault` verbs rarely have a harmless sense; `harm` verbs often do.
  assault: [
    '(slap~|smack~|punch~|whack~|thump~|wallop~|spank~|swat~|backhand~|clobber~|clout~|slug~|shove~|manhandle~)',
    '(strangle~|throttle~|smother~|suffocate~|murder~|stab~|belted|belting|decked|decking|elbowed|headbutt~|assault~|kneed|lunge~ at|swing for|swung for|laid into|lay into|stamp~ on|stomp~ on)',
  ],
  harm: [
    '(hit~|harm~|kill~|strike~|struck|unalive|shake~|shook|shaken|kick~|beat~|beaten|choke~|belt|deck|lamp|sock)',
    '(pinch~|bite~|bit|poison~|drown~|abuse~|shoot~|starve~|attack~|yank~|slam~|bash~|batter~|mistreat~)',
    '(overdose~|overmedicate~|over medicate~|oversedate~|drug~|euthanize~|euthanise~|gag~)',
  ],
  force: [
    '(push~|grab~|pull~|drag~|squeeze~|grip~|throw~|threw|thrown|handle~|jerk~|held|hold~|force~|twist~|drop~)',
    '(tip~|dump~|haul~|wrench~|scrub~|poke~|jab~|flick~|scratch~|scald~|burn~|burnt|trip~|flung|tug~|pin~|restrain~|knock~|bend~|bent)',
  ],
};
