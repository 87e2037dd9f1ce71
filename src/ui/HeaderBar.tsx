import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { SIZE, SPACING } from './tokens';

interface HeaderBarProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A header with a control at each end and `children` between them. */
export function HeaderBar({
  leading,
  trailing,
  children,
}: PropsWithChildren<HeaderBarProps>): ReactNode {
  return (
    <View style={styles.bar}>
      <View style={styles.end}>{leading}</View>
      <View style={styles.center}>{children}</View>
      <View style={[styles.end, styles.trailingEnd]}>{trailing}</View>
    </View>
  );
}

/** An `IconButton` whose icon, not its larger touch target, aligns with the content's edge. */
export function HeaderButton(props: {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}): ReactNode {
  return (
    <View style={styles.button}>
      <IconButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: SIZE.buttonHeight,
  },
  end: { minWidth: SPACING.xl, flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  trailingEnd: { justifyContent: 'flex-end' },
  center: { flex: 1 },
  button: { marginHorizontal: -SPACING.md },
});
