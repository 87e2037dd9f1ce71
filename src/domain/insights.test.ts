import { buildCheckIn } from '../../dev/builders';
import { buildCheckInSeries } from '../../test/buildCheckInSeries';
import {
  detectRisingStrain,
  detectSustainedStrain,
  findChangedDimension,
  findHighestStrainWeekday,
} from './insights';
import { addDays, getWeekday } from './localDate';

const MONDAY = '2027-06-14';
const SUNDAY = '2027-06-20';
const NEUTRAL_ANSWERS = { energy: 3, guilt: 3, support: 3, selfCompassion: 3, sittingWeight: 3 };

function buildSeries(dayOffsets, strain) {
  return buildCheckInSeries(MONDAY, dayOffsets, { strain });
}

function buildAnswerSeries(dayOffsets, answers) {
  return buildCheckInSeries(MONDAY, dayOffsets, { ...NEUTRAL_ANSWERS, ...answers });
}

describe('detectRisingStrain', () => {
  test('reports the baseline mean, the weighted increase and the dimension that rose most', () => {
    const checkIns = [
      ...buildAnswerSeries([55, 14], {}),
      ...buildAnswerSeries([13, 0], { support: 1, guilt: 4 }),
    ];

    // 15 * (1 - 0.85 ** 14) = 13.46
    expect(detectRisingStrain(checkIns, MONDAY)).toEqual({
      kind: 'rising_strain',
      baselineMean: 50,
      strainIncrease: 13,
      mostIncreasedDimension: 'support',
    });
  });

  test('names no dimension when the largest increases are tied', () => {
    const checkIns = [...buildSeries([55, 14], 30), ...buildSeries([13, 0], 55)];

    expect(detectRisingStrain(checkIns, MONDAY).mostIncreasedDimension).toBeNull();
  });

  test.each([
    [[23, 14], [4, 0], true],
    [[22, 14], [4, 0], false],
    [[23, 14], [3, 0], false],
    [[55, 46], [13, 9], true],
    [[56, 47], [13, 9], false],
    [[55, 46], [14, 10], false],
    [[55, 46], [3, -1], false],
  ])('with baseline offsets %j and recent offsets %j detects: %s', (baseline, recent, expected) => {
    const checkIns = [...buildSeries(baseline, 20), ...buildSeries(recent, 80)];

    expect(detectRisingStrain(checkIns, MONDAY) !== null).toBe(expected);
  });

  test.each([
    [7, true],
    [6, false],
  ])('requires a weighted increase of 10: %i check-ins at +15 detect: %s', (count, expected) => {
    const checkIns = [...buildSeries([55, 14], 30), ...buildSeries([count - 1, 0], 45)];

    expect(detectRisingStrain(checkIns, MONDAY) !== null).toBe(expected);
  });

  test.each([
    [60, true],
    [55, false],
  ])('requires 0.8 sample SDs: strain %i after 40 ± 21 detects: %s', (strain, expected) => {
    const baseline = [...buildSeries([23, 19], 20), ...buildSeries([18, 14], 60)];
    const checkIns = [...baseline, ...buildSeries([13, 0], strain)];

    expect(detectRisingStrain(checkIns, MONDAY) !== null).toBe(expected);
  });

  test('returns null when strain rose and then returned to the baseline', () => {
    const recent = [...buildSeries([13, 7], 60), ...buildSeries([6, 0], 30)];

    expect(detectRisingStrain([...buildSeries([55, 14], 30), ...recent], MONDAY)).toBeNull();
  });
});

describe('detectSustainedStrain', () => {
  test('reports 7 check-ins with a mean of exactly 65', () => {
    const checkIns = [...buildSeries([13, 13], 35), ...buildSeries([5, 0], 70)];

    expect(detectSustainedStrain(checkIns, MONDAY)).toEqual({
      kind: 'sustained_strain',
      averageStrain: 65,
      checkInCount: 7,
      redDayCount: 6,
    });
  });

  test('returns null when the mean is below 65', () => {
    const checkIns = [...buildSeries([6, 6], 60), ...buildSeries([5, 0], 65)];

    expect(detectSustainedStrain(checkIns, MONDAY)).toBeNull();
  });

  test.each([[[14, 8]], [[5, -1]]])('counts only 6 check-ins at offsets %j', (dayOffsets) => {
    expect(detectSustainedStrain(buildSeries(dayOffsets, 90), MONDAY)).toBeNull();
  });
});

