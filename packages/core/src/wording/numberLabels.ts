import type { TextRange } from '../search/text';
import { findAadhaarNumbers } from './aadhaar';

const MAX_LABEL_LENGTH = 30;

const OTHER_NUMBER_LABEL =
  /\b(uan|account|a\/c|acct|khata|ppo|pran|consumer|claim|policy|receipt|reference|registration|application|transaction|utr|roll|ration)\b|यूएएन|खात[ाे]|अकाउंट|पीपीओ|उपभोक्ता|दावा|पॉलिसी|रसीद|संदर्भ|पंजीकरण|आवेदन|राशन/i;
const AADHAAR_LABEL = /\b(aa?dhaa?r|uid)|आधार/i;

/** `findAadhaarNumbers` without those that `text` introduces as a UAN, account number or the like. */
export function findProbableAadhaarNumbers(text: string): TextRange[] {
  return findAadhaarNumbers(text).filter(({ start }) => {
    const precedingText = text.slice(Math.max(0, start - MAX_LABEL_LENGTH), start);
    const label = precedingText.split(/\p{Nd}/u).at(-1) ?? '';
    return AADHAAR_LABEL.test(label) || !OTHER_NUMBER_LABEL.test(label);
  });
}
