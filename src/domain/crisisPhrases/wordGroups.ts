/** The templates that `<name>` stands for. */
export const WORD_GROUPS: Record<string, string[]> = {
  recipient: ['him', 'her', '[my] (mom|mum|dad|mother|father|husband|wife|son|daughter)'],
};
