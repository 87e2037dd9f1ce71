import { describeDimensionRanking, describeInsight, describePendingKinds } from './insightText';

const SUSTAINED_INSIGHT = { kind: 'sustained_strain', averageStrain: 72, checkInCount: 9 };

test.each([
  [1, 'Mondays tend to be heavier'],
  [7, 'Sundays tend to be heavier'],
])('names ISO weekday %i', (weekday, expected) => {
  expect(describeInsight({ kind: 'highest_strain_weekday', weekday }, false).title).toBe(expected);
});

test.each([
  [false, true],
  [true, false],
])('with hasCaringEnded %s, the mention of respite is %s', (hasCaringEnded, expected) => {
  const { evidence } = describeInsight(SUSTAINED_INSIGHT, hasCaringEnded);

  expect(evidence.includes('respite')).toBe(expected);
});

test('names no dimension when the increases are tied', () => {
  const insight = {
    kind: 'rising_strain',
    baselineMean: 36,
    strainIncrease: 18,
    mostIncreasedDimension: null,
  };

  expect(describeInsight(insight, false).evidence).toBe('About 18 points above your usual 36.');
});

test('lists tied dimensions', () => {
  const description = {
    checkInCount: 3,
    mostStrainedDimensions: ['energy', 'guilt', 'support'],
    leastStrainedDimensions: ['selfCompassion'],
  };

  expect(describeDimensionRanking(description)).toEqual({
    title: 'Low energy, guilt and lack of support weighed most',
    evidence: "That's from your last 3 check-ins. Self-criticism weighed least.",
  });
});

test('ranks no dimension when all five are equal', () => {
  const description = { checkInCount: 1, mostStrainedDimensions: [], leastStrainedDimensions: [] };

  expect(describeDimensionRanking(description).title).toBe('No one thing stands out');
});

test('describes no pending insight when every rule has enough check-ins', () => {
  expect(describePendingKinds([])).toBeNull();
});
