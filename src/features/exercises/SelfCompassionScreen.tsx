import type { ReactNode } from 'react';

export function SelfCompassionScreen(): ReactNode {
  return null;
}
