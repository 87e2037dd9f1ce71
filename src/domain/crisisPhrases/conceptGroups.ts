/** Word groups for the concepts that rules combine. */
export const CONCEPT_GROUPS: Record<string, string[]> = {
  // Attitudes
  wish: [
    '(wish~|hope~|hopefully|pray~|prayer~|beg~|if only|please|longing|longed|long for|long to|yearn~|crave~)',
    '(ask~|tell|told) [the] <god>',
    '(look~ forward|can not wait|fingers crossed|with any luck|with luck|would give anything)',
    '(hopeful|plead~|bargain~ with god|is it wrong to|is it bad that|would it be wrong|what i would give|would not say no|why can not i|why will not)',
    '(not come|not happen) (soon|fast|quick|quickly) enough',
  ],
  want: [
    '(want~|rather|sooner|as soon|prefer|ready|desire|deserve|would like|would love|would quite like|desperate|could do with|fancy|up for)',
    '(could choose|would choose|given the choice|given the option|my goal|opt for|vote for|sign up for|settle for|if i could)',
    '(would take|would pick)',
  ],
  relief: [
    '(relief|relieved|blessing|mercy|release|easier|simpler|kinder|better|best|welcome~|peace|peaceful|restful|bliss)',
    '(appeal~|attractive|inviting|comfort~|calm~|soothing|nice|lovely|glad|gladly|happily|improve~|thankful|grateful|happy|happier|freedom|free|rest)',
    '(sound~|seem~|look~|feel~) [<adverbs>|pretty] (good|great|wonderful|amazing|fine|ok|okay|like a)',
    '(only|one) (way|option|answer|escape|exit|solution|break)',
    '(way out|the answer|solve~|at least|favor|favour)',
    '(gift|kindness|reprieve|respite from|godsend|heavenly|sweet|tempting|vacation|holiday|cheers me|soothe~|smile~)',
    '(beats|comfy|cozy|cosy|heaven <end>|preferable|upgrade)',
    '(an answer|a solution|sensible|logical|make~ sense)',
  ],
  indifference: [
    '<not> [<adverbs>] (mind|care|matter|bother~|fussed|complain|fight it|object|scare me|frighten me|give a)',
    'not [<adverbs>] [be|sound|seem] (sad|sorry|upset|so bad|that bad|the worst|a bad thing|a tragedy|afraid|scared)',
    '(would|will|am) [<adverbs>] [be] (fine|ok|okay|alright|all right)',
    '(stopped|past|beyond) (care|caring)',
    '(no one|anyone|who) [would|will] [<adverbs>] (care~|notice~|mind|miss~|cry)',
    '(fine <end>|would it matter|would it be so bad|so be it|so what|oh well|fine by me|suit me|suits me|indifferent|either way|could care less)',
    '(not fight|not say no|not be the end of the world|no great loss|no big deal|all the same to me|shrug~|does not faze|let it <end>|let it happen)',
    '(at peace|ok|okay|fine|cool) with',
    '(that|it) (would|will) [<adverbs>] be (ok|okay|fine|alright|all right)',
    'not say i would (be sorry|mind|be sad)',
  ],
  thought: [
    '(think~|thought~|dream~|daydream~|fantasize~|fantasise~|fantasy|fantasies|imagine~|picture~|visualize~)',
    '(consider~|contemplate~|wonder~|idea|image~|vision~|my mind|my head|what if|caught <myself>|catch <myself>)',
    '(toy~ with|mull~|obsess~|fixate~|rehearse~|flash~ of|pop~ into|occur~ to me|keep seeing|kept seeing|voice)',
    '(flirt~ with|lean~ toward|lean~ towards|keep~ coming back to|drawn to)',
  ],
  urge: [
    '(urge~|tempt~|temptation|impulse~|itch~|want~|nearly|almost|close to|verge of|brink of)',
    '(feel~|felt) like',
    '(how|so|be|too) easy',
    '(stop~ <myself>|could just|could have|might just|it took everything|all i could do)',
    '(pull~ at me|pull~ to|a pull|the pull|drawn to|compulsion|half a mind|inches from|a second from|seconds from|this close)',
    '(talk~ <myself> out of|keep~ <myself> from|hold~ <myself> back|fight~ the|resist~|gave in|give~ in)',
  ],
  plan: [
    '(plan~|decide~|intend~|google~|search~|research~|look~ up|work~ out|figure~ out|calculate~|read~ up)',
    '(meaning to|meant to|intention|prepare~ to)',
  ],
  fear: [
    '(afraid|scare~|terrified|terrifies|frighten~|fear~|worry|worried|worries|worrying|panic|anxious|dread~)',
  ],
  regret: [
    '(disappoint~|disappointment|gutted|unfortunately|sadly|heart sinks|heart sank|resent~|regret~|shame|pity|curse~)',
    '(let down|letdown|dismay~|deflated|bummed|cheated|heartbroken|crushed|worse luck|too bad|not again|damn it|dammit)',
  ],
  envy: ['(envy|envied|envious|envying|jealous|jealousy|lucky)'],
  acceptance: ['(<wish>|<want>|<relief>|<indifference>|<envy>)'],
  // Directly before a feared event: "[scared I might] die".
  'fear-of': ['<fear> [that|about|of] [what if] [i|me|my] [<link>] [own]'],
  // Directly before an action: "[thinking about just] ending it".
  intent: [
    '(<want>|<urge>|<wish>|<plan>|<thought>|need~|going|fixing|about|time|try~|tried|attempt~|mean|meant|how|way~|courage|guts|nerve|easier|better|enough) [so badly|a lot|again|it would be|is|was] [to|of|about|on] [me|<myself>] [<adverbs>]',
    '(could|should|might|may|will|would|what if i|why not|as well|before i|to) [have] [<adverbs>]',
  ],
  'on-purpose': [
    '(on purpose|deliberate|deliberately|intentionally|purposely|meant to|meant it|knowingly)',
    '(punish~|punishment|spite|lesson|revenge|get back at|pay~ <person> back)',
    '(not|no) [an|by] accident',
    '(to teach <person>|out of meanness|to be cruel|to be mean|payback|to get even)',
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
    '(cark it|pop my clogs|peg out|bite the dust|flatline~|not draw another breath|breathe my last|take my last breath)',
    '(be|being) (ashes|a corpse|worm food|under the ground|underground <end>|in a box <end>|on a slab|laid to rest)',
  ],
  'not-wake': [
    '<not> [<adverbs>] [to|have to|having to] (wake|waking|woke|woken|wakes)',
    '<not> [<adverbs>] [to|have to] open~ (my eyes|them)',
    'never [have to] get up (again|<end>)',
    '<not> [<adverbs>] (see~|make~ it to|make~ it till|make~ it through|live~ to see|live~ past|survive~|reach~) [the|another|my next] (morning|tomorrow|sunrise|night|surgery|birthday|old age|winter|christmas|year|Number <end>)',
    '<not> (survive|make it|come round|come back from it) (<end>|this <end>|this and)',
    '<not> (come|coming|pull|pulling) (through|out of|round from|back from) (it <end>|the operation|the surgery|surgery|the anesthetic|the anaesthetic|anesthesia)',
    '(<without>|no) (waking|a morning after|tomorrow <end>)',
    '<not> (have|having|get|getting) (a tomorrow|another morning|another birthday)',
    '(morning|tomorrow|sun) [would|will|does|did] [<adverbs>] <not> (come|came|comes|arrive|rise)',
    'my eyes [would|will|do|did] [<adverbs>] (<not> open|stay~ shut|stay~ closed)',
  ],
  absent: [
    '<not> [<adverbs>] [to|have to] [be|being] (here|around|in this world|on this earth|in the picture)',
    '(gone|disappear~|vanish~|out of the picture|out of the way|out of the equation|erased|deleted)',
    'out of (them|their lives|the world|this world|everyones way|their hair)',
  ],
  'after-death': [
    '(when|once|after|if|the day|as soon as|until|till|til) (he|she|<named-person>|Name) (dies|goes|is gone|gone|has gone|passes|passes away|no longer needs me|does not need me|is dead|has passed|does)',
    '(after|until|till|til) (the|<their>) funeral',
    '(when|once|after) (moms|mums|dads|mams) (gone|dead|passed)',
    '(day|once|after|when) (i|we) (bury|have buried|lose|cremate) <person>',
  ],

  'life-insurance': [
    '(life insurance|life policy|insurance money|my policy|policy pay~|payout|death benefit)',
  ],
  god: ['(god|lord|jesus|allah|christ|universe|heaven|angels|death|reaper)'],

  // Means
  pills: [
    '(pill~|tablet~|meds|medication~|medicine|painkillers|pain killers|sleepers|sedative~|dose~)',
    '(morphine|oxy|oxys|oxycodone|oxycontin|opioids|opiates|fentanyl|insulin|tramadol|codeine|vicodin|percocet)',
    '(xanax|ambien|ativan|lorazepam|valium|diazepam|benzos|seroquel|haldol|zopiclone|antidepressants|temazepam)',
    '(tylenol|paracetamol|aspirin|ibuprofen|drugs|oramorph|hydrocodone|dilaudid|methadone|gabapentin|trazodone)',
    '(benadryl|advil|nyquil|klonopin|clonazepam|alprazolam|zolpidem|amitriptyline|quetiapine|haloperidol|risperidone|melatonin)',
    '(norco|roxanol|midazolam|pregabalin|digoxin|warfarin|beta blockers|blood thinners|prescription~|narcotics|comfort kit|comfort pack)',
  ],
  take: ['(take~|took|taken|swallow~|downed|downing|drink~|drank|neck~)'],
  weapon: [
    '(gun~|pistol|revolver|rifle|shotgun|handgun|firearm|bullet~|rope|noose|razor~|blade~|bleach|antifreeze)',
    '(glock|ammo|ammunition|shells|trigger <end>|helium|ligature|weedkiller|weed killer|rat poison|pesticide|box cutter|boxcutter|stanley knife)',
  ],
  vehicle: ['(truck|bus|car|train|lorry|semi|drunk driver|van|tram|18 wheeler|eighteen wheeler)'],
  height: [
    '(bridge|cliff~|roof|rooftop|balcony|overpass|ledge|pier|tower|platform|tracks|railway|quarry|parking garage|multi storey|top floor|top level)',
    '(viaduct|flyover|dam|gorge|ravine|bluff|high rise|car park roof|parking deck|parking structure|railroad|train line|level crossing|weir)',
    '(car park|multistorey|multi story|top deck|top of the building|ninth floor|tenth floor|upstairs window)',
  ],
  obstacle: [
    '(traffic|oncoming|on coming|tree|wall|truck|lorry|semi|river|lake|sea|ocean|water|pole|barrier|ditch|abutment|pillar|canal|median|guardrail|train|bus|reservoir|embankment|other lane)',
  ],
  implement: [
    '(knife|knives|razor~|blade~|scissors|cutter|boxcutter|scalpel|tweezers|pin|needle|tack|staple|paperclip|keys|fork|glass|shard|sharpener|compass|nails|fingernails|teeth)',
    '(lighter|cigarette~|match|matches|candle|flame|iron|straighteners|straightener|burner|hot spoon|hot pan|boiling water|rubber band|elastic band|hair tie|hairbrush|hammer)',
  ],
  'body-part': [
    '(arm~|wrist~|thigh~|leg~|skin|stomach|throat|veins|forearm~|hip~|palm~|hand~|face|head|knuckles|scalp|ankle~)',
    '(belly|chest|ribs|shin~|calf|calves|fingers|fist~|forehead|skull|flesh|body)',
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
    '(skelp~|bop~|wack~|pummel~|thrash~|cuffed|lamped|socked|slog~|bludgeon~|asphyxiate~|rough~ up|take a swing at|took a swing at|swing~ at|wail~ on|whale~ on|whoop~|whup~)',
  ],
  harm: [
    '(hit~|harm~|kill~|strike~|struck|unalive|shake~|shook|shaken|kick~|beat~|beaten|choke~|belt|deck|lamp|sock)',
    '(pinch~|bite~|bit|poison~|drown~|abuse~|shoot~|starve~|attack~|yank~|slam~|bash~|batter~|mistreat~)',
    '(overdose~|overmedicate~|over medicate~|oversedate~|drug~|euthanize~|euthanise~|gag~)',
    '(whip~|brain|flatten~|torture~|maim|rattle~|scald~)',
  ],
  force: [
    '(push~|grab~|pull~|drag~|squeeze~|grip~|throw~|threw|thrown|handle~|jerk~|held|hold~|force~|twist~|drop~)',
    '(tip~|dump~|haul~|wrench~|scrub~|poke~|jab~|flick~|scratch~|scald~|burn~|burnt|trip~|flung|tug~|pin~|restrain~|knock~|bend~|bent)',
    '(sling~|slung|ram~|jam~|plonk~|heave~|clamp~|douse~|prod~|rap~|cram~)',
    'press~',
    '(step~|stamp~|stood|trod)',
  ],
};
