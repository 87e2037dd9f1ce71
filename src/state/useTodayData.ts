import { useMemo, useState } from 'react';
import type { CheckIn } from '@/domain/checkIn';
import type { TodayInsight } from '@/domain/insightTypes';
import type { LocalDate } from '@/domain/localDate';
import type { RestPermission } from '@/domain/restPermission';
import { useStore } from './AppContext';
import { useCurrentRestPermission } from './restPermissions';
import { useLatestDraftId } from './thoughtRecords/thoughtRecordQueries';
import { useRecentCheckIns, useTodayInsight } from './trends/insights';

export interface TodayData {
  localDate: LocalDate;
  checkIn: CheckIn | null;
  recentCheckIns: CheckIn[];
  restPermission: RestPermission | null;
  insight: TodayInsight | null;
  thoughtRecordDraftId: string | null;
}

/**
 * Everything that Today reads, so that its cards appear together. Undefined until the first reads
 * complete. After the date changes, returns the previous date's data until the new reads complete.
 */
export function useTodayData(): TodayData | undefined {
  const currentData = useCurrentData();
  const [lastData, setLastData] = useState(currentData);
  if (currentData && currentData !== lastData) setLastData(currentData);
  return currentData ?? lastData;
}

function useCurrentData(): TodayData | undefined {
  const localDate = useStore().currentLocalDate;
  // The insight has no loading state. Reads complete in order, so it is final when the others are.
  const insight = useTodayInsight();
  const recentCheckIns = useRecentCheckIns();
  const restPermission = useCurrentRestPermission();
  const thoughtRecordDraftId = useLatestDraftId();

  return useMemo(() => {
    if (!recentCheckIns || restPermission === undefined || thoughtRecordDraftId === undefined) {
      return undefined;
    }
    const checkIn = recentCheckIns.find((row) => row.localDate === localDate) ?? null;
    return { localDate, checkIn, recentCheckIns, restPermission, insight, thoughtRecordDraftId };
  }, [localDate, recentCheckIns, restPermission, insight, thoughtRecordDraftId]);
}
