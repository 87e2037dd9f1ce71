import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES, type Colors } from './colors';

const MAX_REGULAR_FONT_SCALE = 1.3;

interface Theme {
  colors: Colors;
  isDark: boolean;
  /** True when side-by-side layouts must stack and illustrations must give way to text. */
  isLargeText: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme() was called outside ThemeProvider');
  return theme;
}

export function ThemeProvider({
  fontScale,
  children,
}: PropsWithChildren<{ fontScale: number }>): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const isLargeText = fontScale > MAX_REGULAR_FONT_SCALE;
  const theme = useMemo(
    () => ({ colors: isDark ? PALETTES.dark : PALETTES.light, isDark, isLargeText }),
    [isDark, isLargeText],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function NightTheme({ children }: PropsWithChildren): ReactNode {
  const { isLargeText } = useTheme();
  const theme = useMemo(
    () => ({ colors: PALETTES.night, isDark: true, isLargeText }),
    [isLargeText],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
