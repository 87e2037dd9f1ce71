import { useMemo } from 'react';
import {
  selectInsightDismissals,
  upsertInsightDismissal,
} from '@/database/insightDismissalRepository';
import type { CheckIn } from '@/domain/checkIn';
import { getInsightRange } from '@/domain/insightSamples';
import { selectTodayInsight, type InsightDismissal } from '@/domain/insightSelection';
import type { InsightKind, TodayInsight } from '@/domain/insightTypes';
import { useStore, type AppContext } from '../AppContext';
import { useCheckInsInRange } from '../checkIns/checkInQueries';
import { refreshQueries, useDatabaseQuery, type DatabaseQuery } from '../queries';

const INSIGHT_DISMISSALS_QUERY: DatabaseQuery<InsightDismissal[]> = {
  key: ['insightDismissals'],
  read: selectInsightDismissals,
};

/** Covers every insight rule and every trend window, so Today, Trends and the report share one read. */
export function useRecentCheckIns(): CheckIn[] | undefined {
  return useCheckInsInRange(getInsightRange(useStore().currentLocalDate));
}

/** Null while the reads are pending, and when no insight applies. */
export function useTodayInsight(): TodayInsight | null {
  const { currentLocalDate } = useStore();
  const checkIns = useRecentCheckIns();
  const dismissals = useDatabaseQuery(INSIGHT_DISMISSALS_QUERY);

  return useMemo(
    () =>
      checkIns && dismissals ? selectTodayInsight(checkIns, currentLocalDate, dismissals) : null,
    [checkIns, currentLocalDate, dismissals],
  );
}

export async function dismissInsight(context: AppContext, kind: InsightKind): Promise<void> {
  const dismissedLocalDate = context.store.currentLocalDate;
  await upsertInsightDismissal(context.database, { kind, dismissedLocalDate });
  await refreshQueries(context, ['insightDismissals']);
}
