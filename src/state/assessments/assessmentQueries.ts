import { selectCompletedAssessmentsInRange } from '@/database/assessmentRepository';
import type { CompletedAssessment } from '@/domain/assessment';
import type { DateRange } from '@/domain/localDate';
import type { DatabaseQuery } from '../queries';

export function createAssessmentRangeQuery(range: DateRange): DatabaseQuery<CompletedAssessment[]> {
  return {
    key: ['assessments', 'range', range],
    read: (executor) => selectCompletedAssessmentsInRange(executor, range),
  };
}
