import type { AuthorityLevel } from '../cases/caseSchema';
import type { Localized } from '../language';

export interface Authority {
  id: string;
  level: AuthorityLevel;
  name: Localized;
  shortName?: string;
  /** The name is a kind of office, so the user must add which one: its district, city or branch. */
  isGeneric?: boolean;
  /** Set when `name` is only a description, which the user must replace with a name like this one. */
  nameExample?: Localized;
  /** The officer who is usually the PIO. Titles vary, so it is only a suggestion. */
  pioDesignation?: Localized;
  /** A user-facing warning that applies whatever the subject. */
  trap?: Localized;
  /** Ids of the generic authorities that this one is an instance of. */
  replaces?: string[];
  /** The state that the authority serves. A central one can have it too, as Delhi Police does. */
  stateCode?: string;
  /** Naming `stateCode`'s state is enough for this authority to replace the generic one. */
  isStateDefault?: boolean;
  /** Normalized short name, names and aliases, for matching as the user types. */
  searchNames: string[];
}

/** True when `authority` is the one with `authorityId`, or replaces it. */
export function isInstanceOf(authority: Authority, authorityId: string | undefined): boolean {
  return [authority.id, ...(authority.replaces ?? [])].some((id) => id === authorityId);
}
