import { matchAny, matchToken } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';
import { GIVE_REQUEST, NUMBER } from './grammar';
import { AS_RECORDED, COPY, INFORMATION, RECORD } from './records';

/** Signs that a question asks for something that an office holds. */
export const RECORD_REQUEST = matchAny(
  COPY,
  INFORMATION,
  AS_RECORDED,
  RECORD.precededBy(
    matchEnglish('give|provide|furnish|supply|share|send|show|inspect|quote|cite|any|which'),
    3,
  ),
  RECORD.followedBy(GIVE_REQUEST, 1),
  matchEnglish(
    'give|provide|furnish|supply|share|send the? it|them|same, be provided|supplied|furnished',
  ),
);

const PAST_PARTICIPLE = matchAny(
  matchToken(/^[a-z]{2,}[^e]ed$/i),
  matchEnglish(
    `paid|given|taken|made|sent|kept|held|done|built|spent|laid|sold|found|shown|written|drawn|
     put|set|met|got|bought|left`,
  ),
);

const EXISTENCE = matchWords(
  `there|any|exist|available|pending|vacant|functional|working|present|current|currently|open|
   due, in force|place|stock|progress, under consideration|process`,
  `कोई|उपलब्ध|लंबित|रिक्त|खाली|दर्ज|शामिल|स्वीकृत|पंजीकृत|प्रस्तावित|कार्यरत|तैनात|पदस्थ|संचालित|आरक्षित|
   विचाराधीन|निर्धारित|वर्तमान|मौजूद|प्राप्त|चालू`,
);

const QUANTITY_OR_DATE = matchWords(
  'amount|total|fee|rate, how many|much|long|often',
  'कितना|कितनी|कितने|कब|राशि|संख्या|दिनांक',
);

const PUBLIC_FACILITY = matchWords(
  `road|bridge|drain|land|plot|building|park|pond|school|hospital|dispensary|hostel|colony|
   village|ward|website|portal`,
  'सड़क|पुल|नाली|जमीन|भूमि|भवन|पार्क|तालाब|स्कूल|विद्यालय|अस्पताल|छात्रावास|कॉलोनी|गांव|वार्ड|वेबसाइट|पोर्टल',
);

/** Signs that a question asks what happened or what exists, which a record can answer. */
export const FACT_REQUEST = matchAny(
  RECORD_REQUEST,
  EXISTENCE,
  PUBLIC_FACILITY,
  QUANTITY_OR_DATE,
  PAST_PARTICIPLE.notPrecededBy(matchEnglish('a|an|the, to be')),
  NUMBER.notPrecededBy(
    matchWords('rule|section|clause|para|article|regulation', 'नियम|धारा|पैरा|अनुच्छेद'),
    1,
  ),
  matchHindi(
    `गया|गई|गए|हुआ|हुई|हुए|चुका|चुकी|चुके|किया|दिया|दी|लिया|ली|मिला|मिली|भेजा|भेजी|आया|आई|लगा|लगी|लगे|बना|
     बनी|बने|रखा|रखी|जारी|था|थी, की है`,
  ),
);
