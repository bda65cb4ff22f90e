import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createVerifyCode, parseVerifyCode } from '../../src/learning/verifyCode';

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
});
