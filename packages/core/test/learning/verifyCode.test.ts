import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  createVerifyCode,
  extractVerifyCode,
  parseVerifyCode,
} from '../../src/learning/verifyCode';

it('parses every created code in any letter case and grouping', () => {
  const bytes = fc.uint8Array({ minLength: 12, maxLength: 12 });
  fc.assert(
    fc.property(bytes, fc.constantFrom('', ' ', '-', '–'), (randomBytes, separator) => {
      const code = createVerifyCode(randomBytes);
      expect(code).toMatch(/^\w{4}-\w{4}-\w{4}$/);
      expect(parseVerifyCode(code.toLowerCase().replaceAll('-', separator))).toBe(code);
    }),
  );
});

it('reads O as zero, and I and L as one', () => {
  expect(parseVerifyCode('oOiI lL23 4567')).toBe('0011-1123-4567');
});

it.each(['', 'ABCD-EFGH', 'ABCD-EFGH-JKMNP', 'ABCD-EFGH-JKM\0'])('refuses %j', (input) => {
  expect(parseVerifyCode(input)).toBeNull();
  expect(extractVerifyCode(input)).toBeNull();
});

it.each(['७k२m ९qxd ४१tb', '\u200E7K2M-9QXD-41TB', '“7K2M.9QXD.41TB”।'])('parses %j', (input) => {
  expect(parseVerifyCode(input)).toBe('7K2M-9QXD-41TB');
});

it.each([
  '७k२m ९qxd ४१tb',
  'Verification code: *7K2M-9QXD-41TB*. Please check it',
  'सत्यापन कोड ७K२M-\n९QXD-४१TB है',
  'See https://arzi-main-site.example/certificates/7K2M-9QXD-41TB today',
  'https://example.org/certifi cates/7K2M-9Q\nXD-41TB?source=chat',
])('extracts the code from %j', (input) => {
  expect(extractVerifyCode(input)).toBe('7K2M-9QXD-41TB');
});
