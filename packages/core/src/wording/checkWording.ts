import { findFaults } from './findFaults';
import { suggestWording } from './suggestions/suggestWording';
import { FAULT_ARTICLE_IDS, type WordingHint } from './wordingFault';

/** Returns one hint for each fault of a question in English, Hindi or romanised Hindi. */
export function checkWording(text: string): WordingHint[] {
  return findFaults(text).map(({ fault, span }) => ({
    fault,
    span,
    articleId: FAULT_ARTICLE_IDS[fault],
    suggestion: suggestWording(text, fault, span),
  }));
}
