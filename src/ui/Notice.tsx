import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';

const KINDS = {
  error: { icon: CircleAlert, foreground: 'danger', background: 'bandRedMuted' },
  info: { icon: Info, foreground: 'text', background: 'surfaceMuted' },
} as const;

interface NoticeProps {
  kind: keyof typeof KINDS;
  message: string;
}

/** A message about the last action. A screen reader announces it when it appears. */
export function Notice({ kind, message }: NoticeProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { icon, foreground, background } = KINDS[kind];

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor: colors[background] }]}>
      {!isLargeText && <Icon icon={icon} color={foreground} size={20} />}
      <Text variant="caption" color={foreground}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
