import { type Authority, isInstanceOf } from './authority';
import type { Evidence, NameMatch } from './evidence';
import { compareWeights, hasSharedWord, type TermMatch } from './matchTerms';
import { TERM_WEIGHTS } from './routingIndex';
import { GENERAL_SUBJECT_ID, type Subject } from './subject';

export interface Candidate {
  subject: Subject;
  authority: Authority;
  score: number;
}

/** Each further match counts for less, so that many weak terms do not outweigh a defining one. */
const NEXT_MATCH_FACTOR = 0.6;
const NEXT_AUTHORITY_FACTOR = 0.55;
const INHERITED_FACTOR = 0.9;
/** For a name that could mean several subjects, or is only an alternative for this one. */
const UNSUPPORTED_NAME_FACTOR = 0.4;
const GENERAL_SUBJECT_FACTOR = 0.95;
/** Overlapping matches only break ties. */
const OVERLAP_FACTOR = 0.01;

function combineWeights(matches: TermMatch[]): number {
  const countedMatches: TermMatch[] = [];
  let score = 0;
  for (const match of [...matches].sort(compareWeights)) {
    if (countedMatches.some((counted) => hasSharedWord(match, counted))) {
      score += match.weight * OVERLAP_FACTOR;
    } else {
      score += match.weight * NEXT_MATCH_FACTOR ** countedMatches.length;
      countedMatches.push(match);
    }
  }
  return score;
}

function scaleWeight(match: TermMatch, factor: number): TermMatch {
  return { ...match, weight: match.weight * factor };
}

/** Every authority that the text names or whose field it mentions. */
function listGeneralCandidates(
  subject: Subject,
  { matches, authoritiesById }: Evidence,
): Candidate[] {
  const authorityMatches = matches.filter(
    ({ kind }) => kind === 'authorityName' || kind === 'authorityTopic',
  );
  return authorityMatches.flatMap(({ id }) => {
    const authority = authoritiesById.get(id);
    const weight = combineWeights(authorityMatches.filter((match) => match.id === id));
    return authority ? [{ subject, authority, score: weight * GENERAL_SUBJECT_FACTOR }] : [];
  });
}

/** The named authorities that can hold the subject's records, in the order to suggest them. */
function selectNames(
  names: NameMatch[],
  listed: Authority[],
  acceptsAnyAuthority: boolean,
): NameMatch[] {
  const level = listed[0]?.level;
  const listedNames = listed.flatMap((listedAuthority, index) =>
    names.filter(
      ({ authority, weight }) =>
        isInstanceOf(authority, listedAuthority.id) &&
        // A passing mention of the police does not make a passport a state matter.
        (index === 0 || listedAuthority.level === level || weight > TERM_WEIGHTS.strong),
    ),
  );
  const otherNames = names.filter(
    ({ authority, role }) => acceptsAnyAuthority && authority.level === level && role !== 'payee',
  );
  return [...listedNames, ...otherNames];
}

export function listCandidates(subject: Subject, evidence: Evidence): Candidate[] {
  if (subject.id === GENERAL_SUBJECT_ID) return listGeneralCandidates(subject, evidence);
  const listMatches = (subjectIds: string[] = []): TermMatch[] =>
    evidence.matches.filter(({ kind, id }) => kind === 'subject' && subjectIds.includes(id));
  const ownMatches = listMatches([subject.id]);
  const inheritedMatches = listMatches(subject.inheritsTermsFrom);
  const authorityIds = (evidence.isRural && subject.ruralAuthorityIds) || subject.authorityIds;
  const listed = authorityIds.flatMap((id) => evidence.authoritiesById.get(id) ?? []);
  const hasTerms = ownMatches.length + inheritedMatches.length > 0;
  const names = selectNames(
    evidence.names,
    listed,
    hasTerms && subject.acceptsAnyAuthority === true,
  );
  const [name] = names;
  const isUsualAuthorityNamed = name && isInstanceOf(name.authority, authorityIds[0]);
  const isEstablished =
    isUsualAuthorityNamed ||
    (name && subject.acceptsAnyAuthority && hasTerms) ||
    ownMatches.some(({ weight }) => weight >= TERM_WEIGHTS.genericName);
  if (!isEstablished && ownMatches.every(({ isSupporting }) => isSupporting)) return [];

  const nameFactor = isUsualAuthorityNamed ? 1 : INHERITED_FACTOR;
  const isNameSupported = isUsualAuthorityNamed
    ? hasTerms || name.ownSubjectCount === 1
    : subject.acceptsAnyAuthority || name?.ownSubjectCount === 0;
  const score = combineWeights([
    ...ownMatches,
    ...(name ? [scaleWeight(name, isNameSupported ? nameFactor : UNSUPPORTED_NAME_FACTOR)] : []),
    ...(isEstablished ? inheritedMatches.map((match) => scaleWeight(match, INHERITED_FACTOR)) : []),
  ]);
  const namedAuthorities = names.map(({ authority }) => authority);
  const replacements = [...namedAuthorities, ...evidence.stateDefaults];
  const resolved = [...namedAuthorities, ...listed].map(
    (authority) =>
      replacements.find(({ replaces }) => replaces?.includes(authority.id)) ?? authority,
  );
  return [...new Set(resolved)].map((authority, rank) => ({
    subject,
    authority,
    score: score * NEXT_AUTHORITY_FACTOR ** rank,
  }));
}
