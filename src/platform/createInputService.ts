import { AccessibilityInfo, BackHandler } from 'react-native';
import type { InputService } from '@/services/InputService';

export function createInputService(): InputService {
  return {
    addBackListener(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
      return () => subscription.remove();
    },
    moveScreenReaderFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  };
}
