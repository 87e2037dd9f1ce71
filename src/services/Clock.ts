import type { DateTime } from 'luxon';
import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** The current instant in the device's current time zone. */
  getNow(): DateTime<true>;
  /** Calls `listener` at the start of each minute while the app runs. */
  addMinuteListener(listener: () => void): Unsubscribe;
}
