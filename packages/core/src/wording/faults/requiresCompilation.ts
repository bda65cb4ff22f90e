import { ANY_GAP, matchAny, matchToken } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';
import {
  ASKING_VERB,
  CONJUNCTION,
  DETERMINER,
  DO_REQUEST,
  GIVE_REQUEST,
  matchHindiRequest,
  matchImperative,
} from './grammar';
import {
  ALREADY_PRODUCED,
  AS_RECORDED,
  COPY,
  excludeHindiRecordDescriptions,
  excludeRecordDescriptions,
} from './records';

const ANALYSING_VERB = matchEnglish(
  `prepare|prepair|compile|calculate|compute|analyse|analize|compare|tabulate|summarise|collate|
   consolidate|categorise|classify|segregate|correlate|derive|create|generate|quantify|predict|
   extrapolate|reconcile|bifurcate|translate|tally|recalculate|recompute,
   work|figure it|this|them? out, cull out, add|sum|total|draw up,
   cross check|tabulate|verify|match, go through, break it|them|this down`,
);

/** Also nouns ("Estimate of the work"), so they count only before an object. */
const ANALYSING_NOUN_OR_VERB = matchEnglish(
  `study|rank|count|estimate|assess|evaluate|examine|sort|group|plot|project|forecast|total|
   convert|combine|merge|collect|gather|map|chart|match|scrutinise|read|audit|survey,
   break down, find out`,
).followedBy(matchAny(DETERMINER, matchEnglish('how|which|what')));

const DERIVED_DOCUMENT = matchWords(
  `table|chart|graph|spreadsheet|excel|summary|analysis|comparison|ranking|trend|matrix|database|
   projection|synopsis|compilation`,
  'तालिका|सारणी|सारिणी|टेबल|चार्ट|ग्राफ|एक्सेल|सारांश|सार|विश्लेषण|रैंकिंग|रुझान|डेटाबेस|गोशवारा',
);

const APPLICANT_FORMAT = matchAny(
  matchEnglish(
    `in|into a|an|the? tabular|tabulated|table|chart|graphical form|format|manner,
     in|into a|an single|one? table|chart|spreadsheet|graph, in|per|up|fill the|my? following|
     below|enclosed|attached|given|annexed given|mentioned? format|proforma|performa|table|
     template|column, format|proforma|performa|table|column given|enclosed|attached|designed|
     shown below|herewith|by|here, format|proforma|table below,
     highest|lowest|best|most to lowest|highest|worst|least, ascending|descending order,
     most common|frequent, put|enter them|it in|into, from each of the,
     list|arrange|sort|group|rank them|these by|in|according`,
  ),
  matchHindi(
    `संलग्न|निम्न|निम्नलिखित|निम्नांकित प्रारूप|प्रपत्र|फॉर्मेट|तालिका|प्रोफार्मा|format|table में,
     नीचे|मेरे दिए|दी|बताए|बनाए गए|गई|हुए? प्रारूप|प्रपत्र|फॉर्मेट|तालिका|format|table|proforma,
     तालिका|सारणी|चार्ट|ग्राफ|table|chart के रूप, अलग करके|कर, सारणीबद्ध|तालिकाबद्ध,
     घटते|बढ़ते|आरोही|अवरोही क्रम`,
  ),
).notInQuestionWith(AS_RECORDED);

const ANALYSIS_VERB = matchAny(ANALYSING_VERB, ANALYSING_NOUN_OR_VERB).notFollowedBy(
  matchAny(COPY, matchEnglish('fee')),
  3,
);

const GROUPING = matchAny(
  matchEnglish('wise'),
  matchToken(/...(wise|वार)$/i).notOverlapping(matchEnglish('otherwise|likewise')),
);

const DERIVED_ANSWER = matchAny(
  matchEnglish(
    `after|by duly|carefully? examining|analysing|studying|comparing|checking|compiling|
     collecting|calculating|counting|adding|collating|scrutinising|going`,
  ),
  matchEnglish('percentage|average|ratio|median|growth|proportion').inSentenceWith(
    matchAny(GROUPING.precededBy(GROUPING, ANY_GAP), matchEnglish('worked out, compared to|with')),
  ),
  GROUPING.concat(GROUPING, 3).concat(GROUPING, 3),
).notInQuestionWith(matchAny(COPY, AS_RECORDED));

