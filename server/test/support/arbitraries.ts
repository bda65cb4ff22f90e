import fc from 'fast-check';

const SPECIAL_FRAGMENTS = [
  ...[
    '\0',
    '\uD800',
    '\uDFFF',
    '\r\n',
    '\u202E',
    '"',
    "'",
    '\\',
    '%',
    '<',
    '&',
    '&#0;',
    '&#xD800;',
  ],
  ...['__proto__', 'constructor', 'अपील', '😀', 'a'.repeat(300)],
];

export const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_FRAGMENTS),
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.string(),
  ),
  maxLength: 4,
});

/** `text` with up to three short ranges replaced. */
export function createMutationArbitrary(text) {
  const edit = fc.tuple(fc.noBias(fc.nat(text.length)), fc.nat(8), textArbitrary);
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce(
        (result, [start, length, replacement]) =>
          result.slice(0, start) + replacement + result.slice(start + length),
        text,
      ),
    );
}

/** The JSON value `valid` with one part corrupted, so that requests get past the first check. */
export function createCorruptionArbitrary(valid) {
  const replacement = fc.oneof(textArbitrary, fc.jsonValue({ maxDepth: 2 }), fc.maxSafeInteger());
  if (typeof valid === 'string') return fc.oneof(createMutationArbitrary(valid), replacement);
  if (typeof valid !== 'object') return replacement;
  const variants = Object.entries(valid).map(([key, value]) => ({
    weight: 4,
    arbitrary: createCorruptionArbitrary(value).map((corruptValue) =>
      Object.assign(structuredClone(valid), { [key]: corruptValue }),
    ),
  }));
  return fc.oneof(replacement, ...variants);
}
