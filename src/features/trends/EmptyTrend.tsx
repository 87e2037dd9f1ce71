import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { CheckIn } from '@/domain/checkIn';
import { findShortestTrendDayCount } from '@/domain/trend';
import { useAppContext, useStore } from '@/state/AppContext';
import { setTrendDayCount } from '@/state/trends/trends';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

const TITLE = 'Check in on at least 2 days to see a trend.';

/** For a window with too few check-ins for a chart. */
export function EmptyTrend({ recentCheckIns }: { recentCheckIns: CheckIn[] }): ReactNode {
  const navigation = useNavigation();
  const { store } = useAppContext();
  const { currentLocalDate, checkInDraft } = useStore();
  const longerDayCount = findShortestTrendDayCount(recentCheckIns, currentLocalDate);
  const hasCheckedIn = recentCheckIns.at(-1)?.localDate === currentLocalDate;
  const description = hasCheckedIn
    ? "Today's is in. One more, on another day, draws your chart."
    : 'Missed days are fine. They show as gaps, never as bad days.';
  // After any check-in, an insight card precedes this.
  const isCompact = recentCheckIns.length > 0;

  return (
    <EmptyState scene="energy" isCompact={isCompact} title={TITLE} description={description}>
      {!hasCheckedIn && (
        <Button
          label={checkInDraft ? 'Continue check-in' : 'Check in'}
          onPress={() => navigation.navigate('CheckIn')}
        />
      )}
      {longerDayCount && (
        <Button
          variant="secondary"
          label={`See the last ${longerDayCount} days`}
          onPress={() => setTrendDayCount(store, longerDayCount)}
        />
      )}
    </EmptyState>
  );
}
