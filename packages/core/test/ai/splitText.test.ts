import fc from 'fast-check';
import { expect, test } from 'vitest';

import { splitText } from '../../src/ai/splitText';

test('text at the limit stays whole, and one more character splits it', () => {
  expect(splitText('क'.repeat(8000), 8000)).toHaveLength(1);
  expect(splitText('क'.repeat(8001), 8000)).toEqual(['क'.repeat(8000), 'क']);
});

test.each([
  ['First paragraph.\n\nOne. Two. Three.', 'First paragraph.\n\n'],
  ['यह पहला वाक्य है। यह दूसरा लंबा वाक्य है।', 'यह पहला वाक्य है। '],
  ['words without any punctuation at all', 'words without any '],
])('%j splits at its strongest boundary', (text, expectedPart) => {
  expect(splitText(text, 28)[0]).toBe(expectedPart);
});

test('the parts fit the limit, keep surrogate pairs whole and lose nothing', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'aकि😀 .।\n'), maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 40 }), (text, maxLength) => {
      const parts = splitText(text, maxLength);
      expect(parts.join('')).toBe(text);
      expect(parts.filter((part) => [...part].length > maxLength || /\p{Cs}/u.test(part))).toEqual(
        [],
      );
    }),
    { seed: 1 },
  );
});
