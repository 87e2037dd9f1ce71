import type { ReactNode } from 'react';

export function HelpRequestScreen(): ReactNode {
  return null;
}
