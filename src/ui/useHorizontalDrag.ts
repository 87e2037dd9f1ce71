import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

const MIN_DRAG_DISTANCE = 10;

interface HorizontalDrag {
  gesture: PanGesture;
  /** Controls under the gesture must ignore presses while this is true. */
  isDragging: boolean;
}

/** A drag across a row of controls that leaves vertical movement to the scroll view. */
export function useHorizontalDrag(onDrag: (offsetX: number) => void): HorizontalDrag {
  const [isDragging, setIsDragging] = useState(false);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .failOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .onStart(() => setIsDragging(true))
    .onUpdate(({ x }) => onDrag(x))
    // Deferred past the release, which would otherwise press the control at which the drag started.
    .onEnd(() => setTimeout(() => setIsDragging(false)));

  return { gesture, isDragging };
}
