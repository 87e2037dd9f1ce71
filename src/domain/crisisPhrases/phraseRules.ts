import { BURDEN_RULES } from './burden';
import { FAREWELL_RULES } from './farewell';
import { FATAL_EVENT_RULES } from './fatalEvents';
import { HOPELESSNESS_RULES } from './hopelessness';
import { METHOD_RULES } from './methods';
import { PASSIVE_WISH_RULES } from './passiveWish';
import type { PhraseRule } from './PhraseRule';
import { PREPARATION_RULES } from './preparation';
import { RECIPIENT_HARM_RULES } from './recipientHarm';
import { RECIPIENT_NEGLECT_RULES } from './recipientNeglect';
import { SELF_HARM_INTENT_RULES } from './selfHarmIntent';
import { SELF_INJURY_RULES } from './selfInjury';

export const PHRASE_RULES: Record<'self_harm' | 'recipient_harm', PhraseRule[]> = {
  self_harm: [
    ...SELF_HARM_INTENT_RULES,
    ...METHOD_RULES,
    ...PREPARATION_RULES,
    ...FAREWELL_RULES,
    ...SELF_INJURY_RULES,
    ...PASSIVE_WISH_RULES,
    ...FATAL_EVENT_RULES,
    ...HOPELESSNESS_RULES,
    ...BURDEN_RULES,
  ],
  recipient_harm: [...RECIPIENT_HARM_RULES, ...RECIPIENT_NEGLECT_RULES],
};
