import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/ui/layout';
import { Heading } from '@/ui/Text';
import { SIZE, SPACING } from '@/ui/tokens';

/** The large title of a tab. `children` holds its controls. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.header}>
      <Heading variant="display">{title}</Heading>
      <Row gap="xl">{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZE.buttonHeight + SPACING.sm,
  },
});
