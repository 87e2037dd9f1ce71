import type { ReactNode } from 'react';

export function TodayInsight(): ReactNode {
  return null;
}
