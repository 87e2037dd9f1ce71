import type { ReactNode } from 'react';

export function YourRecordsScreen(): ReactNode {
  return null;
}
