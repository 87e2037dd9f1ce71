import { limitInsertion } from './limitInsertion';

test.each([
  ['keeps text within the limit', 'abc', 'abcd', 'abcd'],
  ['drops a character typed at the end of a full field', 'abcde', 'abcdef', 'abcde'],
  ['drops a character typed in the middle of a full field', 'abcde', 'abXcde', 'abcde'],
  ['shortens a paste and keeps the text after it', 'abc', 'aWXYZbc', 'aWXbc'],
  ['counts an emoji as one character', '', '🙂🙂🙂🙂🙂🙂', '🙂🙂🙂🙂🙂'],
])('%s', (_title, previousText, nextText, expectedText) => {
  expect(limitInsertion(previousText, nextText, 5)).toBe(expectedText);
});
