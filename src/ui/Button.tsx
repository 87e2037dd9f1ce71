import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from './colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SIZE, SPACING } from './tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryMuted', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'background' },
  text: { background: null, foreground: 'primary' },
  dangerText: { background: null, foreground: 'danger' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. For waits that the user can notice, not local writes. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : () => onPress()}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        background && isLargeText && styles.filledLargeText,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && !isLargeText && <Icon icon={icon} color={foreground} size={20} />
      )}
      <Text variant="bodyStrong" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ label, icon, onPress, isDisabled }: IconButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.iconButton}
    >
      <Icon icon={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.minTouchTarget,
    minWidth: SIZE.minTouchTarget,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
  },
  filled: {
    minHeight: SIZE.buttonHeight,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.illustration,
  },
  filledLargeText: { paddingHorizontal: SPACING.md },
  iconButton: {
    width: SIZE.minTouchTarget,
    height: SIZE.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
