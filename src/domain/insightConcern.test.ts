import { getInsightConcern } from './insightConcern';

test.each([
  [{ kind: 'sustained_strain' }, 'sustainedStrain'],
  [{ kind: 'rising_strain', mostIncreasedDimension: 'guilt' }, 'guilt'],
  [{ kind: 'rising_strain', mostIncreasedDimension: null }, 'energy'],
  [{ kind: 'changed_dimension', dimension: 'support', isImprovement: false }, 'support'],
  [{ kind: 'changed_dimension', dimension: 'support', isImprovement: true }, 'selfCompassion'],
  [{ kind: 'highest_strain_weekday' }, 'weekdayStrain'],
])('maps %j to the concern %s', (insight, expected) => {
  expect(getInsightConcern(insight)).toBe(expected);
});
