import type { StrainBand } from '@/domain/checkIn';
import type { ThoughtRecord } from '@/domain/thoughtRecord';

export const NOTES_BY_BAND: Record<StrainBand, string[]> = {
  green: [
    'Dad laughed at the old photos. I want to remember that.',
    'Slept six hours in a row.',
    'Maria stayed for the afternoon and I walked to the lake.',
    'The new aide is kind, and he likes her.',
    'Quiet day. Had my coffee while it was still hot.',
    'We sat on the porch and nobody needed anything.',
  ],
  amber: [
    'Forty minutes on hold with the insurance company, and still no answer.',
    "Neurologist on Thursday. I keep rehearsing what I'll ask.",
    'Canceled lunch with Jo again.',
    'He asked the same question all morning. I mostly kept my voice soft.',
    'Behind at work and behind at home.',
    'My brother said he would call. He did not.',
  ],
  red: [
    'Up three times in the night. I can barely think.',
    "Dad didn't know me for a minute this morning.",
    'Snapped at him over the pills and cried in the car afterward.',
    'The aide canceled, so it was all me again.',
    "He nearly fell in the bathroom. I can't stop replaying it.",
    "Everyone asks how he is. Nobody asks how I am, and I wouldn't know what to say.",
  ],
};

/** Overrides for `buildThoughtRecord`, whose default text is the `resentment` record. */
export const THOUGHT_RECORD_TEXTS: Partial<ThoughtRecord>[] = [
  { guiltType: 'resentment' },
  {
    guiltType: 'rest',
    situation: 'I took a nap while the aide was here instead of doing the paperwork.',
    automaticThought: "I'm lazy. There is too much to do for me to lie down.",
    evidenceFor: 'The forms are still on the table.',
    evidenceAgainst: "I was up at 2 and at 5. The forms aren't due until next week.",
    balancedThought: 'An hour of sleep is part of how I keep doing this.',
  },
  {
    guiltType: 'rest',
    situation: 'I went to a movie with Jo and enjoyed it.',
    automaticThought: "It's selfish to have fun when he can't.",
    evidenceFor: 'He asked where I was.',
    evidenceAgainst: 'He was safe with Maria. He always told me to see my friends.',
    balancedThought: 'Staying home would not make him well. I can have an evening.',
  },
  {
    guiltType: 'patient',
    situation: 'Dad asked what day it was for the tenth time, and I raised my voice.',
    automaticThought: "I'm cruel to someone who can't help it.",
    evidenceFor: 'He looked startled and went quiet.',
    evidenceAgainst: 'I answered gently nine times. I said sorry and we had tea.',
    balancedThought: 'I ran out of patience for a moment, and then I made it right.',
  },
  {
    guiltType: 'facility',
    situation: 'I toured a memory care home and liked it.',
    automaticThought: "I'm breaking my promise to him.",
    evidenceFor: 'Years ago I said he would always live at home.',
    evidenceAgainst: 'Neither of us knew he would need someone awake all night.',
    balancedThought: 'What I promised was to look after him. More help can be part of that.',
  },
  {
    guiltType: 'end_wish',
    situation: 'In the emergency room again, I caught myself wishing it were over.',
    automaticThought: 'Only a terrible person would think that.',
    evidenceFor: 'I did think it, and for a second I felt relief.',
    evidenceAgainst: 'I held his hand for seven hours. I hate seeing him frightened.',
    balancedThought: 'I want the suffering to end because I love him and I am worn out.',
  },
];
