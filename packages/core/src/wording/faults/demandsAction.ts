import { ANY_GAP, matchAny } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';
import { DEMANDS_ACTION_IN_HINDI } from './demandsActionHindi';
import { UNLISTED_DEMAND } from './demandsActionUnlisted';
import {
  CONJUNCTION,
  DETERMINER,
  matchImperative,
  QUESTION_WORD,
  REQUEST_OPENING,
  WISH,
} from './grammar';
import { HYPOTHETICAL } from './hypothetical';
import { OFFICIAL } from './people';
import {
  COPY,
  excludeRecordDescriptions,
  INFORMATION,
  RECORD,
  RECORD_OR_INFORMATION,
} from './records';
import { BENEFIT, REMEDY_NOUN_OR_VERB, REMEDY_PARTICIPLE, REMEDY_VERB, URGENCY } from './remedies';
import { REQUIRES_COMPILATION } from './requiresCompilation';
import { SEEKS_OPINION } from './seeksOpinion';

/** What an applicant may ask the officer to do with the request itself. */
const REQUEST_HANDLING = matchAny(
  matchWords(
    `this rti? application|request|point|part|question|query,
     concerned|another|other|appropriate|correct|right|relevant public? authority|pio|cpio,
     exempt|exempted|severed|inspect, rti|copying fee,
     fix|allot a|the? suitable|convenient? date|time|day|slot,
     arrange to? supply|provide|furnish|send|give|share|inform|intimate,
     inspection of the|these|all? file|record|document|register`,
    `अंतरित|अवलोकन, यह|इस आवेदन, धारा # #,
     आवेदन|application|rti को? ट्रांसफर|transfer|forward|हस्तांतरित|स्थानांतरित|अग्रेषित`,
  ),
  matchEnglish('section|s # #'),
  matchWords('fee', 'शुल्क|फीस').inQuestionWith(matchWords('bpl|poverty', 'बीपीएल|गरीबी')),
  matchAny(COPY, INFORMATION)
    .concat(matchHindi('देने|भेजने|दिलाने|उपलब्ध|प्रदान'), 3)
    .concat(matchHindi('व्यवस्था|प्रबंध|सुनिश्चित'), 3),
);

const IMPERATIVE = matchAny(
  matchImperative(REMEDY_VERB),
  REMEDY_NOUN_OR_VERB.precededBy(REQUEST_OPENING),
  matchImperative(REMEDY_NOUN_OR_VERB).followedBy(
    matchAny(
      DETERMINER,
      URGENCY,
      matchEnglish('rs|new|strict|proper|fresh|immediate|compensation|fir|illegal'),
    ),
  ),
  matchImperative(REMEDY_NOUN_OR_VERB)
    .inSentenceWith(URGENCY)
    .notInSentenceWith(RECORD_OR_INFORMATION),
  excludeRecordDescriptions(
    matchAny(REMEDY_VERB, REMEDY_NOUN_OR_VERB.followedBy(DETERMINER)).precededBy(
      matchAny(CONJUNCTION, matchEnglish('or|either, should|must immediately?')),
    ),
  ).notPrecededBy(matchEnglish('which|who|whether|what|when|to'), 8),
).notFollowedBy(
  matchAny(COPY, matchEnglish('information|list|detail|inspection|record|document|status|data')),
  3,
);

const SUBORDINATOR = matchAny(QUESTION_WORD, matchEnglish('list|number|name|date|detail'));

const PASSIVE_DEMAND = matchEnglish('be')
  .notPrecededBy(
    matchEnglish(
      `will|would|can|could|cannot not?,
       yet|likely|proposed|due|was|were|scheduled|expected|remain|required|supposed to`,
    ),
  )
  .concat(REMEDY_PARTICIPLE, 1)
  .notPrecededBy(
    matchAny(
      COPY,
      SUBORDINATOR.notOverlapping(matchEnglish('my|s name|date|number')),
      matchEnglish('information'),
    ),
    ANY_GAP,
  )
  .notPrecededBy(
    matchEnglish('to').notPrecededBy(matchEnglish('need|has|have|ought|deserve|require')),
  );

