import { AppState } from 'react-native';
import type { LifecycleService } from '@/services/LifecycleService';

export function createLifecycleService(): LifecycleService {
  return {
    addStateListener(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'unknown' && state !== 'extension') listener(state);
      });
      return () => subscription.remove();
    },
  };
}
