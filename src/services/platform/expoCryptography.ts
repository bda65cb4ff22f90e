import type { Bytes } from '@arzi/core/attachments/byteSource';
import type { Cryptography } from '@arzi/core/backup/cryptography';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const expoCryptography: Cryptography = {
  async createCipher(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async seal(plaintext, additionalData) {
        const sealedData = await aesEncryptAsync(plaintext, key, { additionalData });
        return (await sealedData.combined()) as Bytes;
      },
      async open(sealed, additionalData) {
        const sealedData = AESSealedData.fromCombined(sealed);
        const plaintext = (await aesDecryptAsync(sealedData, key, { additionalData })) as Bytes;
        // expo-crypto returns its whole output buffer, which `Cipher.getOutputSize` makes 16 bytes
        // too long before Android 10.
        return plaintext.subarray(0, sealed.length - NONCE_BYTES - TAG_BYTES);
      },
    };
  },
  computeSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
  // Not `getRandomBytes`, which falls back to `Math.random` in development builds.
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
