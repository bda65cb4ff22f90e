import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Bytes, ByteSource } from '../attachments/byteSource';
import { BackupError } from './backupError';
import { areBytesEqual } from './cryptography';

const SIGNATURE = utf8ToBytes('ARZIBKUP');
const FORMAT_VERSION = 1;
const OFFSETS = { version: 8, costExponent: 9, salt: 10, keyCheck: 26, checksum: 42 };

export const HEADER_LENGTH = 74;
export const SALT_LENGTH = 16;
export const KEY_CHECK_LENGTH = 16;

/** Limits the memory that a file can make scrypt allocate to 64 MB. */
const MAX_COST_EXPONENT = 16;

export interface BackupHeader {
  /** The base-2 logarithm of scrypt's N, or 0 when the file is not encrypted. */
  costExponent: number;
  /** Random in an unencrypted file too, where it ties the frames to this header. */
  salt: Bytes;
  /** Derived together with the key. It tells a wrong passphrase from a damaged frame. */
  keyCheck: Bytes;
}

export function isEncrypted({ costExponent }: BackupHeader): boolean {
  return costExponent > 0;
}

export function encodeHeader({ costExponent, salt, keyCheck }: BackupHeader): Bytes {
  const fields = concatBytes(
    SIGNATURE,
    Uint8Array.of(FORMAT_VERSION, costExponent),
    salt,
    keyCheck,
  );
  return concatBytes(fields, sha256(fields));
}

export async function readHeader(source: ByteSource): Promise<BackupHeader> {
  const bytes = await source.read(0, HEADER_LENGTH);
  if (!areBytesEqual(bytes.subarray(0, SIGNATURE.length), SIGNATURE.subarray(0, bytes.length))) {
    throw new BackupError('notBackup', 'The file signature does not match');
  }
  if (bytes.length < HEADER_LENGTH) {
    throw new BackupError('truncated', `The header has ${bytes.length} of ${HEADER_LENGTH} bytes`);
  }
  if (
    !areBytesEqual(sha256(bytes.subarray(0, OFFSETS.checksum)), bytes.subarray(OFFSETS.checksum))
  ) {
    throw new BackupError('damaged', 'The header checksum does not match');
  }
  const version = bytes[OFFSETS.version] ?? 0;
  const costExponent = bytes[OFFSETS.costExponent] ?? 0;
  if (version > FORMAT_VERSION) {
    throw new BackupError('newerFormat', `Format version ${version} is above ${FORMAT_VERSION}`);
  }
  if (costExponent > MAX_COST_EXPONENT) {
    throw new BackupError('damaged', `costExponent ${costExponent} is above ${MAX_COST_EXPONENT}`);
  }
  return {
    costExponent,
    salt: bytes.slice(OFFSETS.salt, OFFSETS.keyCheck),
    keyCheck: bytes.slice(OFFSETS.keyCheck, OFFSETS.checksum),
  };
}
