import { matchAny, matchToken } from '../matching/pattern';
import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';
import { ASKING_VERB, DETERMINER, FIRST_PERSON_POSSESSIVE, GENITIVE } from './grammar';
import { PRIVATE_DATA } from './privateData';
import { INFORMATION, RECORD } from './records';

export const RELATION = matchWords(
  `wife|husband|spouse|brother|sister|father|mother|son|daughter|uncle|aunt|cousin|nephew|niece|
   relative|neighbour|nieghbour|tenant|landlord|landlady|colleague|coworker|junior|senior|boss|
   friend|girlfriend|boyfriend|fiance|fiancee|partner|batchmate|classmate|rival|opponent|
   competitor|ex, in law`,
  `पत्नी|पति|बीवी|भाई|बहन|पिता|माता|बेटा|बेटे|बेटी|बहू|दामाद|ससुर|सास|ससुराल|साला|साले|जीजा|देवर|जेठ|ननद|
   भाभी|चाचा|मामा|भतीजे|रिश्तेदार|पड़ोसी|पड़ौसी|पड़ोसन|किरायेदार|किराएदार|सहकर्मी|साथी|दोस्त|मित्र|मंगेतर|
   साझेदार|विपक्षी|प्रतिवादी|विरोधी|parosi|behen, मकान मालिक`,
).notOverlapping(
  matchEnglish(
    'to, junior|senior engineer|assistant|clerk|citizen|secondary, ex gratia|servicemen|serviceman',
  ),
);

export const OFFICIAL = matchWords(
  `officer|official|staff|employee|clerk|babu|engineer|inspector|constable|teacher|principal|
   headmaster|professor|doctor|nurse|manager|cashier|secretary|director|commissioner|collector|
   chairman|registrar|tehsildar|patwari|sarpanch|pradhan|councillor|minister|mla|contractor|
   dealer|accountant|peon|driver|postman|lineman|superintendent|worker|helper|steno|stenographer|
   assistant|supervisor|lecturer|magistrate|mayor|chancellor|warden|judge|bureaucrat|pio|cpio|je|
   sho|sdm|sdo|bdo`,
  `अधिकारी|अधिकारियों|अफसर|अफसरों|कर्मचारी|कर्मचारियों|बाबू|बाबुओं|लिपिक|क्लर्क|इंजीनियर|अभियंता|जेई|दरोगा|
   दारोगा|थानेदार|सिपाही|शिक्षक|शिक्षिका|अध्यापक|अध्यापिका|मास्टर|प्रधानाचार्य|प्रधानाध्यापक|डॉक्टर|नर्स|
   मैनेजर|प्रबंधक|सचिव|तहसीलदार|पटवारी|लेखपाल|सरपंच|प्रधान|मुखिया|पार्षद|विधायक|नेता|ठेकेदार|कोटेदार|डीलर|
   प्रभारी|शिक्षामित्र|साहब|शिक्षकों|कार्यकर्ता|सहायक|सहायिका|निरीक्षक|अध्यक्ष|कलेक्टर|एसडीएम|प्रोफेसर|प्राचार्य|
   चपरासी|ड्राइवर|कैशियर|मंत्री|लाइनमैन|स्टाफ`,
).notOverlapping(matchToken(/^jaa?y?en?$/i));

const HONORIFIC = matchWords(
  'mr|mrs|ms|miss|shri|sri|sh|smt|dr|prof|kumari|km',
  'श्री|श्रीमती|सुश्री|कुमारी|डॉ|मैडम',
);

