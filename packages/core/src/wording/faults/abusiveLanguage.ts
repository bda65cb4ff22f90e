import { matchAny } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';
import { GENITIVE } from './grammar';
import { OFFICIAL } from './people';

const INSULT = matchWords(
  `idiot|idiotic|stupid|fool|foolish|moron|moronic|imbecile|nincompoop|duffer|dumb|dimwit|
   halfwit|buffoon|clown|joker|brainless|shameless|spineless|worthless|heartless|characterless|
   scoundrel|rascal|bastard|bloody|damn|damned|scum|scumbag|crook|bloodsucker|leech|liar|
   pathetic|disgrace|disgraceful|disgusting|nonsense|bullshit|shit|crap|fuck|fucking|asshole|
   bitch|jerk|loser|freeloader|bootlicker|stooge|lunatic|traitor|wretched|blockhead|dunce|
   jackass|lazy|swindler|looter|rogue|lout|nitwit|dullard|bonehead|numbskull|cretin|retard|swine|
   vermin|sycophant|lackey|hypocrite|coward|gutless|shirker|sluggard|slacker|loafer|plunderer|
   scamster|conman|ruffian|hooligan|despicable|mannerless|shamelessly|stupidity|idiocy|rubbish,
   like a? buffalo|buffaloes|donkey|pig, brain dead, dead wood|weight, blot on,
   waste of space|oxygen, sold your|his|their soul, good for nothing, shame on, be ashamed,
   no shame|brain, go to hell, rot|burn in hell, the hell, blood sucking|sucker,
   goon|goonda|thug in uniform|khaki, bribe seeking|hungry|eating|eater|taking|taker,
   thick skinned, den|bunch|gang|pack of corrupt|cheat|thug|dacoit`,
  `निकम्मा|निकम्मे|निकम्मी|निकम्मों|नालायक|नालायकों|कामचोर|कामचोरों|हरामखोर|हरामखोरों|हरामी|हरामजादे|
   हरामजादा|कमीना|कमीने|कमीनों|मक्कार|मक्कारों|बेशर्म|बेशरम|निखट्टू|लुच्चे|लुच्चा|कमबख्त|बदजात|जालसाज|फरेबी|पाखंडी|
   बुद्धू|बेअक्ल|मंदबुद्धि|कमीशनखोर|चाटुकार|हरामियों|बेशर्मों|बेहया|निर्लज्ज|बेईमान|बेईमानों|बेवकूफ|बेवकूफों|मूर्ख|मूर्खों|
   महामूर्ख|जाहिल|गंवार|बदतमीज|धूर्त|घूसखोर|घूसखोरों|रिश्वतखोर|रिश्वतखोरों|मुफ्तखोर|निठल्ले|निठल्ला|निठल्लों|
   धोखेबाज|गद्दार|लफंगे|चमचे|चमचा|नमकहराम|बेगैरत|महाभ्रष्ट|चूतिया|चूतिए|मादरचोद|बहनचोद|भोसड़ीके|भड़वे|बकवास|
   लानत|धिक्कार|ढीठ|बिकाऊ|टुच्चे|bewkuf|bhenchod|bsdk|beiman|baiman, उल्लू के|का पट्ठे|पट्ठा,
   शर्म नहीं? आनी|आती|करो|करें, डूब मरो|मरना, भाड़ में, हराम की|का, चुल्लू भर, दो कौड़ी|टके,
   रिश्वत|घूस खाने वाले|वाला, खून चूसने|चूसते, बिके हुए, मुफ्त की तनख्वाह|रोटी, औकात, अक्ल नहीं|घास|के,
   दिमाग में? खराब|भूसा|गोबर, चोरों|दलालों|लुटेरों का अड्डा`,
)
  .notOverlapping(
    matchEnglish('dam, of|the|remove rubbish, rubbish dump|bin|collection|heap, deaf and? dumb'),
  )
  .notPrecededBy(matchEnglish('called|calling me|us'), 2)
  .notFollowedBy(matchHindi('कहा|कहने|कहकर|बोला'), 1);

