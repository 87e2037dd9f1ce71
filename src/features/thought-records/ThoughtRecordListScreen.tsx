import type { ReactNode } from 'react';

export function ThoughtRecordListScreen(): ReactNode {
  return null;
}
