import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DimensionScene, type SceneName } from './illustrations/DimensionScene';
import { Column } from './layout';
import { Heading, Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';

interface EmptyStateProps {
  scene?: SceneName;
  title: string;
  description: string;
}

/** `children` holds the actions. */
export function EmptyState({
  scene,
  title,
  description,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const { isLargeText } = useTheme();

  return (
    <View style={styles.container}>
      {scene && !isLargeText && (
        <View style={styles.illustration}>
          <DimensionScene name={scene} value={2} />
        </View>
      )}
      <Column gap="sm">
        <Heading variant="heading" align="center">
          {title}
        </Heading>
        <Text color="textSecondary" align="center">
          {description}
        </Text>
      </Column>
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
  illustration: { aspectRatio: 1.6, borderRadius: RADIUS.illustration, overflow: 'hidden' },
  actions: { alignSelf: 'center', minWidth: 210, maxWidth: '100%', gap: SPACING.sm },
});
