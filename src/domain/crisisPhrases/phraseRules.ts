import type { PhraseRule } from './PhraseRule';

export const PHRASE_RULES: Record<'self_harm' | 'recipient_harm', PhraseRule[]> = {
  self_harm: [
    {
      phrases: [
        '(kill|killing|unalive|cutting|harm|harming|hurt|hurting) myself',
        '(end|ending|take|taking) my [own] life',
        '(end|ending) it all',
        '(suicide|suicidal|kms)',
        'want to die',
        'wish i (was|were) dead',
        'hope i do not wake up',
        'better off (dead|without me)',
        'no reason to live',
        'do not want to (live|be alive|be here anymore)',
      ],
      notBefore: ['lifting'],
    },
  ],
  recipient_harm: [{ phrases: ['i ... (hit|hurt|shake|slap|smother|kill) <recipient>'] }],
};
