import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { DURATION_MS } from './tokens';

/** A style for an `Animated.View` that eases each change of `properties`, unless motion is reduced. */
export function useTransitionStyle(
  properties: CSSTransitionProperties['transitionProperty'],
  durationMs: number = DURATION_MS.transition,
): CSSTransitionProperties {
  const isMotionReduced = useReducedMotion();
  return {
    transitionProperty: properties,
    transitionDuration: isMotionReduced ? 0 : durationMs,
    transitionTimingFunction: 'ease-out',
  };
}
