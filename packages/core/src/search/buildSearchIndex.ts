import MiniSearch from 'minisearch';

import { type ConceptTable, createConceptMatcher } from './concepts';
import { type IndexedArticle, MINISEARCH_OPTIONS, type SearchIndex } from './searchIndex';
import { findSectionReferences } from './sectionReference';
import { TermCollector, VOCABULARY_WORD_WEIGHT } from './termCollector';
import { getConceptTerm, getProvisionTerm, isStopTerm } from './terms';
import { isDevanagari } from './text';

/** An article's text, with all languages in each field. */
export type SearchDocument = IndexedArticle &
  Record<'title' | 'summary' | 'body' | 'keywords' | 'citation', string>;

/** The ways people name one idea. Hindi phrases may be in either script. */
export interface ConceptDefinition {
  id: string;
  phrases: { en: string[]; hi: string[] };
  broaderIds: string[];
}

export interface SearchVocabulary extends Pick<
  SearchIndex,
  'rules' | 'provisions' | 'suggestions'
> {
  concepts: ConceptDefinition[];
  /** Further text to index, by article id. */
  situations: Map<string, string>;
}

interface AnalyzedText {
  text: string;
  /** One term for each word. */
  terms: string[];
}

/** More common terms say little about a body, yet they are a quarter of the index to load. */
const MAX_BODY_TERM_SHARE = 0.25;

function buildConceptTable(concepts: ConceptDefinition[], collector: TermCollector): ConceptTable {
  const phrases = new Map<string, string[]>();
  const addPhrase = (conceptId: string, terms: string[]): void => {
    for (let length = 1; length <= terms.length; length++) {
      const key = terms.slice(0, length).join(' ');
      const conceptIds = phrases.get(key) ?? [];
      if (length === terms.length && !conceptIds.includes(conceptId)) conceptIds.push(conceptId);
      phrases.set(key, conceptIds);
    }
  };
  // Romanised phrases come last, because their words resolve to those of the other phrases.
  for (const concept of concepts) {
    for (const phrase of [...concept.phrases.en, ...concept.phrases.hi.filter(isDevanagari)]) {
      addPhrase(concept.id, collector.collectEditedText(phrase, VOCABULARY_WORD_WEIGHT));
    }
  }
  for (const concept of concepts) {
    for (const phrase of concept.phrases.hi.filter((text) => !isDevanagari(text))) {
      addPhrase(concept.id, collector.collectMixedText(phrase, VOCABULARY_WORD_WEIGHT));
    }
  }
  return {
    phrases: Object.fromEntries(phrases),
    broaderIds: Object.fromEntries(concepts.map(({ id, broaderIds }) => [id, broaderIds])),
  };
}

/** The terms that occur in more than `MAX_BODY_TERM_SHARE` of `bodies`. */
function findCommonTerms(bodies: string[][]): Set<string> {
  const bodyCounts = new Map<string, number>();
  for (const term of bodies.flatMap((terms) => [...new Set(terms)])) {
    bodyCounts.set(term, (bodyCounts.get(term) ?? 0) + 1);
  }
  const maxCount = MAX_BODY_TERM_SHARE * bodies.length;
  return new Set([...bodyCounts].filter(([, count]) => count > maxCount).map(([term]) => term));
}

export function buildSearchIndex(
  documents: SearchDocument[],
  vocabulary: SearchVocabulary,
): SearchIndex {
  const collector = new TermCollector();
  const analyzeText = (text: string): AnalyzedText => ({
    text,
    terms: collector.collectEditedText(text),
  });
  const analyzedDocuments = documents.map(({ id, title, summary, citation, body, keywords }) => ({
    id,
    keywords,
    title: analyzeText(title),
    summary: analyzeText(summary),
    citation: analyzeText(citation),
    body: analyzeText(body),
    situations: analyzeText(vocabulary.situations.get(id) ?? ''),
  }));
  const concepts = buildConceptTable(vocabulary.concepts, collector);
  const findConcepts = createConceptMatcher(concepts);

  const getIndexTerms = ({ text, terms }: AnalyzedText): string[] => [
    ...terms.filter((term) => !isStopTerm(term)),
    ...findConcepts(terms.map((term) => [term])).map((match) => getConceptTerm(match.conceptId)),
    ...findSectionReferences(text).flatMap(({ provisions }) => provisions.map(getProvisionTerm)),
  ];
  const indexedDocuments = analyzedDocuments.map(({ id, keywords, body, ...fields }) => ({
    id,
    ...Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [name, getIndexTerms(field).join(' ')]),
    ),
    keywords: getIndexTerms({ text: keywords, terms: collector.collectMixedText(keywords) }).join(
      ' ',
    ),
    bodyTerms: getIndexTerms(body),
  }));

  const commonTerms = findCommonTerms(indexedDocuments.map(({ bodyTerms }) => bodyTerms));
  const miniSearch = new MiniSearch(MINISEARCH_OPTIONS);
  for (const { bodyTerms, ...fields } of indexedDocuments) {
    miniSearch.add({
      ...fields,
      body: bodyTerms.filter((term) => !commonTerms.has(term)).join(' '),
    });
  }
  return {
    rules: vocabulary.rules,
    provisions: vocabulary.provisions,
    suggestions: vocabulary.suggestions,
    concepts,
    miniSearchJson: JSON.stringify(miniSearch),
    lexicon: collector.buildLexicon(),
    articles: documents.map(({ id, section, isDecision }) => ({ id, section, isDecision })),
  };
}
