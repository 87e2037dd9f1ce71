import * as fc from 'fast-check';
import { buildCheckIn } from '../../dev/builders';
import { addDays } from './localDate';
import { evaluateRestRule } from './restRule';

const CURRENT_DATE = '2027-06-15';

function buildAtOffset(dayOffset, strain) {
  return buildCheckIn(addDays(CURRENT_DATE, -dayOffset), { strain });
}

/** Consecutive check-ins, oldest first, that end on the day before `CURRENT_DATE`. */
function buildPreviousCheckIns(strains) {
  return strains.map((strain, index) => buildAtOffset(strains.length - index, strain));
}

test('returns single_day when energy is 2 and strain is 65', () => {
  expect(evaluateRestRule(buildAtOffset(0, 65), [])).toBe('single_day');
});

test('returns null when energy is 2 and strain is 60', () => {
  expect(evaluateRestRule(buildAtOffset(0, 60), [])).toBeNull();
});

test('returns null when strain is red and energy is 3', () => {
  expect(evaluateRestRule(buildCheckIn(CURRENT_DATE, { strain: 100, energy: 3 }), [])).toBeNull();
});

test('returns streak when 3 of the last 4 check-ins are red', () => {
  expect(evaluateRestRule(buildAtOffset(0, 50), buildPreviousCheckIns([70, 70, 70]))).toBe(
    'streak',
  );
});

test('returns streak when only 3 check-ins exist and all are red', () => {
  const checkIn = buildCheckIn(CURRENT_DATE, { strain: 100, energy: 3 });

  expect(evaluateRestRule(checkIn, buildPreviousCheckIns([70, 70]))).toBe('streak');
});

test('returns null when the third red check-in is fifth from last', () => {
  expect(
    evaluateRestRule(buildAtOffset(0, 50), buildPreviousCheckIns([70, 70, 70, 50])),
  ).toBeNull();
});

test.each([
  [13, 'streak'],
  [14, null],
])('with the oldest red check-in at day offset %i returns %s', (dayOffset, expectedReason) => {
  const otherCheckIns = [dayOffset, 2, 1].map((offset) => buildAtOffset(offset, 70));

  expect(evaluateRestRule(buildAtOffset(0, 50), otherCheckIns)).toBe(expectedReason);
});

test('returns null for a green check-in in June after 3 red ones in March', () => {
  const marchCheckIns = ['2027-03-01', '2027-03-02', '2027-03-03'].map((localDate) =>
    buildCheckIn(localDate, { strain: 80 }),
  );

  expect(evaluateRestRule(buildAtOffset(0, 20), marchCheckIns)).toBeNull();
});

test('returns trend when strain is exactly 20 above the baseline mean', () => {
  const baseline = buildPreviousCheckIns([55, 5, 55, 0, 55, 35, 5]);

  expect(evaluateRestRule(buildAtOffset(0, 50), baseline)).toBe('trend');
});

test('returns null when strain is less than 20 above the baseline mean', () => {
  const baseline = buildPreviousCheckIns([55, 5, 55, 5, 55, 35, 5]);

  expect(evaluateRestRule(buildAtOffset(0, 50), baseline)).toBeNull();
});

test.each([
  [30, 'trend'],
  [31, null],
])(
  'with the seventh baseline check-in at day offset %i returns %s',
  (dayOffset, expectedReason) => {
    const baseline = [dayOffset, 6, 5, 4, 3, 2, 1].map((offset) => buildAtOffset(offset, 10));

    expect(evaluateRestRule(buildAtOffset(0, 50), baseline)).toBe(expectedReason);
  },
);

test('prefers single_day to streak', () => {
  expect(evaluateRestRule(buildAtOffset(0, 100), buildPreviousCheckIns([70, 70, 70]))).toBe(
    'single_day',
  );
});

test('prefers streak to trend', () => {
  const baseline = buildPreviousCheckIns([0, 0, 0, 0, 65, 65, 65]);

  expect(evaluateRestRule(buildAtOffset(0, 50), baseline)).toBe('streak');
});

test('ignores check-ins dated on or after the evaluated one', () => {
  const strainArbitrary = fc.integer({ min: 0, max: 20 }).map((termSum) => termSum * 5);
  const strainsArbitrary = fc.array(strainArbitrary, { maxLength: 10 });

  fc.assert(
    fc.property(
      strainArbitrary,
      strainsArbitrary,
      strainsArbitrary,
      (strain, earlierStrains, laterStrains) => {
        const checkIn = buildAtOffset(0, strain);
        const earlier = buildPreviousCheckIns(earlierStrains);
        const later = laterStrains.map((laterStrain, index) => buildAtOffset(-index, laterStrain));

        expect(evaluateRestRule(checkIn, [...earlier, ...later])).toBe(
          evaluateRestRule(checkIn, earlier),
        );
      },
    ),
  );
});
