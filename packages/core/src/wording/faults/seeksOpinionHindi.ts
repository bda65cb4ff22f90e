import { ANY_GAP, matchAny } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';
import { RECORD_REQUEST } from './facts';
import { DO_REQUEST, GIVE_REQUEST, HINDI_QUESTION_WORD, matchHindiRequest } from './grammar';
import { HYPOTHETICAL } from './hypothetical';
import { EXPLAINING_VERB, HINDI_JUDGEMENT } from './judgements';
import { AS_RECORDED, COPY, excludeHindiRecordDescriptions } from './records';
import { REQUIRES_COMPILATION } from './requiresCompilation';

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
  `राय|विचार|मत|अभिमत|नजरिया|दृष्टिकोण|सोचना|सोच|मानना|कहना|औचित्य|तर्क|तुक|मतलब|अर्थ|आशय|तात्पर्य|
   अभिप्राय|मंशा|रुख|इरादा|नीयत|ख्याल|प्रतिक्रिया|दलील|मायने|गुनाह|स्पष्टीकरण|सलाह|सुझाव|मार्गदर्शन|अंतर|फर्क|
   कसूर|दोष|गलती|जरूरत|आवश्यकता|rai`,
);

const HINDI_OPINION_REQUEST = matchAny(
  HINDI_REASON.followedBy(HINDI_TELL, 2),
  matchHindi('कारण')
    .followedBy(matchHindi('बताएं|बताओ|बताइए|बताने|स्पष्ट|क्या'))
    .notFollowedBy(matchWords('notice', 'नोटिस|सूचना'), 1),
  matchHindi('चिंता|परवाह|फिक्र|दया|कीमत|इंसान|नागरिक नहीं').precededBy(matchHindi('क्या'), ANY_GAP),
  matchAny(HINDI_REASON, HINDI_OPINION).precededBy(matchHindi('क्या|किस|किन')),
  HINDI_OPINION.followedBy(HINDI_TELL).notInSentenceWith(REQUIRES_COMPILATION),
  matchHindiRequest('समझा'),
  matchAny(EXPLAINING_VERB, matchHindi('व्याख्या|परिभाषित|मार्गदर्शन|टिप्पणी|साबित|सिद्ध')).concat(
    matchAny(DO_REQUEST, matchHindi('कर|करके')),
  ),
  matchHindi('स्पष्ट')
    .concat(DO_REQUEST)
    .notInSentenceWith(HINDI_QUESTION_WORD.notOverlapping(matchHindi('क्या|कैसे')))
    .notPrecededBy(matchHindi('स्थिति')),
  matchHindi(
    `आपकी|आपके|आपका नजर|राय|विचार|दृष्टि|हिसाब|अनुसार|मत|समझ|ख्याल|मुताबिक|rai,
     किस आधार|हक|तर्क|मुंह|अधिकार|हैसियत|नीयत पर|से|pe, किसके दबाव|इशारे, पीछे क्या, का क्या फायदा,
     यह सच नहीं, कब तक चलेगा|चलता|भटकना, क्या सोचता|सोचती|सोचते|समझते|कहेंगे, मानता|मानती|मानते|सहमत है,
     लागू होता|होती|होते|होगा|होगी है? क्या, आपको नहीं? लगता, कहां|kaha का|तक न्याय|इंसाफ|उचित|सही|जायज,
     कैसा|कैसी न्याय|इंसाफ|कानून|नियम|व्यवस्था|मजाक|नीति,
     कौन सा|सी न्याय|इंसाफ|नीति|तरीका|समझदारी|ईमानदारी है, किसने हक|अधिकार, हक|अधिकार किसने,
     मैं|हम क्या करूं|karu|करें, मुझे|हमें क्या करना चाहिए, श्रेणी|दायरे|परिभाषा में नहीं? आता|आती|आते,
     लागू होता|होती|होते|होगा|होगी है? या|अथवा|कि,
     कैसे कर|दे|हो|काट|मिल|मान|बन|बना दिया|दी|दिए|गया|गई|लिया|सकता|सकती|सकते`,
  ),
  HINDI_JUDGEMENT.inSentenceWith(
    matchHindi(
      'क्या|कैसे, किस तरह|प्रकार|कानून|हद|नजरिए, या|अथवा|कि नहीं|गलत|अवैध|अनुचित|गैरकानूनी|गैर|illegal',
    ),
  ),
  matchHindi('सकता|सकती|सकते')
    .precededBy(matchHindi('क्या').atClauseStart(), ANY_GAP)
    .notInQuestionWith(matchAny(HYPOTHETICAL, COPY, matchHindi('निरीक्षण|देख|बता|inspection'))),
).notInSentenceWith(AS_RECORDED);

const WHETHER = matchHindi('क्या');

export const HINDI_PRESENT_TENSE_QUESTION = matchAny(
  matchAny(WHETHER.atClauseStart(), WHETHER.precededBy(matchHindi('कि'))).followedBy(
    matchHindi('है|हूं|चाहिए|h').atClauseEnd(),
    ANY_GAP,
  ),
  matchHindi('है|हूं|चाहिए क्या').atClauseEnd(),
);

const HINDI_LEGAL_SCOPE = matchHindi(
  'लागू होता|होती|होते|होगा|होगी, माना|मानी|गिना|गिनी|समझा|समझी जाएगा|जाएगी|जाए|जावे|जाता|जाती',
);

export const SEEKS_OPINION_IN_HINDI = matchAny(
  HINDI_WHY.notInSentenceWith(AS_RECORDED)
    .notPrecededBy(matchHindi('जिसमें|जिनमें|जिससे'), ANY_GAP)
    .notFollowedBy(COPY, ANY_GAP),
  HINDI_LEGAL_SCOPE.precededBy(WHETHER, ANY_GAP).notInQuestionWith(
    matchAny(RECORD_REQUEST, HYPOTHETICAL),
  ),
  excludeHindiRecordDescriptions(HINDI_OPINION_REQUEST),
);