const ENGLISH_COMPILATION = matchAny(
  DERIVED_ANSWER,
  matchImperative(ANALYSIS_VERB),
  matchImperative(matchEnglish('fill|complete|populate')).concat(
    matchEnglish('proforma|performa|format|table|questionnaire|column|template'),
    6,
  ),
  matchImperative(matchEnglish('arrange|sort|group|split|divide|organise')).concat(
    matchEnglish('wise|alphabetically, by year|month|age|caste|category|amount'),
    8,
  ),
  matchImperative(
    matchEnglish(
      'make|draw|build|produce|do|develop|write|draft|conduct|perform, carry out, put together',
    ),
  ).concat(
    matchAny(
      DERIVED_DOCUMENT,
      matchEnglish('list|statement|report|note|study|sheet|survey|assessment'),
    ),
    5,
  ),
  excludeRecordDescriptions(
    matchAny(
      ANALYSIS_VERB.precededBy(CONJUNCTION),
      matchEnglish(
        `may|should|must|shall kindly|please|also? be prepared|compiled|calculated|computed|
         analysed|compared|tabulated|summarised|collated|consolidated|worked|ranked|created|
         generated|classified, be drawn up`,
      ).notPrecededBy(matchEnglish('how|which|whether'), 8),
      matchEnglish(
        `analysis|comparison|comparative|ranking|trend|graph|correlation|projection|forecast|
         gist|synopsis, brief|short|simple|a summary, consolidated statement|table|chart,
         pie|bar chart`,
      )
        .precededBy(matchAny(ASKING_VERB, matchEnglish('require|request|like')), 5)
        .notFollowedBy(matchAny(ALREADY_PRODUCED, matchEnglish('bid|tender|quotation')), 8)
        .notFollowedBy(matchEnglish('report|certificate|result|list')),
    ),
  ).notInQuestionWith(AS_RECORDED),
);

const HINDI_ANALYSIS = matchAny(
  ANALYSING_VERB,
  matchWords(
    'analysis|comparison|calculation|total|rank|count|study|sort',
    `तैयार|तुलना|विश्लेषण|गणना|संकलन|संकलित|वर्गीकरण|अनुवाद|वर्गीकृत|आकलन|आंकलन|मूल्यांकन|सर्वे|अध्ययन|मिलान|
     गिनती|समेकित|एकत्र|एकत्रित|इकट्ठा|क्रमबद्ध|समीक्षा|tayar|tyar`,
  ),
);
const STATISTIC = matchWords(
  'average|percentage|percent|ratio|total|rate|growth',
  'औसत|प्रतिशत|अनुपात|योग|जोड़|अंतर|दर|हिसाब|अनुमान|निष्कर्ष|वृद्धि',
);
const CONJUNCTIVE = matchHindi('कर|करके|के');

const HINDI_COMPILATION = matchAny(
  matchHindi('देखकर|जांचकर|खंगालकर|मिलाकर|मंगवाकर|मंगाकर, देख|मिला|मंगवा कर|के').inSentenceWith(
    matchAny(STATISTIC, DERIVED_DOCUMENT, matchHindi('सबसे')),
  ),
  HINDI_ANALYSIS.concat(DO_REQUEST),
  matchAny(
    DERIVED_DOCUMENT,
    matchWords('list|report|sheet|statement', 'सूची|लिस्ट|रिपोर्ट|विवरण|शीट|विवरणी'),
  ).concat(matchHindiRequest('बना|बनवा'), 2),
  STATISTIC.concat(
    matchAny(
      matchHindi('निकालें|निकालो|निकालिए|निकालकर|निकालके, निकाल कर|के|दें, निकाला|निकाली जाए'),
      matchHindiRequest('लगा'),
      matchHindi('लगाकर, लगा कर|के'),
    ),
    3,
  ),
  excludeHindiRecordDescriptions(
    matchAny(
      HINDI_ANALYSIS.concat(matchHindi('कर|करके|कराकर|करवाकर, करते हुए')).notFollowedBy(
        matchHindi('गई|गया|गए|रहे|रही|रहा|ली|लिया'),
        1,
      ),
      matchAny(
        matchHindi('पढ़कर|जोड़कर|गिनकर|छांटकर|बनाकर|बनाके'),
        matchHindi('पढ़|जोड़|गिन|छांट|बना').concat(CONJUNCTIVE),
      ).notFollowedBy(matchHindi('गई|गया|गए|था|थी'), 1),
      matchHindi('तुलनात्मक|विश्लेषणात्मक').concat(GIVE_REQUEST, 3).notInSentenceWith(COPY),
    ),
  ).notInQuestionWith(AS_RECORDED),
);

/** Asks the office to create, analyse or tabulate. */
export const REQUIRES_COMPILATION = matchAny(
  ENGLISH_COMPILATION,
  APPLICANT_FORMAT,
  HINDI_COMPILATION,
);