/** Frequent name parts, for scripts and typists that use no capitals. */
const COMMON_NAME = matchWords(
  `kumar|singh|sharma|verma|gupta|yadav|devi|khan|patel|reddy|rao|nair|das|jain|mishra|pandey|
   tiwari|joshi|mehta|agarwal|chauhan|ahmed|ali`,
  `कुमार|सिंह|शर्मा|वर्मा|गुप्ता|यादव|देवी|खान|पटेल|मिश्रा|पांडे|पांडेय|तिवारी|दुबे|शुक्ला|त्रिपाठी|जोशी|मेहता|
   अग्रवाल|चौहान|चौधरी|ठाकुर|राठौर|सैनी|मीणा|सक्सेना|श्रीवास्तव|कुशवाहा|मौर्य|साहू|पासवान|प्रसाद|अंसारी|अहमद|
   मोहम्मद|बेगम|खातून|रानी|बानो|लता|चंद्र|नाथ|भट्ट|रावत|नेगी|गोयल|बंसल|सोनी|शेख|कुरैशी|सिन्हा|झा|जाटव|गुर्जर|
   तोमर|राणा|कौर|रमेश|सुरेश|महेश|राजेश|दिनेश|मुकेश|राकेश|रामलाल|श्यामलाल|मोहन|सोहन|अनिल|सुनील|संजय|अजय|विजय|
   मनोज|अशोक|राहुल|अमित|दीपक|विनोद|सुनीता|अनीता|गीता|सीता|पूजा|कविता|नेहा|प्रिया|ममता|सविता`,
);

const INSTITUTION = matchWords(
  `hospital|college|school|university|road|marg|nagar|park|yojana|scheme|trust|temple|stadium|
   colony|vihar|bank|office|department|board|corporation|council|committee|commission|authority|
   panchayat|centre|center|district|village|block|ward|fund|india|pradesh|ministry|society|
   institute|limited|ltd|mission|division|municipality|nigam|samiti|parishad|act|station|
   government|govt|state|court|railway|police|company|applicant|appellant|branch|sabha|
   directorate|tribunal`,
  `अस्पताल|चिकित्सालय|कॉलेज|महाविद्यालय|विद्यालय|स्कूल|विश्वविद्यालय|मार्ग|रोड|नगर|पार्क|योजना|ट्रस्ट|मंदिर|
   कॉलोनी|चौक`,
);

const PROPER_NOUN = matchToken(/^[A-Z][a-z]*$/).notOverlapping(
  matchAny(
    INSTITUTION,
    OFFICIAL,
    RECORD,
    INFORMATION,
    PRIVATE_DATA,
    ASKING_VERB,
    DETERMINER,
    FIRST_PERSON_POSSESSIVE,
  ),
);
const FULL_NAME = PROPER_NOUN.concat(PROPER_NOUN);

export const PERSON_NAME = matchAny(
  HONORIFIC,
  COMMON_NAME,
  matchToken(/^जैन$|^..+(लाल|चंद|चन्द|किशन|प्रकाश|नारायण|स्वरूप|बाई|lal|chand|prakash|endra)$/),
  FULL_NAME.precededBy(
    matchAny(
      matchEnglish(
        `of|by|to|against|named|one|candidate|patient|student|prisoner|pensioner|proprietor|
         beneficiary|owner|for|about|does|did|has|is|whether|which|that`,
      ),
      OFFICIAL,
    ),
  ),
  FULL_NAME.followedBy(matchAny(GENITIVE, matchHindi('ने|को'))),
  PROPER_NOUN.followedBy(matchEnglish('s')),
).notFollowedBy(INSTITUTION.notPrecededBy(matchWords('s|in|at|of|from|with', 'का|की|के|ने')), 1);

export const PRIVATE_PERSON = matchWords(
  `his|her|he|she|complainant|informer|witness|victim|patient|accused|customer|subscriber|
   borrower|passenger|prisoner|topper|lady|woman|girl,
   other|another|selected|each|every candidate|student|person|applicant, account|card holder,
   owner of, person|man|people|those who|named|living|residing, s|d|w o,
   who stood|topped|secured|complained, in the name of`,
  `शिकायतकर्ता|गवाह|गवाहों|पीड़िता|मरीज|मरीजों|आरोपी|खाताधारक|खाताधारकों|ग्राहक|ग्राहकों|टॉपर|लड़की|मालिक|
   पुत्र|पुत्री|वल्द|निवासी|जिसने, जिस व्यक्ति|आदमी|महिला,
   अन्य|दूसरे|चयनित|उस अभ्यर्थी|अभ्यर्थियों|उम्मीदवार|उम्मीदवारों|छात्र|छात्रों|व्यक्ति|महिला|आदमी|candidate`,
);
