import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { OptionGroupProps } from './Choice';
import type { Tone } from './colors';
import { playLightHaptic } from './haptics';
import { Column, Row } from './layout';
import { Caption, Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';
import { useHorizontalDrag } from './useHorizontalDrag';
import { useTransitionStyle } from './useTransitionStyle';

const THUMB_SIZE = 52;
const TRACK_HEIGHT = 60;

/** A slider with one stop per option. It takes a tap or a drag and is a radio group to a screen reader. */
export function StopSlider<Value extends number>({
  label,
  options,
  value,
  onChange,
  tone,
}: OptionGroupProps<Value> & { tone: Tone }): ReactNode {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const transitionStyle = useTransitionStyle('width');
  const selectedIndex = options.findIndex((option) => option.value === value);

  function selectStop(stopIndex: number): void {
    const option = options[stopIndex];
    if (!option || option.value === value) return;
    playLightHaptic();
    onChange(option.value);
  }

  function selectStopAtOffset(offsetX: number): void {
    const stopIndex = Math.floor((offsetX / trackWidth) * options.length);
    // A fast drag can pass an end of the track between two events.
    selectStop(Math.min(options.length - 1, Math.max(0, stopIndex)));
  }

  const { gesture, isDragging } = useHorizontalDrag(selectStopAtOffset);

  const stopSpacing = (trackWidth - TRACK_HEIGHT) / (options.length - 1);
  const fillStyle = {
    width: TRACK_HEIGHT + selectedIndex * stopSpacing,
    backgroundColor: colors[`${tone}Muted`],
  };

  return (
    <Column gap="sm">
      <GestureDetector gesture={gesture.withTestId('stop-slider-drag')}>
        <View
          role="radiogroup"
          aria-label={label}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
        >
          {selectedIndex >= 0 && trackWidth > 0 && (
            <Animated.View style={[styles.fill, fillStyle, transitionStyle]}>
              <View
                style={[
                  styles.thumb,
                  { backgroundColor: colors[tone], boxShadow: `0 2px 6px ${colors.shadow}` },
                ]}
              />
            </Animated.View>
          )}
          {options.map((option, stopIndex) => (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={stopIndex === selectedIndex}
              onPress={isDragging ? undefined : () => selectStop(stopIndex)}
              style={styles.stop}
            >
              <Text
                variant="bodyStrong"
                color={stopIndex === selectedIndex ? 'surface' : 'textSecondary'}
              >
                {option.value}
              </Text>
            </Touchable>
          ))}
        </View>
      </GestureDetector>
      <Row aria-hidden justify="space-between">
        <Caption>{options[0]?.label}</Caption>
        <Caption>{options.at(-1)?.label}</Caption>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    height: TRACK_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  fill: {
    position: 'absolute',
    left: 0,
    height: TRACK_HEIGHT,
    alignItems: 'flex-end',
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
  stop: { width: THUMB_SIZE, alignItems: 'center', justifyContent: 'center' },
});
