import type { DatabaseFile } from '@/services/Database';
import type { LifecycleService, LifecycleState } from '@/services/LifecycleService';
import type { Services } from '@/services/Services';
import { createFakeAppLock, type FakeAppLock } from './createFakeAppLock';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import { createFakeInput, type FakeInput } from './createFakeInput';
import { createFakeNotifications, type FakeNotifications } from './createFakeNotifications';
import { createFakeSystem, type FakeSystem } from './createFakeSystem';
import { createFaultyDatabaseFile, type FaultyDatabaseFile } from './createFaultyDatabaseFile';
import { createListenerSet } from './createListenerSet';

export interface FakeServices extends Services {
  appLock: FakeAppLock;
  billing: FakeBilling;
  clock: FakeClock;
  databaseFile: FaultyDatabaseFile;
  files: FakeFiles;
  input: FakeInput;
  lifecycle: LifecycleService & { emitState(state: LifecycleState): void };
  notifications: FakeNotifications;
  system: FakeSystem;
}

/** A stand-in for every service except the database, which is always real SQLite. */
export function createFakeServices(databaseFile: DatabaseFile): FakeServices {
  const lifecycleListeners = createListenerSet<LifecycleState>();
  let idCount = 0;

  return {
    appInfo: {
      version: '1.0.0',
      termsUrl: 'https://example.com/terms',
      privacyPolicyUrl: 'https://example.com/privacy',
    },
    appLock: createFakeAppLock(),
    billing: createFakeBilling(),
    clock: createFakeClock(),
    databaseFile: createFaultyDatabaseFile(databaseFile),
    files: createFakeFiles(),
    input: createFakeInput(),
    lifecycle: {
      addStateListener: lifecycleListeners.addListener,
      emitState: lifecycleListeners.emitEvent,
    },
    locale: {
      getSettings: () => ({
        languageTag: 'en-US',
        regionCode: 'US',
        uses24HourClock: false,
        firstWeekday: 7,
      }),
    },
    notifications: createFakeNotifications(),
    system: createFakeSystem(),
    generateId: () => `id-${++idCount}`,
    useFontScale: () => 1,
    // This module must load without React Native. A caller that renders passes FakeTimePicker.
    TimePicker: () => null,
  };
}
