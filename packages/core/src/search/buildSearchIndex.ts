import MiniSearch from 'minisearch';

import type { Localized } from '../language';
import { type ConceptTable, createConceptMatcher } from './concepts';
import { CONSONANT_KEY_PREFIX, type LexiconEntry } from './lexicon';
import { getConsonantKey } from './phoneticKey';
import { type FIELD_BOOSTS, MINISEARCH_OPTIONS, type SearchIndex } from './searchIndex';
import { findSectionReferences } from './sectionReference';
import { ENGLISH_STOP_WORDS, HINDI_STOP_WORDS } from './stopWords';
import {
  getConceptTerm,
  getEnglishTerm,
  getHindiTerm,
  getProvisionTerm,
  getTermByScript,
  isStopTerm,
} from './terms';
import { tokenizeText } from './text';

/** An article's text, with all languages in each field. */
export interface SearchDocument extends Record<keyof typeof FIELD_BOOSTS, string> {
  id: string;
  isDecision: boolean;
}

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
}

/** A misspelt word more probably stands for a vocabulary word than for a word of running text. */
const VOCABULARY_WORD_WEIGHT = 50;

/** Turns text into terms, and counts the words for the lexicon. */
class TermCollector {
  private readonly words = new Map<string, { term: string; weight: number }>();
  private readonly terms = new Set<string>();

  /** For text whose Latin words are English. */
  collectEditedText(text: string, weight = 1): string[] {
    return tokenizeText(text).map((word) => this.collectWord(word, weight, getTermByScript));
  }

  /** For text whose Latin words are romanised Hindi unless already collected as English. */
  collectMixedText(text: string, weight = 1): string[] {
    return tokenizeText(text).map((word) => {
      if (HINDI_STOP_WORDS.has(word)) return getHindiTerm(word);
      const isEnglish = ENGLISH_STOP_WORDS.has(word) || this.terms.has(getEnglishTerm(word));
      return this.collectWord(word, weight, isEnglish ? getEnglishTerm : getHindiTerm);
    });
  }

  buildLexicon(): LexiconEntry[] {
    const entries = new Map<string, LexiconEntry>();
    const words = [...this.words].sort(([, first], [, second]) => second.weight - first.weight);
    for (const [word, { term, weight }] of words.filter(([, { term }]) => !isStopTerm(term))) {
      const isEnglish = /^[a-z]/.test(term);
      const spellings = [isEnglish ? word : term];
      if (isEnglish && weight >= VOCABULARY_WORD_WEIGHT)
        spellings.push(CONSONANT_KEY_PREFIX + getConsonantKey(word));
      for (const spelling of spellings.filter((candidate) => !entries.has(candidate))) {
        entries.set(spelling, spelling === term ? [term] : [spelling, term]);
      }
    }
    return [...entries.values()];
  }

  private collectWord(word: string, weight: number, getTerm: (word: string) => string): string {
    const entry = this.words.get(word) ?? { term: getTerm(word), weight: 0 };
    entry.weight += weight;
    this.words.set(word, entry);
    this.terms.add(entry.term);
    return entry.term;
  }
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
  // English first, so that the English words inside Hindi phrases are recognised.
  for (const {
    id,
    phrases: { en },
  } of concepts) {
    for (const phrase of en)
      addPhrase(id, collector.collectEditedText(phrase, VOCABULARY_WORD_WEIGHT));
  }
  for (const {
    id,
    phrases: { hi },
  } of concepts) {
    for (const phrase of hi)
      addPhrase(id, collector.collectMixedText(phrase, VOCABULARY_WORD_WEIGHT));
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
  const editedFields = documents.map(({ id, isDecision, keywords, ...fields }) => ({
    id,
    keywords,
    fields: Object.entries(fields).map(([name, text]) => ({
      name,
      text,
      terms: collector.collectEditedText(text),
    })),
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
    ...vocabulary,
    concepts,
    miniSearchJson: JSON.stringify(miniSearch),
    lexicon: collector.buildLexicon(),
    decisionIds: documents.filter(({ isDecision }) => isDecision).map(({ id }) => id),
  };
}
