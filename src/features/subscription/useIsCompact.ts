import { useWindowDimensions } from 'react-native';
import { useTheme } from '@/ui/theme';

const MIN_REGULAR_HEIGHT = 800;

/** True when an offer does not fit on the screen without scrolling. */
export function useIsCompact(): boolean {
  const { isLargeText } = useTheme();
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT || isLargeText;
}
