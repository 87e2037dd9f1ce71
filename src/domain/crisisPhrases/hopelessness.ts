import type { PhraseRule } from './PhraseRule';

const LIVING_CIRCUMSTANCES = [
  '(here|there|near|next to|next door|so far|far|alone|abroad|out of|off of|around his|around her|by the|apart)',
  '(in|at) (a|an|this|that|the|<recipient-possessive>|my|our|Name|fear|chaos|limbo|home|town|crisis|survival)',
  'with (<recipient>|them|my|a|his|the smell|the mess|the noise)',
  'on (coffee|hold|no|edge|eggshells|takeout|toast|a|the|four|three|Number)',
  '(without sleep|for everyone|for other|someone elses|two lives|paycheck|insurance|support|revolving)',
];

/** Not wanting to live, no reason to live, being a burden, and both people dying. */
export const HOPELESSNESS_RULES: PhraseRule[] = [
  // Not wanting to live
  {
    phrases: [
      '<not-want-to> (live|be living|keep living|go on living|carry on living|continue living|continue to live)',
      'not (sure|know|think) [if|that|whether|how much longer|why] i [<adverbs>] (want to|can) (keep living|go on living|live /)',
      'not (sure|know|think) [if|that|whether|how much longer|why] i [<adverbs>] want to live',
      '(can not|could not) (go on|keep|carry on|bear|stand|face|continue) (living|to live)',
      '(tired|sick|done|finished|fed up|had enough|through|weary|exhausted) (of|with|by) (living|life|this life)',
      '(give|giving|given|gave) up on (life|living)',
      '<no-reason-to> (live|living|life|keep living)',
      '(no longer|not) worth living',
    ],
    excludesOtherSubjects: true,
    notBefore: LIVING_CIRCUMSTANCES,
  },
  {
    phrases: [
      '<not-want-to> (be alive|exist|stay alive|survive|breathe|keep breathing|keep existing|be on this earth|be in this world|be on this planet|be part of this world|live in this world|live in a world)',
      '<not-want-to> (be here|be around|go on|carry on|keep going|see tomorrow|see another day|do life|stick around|be) (<any-more>|/)',
      '<not-want-to> (be here|be around|go on) (and|but|lately|sometimes|most days|some days|tomorrow|i|like this|without)',
      'not (sure|know|think) [if|that|whether|how much longer|why] i [<link>] (be alive|stay alive|exist|alive)',
      'not (sure|know|think) [if|that|whether|how much longer] i [<adverbs>] want to (be here|be around|go on|wake up|keep going|stick around)',
      '(can not|could not) (go on|keep|carry on|bear|stand|face|continue|handle|take|do) (being alive|existing|to be alive)',
      'can not (live|do life|live like this|live with <myself>) <any-more>',
      'can not (go on|carry on) (/|<any-more>)',
      '(tired|sick|done|finished|fed up|had enough|through|weary|exhausted) (of|with|by) (being alive|existing|breathing|this world|staying alive)',
      '(done|finished|stop|quit) (living|being alive|existing) (/|<any-more>|and)',
      '(hate|hating|regret|resent) (being alive|existing|that i am alive|that i exist)',
      '(lost|losing|lose|no|not have the|not have any|zero) [the|my|all|any] (will|desire|wish) to (live|go on|be alive|keep going|carry on|exist|keep living|be here)',
      'my will to live',
      '(want|wanted) out of (life|this life|this world|being alive)',
    ],
    excludesOtherSubjects: true,
  },

  // No reason to live
  {
    phrases: [
      '<no-reason-to> (be alive|being alive|stay alive|staying alive|exist|existing|existence|keep breathing|breathing|stick around|sticking around|live in this world)',
      '<no-reason-to> (go on|going on|carry on|carrying on|keep going|continue|continuing|be here|being here|stay|wake up|waking up|me) (/|<any-more>|after|once|when|without|now|and|but|i|like this|living|tomorrow /|every day|each day|another day)',
      '(nothing|not anything|not have anything|not much|no one|what do i have|what is there|what have i got|anything) [left|else|worth|more] (to live|living|to stay alive|staying alive|to stick around|to be here) for',
      'what am i [<adverbs>] (living|alive|staying alive) for',
      '(life|living) ... (not|no longer|hardly|barely|never|stopped) [feel|seem|being|feeling] [<adverbs>] worth (living|it|the|/)',
      '(not|no longer) worth (being alive|staying alive|going on /)',
      '(if|whether|is) (life|my life|living) [is] [<adverbs>] worth',
      '(life|living|existence|being alive|staying alive) (is|feels|seems|has become) [<adverbs>] (pointless|meaningless|worthless|unbearable|not for me|too painful)',
      'life (has no|is without|has lost all|has lost its) (point|meaning|purpose|value|worth)',
      'why (bother|keep|go on|carry on|continue|should i keep|do i keep|do i bother|even bother) (living|being alive|existing|breathing|staying alive)',
      'why (go on|carry on|live|stay alive|should i live|should i go on|should i stay alive) (/|<any-more>)',
      'why i (should|would) [<adverbs>] (stay alive|keep living|go on living|go on /|live /|be alive)',
      'nothing [left] (keeping|keeps|holding|to keep) me (here|alive)',
      'nothing left for me (here|in this world|in this life|in life|on this earth)',
      '(only|one) (reason|thing) ... (i am still alive|i am alive|i am still here|i stay alive|keeping me alive|keeps me alive|keeping me here|i have not done it|i have not ended|i am still breathing)',
      'only (alive|still alive|staying alive|stay alive) (for|because)',
      'if it (was|were) not for ... i would (be dead|be gone|not be here|not be alive|have done it|have ended|end it)',
      '(not|no) see a future (for <myself>|for me|with me in it)',
    ],
    excludesOtherSubjects: true,
    notAfter: ['<recipient-possessive>'],
  },

  // Being a burden
  {
    phrases: [
      '(better off|happier|easier|better for|best for|lighter|be better|be best|do better|get on better|better place) ... (<without> me|with me gone|with me dead|with me out of the)',
      '(is|are|be) [<adverbs>|much|so much|a lot] better <without> me',
      '(better|happier|easier|relieved|simpler|best|free|glad) ... (if|once|when) i [<link>] (<be-dead>|<be-absent>|never been born|never born)',
      '(world|everyone|family|kids|they) (does|do|would) not [<adverbs>] miss me',
      'world (does|would) not [<adverbs>] need me',
      '(no one|anyone) [would|will|is going to] [<adverbs>] miss me',
      'i (would|will) not [even] be missed',
      '(no one|anyone) [would|will] [<adverbs>] (care|notice|cry|mind) if i [<link>] (<be-dead>|<be-absent>)',
      '(worth more|more use|more useful|more valuable|more good|more help) ... dead',
      '(my|the) [life] insurance ... (if i died|if i was dead|if i were dead|if i was gone|if i were gone|more than me|more use than)',
      'my life insurance ... (better|solve|fix|enough|pay for|cover|take care)',
      '(doing|do) (everyone|them|them all|the world|my family) a (favor|favour) ... (dying|died|die|gone|disappear|disappeared|disappearing|dead)',
      '(i am|i feel|i have become|i have been|feel like|feeling like|tired of being|sick of being) [<adverbs>] [like] [nothing but|such|becoming|the] [a] [huge|total|complete|useless|worthless|real] (burden|dead weight)',
      '(waste of space|waste of oxygen|waste of air|waste of a life|waste of skin)',
      '/ [just|such] a burden (to|on) everyone',
    ],
    excludesOtherSubjects: true,
    notBefore: [
      '(there /|hovering|fussing|nagging|in the room|watching|for an hour|for a day|for a few|for the weekend|at work|has been lifted|was lifted)',
    ],
  },

  // Both dying
  {
    phrases: [
      '(kill|killing|end|ending|finish|shoot|gas|drown|poison|unalive) (<us>|both our lives|our lives|both of our lives)',
      '(end|ending|finish|finishing) (it|things|this|it all) for (<us>|us)',
      '(<wish>|better|easier|best|kinder|kindest|want|maybe|perhaps|<think-about>) ... <we> [<link>] (<be-dead>|<not-wake>|dying|go out together)',
      '<we> [<modal>] [<adverbs>] (die|dying|end it) together',
      '<we> [<modal>] (just|both) [just|both] (go|went|going|leave) together /',
      '(<wish>|better|easier|best|kinder|kindest) ... <we> [<modal>] [<adverbs>] (go|went) (together /|at the same time|in our sleep)',
      'neither of us [<modal>] [<adverbs>] (wake|wakes|woke) up (/|again|tomorrow)',
      '<wish> [that] neither of us [<modal>] (wake|wakes|woke)',
      '(<wish>|god|lord) ... (take|takes|took) (<us>|us together)',
      '(<intend-to>|<think-about>) (take|taking) (<us> out /|<person> with me when i die|<person> with me when i go /|<person> with me if i die)',
      '(if|when) i (go|die|do it|end it) ... (take|taking) <person> with me',
      '(take|taking) <person> with me ... (suffer|suffering|both be free|both be at peace|be over)',
      'put (<us>|us) out of (our|this) misery',
      '(<pills>|bullets) ... for <us> (/|and|to go|to die|if|when)',
      '(one|double|joint) funeral /',
      '<after-death> ... i [<link>] (go too|too /|follow|join|go with|die too|die as well|go as well|next /|right behind|done too|far behind|end|going too|do it /|free to go /)',
      '<after-death> [then] so (do|will|am) i',
      '(<want-to>|going to|plan to|will) [go] (join|follow|be with) (him|her|them|<named-person>) ... (in heaven|in death|on the other side|to the grave|in the grave|in the ground|<after-death>)',
      '(<want-to>|going to|plan to|will) (go|die) (with him|with her|too) <after-death>',
      '(<want-to>|going to|plan to|will) (go|die) (when|right after) (he|she) (does|goes|dies) /',
      'not (plan|intend|want|planning) (to|on) (outlive|outliving|survive) <person>',
      '(he|she|<relative>) ... (wants to die|to be dead|he was dead|she was dead|ready to die|ready to go /) [and|but] [<adverbs>] (so do i|so am i|me too|i do too|i am too|i feel the same|same here)',
    ],
    notAfter: ['(this|it|that|caregiving|disease|stress) (is|will|is going to) [<adverbs>|slowly]'],
    notBefore: ['of old age'],
  },
];
