import { CONSONANT_KEY_PREFIX, type LexiconData, selectNearestWords } from './lexicon';
import { getConsonantKey, getPhoneticKey } from './phoneticKey';
import { ENGLISH_STOP_WORDS, HINDI_STOP_WORDS } from './stopWords';
import { getEnglishTerm, getHindiTerm, getTermByScript, isStopTerm } from './terms';
import { isDevanagari, tokenizeText } from './text';

/** A misspelt word more probably stands for a vocabulary word than for a word of running text. */
export const VOCABULARY_WORD_WEIGHT = 50;

/** Turns text into terms while the index is built, and collects the words for the lexicon. */
export class TermCollector {
  private readonly words = new Map<string, { term: string; spelling: string; weight: number }>();
  private readonly wordsBySpelling = new Map<string, string[]>();
  private readonly terms = new Set<string>();

  /** For text whose Latin words are English. */
  collectEditedText(text: string, weight = 1): string[] {
    return tokenizeText(text).map((word) => this.collectWord(word, weight));
  }

  /** For text whose Latin words are romanised Hindi unless already collected as English. */
  collectMixedText(text: string, weight = 1): string[] {
    return tokenizeText(text).map((word) => {
      if (HINDI_STOP_WORDS.has(word)) return getHindiTerm(word);
      if (
        isDevanagari(word) ||
        ENGLISH_STOP_WORDS.has(word) ||
        this.terms.has(getEnglishTerm(word))
      ) {
        return this.collectWord(word, weight);
      }
      const key = getPhoneticKey(word);
      const [hindiWord = key] = selectNearestWords(word, this.wordsBySpelling.get(key) ?? []);
      return this.collectWord(hindiWord, weight);
    });
  }

  buildLexicon(): LexiconData {
    const entries = new Map<string, string[]>();
    const addEntry = (spelling: string, words: string[]): void => {
      if (!entries.has(spelling))
        entries.set(spelling, words.join() === spelling ? words : [spelling, ...words]);
    };
    const contentWords = [...this.words]
      .filter(([, { term }]) => !isStopTerm(term))
      .sort(([, first], [, second]) => second.weight - first.weight);
    for (const [word, { term, spelling, weight }] of contentWords) {
      const homophones = this.wordsBySpelling.get(spelling) ?? [];
      const isAmbiguous = homophones.some((homophone) => this.words.get(homophone)?.term !== term);
      addEntry(spelling, isAmbiguous ? homophones : [word]);
      if (/^[a-z]/.test(word) && weight >= VOCABULARY_WORD_WEIGHT) {
        addEntry(CONSONANT_KEY_PREFIX + getConsonantKey(word), [word]);
      }
    }
    return {
      terms: [...this.terms].filter((term) => !isStopTerm(term)),
      entries: [...entries.values()],
    };
  }

  private collectWord(word: string, weight: number): string {
    let entry = this.words.get(word);
    if (!entry) {
      const spelling = isDevanagari(word) ? getPhoneticKey(word) : word;
      entry = { term: getTermByScript(word), spelling, weight: 0 };
      this.words.set(word, entry);
      this.terms.add(entry.term);
      if (!isStopTerm(entry.term)) {
        this.wordsBySpelling.set(spelling, [...(this.wordsBySpelling.get(spelling) ?? []), word]);
      }
    }
    entry.weight += weight;
    return entry.term;
  }
}
