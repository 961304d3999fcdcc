/** `noPasscode`: the device has no screen lock, so it cannot authenticate anyone. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'noPasscode';

export interface AppLockService {
  /** Asks for biometrics, with the device passcode as the fallback. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Keeps the app's content out of the system's app switcher. */
  setSwitcherProtection(isEnabled: boolean): Promise<void>;
}
