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
        return (await aesDecryptAsync(sealedData, key, { additionalData })) as Bytes;
      },
    };
  },
  computeSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
  // Not `getRandomBytes`, which falls back to `Math.random` in development builds.
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
