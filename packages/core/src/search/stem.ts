import { stem } from 'porter2';

/** Words that Porter2 would merge with a word of another meaning, as "officer" with "office". */
const UNSTEMMED_WORDS = new Set(
  `accountable allowance answerable appellant applicable applicant authority business certificate
  complainant constitution cooperative copying corporation deliberately difference direction
  education educational foreigner hearing illegible informant informed informer intentionally
  jointly knowingly limitation nationalized noting objective officer partly personal posting precedent
  promotion provident publication publicity publisher purposely reasonable recording relative
  respondent responsibility responsible ruling secretly several`.split(/\s+/),
);

/** Plural, oblique, gender and future-tense endings, after a stem of two characters or more. */
const HINDI_SUFFIX_PATTERN = /(?<=..)(?:[ेए]ं?ग[ाीे]|(?<=ि)य[ाो]ं|(?<!्)य[ाीे]ं?|[ोओ]ं|[ेए]ं?|[ाीई])$/;

/** The Porter2 stem of a normalized English word, with -ise and -ize spellings folded together. */
export function stemEnglishWord(word: string): string {
  const spelling = word.replace(/(?<=.{4})is(?=(?:e[sd]?|ing|ations?)$)/, 'iz');
  const singular = spelling.replace(/ies$/, 'y').replace(/(?<!s)s$/, '');
  return UNSTEMMED_WORDS.has(singular) ? singular : stem(spelling);
}

/** The stem of a normalized Devanagari word. Unlike the phonetic key, it keeps the spelling. */
export function stemHindiWord(word: string): string {
  return word.replace(HINDI_SUFFIX_PATTERN, '').replace(/(?<=...)[ाि]$/, '');
}
