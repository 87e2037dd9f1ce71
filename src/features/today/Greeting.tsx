import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from '@/state/AppContext';
import { useProfile } from '@/state/profile';
import { Horizon } from '@/ui/illustrations/Horizon';
import { contentStyles } from '@/ui/ScreenFrame';
import { Heading } from '@/ui/Text';

const SUNRISE_HOUR = 6;
const SUNSET_HOUR = 19;
const MAX_DISPLAY_NAME_LENGTH = 12;

function getSalutation(hour: number): string {
  // "Good morning" is the wrong thing to say to someone who is still awake at 2 a.m.
  if (hour < 5) return 'Hello';
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function Greeting(): ReactNode {
  const salutation = getSalutation(useStore().currentHour);
  const { firstName } = useProfile();
  const variant = firstName && firstName.length > MAX_DISPLAY_NAME_LENGTH ? 'heading' : 'display';
  return (
    <Heading variant={variant}>{firstName ? `${salutation}, ${firstName}` : salutation}</Heading>
  );
}

export function GreetingHero(): ReactNode {
  const { currentHour } = useStore();

  return (
    <>
      <View style={contentStyles.column}>
        <Greeting />
      </View>
      <Horizon isNight={currentHour < SUNRISE_HOUR || currentHour >= SUNSET_HOUR} />
    </>
  );
}
