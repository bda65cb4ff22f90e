import MiniSearch from 'minisearch';

import type { Localized } from '../language';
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
  phrases: Localized<string[]>;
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

export function buildSearchIndex(
  documents: SearchDocument[],
  vocabulary: SearchVocabulary,
): SearchIndex {
  const collector = new TermCollector();
  const editedFields = documents.map(({ id, section, isDecision, keywords, ...fields }) => ({
    id,
    keywords,
    fields: Object.entries({ ...fields, situations: vocabulary.situations.get(id) ?? '' }).map(
      ([name, text]) => ({
        name,
        text,
        terms: collector.collectEditedText(text),
      }),
    ),
  }));
  const concepts = buildConceptTable(vocabulary.concepts, collector);
  const findConcepts = createConceptMatcher(concepts);

  const joinTerms = (text: string, terms: string[]): string =>
    [
      ...terms.filter((term) => !isStopTerm(term)),
      ...findConcepts(terms.map((term) => [term])).map((match) => getConceptTerm(match.conceptId)),
      ...findSectionReferences(text).flatMap(({ provisions }) => provisions.map(getProvisionTerm)),
    ].join(' ');

  const miniSearch = new MiniSearch(MINISEARCH_OPTIONS);
  for (const { id, keywords, fields } of editedFields) {
    miniSearch.add({
      id,
      keywords: joinTerms(keywords, collector.collectMixedText(keywords)),
      ...Object.fromEntries(fields.map(({ name, text, terms }) => [name, joinTerms(text, terms)])),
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
