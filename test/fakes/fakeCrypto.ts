import { getRandomValues } from 'node:crypto';

import { nodeCryptography } from '../../packages/core/test/backup/nodeCryptography';

/** The binary functions of expo-crypto, whose own Jest mocks return constants. */
export const fakeCrypto = {
  getRandomValues,
  digest: async (_algorithm, bytes) => (await nodeCryptography.computeSha256(bytes)).buffer,
  AESEncryptionKey: { import: nodeCryptography.createCipher },
  AESSealedData: { fromCombined: (sealed) => ({ combined: async () => sealed }) },
  aesEncryptAsync: async (plaintext, key, { additionalData }) =>
    fakeCrypto.AESSealedData.fromCombined(await key.seal(plaintext, additionalData)),
  aesDecryptAsync: async (sealedData, key, { additionalData }) =>
    key.open(await sealedData.combined(), additionalData),
};
