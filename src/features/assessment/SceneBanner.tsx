import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DimensionScene } from '@/ui/illustrations/DimensionScene';
import { useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

/** The assessment's illustration. It renders nothing at large text sizes. */
export function SceneBanner({ treeCount }: { treeCount: number }): ReactNode {
  const { isLargeText } = useTheme();
  if (isLargeText) return null;

  return (
    <View style={styles.banner}>
      <DimensionScene name="support" value={treeCount} bottomCrop={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { aspectRatio: 2.4, borderRadius: RADIUS.illustration, overflow: 'hidden' },
});
