import { matchAny, matchToken, type Pattern } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';

export const NUMBER = matchEnglish('#');
export const FIRST_PERSON_POSSESSIVE = matchWords(
  'my|undersigned',
  'मेरा|मेरी|मेरे|अपना|अपनी|अपने, प्रार्थी|आवेदक|स्वयं|खुद का|की|के',
);
export const DETERMINER = matchEnglish(
  'the|a|an|my|our|his|her|their|this|that|these|those|all|me|us|him|them|it|some|every|each',
).notOverlapping(matchHindi('में|उस'));
export const GENITIVE = matchHindi('का|की|के|k');

export const REQUEST_OPENING = matchEnglish(
  `please|kindly|kindely|pls|plz|pl|plese|pleas also|now|just|do? immediately|urgently|therefore|
   first|clearly|personally?,
   request|requesting|urge|want|need|ask|beg you|u|goodself to kindly|please? immediately?,
   request|want your|the good? office|department|goodself|self|authority|pio|cpio to kindly|
   please?,
   are|is hereby|therefore|humbly|kindly? requested|prayed to kindly|please? immediately?,
   request|prayer is to kindly|please?, can|could|will|would you|u please|kindly?,
   you should|must immediately?, you have|need to`,
);

const CLAUSE_ADVERB = matchEnglish(
  'so|also|now|then|just|hence|therefore|immediately|urgently|first|sir|madam, request to',
).atClauseStart();

/** Matches an English `verb` in the imperative mood or after a polite request. */
export function matchImperative(verb: Pattern): Pattern {
  return matchAny(verb.atClauseStart(), verb.precededBy(matchAny(REQUEST_OPENING, CLAUSE_ADVERB)));
}

export const CONJUNCTION = matchEnglish('and|also|then|so|otherwise|else');

export const ASKING_VERB = matchEnglish(
  `give|provide|furnish|state|tell|inform|intimate|specify|mention|share|supply|offer|know|want|
   need|seek|disclose|indicate|send`,
);

/** The start of a yes-or-no question. */
export const POLAR_QUESTION = matchAny(
  matchEnglish('is|are|was|were|does|do|did|has|have|am|isn|isnt').atClauseStart(),
  matchEnglish(
    `whether|wether|weather, is|was it|this|that, confirm|state|inform|tell|know me? if,
     confirm|admit|agree|accept that`,
  ),
);

const SUBJUNCTIVE = 'जाए|जाय|जावे';
const GIVE_IMPERATIVE = 'दें|दो|दीजिए|दीजिएगा|देवें';

/** Marks a Hindi verb form as a participle, which shares its spelling with the polite imperative. */
const PARTICIPLE_AUXILIARY = matchHindi('गए|गई|गया|हुए|हुई|है|हैं|था|थी|थे|जाने|जाते|जाती|बिना|हो');

/** Roman keys omit the vowel that tells "lagaye" (install) from "lage" and "lagai" (installed). */
const NON_CAUSATIVE_SPELLING = matchToken(/([b-df-hj-np-t][eio]n?|ay?i)$/i);

/** Matches the request forms of Hindi verbs. `stems` is a `|`-separated list of stems that end in ा. */
export function matchHindiRequest(stems: string): Pattern {
  const inflectStems = (...endings: string[]): string =>
    stems
      .split('|')
      .flatMap((stem) => endings.map((ending) => stem.trim() + ending))
      .join('|');
  const imperative = matchHindi(inflectStems('एं', 'इए', 'ओ', 'वें')).notOverlapping(
    NON_CAUSATIVE_SPELLING,
  );
  const compound = matchHindi(
    `${inflectStems('', 'कर', 'के')} कर|के? ${GIVE_IMPERATIVE},
     ${inflectStems('या', 'ई', 'ए')} ${SUBJUNCTIVE},
     ${inflectStems('या', 'ई', 'ए')} जाना|जानी|जाने चाहिए,
     ${inflectStems('')} दिया|दी|दिए ${SUBJUNCTIVE},
     ${inflectStems('ने', 'ए')} जाने? की|का महती|अति|असीम? कृपा|कष्ट|श्रम|krupa|krpa`,
  );
  return matchAny(imperative.notFollowedBy(PARTICIPLE_AUXILIARY), compound);
}

/** The request forms of करना, which turns the preceding noun into a verb. */
export const DO_REQUEST = matchAny(
  matchHindi(
    `करें|करो|कीजिए|करिए|कीजिएगा, कर ${GIVE_IMPERATIVE}, किया|की|किए ${SUBJUNCTIVE}, कर दिया|दी|दिए ${SUBJUNCTIVE},
     किया|की|किए जाना|जानी|जाने चाहिए, होना|होनी|होने चाहिए, करने|किए जाने? की|का महती|अति|असीम? कृपा|कष्ट|श्रम|krupa|krpa,
     करवाना|कराना चाहता|चाहती|चाहते|है`,
  ),
  matchHindiRequest('करा|करवा'),
);

export const PASSIVE_REQUEST = matchHindi(`${SUBJUNCTIVE}, जाना|जानी|जाने चाहिए`).notOverlapping(
  matchEnglish('je|jain'),
);

export const GIVE_REQUEST = matchAny(
  matchHindi(
    `${GIVE_IMPERATIVE}|भेजें|भेजो|भेजिए|चाहिए, दिया|दी|दिए|भेजा|भेजी|भेजे ${SUBJUNCTIVE}, देने|भेजने की|का कृपा|कष्ट`,
  ),
  matchHindiRequest('दिला|दिलवा|भिजवा'),
  matchHindi('प्रदान|प्रदाय|उपलब्ध|मुहैया').concat(DO_REQUEST),
);

export const QUESTION_WORD = matchEnglish(
  'which|who|whom|whose|whether|what|when|where|how|why|if',
);

export const HINDI_QUESTION_WORD = matchHindi(
  'क्या|कौन|कौनसा|कौनसी|कितना|कितनी|कितने|कब|कैसे|कहां|किस|किसे|किसकी|किसका|किसके|किसको|किसने|किन|kahan',
);

export const WISH = matchEnglish(
  'i|we only|just|humbly|hereby|therefore? want|need|demand|request|pray|expect|insist|seek|require',
);
