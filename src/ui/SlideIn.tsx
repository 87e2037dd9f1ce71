import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { DURATION_MS, SPACING } from './tokens';

const FADE_KEYFRAMES = { from: { opacity: 0 } };
const SLIDE_KEYFRAMES = { from: { opacity: 0, transform: [{ translateX: SPACING.screen }] } };

/** Slides its children in when it mounts, or fades them in when motion is reduced. */
export function SlideIn({ children }: PropsWithChildren): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={{
        flexGrow: 1,
        gap: SPACING.md,
        animationName: isMotionReduced ? FADE_KEYFRAMES : SLIDE_KEYFRAMES,
        animationDuration: DURATION_MS.transition,
        animationTimingFunction: 'ease-out',
      }}
    >
      {children}
    </Animated.View>
  );
}
