import { ANY_GAP, matchAny, matchToken } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';
import {
  ASKING_VERB,
  DETERMINER,
  DO_REQUEST,
  HINDI_QUESTION_WORD,
  QUESTION_WORD,
  REQUEST_OPENING,
  WISH,
} from './grammar';
import { HYPOTHETICAL } from './hypothetical';
import { RECORD_OR_INFORMATION } from './records';
import { BENEFIT, HINDI_REMEDY_NOUN, URGENCY } from './remedies';
import { REQUIRES_COMPILATION } from './requiresCompilation';
import { SEEKS_OPINION } from './seeksOpinion';

const INFORMATION_VERB = matchAny(
  ASKING_VERB,
  matchWords(
    `let|allow|permit|confirm|certify|show|list|name|forward|enclose|attach|refer|note|find|see|
     quote|cite|email|mail|answer|make|arrange|treat|identify|describe|communicate|apprise|
     convey|produce|verify|facilitate|be|also|do|for`,
    `प्रदान|प्रदाय|उपलब्ध|मुहैया|सूचित|अवगत|प्रेषित|संलग्न|स्पष्ट|प्रमाणित|सत्यापित|निरीक्षण|उल्लेख|पुष्टि|साझा|कृपा|
     कष्ट|श्रम|krupa|krpa`,
  ),
  // Misspellings of "provide", "furnish", "inform" and "give".
  matchToken(/^(pr[ov]|porv|f[ue]rn|inf|giv)/i),
);

/** A request with a verb outside the vocabularies, in a question that mentions no information at all. */
export const UNLISTED_DEMAND = matchAny(
  matchToken(/^[a-z]{3,}$/i)
    .precededBy(REQUEST_OPENING)
    .followedBy(DETERMINER)
    .notOverlapping(matchAny(INFORMATION_VERB, REQUEST_OPENING)),
  matchEnglish('must|should|pray|beg|urge|kindly|please')
    .followedBy(DETERMINER, ANY_GAP)
    .withMinTokenCount(7)
    .notInQuestionWith(
      matchAny(
        INFORMATION_VERB.notOverlapping(matchEnglish('be|also|do|for|make|arrange')),
        matchEnglish(
          'supplied|intimated|told|stated|shared|sent|shown|disclosed|available|communicated',
        ),
      ),
    ),
  matchEnglish('must|should be')
    .notFollowedBy(
      matchEnglish(
        `provided|supplied|furnished|given|sent|certified|attested|legible|signed|in|shown|
         stated|mentioned|disclosed|intimated`,
      ),
      1,
    )
    .withMinTokenCount(7),
  DO_REQUEST.notPrecededBy(INFORMATION_VERB).atClauseEnd(),
  matchEnglish('i|we').concat(matchEnglish('demand|insist'), 3),
  WISH.concat(matchEnglish('new|permanent|proper|immediate|strict|regular|better|urgent'), 1),
  matchEnglish(
    'i|we want|wish|pray that, i|we may|should|must please|kindly|also? be',
  ).notFollowedBy(matchEnglish('informed|told|intimated|apprised')),
  matchToken(/..(न[ाीे]|n[aie])$/)
    .concat(matchHindi('चाहिए'))
    .notFollowedBy(matchHindi('था|थी|थे')),
  matchHindi('चाहता|चाहती|चाहते हूं|है कि, मेरी|हमारी मांग है'),
  HINDI_REMEDY_NOUN.concat(
    matchAny(matchHindi('हो|मिले, हो जाए').atClauseEnd(), matchHindi('हो और')),
    1,
  ).notPrecededBy(matchHindi('यदि|अगर|जो|जिसमें'), ANY_GAP),
  matchEnglish('should|must be given|provided|made|done|sent|allowed').inQuestionWith(
    matchAny(BENEFIT, URGENCY),
  ),
).notInQuestionWith(
  matchAny(
    RECORD_OR_INFORMATION,
    QUESTION_WORD,
    HINDI_QUESTION_WORD,
    SEEKS_OPINION,
    HYPOTHETICAL,
    REQUIRES_COMPILATION,
  ),
);
