import type { Bytes } from '../attachments/byteSource';

export interface Cipher {
  seal: (plaintext: Bytes, additionalData: Bytes) => Promise<Bytes>;
  /** Rejects if `sealed` or `additionalData` differs from what was sealed. */
  open: (sealed: Bytes, additionalData: Bytes) => Promise<Bytes>;
}

/** The primitives that process bulk data, which the platform supplies in native code. */
export interface Cryptography {
  /** AES-256-GCM. Sealed data is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
  createCipher: (key: Bytes) => Promise<Cipher>;
  computeSha256: (bytes: Bytes) => Promise<Bytes>;
  generateRandomBytes: (byteCount: number) => Bytes;
}

/** Not constant-time: use it only for values that the file itself contains. */
export function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  return left.length === right.length && left.every((byte, index) => byte === right[index]);
}
