/** Each standard spelling with its space-separated variants, in lowercase without apostrophes. */
export const SPELLING_VARIANTS: Record<string, string> = {
  'i am': 'im',
  'i have': 'ive',
  'i would': 'id',
  'i will': 'ill',
  'they would': 'theyd',
  'do not': 'dont',
  'did not': 'didnt',
  'was not': 'wasnt',
  'want to': 'wanna',
  'going to': 'gonna',
  suicidal: 'suicidel',
};
