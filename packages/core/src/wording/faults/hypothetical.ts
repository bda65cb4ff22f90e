import { ANY_GAP, matchAny, matchToken } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';
import { RECORD_REQUEST } from './facts';
import { HINDI_QUESTION_WORD } from './grammar';
import {
  AS_RECORDED,
  COPY,
  excludeHindiRecordDescriptions,
  excludeRecordDescriptions,
  RULE,
} from './records';

const SUPPOSITION = matchEnglish(
  `suppose|supose|supposing|assume|presuming|presume|imagine|hypothetical|hypothetically|
   assuming, what if, let us|s say, lets say,
   what will|would|shall|could|might have? happen|happened, what happen if|when|to|in`,
).notFollowedBy(matchEnglish('charge|office|duty'));

const CONDITION = matchAny(
  matchEnglish(
    `if|incase|unless, in case, in the event, as and when,
     in a|the? situation|scenario|case where|when|of|that, in such a? situation|scenario,
     in the? future, tomorrow, provided that`,
  ),
  matchEnglish('had|were|should i|we|he|she|they|the|my|a|an|it|this, once|say').atClauseStart(),
)
  .notOverlapping(
    // Conditions about the state of the records, and "if" in the sense of "whether".
    matchEnglish('if any|so|yes|not|available|possible|required|applicable|needed').atClauseEnd(),
  )
  .notFollowedBy(matchEnglish('no|number #, #').precededBy(matchEnglish('case')))
  .notFollowedBy(AS_RECORDED, 4)
  .notPrecededBy(matchEnglish('know|inform|state|confirm|grateful|obliged|thankful'));

const MODAL = matchEnglish('will|would|shall|can|could|might|wil|wud, going to');

const CONSEQUENCE_QUESTION = matchAny(
  matchEnglish('what|who|whom|whose|how|whether|where|which').concat(MODAL, 7),
  MODAL.atClauseStart(),
  MODAL.concat(
    matchEnglish('i|we|he|she|they|it|the|my|our|his|her|their|a|an|there|this|that|you'),
  ),
  matchEnglish('then').concat(MODAL),
  matchEnglish(
    `am i, do|does i|we|he|she|they still? get|lose|have|need|become,
     is|are he|she|they|we still? eligible|entitled|liable, who pay|bear`,
  ),
).notFollowedBy(
  matchAny(
    COPY,
    matchEnglish(
      'provide|provided|supply|supplied|inspect|inspected|furnish|please|kindly|share|send|collect',
    ),
  ),
  2,
);

const OPEN_QUESTION = matchAny(
  matchEnglish('what|how|whether'),
  matchEnglish('who|whom|which|is|are|does|do').atClauseStart(),
  matchEnglish('then who|whom|which|is|are|does|do'),
);

/** A condition in the past or perfect tense is about what happened, which the records show. */
const SUPPOSED_EVENT = CONDITION.notFollowedBy(matchEnglish('was|were|has|did|already|yes|so'), 6)
  .inSentenceWith(OPEN_QUESTION)
  .notInQuestionWith(RECORD_REQUEST);

const PREDICTION = matchAny(
  matchEnglish(
    'will|would i|we|he|she|they|my|our|his|her|a|an|it, would the|this|that|there',
  ).atClauseStart(),
  matchEnglish('will the').atClauseStart().notPrecededBy(matchEnglish('when|date'), ANY_GAP),
  matchEnglish('when|after|on')
    .atClauseStart()
    .notFollowedBy(matchAny(MODAL, matchEnglish('what|which|is|was|were|did')))
    .concat(CONSEQUENCE_QUESTION, ANY_GAP),
  matchEnglish('whether i|we|he|she will|would, my|the chance of'),
).notInQuestionWith(RECORD_REQUEST);

const FUTURE_LIABILITY = matchEnglish(
  `who will|would|shall be|take|bear held|the? responsible|liable|accountable|answerable|
   responsibility|blamed|loss`,
);
const CONDITIONAL_QUESTION = matchEnglish('what|who|how|which|whether').concat(
  matchEnglish('would').notPrecededBy(matchEnglish('i|we')),
  4,
);
const COUNTERFACTUAL = matchEnglish('would')
  .notPrecededBy(matchEnglish('i|we'))
  .concat(matchEnglish('have been|got|received|done|happened|become'), 4);

const HINDI_SUPPOSITION = matchHindi(
  'मान लीजिए|लो|लें|लिया, मानलो|मानो|मानिए|सोचिए|सोचो, कल्पना|फर्ज करें|कीजिए|करो, काल्पनिक',
);

const FUTURE_TENSE = matchToken(/.([ेए]ं?ग[ाीे]|[ूुऊ][ंँ]ग[ाी]|eg[ai]|[ae]nge|ung[ai])$/i).notOverlapping(
  matchToken(/(नरेगा|na?rega|[hr]ange|llenge|venge)$/i),
);

const HINDI_OUTCOME = matchAny(
  FUTURE_TENSE,
  matchHindi(
    `होगा|होगी|होंगे|सकता|सकती|सकते|होता|होती|मिलता|मिलती|बनता|बनती|jayga|jaygi,
     हो|मिल|बच जाता|जाती|पाता|पाती`,
  ).notFollowedBy(matchAny(RECORD_REQUEST, RULE), ANY_GAP),
);

const HINDI_CONDITION = matchAny(
  matchWords(
    'if|suppose, in case',
    'यदि|अगर|तो|toh|कदाचित, की|ऐसी|उस स्थिति|दशा|सूरत|हालत में, भविष्य|future में',
  ),
  matchToken(/.(ने|ne)$/).concat(matchHindi('पर|pe')),
);

/** The cost of copies and the time of an inspection are questions about the request itself. */
const REQUEST_PROCEDURE = matchWords(
  'inspection',
  'निरीक्षण|अवलोकन|आभारी, अतिरिक्त शुल्क, जमा कर? दूंगा|दूंगी|करूंगा|करूंगी, कृपा होगी',
);

/** Asks what would happen in a supposed situation. */
export const HYPOTHETICAL = matchAny(
  excludeRecordDescriptions(
    matchAny(
      SUPPOSITION,
      SUPPOSED_EVENT,
      PREDICTION,
      FUTURE_LIABILITY,
      CONDITIONAL_QUESTION,
      COUNTERFACTUAL,
      CONDITION.inSentenceWith(excludeRecordDescriptions(CONSEQUENCE_QUESTION)),
    ),
  ),
  HINDI_SUPPOSITION.notFollowedBy(matchHindi('गया|है')),
  HINDI_CONDITION.concat(excludeHindiRecordDescriptions(HINDI_OUTCOME), ANY_GAP)
    .inSentenceWith(matchAny(HINDI_QUESTION_WORD, matchHindi('या|अथवा|तो')))
    .notInSentenceWith(REQUEST_PROCEDURE),
  matchHindi(
    `जिम्मेदार|जिम्मेवार|उत्तरदायी कौन होगा, कौन जिम्मेदार|जिम्मेवार|उत्तरदायी होगा,
     जिम्मेदारी किसकी|कौन होगी|लेगा`,
  ),
);
