import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

function joinBytes(...parts) {
  return new Uint8Array(Buffer.concat(parts));
}

export const nodeCryptography = {
  createCipher: async (key) => ({
    async seal(plaintext, additionalData) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
      return joinBytes(nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
    },
    async open(sealed, additionalData) {
      const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12), {
        authTagLength: 16,
      })
        .setAAD(additionalData)
        .setAuthTag(sealed.subarray(-16));
      return joinBytes(decipher.update(sealed.subarray(12, -16)), decipher.final());
    },
  }),
  computeSha256: async (bytes) => joinBytes(createHash('sha256').update(bytes).digest()),
  generateRandomBytes: (byteCount) => joinBytes(randomBytes(byteCount)),
};
