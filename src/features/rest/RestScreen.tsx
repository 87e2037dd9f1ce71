import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SaveError } from '@/components/SaveError';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getRestMessage, REST_PERMISSION_HEADLINE } from '@/content/rest';
import { chooseRestSuggestions } from '@/content/restSuggestions';
import { findMostStrainedDimension } from '@/domain/strain';
import { useStore } from '@/state/AppContext';
import { useCheckIn } from '@/state/checkIns/checkInQueries';
import { useProfile } from '@/state/profile';
import { answerRestPermission, useCurrentRestPermission } from '@/state/restPermissions';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { RestScene } from '@/ui/illustrations/RestScene';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { RestSuggestionRow } from './RestSuggestionRow';

/** The rest permission and its suggestions. Without a pending permission it shows the suggestions only. */
export function RestScreen(): ReactNode {
  const navigation = useNavigation();
  const { isLargeText, isSmallScreen } = useTheme();
  const { currentLocalDate } = useStore();
  const { hasCaringEnded } = useProfile();
  const checkIn = useCheckIn(currentLocalDate);
  const permission = useCurrentRestPermission();
  const answer = useAction(answerRestPermission);
  const header = <ScreenHeader exit="close" />;

  if (checkIn === undefined || permission === undefined) return <Screen header={header} />;

  const suggestions = chooseRestSuggestions(
    currentLocalDate,
    checkIn ? findMostStrainedDimension(checkIn) : 'energy',
  );

  function submitResponse(response: 'accepted' | 'dismissed'): void {
    answer.mutate({ localDate: currentLocalDate, response }, { onSuccess: navigation.goBack });
  }

  // After an answer, the two buttons stay until the screen has closed.
  const footer =
    permission?.response === 'pending' || !answer.isIdle ? (
      <>
        <SaveError isVisible={answer.isError} />
        <Button label="I'll rest" onPress={() => submitResponse('accepted')} />
        <Button variant="text" label="Not today" onPress={() => submitResponse('dismissed')} />
      </>
    ) : (
      <Button label="Done" onPress={navigation.goBack} />
    );

  return (
    <Screen
      header={header}
      hero={!isLargeText && !isSmallScreen && <RestScene visibleHeight={208} />}
      footer={footer}
    >
      <Heading variant="display">
        {permission ? REST_PERMISSION_HEADLINE : 'A few minutes, just for you.'}
      </Heading>
      <Text color="textSecondary">{getRestMessage(permission !== null, hasCaringEnded)}</Text>
      <Column gap="sm">
        {suggestions.map((suggestion) => (
          <RestSuggestionRow key={suggestion.text} suggestion={suggestion} />
        ))}
      </Column>
    </Screen>
  );
}
