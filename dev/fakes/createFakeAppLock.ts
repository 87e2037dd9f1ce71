import type { AppLockService, AuthenticationResult } from '@/services/AppLockService';

export interface FakeAppLock extends AppLockService {
  authenticationResult: AuthenticationResult;
  promptCount: number;
  isScreenProtected: boolean;
}

export function createFakeAppLock(): FakeAppLock {
  const appLock: FakeAppLock = {
    authenticationResult: 'succeeded',
    promptCount: 0,
    isScreenProtected: false,
    async authenticateUser() {
      appLock.promptCount += 1;
      return appLock.authenticationResult;
    },
    async setScreenProtection(isEnabled) {
      appLock.isScreenProtected = isEnabled;
    },
  };
  return appLock;
}
