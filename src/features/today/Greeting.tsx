import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from '@/state/AppContext';
import { useProfile } from '@/state/profile';
import { Horizon } from '@/ui/illustrations/Horizon';
import { contentStyles } from '@/ui/ScreenFrame';
import { Heading } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

const SUNRISE_HOUR = 6;
const SUNSET_HOUR = 19;
const MAX_DISPLAY_NAME_LENGTH = 12;

function getSalutation(hour: number): string {
  // Before 05:00 the user may not have slept yet, so the salutation names no time of day.
  if (hour < 5) return 'Hello';
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function Greeting(): ReactNode {
  const salutation = getSalutation(useStore().currentHour);
  const { firstName } = useProfile();
  const { isLargeText } = useTheme();
  const isNameLong = firstName !== null && firstName.length > MAX_DISPLAY_NAME_LENGTH;
  const variant = isLargeText || isNameLong ? 'heading' : 'display';
  // With large text, a long name would fill the screen and break inside a word.
  const hasName = Boolean(firstName) && !(isLargeText && isNameLong);
  return (
    <Heading variant={variant}>{hasName ? `${salutation}, ${firstName}` : salutation}</Heading>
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
