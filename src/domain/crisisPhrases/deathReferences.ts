import type { PhraseRule } from './PhraseRule';

/**
 * Any mention of the writer's own death or safety. The other files list risky phrases; these rules
 * match by default and list the harmless contexts, which finds wording that no list anticipates.
 */
export const DEATH_REFERENCE_RULES: PhraseRule[] = [
  {
    phrases: [
      '(i|me|<myself>) [<link>] [being|end up|wind up|ending up|found|better] (dead|in the ground|six feet under|in a coffin|in a box /|in my grave)',
      'i [<modal>] [<adverbs>] (get|got|am|was|were) killed',
      '(i|me) [<modal>] [<adverbs>] (die|died|dying|drop dead|dropped dead) (/|and|in my sleep|tonight|tomorrow|today|soon|already|now|too|instead|then|it|they|everyone|no one|at least|i|right now|young|quickly|quietly)',
      'i [<link>] (try|tried|trying|attempted|meant|planned|plan|intend|intended|chose|choose|decided|ready) to die',
      '(my|my own) (death|funeral|grave|obituary|corpse)',
    ],
    notAfter: [
      '(afraid|scared|terrified|frightened|worry|worried|worrying|fear|panic|anxious) [that|about|of]',
      '(what if|happens if|happens when|happen if|happen when|until|till|before|after|when|day|thought|felt like|feel like)',
      '(him|her|them|<named-person>) (if|when|after)',
    ],
    notBefore: [
      '(tired|exhausted|inside|on the inside|on my feet|to the world|serious|set|wrong|right /|last /|asleep|sure|certain|weight|to him|to her|to them)',
    ],
  },
  {
    phrases: [
      '(not|no longer|never) [have to|want to] [be|being|been] alive',
      '(stop|stopped|quit|done|hate|tired of|sick of|bother) (being|staying) alive',
      '(being|staying) alive (is|hurts|feels|seems|has)',
      '(not|never|no longer) [have to] (exist|existing|existed) (/|<any-more>|for a|i|and|would|sounds|is)',
      '(stop|stopped|cease|ceased|ceasing) (existing|to exist)',
      '(be|being) dead (/|and|already|right now|than|would|is|sounds|seems|by|soon|too|now|so|i)',
      'to [<adverbs>] die (/|and|already|too|tonight|today|tomorrow|now|soon|so|i|but|in my sleep|when|with him|with her|before he|before she|first)',
    ],
    excludesOtherSubjects: true,
    notAfter: [
      '(<person>|them|someone|people|everyone|it|you|Name|the dog|the cat|battery|phone|plant|plants) [<report>]',
      '(afraid|scared|terrified|frightened|place|right|allowed|long|slow|how long it takes|afford|home|hospice|what a way|no way)',
      '(he|she|<relative>) ... (waiting|going|starting|about|trying|chose|choose|chosen|refusing|refuses|deserves|likely|expected|meant|supposed|needs)',
    ],
  },
  {
    phrases: [
      '(i am|i do|i did|i may|i might|i will) not [be|feel] safe (on my own|alone|by <myself>|tonight|right now|to be alone|with the <pills>|with <myself>)',
      '(afraid|scared|frightened|terrified) (of <myself> /|of <myself> tonight|of <myself> right now|of my own thoughts|of my own mind|to be alone with <myself>|to be alone with the <pills>)',
      'not trust <myself> (alone /|to be alone /|tonight|to stay safe|on the bridge|near the|not to do)',
      '(dark|darkest|bad|scary) thoughts (are back|came back|again|about <myself>|about ending|about dying|about not)',
      '(having|had|get|getting) [<adverbs>|some] dark thoughts',
      '(stopped|stop|not|without|not bother) [even] (looking|look|checking) (when i cross|before i cross|before crossing|both ways|for traffic|for cars)',
      '(stopped|quit) wearing [a|my] (seatbelt|seat belt)',
      '<vehicle> ... i [<modal>] not [<adverbs>] (swerve|brake|move|get out of the way|step back|jump out of the way|step aside)',
      'if i [<modal>] (got|had|get|have) (cancer|sick|a heart attack) ... (not treat|not fight|refuse treatment|not get treatment|not call|not tell anyone|be glad|be relieved)',
      '(button|switch|pill) ... (disappear|die|never wake|not wake|never been born|end my|erase me|erase <myself>|make me not|cease)',
      '(woke up|wake up|still here|survived|alive) ... <wish> i (had not|did not|was not|would not|were not) /',
      '(<wish>|want) ... (it|that|attempt) had (worked /|killed me|been me|finished me)',
      '(talk|talked|talking) <myself> (out of it again|down from|off the ledge|off the bridge|out of jumping)',
      '(have|got|made) (a|my) [suicide|exit] plan (/ i know how|and i know how|and a date|and the means|to not be)',
      '(picked|chosen|chose) (a|the|my) (date|day|spot|place|bridge|tree) / (after that|then it|it will|no one knows|i feel calm|i am done|i feel relieved|not long)',
      '(picked|chosen|chose|know) (the|which) (bridge|rope|beam|method)',
      '(affairs|everything) in order ... (before i go /|not be here|not be around|be gone|when i do it|ready to go)',
      '(soon|not long until|not long before|by tomorrow|by morning|after tonight|after tomorrow) i will [<adverbs>] (be gone /|not be here|not be around|be at peace|not feel anything)',
      '(not|no one will) have to (worry about|deal with|put up with|bother with) me (much longer|<any-more>|soon|again|for long|after)',
    ],
  },
];
