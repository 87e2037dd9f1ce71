import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function HistoryScreen(
  _props: StaticScreenProps<{ localDate: string } | undefined>,
): ReactNode {
  return null;
}
