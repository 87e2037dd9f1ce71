import * as fc from 'fast-check';
import { buildScoredAssessment } from '../../dev/assessmentBuilders';
import { scoreAssessment, SUBSCALES, UNANSWERED } from './assessment';

// The key in item order, written independently of the module's lists. A minus marks a reversed item.
const EXPECTED_KEY = `
  -bo sts cs -bo sts cs sts bo sts bo
  sts cs sts sts -bo cs -bo cs bo cs
  bo cs sts cs sts bo cs sts -bo cs`
  .trim()
  .split(/\s+/);

function buildUniformAnswers(answer) {
  return Array(30).fill(answer);
}

test.each([
  [1, { csScore: 10, boScore: 30, stsScore: 10 }],
  [3, { csScore: 30, boScore: 30, stsScore: 30 }],
  [5, { csScore: 50, boScore: 30, stsScore: 50 }],
])('scores 30 answers of %i as %j', (answer, expectedScores) => {
  expect(scoreAssessment(buildUniformAnswers(answer))).toMatchObject(expectedScores);
});

test.each(EXPECTED_KEY.map((key, itemIndex) => [itemIndex + 1, key]))(
  'raising item %i changes only %s',
  (itemNumber, key) => {
    const answers = buildUniformAnswers(3);
    answers[itemNumber - 1] = 4;

    expect(scoreAssessment(answers)).toMatchObject({
      csScore: 30,
      boScore: 30,
      stsScore: 30,
      [`${key.replace('-', '')}Score`]: key.startsWith('-') ? 29 : 31,
    });
  },
);

test.each([
  [10, 'low'],
  [22, 'low'],
  [23, 'moderate'],
  [41, 'moderate'],
  [42, 'high'],
  [50, 'high'],
])('bands a score of %i as %s in every subscale', (score, band) => {
  const { answers } = buildScoredAssessment('2027-01-14', { cs: score, bo: score, sts: score });

  expect(scoreAssessment(answers)).toMatchObject({ csBand: band, boBand: band, stsBand: band });
});

test('keeps every score between 10 and 50', () => {
  const answersArbitrary = fc.array(fc.integer({ min: 1, max: 5 }), {
    minLength: 30,
    maxLength: 30,
  });

  fc.assert(
    fc.property(answersArbitrary, (answers) => {
      const scores = scoreAssessment(answers);
      for (const subscale of SUBSCALES) {
        expect(scores[`${subscale}Score`]).toBeGreaterThanOrEqual(10);
        expect(scores[`${subscale}Score`]).toBeLessThanOrEqual(50);
      }
    }),
  );
});

test('throws an error that names an unanswered item', () => {
  const answers = buildUniformAnswers(3);
  answers[16] = UNANSWERED;

  expect(() => scoreAssessment(answers)).toThrow('answers has no value for item 17');
});
