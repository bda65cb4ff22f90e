import type { TextRange } from '../search/text';

/** In display order: a privacy leak first, then the faults most likely to cause a refusal. */
export const WORDING_FAULTS = [
  'containsAadhaar',
  'abusiveLanguage',
  'thirdPartyPersonal',
  'hypothetical',
  'seeksOpinion',
  'requiresCompilation',
  'demandsAction',
  'tooBroad',
] as const;

export type WordingFault = (typeof WORDING_FAULTS)[number];

export interface WordingHint {
  fault: WordingFault;
  /** The first occurrence of the fault. */
  span: TextRange;
  articleId: string;
  /** A replacement for the whole question that has no fault, or null if none is safe. */
  suggestion: string | null;
}

export const FAULT_ARTICLE_IDS: Record<WordingFault, string> = {
  containsAadhaar: 'protect-your-privacy',
  abusiveLanguage: 'request-not-grievance',
  thirdPartyPersonal: 'asking-about-another-person',
  hypothetical: 'what-is-information',
  seeksOpinion: 'ask-for-records',
  requiresCompilation: 'what-is-information',
  demandsAction: 'request-not-grievance',
  tooBroad: 'keep-it-specific',
};
