import { getPaperSize } from './paperSize';

test.each([
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['zh-Hant-US', 'letter'],
  ['en-GB', 'a4'],
  ['ca-ES', 'a4'],
  ['en', 'a4'],
])('getPaperSize(%s) returns %s', (languageTag, expected) => {
  expect(getPaperSize(languageTag)).toBe(expected);
});
