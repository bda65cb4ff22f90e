import type { Language } from '../language';
import { normalizeText, tokenizeText } from '../search/text';
import type { Jurisdiction } from './jurisdiction';

const MIN_PREFIX_LENGTH = 4;

/** Former and short names, by jurisdiction code. */
const ALIASES: Partial<Record<string, string[]>> = {
  IN: ['central government', 'केंद्र सरकार'],
  OD: ['orissa', 'उड़ीसा'],
  PY: ['pondicherry'],
  UK: ['uttaranchal'],
  UP: ['यूपी'],
  WB: ['bengal', 'बंगाल'],
};

function listSearchNames({ code, name }: Jurisdiction): string[] {
  return [...Object.values(name), ...(ALIASES[code] ?? [])]
    .flatMap((text) => text.split(/ and | और /))
    .map(tokenizeText)
    .flatMap((words) => [words.join(' '), words.join('')]);
}

/** The jurisdictions whose name `query` contains or begins, or whose code it is. */
export function searchJurisdictions(
  jurisdictions: readonly Jurisdiction[],
  query: string,
): Jurisdiction[] {
  const text = tokenizeText(query).join(' ');
  return jurisdictions.filter(
    (jurisdiction) =>
      jurisdiction.code.toLowerCase() === text ||
      listSearchNames(jurisdiction).some(
        (name) =>
          ` ${text} `.includes(` ${name} `) ||
          (text.length >= MIN_PREFIX_LENGTH && name.startsWith(text)),
      ),
  );
}

/** The Union first, then by name in `language`. `query` also matches any part of a name. */
export function listJurisdictions(
  jurisdictions: readonly Jurisdiction[],
  language: Language,
  query = '',
): Jurisdiction[] {
  const collator = new Intl.Collator(language);
  const namedJurisdictions = query ? searchJurisdictions(jurisdictions, query) : [];
  const fragment = normalizeText(query.trim());
  return jurisdictions
    .filter(
      (jurisdiction) =>
        namedJurisdictions.includes(jurisdiction) ||
        normalizeText(Object.values(jurisdiction.name).join(' ')).includes(fragment),
    )
    .sort(
      (left, right) =>
        Number(right.kind === 'union') - Number(left.kind === 'union') ||
        collator.compare(left.name[language], right.name[language]),
    );
}
