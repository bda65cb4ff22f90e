import { ANY_GAP, matchAny } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';
import { FACT_REQUEST, RECORD_REQUEST } from './facts';
import {
  ASKING_VERB,
  CONJUNCTION,
  DO_REQUEST,
  GIVE_REQUEST,
  HINDI_QUESTION_WORD,
  matchHindiRequest,
  matchImperative,
  POLAR_QUESTION,
} from './grammar';
import { HYPOTHETICAL } from './hypothetical';
import {
  ALREADY_PRODUCED,
  AS_RECORDED,
  COPY,
  excludeHindiRecordDescriptions,
  excludeRecordDescriptions,
  RECORD,
  RULE,
} from './records';

const WHY = matchEnglish('why|whyy|wy|whay, how come');

const REASON_QUESTION = matchAny(
  WHY,
  matchEnglish(
    `for what|which reason, on what|which basis|ground|logic, under what|which|whose circumstance|compulsion|pressure|logic|influence, by|with what|which logic|right|intention|face,
     what prompted|prevented|stopped|made|led|compelled|caused|motivated|prevent|stop|justify,
     basis|ground on|upon which, compelling|special reason|circumstance, what is stopping|preventing|holding|taking`,
  ),
  matchEnglish('reason|reson|resaon|reasoning, cause of|for the|this|such? delay')
    .precededBy(matchAny(ASKING_VERB, matchEnglish('what')), 3)
    .notPrecededBy(matchEnglish('date|status and the?')),
  matchEnglish('reason for|behind|of').atClauseStart(),
).notInSentenceWith(AS_RECORDED);

const EXPLAINING_VERB = matchEnglish(
  `explain|explane|expalin|clarify|calrify|justify|interpret|define|elaborate|elucidate|opine|advise|suggest|enlighten|convince,
   guide me|us, throw some? light`,
);

const OPINION = matchEnglish(
  `opinion|view|viewpoint|stand|stance|comment|thought|justification|clarification|explanation|interpretation|
   rationale|logic|meaning|advice|intention|intent|motive|implication|significance|excuse, difference between`,
)
  .notFollowedBy(ALREADY_PRODUCED, 4)
  .notOverlapping(
    matchEnglish(
      'in view, bus|taxi|auto|cycle|rickshaw stand, payment|debit|credit advice, of intent, to view',
    ),
  );

const OPINION_REQUEST = matchAny(
  OPINION.precededBy(matchAny(ASKING_VERB, matchEnglish('your')), 2),
  OPINION.precededBy(matchEnglish('what is|are|was|s'), 5),
  OPINION.followedBy(matchEnglish('is|are needed|required|requested|solicited')),
  matchEnglish(
    `be clearly? explained|clarified|justified|interpreted|construed|elaborated|understood, what is meant,
     what is|was the need|necessity|use|point|sense|hurry|urgency|fault|problem, what is|was my|our fault|mistake|crime,
     what should|shall|can i|we do, who is to blame, who is|was at fault, whose fault|mistake, how dare, how far is|was, how is it, have|has to say,
     what is|was|went wrong, what purpose|good|use|right|business|harm|sin|else|more, what qualify|count as,
     what exactly|constitute, my understanding|interpretation|contention|presumption, hold good, take precedence, make sense,
     what kind|sort of justice|governance|administration|system, how long must|should|do i|we`,
  ),
  matchEnglish('what does|do|did').concat(matchEnglish('mean|imply|signify|understand'), 14),
  matchEnglish('do|does|don|dont|doesn|did|whether').concat(
    matchEnglish('think|feel|believe|agree|consider|admit|realise|expect'),
    4,
  ),
  matchEnglish('which').concat(matchEnglish('is better|correct|right|best, prevail'), 6),
).notInSentenceWith(AS_RECORDED);

