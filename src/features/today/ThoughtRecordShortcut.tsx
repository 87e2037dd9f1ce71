import type { ReactNode } from 'react';

export function ThoughtRecordShortcut(): ReactNode {
  return null;
}
