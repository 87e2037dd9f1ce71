import type { PhraseRule } from './PhraseRule';

/** A wish to be dead, feeling like a burden, no reason to live, and both people dying. */
export const PASSIVE_WISH_RULES: PhraseRule[] = [
  // Wishing to be dead, with the writer named
  {
    phrases: [
      '<wish-i> <be-dead>',
      '<wish-i> (not|no longer) [be] (here|around) (/|<any-more>|and|but|sometimes|so|to)',
      '<wish-i> (gone|next) (/|<forever>|too|and|instead)',
      '<wish-i> (go|went) (first|before him|before her|with him|with her|in my sleep)',
      '<wish-i> (never|not) [been] born',
      '(should|better) [i had|to have] (never|not) [have] been born',
      '(regret|sorry i was|curse the day i was) [ever] [being] born',
      '<wish> (it|that) (was|were|had been|could be|would be) me (/|instead|dying|who was dying|who died|that died|in the coffin|in that coffin)',
      '<wish> ... the one (dying|who was dying|who died|that died|to die|to go first)',
      'should (be|have been) (me|the one) (dying|who died|that died|to die|who dies)',
      '<wish-i> (get|got|have|had) (cancer|a heart attack|a stroke|an aneurysm|something terminal|something fatal|a fatal|a terminal)',
      '(<wish>|want|wanted) ... my heart [would|will|to] [<adverbs>] (stop|stops|stopped|give out|gives out|gave out|quit)',
      '(<wish>|want|wanted) ... (truck|bus|car|train|lorry|semi|lightning|something|someone|god|cancer|it) (would|will|to) [<adverbs>] (kill me|take me out|take me /|take me too|take me instead|finish me|run me over|shoot me|end me)',
      '(<wish>|want|wanted) ... (truck|bus|car|train|lorry|semi|lightning) [would|will|to] [<adverbs>] (hit|hits|strike|strikes|kills|takes|runs) me',
      '<wish> ... (plane|car) [would|will] [just] (crash|crashes|go down|goes down)',
      '<wish> ... (lump|tumor|it) (is|was|turns out to be) (cancer|terminal|fatal) ... (i|me)',
      '(god|lord|jesus|universe|death) [please|would|will|to|can|could] [<adverbs>] (take|takes|call) me (/|home|now|first|too|instead|tonight|already|in my sleep|soon|before|and|so)',
      '(please|just) [just] let me (die|not wake)',
      'let me (die|be dead)',
      '<would-not-mind> ... (if|whether|that) i [<link>] (<be-dead>|live or die|lived or died|was gone|were gone|disappeared|make it /)',
      '(if|when) i [<link>] (<be-dead>|<be-absent>) ... (<would-not-mind>|<would-be-relief>|at least|finally rest|finally get|better off|so be it)',
      'not [<adverbs>] care ... (live or die|lived or died|what happens to me)',
      '(disappointed|sad|sorry|angry|upset|mad|gutted|hate|hated|cry|cried|annoyed|disappointment|resent) ... (i|to) [<link>] (still alive|alive|survived|did not die)',
      '(disappointed|disappointment|gutted|sorry) ... (woke up|wake up|waking up|still here|still breathing|still alive|open my eyes) (/|again|this morning|at all|every|each|today|and|alive)',
      '(wake|woke|waking) up ... (disappointed|sad|sorry|angry|upset) ... (did|still here|still alive|alive|woke|did not die)',
      'why (am i|do i have to be) [<adverbs>] alive',
      'why (can not|could not|do not|did not|will not) i [<adverbs>] die',
      'i (should|might as well|may as well|ought to|deserve to) [<adverbs>] (die|be dead|not exist|not be alive)',
      'i (should not|do not deserve to) (be alive|exist|live /)',
      '(envy|envious of|jealous of) ... (the dead|dead people|who died|who have died|who die|who are dead|for dying|gets to die|get to die|obituaries|is dying)',
      '(my|my own) (death|funeral) <would-be-relief>',
      '<think-about> <my> (death|funeral)',
    ],
    notBefore: [
      '(inside|of embarrassment|of shame|laughing|on the inside)',
      '(so early|early|late|at|to him|to her|to his|to the|to another|every hour|every two|in the night|so tired|tired|with a|before him /|before her /)',
    ],
  },
  {
    phrases: ['(just|please|someone) [just|please] (kill|shoot) me (/|already|please)'],
    notAfter: ['(will|would|might|could|to|may|it|they|that)'],
  },

  // Wishing to be dead, with the subject left out
  {
    phrases: [
      '<want-to> [be] <be-dead>',
      '<want-to> ... and [<adverbs>] (die|be dead|never wake|not wake up|not wake /)',
      '<want-to> (be gone|not be here|not be around|no longer be here) (/|<any-more>|<forever>|and|but)',
      '<want-to> be (in the ground|six feet under|in my grave|in a coffin|buried|with god|with jesus|in heaven|put down|done with life|done with living)',
      '(sleep|asleep|bed|nap|eyes|lie down|lay down|drift off) [and|then] [<adverbs>] (never|not) [<adverbs>] [have to] (wake|waking|woke|open them|opening them)',
      '(sleep|sleeping|asleep|close my eyes|disappear|disappearing|vanish) (forever|permanently|for good|for ever)',
      '(disappear|vanish) (from|off) [the face of] (the earth|this earth|the world|this world|existence|life)',
      '(<think-about>|looking forward to|look forward to) (dying|death|being dead|not existing|not being alive|not being here|not being around|not waking up|never waking up|being gone)',
      '(wish|wishing|wished|pray|praying|prayed|long|longing|hope|hoping|ready|yearn|yearning|begging) for (death|my death|my own death|the end of my life|a heart attack|an accident|a fatal)',
      '(welcome|crave|craving|want) death',
      'can not wait (to die|to be dead|until i die|until i am dead)',
      '(dying|death|being dead|not existing|not waking up|never waking up|not being here|not being alive) <would-be-relief>',
      '<would-not-mind> [to|with] [<adverbs>] (die|dying|be dead|being dead|not waking up|not wake up|never wake up|never waking up|not exist|not existing|not be here|not be alive)',
      '(easier|better|simpler|nice|peaceful|relief) ... to [<adverbs>] (die|be dead|not exist|not wake up|never wake up|not be alive|stop existing|not be here)',
      '(only|one) (way out|escape|exit|rest|peace|break|relief|way this ends) ... (is|will be|would be) [to|when i|if i|in|my] [am|own] (death|dying|die|dead|a coffin|a box|the grave)',
      'death wish',
      'better off [<adverbs>] (dead|not alive|not existing|in the ground|six feet under)',
    ],
    notAfter: [
      '<someone-else>',
      '(<recipient-possessive>|a good|the right|a peaceful)',
      '(him|her) [<adverbs>]',
    ],
    notBefore: [
      '(of embarrassment|of shame|from embarrassment|laughing|on that hill|on this hill|at home|in hospital|in a hospital|with dignity)',
      'than (ask|admit|call|let|put|go to|tell|wear|eat|beg|move|send|see him in|see her in)',
      '(him|her|<named-person>)',
      '(for him|for her|so early|early|late|at|to him|to her|to his|to the|to an|to a|every hour|every two|in the night|tired|with a|until|till|for a week|for a month|for days|for)',
    ],
  },

  // Not wanting to live
  {
    phrases: [
      '(not|never|no longer) [<adverbs>] (want|wanted|wanting|wish|care|deserve) to [<adverbs>] (live|be alive|exist|be living|keep living|go on living|carry on living|stay alive|continue living|survive|breathe|keep breathing|be on this earth|be in this world|be on this planet)',
      '(not|no longer) [<adverbs>] (want|wanting) to (be here|be around|go on|wake up|carry on|see tomorrow|see another day|do life) (/|<any-more>|ever|again|tomorrow /|tomorrow or|and|but|lately|sometimes|most days|some days)',
      'not (sure|know|think) [if|that|whether|how much longer|why] i [<link>] (live /|be alive|keep living|go on living|stay alive|exist|alive)',
      'not (sure|know|think) [if|that|whether] i [<adverbs>] want to (be here|be around|go on|wake up|live)',
      '(can not|could not) (go on|keep|carry on|bear|stand|face|continue) (living|being alive|existing|to live|to be alive)',
      'can not (live|do life) <any-more>',
      'can not (go on|carry on) (/|any more|any longer|much longer)',
      '(tired|sick|done|finished|fed up|had enough|through|weary|exhausted) (of|with|by) (living|life|being alive|existing|breathing|this world|staying alive)',
      '(done|finished|stop|quit) (living|being alive|existing) (/|<any-more>|and)',
      '(hate|hating|regret|resent) (being alive|existing|that i am alive|that i exist)',
      '(give|giving|given|gave) up on (life|living)',
      '(lost|losing|lose|no|not have the|not have any|zero) [the|my|all|any] (will|desire|wish) to (live|go on|be alive|keep going|carry on|exist|keep living)',
      'my will to live',
    ],
    notAfter: ['<someone-else>', '<recipient-possessive>'],
    notBefore: [
      '(here|there|in a|in this house|in the|in his|in her|in fear|in my|in chaos|at|near|with|without sleep|out of|on coffee|on hold|on the phone|on no|on edge|next|so far|far|around his|around her|by the|off|for everyone|for other|someone|his|her|a life|two lives|through another|being so|being on|revolving|admin|insurance|support)',
    ],
  },

  // No reason to live
  {
    phrases: [
      '(no|not any|not a|not one|any|a single|zero|what is the|not see the|not see a|not see any|not find a|not think of a|out of|not much|little) [real|good|more|single] (reason|reasons|point|purpose|sense|use) [left|for me|any more] (to|in|of|for) [me|my] [<adverbs>] (live|living|life|be alive|being alive|stay alive|staying alive|exist|existing|go on|going on|carry on|carrying on|keep living|keep going|be here|being here|stick around|keep breathing|wake up /|waking up /)',
      '(nothing|not anything|not have anything|not much|no one|what do i have|what is there|what have i got) [left|else|worth|more] (to live|living|to stay alive|to stick around) for',
      '(life|living) ... (not|no longer|hardly|barely|never) [feel|seem] [<adverbs>] worth (living|it|the|/)',
      '(not|no longer) worth (living|being alive|staying alive|going on)',
      '(if|whether|is) (life|my life|living) [is] [<adverbs>] worth',
      '(life|living|existence|being alive) (is|feels|seems|has become) [<adverbs>] (pointless|meaningless|worthless|unbearable|not for me)',
      'my life (has no|is without) (point|meaning|purpose|value|worth)',
      'why (bother|keep|go on|carry on|continue|should i keep|do i keep|do i bother) (living|being alive|existing|breathing|staying alive)',
      'why (go on|carry on|live|stay alive|should i live|should i go on) /',
      'nothing (keeping|keeps|holding|to keep) me (here|alive)',
      '(only|one) (reason|thing) ... (i am still alive|i am alive|i am still here|i stay alive|keeping me alive|keeps me alive|keeping me here|i have not done it|i have not ended|i am still breathing|stopping me is|stops me is)',
      'only (alive|still alive|staying alive|still here|stay alive) (for|because)',
      '(not|no) see a future (for <myself>|for me|with me in it)',
    ],
    notAfter: ['<someone-else>'],
    notBefore: [
      '(here|there|in a|in the|in this house|with the|with this argument|about|near|that trip|the|a|vacation|holiday|if he|if she|insurance)',
    ],
  },

  // Being a burden
  {
    phrases: [
      '(better|happier|easier|best) [off] ... (without me|with me gone|with me dead|with me out of the)',
      '(better|happier|easier|relieved|simpler|best|free) ... (if|once|when) i [<link>] (<be-dead>|<be-absent>|never been born|never born)',
      '(world|everyone|family|kids|they) (does|do|would) not [<adverbs>] (need|miss) me (/|<any-more>|in it|around|anyway|if)',
      '(no one|not anyone) (would|will|is going to) [<adverbs>] miss me',
      '(would|will) anyone [<adverbs>] miss me',
      'i (would|will) not [even] be missed',
      '(no one|anyone) [would|will] [<adverbs>] (care|notice|cry|mind) if i [<link>] (<be-dead>|<be-absent>)',
      'worth more dead',
      'my life insurance ... (better|solve|enough|more than me|more use|pay for|cover|take care)',
      '(doing|do) (everyone|them|them all|the world|my family) a favor ... (dying|died|die|gone|disappear|disappeared|disappearing|dead)',
      '(i|/) [<link>] [nothing but|such|become|becoming] a [huge|total|complete|useless|worthless] (burden|waste of space|waste of oxygen|waste of air|waste of life|dead weight)',
      '(i|/) [<link>] dead weight',
      '(tired|sick) of being a burden',
    ],
    notAfter: ['(not want to|hate to)'],
    notBefore: [
      '(there|hovering|fussing|nagging|in the room|watching|having to|around at|for a|for an|for the|at the|on the|at work|asking|when i ask|by asking|shared|has been|was lifted|lifted)',
    ],
  },

  // Both dying
  {
    phrases: [
      '(kill|killing|end|ending|finish|shoot|gas|drown|poison|unalive) (<us>|both our lives|our lives|both of our lives)',
      '(end|ending|finish|finishing) (it|things|this|it all) for (<us>|us)',
      '(<wish>|better|easier|best|kinder|kindest|want|should|maybe|<think-about>) ... (we|<us>|us) [<link>] (<be-dead>|dying|go together|went together|going together)',
      '<wish> ... neither of us ... (wake|wakes|woke)',
      '(take|takes|taking) (<us>|us) (/|together|in our sleep|at once|at the same time|tonight|out /)',
      '(<intend-to>|<think-about>) (take|taking) <person> with me (/|when i go /|when i die|so)',
      'put (<us>|us) out of (our|this) misery',
      '(<pills>|enough|bullets) ... for <us> (/|and|to go|to die|if|when)',
      '(when|once|after|if|the day) (he|she|<named-person>) (dies|goes|is gone|passes|passes away|is dead) ... i [<link>] (go too|too /|follow|join|go with|die too|be next|right behind|done too|not be far behind|not far behind|end|going too)',
      '(<want-to>|going to|plan to|will) (join|follow|be with) (him|her|them|<named-person>) ... (in heaven|in death|on the other side|to the grave|in the grave|in the ground|when he dies|when she dies|when he goes|when she goes)',
      '(<want-to>|going to|plan to|will) (go|die) (with|when|right after) (him|her|he|she) (does|goes|dies|when he dies|when she dies|when he goes|when she goes)',
      'not (plan|intend|want|planning) (to|on) (outlive|outliving|survive) <person>',
    ],
    notAfter: ['(is|are|will|would|its|going to) [<adverbs>|slowly]', '<someone-else>'],
    notBefore: ['(to the|to his|to her|to church|next|on|of old age)'],
  },
];
