import type { GuiltType } from '@/domain/thoughtRecord';

const SUGGESTIONS: Record<GuiltType, string[]> = {
  rest: ['Guilty', 'Anxious', 'Exhausted', 'Sad', 'Ashamed', 'Restless', 'Torn', 'Relieved'],
  patient: [
    'Guilty',
    'Ashamed',
    'Regretful',
    'Frustrated',
    'Exhausted',
    'Sad',
    'Helpless',
    'Angry',
  ],
  resentment: ['Guilty', 'Angry', 'Lonely', 'Trapped', 'Envious', 'Ashamed', 'Grieving', 'Unseen'],
  facility: ['Guilty', 'Sad', 'Afraid', 'Torn', 'Lonely', 'Anxious', 'Judged', 'Relieved'],
  end_wish: ['Guilty', 'Ashamed', 'Grieving', 'Exhausted', 'Trapped', 'Afraid', 'Lonely', 'Numb'],
};

const AFTER_CARING_SUGGESTIONS = [
  'Guilty',
  'Grieving',
  'Relieved',
  'Regretful',
  'Sad',
  'Ashamed',
  'Angry',
  'Lonely',
  'Numb',
];

export function getSuggestedEmotions(guiltType: GuiltType, hasCaringEnded: boolean): string[] {
  return hasCaringEnded ? AFTER_CARING_SUGGESTIONS : SUGGESTIONS[guiltType];
}
