import { ASSESSMENT_ITEM_COUNT, UNANSWERED, type Assessment } from '@/domain/assessment';
import { addDays, type LocalDate } from '@/domain/localDate';
import type { ProfileFields } from '@/domain/profile';
import { buildAssessmentDraft, buildScoredAssessment } from '../assessmentBuilders';
import { seedOnboardedUser, seedRecords, type Scenario } from './seed';

const OTHER_INSTRUMENT = { instrumentId: 'other-instrument' };

/** `buildAssessments` receives a function that returns the date `dayCount` days ago. */
export function createAssessmentScenario(
  buildAssessments: (getPastDate: (dayCount: number) => LocalDate) => Assessment[],
  profileFields: Partial<ProfileFields> = {},
): Scenario {
  return async (context) => {
    const assessments = buildAssessments((dayCount) =>
      addDays(context.currentLocalDate, -dayCount),
    );
    await seedOnboardedUser(context, profileFields);
    await seedRecords(context, { assessments });
  };
}

/** Every answer is 3, except that the items at `unansweredIndexes` have none. */
export function createSkippedItemScenario(unansweredIndexes: number[]): Scenario {
  const answers = Array.from({ length: ASSESSMENT_ITEM_COUNT }, (_, itemIndex) =>
    unansweredIndexes.includes(itemIndex) ? UNANSWERED : 3,
  );
  return createAssessmentScenario((getPastDate) => [
    buildAssessmentDraft(getPastDate(1), 0, { answers }),
  ]);
}

export const ASSESSMENT_SCENARIOS: Record<string, Scenario> = {
  'assessment-draft': createAssessmentScenario((getPastDate) => [
    buildAssessmentDraft(getPastDate(1), 11),
  ]),
  'assessment-longest-statement': createAssessmentScenario((getPastDate) => [
    buildAssessmentDraft(getPastDate(1), 24),
  ]),
  'assessment-stale-draft': createAssessmentScenario((getPastDate) => [
    buildAssessmentDraft(getPastDate(9), 11),
  ]),
  'assessment-incompatible-draft': createAssessmentScenario((getPastDate) => [
    buildAssessmentDraft(getPastDate(1), 11, OTHER_INSTRUMENT),
  ]),
  'assessment-skipped-item': createSkippedItemScenario([11]),
  'assessment-history': createAssessmentScenario((getPastDate) => [
    buildScoredAssessment(getPastDate(140), { cs: 45, bo: 20, sts: 17 }),
    buildScoredAssessment(getPastDate(108), { cs: 41, bo: 26, sts: 24 }),
    buildScoredAssessment(getPastDate(77), { cs: 36, bo: 31, sts: 28 }),
    buildScoredAssessment(getPastDate(46), { cs: 43, bo: 29, sts: 25 }),
    buildScoredAssessment(getPastDate(16), { cs: 43, bo: 34, sts: 21 }),
  ]),
  'assessment-retake': createAssessmentScenario((getPastDate) => [
    buildScoredAssessment(getPastDate(90), { cs: 46, bo: 16, sts: 14 }, OTHER_INSTRUMENT),
    buildScoredAssessment(getPastDate(34), { cs: 10, bo: 50, sts: 44 }),
  ]),
};
