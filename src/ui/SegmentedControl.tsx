import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OptionGroupProps } from './Choice';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SIZE, SPACING } from './tokens';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text variant="barLabel" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.illustration },
  target: { flex: 1, minHeight: SIZE.minTouchTarget, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.illustration - SPACING.xs,
  },
});
