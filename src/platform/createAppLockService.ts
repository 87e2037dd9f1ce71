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
  return {
    authenticateUser: (promptMessage) => authenticateUser(promptMessage).catch(() => 'failed'),
    setScreenProtection,
  };
}

async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
  // "unavailable" turns the lock off, so only the enrolled level decides it. The not_enrolled
  // error is ambiguous: it is also the code for missing biometrics.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';

  const { success } = await authenticateAsync({ promptMessage });
  return success ? 'succeeded' : 'failed';
}

async function setScreenProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    await (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    return;
  }

  // Each enabling call adds another pair of native observers, so the previous pair is removed.
  await disableAppSwitcherProtectionAsync();
  if (isEnabled) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
}
