import { chooseTool } from './tool';

const FREE_TOOL_CASES = [
  ['energy', 'rest'],
  ['support', 'helpRequest'],
  ['selfCompassion', 'selfCompassion'],
  ['sittingWeight', 'breathing'],
  ['lowSatisfaction', 'selfCompassion'],
  ['burnout', 'helpRequest'],
  ['traumaticStress', 'breathing'],
  ['sustainedStrain', 'report'],
  ['weekdayStrain', 'helpRequest'],
] as const;

describe('chooseTool', () => {
  test.each(FREE_TOOL_CASES)('maps %s to %s with access', (concern, expected) => {
    expect(chooseTool(concern, true)).toBe(expected);
  });

  test.each(FREE_TOOL_CASES)('maps %s to %s without access', (concern, expected) => {
    expect(chooseTool(concern, false)).toBe(expected);
  });

  test('maps guilt to a thought record with access', () => {
    expect(chooseTool('guilt', true)).toBe('thoughtRecord');
  });

  test('maps guilt to the free self-compassion exercise without access', () => {
    expect(chooseTool('guilt', false)).toBe('selfCompassion');
  });
});
