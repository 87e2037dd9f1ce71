import { useInfiniteQuery } from '@tanstack/react-query';
import {
  selectAssessmentDraft,
  selectAssessmentResult,
  selectAssessmentResults,
  selectCompletedAssessmentsInRange,
  type AssessmentCursor,
} from '@/database/assessmentRepository';
import type { AssessmentResult, CompletedAssessment, DraftAssessment } from '@/domain/assessment';
import type { DateRange } from '@/domain/localDate';
import { useAppContext } from '../AppContext';
import { useDatabaseQuery, type DatabaseQuery } from '../queries';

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

interface AssessmentHistory {
  /** Newest first. Undefined until the first page is read. */
  results: AssessmentResult[] | undefined;
  loadNextPage(): void;
}

export function useAssessmentHistory(): AssessmentHistory {
  const { database } = useAppContext();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['assessments', 'history'],
    queryFn: ({ pageParam }) => selectAssessmentResults(database, ASSESSMENT_PAGE_SIZE, pageParam),
    initialPageParam: null as AssessmentCursor | null,
    getNextPageParam: (page) => page[ASSESSMENT_PAGE_SIZE - 1]?.assessment,
  });

  return {
    results: data?.pages.flat(),
    // The default would cancel the refetch that follows a delete and keep the deleted row.
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
