import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { CrisisLink } from '@/components/CrisisButton';
import type { ProfileFormValues } from '@/components/ProfileFieldset';
import { SaveError } from '@/components/SaveError';
import { useBackListener } from '@/components/useBackListener';
import { convertBlankToNull } from '@/domain/text';
import { acceptDisclaimer, useProfile } from '@/state/profile';
import { useAction } from '@/state/useAction';
import { Button } from '@/ui/Button';
import { HeaderBar, HeaderButton } from '@/ui/HeaderBar';
import { Horizon } from '@/ui/illustrations/Horizon';
import { Screen } from '@/ui/Screen';
import { SlideIn } from '@/ui/SlideIn';
import { useTheme } from '@/ui/theme';
import { useDoubleTapGuard } from '@/ui/useDoubleTapGuard';
import { PageDots } from './PageDots';
import { DisclaimerCard, PrivacyCard, PurposeCard } from './WelcomeCards';

const CARD_COUNT = 3;
const TALL_HORIZON_HEIGHT = 330;

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { isLargeText, isSmallScreen } = useTheme();
  const profile = useProfile();
  const accept = useAction(acceptDisclaimer);
  const guardDoubleTap = useDoubleTapGuard();
  const [cardIndex, setCardIndex] = useState(0);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [editedValues, setEditedValues] = useState<ProfileFormValues | null>(null);
  // An import can fill the profile while this screen is mounted.
  const values = editedValues ?? {
    firstName: profile.firstName ?? '',
    recipientType: profile.recipientType,
  };
  const isFirstCard = cardIndex === 0;
  const isLastCard = cardIndex === CARD_COUNT - 1;
  // On a small screen the privacy card needs the space for its backup warning.
  const hasHorizon = !isLargeText && (isSmallScreen ? isFirstCard : !isLastCard);

  function showPreviousCard(): void {
    setCardIndex(cardIndex - 1);
  }
  useBackListener(useIsFocused() && !isFirstCard, showPreviousCard);

  const footer = (
    <>
      <SaveError isVisible={accept.isError} />
      <PageDots pageIndex={cardIndex} pageCount={CARD_COUNT} />
      {isLastCard ? (
        <Button
          label="Continue"
          isDisabled={!isAcknowledged}
          onPress={() =>
            accept.mutate({ ...values, firstName: convertBlankToNull(values.firstName.trim()) })
          }
        />
      ) : (
        <Button label="Next" onPress={() => guardDoubleTap(() => setCardIndex(cardIndex + 1))} />
      )}
      {isFirstCard && (
        <Button
          variant="text"
          label="I have a backup"
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </>
  );

  return (
    <Screen
      contentKey={cardIndex}
      header={
        <HeaderBar
          leading={
            !isFirstCard && (
              <HeaderButton label="Back" icon={ChevronLeft} onPress={showPreviousCard} />
            )
          }
          trailing={<CrisisLink />}
        />
      }
      hero={
        hasHorizon && (
          <Horizon
            visibleHeight={isFirstCard && !isSmallScreen ? TALL_HORIZON_HEIGHT : undefined}
          />
        )
      }
      footer={footer}
    >
      <SlideIn>
        {isFirstCard && <PurposeCard />}
        {cardIndex === 1 && <PrivacyCard />}
        {isLastCard && (
          <DisclaimerCard
            isAcknowledged={isAcknowledged}
            onChangeAcknowledged={setIsAcknowledged}
            values={values}
            onChangeValues={setEditedValues}
          />
        )}
      </SlideIn>
    </Screen>
  );
}
