import type { ComponentType } from 'react';
import type { AppLockService } from './AppLockService';
import type { BillingService } from './BillingService';
import type { Clock } from './Clock';
import type { DatabaseFile } from './Database';
import type { FileService } from './FileService';
import type { InputService } from './InputService';
import type { LifecycleService } from './LifecycleService';
import type { LocaleService } from './LocaleService';
import type { NotificationService } from './NotificationService';
import type { SystemService } from './SystemService';

export interface AppInfo {
  version: string;
  /** Null when the build has no terms URL configured. */
  termsUrl: string | null;
  /** Null when the build has no privacy policy URL configured. */
  privacyPolicyUrl: string | null;
}

/** While mounted, the picker is a dialog on Android and an inline view on iOS. */
export interface TimePickerProps {
  /** Wall-clock time as `HH:mm`. */
  time: string;
  uses24HourClock: boolean;
  onChangeTime: (time: string) => void;
  /** Called when the Android dialog closes, with or without a change. */
  onClose: () => void;
}

/** Everything that touches the device. The entry point passes an implementation to `App`. */
export interface Services {
  appInfo: AppInfo;
  appLock: AppLockService;
  billing: BillingService;
  clock: Clock;
  databaseFile: DatabaseFile;
  files: FileService;
  input: InputService;
  lifecycle: LifecycleService;
  locale: LocaleService;
  notifications: NotificationService;
  system: SystemService;
  generateId(): string;
  /** A hook that returns the system's text size multiplier. */
  useFontScale(): number;
  TimePicker: ComponentType<TimePickerProps>;
}
