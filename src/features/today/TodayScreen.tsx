import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrisisLink } from '@/components/CrisisButton';
import { FreeToolRows } from '@/components/FreeToolRows';
import { NextStepRows } from '@/components/NextStepRows';
import { RestCard } from '@/components/RestCard';
import { getTrailingRange } from '@/domain/localDate';
import { useStore } from '@/state/AppContext';
import { useCheckInsInRange } from '@/state/checkIns/checkInQueries';
import { useDateFormat } from '@/state/dateFormat';
import { useCurrentRestPermission } from '@/state/restPermissions';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { SIZE, SPACING } from '@/ui/tokens';
import { CheckInPrompt, CheckInSummary } from './CheckInStatus';
import { Greeting, GreetingHero } from './Greeting';
import { ReminderOffer } from './ReminderOffer';
import { ThoughtRecordShortcut } from './ThoughtRecordShortcut';
import { TodayInsight } from './TodayInsight';
import { TrialNotice } from './TrialNotice';
import { WeekStrip } from './WeekStrip';

const WEEK_DAY_COUNT = 7;

export function TodayScreen(): ReactNode {
  const { isLargeText } = useTheme();
  const { formatDate } = useDateFormat();
  const { currentLocalDate, checkInDraft } = useStore();
  const weekRange = getTrailingRange(currentLocalDate, WEEK_DAY_COUNT);
  const weekCheckIns = useCheckInsInRange(weekRange);
  const restPermission = useCurrentRestPermission();

  const header = (
    <View style={styles.header}>
      <Row isFlexible>
        <Text variant="barLabel" color="textSecondary">
          {formatDate(currentLocalDate, 'weekdayMonthDay')}
        </Text>
      </Row>
      <CrisisLink />
    </View>
  );

  if (!weekCheckIns || restPermission === undefined) return <Screen header={header} />;

  const checkIn = weekCheckIns.find(({ localDate }) => localDate === currentLocalDate);
  const hasDraft = checkInDraft !== null;
  const isRestPending = restPermission?.response === 'pending';
  const hasHorizon = !isRestPending && !isLargeText;

  return (
    <Screen header={header} hero={hasHorizon && <GreetingHero />}>
      {!hasHorizon && <Greeting />}
      {isRestPending && <RestCard permission={restPermission} />}
      {(!checkIn || hasDraft) && <CheckInPrompt hasDraft={hasDraft} />}
      <Card padding="none" gap="none">
        {checkIn && <CheckInSummary checkIn={checkIn} />}
        <WeekStrip range={weekRange} checkIns={weekCheckIns} />
      </Card>
      {checkIn && <NextStepRows checkIn={checkIn} restPermission={restPermission} />}
      <ReminderOffer />
      <TodayInsight />
      <ThoughtRecordShortcut />
      <FreeToolRows />
      <TrialNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.buttonHeight,
  },
});
