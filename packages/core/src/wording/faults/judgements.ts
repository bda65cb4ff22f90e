import { matchAny } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';

/** Words that evaluate conduct, outside fixed terms such as "fair price shop". */
export const JUDGEMENT = matchEnglish(
  `correct|incorrect|right|wrong|legal|illegal|lawful|unlawful|fair|unfair|unjust|justified|
   justifiable|proper|improper|appropriate|reasonable|unreasonable|ethical|unethical|moral|
   acceptable|permissible|constitutional|unconstitutional|arbitrary|discriminatory|
   discrimination|expedient|logical|tenable|sustainable|adequate|sufficient|enough|okay|ok|
   legally|rightly|correctly|wrongly|morally|violate|violated|violative|contravene|guilty|
   negligent|binding|wise|tantamount|prospective|retrospective|prospectively|retrospectively|
   misconduct|bias|biased|favouritism|harassment|victimisation|negligence|irregular|warranted|
   unwarranted|legitimate|humane|ashamed|injustice|malafide, a|an|in|not clear|gross? violation|
   breach|contravention|offence|crime|contempt|conformity|consonance|dereliction|misuse|fraud,
   true or false|not, amount to, against the? law|rule|spirit|principle|constitution|natural,
   contrary to, in accordance|line|keeping with, as good|valid as, in order or,
   in public interest, within his|her|its|their power|right|jurisdiction, consistent with,
   ultra vires, valid in|under|or|without, bad|good in law,
   be read|reckoned|treated|counted|regarded|deemed, supposed|bound|obliged to`,
).notOverlapping(
  matchEnglish(
    `right to|of, legal heir|opinion|notice|cell|aid|advice|fee|action|department|section|
     metrology|proceeding|expense|adviser, crime no|number|branch, fair price|copy,
     proper channel, human|forest right, found|held|declared guilty|illegal|correct,
     illegal construction|mining|parking|colony|encroachment|building|connection|sand|liquor|
     hoarding|borewell,
     wrong|incorrect|correct bill|billing|entry|account|address|name|reading|answer|option`,
  ),
);

export const HINDI_JUDGEMENT = matchAny(
  JUDGEMENT,
  matchWords(
    'valid|violation',
    `सही|गलत|ठीक|उचित|अनुचित|जायज|नाजायज|वैध|अवैध|कानूनी|गैरकानूनी|न्यायसंगत|न्यायोचित|तर्कसंगत|नियमसंगत|
     विधिसम्मत|सम्मत|संगत|संवैधानिक|असंवैधानिक|वाजिब|नैतिक|अनैतिक|उल्लंघन|अवहेलना|अवमानना|अपराध|जुर्म|अन्याय|
     न्याय|इंसाफ|नाइंसाफी|भेदभाव|मनमानी|लापरवाही|भ्रष्टाचार|धोखा|शोषण|हनन|दुरुपयोग|खिलाफ|विरुद्ध|विपरीत|
     फर्ज|कर्तव्य|हकदार|पात्र|बाध्य|अधिकार|हक|जिम्मेदारी|दायित्व|मान्य|जरूरी|अनिवार्य|संभव|नियमानुसार|अनुरूप|
     पर्याप्त|अत्याचार|तानाशाही`,
  ),
).followedBy(matchHindi('है|था|थी|थे|हूं|या|अथवा|नहीं|माना|मानी|मानता|मानते|ठहराया|ठहराता|ठहराते|h'));

export const EXPLAINING_VERB = matchEnglish(
  `explain|explane|expalin|clarify|calrify|clearify|justify|interpret|define|elaborate|elucidate|
   opine|advise|suggest|enlighten|convince, guide me|us, comment on|upon|whether,
   throw some? light`,
);
