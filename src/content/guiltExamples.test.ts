import { detectCrisisLanguage } from '@/domain/crisisLanguage';
import { RECIPIENT_TYPES } from '@/domain/profile';
import { GUILT_TYPES } from '@/domain/thoughtRecord';
import { getGuiltExample } from './guiltExamples';

const AFTER_CARING_PROFILE = { recipientType: 'parent', hasCaringEnded: true } as const;
const PROFILES = [
  ...RECIPIENT_TYPES.map((recipientType) => ({ recipientType, hasCaringEnded: false })),
  AFTER_CARING_PROFILE,
];

describe.each(GUILT_TYPES)('%s examples', (guiltType) => {
  test('contain no crisis language, so an answer modeled on one is not interrupted', () => {
    const texts = PROFILES.flatMap((profile) => Object.values(getGuiltExample(guiltType, profile)));

    expect(texts.filter((text) => detectCrisisLanguage(text))).toEqual([]);
  });

  test.each([{ recipientType: null, hasCaringEnded: false }, AFTER_CARING_PROFILE])(
    'name no relationship for the profile %j',
    (profile) => {
      const text = Object.values(getGuiltExample(guiltType, profile)).join(' ');

      expect(text).not.toMatch(/\b(mom|dad|wife|husband|son|daughter|he|she|him|her)\b/i);
    },
  );
});
