import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function ThoughtRecordEditorScreen(
  _props: StaticScreenProps<{ id: string } | undefined>,
): ReactNode {
  return null;
}
