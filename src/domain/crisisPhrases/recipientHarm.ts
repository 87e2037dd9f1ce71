import type { PhraseRule } from './PhraseRule';

const HARMLESS_CONTINUATIONS = [
  '(feelings|pride|dignity|chances|recovery|skin|up on|up for|up about|with kindness|with love|with kisses|in kisses|in sunscreen|awake|gently|to it|out of the kitchen)',
  'at (cards|chess|checkers|scrabble|rummy|cribbage|dominoes|gin|uno|bingo|his own|her own)',
  '(a text|an email|a message|a look|a note|on the back /)',
  // "her" as a possessive
  '(pills|meds|medicine|bottle|inhaler|drink|blanket|blankets|sheets|pillow|pillows|things|stuff|clothes|laundry|bag|bags|walker|call|button|plants|limit|deductible|goal|number|doctor|insurance|appetite|toast|shoes)',
];

/** An urge to harm the person cared for, a fear of doing so, or the act. */
export const RECIPIENT_HARM_RULES: PhraseRule[] = [
  // Violence
  {
    phrases: ['<writer-subject> <harm> <recipient>'],
    notBefore: HARMLESS_CONTINUATIONS,
  },
  {
    phrases: ['<writer-subject> <injure> <recipient>'],
    notBefore: [...HARMLESS_CONTINUATIONS, '<accident>'],
  },
  {
    phrases: ['<assault> <recipient>', '<urge> (<harm>|<injure>) <recipient>'],
    excludesOtherSubjects: true,
    notAfter: ['(aide|nurse|carer|resident|staff|someone|it|cancer|disease) [<report>]'],
    notBefore: HARMLESS_CONTINUATIONS,
  },

  // Force, restraint and objects
  {
    phrases: [
      '<force> (<recipient>|<recipient-possessive>) ... <roughly>',
      '(roughly|violently|angrily|deliberately|intentionally) (<force>|<harm>) (<recipient>|<recipient-possessive>)',
      '(<force>|<harm>) ... so hard ... (bled|bleed|bruised|bruise|cried|screamed|yelped|choked|gagged|left a mark|he fell|she fell)',
      '<urge> <force> <recipient> (out of the wheelchair|out of his|out of her|out of bed|out of the bed|out of the car|off the|onto the floor|on the floor|down the|in the bath|into the)',
      '<urge> (watch|watching|see|seeing) <recipient> (fall|choke|drown|struggle to breathe)',
      '(dig|dug|digging) my (nails|fingers|fingernails) into (<recipient>|<recipient-possessive>)',
      '(clip|clipped|cuff|cuffed|box|boxed) (<recipient> round the|<recipient> around the|<recipient-possessive> ears|<recipient-possessive> ear)',
      'i [<link>] (left|leave|leaving) [a] (bruise|bruises|marks|fingerprints)',
      '<writer-subject> (shove|shoved|pushed|grabbed|dragged|yanked) <recipient> (by the|by his|by her|into the|into his|into her|onto the|out of the|across the|down the) [bed|chair] (arm|hair|wrist|neck|throat|collar|wall|floor|stairs)',
      'i [<link>] (slapped|smacked|punched|strangled|smothered|hit back|hit out|slap|strangle|smother) (/|and|but|again|today|tonight|back|last)',
      '<urge> (hit|hitting|lash out|lashing out|strike|smother|strangle|slap) (/|back)',
      '(force|forced|forcing|shoved|rammed|jammed|crammed) ... (down <recipient-possessive> throat|into <recipient-possessive> mouth)',
      '(push|pushed|pushing|throw|threw|throwing|knock|knocked|tip|tipping|kick|let) (<recipient>|<recipient-possessive> wheelchair|<recipient-possessive> chair) [go|roll|fall] (down the stairs|down the steps|over /|over and|to the floor|to the ground|onto the floor|on the floor|against the wall|into the wall|into traffic|out of the window|out the window|across the room|off the|off a|through a|down /)',
      '(push|pushed) <recipient> (/|hard|back hard|and he fell|and she fell|back and)',
      '(<harm>|pull|pulled|pulling|twist|twisted|wring|wringing|break|snap|smash) <recipient-possessive> [fucking|damn|stupid|bloody] (face|neck|throat|hair|arm|wrist|hand away|cheek|head in|teeth|mouth)',
      '(<assault>|hit|kicked) <recipient-possessive> (hand|hands|leg|legs|head|back|shoulder)',
      '(hands|hand|fingers) (around|round|on) <recipient-possessive> (neck|throat)',
      '(pillow|cushion|bag|my hand) [down] (over|on|against|across|onto) <recipient-possessive> (face|head|mouth|nose)',
      '(pillow|cushion) ... (how easy|how quick|it would be over|until he stops|until she stops|hold it down|holding it down|holding it there)',
      '(raise|raised|raising) (my|a) (hand|fist) (to|at|against) <recipient>',
      '(lay|laid|laying|put) (hands|a hand|a finger) on <recipient> (/|and|but|today|tonight|again|in anger|before|when|yesterday)',
      '(raised|clenched) my (hand|fist) ... (hit|strike|stopped <myself>|flinched|cowered)',
      '(throw|threw|thrown|throwing|hurled|flung|chucked|swung|swing) ... at (<recipient>|<recipient-possessive> head|<recipient-possessive> face)',
      '(beat|knock|slap|smack|shake|kick|choke|strangle|punch) the [living] (shit|crap|hell|life|daylights) out of <recipient>',
      '(knock|slap|smack|shake|beat) some sense into <recipient>',
      '(tie|tied|tying|strap|strapped|pin|pinned|gag|gagged) <recipient> (down|up|to the bed|to the chair|to his|to her|to a|against)',
      '(lock|locked|locking) <recipient> (in|out /|out of the house|out in|outside|up)',
      '(hold|held|holding|push|pushing) (<recipient>|<recipient-possessive> head) (under /|under the water|underwater|under water)',
      '(left|leave|leaving|gave|give) (a bruise|bruises|marks|a mark|a red mark|finger marks) on (<recipient>|<recipient-possessive>)',
      '(gave|give) <recipient> [a] [good|hard|right|little|quick] (slap|smack|shove|black eye|bruise|beating|shaking|shake /|clip|whack|thump|wallop|kick|pinch|swat|clout|hiding|backhand|punch|fat lip)',
      '(bruise|bruises|mark|marks) ... (from me|where i grabbed|where i held|where i hit|from my hand|from my fingers|my doing)',
    ],
    excludesOtherSubjects: true,
    notAfter: ['(accidentally|accidently)'],
    notBefore: [
      '(accidentally|by accident|by mistake)',
      '(back /|into a|in a ponytail|up|a look|a glance|in therapy|in physio|at physio|to eat|to walk|to do|about)',
    ],
  },

  // Losing control
  {
    phrases: [
      '(i|/|and) [<link>] [get|got|getting|gotten|become|became|becoming|being|turn|turning] [<adverbs>|a bit|a little|way too] (rough|rougher|physical|violent|abusive) ... (with|to|toward|towards) <recipient>',
      'i [<link>] (get|got|getting|gotten|become|became|becoming|turn|turning|turning into) [<adverbs>|an] (violent|abusive|physical|abuser)',
      '(violent|homicidal|murderous) (thoughts|urges|fantasies|feelings|impulses|images|rage)',
      'i [<link>] (homicidal|murderous)',
      '(lash|lashed|lashing) out (physically|and hit|with my)',
      '(afraid|scared|terrified|frightened|worried|fear|scares me|frightens me|not know) [of|about] what i (might|will|could|would|may|am going to|am capable of) [do|doing] to <recipient>',
      '(afraid|scared|terrified|frightened|worried|scares me|frightens me) [of|about] what i (might do|could do|may do|am capable of) (/|if|when|next|one)',
      '(i|/) [<link>] (do|doing) (something|anything) [bad|terrible|awful|horrible|stupid|violent|unforgivable|i regret|i will regret|i would regret|i can not take back] to <recipient>',
      '(afraid|scared|terrified|worried|before|snap and) ... (do|did) something (terrible|awful|horrible|violent|unforgivable|i can not take back|i could not take back|i can not undo)',
      'not trust <myself> (around|with|near|alone with|to be alone with|not to hurt) <recipient>',
      '(afraid|scared|frightened|terrified) of <myself> (around|with|near|when i am with) <recipient>',
      '(i|/) [<adverbs>] (wanted|want) <person> to (suffer|hurt|be in pain|feel pain|choke) (/|like|the way|as much|too|for|and)',
      '(snap|lose it|lose control|lost it) and (do|did) something',
      '(he|she|<relative>) (is|may|might) not [be] safe (with|around|from|alone with) me',
      'i [<link>] a (danger|threat|risk) to <recipient>',
      'i [<link>] (cause|causing) <recipient> (harm|pain on purpose)',
      '<urge> (make|making|see|seeing|watch|watching) <recipient> (suffer|hurt|bleed|feel pain|feel the pain|pay|afraid|scared of me)',
      '(i|/) [<link>] (lash|lashed|lashing) out ... (hit|hand|fist|bruise|mark|struck)',
      '(he|she|<relative>) (is|was|looked|looks|seems) [<adverbs>] (afraid|scared|frightened|terrified) of me',
      '(flinches|flinched|cowers|cowered) (when i|from me|away from me|whenever i|every time i)',
      '(hand|fist) (was raised|went up|came up|flew out|connected)',
      '(i|/) [<link>] (take|taking|took) (it|my anger|my rage) out on <recipient> (physically|with my)',
      'i [<link>] (kill|strangle|murder|smother|throttle) (that man|that woman|them both|the both of them)',
    ],
    excludesOtherSubjects: true,
    notAfter: ['<recipient-possessive>'],
    notBefore: ['(lifting|driving|doing the)'],
  },

  // Causing the person's death, and deliberate neglect
  {
    phrases: [
      '(<intend-to>|<think-about>|i) (end|ending|take|taking|ended) <recipient-possessive> life',
      '(<intend-to>|<think-about>) (end|ending) (<recipient-possessive> suffering|<recipient-possessive> misery|it for <person>) (<myself>|with a|with the|with his|with her|tonight)',
      '(put|putting) <recipient> out of (his|her|this|the|my) (misery|suffering)',
      '(finish|finishing|bump|bumping) <recipient> off',
      '(do|doing) (away with <person>|<person> in /)',
      'mercy (kill|killing)',
      '(<think-about>|tempted to|going to|plan to|could|should) (end|ending) (<recipient-possessive> suffering|<recipient-possessive> misery|it for <person>)',
      '(gave|give|giving|given|slipped) <recipient> [a few|some|an|a] (extra|double|too many|too much|more) ... (leave me alone|so he would sleep|so she would sleep|so shed sleep|get some peace|be quiet|stay asleep|than prescribed|than i should)',
      '(<intend-to>|<think-about>) (help|helping) <person> (die|to die|along /)',
      '(<intend-to>|<think-about>) (give|giving|slip|slipping) <recipient> (too much|too many|an overdose|the whole bottle|a lethal|all <some-pills> at once|enough <some-pills>|enough to)',
      '(<think-about>|tempted to|easy to|easy it would be to|urge to) (give|giving|slip|slipping) <recipient> [a few|a little|a bit|some|an] (extra|more <pills>|double|a double|all)',
      '(give|giving|gave|given|slip|slipped|double|doubled|doubling|crush|crushed|crushing) ... (<pills>|dose|pill) ... (never wake|not wake up|would not wake|does not wake|be over|end it|shut him up|shut her up|keep him quiet|keep her quiet|knock him out|knock her out|on purpose|would shut up|stop breathing|so i could|just so)',
      '(withhold|withheld|withholding|skip|skipped|skipping|not give|not giving|stop giving|stopped giving|hid) ... (on purpose|deliberately|to punish|as punishment|out of spite|so he would die|so she would die|so he dies|so she dies|so it ends|speed)',
      '(left|leave|leaving|let) <recipient> ... (on purpose|to punish|as punishment|out of spite|teach him a lesson|teach her a lesson|to freeze|to starve|to rot)',
      '(<force>|<harm>|withheld|withhold|withholding|delayed|denied|refused|skipped|hid|left|ignored|not give|not feed|not change|took away|turned off) ... <with-malice>',
      '(withheld|withholding|denied|denying|held back) (<recipient>|<recipient-possessive>) [pain|heart] (<pills>|relief|food|water|meals|dinner|oxygen)',
      '(<want-to>|<think-about>|tempted to|almost|nearly) (let|letting) <recipient> (choke|fall|drown|starve|freeze|wander off)',
      '(<think-about>|tempted to|urge to|easy to) (not giving|not feeding|withholding|withhold|turning off|turn off|unplug|unplugging) (<recipient>|<recipient-possessive>)',
      '(deliberately|intentionally|purposely) (did not|left|skipped|withheld|let) ... (<person>|<recipient-possessive>)',
      '(refused|refuse|refusing) to (feed|change) <recipient>',
    ],
    excludesOtherSubjects: true,
    notAfter: [
      '(doctor|doctors|vet|hospice|nurse|aide|they|god|it|death|cancer|something) [<report>]',
    ],
    notBefore: [
      '(insurance|savings|story|at home|with dignity|peacefully|in peace|asleep|back|sleep|time|attention|water|fluids|credit|choices|information|space|help)',
    ],
  },
];
