import { ANY_GAP, matchAny, matchToken } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';
import { ABUSIVE_LANGUAGE } from './abusiveLanguage';
import { DEMANDS_ACTION } from './demandsAction';
import { FIRST_PERSON_POSSESSIVE, NUMBER } from './grammar';
import { HYPOTHETICAL } from './hypothetical';
import { RULE } from './records';
import { REQUIRES_COMPILATION } from './requiresCompilation';
import { SEEKS_OPINION } from './seeksOpinion';
import { THIRD_PARTY_PERSONAL } from './thirdPartyPersonal';

const UNIVERSAL = matchWords(
  'all|every|each|entire|whole|complete|full|whatever|whatsoever|everything|anything',
  `सभी|सब|समस्त|सारा|सारी|सारे|संपूर्ण|तमाम|हर|हरेक|प्रत्येक|पूरा|पूरी|पूरे|सबका|सबकी|sabi,
   जो|जितने|जितनी|जितना कुछ? भी`,
);

/** Classes of record that name no subject. */
const GENERIC_RECORD = matchWords(
  `information|info|record|document|file|paper|data|detail|correspondence|letter|email|
   communication|noting|order|circular|report|bill|voucher|tender|contract|complaint|application|
   decision|register|scheme|work|activity|transaction|material|minute|notification|agreement|
   account|purchase|payment|expenditure`,
  `सूचना|सूचनाएं|जानकारी|जानकारियां|रिकॉर्ड|अभिलेख|अभिलेखों|दस्तावेज|दस्तावेजों|कागज|कागजों|कागजात|फाइल|फाइलें|
   फाइलों|पत्रावली|पत्रावलियों|पत्राचार|पंजियों|नस्तियों|सूचनाओं|जानकारियों|कागजातों|रिपोर्टों|निविदाओं|बैठकों|आंकड़े|
   पत्र|पत्रों|डाटा|डेटा|विवरण|ब्यौरा|ब्योरा|आदेश|आदेशों|परिपत्रों|बिल|बिलों|वाउचर|टेंडर|शिकायतों|आवेदनों|रजिस्टर|
   रजिस्टरों|योजनाओं|योजना|कार्यों|कामों|काम|हिसाब|लेखा|खर्च|खर्चों|filo`,
);

const ONE_WHOLE_RECORD = matchWords('complete|full|entire|whole', 'पूरी|पूरा|संपूर्ण').concat(
  matchToken(/^(copy|set|text|file|report|order|contract|application|फ़?ाइल|पत्रावली|रिपोर्ट|आदेश)$/i),
  1,
);

const EVERY_RECORD = matchAny(
  UNIVERSAL.notOverlapping(ONE_WHOLE_RECORD).concat(GENERIC_RECORD, 3),
  matchWords(
    `everything|anything, a to z, total data|record|information, whatever is|you,
     all that you|is, any and all`,
    'सबकुछ, सब कुछ|kuch, कच्चा चिट्ठा',
  ),
);

const LAST_CENTURY_YEAR = matchToken(/^(19\d\d|200\d|१९[०-९]{2})$/);
const MANY = matchAny(
  matchToken(/^(1[5-9]|[2-9]\d|100|[२-९][०-९])$/),
  matchWords(
    'fifteen|twenty|thirty|forty|fifty|sixty|seventy five?',
    'पंद्रह|बीस|पच्चीस|तीस|चालीस|पचास|सत्तर',
  ),
);
const UNTIL_NOW = matchWords(
  'till|to|until|upto date|today|now|present, onward, so far',
  'आज|अब|अभी तक, आजतक|अबतक',
);

const UNLIMITED_PERIOD = matchAny(
  matchWords(
    `since|from the|its|their? very|date|time|day? of? its? inception|independence|beginning|
     establishment|formation|creation|start|founding, ever|decade, from day one,
     all|every the? past|previous? year|time`,
    `आजादी|स्वतंत्रता|स्थापना|गठन|शुरू|शुरुआत|प्रारंभ|आरंभ काल|होने? से, आजादी|स्वतंत्रता|स्थापना|गठन के बाद|समय,
     सभी|सारे|सब वर्षों|सालों|साल, कभी भी, दशकों`,
  ),
  matchEnglish('since, from the time|day|date|year').concat(
    matchEnglish('formed|established|founded|created|started|opened|began|existence, set up'),
    5,
  ),
  matchHindi('बनने|खुलने से').concat(UNTIL_NOW, 2),
  matchHindi('आज|अब तक की|के|का? जितने|जितनी|जितना'),
  matchHindi('जब से').concat(matchHindi('बना|बनी|खुला|खुली|शुरू'), 4),
  MANY.concat(matchWords('year|yrs', 'साल|सालों|वर्ष|वर्षों|बरस'))
    .notPrecededBy(NUMBER)
    .notPrecededBy(matchEnglish('above|below|aged|than|completed|completing|after')),
  matchEnglish('since').concat(LAST_CENTURY_YEAR, 2),
  LAST_CENTURY_YEAR.concat(UNTIL_NOW, 2),
  LAST_CENTURY_YEAR.concat(matchToken(/^20[2-9]\d$/), 2),
);

