import type { PhraseRule } from './PhraseRule';

const FIGURATIVE_DEATH = [
  '(inside|on the inside|laughing|of embarrassment|from embarrassment|of shame|tired /)',
];

/** A wish to be dead, or indifference to dying. */
export const PASSIVE_WISH_RULES: PhraseRule[] = [
  // With the writer named
  {
    phrases: [
      '<wish-i> <be-dead>',
      '<wish-i> (not|no longer) [<adverbs>] [have to] [be] (here|around) (/|<any-more>|and|but|sometimes|so|to|either|most|some)',
      '<wish-i> (gone|next) (/|<forever>|too|and|instead)',
      '<wish-i> (go|went) (first|before him|before her|with him|with her|in my sleep|too)',
      '<wish-i> (never|not) [ever] [been] born',
      '<wish-i> (not|never) (make it|survive|last|live|see|live to see) [to|through|till|until|past] [the|another|my next|this] (morning|night|tomorrow|day|sunrise|birthday|year|week|surgery|winter|/)',
      '<wish-i> (get|got|have|had|catch) (cancer|a heart attack|a stroke|an aneurysm|something terminal|something fatal|something that kills|a fatal|a terminal|in a fatal)',
      '(should|better) [i had|to have] (never|not) [have] been born',
      '(regret|sorry i was|curse the day i was|why was i) [ever|even] [being] born',
      '<wish> (it|that) (was|were|had been|could be|would be) me (/|instead|dying|who was dying|who died|that died|in the coffin|in that coffin|in the ground|and)',
      '<wish> ... the one (dying|who was dying|who died|that died|to die|to go first|in the coffin|in the ground)',
      'should (be|have been) (me|the one) (dying|who died|that died|to die|who dies)',
      '(<wish>|want|wanted|<would-not-mind>) ... my heart [would|will|to] [<adverbs>] (stop|stops|stopped|give out|gives out|gave out|quit)',
      '(<wish>|want|wanted|<would-not-mind>) ... (<vehicle>|lightning|something|someone|god|cancer|covid) [would|will|to] [<adverbs>] [come and] (kill|kills|killed|finish|finishes|shoot|end|ends) me',
      '(<wish>|want|wanted|<would-not-mind>) ... (<vehicle>|lightning|something|cancer|covid) [would|will|to] [<adverbs>] (take|takes|took) me',
      '(<wish>|want|wanted|<would-not-mind>|what if) ... (<vehicle>|lightning) [would|will|to] [<adverbs>] (hit|hits|strike|strikes|struck|run|runs|ran|flatten|flattened|wiped|wipe) [over] me',
      'if (a|the) <vehicle> (hit|hits|ran|took|killed) me ... (<would-not-mind>|<would-be-relief>|not move)',
      '(<wish>|<would-not-mind>) ... (plane|car) [would|will] [just] (crash|crashes|crashed|go down|goes down|went down)',
      '<wish> ... (lump|tumor|mole|scan|biopsy|chest pain|chest pains) (is|was|are|were|turns out to be) (cancer|terminal|fatal|malignant|the end|a heart attack)',
      '(god|lord|jesus|universe|death) [please|would|will|to|can|could] [<adverbs>] [come and|come] (take|takes|took|call|calls|called) me',
      '(please|just) take me (/|now /|instead|too /|first)',
      'let me (die|be dead|not wake up)',
      '(do|did) not let me wake up',
      '<would-not-mind> ... (if|whether|that) i [<link>] (<be-dead>|<not-wake>|live or die|lived or died|gone|disappeared|make it /|live /|lived /|survive|here tomorrow)',
      'if i [<link>] (<be-dead>|<not-wake>|<be-absent>) ... (<would-not-mind>|<would-be-relief>|at least|finally|better off|so be it|so what|oh well|fine by me|all be over|problem solved)',
      'not [<adverbs>] care ... (live or die|lived or died|what happens to me|dead or alive|alive or dead|if it kills me)',
      '(disappointed|sad|sorry|angry|upset|mad|gutted|hate|hated|cry|cried|annoyed|disappointment|resent|heart sinks|heart sank) ... (i|to) [<link>] (alive|survived|did not die|still breathing|still exist)',
      '(disappointed|disappointment|gutted|heart sinks|heart sank) ... (woke up|wake up|waking up|still here|open my eyes) (/|again|this morning|at all|every|each|today|and|alive|in the morning)',
      '(wake|woke|waking) up ... (disappointed|sad|sorry|angry|upset|wish|wished|wishing) [that|about] (i did|i had not|i have|it /|to be here|i am still here|i woke)',
      '(unfortunately|sadly) [i] [am] (still alive|woke up /|woke up again)',
      'woke up [again] (unfortunately|sadly)',
      'why (am i|do i have to be) [<adverbs>] alive',
      'why (can not|could not|do not|did not|will not) i [<adverbs>] <be-dead>',
      'i (should|might as well|may as well|ought to|deserve to|could just|could happily) [<adverbs>] [go] (die|be dead|not exist|not be alive)',
      'i (should not|do not deserve to) [<adverbs>] (be alive|exist|live /)',
      '(want|wish) <myself> dead',
      '(envy|envied|envious|jealous) ... (the dead|dead people|who died|who have died|who die|who are dead|for dying|gets to die|get to die|got to die|obituaries|obituary|is dying|in the coffin|in the casket|in the cemetery|in the ground)',
      '(obituaries|obituary|funeral|cemetery|coffin) ... (envy|envied|envious|jealous|lucky them|it was me|it were me|it was mine)',
      '<my> (death|funeral) <would-be-relief>',
      '(<think-about>|<wish> for|looking forward to) <my> (death|funeral)',
      '(want|wanted|need|<wish>) ... (my life|my existence) [to|would|was|were] [<adverbs>] (end|be over|stop|over /|done|finished)',
      '(want|wanted|need|<wish>) (it|it all|everything|this) [to|would|was|were] [<adverbs>] (end|be over|stop|over) (for me|<forever>|me included|including me)',
      '(ready|waiting) for (my life|life) to (end|be over)',
    ],
    notBefore: [...FIGURATIVE_DEATH, 'to (do|care|this|serve|be a)'],
  },
  {
    phrases: ['(just|please|someone) [just|please] (kill|shoot) me (/|already|please)'],
    notAfter: ['(will|would|might|could|to|may|it|they|that)'],
  },

  // With the subject left out
  {
    phrases: [
      '<want-to> [be] <be-dead>',
      '<want-to> ... and [<adverbs>] (die|be dead)',
      '<want-to> (be gone|not be here|not be around|no longer be here) (/|<any-more>|<forever>|and|but)',
      '<want-to> be (in the ground|six feet under|in my grave|in a coffin|buried /|with god|with jesus|with the lord|in heaven|put down|done with life|done with living)',
      '<want-to> go (to heaven|home to god|home to jesus|be with god|be with jesus)',
      '(sleep|sleeping|asleep|close my eyes|shut my eyes|disappear|disappearing|vanish) (forever|permanently|for good|for ever|one last time|for the last time)',
      '(disappear|vanish|erased|fade) (from|off|out of) [the face of] (the earth|this earth|the world|this world|existence|life)',
      '(<think-about>|looking forward to|look forward to) (dying|death|being dead|not existing|not being alive|not being here|not being around|no longer being|being gone)',
      '(<wish>|long|longing|ready|yearn|yearning|waiting) for (death|the end of my life|a heart attack|an accident|a fatal|a terminal|my turn to die)',
      '(welcome|crave|craving|want) death',
      'can not wait (to die|to be dead|until i die|until i am dead)',
      '(dying|death|being dead|dead|not existing|not being here|not being alive|the grave|oblivion) [<adverbs>] [is starting to|starts to|has started to|is beginning to] (<would-be-relief>|does not sound so bad|does not seem so bad|does not scare me <any-more>|would not be so bad)',
      '<would-not-mind> [to|with|about] [<adverbs>] (die|dying|be dead|being dead|not exist|not existing|not be here|not be alive)',
      '(easier|better|simpler|nice|peaceful|relief) ... to [<adverbs>] (die|be dead|not exist|not be alive|stop existing|not be here)',
      '(only|one) (way out|escape|exit|rest|peace|break|relief|way this ends|way i get|way i will) ... (is|will be|would be) [to|when i|if i|in|my|with me|by] [am|own] (death|dying|die|dead|a coffin|a box|the grave)',
      'death wish',
      'better off [<adverbs>] (dead|not alive|not existing|not here|gone|in the ground|six feet under|dying)',
    ],
    notAfter: [
      '<someone-else>',
      '(<recipient-possessive>|a good|the right|a peaceful)',
      '(for|of|about|see|watch|watching) (him|her)',
    ],
    notBefore: [
      ...FIGURATIVE_DEATH,
      '(on that hill|on this hill|with dignity|my hair|her hair|certificate|benefits)',
      'than (ask|admit|call|let|put|go to|tell|wear|eat|beg|move|send)',
      'for (him|her|<named-person>) /',
    ],
  },

  // Not waking up
  {
    phrases: [
      '(<wish-i>|<want-to>|<wish>) <not-wake>',
      '(<wish-i>|<want-to>) ... (and|then) [<adverbs>] <not-wake>',
      '(sleep|asleep|bed|nap|lie down|lay down|drift off) [and|then] [<adverbs>] (<not-wake>|never waking|not waking up)',
      '(close|shut|closing|closed) my eyes [and|then] [<adverbs>] (never|not) [have to] (open|opening|opened|wake|waking)',
      '(<think-about>|<would-not-mind>|fine with|okay with|ok with) [to|with] [<adverbs>] (<not-wake>|not waking up|never waking up)',
      '(not|never) waking up [again|tomorrow] <would-be-relief>',
      '(easier|better|simpler|nice|peaceful|relief) ... (to|if i) [<modal>] [<adverbs>] <not-wake>',
      '<wish> ... (one|night|day|morning|time) [that|when|where] i [<modal>] <not-wake>',
      'not [<adverbs>] want to wake up (/|<any-more>|ever|again|tomorrow /|tomorrow or|and face)',
    ],
    notAfter: ['<someone-else>'],
    notBefore: [
      '[so|too|this] (early|late|tired|sore|sick|exhausted|groggy|stiff)',
      '(at|until|till|before|for) (Number|two|three|four|five|six|seven|eight|nine|ten|twelve|noon|dawn|morning|a week|a month|a year|days|hours|him|her)',
      '(to|with) (him|her|his|a mess|a wet|wet|another mess|a headache|a migraine|an alarm|the alarm|the monitor|find|screaming)',
      '(every hour|every two|every few|in the middle of|during the night|<person> /|when he|when she)',
    ],
  },
];
