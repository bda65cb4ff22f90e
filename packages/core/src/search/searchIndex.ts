import type { Options } from 'minisearch';

import type { Localized } from '../language';
import type { ConceptTable } from './concepts';
import type { LexiconData } from './lexicon';

export interface IndexedArticle {
  id: string;
  /** The first of its main sections. */
  section: string;
  isDecision: boolean;
}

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
  lexicon: LexiconData;
  concepts: ConceptTable;
  rules: SearchRule[];
  /** Article ids by provision, such as `8` or `8(1)(j)`. */
  provisions: Record<string, string[]>;
  articles: IndexedArticle[];
  suggestions: Localized<string[]>;
}

export const FIELD_BOOSTS = {
  title: 1.5,
  summary: 1.2,
  body: 2,
  keywords: 3,
  situations: 2.5,
  citation: 3,
};

/** Documents and queries reach MiniSearch already analysed, as terms separated by spaces. */
export const MINISEARCH_OPTIONS: Options = {
  fields: Object.keys(FIELD_BOOSTS),
  tokenize: (terms) => terms.split(' '),
  processTerm: (term) => term,
};
