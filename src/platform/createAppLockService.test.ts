import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { createAppLockService } from './createAppLockService';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

const appLock = createAppLockService();

beforeEach(() => {
  jest.clearAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

test('succeeds on a device with a passcode and no biometrics', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await appLock.authenticateUser('Unlock')).toBe('succeeded');
});

test('returns unavailable on a device without a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await appLock.authenticateUser('Unlock')).toBe('unavailable');
});

test.each(['user_cancel', 'authentication_failed', 'lockout', 'not_enrolled', 'not_available'])(
  'fails on the error %s while a passcode is set',
  async (error) => {
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await appLock.authenticateUser('Unlock')).toBe('failed');
  },
);

test.each([
  ['getEnrolledLevelAsync', getEnrolledLevelAsync],
  ['authenticateAsync', authenticateAsync],
])('fails when %s rejects', async (_name, libraryFunction) => {
  libraryFunction.mockRejectedValueOnce(new Error('Current activity is not available'));

  expect(await appLock.authenticateUser('Unlock')).toBe('failed');
});

test('blurs the iOS app switcher at full intensity', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await appLock.setScreenProtection(true);

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

test('removes the iOS app switcher blur', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await appLock.setScreenProtection(false);

  expect(disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
  expect(enableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
});

describe('the Android secure window flag', () => {
  async function enableProtectionTwice() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const service = createAppLockService();
    await service.setScreenProtection(true);
    await service.setScreenProtection(true);
    return service;
  }

  test('is set with a new key each time, so that it reaches a recreated activity', async () => {
    await enableProtectionTwice();

    expect(new Set(preventScreenCaptureAsync.mock.calls.flat()).size).toBe(2);
  });

  test('is cleared by releasing every key', async () => {
    const service = await enableProtectionTwice();

    await service.setScreenProtection(false);

    expect(allowScreenCaptureAsync.mock.calls).toEqual(preventScreenCaptureAsync.mock.calls);
  });
});