const OFFICE = matchWords(
  `department|ministry|office|branch|state|district|village|panchayat|school|college|university|
   hospital|bank|station|psu|zone|division|court|municipality|corporation|city|authority|body|
   unit|institution`,
  `विभाग|विभागों|मंत्रालय|मंत्रालयों|कार्यालय|कार्यालयों|दफ्तरों|शाखा|शाखाओं|राज्यों|जिले|जिलों|जनपदों|गांव|गांवों|
   पंचायत|पंचायतों|स्कूल|स्कूलों|विद्यालयों|अस्पताल|अस्पतालों|बैंकों|थाने|थानों|स्टेशनों|तहसीलों|निकायों|schoolo`,
);

const UNLIMITED_AREA = matchAny(
  matchWords(
    `across|throughout|over|around the? india|country|nation|state,
     entire|whole of? the? india|country|nation|state, in the country, in india,
     nationwide|countrywide, pan india`,
    `देश|भारत|राज्य|प्रदेश भर, देशभर|प्रदेशभर, पूरे|संपूर्ण|समस्त|सारे उत्तर|मध्य? देश|भारत|राज्य|प्रदेश|india|state,
     देश|भारत|राज्य|प्रदेश|india|state के|की|में सभी|सब|हर|समस्त|सारे|प्रत्येक`,
  ),
  // Offices that merely received a circular do not widen the request.
  UNIVERSAL.concat(OFFICE, 2)
    .notPrecededBy(matchEnglish('to'))
    .notFollowedBy(matchHindi('को'))
    .notOverlapping(EVERY_RECORD),
);

const PERIOD_OR_REFERENCE = matchAny(
  NUMBER.notOverlapping(UNLIMITED_PERIOD),
  matchWords(
    `january|february|march|april|june|july|august|september|october|november|december|dated|
     currently, last|this|current|previous|past one|two|three|six? financial|academic? year|
     month|week|quarter`,
    `जनवरी|फरवरी|मार्च|अप्रैल|जून|जुलाई|अगस्त|सितंबर|अक्टूबर|नवंबर|दिसंबर|वर्तमान,
     पिछले|इस|गत|चालू एक|दो|तीन|छह? वित्तीय? साल|वर्ष|महीने|माह|सप्ताह`,
  ),
);

const SINGLE_MATTER = matchAny(
  FIRST_PERSON_POSSESSIVE,
  matchWords(
    `said|above|aforesaid|enclosed|thereon, that|this|same period, by|to|against me, this|that|
     these|those connection|account|work|file|case|complaint|application|tender|order|project|
     road|decision|matter|claim|meeting|inquiry|contract|plot|payment`,
    `उक्त|उपरोक्त|उपर्युक्त|संलग्न,
     इस|उस|इन कार्य|कार्यों|काम|फाइल|मामले|प्रकरण|शिकायत|आवेदन|टेंडर|आदेश|सड़क|बैठक|जांच`,
  ),
  matchWords(
    'no|number|plot|survey|khasra|fir|order|file|tender',
    'संख्या|नंबर|क्रमांक|सं|नं|खसरा|गाटा|खाता',
  ).concat(NUMBER.notOverlapping(UNLIMITED_PERIOD)),
);

/** Singular only, so it is matched as typed. */
const SINGLE_WORK = matchToken(
  /^(tender|contract|case|complaint|application|project|road|bridge|culvert|flyover|hall|tank|pond|park|accident|incident|auction|enquiry|inquiry|meeting|पुल|पुलिया|भवन|टंकी|तालाब|नीलामी|बैठक|pul|puliya|bha[wv]an|tanki|talab)$/i,
).notPrecededBy(UNIVERSAL, 1);

/** In a question with one of these faults, "all" is rarely the scope of a request. */
const NO_RECORD_REQUEST = matchAny(
  SEEKS_OPINION,
  HYPOTHETICAL,
  REQUIRES_COMPILATION,
  DEMANDS_ACTION,
  THIRD_PARTY_PERSONAL,
  ABUSIVE_LANGUAGE,
);

const SECOND_UNIVERSAL = UNIVERSAL.precededBy(UNIVERSAL, ANY_GAP);

/** Has no workable limit of subject, place or period. */
export const TOO_BROAD = matchAny(
  UNIVERSAL.inSentenceWith(
    matchAny(
      SECOND_UNIVERSAL,
      UNTIL_NOW,
      matchWords('anywhere|anyone|anybody, any kind|subject|time|type|matter', 'कहीं|किसी भी'),
    ),
  ).notInQuestionWith(matchAny(PERIOD_OR_REFERENCE, NO_RECORD_REQUEST)),
  EVERY_RECORD.notInQuestionWith(matchAny(PERIOD_OR_REFERENCE, SINGLE_WORK, NO_RECORD_REQUEST)),
  UNLIMITED_PERIOD.inQuestionWith(
    matchAny(UNIVERSAL.notOverlapping(UNLIMITED_PERIOD), UNLIMITED_AREA),
  ),
  UNLIMITED_PERIOD.notOverlapping(matchEnglish('ever'))
    .inSentenceWith(GENERIC_RECORD)
    .notInQuestionWith(matchAny(RULE, NUMBER.notOverlapping(UNLIMITED_PERIOD))),
  UNLIMITED_AREA.inQuestionWith(
    matchAny(UNIVERSAL.notOverlapping(UNLIMITED_AREA), GENERIC_RECORD.inQuestionWith(UNIVERSAL)),
  ).notInQuestionWith(matchAny(PERIOD_OR_REFERENCE, NO_RECORD_REQUEST)),
  UNLIMITED_AREA.inQuestionWith(EVERY_RECORD).inQuestionWith(SECOND_UNIVERSAL),
).notInQuestionWith(SINGLE_MATTER);
