import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getPortalAttachment, preparePortalText } from '../../src/drafting/portalText';

const LIMITS = { maxCharacters: 60, restrictsCharacters: true };
const ACCEPTED_TEXT = /^[A-Za-z0-9,.\-_()/@:&?\\% \n]*$/;

const sourceText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 80 }),
  fc.string({ maxLength: 80, size: 'max' }),
  fc.string({
    unit: fc.constantFrom(...`ab19 \n\t.,'"’;₹½é\u0301\u00A0\u200Bपें५।[]#+😀`),
    maxLength: 80,
  }),
);

describe('preparePortalText', () => {
  it.each([
    ["my father's “pension”; ₹500", 'my fathers pension, Rs. 500'],
    ['paid ₹ 1,200 (₹50 late)', 'paid Rs. 1,200 (Rs. 50 late)'],
    ['plot #4 [old], 2019–20', 'plot No. 4 (old), 2019-20'],
    ['khasra १२३/४', 'khasra 123/4'],
    ['café and cafe\u0301', 'cafe and cafe'],
    ['1½ acres, 5\'6" wide, items 1;2', '1 1/2 acres, 5 6 wide, items 1, 2'],
    ['G+4\u00A0floors\r\nnext', 'G plus 4 floors\nnext'],
  ])('converts %j', (source, expected) => {
    expect(preparePortalText(source, LIMITS)).toMatchObject({ text: expected, problems: [] });
  });

  it('keeps and reports characters that have no safe equivalent', () => {
    expect(preparePortalText('10² m, $5, मेरी पेंशन', LIMITS)).toMatchObject({
      text: '10² m, $5, मेरी पेंशन',
      unsupportedRuns: ['²', '$', 'मेरी', 'पेंशन'],
      problems: ['unsupportedCharacters'],
    });
  });

  it('applies the limit after replacement, counting a line break twice', () => {
    expect(preparePortalText('a'.repeat(60), LIMITS).problems).toEqual([]);
    expect(preparePortalText(`₹${'1'.repeat(59)}`, LIMITS).problems).toEqual(['tooManyCharacters']);
    expect(preparePortalText('a\nb', LIMITS).characterCount).toBe(4);
  });

  it('changes nothing for a portal that limits only words', () => {
    expect(preparePortalText('मेरी पेंशन; ₹500', { maxWords: 2 })).toMatchObject({
      text: 'मेरी पेंशन; ₹500',
      replacements: [],
      problems: ['tooManyWords'],
    });
  });

  it('reports no problem exactly when the portal would accept the text', () => {
    fc.assert(
      fc.property(sourceText, (source) => {
        const { text, problems } = preparePortalText(source, LIMITS);
        const submittedLength = text.length + text.split('\n').length - 1;
        expect(problems.length === 0).toBe(ACCEPTED_TEXT.test(text) && submittedLength <= 60);
      }),
      { numRuns: 500 },
    );
  });

  it('accounts for every character and reports every change', () => {
    fc.assert(
      fc.property(sourceText, (source) => {
        fc.pre(!source.includes('\r'));
        const { text, segments, replacements } = preparePortalText(source, LIMITS);
        const countLetters = (value) => value.match(/[\p{Lu}\p{Ll}\p{Lo}\p{N}]/gu)?.length ?? 0;
        expect(segments.map(({ original }) => original).join('')).toBe(source);
        expect(replacements.length === 0).toBe(text === source);
        expect(countLetters(text)).toBeGreaterThanOrEqual(countLetters(source));
      }),
      { numRuns: 500 },
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(sourceText, (source) => {
        const { text } = preparePortalText(source, LIMITS);
        expect(preparePortalText(text, LIMITS)).toMatchObject({ text, replacements: [] });
      }),
      { numRuns: 500 },
    );
  });
});

it('gives no attachment size where the limit is not known', () => {
  expect(getPortalAttachment('request', {}).maxByteCount).toBeUndefined();
});
