import type { ReactNode } from 'react';

export function DeleteDataScreen(): ReactNode {
  return null;
}
