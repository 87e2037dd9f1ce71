import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from './colors';
import { useTheme } from './theme';
import { RADIUS, SPACING, type Spacing } from './tokens';

interface CardProps {
  padding?: Spacing;
  gap?: Spacing;
  /** Tints the card instead of using the surface color. */
  tone?: Tone;
}

export function Card({
  padding = 'lg',
  gap = 'md',
  tone,
  children,
}: PropsWithChildren<CardProps>): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[`${tone}Muted`] : colors.surface;
  const borderColor = tone ? backgroundColor : colors.border;

  return (
    <View
      style={[
        styles.card,
        { padding: SPACING[padding], gap: SPACING[gap], backgroundColor, borderColor },
      ]}
    >
      {children}
    </View>
  );
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();

  return (
    <Card padding="none" gap="none">
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: SPACING.lg },
});
