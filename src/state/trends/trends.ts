import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { CompletedAssessment } from '@/domain/assessment';
import type { CheckIn } from '@/domain/checkIn';
import { getTrailingRange, isInRange } from '@/domain/localDate';
import type { GuiltType } from '@/domain/thoughtRecord';
import {
  calculateTrend,
  findMostFrequentGuiltTypes,
  TREND_DAY_COUNTS,
  type Trend,
  type TrendDayCount,
} from '@/domain/trend';
import { useAppContext, useStore } from '../AppContext';
import { createAssessmentRangeQuery } from '../assessments/assessmentQueries';
import { toQueryOptions, useDatabaseQuery } from '../queries';
import type { Store } from '../store';
import { createGuiltTypeCountQuery } from '../thoughtRecords/thoughtRecordQueries';
import { useRecentCheckIns } from './insights';

const MAX_DAY_COUNT = Math.max(...TREND_DAY_COUNTS);

interface TrendData {
  trend: Trend;
  /** The assessments completed within the window. */
  assessments: CompletedAssessment[];
  /** The result of `useRecentCheckIns`, which starts before the window. */
  recentCheckIns: CheckIn[];
}

/** Reads the longest window once, so a change of `dayCount` has no loading state. */
export function useTrendData(dayCount: TrendDayCount): TrendData | undefined {
  const { currentLocalDate } = useStore();
  const recentCheckIns = useRecentCheckIns();
  const recentAssessments = useDatabaseQuery(
    createAssessmentRangeQuery(getTrailingRange(currentLocalDate, MAX_DAY_COUNT)),
  );

  return useMemo(() => {
    if (!recentCheckIns || !recentAssessments) return undefined;
    const trend = calculateTrend(recentCheckIns, currentLocalDate, dayCount);
    const assessments = recentAssessments.filter(({ completedLocalDate }) =>
      isInRange(completedLocalDate, trend.summary),
    );
    return { trend, assessments, recentCheckIns };
  }, [recentCheckIns, recentAssessments, currentLocalDate, dayCount]);
}

/** After a change of `dayCount`, returns the previous result until the new read completes. */
export function useMostFrequentGuiltTypes(dayCount: TrendDayCount): GuiltType[] | undefined {
  const { currentLocalDate, timeZone } = useStore();
  const query = createGuiltTypeCountQuery(getTrailingRange(currentLocalDate, dayCount), timeZone);
  const { data: recordCounts } = useQuery({
    ...toQueryOptions(useAppContext(), query),
    placeholderData: keepPreviousData,
  });
  return recordCounts && findMostFrequentGuiltTypes(recordCounts);
}

export function setTrendDayCount(store: Store, dayCount: TrendDayCount): void {
  store.trendDayCount = dayCount;
}
