import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import type { Tone } from './colors';
import { playLightHaptic } from './haptics';
import { Column, Row } from './layout';
import { Caption, Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SIZE, TYPOGRAPHY } from './tokens';

const MAX_VALUE = 100;
const MIDDLE_VALUE = 50;
const STEP_SIZE = 5;
const THUMB_SIZE = 32;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PercentSliderProps {
  /** The accessible name. */
  label: string;
  /** Null until the user sets it. */
  value: number | null;
  onChange: (value: number) => void;
  minLabel: string;
  maxLabel: string;
  tone: Tone;
}

/** A 0–100 rating that takes a drag, a tap on the track, or a button at each end. */
export function PercentSlider({
  label,
  value,
  onChange,
  minLabel,
  maxLabel,
  tone,
}: PercentSliderProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const isSet = value !== null;

  function selectValue(rawValue: number): void {
    const nextValue = Math.min(MAX_VALUE, Math.max(0, Math.round(rawValue)));
    if (nextValue === value) return;
    playLightHaptic();
    onChange(nextValue);
  }

  function stepValue(direction: 1 | -1): void {
    selectValue(isSet ? value + direction * STEP_SIZE : MIDDLE_VALUE);
  }

  const buttonStyle = [styles.button, { backgroundColor: colors[`${tone}Muted`] }];

  return (
    <Column gap="none">
      <Row justify="space-between" gap="sm">
        <View style={buttonStyle}>
          <IconButton label={`Less: ${label}`} icon={Minus} onPress={() => stepValue(-1)} />
        </View>
        <View aria-hidden style={styles.value}>
          {isSet ? (
            <Text variant="title" color={tone} align="center">{`${value}%`}</Text>
          ) : (
            <Caption align="center">{isLargeText ? 'Not set' : 'Tap or slide to set'}</Caption>
          )}
        </View>
        <View style={buttonStyle}>
          <IconButton label={`More: ${label}`} icon={Plus} onPress={() => stepValue(1)} />
        </View>
      </Row>
      {/* The native slider has no unset state to announce, so this view is the accessible control. */}
      <View
        accessible
        // iOS derives no trait from role="slider", and VoiceOver could not change the value.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={isSet ? `${value}%` : 'Not set'}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      >
        <View aria-hidden>
          <Slider
            value={value ?? MIDDLE_VALUE}
            maximumValue={MAX_VALUE}
            step={STEP_SIZE}
            tapToSeek
            onValueChange={selectValue}
            // A touch that leaves the unset thumb in the middle emits no value change.
            onSlidingComplete={selectValue}
            thumbSize={THUMB_SIZE}
            thumbTintColor={isSet ? colors[tone] : colors.borderStrong}
            minimumTrackTintColor={isSet ? colors[tone] : colors.border}
            maximumTrackTintColor={colors.border}
            style={styles.slider}
          />
        </View>
      </View>
      <Row aria-hidden justify="space-between" align="flex-start">
        <Caption>{minLabel}</Caption>
        <Caption align="right">{maxLabel}</Caption>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill },
  value: { flex: 1, justifyContent: 'center', minHeight: TYPOGRAPHY.title.lineHeight },
  slider: { height: SIZE.minTouchTarget },
});
