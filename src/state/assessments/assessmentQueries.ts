import {
  selectAssessmentDraft,
  selectAssessmentResult,
  selectAssessmentResults,
  selectCompletedAssessmentsInRange,
} from '@/database/assessmentRepository';
import type { AssessmentResult, CompletedAssessment, DraftAssessment } from '@/domain/assessment';
import type { DateRange } from '@/domain/localDate';
import { useDatabaseQuery, type DatabaseQuery } from '../queries';
import { usePagedQuery, type PagedList } from '../usePagedQuery';

export const ASSESSMENT_PAGE_SIZE = 20;

export function createAssessmentRangeQuery(range: DateRange): DatabaseQuery<CompletedAssessment[]> {
  return {
    key: ['assessments', 'range', range],
    read: (executor) => selectCompletedAssessmentsInRange(executor, range),
  };
}

export function useAssessmentDraft(): DraftAssessment | null | undefined {
  return useDatabaseQuery({ key: ['assessments', 'draft'], read: selectAssessmentDraft });
}

export function useAssessmentResult(id: string): AssessmentResult | null | undefined {
  return useDatabaseQuery({
    key: ['assessments', 'result', id],
    read: (executor) => selectAssessmentResult(executor, id),
  });
}

export function useLatestAssessment(): CompletedAssessment | null | undefined {
  return useDatabaseQuery({
    key: ['assessments', 'latest'],
    async read(executor) {
      const [result] = await selectAssessmentResults(executor, 1, null);
      return result?.assessment ?? null;
    },
  });
}

/** Newest first. */
export function useAssessmentHistory(): PagedList<AssessmentResult> {
  return usePagedQuery({
    key: ['assessments', 'history'],
    pageSize: ASSESSMENT_PAGE_SIZE,
    readPage: (executor, lastResult) =>
      selectAssessmentResults(executor, ASSESSMENT_PAGE_SIZE, lastResult?.assessment ?? null),
  });
}
