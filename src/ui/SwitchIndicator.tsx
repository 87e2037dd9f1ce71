import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from './theme';
import { RADIUS } from './tokens';
import { useTransitionStyle } from './useTransitionStyle';

const TRACK_WIDTH = 51;
const TRACK_PADDING = 3;
const THUMB_SIZE = 25;

/** The picture of a switch. The row that contains it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle('transform');
  const translateX = isOn ? TRACK_WIDTH - 2 * TRACK_PADDING - THUMB_SIZE : 0;

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.borderStrong }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: colors.surface, transform: [{ translateX }] },
          transitionStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADIUS.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
