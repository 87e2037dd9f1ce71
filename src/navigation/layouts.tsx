import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { NightTheme } from '@/ui/theme';

/** The tab bar already clears the home indicator, so a screen above it has no bottom inset. */
export function TabLayout({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}

export function NightLayout({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <NightTheme>
      {isFocused && <StatusBar style="light" />}
      {children}
    </NightTheme>
  );
}
