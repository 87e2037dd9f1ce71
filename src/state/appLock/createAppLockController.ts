import { proxy } from 'valtio';
import type { DeviceSettings } from '@/domain/deviceSettings';
import type { AuthenticationResult } from '@/services/AppLockService';
import type { LifecycleState } from '@/services/LifecycleService';
import type { AppContext } from '../AppContext';
import { DEVICE_SETTINGS_QUERY, updateDeviceSettings } from '../deviceSettings';
import { hasTimeoutElapsed, readClocks, type ClockReading } from './backgroundTimeout';

export interface AppLockController {
  /** A valtio proxy. `isSuspended` stays true until `store.isLocked` is decided after a return. */
  state: { isSuspended: boolean };
  handleLifecycleState(lifecycleState: LifecycleState): void;
  unlockApp(): Promise<AuthenticationResult>;
  enableAppLock(): Promise<AuthenticationResult>;
  /** A device without a passcode cannot authenticate, so `unavailable` also disables the lock. */
  disableAppLock(): Promise<AuthenticationResult>;
}

/** Owns `store.isLocked` after launch. */
export function createAppLockController(context: AppContext): AppLockController {
  const { services, store, queryClient } = context;
  const state = proxy({ isSuspended: false });
  let isActive = true;
  let backgroundStart: ClockReading | null = null;
  let pendingPromptCount = 0;

  function updateLockState(): void {
    // Android's passcode prompt is another activity, so it reports `background`. Its result and
    // the `active` event arrive in either order, and the timeout is evaluated after both.
    if (backgroundStart && isActive && pendingPromptCount === 0) {
      const settings = queryClient.getQueryData<DeviceSettings>(DEVICE_SETTINGS_QUERY.key);
      const hasTimedOut = hasTimeoutElapsed(backgroundStart, readClocks(services.clock));
      if (settings?.isAppLockEnabled && hasTimedOut) store.isLocked = true;
      backgroundStart = null;
    }
    state.isSuspended = !isActive || backgroundStart !== null;
  }

  async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
    pendingPromptCount += 1;
    const result = await services.appLock.authenticateUser(promptMessage);
    pendingPromptCount -= 1;
    if (result === 'succeeded' && backgroundStart) backgroundStart = readClocks(services.clock);
    updateLockState();
    return result;
  }

  return {
    state,
    handleLifecycleState(lifecycleState) {
      isActive = lifecycleState === 'active';
      if (lifecycleState === 'background') backgroundStart ??= readClocks(services.clock);
      updateLockState();
    },
    async unlockApp() {
      const result = await authenticateUser('Unlock the app');
      if (result === 'succeeded') store.isLocked = false;
      return result;
    },
    async enableAppLock() {
      const result = await authenticateUser('Turn on the app lock');
      if (result === 'succeeded') await updateDeviceSettings(context, { isAppLockEnabled: true });
      return result;
    },
    async disableAppLock() {
      const result = await authenticateUser('Turn off the app lock');
      if (result === 'failed') return result;
      // Precedes the write, so that a full disk cannot lock the owner out.
      store.isLocked = false;
      await updateDeviceSettings(context, { isAppLockEnabled: false });
      return result;
    },
  };
}
