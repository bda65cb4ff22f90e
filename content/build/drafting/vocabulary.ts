import { type Target, TERM_WEIGHTS } from '@arzi/core/drafting/routingIndex';
import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import { normalizeText } from '@arzi/core/search/text';

import { type BuildContext, readYamlSource } from '../files';
import { resolveReference } from '../references';
import {
  type AuthoritySource,
  commonWordsSchema,
  locationsSchema,
  type SubjectSource,
  termsByIdSchema,
  type WeightedTerms,
} from './sourceSchemas';

interface TermGroup {
  target: Target;
  weight: number;
  terms: string[];
  sourcePath: string;
}

export interface Vocabulary {
  groups: TermGroup[];
  concepts: Record<string, string[]>;
  /** Normalized. */
  commonWords: Set<string>;
}

const LOCATIONS_PATH = 'subjects/locations.yaml';
const TIERS = ['defining', 'strong', 'weak', 'supporting'] as const;

function listTopicGroups(target: Target, terms: WeightedTerms, sourcePath: string): TermGroup[] {
  return TIERS.map((tier) => ({
    target,
    weight: TERM_WEIGHTS[tier],
    terms: terms[tier],
    sourcePath,
  }));
}

function listAuthorityGroups(authority: AuthoritySource, commonWords: Set<string>): TermGroup[] {
  const { id, shortName, sourcePath } = authority;
  const names = [
    ...Object.values(authority.name).map((name) => name.replace(/ \(.*\)/, '')),
    ...(shortName && !commonWords.has(normalizeText(shortName)) ? [shortName] : []),
    ...authority.aliases,
  ];
  const target: Target = { kind: 'authorityName', id };
  const isStateOffice = authority.isGeneric && authority.level === 'state';
  const weight = isStateOffice ? TERM_WEIGHTS.genericName : TERM_WEIGHTS.name;
  return [
    { target, weight, terms: names, sourcePath },
    { target, weight: TERM_WEIGHTS.name, terms: authority.regulatedBodies, sourcePath },
    ...listTopicGroups({ kind: 'authorityTopic', id }, authority.terms, sourcePath),
  ];
}

export function readVocabulary(
  context: BuildContext,
  subjects: SubjectSource[],
  authorities: AuthoritySource[],
  jurisdictions: Jurisdiction[],
): Vocabulary {
  const { words } = readYamlSource(context, 'subjects/common-words.yaml', commonWordsSchema);
  const commonWords = new Set(words.map(normalizeText));
  const locations = readYamlSource(context, LOCATIONS_PATH, locationsSchema);
  const states = jurisdictions
    .filter(({ kind }) => kind !== 'union')
    .map(({ code, name }) => ({ id: code, name }));
  for (const code of Object.keys(locations.states)) resolveReference(states, code, LOCATIONS_PATH);
  for (const { stateCode, sourcePath } of authorities) {
    if (stateCode) resolveReference(states, stateCode, sourcePath);
  }
  const createLocationGroup = (kind: Target['kind'], terms: string[], id = ''): TermGroup => ({
    target: { kind, id },
    weight: TERM_WEIGHTS.weak,
    terms,
    sourcePath: LOCATIONS_PATH,
  });
  return {
    commonWords,
    concepts: readYamlSource(context, 'subjects/concepts.yaml', termsByIdSchema),
    groups: [
      ...subjects.flatMap(({ id, terms, sourcePath }) =>
        listTopicGroups({ kind: 'subject', id }, terms, sourcePath),
      ),
      ...authorities.flatMap((authority) => listAuthorityGroups(authority, commonWords)),
      ...states.map(({ id, name }) =>
        createLocationGroup('state', [...Object.values(name), ...(locations.states[id] ?? [])], id),
      ),
      createLocationGroup('rural', locations.rural),
      createLocationGroup('ignored', locations.ignored),
    ],
  };
}