const JUDGEMENT = matchEnglish(
  `correct|incorrect|right|wrong|legal|illegal|lawful|unlawful|fair|unfair|unjust|justified|justifiable|proper|improper|
   appropriate|reasonable|unreasonable|ethical|unethical|moral|acceptable|permissible|constitutional|unconstitutional|
   arbitrary|discriminatory|discrimination|expedient|logical|tenable|sustainable|adequate|sufficient|enough|okay|ok|
   legally|rightly|correctly|wrongly|morally|violate|violated|violative|contravene|guilty|negligent|binding|wise|
   tantamount|prospective|retrospective|prospectively|retrospectively|misconduct|injustice|malafide,
   a|an|in|not clear|gross? violation|breach|contravention|offence|crime|contempt|conformity|consonance|dereliction|misuse|fraud,
   true or false|not, amount to, against the? law|rule|spirit|principle|constitution|natural, contrary to, in accordance|line|keeping with, as good|valid as, in order or, in public interest, within his|her|its|their power|right|jurisdiction, consistent with, ultra vires,
   valid in|under|or|without, bad|good in law, be read|treated|counted|regarded|deemed, supposed|bound|obliged to`,
).notOverlapping(
  matchEnglish(
    `right to|of, legal heir|opinion|notice|cell|aid|advice|fee|action|department|section|metrology|proceeding|expense|adviser,
     fair price|copy, proper channel, human|forest right, found|held|declared guilty|illegal|correct,
     illegal construction|mining|parking|colony|encroachment|building|connection|sand|liquor|hoarding|borewell,
     wrong|incorrect|correct bill|billing|entry|account|address|name|reading|answer|option`,
  ),
);

const LEGAL_SCOPE = matchEnglish(
  `apply|applicable|empowered|competent|liable|mandatory|compulsory|obligatory|equivalent|override|supersede|attract,
   eligible|entitled for|to|or, come|fall|covered under|within, mean that, count|qualify as|for|towards, be considered,
   authorised|allowed|permitted|necessary to|for|under, power|right|authority|jurisdiction to, duty|responsibility of|to|towards, no duty|responsibility|value|right`,
)
  .notOverlapping(matchEnglish('competent authority, right to information|education|service'))
  .notInQuestionWith(COPY);

const PROVISION = matchAny(
  RULE,
  matchEnglish(
    'term|word|expression|phrase|definition|section|clause|para|act|order|law|judgment|ban|exemption',
  ),
);

/** "How" that asks for an account of conduct, not for a quantity or a procedure. */
const MANNER_QUESTION = matchEnglish(
  'how is|are|was|were|did|does|do|has|have|the|a|an|he|she|they|you|your|our|my|this|such|can|could',
).notInQuestionWith(
  matchAny(RECORD, matchEnglish('calculated|computed|spent|utilised|sent|dispatched|detail, do i')),
);

const FACTUAL_QUESTION = matchEnglish('whether|has|have|was|were|is|are there? any');

const JUDGEMENT_QUESTION = matchAny(
  matchAny(JUDGEMENT, LEGAL_SCOPE).precededBy(
    matchAny(POLAR_QUESTION.notOverlapping(FACTUAL_QUESTION), matchEnglish('how is|was|are')),
    ANY_GAP,
  ),
  JUDGEMENT.concat(matchEnglish('or not|illegal|wrong|incorrect|invalid')),
  PROVISION.precededBy(POLAR_QUESTION.notOverlapping(FACTUAL_QUESTION), 5)
    .concat(matchEnglish('include|cover|mean|allow|permit|prohibit|bar|require|exclude|extend'), 10)
    .notInQuestionWith(COPY),
  matchAny(JUDGEMENT, matchEnglish('offence|crime|violation|valid|negligence'))
    .followedBy(matchEnglish('or not, yes or no'), ANY_GAP)
    .notInSentenceWith(FACTUAL_QUESTION),
).notInSentenceWith(AS_RECORDED);

