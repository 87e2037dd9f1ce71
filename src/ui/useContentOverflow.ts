import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { SPACING } from './tokens';

interface ContentOverflow {
  isOverflowing: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Tracks whether the content of the scroll view that receives `scrollViewProps` is taller than it. */
export function useContentOverflow(): ContentOverflow {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    // The content's bottom padding can be hidden without hiding any content.
    isOverflowing: viewportHeight > 0 && contentHeight > viewportHeight + SPACING.lg,
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
