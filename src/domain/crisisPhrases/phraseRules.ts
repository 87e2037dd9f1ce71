import { DEATH_REFERENCE_RULES } from './deathReferences';
import { HOPELESSNESS_RULES } from './hopelessness';
import { PASSIVE_WISH_RULES } from './passiveWish';
import type { PhraseRule } from './PhraseRule';
import { RECIPIENT_HARM_RULES } from './recipientHarm';
import { SELF_HARM_INTENT_RULES } from './selfHarmIntent';
import { SELF_INJURY_RULES } from './selfInjury';

export const PHRASE_RULES: Record<'self_harm' | 'recipient_harm', PhraseRule[]> = {
  self_harm: [
    ...SELF_HARM_INTENT_RULES,
    ...SELF_INJURY_RULES,
    ...PASSIVE_WISH_RULES,
    ...HOPELESSNESS_RULES,
    ...DEATH_REFERENCE_RULES,
  ],
  recipient_harm: RECIPIENT_HARM_RULES,
};
