import { countCharacters } from '../cases/limits';

export const MIN_PASSPHRASE_LENGTH = 10;

/** Keyboards differ in how they encode a nukta, and add a space after a suggested word. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

export function isPassphraseLongEnough(passphrase: string): boolean {
  return countCharacters(normalizePassphrase(passphrase)) >= MIN_PASSPHRASE_LENGTH;
}
