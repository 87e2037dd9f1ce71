import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DimensionScene, type SceneName } from './illustrations/DimensionScene';
import { Heading, Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';

interface EmptyStateProps {
  scene: SceneName;
  /** Shortens the scene, for an empty state below other content. */
  isCompact?: boolean;
  title: string;
  description: string;
}

/** `children` holds the actions. */
export function EmptyState({
  scene,
  isCompact,
  title,
  description,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const { isLargeText } = useTheme();

  return (
    <View style={styles.container}>
      {!isLargeText && (
        <View style={[styles.illustration, { aspectRatio: isCompact ? 2.7 : 1.6 }]}>
          <DimensionScene name={scene} value={2} />
        </View>
      )}
      <View style={[styles.text, !isLargeText && styles.insetText]}>
        <Heading variant="heading" align="center">
          {title}
        </Heading>
        <Text color="textSecondary" align="center">
          {description}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.screen,
    paddingVertical: SPACING.md,
  },
  illustration: { borderRadius: RADIUS.illustration, overflow: 'hidden' },
  text: { gap: SPACING.sm },
  insetText: { paddingHorizontal: SPACING.screen },
  actions: { alignSelf: 'center', minWidth: 210, maxWidth: '100%', gap: SPACING.sm },
});
