import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DimensionScene } from '@/ui/illustrations/DimensionScene';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

/** The assessment's illustration. It renders nothing with large text or on a small screen. */
export function SceneBanner({ treeCount }: { treeCount: number }): ReactNode {
  const { isLargeText, isSmallScreen } = useTheme();
  if (isLargeText || isSmallScreen) return null;

  return (
    <View style={styles.banner}>
      <DimensionScene name="support" value={treeCount} bottomCrop={26} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { aspectRatio: 2, borderRadius: RADIUS.illustration, overflow: 'hidden' },
});
