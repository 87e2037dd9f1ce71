import type { Timestamp } from './timestamp';

/** Settings that belong to one phone and are never exported. */
export interface DeviceSettings {
  isAppLockEnabled: boolean;
  hasOfferedReminder: boolean;
  lastExportStartedAt: Timestamp | null;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  isAppLockEnabled: false,
  hasOfferedReminder: false,
  lastExportStartedAt: null,
};
