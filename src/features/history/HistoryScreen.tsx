import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getEnclosingMonths, getMonth } from '@/domain/calendar';
import type { LocalDate } from '@/domain/localDate';
import { useStore } from '@/state/AppContext';
import { useHistoryMonth, type HistoryMonth } from '@/state/checkIns/historyQueries';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Caption } from '@/ui/Text';
import { CheckInCard, EmptyDayCard } from './DayCards';
import { MonthGrid } from './MonthGrid';
import { MonthNavigator } from './MonthNavigator';

export function HistoryScreen({
  route,
}: StaticScreenProps<{ localDate: LocalDate } | undefined>): ReactNode {
  const navigation = useNavigation();
  const { currentLocalDate } = useStore();
  const [requestedDate, setRequestedDate] = useState(route.params?.localDate);
  const [requestedMonth, setRequestedMonth] = useState(getMonth(requestedDate ?? currentLocalDate));
  const history = useHistoryMonth(requestedMonth);
  const header = <ScreenHeader title="Your check-ins" />;

  if (!history) return <Screen header={header} />;

  const { month, checkIns, historyRange } = history;
  if (!historyRange) {
    return (
      <Screen header={header}>
        <EmptyState
          scene="energy"
          title="No check-ins yet"
          description="Each day you check in will be here, with your answers and your note."
        >
          <Button label="Check in" onPress={() => navigation.navigate('CheckIn')} />
        </EmptyState>
      </Screen>
    );
  }

  const selectedDate = chooseSelectedDate(history, requestedDate, currentLocalDate);
  const checkIn = checkIns.find(({ localDate }) => localDate === selectedDate);

  return (
    <Screen header={header}>
      <Card padding="sm" gap="xs">
        <MonthNavigator
          month={month}
          range={getEnclosingMonths(historyRange.startDate, historyRange.endDate, currentLocalDate)}
          onChangeMonth={setRequestedMonth}
        />
        <MonthGrid
          month={month}
          checkIns={checkIns}
          selectedDate={selectedDate}
          onSelectDate={setRequestedDate}
        />
      </Card>
      {/* Requesting the date keeps it selected, so another check-in does not replace the deleted one. */}
      {checkIn && <CheckInCard checkIn={checkIn} onBeforeDelete={setRequestedDate} />}
      {!checkIn && selectedDate && <EmptyDayCard localDate={selectedDate} />}
      {!selectedDate && <Caption align="center">No check-ins in this month.</Caption>}
    </Screen>
  );
}

/** The first of these in the month: `requestedDate`, the latest check-in up to today, today, a later check-in. */
function chooseSelectedDate(
  { month, checkIns }: HistoryMonth,
  requestedDate: LocalDate | undefined,
  currentLocalDate: LocalDate,
): LocalDate | undefined {
  if (requestedDate && getMonth(requestedDate) === month) return requestedDate;
  const latestCheckIn = checkIns.findLast(({ localDate }) => localDate <= currentLocalDate);
  if (latestCheckIn) return latestCheckIn.localDate;
  return getMonth(currentLocalDate) === month ? currentLocalDate : checkIns[0]?.localDate;
}
