import type { ReactNode } from 'react';

export function SupportContactScreen(): ReactNode {
  return null;
}
