import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialogProvider } from '@/components/ConfirmDialog';
import { AppLockGate } from '@/features/app-lock/AppLockGate';
import { RecoveryScreen } from '@/features/recovery/RecoveryScreen';
import { Navigation } from '@/navigation/Navigation';
import type { Services } from '@/services/Services';
import { AppContextProvider } from '@/state/AppContext';
import { ServicesContext, useServices } from '@/state/ServicesContext';
import { useStartup } from '@/state/useStartup';
import { useTimeRefresh } from '@/state/useTimeRefresh';
import { FONT_ASSETS } from '@/ui/fonts';
import { ThemeProvider, useTheme } from '@/ui/theme';

export function App({ services }: { services: Services }): ReactNode {
  const fontScale = services.useFontScale();

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider fontScale={fontScale}>
              <StatusBar style="auto" />
              <Startup />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/** Renders nothing, under the splash screen, until the fonts and the database are ready. */
function Startup(): ReactNode {
  const { state, restartApp, restartWithNewDatabase } = useStartup(useServices());
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const backgroundColor = useTheme().colors.background;

  // The native root view shows during transitions and behind Android's navigation bar.
  useEffect(() => {
    setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  function renderRecovery({ error }: { error: unknown }): ReactNode {
    return (
      <ConfirmDialogProvider>
        <RecoveryScreen error={error} onRetry={restartApp} onStartAgain={restartWithNewDatabase} />
      </ConfirmDialogProvider>
    );
  }

  // After a font error the app runs with the system font.
  if (state.status === 'loading' || !(areFontsLoaded || fontError)) return null;
  if (state.status === 'failed') return renderRecovery(state);

  return (
    <ErrorBoundary fallbackRender={renderRecovery} resetKeys={[state.context]}>
      <AppContextProvider value={state.context}>
        <QueryClientProvider client={state.context.queryClient}>
          <RunningApp />
        </QueryClientProvider>
      </AppContextProvider>
    </ErrorBoundary>
  );
}

function RunningApp(): ReactNode {
  useTimeRefresh();

  return (
    <AppLockGate>
      <ConfirmDialogProvider>
        <Navigation />
      </ConfirmDialogProvider>
    </AppLockGate>
  );
}
