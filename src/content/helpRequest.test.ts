import { detectCrisisLanguage } from '@/domain/crisisLanguage';
import { RECIPIENT_TYPES } from '@/domain/profile';
import { getHelpRequests } from './helpRequest';

function getMessages(recipientType, hasCaringEnded = false) {
  return getHelpRequests({ recipientType, hasCaringEnded }).map(({ message }) => message);
}

const ALL_MESSAGES = [
  ...RECIPIENT_TYPES.flatMap((recipientType) => getMessages(recipientType)),
  ...getMessages('parent', true),
];

test('each recipient type, and the end of caring, has its own messages', () => {
  expect(new Set(ALL_MESSAGES).size).toBe(ALL_MESSAGES.length);
});

test('a profile without a recipient type gets the neutral messages', () => {
  expect(getMessages(null)).toEqual(getMessages('other'));
});

test('every message asks exactly one question', () => {
  expect(ALL_MESSAGES.filter((message) => message.match(/\?/g)?.length !== 1)).toEqual([]);
});

test('no message assumes the gender of the person cared for', () => {
  const genderedWords = /\b(he|she|him|her|his|mom|dad|wife|husband|son|daughter)\b/i;

  expect(ALL_MESSAGES.filter((message) => genderedWords.test(message))).toEqual([]);
});

test('no message contains crisis language, which a small edit would then report', () => {
  expect(ALL_MESSAGES.filter(detectCrisisLanguage)).toEqual([]);
});
