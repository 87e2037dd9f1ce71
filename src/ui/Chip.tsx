import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from './colors';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SIZE, SPACING } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  tone?: Tone;
  /** Drawn before the label. */
  marker?: ReactNode;
  isDisabled?: boolean;
}

/** The touch target extends 4 points above and below the outline, so wrapped rows need no row gap. */
export function Chip({
  label,
  role,
  isSelected,
  onPress,
  tone = 'primary',
  marker,
  isDisabled,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors[`${tone}Muted`], borderColor: colors[tone] }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, colorStyle]}>
        {marker}
        <Text variant="captionStrong" color={isSelected ? tone : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  role: 'radiogroup' | 'group';
  children: ReactNode;
}

export function ChipGroup({ label, role, children }: ChipGroupProps): ReactNode {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZE.minTouchTarget - 2 * SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
  },
});
