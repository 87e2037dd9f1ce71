import type { HostInstance } from 'react-native';
import type { InputService } from '@/services/InputService';

export interface FakeInput extends InputService {
  focusedElement: HostInstance | null;
  /** Returns true when a listener consumed the press. */
  pressBack(): boolean;
}

export function createFakeInput(): FakeInput {
  let backListeners: (() => boolean)[] = [];

  const input: FakeInput = {
    focusedElement: null,
    pressBack: () => backListeners.some((listener) => listener()),
    addBackListener(listener) {
      backListeners = [listener, ...backListeners];
      return () => {
        backListeners = backListeners.filter((candidate) => candidate !== listener);
      };
    },
    moveScreenReaderFocus(element) {
      input.focusedElement = element;
    },
  };
  return input;
}
