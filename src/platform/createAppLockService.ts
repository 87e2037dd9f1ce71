import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AppLockService, AuthenticationResult } from '@/services/AppLockService';

const MAX_BLUR_INTENSITY = 1;

export function createAppLockService(): AppLockService {
  const screenCaptureKeys: string[] = [];

  // A recreated activity, as after a font size change, has lost FLAG_SECURE, and
  // expo-screen-capture ignores a key that it already holds. Each call therefore adds a new key.
  async function setSecureFlag(isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      const key = `app-lock-${screenCaptureKeys.length}`;
      screenCaptureKeys.push(key);
      await preventScreenCaptureAsync(key);
    } else {
      await Promise.all(screenCaptureKeys.splice(0).map((key) => allowScreenCaptureAsync(key)));
    }
  }

  return {
    authenticateUser: (promptMessage) => authenticateUser(promptMessage).catch(() => 'failed'),
    setScreenProtection: (isEnabled) =>
      Platform.OS === 'android' ? setSecureFlag(isEnabled) : setAppSwitcherBlur(isEnabled),
  };
}

async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
  // "unavailable" turns the lock off, so only the enrolled level decides it. The not_enrolled
  // error is ambiguous: it is also the code for missing biometrics.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';

  const { success } = await authenticateAsync({ promptMessage });
  return success ? 'succeeded' : 'failed';
}

async function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  // Each enabling call adds another pair of native observers, so the previous pair is removed.
  await disableAppSwitcherProtectionAsync();
  if (isEnabled) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
}