const RHETORICAL_QUESTION = matchAny(
  matchEnglish(
    `is|was|does it|this|that not, isn|doesn|don|shouldn|aren t it|this|that|you, isnt|shouldnt, how can|could a|an|the|you|your|he|they|one|such|this`,
  ),
  matchAny(
    matchEnglish('should|shouldn|ought|isn|can|cannot|must').atClauseStart(),
    matchEnglish('whether').concat(matchEnglish('can|cannot|could|should|ought|must'), 12),
  )
    .notInSentenceWith(RECORD_REQUEST)
    .notFollowedBy(matchEnglish('you|u'))
    .notFollowedBy(
      matchAny(ASKING_VERB, COPY, matchEnglish('inspect|inspected|see|obtain|information')),
      5,
    )
    .notInQuestionWith(HYPOTHETICAL),
);

/** A present-tense yes-or-no question that names neither a record nor a fact. */
const GENERAL_QUESTION = matchAny(
  matchAny(
    matchEnglish('is|are|does|am, do you|the|we|i|they').atClauseStart(),
    matchEnglish('whether'),
  ).notInSentenceWith(matchEnglish('have|has|maintain|keep|hold|was|were')),
  matchHindi('क्या').atClauseStart().followedBy(matchHindi('है|हूं|चाहिए').atClauseEnd(), ANY_GAP),
  matchHindi('है|हूं|चाहिए क्या').atClauseEnd(),
)
  .withMinTokenCount(8)
  .notInQuestionWith(matchAny(FACT_REQUEST, HYPOTHETICAL));

const HINDI_WHY = matchAny(
  matchHindi('क्यों|क्यूं|कियों|क्योंकर|किसलिए|kiyu, किस लिए'),
  matchEnglish('q|qu|ku').followedBy(matchHindi('नहीं|किया|गया|हुआ|है|दिया'), 2),
).notFollowedBy(matchHindi('कि'));
const HINDI_TELL = matchAny(
  matchHindiRequest('बता|बतला'),
  matchHindi('क्या|स्पष्ट|अवगत|जानना'),
  GIVE_REQUEST,
);
const HINDI_REASON = matchWords('reason', 'कारण|कारणों|वजह|vaja|मजबूरी').notOverlapping(
  matchHindi('के|इस कारण, की|इस वजह से, कारण बताओ नोटिस|notice|सूचना'),
);

const HINDI_OPINION = matchWords(
  'opinion|logic|justification|clarification|explanation|meaning|view',
  `राय|विचार|मत|अभिमत|नजरिया|दृष्टिकोण|सोचना|सोच|मानना|कहना|औचित्य|तर्क|तुक|मतलब|अर्थ|आशय|तात्पर्य|अभिप्राय|
   मंशा|रुख|इरादा|नीयत|ख्याल|प्रतिक्रिया|दलील|मायने|गुनाह|स्पष्टीकरण|सलाह|सुझाव|मार्गदर्शन|अंतर|फर्क|कसूर|दोष|गलती|जरूरत|आवश्यकता|rai`,
);

const HINDI_JUDGEMENT = matchAny(
  JUDGEMENT,
  matchWords(
    'valid|violation',
    `सही|गलत|ठीक|उचित|अनुचित|जायज|नाजायज|वैध|अवैध|कानूनी|गैरकानूनी|न्यायसंगत|न्यायोचित|तर्कसंगत|नियमसंगत|विधिसम्मत|सम्मत|संगत|
     संवैधानिक|असंवैधानिक|वाजिब|नैतिक|अनैतिक|उल्लंघन|अवहेलना|अवमानना|अपराध|जुर्म|अन्याय|न्याय|इंसाफ|नाइंसाफी|भेदभाव|मनमानी|
     लापरवाही|भ्रष्टाचार|धोखा|शोषण|हनन|दुरुपयोग|खिलाफ|विरुद्ध|विपरीत|फर्ज|कर्तव्य|हकदार|पात्र|बाध्य|अधिकार|हक|जिम्मेदारी|दायित्व|मान्य|जरूरी|अनिवार्य|संभव|नियमानुसार|अनुरूप|पर्याप्त|अत्याचार|तानाशाही`,
  ),
).followedBy(matchHindi('है|था|थी|थे|हूं|या|अथवा|नहीं|माना|मानी|मानता|मानते|ठहराया|h'));

