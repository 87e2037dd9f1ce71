import { findStrongestEmotion } from './thoughtRecord';
import {
  addEmotion,
  applyInputChanges,
  EMPTY_INPUT,
  isInputEmpty,
  listTexts,
} from './thoughtRecordInput';

const GUILTY = { name: 'Guilty', intensity: 80 };
const SAD = { name: 'Sad', intensity: 60 };

test.each([
  ['a blank name', [GUILTY], ' '],
  ['a duplicate in another case', [GUILTY], ' guilty'],
  ['a sixth emotion', ['a', 'b', 'c', 'd', 'e'].map((name) => ({ name, intensity: null })), 'f'],
])('addEmotion ignores %s', (_case, emotions, name) => {
  expect(addEmotion(emotions, name)).toEqual(emotions);
});

test.each([
  ['the highest intensity', [SAD, GUILTY], 'Guilty'],
  ['the first of a tie', [{ ...SAD, intensity: 80 }, GUILTY], 'Sad'],
  [
    '0 over unrated',
    [
      { ...SAD, intensity: null },
      { ...GUILTY, intensity: 0 },
    ],
    'Guilty',
  ],
])('findStrongestEmotion selects %s', (_case, emotions, expectedName) => {
  expect(findStrongestEmotion(emotions).name).toBe(expectedName);
});

test.each([
  ['clears outcomeIntensity when another emotion becomes the strongest', 90, null],
  ['keeps outcomeIntensity while the strongest emotion is the same', 70, 40],
])('applyInputChanges %s', (_case, intensity, expectedIntensity) => {
  const input = { ...EMPTY_INPUT, emotions: [GUILTY, SAD], outcomeIntensity: 40 };

  const nextInput = applyInputChanges(input, { emotions: [GUILTY, { ...SAD, intensity }] });

  expect(nextInput.outcomeIntensity).toBe(expectedIntensity);
});

test.each([
  ...Object.keys(EMPTY_INPUT)
    .filter((key) => EMPTY_INPUT[key] === '')
    .map((key) => ({ [key]: 'text' })),
  { emotions: [{ name: 'text', intensity: null }] },
])('listTexts, which the crisis scan reads, includes %j', (fields) => {
  expect(listTexts({ ...EMPTY_INPUT, ...fields })).toContain('text');
});

test('a rating of 0 is content', () => {
  expect(isInputEmpty({ ...EMPTY_INPUT, beliefBefore: 0 })).toBe(false);
});
