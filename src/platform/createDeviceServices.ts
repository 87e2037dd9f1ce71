import { randomUUID } from 'expo-crypto';
import { useWindowDimensions } from 'react-native';
import type { Services } from '@/services/Services';
import { createAppLockService } from './createAppLockService';
import { createClock } from './createClock';
import { createDatabaseFile } from './createDatabaseFile';
import { createFileService } from './createFileService';
import { createInputService } from './createInputService';
import { createLifecycleService } from './createLifecycleService';
import { createLocaleService } from './createLocaleService';
import { createNotificationService } from './createNotificationService';
import { createSystemService } from './createSystemService';
import { readBuildSettings } from './readBuildSettings';
import { TimePicker } from './TimePicker';

/** Every service that works without a store account. */
export function createDeviceServices(databaseFileName: string): Omit<Services, 'billing'> {
  return {
    appInfo: readBuildSettings().appInfo,
    appLock: createAppLockService(),
    clock: createClock(),
    databaseFile: createDatabaseFile(databaseFileName),
    files: createFileService(),
    input: createInputService(),
    lifecycle: createLifecycleService(),
    locale: createLocaleService(),
    notifications: createNotificationService(),
    system: createSystemService(),
    generateId: randomUUID,
    useFontScale,
    TimePicker,
  };
}

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
