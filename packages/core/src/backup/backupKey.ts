import { scryptAsync } from '@noble/hashes/scrypt.js';
import { concatBytes } from '@noble/hashes/utils.js';

import type { Bytes } from '../attachments/byteSource';
import { BackupError } from './backupError';
import { areBytesEqual, type Cipher, type Cryptography } from './cryptography';
import { type BackupHeader, isEncrypted, KEY_CHECK_LENGTH, SALT_LENGTH } from './header';
import { normalizePassphrase } from './passphrase';

const DEFAULT_COST_EXPONENT = 15;
const KEY_LENGTH = 32;
const DIGEST_LENGTH = 32;
const MAX_BLOCKING_MS = 100;

/** All that is needed to write or read the frames of one file. */
export interface BackupKey {
  header: BackupHeader;
  cipher: Cipher;
}

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface KeyOptions {
  passphrase?: string;
  onProgress?: ProgressListener;
}

async function deriveKey(
  { costExponent, salt }: Omit<BackupHeader, 'keyCheck'>,
  { passphrase = '', onProgress }: KeyOptions,
): Promise<{ key: Bytes; keyCheck: Bytes }> {
  const output = await scryptAsync(normalizePassphrase(passphrase), salt, {
    N: 2 ** costExponent,
    r: 8,
    p: 1,
    dkLen: KEY_LENGTH + KEY_CHECK_LENGTH,
    asyncTick: MAX_BLOCKING_MS,
    onProgress,
  });
  return { key: output.slice(0, KEY_LENGTH), keyCheck: output.slice(KEY_LENGTH) };
}

/** Leaves the data readable and appends a digest, which detects damage but not forgery. */
function createChecksumCipher({ computeSha256 }: Cryptography): Cipher {
  const computeDigest = (plaintext: Bytes, additionalData: Bytes): Promise<Bytes> =>
    computeSha256(concatBytes(additionalData, plaintext));
  return {
    seal: async (plaintext, additionalData) =>
      concatBytes(plaintext, await computeDigest(plaintext, additionalData)),
    async open(sealed, additionalData) {
      const plaintext = sealed.slice(0, -DIGEST_LENGTH);
      const digest = await computeDigest(plaintext, additionalData);
      if (areBytesEqual(digest, sealed.subarray(-DIGEST_LENGTH))) return plaintext;
      throw new Error('The SHA-256 digest does not match');
    },
  };
}

/** Without a passphrase the file is not encrypted. */
export async function createBackupKey(
  cryptography: Cryptography,
  options: KeyOptions,
  costExponent = DEFAULT_COST_EXPONENT,
): Promise<BackupKey> {
  const salt = cryptography.generateRandomBytes(SALT_LENGTH);
  if (options.passphrase === undefined) {
    const header = { costExponent: 0, salt, keyCheck: new Uint8Array(KEY_CHECK_LENGTH) };
    return { header, cipher: createChecksumCipher(cryptography) };
  }
  const { key, keyCheck } = await deriveKey({ costExponent, salt }, options);
  return { header: { costExponent, salt, keyCheck }, cipher: await cryptography.createCipher(key) };
}

export async function unlockBackup(
  cryptography: Cryptography,
  header: BackupHeader,
  options: KeyOptions,
): Promise<BackupKey> {
  if (!isEncrypted(header)) return { header, cipher: createChecksumCipher(cryptography) };
  const { key, keyCheck } = await deriveKey(header, options);
  if (!areBytesEqual(keyCheck, header.keyCheck)) {
    throw new BackupError('wrongPassphrase', 'The derived keyCheck does not match the header');
  }
  return { header, cipher: await cryptography.createCipher(key) };
}
