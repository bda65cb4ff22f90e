import type { AuthorityLevel } from '../cases/caseSchema';
import type { Localized } from '../language';
import type { Authority } from './authority';
import { collectEvidence } from './evidence';
import { matchTerms } from './matchTerms';
import type { RoutingIndex } from './routingIndex';
import { listCandidates } from './scoreSubjects';
import type { Subject } from './subject';

export interface RoutingData {
  index: RoutingIndex;
  subjects: readonly Subject[];
  authorities: readonly Authority[];
}

export interface AuthoritySuggestion {
  subject: Subject;
  authority: Authority;
  level: AuthorityLevel;
  /** Present at the state level, when the text locates the problem in exactly one state. */
  stateCode?: string;
  pioDesignation: Localized;
  trap: Localized;
}

const MAX_SUGGESTION_COUNT = 5;
/** A candidate below this share of the best score is noise. */
const MIN_SCORE_RATIO = 0.25;

const DEFAULT_PIO_DESIGNATIONS: Record<AuthorityLevel, Localized> = {
  central: { en: 'Central Public Information Officer', hi: 'केंद्रीय लोक सूचना अधिकारी' },
  state: { en: 'State Public Information Officer', hi: 'राज्य लोक सूचना अधिकारी' },
};

function getPioDesignation(subject: Subject, authority: Authority): Localized {
  const [usualId = ''] = subject.authorityIds;
  const isUsualAuthority =
    authority.id === usualId ||
    (authority.level === 'state' && authority.replaces?.includes(usualId));
  return (
    (isUsualAuthority ? subject.pioDesignation : undefined) ??
    authority.pioDesignation ??
    DEFAULT_PIO_DESIGNATIONS[authority.level]
  );
}

function createSuggestion(
  subject: Subject,
  authority: Authority,
  stateCode?: string,
): AuthoritySuggestion {
  return {
    subject,
    authority,
    level: authority.level,
    stateCode: authority.level === 'state' ? (authority.stateCode ?? stateCode) : undefined,
    pioDesignation: getPioDesignation(subject, authority),
    trap: authority.trap ?? subject.trap,
  };
}

/**
 * The authorities likely to hold the records of a problem described in English, Hindi or romanised
 * Hindi: best first, each once. Empty when nothing in `text` is recognised.
 */
export function findAuthorities(data: RoutingData, text: string): AuthoritySuggestion[] {
  const evidence = collectEvidence(matchTerms(text, data.index), data.authorities, data.subjects);
  const candidates = data.subjects
    .flatMap((subject) => listCandidates(subject, evidence))
    .sort((first, second) => second.score - first.score);
  const minScore = (candidates[0]?.score ?? 0) * MIN_SCORE_RATIO;
  return candidates
    .filter(({ score }) => score >= minScore)
    .filter(
      ({ authority }, index) =>
        candidates.findIndex((other) => other.authority === authority) === index,
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ subject, authority }) => createSuggestion(subject, authority, evidence.stateCode));
}

/** The authorities that can hold a subject's records, the usual one first. */
export function listSubjectAuthorities(
  subject: Subject,
  authorities: readonly Authority[],
): AuthoritySuggestion[] {
  return [...new Set([...subject.authorityIds, ...(subject.ruralAuthorityIds ?? [])])]
    .flatMap((authorityId) => authorities.filter(({ id }) => id === authorityId))
    .map((authority) => createSuggestion(subject, authority));
}
