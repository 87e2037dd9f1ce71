import { getPaperSize } from './paperSize';

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['GB', 'a4'],
  [null, 'a4'],
])('getPaperSize(%s) returns %s', (regionCode, expected) => {
  expect(getPaperSize(regionCode)).toBe(expected);
});
