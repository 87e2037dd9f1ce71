import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { useTransitionStyle } from '@/ui/useTransitionStyle';

export function PageDots({
  pageIndex,
  pageCount,
}: {
  pageIndex: number;
  pageCount: number;
}): ReactNode {
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle('width');

  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.dot,
            index === pageIndex
              ? { width: 22, backgroundColor: colors.primary }
              : { width: 7, backgroundColor: colors.border },
            transitionStyle,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: SPACING.sm },
  dot: { height: 7, borderRadius: RADIUS.pill },
});
