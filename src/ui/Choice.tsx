import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { playLightHaptic } from './haptics';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SIZE, SPACING } from './tokens';
import { Touchable } from './Touchable';

interface ChoiceProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

/** A full-width radio button or checkbox. `children` replaces the visible label. */
export function Choice({
  label,
  role,
  isSelected,
  onPress,
  children,
}: PropsWithChildren<ChoiceProps>): ReactNode {
  const { colors } = useTheme();
  const isCheckbox = role === 'checkbox';

  function handlePress(): void {
    playLightHaptic();
    onPress();
  }

  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[
        styles.choice,
        isSelected
          ? { backgroundColor: colors.primaryMuted, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View
        style={[
          styles.indicator,
          isCheckbox && styles.checkboxIndicator,
          { borderColor: isSelected ? colors.primary : colors.borderStrong },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        {isSelected && isCheckbox && <Icon icon={Check} color="onPrimary" size={17} />}
        {isSelected && !isCheckbox && (
          <View style={[styles.dot, { backgroundColor: colors.onPrimary }]} />
        )}
      </View>
      <Row isFlexible>
        {children ?? (
          <Text variant={isSelected && !isCheckbox ? 'bodyStrong' : 'body'}>{label}</Text>
        )}
      </Row>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => (
        <Choice
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.buttonHeight,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control + 4,
    borderWidth: 1.5,
  },
  indicator: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkboxIndicator: { borderRadius: 7 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
