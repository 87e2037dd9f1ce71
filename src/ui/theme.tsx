import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES, type Colors } from './colors';

const MAX_REGULAR_FONT_SCALE = 1.3;
const MIN_REGULAR_SCREEN = { width: 360, height: 700 };

interface Theme {
  colors: Colors;
  isDark: boolean;
  /** True when side-by-side layouts must stack and illustrations must give way to text. */
  isLargeText: boolean;
  /** True on a narrow or short phone, where decoration must leave room for the content. */
  isSmallScreen: boolean;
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
  const { width, height } = useWindowDimensions();
  const isSmallScreen = width < MIN_REGULAR_SCREEN.width || height < MIN_REGULAR_SCREEN.height;
  const isLargeText = fontScale > MAX_REGULAR_FONT_SCALE;
  const theme = useMemo(
    () => ({ colors: isDark ? PALETTES.dark : PALETTES.light, isDark, isLargeText, isSmallScreen }),
    [isDark, isLargeText, isSmallScreen],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function NightTheme({ children }: PropsWithChildren): ReactNode {
  const parentTheme = useTheme();
  const theme = useMemo(
    () => ({ ...parentTheme, colors: PALETTES.night, isDark: true }),
    [parentTheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
