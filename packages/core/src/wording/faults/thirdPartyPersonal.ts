import { ANY_GAP, matchAny } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';
import { DEMANDS_ACTION } from './demandsAction';
import { RECORD_REQUEST } from './facts';
import { FIRST_PERSON_POSSESSIVE, GENITIVE } from './grammar';
import { HYPOTHETICAL } from './hypothetical';
import { OFFICIAL, PERSON_NAME, PRIVATE_PERSON, RELATION } from './people';
import { CONTEXTUAL_DATA, PRIVATE_DATA, SURVEILLANCE_DATA } from './privateData';
import { RULE } from './records';
import { SEEKS_OPINION } from './seeksOpinion';

/** An heir or guardian asks in the other person's place. */
const REPRESENTATION = matchWords(
  `late|deceased|expired|died|death|minor|heir|widow|guardian, with his|her written? consent,
   i am the|his|her? nominee`,
  'स्वर्गीय|स्व|दिवंगत|मृतक|मृत|मृत्यु|निधन|नाबालिग|अवयस्क|वारिस|उत्तराधिकारी|swargiya|swargwasi',
);

const OWN = FIRST_PERSON_POSSESSIVE.notFollowedBy(
  matchAny(RELATION, OFFICIAL, matchHindi('खिलाफ|विरुद्ध').precededBy(PRIVATE_PERSON, 3)),
  2,
)
  .notPrecededBy(matchHindi('जिसने, जिस व्यक्ति|आदमी|महिला ने'))
  .notOverlapping(matchHindi('अपना|अपनी|अपने').precededBy(matchHindi('ने|द्वारा'), ANY_GAP));
const OTHER_PERSON = matchAny(RELATION, PERSON_NAME, PRIVATE_PERSON);
const AGGREGATE = matchWords(
  'number|count of, how many, blank|format|total',
  'की कुल? संख्या, कितने लोगों|मरीजों|कर्मचारियों|अधिकारियों, प्रारूप',
);

/** People often follow up a pension or a loan on behalf of a relative. */
const CASE_PROGRESS = matchWords(
  'status|progress|action|application|claim|noting|order',
  'स्थिति|प्रगति|कार्रवाई|कार्यवाही|आवेदन|आदेश',
);

const UNOWNED_DATA = matchAny(
  PRIVATE_DATA,
  CONTEXTUAL_DATA.inSentenceWith(RELATION).notInQuestionWith(CASE_PROGRESS),
  CONTEXTUAL_DATA.inSentenceWith(OTHER_PERSON).notInQuestionWith(matchAny(OFFICIAL, CASE_PROGRESS)),
)
  .notPrecededBy(OWN, 1)
  .notPrecededBy(OWN.notFollowedBy(OTHER_PERSON, 6), 8)
  .notFollowedBy(matchEnglish('of|in|during|for|from|on').concat(OWN), 3)
  .notFollowedBy(matchEnglish('to|against|by|on|upon me'), 2)
  .notPrecededBy(RULE.notOverlapping(PRIVATE_DATA), ANY_GAP)
  .notFollowedBy(RULE.notOverlapping(PRIVATE_DATA), 6);

/** Relations whose papers are usually sought in a dispute, not on their behalf. */
const OPPOSING_RELATION = RELATION.notOverlapping(
  matchWords('father|mother|son|daughter', 'पिता|माता|बेटा|बेटे|बेटी').notFollowedBy(
    matchEnglish('in law'),
  ),
);

const PUBLIC_MATTER = matchWords(
  `construction|building|plan|encroachment|land|plot|permission|licence|license|fir|complaint|
   notice|mutation|factory|shop|borewell|wall|tender`,
  `निर्माण|भवन|नक्शा|नक्शे|अतिक्रमण|कब्जा|कब्जे|जमीन|भूमि|खेत|खसरा|अनुमति|लाइसेंस|एफआईआर|शिकायत|नोटिस|नामांतरण|
   दुकान|पट्टा|पट्टे`,
);

const RELATION_RECORD = matchAny(
  OPPOSING_RELATION.precededBy(matchEnglish('of|by|about my|his|her'), 2),
  OPPOSING_RELATION.followedBy(matchAny(GENITIVE, matchEnglish('s'))),
)
  .notInQuestionWith(matchAny(UNOWNED_DATA, SEEKS_OPINION, DEMANDS_ACTION))
  .notInQuestionWith(matchAny(CASE_PROGRESS, PUBLIC_MATTER));

/** Asks for another person's private information. */
export const THIRD_PARTY_PERSONAL = matchAny(
  RELATION_RECORD,
  UNOWNED_DATA.inQuestionWith(matchAny(RELATION, PERSON_NAME)),
  matchAny(
    UNOWNED_DATA.inSentenceWith(PRIVATE_PERSON),
    UNOWNED_DATA.precededBy(
      OFFICIAL.concat(matchAny(GENITIVE, matchHindi('ने')), 3),
      3,
    ).notInQuestionWith(FIRST_PERSON_POSSESSIVE),
    UNOWNED_DATA.followedBy(
      matchEnglish('of|did, filed|submitted|declared|claimed|taken|owned by').concat(OFFICIAL, 3),
      4,
    ),
    UNOWNED_DATA.precededBy(
      OFFICIAL.concat(matchAny(GENITIVE, matchHindi('को, ने अपना|अपनी|अपने')), 2),
      3,
    ),
  ).notInSentenceWith(
    AGGREGATE.notPrecededBy(
      matchEnglish('mobile|phone|account|pan|aadhaar|aadhar|contact|passport|card'),
    ),
  ),
  UNOWNED_DATA.inSentenceWith(SURVEILLANCE_DATA)
    .withMinTokenCount(8)
    .notInQuestionWith(matchAny(FIRST_PERSON_POSSESSIVE, matchEnglish('official|office'))),
).notInQuestionWith(
  matchAny(REPRESENTATION, HYPOTHETICAL, DEMANDS_ACTION.notInQuestionWith(RECORD_REQUEST)),
);
