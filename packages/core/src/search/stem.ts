import { stem } from 'porter2';

/** The Porter2 stem of a normalized English word, with -ise and -ize spellings folded together. */
export function stemEnglishWord(word: string): string {
  return stem(word.replace(/(?<=.{4})is(?=(?:e[sd]?|ing|ations?)$)/, 'iz'));
}
