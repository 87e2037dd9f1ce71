import type { HostInstance } from 'react-native';
import type { Unsubscribe } from './Unsubscribe';

/** Input from outside the touch screen. */
export interface InputService {
  /** Listens to Android's back action, newest listener first. `listener` returns true to consume it. */
  addBackListener(listener: () => boolean): Unsubscribe;
  moveScreenReaderFocus(element: HostInstance): void;
}
