import { useEffect, useRef, type ReactNode } from 'react';
import type { Text as NativeText } from 'react-native';
import { useServices } from '@/state/ServicesContext';
import { Heading, type TextProps } from '@/ui/Text';

/** A heading that takes the screen reader's focus when it mounts. */
export function FocusedHeading(props: Omit<TextProps, 'ref'>): ReactNode {
  const { input } = useServices();
  const headingRef = useRef<NativeText>(null);

  useEffect(() => {
    if (headingRef.current) input.moveScreenReaderFocus(headingRef.current);
  }, [input]);

  return <Heading {...props} ref={headingRef} />;
}