const HINDI_OPINION_REQUEST = matchAny(
  HINDI_REASON.followedBy(HINDI_TELL, 2),
  matchAny(HINDI_REASON, HINDI_OPINION).precededBy(matchHindi('क्या|किस|किन')),
  HINDI_OPINION.followedBy(HINDI_TELL),
  matchHindiRequest('समझा'),
  matchAny(EXPLAINING_VERB, matchHindi('व्याख्या|परिभाषित|मार्गदर्शन|टिप्पणी|साबित|सिद्ध')).concat(
    matchAny(DO_REQUEST, matchHindi('कर|करके')),
  ),
  matchHindi('स्पष्ट')
    .concat(DO_REQUEST)
    .notInSentenceWith(HINDI_QUESTION_WORD.notOverlapping(matchHindi('क्या|कैसे')))
    .notPrecededBy(matchHindi('स्थिति')),
  matchHindi(
    `आपकी|आपके|आपका नजर|राय|विचार|दृष्टि|हिसाब|अनुसार|मत|समझ|ख्याल|मुताबिक|rai, किस आधार|हक|तर्क|मुंह|अधिकार|हैसियत|नीयत पर|से|pe, किसके दबाव|इशारे, कब तक चलेगा|चलता|भटकना,
     क्या सोचता|सोचती|सोचते|समझते|कहेंगे, मानता|मानती|मानते|सहमत है, लागू होता|होती|होते|होगा|होगी है? क्या, आपको नहीं? लगता, कहां|kahan का|तक न्याय|इंसाफ|उचित|सही|जायज, कैसा न्याय|इंसाफ|कानून,
     मैं|हम क्या करूं|करें, मुझे|हमें क्या करना चाहिए, श्रेणी|दायरे|परिभाषा में नहीं? आता|आती|आते,
     लागू होता|होती|होते|होगा|होगी है? या|अथवा|कि, कैसे कर|दे|हो|काट|मिल|मान|बना दिया|दी|दिए|गया|गई|लिया|सकता|सकती|सकते`,
  ),
  HINDI_JUDGEMENT.inSentenceWith(
    matchHindi('क्या|कैसे, किस तरह|प्रकार, या|अथवा|कि नहीं|गलत|अवैध|अनुचित|गैरकानूनी|गैर|illegal'),
  ),
  matchHindi('सकता|सकती|सकते')
    .precededBy(matchHindi('क्या').atClauseStart(), ANY_GAP)
    .notInQuestionWith(matchAny(HYPOTHETICAL, COPY, matchHindi('निरीक्षण|देख|बता|inspection'))),
).notInSentenceWith(AS_RECORDED);

/** Asks why, or for a justification, clarification or interpretation. */
export const SEEKS_OPINION = matchAny(
  WHY.atClauseStart().notPrecededBy(RECORD, 1),
  GENERAL_QUESTION,
  matchHindi('लागू होता|होती|होते|होगा|होगी, माना|मानी|गिना|गिनी जाएगा|जाएगी|जाए')
    .precededBy(matchHindi('क्या'), ANY_GAP)
    .notInQuestionWith(matchAny(RECORD_REQUEST, HYPOTHETICAL)),
  matchImperative(EXPLAINING_VERB),
  EXPLAINING_VERB.precededBy(CONJUNCTION),
  excludeRecordDescriptions(
    matchAny(
      REASON_QUESTION,
      OPINION_REQUEST,
      JUDGEMENT_QUESTION,
      MANNER_QUESTION,
      RHETORICAL_QUESTION,
    ),
  ),
  HINDI_WHY.notInSentenceWith(AS_RECORDED)
    .notPrecededBy(matchHindi('जिसमें|जिनमें|जिससे'), ANY_GAP)
    .notFollowedBy(COPY, ANY_GAP),
  excludeHindiRecordDescriptions(HINDI_OPINION_REQUEST),
);
