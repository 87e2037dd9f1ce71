import type { ReactNode } from 'react';

export function TrialNotice(): ReactNode {
  return null;
}
