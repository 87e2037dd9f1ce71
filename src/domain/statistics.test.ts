import { calculatePooledT, calculateSampleSd, findMaxima } from './statistics';

test('calculateSampleSd divides by n - 1', () => {
  expect(calculateSampleSd([1, 3, 5])).toBe(2);
});

test('calculatePooledT pools the variances of samples of different sizes', () => {
  // The pooled variance is (2 + 20) / 4, so t = 7 / sqrt(5.5 * (1/2 + 1/4)).
  expect(calculatePooledT([10, 12], [1, 3, 5, 7])).toBeCloseTo(3.4466, 4);
});

test('findMaxima returns every tied element in order', () => {
  expect(findMaxima(['bb', 'a', 'cc'], (text) => text.length)).toEqual(['bb', 'cc']);
});
