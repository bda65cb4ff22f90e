import type { DeviceSecurity } from '@/services/platform/deviceSecurity';

const FAILURE_RESULTS = ['failed', 'noPasscode'] as const;
const INSTRUCTIONS = `On a phone this asks for the fingerprint, face or passcode. Press OK to pass, or first type ${FAILURE_RESULTS.join(' or ')} for that result.`;

/** A prompt dialog stands in for the biometric prompt. A browser has no app switcher. */
export const browserDeviceSecurity: DeviceSecurity = {
  authenticate({ message }) {
    const answer = prompt(`${message}\n\n${INSTRUCTIONS}`);
    const failure = FAILURE_RESULTS.find((result) => result === answer);
    return Promise.resolve(answer === null ? 'cancelled' : (failure ?? 'success'));
  },
  setHiddenInAppSwitcher: () => Promise.resolve(),
};
