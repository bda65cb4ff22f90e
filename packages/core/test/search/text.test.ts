import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getConsonantKey, getPhoneticKey } from '../../src/search/phoneticKey';
import { stemEnglishWord, stemHindiWord } from '../../src/search/stem';
import { findTokens, normalizeText, tokenizeText } from '../../src/search/text';

describe('normalizeText', () => {
  it.each([
    ['APPEAL', 'appeal'],
    ['ＲＴＩ', 'rti'],
    ['sūchanā', 'suchana'],
    ['officer’s', "officer's"],
    ['\u095bमीन', 'जमीन'],
    ['ज\u093cमीन', 'जमीन'],
    ['माँग', 'मांग'],
    ['केन्द्र', 'केंद्र'],
    ['सम्पत्ति', 'संपत्ति'],
    ['पक्\u200dष', 'पक्ष'],
    ['१९', '19'],
  ])('folds %s and %s together', (first, second) => {
    expect(normalizeText(first)).toBe(normalizeText(second));
  });
});

describe('tokens', () => {
  it('splits at punctuation and between letters and digits', () => {
    expect(tokenizeText('Rs.25,000 fine; dhara6 समय-सीमा।')).toEqual([
      'rs',
      '25000',
      'fine',
      'dhara',
      '6',
      'समय',
      'सीमा',
    ]);
  });

  it('gives offsets into the text as written', () => {
    const text = 'Is ज़मीन public?';
    expect(findTokens(text).map(({ start, end }) => text.slice(start, end))).toEqual([
      'Is',
      'ज़मीन',
      'public',
    ]);
  });

  it('gives ordered, disjoint ranges for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const offsets = findTokens(text).flatMap(({ start, end }) => [start, end]);
        expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
      }),
    );
  });
});

describe('word keys', () => {
  const getKey = (word) => getPhoneticKey(normalizeText(word));

  it.each([
    'जवाब jawab jwab javaab',
    'सूचना सूचनाओं सूचनाएँ suchna soochana',
    'शिकायत शिकायतें shikayat sikayat',
    'पहली pehli pahla',
    'रुपये रुपए rupay rupye',
    'मिलेगी मिला mile milega',
    'द्वितीय dwitiya dvitiy',
    'केन्द्रीय kendriya',
    'ज़मीन zameen jamin',
  ])('gives one phonetic key to %s', (spellings) => {
    expect(new Set(spellings.split(' ').map(getKey)).size).toBe(1);
  });

  it('distinguishes short words by their final vowel', () => {
    expect(getKey('पति')).not.toBe(getKey('पता'));
  });

  it('gives a loanword the consonant key of its English source', () => {
    expect(getConsonantKey(normalizeText('इंस्पेक्शन'))).toBe(getConsonantKey('inspection'));
  });

  it('gives one stem to inflections and to both English spellings', () => {
    expect(stemEnglishWord('refused')).toBe(stemEnglishWord('refusal'));
    expect(stemEnglishWord('penalised')).toBe(stemEnglishWord('penalize'));
  });

  it('keeps words of different meaning apart', () => {
    expect(stemEnglishWord('officers')).not.toBe(stemEnglishWord('offices'));
    expect(stemHindiWord('पति')).not.toBe(stemHindiWord('पता'));
  });

  it.each(['सूचना सूचनाएं सूचनाओं', 'अधिकारी अधिकारियों', 'मिला मिलेगी मिलेंगे', 'रुपया रुपये रुपए'])(
    'gives one stem to %s',
    (forms) => {
      expect(new Set(forms.split(' ').map(stemHindiWord)).size).toBe(1);
    },
  );
});
