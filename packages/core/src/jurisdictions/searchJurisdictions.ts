import { tokenizeText } from '../search/text';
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
