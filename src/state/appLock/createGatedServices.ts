import type { Services } from '@/services/Services';
import type { AppContext } from '../AppContext';

/**
 * The services for screens under the lock. Such a screen can mount after the lock screen, and its
 * back listener would then run first.
 */
export function createGatedServices({ services, store }: AppContext): Services {
  const { input } = services;

  return {
    ...services,
    input: {
      addBackListener: (listener) => input.addBackListener(() => !store.isLocked && listener()),
      moveScreenReaderFocus(element) {
        if (!store.isLocked) input.moveScreenReaderFocus(element);
      },
    },
  };
}
