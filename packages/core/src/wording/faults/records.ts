import { ANY_GAP, matchAny, matchToken, type Pattern } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';

export const COPY = matchWords(
  'copy|photocopy|xerox|photostat|printout|extract|coppy|cpy',
  `प्रतियां|प्रतियों|प्रतिलिपि|प्रतिलिपियां|छायाप्रति|छायाप्रतियां|फोटोप्रति|नकल|नकलें|कॉपी|कॉपियां|फोटोकॉपी|
   pratiyan, की|उसकी|इसकी|उनकी|प्रमाणित|सत्यापित|छाया|एक प्रति`,
);

const RULE_WORD = matchWords(
  `rule|circular|guideline|notification|policy|regulation|manual|memorandum|sop|norm|instruction|
   procedure|provision|byelaw|charter|advisory|criteria|protocol`,
  `नियम|नियमों|नियमावली|परिपत्र|सर्कुलर|शासनादेश|अधिसूचना|दिशानिर्देश|निर्देश|निर्देशों|गाइडलाइन|नीति|प्रक्रिया|
   प्रावधान|मानक`,
);

/** Documents of general application. "OM" is an office memorandum, but "Om" is a name. */
export const RULE = matchAny(RULE_WORD, matchToken(/^OMs?$/));

export const RECORD = matchAny(
  COPY,
  RULE,
  matchWords(
    `record|document|noting|note|notesheet|file|order|report|letter|minute|register|correspondence|
     notice|resolution|proceeding|paper|communication|memo|agreement|log|logbook|sheet`,
    `रिकॉर्ड|रेकार्ड|अभिलेख|अभिलेखों|दस्तावेज|दस्तावेजों|कागजात|नोटिंग|नोटशीट|फाइल|पत्रावली|आदेश|आदेशों|रिपोर्ट|आख्या|
     प्रतिवेदन|कार्यवृत्त|रजिस्टर|पंजिका|पत्राचार|नोटिस`,
  ),
);

export const INFORMATION = matchWords(
  `information|info|detail|particular|status|list|name|designation|date|data|figure|progress|url|
   link|footage|reply|receipt|voucher|statement|slip|breakup, number of`,
  `सूचना|सूचनाएं|जानकारी|विवरण|ब्यौरा|ब्योरा|डिटेल|स्थिति|स्टेटस|सूची|लिस्ट|पदनाम|तिथि|तारीख|आंकड़े|प्रगति|
   हिसाब|रसीद|वाउचर|फुटेज|पर्ची, की संख्या`,
);

/** Limits a question to what the office has already written down. */
export const AS_RECORDED = matchWords(
  `recorded|noting|notesheet|noted|minuted|documented, note sheet, file note,
   on|in|per|from the|your|its? official|office|available? record|file,
   according to the|your? record, reason|ground|justification|basis as? mentioned|stated|written|
   cited|entered|communicated|available,
   already prepared|compiled|available|maintained|held|made|exist,
   if|as|where available|maintained|held|prepared|compiled`,
  `अभिलिखित|लिपिबद्ध|नोटिंग|नोटशीट, नोट शीट,
   दर्ज|अंकित|लिखे|लिखा|उल्लिखित किए|किया? गए|गया|हुए|हुआ? कारण|कारणों|वजह|आधार|औचित्य|reason,
   कारण|वजह|reason दर्ज|अंकित|लिखा|लिखे|लिखी, पहले से तैयार|उपलब्ध|बनी|बना,
   रिकॉर्ड|अभिलेख|अभिलेखों|फाइल|पत्रावली|record|file में|पर जो? दर्ज|उपलब्ध|लिखा|लिखे|लिखी|अंकित,
   रिकॉर्ड|अभिलेख|अभिलेखों|record के अनुसार|मुताबिक|हिसाब`,
);

/** A participle which shows that the preceding noun is an existing document. */
export const ALREADY_PRODUCED = matchEnglish(
  `issued|given|submitted|received|obtained|sought|furnished|sent|prepared|recorded|filed|called|
   tendered|offered|dated|made|maintained|published|placed|compiled|approved|rendered|forwarded|
   used|held|kept`,
);

const RECORD_DESCRIPTION = RECORD.concat(
  matchEnglish(
    `which|that|where|wherein|showing|stating|containing|recording|explaining|giving|mentioning|
     indicating|specifying|prescribing|laying|defining|clarifying|directing|governing|describing|
     declaring|asking|requiring|setting`,
  ),
  3,
);

const NEW_REQUEST = matchEnglish(
  'and|also|then|but please|kindly|also? tell|explain|state|inform|clarify|justify|why',
);

/** Drops English matches that describe a requested record: "copy of the note that says why…". */
export function excludeRecordDescriptions(pattern: Pattern): Pattern {
  return matchAny(
    pattern.notPrecededBy(matchAny(COPY, RECORD_DESCRIPTION), ANY_GAP),
    pattern.precededBy(NEW_REQUEST, 3),
  );
}

const HINDI_RECORD_REQUEST = matchAny(
  COPY,
  RECORD.followedBy(matchHindi('दें|दो|दीजिए|दिखाएं|चाहिए|भेजें|उपलब्ध|प्रदान|देने, दिया|दी|दिए जाए|जावे')),
);

export const HINDI_RELATIVE_CLAUSE = matchHindi('जिसमें|जिनमें|जिससे|जिसके|जिनके, जिस|जिन में|से').precededBy(
  RECORD,
  5,
);

/** The Hindi counterpart of `excludeRecordDescriptions`: a description precedes its record, or follows in a relative clause. */
export function excludeHindiRecordDescriptions(pattern: Pattern): Pattern {
  return pattern
    .notFollowedBy(HINDI_RECORD_REQUEST, ANY_GAP)
    .notPrecededBy(HINDI_RELATIVE_CLAUSE, ANY_GAP);
}

export const RECORD_OR_INFORMATION = matchAny(RECORD, INFORMATION)
  // In "add my name to the list" and "correct the date of birth", these are what is to be changed.
  .notOverlapping(matchEnglish('my|s|our name, date of birth'))
  .notOverlapping(matchEnglish('in|to|from the').concat(matchEnglish('list'), 1));
