import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScreenHeader } from '@/components/ScreenHeader';
import { BREATHING_PHASE_TITLES, getBreathingMessage } from '@/content/breathing';
import { getTotalBreathCount, SESSION_MINUTE_COUNTS } from '@/domain/breathing';
import { useProfile } from '@/state/profile';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Column, Spacer } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { BreathingScene } from './BreathingScene';
import { useBreathingSession } from './useBreathingSession';

/** Starts by itself, so that the tap that opens it is the only one needed. */
export function BreathingScreen(): ReactNode {
  const navigation = useNavigation();
  const { hasCaringEnded } = useProfile();
  const { session, setMinuteCount, continueSession } = useBreathingSession();
  const { phase } = session;
  const totalBreathCount = getTotalBreathCount(session);
  const breathNumber = Math.min(session.completedBreathCount + 1, totalBreathCount);

  function renderFooter(): ReactNode {
    switch (phase) {
      case 'paused':
        return <Button label="Continue" onPress={continueSession} />;
      case 'finished':
        return <Button label="Done" onPress={navigation.goBack} />;
      default:
        return (
          <Button variant="secondary" label="That's enough for now" onPress={navigation.goBack} />
        );
    }
  }

  return (
    <Screen
      header={<ScreenHeader exit="close" />}
      hero={<BreathingScene phase={phase} />}
      footer={renderFooter()}
    >
      <Column gap="xs">
        <Heading variant="display" align="center">
          {BREATHING_PHASE_TITLES[phase]}
        </Heading>
        <Text color="textSecondary" align="center">
          {getBreathingMessage(session, hasCaringEnded)}
        </Text>
      </Column>
      <Spacer />
      {phase === 'finished' ? (
        <Button variant="text" label="Breathe a little longer" onPress={continueSession} />
      ) : (
        <>
          <Column align="center">
            <ChipGroup role="radiogroup" label="How long">
              {SESSION_MINUTE_COUNTS.map((minuteCount) => (
                <Chip
                  key={minuteCount}
                  role="radio"
                  label={`${minuteCount} min`}
                  isSelected={minuteCount === session.minuteCount}
                  onPress={() => setMinuteCount(minuteCount)}
                />
              ))}
            </ChipGroup>
          </Column>
          <ProgressBar
            label={`Breath ${breathNumber} of ${totalBreathCount}`}
            value={breathNumber}
            maxValue={totalBreathCount}
          />
        </>
      )}
    </Screen>
  );
}
