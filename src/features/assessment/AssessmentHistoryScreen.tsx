import type { ReactNode } from 'react';

export function AssessmentHistoryScreen(): ReactNode {
  return null;
}