/** Insults only when said of a person or an office: an applicant may ask about thieves or stray dogs. */
const DISPARAGING_ADJECTIVE = matchWords(
  `corrupt|corrupted|currupt|useless|incompetent|dishonest|illiterate|arrogant|greedy|lying|
   cheating|thieving|crooked|rotten|hopeless|filthy|dirty|mad|senseless|mindless|nasty|evil|
   inept|clueless|ignorant|uneducated|sleeping, third class|rate`,
  `भ्रष्ट|भ्रष्टाचारी|झूठा|झूठे|झूठी|घटिया|नाकारा|नकारा|अनपढ़|पागल|लालची|आलसी|अंधे|अंधा|बहरे|बेकार|नीच|चोर|लुटेरे|
   दलाल|गधे|गधा|बदमाश|bhrast|jhute|jhuta`,
);
const DISPARAGING_NOUN = matchWords(
  `thief|thieves|theif|theives|cheat|cheater|fraud|fraudster|criminal|goon|goonda|thug|dacoit|
   robber|donkey|dog|pig|monkey|parasite|vulture|snake|rat|animal|mafia|beggar|burden|blind|
   puppet|ass`,
  'चोरों|डाकू|डकैत|लुटेरा|लुटेरों|दलालों|गुंडे|गुंडा|गधों|कुत्ता|कुत्ते|कुत्तों|सूअर|सुअर|उल्लू|जानवर|ठग|कलंक|बोझ|दीमक|जोंक|साले',
);
const DISPARAGEMENT = matchAny(DISPARAGING_ADJECTIVE, DISPARAGING_NOUN);

const ADDRESSEE = matchWords('you|u', 'तुम|तू|आप|तुम्हारे|तुम्हारा|तेरे|तेरा');
const TARGET = matchAny(
  OFFICIAL,
  matchWords(
    `office|department|people|fellow|lot|police|administration|municipality|government|man|bank|
     board|corporation`,
    'विभाग|दफ्तर|कार्यालय|लोग|लोगों|पुलिस|प्रशासन|सरकार|वाले|वालों|निगम',
  ),
);

/** Terms of the anti-corruption rules and records, as in "list of corrupt officials". */
const OFFICIAL_TERM = matchEnglish(
  `corrupt practice, list|number|prosecution of corrupt, against corrupt,
   fraud case|complaint|monitoring|report, criminal case|proceeding|complaint|record,
   guinea pig, pack|full of dog, dog bite|catcher|squad`,
);

/** Insults someone. */
export const ABUSIVE_LANGUAGE = matchAny(
  INSULT,
  matchAny(
    DISPARAGING_ADJECTIVE.followedBy(matchAny(TARGET, DISPARAGEMENT)),
    DISPARAGING_ADJECTIVE.followedBy(matchAny(OFFICIAL, DISPARAGEMENT), 1).notFollowedBy(
      matchHindi('का|की|के|को|ने'),
    ),
    DISPARAGING_ADJECTIVE.precededBy(matchEnglish('your|ur'), 1),
    DISPARAGEMENT.precededBy(ADDRESSEE, 2),
    DISPARAGEMENT.precededBy(matchHindi('किस|उस|इस|जिस|इन|उन')).followedBy(
      matchAny(GENITIVE, matchHindi('ने|को')),
    ),
    DISPARAGING_NOUN.precededBy(
      matchEnglish(
        `only|even|such|what a|an, bunch|gang|pack|den|full of, run|headed|staffed by,
         worse than, that|which`,
      ),
    ).notFollowedBy(matchEnglish('was|were')),
    DISPARAGEMENT.precededBy(
      matchAny(TARGET, ADDRESSEE, matchEnglish('he|she|they')).concat(
        matchEnglish('is|are|r, full of, nothing but, like'),
        2,
      ),
      3,
    ),
    DISPARAGEMENT.followedBy(matchEnglish('of a|an').concat(OFFICIAL, 1)),
    DISPARAGEMENT.followedBy(matchEnglish('sitting, in|of your')).precededBy(
      matchEnglish('these|those|which|the'),
    ),
    DISPARAGEMENT.followedBy(matchHindi('है|हो|h|बैठे|भरे, कहीं के|का')).precededBy(
      matchAny(TARGET, ADDRESSEE, matchHindi('सब|सारे')),
      4,
    ),
  ).notOverlapping(OFFICIAL_TERM),
);

const INSULTING_MODIFIER = matchAny(INSULT, DISPARAGEMENT).notPrecededBy(
  matchEnglish('a|an|is|are|you'),
);
const ADJACENT_MODIFIER = INSULTING_MODIFIER.followedBy(TARGET);

/** An insult whose removal leaves the sentence grammatical: "your lazy and corrupt staff". */
export const ATTRIBUTIVE_INSULT = matchAny(
  ADJACENT_MODIFIER,
  INSULTING_MODIFIER.followedBy(ADJACENT_MODIFIER, 1),
);
