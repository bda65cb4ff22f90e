import { type Authority, isInstanceOf } from './authority';
import type { TermMatch } from './matchTerms';
import type { Subject } from './subject';

export interface NameMatch extends TermMatch {
  authority: Authority;
  /** The number of subjects whose usual authority it is. */
  ownSubjectCount: number;
}

/** What one text says. Matches are ordered heaviest first. */
export interface Evidence {
  matches: TermMatch[];
  names: NameMatch[];
  isRural: boolean;
  stateCode?: string;
  /** The authorities that replace generic ones in the state of `stateCode`. */
  stateDefaults: Authority[];
  authoritiesById: ReadonlyMap<string, Authority>;
}

export function collectEvidence(
  matches: TermMatch[],
  authorities: readonly Authority[],
  subjects: readonly Subject[],
): Evidence {
  const authoritiesById = new Map(authorities.map((authority) => [authority.id, authority]));
  const names = matches.flatMap((match) => {
    const authority = match.kind === 'authorityName' && authoritiesById.get(match.id);
    if (!authority) return [];
    const ownSubjects = subjects.filter(({ authorityIds }) =>
      isInstanceOf(authority, authorityIds[0]),
    );
    return [{ ...match, authority, ownSubjectCount: ownSubjects.length }];
  });
  const stateCodes = new Set([
    ...matches.filter(({ kind }) => kind === 'state').map(({ id }) => id),
    ...names.flatMap(({ authority }) => authority.stateCode ?? []),
  ]);
  const [stateCode] = stateCodes.size === 1 ? stateCodes : [];
  return {
    matches,
    names,
    isRural: matches.some(({ kind }) => kind === 'rural'),
    stateCode,
    stateDefaults: authorities.filter(
      (authority) => authority.isStateDefault && authority.stateCode === stateCode,
    ),
    authoritiesById,
  };
}
