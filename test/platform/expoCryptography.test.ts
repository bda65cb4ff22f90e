import { aesDecryptAsync } from 'expo-crypto';

import { expoCryptography } from '@/services/platform/expoCryptography';

import { fakeCrypto } from '../fakes/fakeCrypto';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('../fakes/fakeCrypto').fakeCrypto,
  aesDecryptAsync: jest.fn(),
}));

test.each([
  { plaintext: [1, 2, 0], paddingLength: 0 },
  { plaintext: [1, 2, 0], paddingLength: 16 },
  { plaintext: [], paddingLength: 16 },
])(
  'decrypts $plaintext when the platform appends $paddingLength zero bytes',
  async ({ plaintext, paddingLength }) => {
    aesDecryptAsync.mockImplementation(async (...parameters) =>
      Uint8Array.of(
        ...(await fakeCrypto.aesDecryptAsync(...parameters)),
        ...new Uint8Array(paddingLength),
      ),
    );
    const cipher = await expoCryptography.createCipher(new Uint8Array(32));
    const additionalData = Uint8Array.of(7);
    const sealed = await cipher.seal(Uint8Array.from(plaintext), additionalData);
    expect([...(await cipher.open(sealed, additionalData))]).toEqual(plaintext);
  },
);
