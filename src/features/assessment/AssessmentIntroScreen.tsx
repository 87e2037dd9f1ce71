import type { ReactNode } from 'react';

export function AssessmentIntroScreen(): ReactNode {
  return null;
}
