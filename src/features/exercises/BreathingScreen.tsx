import type { ReactNode } from 'react';

export function BreathingScreen(): ReactNode {
  return null;
}
