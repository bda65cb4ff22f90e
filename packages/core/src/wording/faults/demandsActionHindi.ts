import { ANY_GAP, matchAny, matchToken } from '../matching/pattern';
import { matchHindi } from '../matching/vocabulary';
import {
  DO_REQUEST,
  GIVE_REQUEST,
  HINDI_QUESTION_WORD,
  matchHindiRequest,
  NUMBER,
  PASSIVE_REQUEST,
} from './grammar';
import { HYPOTHETICAL } from './hypothetical';
import { COPY, HINDI_RELATIVE_CLAUSE, RECORD_OR_INFORMATION } from './records';
import {
  BENEFIT,
  HINDI_REMEDY_NOUN,
  HINDI_REMEDY_STEMS,
  PUBLIC_WORK,
  REMEDY_NOUN_OR_VERB,
  REMEDY_VERB,
  URGENCY,
} from './remedies';

/** Any perfective participle but those of giving, telling and doing, which depend on their object. */
const HINDI_ACTION_PARTICIPLE = matchToken(/.[ाीेएईaie]$/).notOverlapping(
  matchHindi(
    `दिया|दी|दिए|दिलाया|दिलाई|दिलाए|दिलवाया|दिलवाई|दिलवाए|बताया|बताई|बताए|बतलाया|दिखाया|दिखाई|
     दिखाए|भेजा|भेजी|भेजे|भिजवाया|भिजवाई|किया|की|किए|करा|करी|कराया|कराई|कराए|करवाया|करवाई|करवाए|लिखा|
     लिखी|लिखे|माना|मानी|समझा|समझाया|दर्शाया|सौंपी|का|के|से|ने|में`,
  ),
);

const HINDI_DEMAND = matchAny(
  matchAny(HINDI_REMEDY_NOUN, REMEDY_VERB, REMEDY_NOUN_OR_VERB).concat(
    matchAny(
      DO_REQUEST,
      URGENCY.concat(DO_REQUEST),
      matchHindi('भी|तो|अवश्य|जरूर').concat(DO_REQUEST),
    ),
  ),
  matchHindiRequest(HINDI_REMEDY_STEMS),
  PUBLIC_WORK.concat(matchHindiRequest('बना'), 2),
  HINDI_ACTION_PARTICIPLE.concat(PASSIVE_REQUEST)
    .notInSentenceWith(matchAny(HYPOTHETICAL, HINDI_QUESTION_WORD))
    .notFollowedBy(matchAny(COPY, matchHindi('तो')), ANY_GAP),
  matchHindi(
    'रोकें|रोको|जोड़ें|जोड़ो|बदलो|बदलें|बदलिए|खोलें|खोलो|डालो|डालें|सुधारें|सुधारो|पकड़ो|पकड़ें',
  ).atClauseEnd(),
  matchHindi(
    `रोक|जोड़|बदल|खोल|डाल|सुधार|तोड़|छोड़|भर दें|दो|दीजिए,
     रोक|जोड़|बदल|खोल|डाल|सुधार|तोड़|छोड़|भर दिया|दी|दिए जाए|जावे, वापस|संज्ञान|एक्शन|action लें|लो|लीजिए,
     आदेशित|निर्देशित करें, रोकने|जोड़ने|बदलने|खोलने|डालने|सुधारने|तोड़ने|छोड़ने|भरने|पकड़ने|रखने की|का कृपा|कष्ट,
     को आदेश|निर्देश दें|दीजिए`,
  ),
).notPrecededBy(
  matchAny(COPY, matchHindi('सूचना|जानकारी|विवरण')).notFollowedBy(matchHindi('दोबारा|पुनः|फिर')),
  2,
);

const HINDI_BENEFIT_DEMAND = matchAny(
  matchHindiRequest('दिला|दिलवा|भिजवा|पहुंचा')
    .precededBy(matchHindi('को').notPrecededBy(matchHindi('प्रार्थी|आवेदक|मुझ')), 2)
    .notInQuestionWith(matchAny(RECORD_OR_INFORMATION, NUMBER)),
  BENEFIT.concat(matchAny(GIVE_REQUEST, URGENCY.concat(GIVE_REQUEST))).notPrecededBy(
    HINDI_QUESTION_WORD,
    ANY_GAP,
  ),
  BENEFIT.concat(GIVE_REQUEST, 4)
    .inSentenceWith(matchAny(URGENCY, matchHindi('मुझे|हमें|हमको|मुझको, खाते में')))
    .notInQuestionWith(matchAny(RECORD_OR_INFORMATION, HINDI_QUESTION_WORD)),
);

/** Any double causative ("have it done") but those of giving and showing. */
const CAUSATIVE_DEMAND = matchAny(
  matchToken(/..(वा|[wv]a)$/).concat(matchHindi('दें|दो|दीजिए')),
  matchToken(/..(वाने|[wv]ane)$/).concat(matchHindi('की|का कृपा|कष्ट')),
  matchToken(/..(वा(एं|यें|ओ|इए|इये)|[wv]a(o|i?yen?))$/).atClauseEnd(),
).notOverlapping(matchToken(/^(दिल|भिज|कर|दिख|लिख|निकल|nikal|dil|bhij|ka?r|dikh|likh)/i));

const DEMAND_FORM = matchAny(HINDI_DEMAND, HINDI_BENEFIT_DEMAND, CAUSATIVE_DEMAND)
  .notPrecededBy(HINDI_RELATIVE_CLAUSE, ANY_GAP)
  .notFollowedBy(matchHindi('इस आशय|संबंध|बाबत, ऐसा|ऐसे').followedBy(COPY, 8));

/** Within a clause and before a record, the same forms are participles: "लगाए जुर्माने का विवरण". */
export const DEMANDS_ACTION_IN_HINDI = matchAny(
  DEMAND_FORM.atClauseEnd(),
  DEMAND_FORM.followedBy(matchHindi('और|तथा|एवं|व|अन्यथा|वरना|या')),
  DEMAND_FORM.notFollowedBy(
    matchAny(RECORD_OR_INFORMATION, HINDI_QUESTION_WORD, GIVE_REQUEST),
    ANY_GAP,
  ),
).notInSentenceWith(HYPOTHETICAL);
