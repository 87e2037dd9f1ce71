import type { ReactNode } from 'react';

export function AttributionScreen(): ReactNode {
  return null;
}
