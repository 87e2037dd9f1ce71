import type { ReactNode } from 'react';

/** Runs the synchronization that lasts as long as the app. It is rendered inside the navigator. */
export function BackgroundTasks(): ReactNode {
  return null;
}
