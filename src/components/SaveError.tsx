import type { ReactNode } from 'react';
import { Notice } from '@/ui/Notice';

/** The message for every failed database write. */
export function SaveError({ isVisible }: { isVisible: boolean }): ReactNode {
  return isVisible && <Notice kind="error" message="Couldn't save. Try again." />;
}
