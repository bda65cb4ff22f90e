/** `noPasscode`: the phone has no screen lock, so there is nothing to authenticate against. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'noPasscode';

export interface DeviceSecurity {
  /** Asks for the phone's biometrics or passcode. Never rejects. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<AuthenticationResult>;
  setHiddenInAppSwitcher(isHidden: boolean): Promise<void>;
}
