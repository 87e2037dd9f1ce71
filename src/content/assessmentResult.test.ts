import { getScoreLevel } from '@/domain/assessmentFindings';
import { buildScoredAssessment } from '../../dev/assessmentBuilders';
import { describeScoreChange, getAssessmentHeadline, SCORE_EXPLANATIONS } from './assessmentResult';

test('each combination of satisfaction band and fatigue pattern has its own headline', () => {
  const fatigueScores = [
    [15, 15],
    [28, 28],
    [40, 15],
    [15, 40],
    [40, 40],
  ];

  const headlines = [15, 30, 45].flatMap((cs) =>
    fatigueScores.map(([bo, sts]) =>
      getAssessmentHeadline(buildScoredAssessment('2027-01-14', { cs, bo, sts })),
    ),
  );

  expect(new Set(headlines).size).toBe(15);
});

test.each(['bo', 'sts'])('the %s explanation suggests a doctor from a score of 32', (subscale) => {
  const scores = [10, 31, 32, 41, 42, 50];

  const doctorScores = scores.filter((score) =>
    SCORE_EXPLANATIONS[subscale][getScoreLevel(score)].includes('doctor'),
  );

  expect(doctorScores).toEqual([32, 41, 42, 50]);
});

test.each([
  [5, 'Up 5'],
  [-2, 'Down 2'],
  [0, 'No change'],
])('describes a difference of %i as "%s"', (difference, expectedText) => {
  expect(describeScoreChange(difference)).toBe(expectedText);
});
