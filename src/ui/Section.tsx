import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from './Text';
import { SPACING } from './tokens';

/** A small heading above one or more cards. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Heading variant="label" color="textSecondary">
          {title}
        </Heading>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  heading: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
