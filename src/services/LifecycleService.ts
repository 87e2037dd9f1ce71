import type { Unsubscribe } from './Unsubscribe';

/** `inactive` occurs on iOS only: in the app switcher and under a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface LifecycleService {
  addStateListener(listener: (state: LifecycleState) => void): Unsubscribe;
}
