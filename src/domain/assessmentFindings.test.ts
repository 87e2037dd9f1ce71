import { buildScoredAssessment } from '../../dev/assessmentBuilders';
import {
  getFatiguePattern,
  getScoreLevel,
  isRetakeDue,
  listAssessmentConcerns,
} from './assessmentFindings';

function buildScores(cs, bo, sts) {
  return buildScoredAssessment('2027-01-14', { cs, bo, sts });
}

test.each([
  [22, 'low'],
  [23, 'lowerModerate'],
  [31, 'lowerModerate'],
  [32, 'upperModerate'],
  [41, 'upperModerate'],
  [42, 'high'],
])('the level of score %i is %s', (score, expectedLevel) => {
  expect(getScoreLevel(score)).toBe(expectedLevel);
});

test.each([
  [22, 22, 'low'],
  [23, 22, 'moderate'],
  [22, 23, 'moderate'],
  [31, 31, 'moderate'],
  [32, 31, 'burnout'],
  [31, 32, 'traumaticStress'],
  [32, 32, 'combined'],
])('burnout %i and stress %i give the pattern %s', (bo, sts, expectedPattern) => {
  expect(getFatiguePattern(buildScores(30, bo, sts))).toBe(expectedPattern);
});

test.each([
  [32, 22, 22, ['energy']],
  [31, 22, 22, ['lowSatisfaction', 'energy']],
  [45, 23, 22, ['burnout', 'energy']],
  [45, 23, 31, ['traumaticStress', 'burnout', 'energy']],
  [45, 10, 32, ['sustainedStrain', 'traumaticStress', 'energy']],
  [12, 44, 25, ['sustainedStrain', 'lowSatisfaction', 'burnout', 'traumaticStress', 'energy']],
])('scores %i, %i and %i give the concerns %j', (cs, bo, sts, expectedConcerns) => {
  expect(listAssessmentConcerns(buildScores(cs, bo, sts))).toEqual(expectedConcerns);
});

test.each([
  ['2026-12-31', false],
  ['2027-01-30', false],
  ['2027-01-31', true],
])('on %s, isRetakeDue is %s for an assessment of 1 January', (currentLocalDate, isDue) => {
  expect(isRetakeDue('2027-01-01', currentLocalDate)).toBe(isDue);
});
