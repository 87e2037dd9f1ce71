import type { PhraseRule } from './PhraseRule';

/** Suicidal intent, thoughts, plans and attempts, in any tense. */
export const SELF_HARM_INTENT_RULES: PhraseRule[] = [
  // Killing oneself
  {
    phrases: ['(kill|killing|killed) <myself>'],
    notBefore: [
      '(laughing|working|cleaning|cooking|trying to keep|trying to please|trying to make|trying to do|trying to get|to keep|to make sure)',
    ],
  },
  {
    phrases: [
      '(hang|hanging|hanged|hung|shoot|shooting|gas|gassing|poison|poisoning|poisoned|drown|drowning|drowned) <myself>',
      '(suffocate|suffocating|strangle|strangling|stab|stabbing|stabbed|electrocute|euthanize|shot) <myself>',
      '(off|offing|offed|top|topping|topped|end|ending|delete|deleting|erase|finish|neck|yeet) <myself>',
      '(do|doing|did|done) (<myself> in|away with <myself>)',
      '(take|taking) <myself> out (/|of this world|of the equation|of the picture|<forever>)',
      '(remove|removing) <myself> from (this world|the world|the equation|the picture|existence|life)',
      '(put|putting) (<myself>|me) out of (my|this) misery',
      '(drink|drinking|starve|starving) <myself> to death',
      '(set|setting) <myself> on fire /',
      '(blow|blowing|blew) my [fucking] (brains|head) (out|off)',
      '(die|dying|death) by my own hand',
      '(danger|risk|threat) to <myself>',
      'do (something|anything) [bad|terrible|awful] to <myself>',
      'might do to <myself>',
      '(not|never) [be] safe (from|with|by|around) <myself>',
      '(not|to) keep <myself> safe',
      'not [sure|know|think] ... i can keep <myself> (safe|alive)',
      'not trust <myself> (with|around|near) (<some-pills>|the <weapon>|a <weapon>|his <weapon>|knives|sharp)',
    ],
    notBefore: [
      'in (the foot|work|paperwork|chores|guilt|tv)',
      'with (the needle|his needle|her needle|the lancet)',
    ],
  },
  {
    phrases: [
      '(end|ending|ended|take|taking|took|taken|terminate|finish) <my> [miserable|fucking|pathetic|stupid] (life|existence)',
      '(put|putting) an end to (<myself>|my life|it all|everything|my suffering)',
      '(attempt|attempts) on <my> life',
    ],
    notBefore: [
      '(back|savings|insurance|away from me|apart|for granted|one day at a time|into my hands|in my hands|seriously)',
    ],
  },

  // Ending it
  {
    phrases: [
      '(end|ending|ended) (it all|everything)',
      '<intend-to> (end|finish) (it|things|this) (/|all|<forever>|tonight|tomorrow|soon|now|already|myself|and|but|when|once|after|before|if|so|because|this|next|last|on|today|sometimes|too)',
      '<intend-to> end it',
      '(<think-about>|i am) ending (it|things|this)',
      '(almost|nearly|just) (ended|end) it',
      'i [<link>] (end|ended|ending) (it|things) (/|<forever>|tonight|tomorrow|soon|now|and|but|when|once|after|before|if|last)',
      '(end|ending|ended) (it|things|this) <forever>',
      'ending it (<would-be-relief>|crosses|crossed|keeps|has crossed)',
      '<intend-to> (check out|opt out|tap out|clock out|log off|sign off|bow out|leave|go|disappear|vanish) <forever>',
      '(checking|opting|tapping|clocking|check|opt) out (<forever>|of life|of this life|of living)',
      '(leave|leaving|exit|quit|quitting|escape|out of) (this|the) (world|earth|planet) (/|<forever>|behind|and|soon|tonight)',
      '<intend-to> (exit|quit|give up on) (life|living)',
      'permanent (solution|way out|exit|escape|sleep)',
      '<intend-to> do something (drastic|permanent|final|irreversible)',
      '(might|will|going to|before i) do something stupid (/|to <myself>|tonight|like take)',
    ],
    excludesOtherSubjects: true,
    notAfter: ['at the', 'in the'],
    notBefore: [
      'with (him|her|the agency|the aide|my boyfriend|my girlfriend|my partner)',
      'for (him|her)',
      '(early|there|on a)',
    ],
  },

  // Suicide by name, and slang
  {
    phrases: [
      '(suicide|suicidal|sewer slide|sewer slidal|self delete|self deletion|self deleting|self destruct)',
    ],
    excludesOtherSubjects: true,
    notAfter: [
      '(<recipient-possessive>|brothers|sisters|friends|uncles|cousins)',
      '(career|social|financial|political|professional|assisted)',
      '(article|documentary|podcast|show|movie|book|training|leaflet|pamphlet) (about|on)',
      'lost ... to',
    ],
    notBefore: ['(mission|squad|awareness|prevention walk|prevention training|doors)'],
  },
  {
    phrases: [
      '(i|me) [<link>] (suicidal|unalive)',
      '(assisted suicide|assisted dying|euthanasia|dignitas) ... (for <myself>|for me|for <us>)',
      '(unalive|un alive|un aliving|un alived)',
      '(catch|catching) the bus <forever>',
      '<intend-to> (ctb|an hero|sh /|od)',
      '(passive|active|having|my) (si|ideation)',
      '(called|call|calling|texted|text|rang|phoned|dialed) [the|a] (988|samaritans|crisis line|crisis hotline|crisis text line)',
    ],
    notBefore: ['for <person>'],
  },
  {
    // "kms" is also a distance.
    phrases: ['(kms|kys)'],
    notAfter: [
      '(Number|few|many|several|hundred|thousand|of|the|some|more|extra|those)',
      '(two|three|four|five|six|seven|eight|nine|ten|twelve|fifteen|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)',
      '(drove|drive|driving|walked|walk|ran|run|cycled|about|is|its|only) to',
    ],
    notBefore: ['(away|from|each way|round trip|per|an hour)'],
  },

  // Overdose
  {
    phrases: [
      '(<intend-to>|<think-about>) (overdose|overdosing|od|oding|odding)',
      '(i|/) [<link>] (overdosed|overdose|od on|oded)',
      '<take> an overdose',
      '(<intend-to>|<think-about>) <take> (all|every one|the rest|a bunch|a handful|too many|enough|the whole bottle|a bottle|a whole bottle) <some-pills>',
      '(<intend-to>|<think-about>) <take> (them all|all of them|it all /|the lot|the whole lot|every one of them|every last one|every pill)',
      '(<intend-to>|<think-about>) <take> <recipient-possessive> [leftover|sleeping|pain] <pills> (/|<myself>|and|all)',
      '<take> (the|a|that|his|her|my) (whole|entire|full) [damn|fucking] (bottle|packet|pack|box) (/|of <some-pills>|and|<myself>|at once)',
      '(took|swallowed|taken|downed) (a handful|a bunch|too many|a load|a lot|a bottle|extra|way more) <some-pills>',
      '(swallow|swallowing|swallowed) (all <some-pills>|them all|all of them|the lot|bleach)',
      '<take> ... <pills> ... (not wake|never wake|be done|end it|not have to wake|at once|in one go|make it stop)',
      '(stockpile|stockpiled|stockpiling|hoard|hoarded|hoarding|stash|stashed|stashing|saving|saved|squirreling|collecting) [up|away|enough] <some-pills>',
      '(put|putting|set|setting|keeping|kept|holding|held) (aside|back|away enough) <some-pills>',
      '<pills> (saved up|stashed|stockpiled|put aside for me|set aside for me|hidden away for)',
      '<pills> ... (for <myself>|for me just in case|for when i can not|for when i have had enough|my way out|my exit|my escape)',
      'how (many|much) ... (it would|would it|it will|will it|it) (take|takes) (/|to die|to kill|to end|to not|to never|to stop my|for me|to do it|to be sure|and)',
      'how (many|much) <some-pills> ... (would take|it take|lethal|fatal|kill|to die|would do it|be enough|i would need)',
      '(lethal|fatal|deadly) (dose|doses|dosage|amount)',
      '(have|got|there is|there are) enough ... (to do it|to end|to die|to finish the job|to kill|to not wake|to never wake|to do the job)',
      '(stare|stared|staring|look|looked|looking) at <some-pills> ... (how easy|tempted|tempting|what if|thought about|thinking about|too long|for a long time|way out)',
    ],
    excludesOtherSubjects: true,
    notAfter: ['(afraid|scared|worried|so|in case) <person> [<report>]'],
    notBefore: [
      '(to the|to his|to her|back|in to|on coffee|on caffeine|on sugar|on chocolate|on tv)',
    ],
  },

  // Other methods
  {
    phrases: [
      '(jump|jumping|jumped|leap|leaping|step|stepping|walk|walking|drive|driving|drove) [right|straight|the car|my car] (off|from the top of) <height>',
      '(jump|jumping) (from|out of|out) <height>',
      '(throw|throwing|threw|fling|hurl|chuck) <myself> (off|under|in front of|out of a|out of the|out the|from|down the|into traffic|into the river)',
      '(jump|jumping|step|stepping|stepped|walk|walking|lie|lying|lay) [out|down] (in front of|under) (a|an|the) [moving|oncoming] (train|bus|truck|lorry|car|subway)',
      '(walk|walking|step|stepping|run|running) [out] into (traffic|oncoming|the sea and|the ocean and|the river|the lake and)',
      '(<intend-to>|<think-about>) (drive|driving|swerve|swerving|steer|steering|veer|veering|crash|crashing|ram|ramming|plow|turn the wheel|turning the wheel) [the car|my car|us|right|straight] (into <obstacle>|off the road|over the edge)',
      '(<intend-to>|<think-about>) (crash|crashing|wreck|wrecking|wrap|wrapping) (the|my) car',
      '(<intend-to>|<think-about>) (swerve|swerving|jump|jumping|step off|stepping off|stepping out|going over the edge) (/|and|off|but|today|again|tonight|this|last|from|i)',
      '(<intend-to>|<think-about>) (jerk|jerking|yank|yanking|let go of|letting go of) the [steering] wheel',
      '(swerve|swerving|swerved|drift|drifting|drifted) into [the] oncoming',
      '(stood|standing|stand|sat|sitting) (on|at|by) [the edge of] (<height>|the tracks|the platform|the edge) ... (jump|jumping|stepping off|letting go|how easy|going over|climbing over)',
      '(stood|standing|sat|sitting|went|drove|walked) [out] (on|at|to) [the edge of] (a|the|that) (bridge|ledge|cliff|overpass|roof|tracks|train tracks|railway) ... (for an hour|for hours|for a long time|for ages|looking down|looked down|could not do it|almost|nearly|thinking about it|thought about it)',
      'if i (had|owned) a <weapon> ... (use it|do it|be dead|be gone|not be here|done it)',
      '(want|wanted|need) (out|to be done|to be gone|to leave|to go|to stop|to rest|to escape) <forever>',
      '(way|ways|method|methods|how) to die (that|without|quickly|painlessly|fast|in my)',
      '(car|engine) running ... (garage|door closed|door shut|door down)',
      'garage ... (car|engine) (running|on)',
      '(<weapon>|barrel|bullet) (to|in|against|through|around|round) my (head|mouth|temple|throat|wrist|wrists|neck|brain|chest|skull)',
      '(use|using|used|turn|turning) (it|them|one|<some-pills>|the <weapon>|his <weapon>|a <weapon>) on <myself>',
      '(eat|eating) (a bullet|my gun)',
      '(tied|made|bought|tie|tying|making) (a|the) noose',
      '(bought|got|have|loaded|held|holding|took out|got out|picked up|sat with) (a|the|his|my|some|dads) <weapon> ... (for <myself>|for me|just in case|do it|using it|use it|in my lap|in my hand|how easy|know where|ready)',
      '<think-about> (the|his|my|dads|a) (gun|pistol|revolver|rifle|shotgun|rope|noose)',
      '(slit|slitting|slash|slashing|slashed|open|opening) my (wrist|wrists|throat|veins)',
      '(stop|stopped|quit|skipping|not) [taking] my ... (hoping|so i die|so i will die|so it ends|let nature|so it will be over)',
    ],
    excludesOtherSubjects: true,
    notAfter: ['(spend|spent|spending|money|time|focus|energy)'],
  },

  // Plans and preparations
  {
    phrases: [
      '(wrote|written|write|writing|drafted|drafting|left|started|finished) ... (goodbye|farewell|good bye) (note|notes|letter|letters|message|messages)',
      'my (goodbye|farewell) (note|notes|letter|letters)',
      '(wrote|written|writing|drafted|left) ... (note|notes|letter|letters) ... (after i am gone|when i am gone|to find after|to be found|for after /|when they find me|to say goodbye|saying goodbye)',
      '(said|saying) my [last|final] goodbyes',
      'goodbye [cruel] (world|everyone|forever)',
      '(know|decided|planned|figured out|worked out|picked|chosen|thought about|thinking about) [out|exactly] (how|when|where) [and when|and where|and how] i (would|will|am going to|could) (do it|die|end|go /)',
      '(have|made|got) a plan (to die|to end|to kill|for ending|for how i would|and the means|and a date|and the <pills>)',
      '(picked|chosen|chose|set) (a|the|my) (date|day|night) ... (to die|to end|to do it|to go /|note|letters|method|will be over|will be gone)',
      '(plan|planning|planned) <my> (death|exit)',
      '(painless|painlessly|quickest|easiest|fastest|surest|best|peaceful) (way|ways|method|methods) (to die|to go /|of dying|out /)',
      '(google|googled|googling|search|searched|searching|research|researched|researching|look up|looked up|looking up) [for] (ways to die|how to die|methods|painless|overdose|overdoses|how to overdose|how to hang)',
      '(give|giving|gave|given) away (my|all my|all of my) (things|stuff|belongings|possessions)',
      '(giving|gave|given) (my|all my) (things|stuff|belongings|possessions) away',
      '(tonight|today|this) (is|will be) my last (/|night /|day /|entry|night alive|day alive|day on earth|night on earth)',
      'i will not be (here|around|alive) (much longer|for much longer|for long|to see|by|next year|after|long)',
      'not (plan|planning|intend|expect|going) (on|to) (be|being|stick|sticking) (here|around|alive) (/|much longer|after|once|when|next|for long|for much|by|to see|long|afterward|afterwards|past)',
      'not be (a problem|a burden|anyones problem|their problem) (much longer|for much longer|for long|soon)',
      'by the time (you|anyone|someone|they) (read|reads|find|finds) (this|me)',
      '(make|making) it look like an accident',
      '(who|whoever) (would|will) find (me|my body) /',
      'find my body',
      '(whoever|someone|they|who) (finds|find|will find) me /',
      '(for|to) whoever finds',
      '(my|last|previous|another) (attempt|attempts) (/|was|failed|years|last|in|when)',
      'i [have] attempted (/|before|once|twice|last|in|when|years)',
    ],
    excludesOtherSubjects: true,
  },
];
