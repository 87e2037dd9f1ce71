import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Paywall } from '@/features/subscription/Paywall';
import { useHasAccess } from '@/state/subscription/entitlement';

/** Shows the paywall instead of a tab while the user has no access. */
export function TabAccessGate({ children }: PropsWithChildren): ReactNode {
  return useHasAccess() ? children : <Paywall placement="tab" />;
}

/** Shows the paywall instead of a screen that starts a new record, if access is missing on mount. */
export function NewRecordAccessGate({ children }: PropsWithChildren): ReactNode {
  const hasAccess = useHasAccess();
  // Once shown, the form stays mounted even if access ends.
  const [isOpen, setIsOpen] = useState(hasAccess);
  if (hasAccess && !isOpen) setIsOpen(true);

  return isOpen ? children : <Paywall placement="stack" />;
}