describe('findHighestStrainWeekday', () => {
  /** Strain 40, except on the ISO weekdays in `strainByWeekday`. */
  function buildWeeks(dayOffsets, strainByWeekday) {
    return buildSeries(dayOffsets, 40).map(({ localDate }) =>
      buildCheckIn(localDate, { strain: strainByWeekday[getWeekday(localDate)] ?? 40 }),
    );
  }

  test('reports a weekday that is exactly 10 above the others', () => {
    expect(findHighestStrainWeekday(buildWeeks([55, 0], { 7: 50 }), MONDAY)).toEqual({
      kind: 'highest_strain_weekday',
      weekday: 7,
      weekdayMean: 50,
      otherWeekdaysMean: 40,
      weekdayCheckInCount: 8,
    });
  });

  test('returns null when the difference is below 10', () => {
    expect(findHighestStrainWeekday(buildWeeks([55, 0], { 7: 45 }), MONDAY)).toBeNull();
  });

  test('returns only the strongest of two qualifying weekdays', () => {
    expect(findHighestStrainWeekday(buildWeeks([55, 0], { 2: 75, 5: 80 }), MONDAY).weekday).toBe(5);
  });

  test.each([
    [70, true],
    [65, false],
  ])('requires t >= 2.8: strain %i against 40 ± 25 is found: %s', (strain, expected) => {
    const checkIns = buildWeeks([55, 0], { 1: 15, 2: 15, 3: 15, 4: 65, 5: 65, 6: 65, 7: strain });

    expect(findHighestStrainWeekday(checkIns, MONDAY) !== null).toBe(expected);
  });

  test.each([
    [[54, 0], false],
    [[181, 126], true],
    [[182, 127], false],
  ])('requires a span of 56 dates within offset 181: %j is found: %s', (dayOffsets, expected) => {
    const checkIns = buildWeeks(dayOffsets, { 7: 80 });

    expect(findHighestStrainWeekday(checkIns, MONDAY) !== null).toBe(expected);
  });

  test.each([
    [5, 25, true],
    [4, 25, false],
    [5, 24, false],
  ])('with %i check-ins on the weekday and %i on others finds: %s', (same, others, expected) => {
    const weeks = buildWeeks([69, 0], { 7: 80 });
    const checkIns = [
      ...weeks.filter(({ strain }) => strain === 40).slice(0, others),
      ...weeks.filter(({ strain }) => strain === 80).slice(-same),
    ];

    expect(findHighestStrainWeekday(checkIns, MONDAY) !== null).toBe(expected);
  });

  test('ignores check-ins after the most recent Monday', () => {
    expect(findHighestStrainWeekday(buildWeeks([54, -6], { 7: 80 }), SUNDAY)).toBeNull();
  });
});

describe('findChangedDimension', () => {
  const baseline = buildAnswerSeries([55, 28], {});

  test.each([
    ['energy', 2, false],
    ['energy', 4, true],
    ['guilt', 4, false],
    ['guilt', 2, true],
  ])('reports %s changing from 3 to %i with isImprovement %s', (dimension, rating, expected) => {
    const checkIns = [...baseline, ...buildAnswerSeries([27, 0], { [dimension]: rating })];

    expect(findChangedDimension(checkIns, MONDAY)).toEqual({
      kind: 'changed_dimension',
      dimension,
      isImprovement: expected,
      baselineMeanRating: 3,
      recentMeanRating: rating,
    });
  });

  test.each([
    [21, true],
    [20, false],
  ])('requires a change of 0.75: %i of 28 answers changed is found: %s', (count, expected) => {
    const checkIns = [
      ...baseline,
      ...buildAnswerSeries([27, count], {}),
      ...buildAnswerSeries([count - 1, 0], { guilt: 4 }),
    ];

    expect(findChangedDimension(checkIns, MONDAY) !== null).toBe(expected);
  });

  test.each([
    [{ guilt: 5, energy: 2, support: 2, selfCompassion: 2, sittingWeight: 4 }, 'guilt'],
    [{ guilt: 4, energy: 2, support: 2 }, undefined],
    [{ guilt: 2, energy: 4, support: 4 }, undefined],
  ])('requires 0.75 beyond the other four: answers %j give %s', (answers, expected) => {
    const checkIns = [...baseline, ...buildAnswerSeries([27, 0], answers)];

    expect(findChangedDimension(checkIns, MONDAY)?.dimension).toBe(expected);
  });

  test.each([
    [[55, 42], [27, 14], true],
    [[56, 43], [27, 14], false],
    [[55, 42], [28, 15], false],
  ])('requires 14 check-ins each: offsets %j and %j find: %s', (earlier, recent, expected) => {
    const checkIns = [
      ...buildAnswerSeries(earlier, {}),
      ...buildAnswerSeries(recent, { guilt: 5 }),
    ];

    expect(findChangedDimension(checkIns, MONDAY) !== null).toBe(expected);
  });

  test.each([
    [SUNDAY, false],
    [addDays(SUNDAY, 1), true],
  ])('is evaluated as of the most recent Monday: on %s finds: %s', (localDate, expected) => {
    const checkIns = [...baseline, ...buildAnswerSeries([12, -6], { guilt: 5 })];

    expect(findChangedDimension(checkIns, localDate) !== null).toBe(expected);
  });
});
