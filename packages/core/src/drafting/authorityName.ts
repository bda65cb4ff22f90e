import { type Language, LANGUAGES } from '../language';
import { BLANK } from '../letters/letter';
import type { Authority } from './authority';

// The missing part of a name is `BLANK`, so screens and letters can show the stored name unchanged.
const LOCATION_BLANK_SUFFIX = `, ${BLANK}`;
const DESCRIPTION_BLANK_PATTERN = new RegExp(`^${BLANK} \\((.+)\\)$`);

interface AuthorityNameParts {
  /** The name without its blank. Empty while there is a `description`. */
  text: string;
  /** The kind of office whose name is missing. */
  description?: string;
  isLocationMissing: boolean;
}

interface ParsedAuthorityName {
  authority: Authority;
  language: Language;
  location: string;
}

/** The name to store. Without `location`, a generic authority's name contains `BLANK`. */
export function formatAuthorityName(
  authority: Authority,
  language: Language,
  location = '',
): string {
  const name = authority.name[language];
  if (location.trim()) return `${name}, ${location}`;
  if (authority.nameExample) return `${BLANK} (${name})`;
  return authority.isGeneric ? name + LOCATION_BLANK_SUFFIX : name;
}

/** Separates the blank that `formatAuthorityName` wrote from the rest of `name`. */
export function splitAuthorityName(name: string): AuthorityNameParts {
  const description = DESCRIPTION_BLANK_PATTERN.exec(name)?.[1];
  if (description) return { text: '', description, isLocationMissing: false };
  const isLocationMissing = name.endsWith(LOCATION_BLANK_SUFFIX);
  const text = isLocationMissing ? name.slice(0, -LOCATION_BLANK_SUFFIX.length) : name;
  return { text, isLocationMissing };
}

/** The inverse of `formatAuthorityName`. Also reads a listed name that has no blank or location. */
export function parseAuthorityName(
  authorities: readonly Authority[],
  name: string,
): ParsedAuthorityName | undefined {
  const parts = splitAuthorityName(name);
  const text = parts.description ?? parts.text;
  for (const authority of authorities) {
    const language = LANGUAGES.find((code) => `${text}, `.startsWith(`${authority.name[code]}, `));
    if (language)
      return { authority, language, location: text.slice(`${authority.name[language]}, `.length) };
  }
  return undefined;
}

/** The central authority that replaces the state office `name` in `stateCode`, as Delhi Police does. */
export function findCentralReplacement(
  authorities: readonly Authority[],
  name: string,
  stateCode: string | null,
): ParsedAuthorityName | undefined {
  const parsed = parseAuthorityName(authorities, name);
  // A description may fit several bodies in one state, so the user names it.
  if (!parsed || parsed.authority.nameExample) return undefined;
  const authority = authorities.find(
    (candidate) =>
      candidate.level === 'central' &&
      candidate.isStateDefault &&
      candidate.stateCode === stateCode &&
      candidate.replaces?.includes(parsed.authority.id),
  );
  return authority && { ...parsed, authority };
}
