import { ANY_GAP, matchAny, matchToken } from '../matching/pattern';
import { matchEnglish } from '../matching/vocabulary';
import { FACT_REQUEST, RECORD_REQUEST } from './facts';
import { ASKING_VERB, CONJUNCTION, matchImperative, POLAR_QUESTION } from './grammar';
import { HYPOTHETICAL } from './hypothetical';
import { EXPLAINING_VERB, JUDGEMENT } from './judgements';
import {
  ALREADY_PRODUCED,
  AS_RECORDED,
  COPY,
  excludeRecordDescriptions,
  RECORD,
  RULE,
} from './records';
import { REQUIRES_COMPILATION } from './requiresCompilation';
import { HINDI_PRESENT_TENSE_QUESTION, SEEKS_OPINION_IN_HINDI } from './seeksOpinionHindi';

const WHY = matchEnglish('why|whyy|wy|whay, how come');

const REASON_QUESTION = matchAny(
  WHY,
  matchEnglish(
    `for what|which reason, on what|which basis|ground|logic,
     under what|which|whose whim|circumstance|compulsion|pressure|logic|influence,
     by|with what|which logic|right|intention|face,
     what prompted|prevented|stopped|made|led|compelled|caused|motivated|prevent|stop|justify,
     basis|ground on|upon which, compelling|special reason|circumstance,
     what is stopping|preventing|holding|taking`,
  ),
  matchEnglish(
    `reason|reson|resaon|reasoning,
     cause of|for|behind the|this|such? delay|not|non|rejection|denial`,
  )
    .precededBy(matchAny(ASKING_VERB, matchEnglish('what')), 3)
    .notPrecededBy(matchEnglish('date|status and the?')),
  matchEnglish('reason for|behind|of').atClauseStart(),
).notInSentenceWith(AS_RECORDED);

const OPINION = matchEnglish(
  `opinion|view|viewpoint|stand|stance|comment|thought|justification|clarification|explanation|
   interpretation|rationale|logic|meaning|advice|intention|intent|motive|implication|
   significance|excuse|sanctity|legality|propriety|relevance|wisdom,
   legal position|validity|value|effect, difference between`,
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
  OPINION.precededBy(
    matchEnglish('s|its|their|official|detailed|clear|proper|expert|considered'),
  ).precededBy(ASKING_VERB, 5),
  OPINION.followedBy(matchEnglish('is|are needed|required|requested|solicited')),
  matchEnglish(
    `be clearly? explained|clarified|justified|interpreted|construed|elaborated|understood,
     what is meant, what is|was the need|necessity|use|point|sense|hurry|urgency|fault|problem,
     what is|was my|our fault|mistake|crime, what should|shall|can i|we do,
     who is to be? blame|blamed, who is|was at fault, whose fault|mistake, how dare,
     how far it|this? is|was, have|has to say,
     satisfactory|convincing|valid|proper|logical answer|reason, account for the,
     what is|was|went wrong, what purpose|good|use|right|business|harm|sin|else|more,
     what qualify|count as, what exactly|constitute,
     my understanding|interpretation|contention|presumption, hold good, take precedence,
     make sense, it is? not a? fact|true, what difference, in the mind,
     there any sense|logic|point|justification|justice|use|reason,
     what kind|sort of justice|governance|administration|system, how long must|should|do i|we`,
  ),
  matchEnglish('what does|do|did').concat(matchEnglish('mean|imply|signify|understand'), 14),
  matchEnglish('do|does|don|dont|doesn|did|whether').concat(
    matchEnglish('think|feel|believe|agree|consider|admit|realise|expect'),
    4,
  ),
  matchEnglish('who gave|allowed|told, who has given').concat(
    matchEnglish('right|power|authority|licence|liberty|you'),
    6,
  ),
  matchEnglish('which').concat(matchEnglish('is better|correct|right|best, prevail'), 6),
).notInSentenceWith(AS_RECORDED);

const LEGAL_SCOPE = matchEnglish(
  `apply|applicable|empowered|competent|liable|mandatory|compulsory|obligatory|equivalent|
   override|supersede|attract|vitiate|invalidate|nullify|disqualify|debar|entitle|empower|void|
   punishable|admissible, eligible|entitled for|to|or, come|fall|covered under|within,
   mean that, count|qualify as|for|towards, be considered,
   authorised|allowed|permitted|necessary to|for|under, power|right|authority|jurisdiction to,
   duty|responsibility of|to|towards, no duty|responsibility|value|right`,
)
  .notOverlapping(matchEnglish('competent authority, right to information|education|service'))
  .notInQuestionWith(COPY);

const PROVISION = matchAny(
  RULE,
  matchEnglish(
    `term|word|expression|phrase|definition|section|clause|para|act|order|law|judgment|ban|
     exemption`,
  ),
);

/** "How" that asks for an account of conduct, not for a quantity or a procedure. */
const MANNER_QUESTION = matchEnglish('how, in what manner|way|sense')
  .notFollowedBy(matchEnglish('many|much|long|often|old|to|frequently|far|soon'))
  .withMinTokenCount(5)
  .notInSentenceWith(
    matchAny(
      RECORD_REQUEST,
      RULE,
      matchEnglish('calculated|computed|spent|utilised|sent|dispatched, do|can i'),
    ),
  );

const FACTUAL_QUESTION = matchEnglish('whether|has|have|was|were|is|are there? any');

const JUDGEMENT_QUESTION = matchAny(
  matchEnglish('true|right or false|wrong'),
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
    `is|was|does it|this|that not, isn|doesn|don|shouldn|aren t it|this|that|you, isnt|shouldnt,
     how can|could a|an|the|you|your|he|they|one|such|this`,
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

const PRESENT_TENSE_QUESTION = matchAny(
  matchEnglish('is|are|does|am, do you|the|we|i|they').atClauseStart(),
  matchEnglish('whether'),
).notInSentenceWith(matchEnglish('have|has|maintain|keep|hold|was|were'));

/** A present-tense yes-or-no question that names neither a record nor a fact. */
const GENERAL_QUESTION = matchAny(PRESENT_TENSE_QUESTION, HINDI_PRESENT_TENSE_QUESTION)
  .withMinTokenCount(8)
  .notInSentenceWith(FACT_REQUEST)
  .notInQuestionWith(matchAny(RECORD_REQUEST, HYPOTHETICAL));

/** Asks why, or for a justification, clarification or interpretation. */
export const SEEKS_OPINION = matchAny(
  WHY.atClauseStart().notPrecededBy(RECORD, 1),
  matchImperative(EXPLAINING_VERB).notOverlapping(matchToken(/^comments$/i)),
  EXPLAINING_VERB.precededBy(matchAny(CONJUNCTION, matchEnglish('should|must|may|you'))),
  excludeRecordDescriptions(
    matchAny(
      REASON_QUESTION,
      OPINION_REQUEST,
      matchAny(JUDGEMENT_QUESTION, MANNER_QUESTION).notInQuestionWith(
        matchAny(HYPOTHETICAL, REQUIRES_COMPILATION),
      ),
      RHETORICAL_QUESTION,
    ),
  ),
  GENERAL_QUESTION,
  JUDGEMENT.precededBy(POLAR_QUESTION.concat(COPY, 2), ANY_GAP),
  SEEKS_OPINION_IN_HINDI,
);
