import { detectCrisisLanguage } from '@/domain/crisisLanguage';
import { RECIPIENT_TYPES } from '@/domain/profile';
import { GUILT_TYPES } from '@/domain/thoughtRecord';
import { getGuiltExample } from './guiltExamples';

const PROFILES = [
  ...RECIPIENT_TYPES.map((recipientType) => ({ recipientType, hasCaringEnded: false })),
  { recipientType: null, hasCaringEnded: true },
];

test.each(GUILT_TYPES)('no worked example of %s contains crisis language', (guiltType) => {
  const texts = PROFILES.flatMap((profile) => Object.values(getGuiltExample(guiltType, profile)));

  expect(texts.filter((text) => detectCrisisLanguage(text))).toEqual([]);
});