/** "The list must be quashed." */
const OBLIGATION = excludeRecordDescriptions(
  matchAny(
    matchEnglish('must|should be, need|deserve|ought to be')
      .concat(REMEDY_PARTICIPLE, 1)
      .notPrecededBy(matchEnglish('information|detail|reply'), 6),
    matchEnglish('i|we should|must|may kindly|please? be given|provided|allowed').concat(
      BENEFIT,
      2,
    ),
  ),
)
  .notInSentenceWith(matchAny(QUESTION_WORD, SEEKS_OPINION))
  .notPrecededBy(RECORD.concat(matchEnglish('that'), 8), ANY_GAP);

/** "Tell the builder to…", "get it repaired". */
const DELEGATED_DEMAND = matchAny(
  matchImperative(matchEnglish('make the|your|this')).followedBy(OFFICIAL, 1),
  matchImperative(matchEnglish('tell|ask|force|advise|warn the|your|my|him|them'))
    .followedBy(
      matchAny(OFFICIAL, matchEnglish('builder|bank|employer|company|school|police|owner')),
      1,
    )
    .concat(matchEnglish('to'), 3),
  matchEnglish(
    'order|direction|instruction may|should|must? kindly|please? be passed|issued',
  ).notPrecededBy(matchAny(COPY, SUBORDINATOR), ANY_GAP),
  matchImperative(matchEnglish('get'))
    .concat(matchAny(REMEDY_PARTICIPLE, matchEnglish('done')), 6)
    .notInSentenceWith(COPY),
);

const URGENT_PASSIVE = matchEnglish('be done|made')
  .inSentenceWith(URGENCY)
  .notInQuestionWith(matchAny(RECORD_OR_INFORMATION, QUESTION_WORD));

/** "I want my transfer cancelled." */
const DESIRED_OUTCOME = WISH.followedBy(matchEnglish('my|our|this|that|him|her|them|it|the'))
  .concat(
    REMEDY_PARTICIPLE.notFollowedBy(
      matchEnglish('by|on|in|to|for|under|during').notFollowedBy(matchEnglish('my|our')),
    ),
    6,
  )
  .notInSentenceWith(matchAny(COPY, INFORMATION.notPrecededBy(matchEnglish('my'))));

/** "Give me a job." */
const BENEFIT_DEMAND = matchAny(WISH, matchImperative(matchEnglish('give|provide|send|get')))
  .concat(
    matchAny(
      BENEFIT.atClauseEnd(),
      BENEFIT.followedBy(
        matchAny(
          URGENCY,
          matchEnglish('of|to|for|in|at|near|on|from|with|within|and|as|back|daily'),
        ),
      ),
    ),
    3,
  )
  .notInQuestionWith(
    matchAny(
      RECORD_OR_INFORMATION,
      SUBORDINATOR,
      REMEDY_PARTICIPLE,
      matchEnglish(
        `know|amount|rate|schedule|total|bill|cost|budget|expenditure|estimate|mode|basis|form|
         time|proof|history|condition|location`,
      ),
    ),
  );

const PLEA = matchEnglish(
  'do the? needful|justice|something, help me|us to? get|getting|in',
).notInQuestionWith(RECORD_OR_INFORMATION);

const ENGLISH_DEMAND = matchAny(
  IMPERATIVE,
  PASSIVE_DEMAND.notInSentenceWith(matchAny(HYPOTHETICAL, SEEKS_OPINION)),
  OBLIGATION,
  DELEGATED_DEMAND,
  URGENT_PASSIVE,
  DESIRED_OUTCOME,
  BENEFIT_DEMAND,
  PLEA,
);

/** Asks for redress of a grievance, not for a record. */
export const DEMANDS_ACTION = matchAny(ENGLISH_DEMAND, DEMANDS_ACTION_IN_HINDI, UNLISTED_DEMAND)
  .notInSentenceWith(REQUEST_HANDLING)
  .notOverlapping(REQUIRES_COMPILATION);
