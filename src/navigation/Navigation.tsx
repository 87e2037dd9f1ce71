import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '@/state/AppContext';
import { useOnboardingStage } from '@/state/onboarding';
import { useSplashScreenDismissal } from '@/state/useSplashScreenDismissal';
import { useTheme } from '@/ui/theme';
import { RootStack } from './RootStack';

const StaticNavigation = createStaticNavigation(RootStack);

const RESUMED_CHECK_IN_STATE = { routes: [{ name: 'Tabs' }, { name: 'CheckIn' }] };

export function Navigation(): ReactNode {
  const { colors, isDark } = useTheme();
  const { store } = useAppContext();
  const isOnboarded = useOnboardingStage() === 'complete';
  const [initialState] = useState(
    isOnboarded && store.checkInDraft?.isFormOpen ? RESUMED_CHECK_IN_STATE : undefined,
  );
  // After onboarding, Today hides it once its reads are complete.
  useSplashScreenDismissal(!isOnboarded);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <StaticNavigation
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    />
  );
}
