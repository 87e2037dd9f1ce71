import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrisisLink } from '@/components/CrisisButton';
import { RestCard } from '@/components/RestCard';
import { useHeaderDate } from '@/components/useHeaderDate';
import { getTrailingRange } from '@/domain/localDate';
import { useStore } from '@/state/AppContext';
import { useSplashScreenDismissal } from '@/state/useSplashScreenDismissal';
import { useTodayData } from '@/state/useTodayData';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { SIZE, SPACING } from '@/ui/tokens';
import { CheckInPrompt, CheckInSummary } from './CheckInStatus';
import { Greeting, GreetingHero } from './Greeting';
import { Suggestions } from './Suggestions';
import { TrialNotice } from './TrialNotice';
import { WeekStrip } from './WeekStrip';

const WEEK_DAY_COUNT = 7;

export function TodayScreen(): ReactNode {
  const { isLargeText } = useTheme();
  // Reading one property avoids a render of this screen for each character typed in the note.
  const hasDraft = useStore().checkInDraft?.localDate !== undefined;
  const data = useTodayData();
  useSplashScreenDismissal(data !== undefined);
  if (!data) return <Screen header={<TodayHeader />} />;

  const { localDate, checkIn, recentCheckIns, restPermission } = data;
  const isRestPending = restPermission?.response === 'pending';
  const hasHorizon = !isRestPending && !isLargeText;

  return (
    <Screen header={<TodayHeader />} hero={hasHorizon && <GreetingHero />}>
      {!hasHorizon && <Greeting />}
      {isRestPending && <RestCard permission={restPermission} />}
      {(!checkIn || hasDraft) && <CheckInPrompt hasDraft={hasDraft} />}
      <Card padding="none" gap="none">
        {checkIn && <CheckInSummary checkIn={checkIn} />}
        <WeekStrip range={getTrailingRange(localDate, WEEK_DAY_COUNT)} checkIns={recentCheckIns} />
      </Card>
      <Suggestions data={data} />
      <TrialNotice />
    </Screen>
  );
}

function TodayHeader(): ReactNode {
  const dateText = useHeaderDate(useStore().currentLocalDate);

  return (
    <View style={styles.header}>
      <Row isFlexible>
        <Text variant="barLabel" color="textSecondary">
          {dateText}
        </Text>
      </Row>
      <CrisisLink />
    </View>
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
