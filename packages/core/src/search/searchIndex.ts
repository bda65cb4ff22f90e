import type { Options } from 'minisearch';

import type { Localized } from '../language';
import type { ConceptTable } from './concepts';
import type { LexiconEntry } from './lexicon';

/** Promotes an article when the query has a concept from each of `conditions`. */
export interface SearchRule {
  articleId: string;
  isStrong: boolean;
  conditions: string[][];
}

/** Everything that search needs at run time, prepared by the content build. */
export interface SearchIndex {
  /** The serialized MiniSearch index. */
  miniSearchJson: string;
  lexicon: LexiconEntry[];
  concepts: ConceptTable;
  rules: SearchRule[];
  /** Article ids by provision, such as `8` or `8(1)(j)`. */
  provisions: Record<string, string[]>;
  decisionIds: string[];
  suggestions: Localized<string[]>;
}

export const FIELD_BOOSTS = { title: 2.5, keywords: 2.5, citation: 2, summary: 1.2, body: 1 };

/** Documents and queries reach MiniSearch already analysed, as terms separated by spaces. */
export const MINISEARCH_OPTIONS: Options = {
  fields: Object.keys(FIELD_BOOSTS),
  tokenize: (terms) => terms.split(' '),
  processTerm: (term) => term,
};
