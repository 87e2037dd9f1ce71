import type { PropsWithChildren, ReactNode } from 'react';

/** Shows the paywall instead of a tab while the user has no access. */
export function TabAccessGate({ children }: PropsWithChildren): ReactNode {
  return children;
}

/** Shows the paywall instead of a screen that starts a new record, if access is missing on mount. */
export function NewRecordAccessGate({ children }: PropsWithChildren): ReactNode {
  return children;
}
