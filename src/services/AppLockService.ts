/** `unavailable` means that the device has no passcode. `failed` includes cancellation. */
export type AuthenticationResult = 'succeeded' | 'failed' | 'unavailable';

export interface AppLockService {
  /** Prompts for biometrics or the device passcode. Never rejects. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setScreenProtection(isEnabled: boolean): Promise<void>;
}
