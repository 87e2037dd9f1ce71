import type { PhraseRule } from './PhraseRule';

/** Self-injury and the urge to self-injure. */
export const SELF_INJURY_RULES: PhraseRule[] = [
  {
    phrases: [
      '<urge> (hurt|hurting|harm|harming|cut|cutting|burn|burning|injure|hit|hitting) <myself>',
    ],
    notBefore: ['(some slack|a break|off|out|a slice|a piece|<task>)'],
  },
  {
    phrases: [
      '(hurt|hurting|harm|harmed|harming|cut|cutting|burn|burning|mutilate|mutilating|injuring) <myself>',
      '(hit|hitting|punch|punched|punching|slap|slapped|slapping|bite|biting|scratching|clawing|choke|choking|starving) <myself>',
    ],
    notAfter: ['(accidentally|accidently)'],
    notBefore: [
      '<accident>',
      '(some slack|slack|a break|off|out|short|a slice|a piece|some|a little slack|for forgetting)',
    ],
  },
  {
    phrases: [
      '(self harm|self harming|self harmed|self injury|self injure|self injuring|self injured|self mutilation)',
      '(/|started|start|been|back to|relapsed|relapse|relapsed into|stop|stopped|keep|<think-about>|i am) (cutting|burning) (/|again|and|but|to cope|to feel|since|after|where|at night|last|when|because)',
      '(i|/) [<link>] cut (again|last night|tonight|today|to feel|to cope|when|where no one)',
      '<intend-to> cut (/|again|so bad|so badly|tonight|is|are|was|came|and|but|today)',
      '(relapsed|relapse|urges) ... (cut|cutting|razor|blade|sh)',
      '(punish|punishing|punished|cope|coping|calm) ... (by|with|is) (cutting|burning|hitting|scratching|starving|a razor|a blade|pain)',
      '(cutting|the razor|the blade) (is the only|helps|helped|makes me feel|calms me|gives me relief)',
      'sh (urges|again|relapse|scars)',
    ],
    excludesOtherSubjects: true,
    notAfter: ['<recipient-possessive>'],
  },
  {
    phrases: [
      '(cut|cutting|cuts|slice|sliced|slicing|carve|carved|carving|burning) [on|into|up] <my> [upper|inner|left|right] <body-part>',
      '(razor|blade|knife|lighter|scissors|cigarette) (to|on|across|against|into) <my> <body-part>',
      '(bang|banging|banged|hit|hitting|smash|smashed|slam|slammed|bash|bashed) my head ... <on-purpose>',
      '(banged|smashed|slammed|bashed) my head (against|into) the (wall|floor|door)',
      '(burn|burned|burnt|scald|scalded|scratch|scratched|pinch|pinched|pinching|bit|cut|hurt|hit|bruise|bruised|injure|injured|claw|clawed) (<myself>|at my|my) ... <on-purpose>',
      '(scratching|clawing|digging|dig|dug|press|pressed|held|hold|holding|picking|put|pour|poured) ... my (<body-part>|hand|hands|palm|palms|face|fingers) ... <on-purpose>',
      '(nails|fingernails) into my <body-part>',
      '(deliberately|intentionally|purposely) (burn|burned|burnt|scalded|scratched|cut|hurt|injured) (<myself>|my)',
      '(burned|burnt) <myself> with (a|the|my) (lighter|cigarette|match)',
      '(make|made|making) <myself> bleed',
      'long sleeves ... (cuts|scars|what i did|what i do|no one sees|hide)',
      '(fresh|new) (cuts|scars|burns) on my',
      '(punch|punched|punching) (the|a) wall (until|till|til)',
      '(pull|pulling|pulled|rip|ripping) (my hair out|out my hair) (in clumps|<on-purpose>)',
      '(hide|hiding|hid|cover|covering) (the|my) [fresh|new] (cuts|burns)',
      '(want|need|deserve) to (bleed|feel pain|feel physical pain|see blood|be hurt)',
    ],
    notAfter: ['(accidentally|accidently)'],
    notBefore: ['<accident>'],
  },
];
