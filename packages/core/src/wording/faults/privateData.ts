import { matchAny } from '../matching/pattern';
import { matchEnglish, matchWords } from '../matching/vocabulary';

const FINANCIAL_DATA = matchWords(
  `itr|payslip|passbook|investment|nominee|nomination|cibil|asset|liability|kyc|fd|fds|emi|
   jewellery|remittance|wealth|deduction, tax|it|property|gst return,
   bank|account|card|loan|pf|gpf|epf|ppf statement|balance|transaction|detail,
   bank|saving|loan|demat|pf|gpf|epf|ppf account, salary|pay slip|certificate, salary detail,
   net|gross|home salary|pay, fixed deposit, income tax paid|of|bhara|detail|record,
   his|her account, locker number|detail|of|held, insurance|lic policy,
   credit score|card|history, income detail|declared|tax, source of income,
   movable|immovable property, loan taken|availed|outstanding|file|application|document,
   tax paid|filed|assessment, property|flat|plot|house|vehicle|share owned|purchased|bought,
   property and|aur loan|asset|income, pension drawn|account`,
  `आयकर|आईटीआर|पासबुक|निवेश|नॉमिनी|लॉकर|एफडी|बैलेंस|स्टेटमेंट|लेनदेन|कटौती|कटौतियों|जीपीएफ|पीएफ|केवाईसी|संपत्ति|
   जायदाद, इनकम टैक्स, बैंक|बचत|ऋण|लोन|bank खाता|खाते|खातों, वेतन|सैलरी पर्ची|स्लिप, लेन देन, बीमा पॉलिसी,
   सावधि जमा, खाते|account में कितना|कितने|कितनी|जमा`,
);

const MEDICAL_DATA = matchWords(
  `illness|disease|diagnosis|ailment|prescription|hiv|pregnancy|abortion|psychiatric,
   discharge summary, case sheet|history, bed head ticket, treatment given|taken|of, medical|
   health|treatment record|report|history|certificate|bill|paper|detail|condition|reimbursement|
   file|ground|test|examination|claim|status, suffering from, lab|scan|ultrasound|mri report,
   mental health|condition, blood|dna test|report, disability certificate`,
  `बीमारी|इलाज|उपचार|गर्भपात|गर्भावस्था|अल्ट्रासाउंड|सोनोग्राफी|रोग|ऑपरेशन|एचआईवी,
   मेडिकल|चिकित्सा|स्वास्थ्य रिपोर्ट|रिकॉर्ड|बिल|बिलों|प्रमाण|प्रतिपूर्ति|अभिलेख`,
);

const EMPLOYMENT_DATA = matchWords(
  `apar|acr|appraisal|chargesheet, confidential report, service book|record,
   personal|personnel file, charge sheet|memo,
   disciplinary|departmental|vigilance proceeding|action|case|inquiry|enquiry|record,
   punishment|penalty order|imposed|awarded, leave application|record|account,
   reason for|of leave, warning|adverse letter|memo|remark|entry,
   character|antecedent verification|roll|certificate`,
  `एसीआर|एपीएआर|चार्जशीट, गोपनीय रिपोर्ट|आख्या|प्रविष्टि|चरित्रावली|प्रतिवेदन,
   सेवा|सर्विस पुस्तिका|बुक|अभिलेख, चरित्र पंजिका|पंजी, आरोप पत्र, विभागीय|अनुशासनात्मक जांच|कार्रवाई|कार्यवाही`,
);

const IDENTITY_DATA = matchWords(
  `pan|cdr|religion|marksheet|whereabout|biometric|fingerprint|whatsapp|dob|degree|married|
   divorced|remarried|biodata,
   aadhaar|aadhar|adhar|passport|voter number|no|card|detail|copy|id|application,
   home|residential|permanent|residence|house|present|current address,
   personal|private mobile|phone|email|detail|information|number|vehicle|car|life|contact,
   date of birth, call detail|record|log|history, tower|mobile location,
   caste|birth|marriage|educational|income|life|domicile|qualification certificate|document,
   marital status, mark sheet, answer sheet|script|book|copy,
   travel|immigration history|detail|record, foreign trip|travel, family member|detail,
   divorce paper, id|identity|address proof|document, caste of,
   criminal antecedent|history|background, specimen signature, th|school|experience certificate,
   how many children|wives, second wife|marriage, spouse name|detail, driving licence|license`,
  `पैन|लोकेशन|जन्मतिथि|मार्कशीट|अंकतालिका|अंकपत्र|अंकसूची|डिग्री|धर्म|तलाक, पासपोर्ट आवेदन, कितने बच्चे,
   आधार|पासपोर्ट नंबर|संख्या|कार्ड|विवरण, घर|निवास का पता|address, आवासीय|स्थायी|निजी पता|पते,
   निजी|व्यक्तिगत|पर्सनल मोबाइल|फोन|जानकारी|विवरण|गाड़ी|गाड़ियां|वाहन|फाइल|पत्रावली|नंबर, जन्म तिथि,
   कॉल डिटेल|रिकॉर्ड|विवरण, जाति|जन्म|विवाह|शैक्षिक|शैक्षणिक|आय प्रमाण|प्रमाणपत्र|प्रमाणपत्रों|दस्तावेज,
   उत्तर पुस्तिका|पुस्तिकाओं, विदेश यात्रा, वैवाहिक स्थिति, पहचान पत्र, वोटर आईडी|id, किस जाति, दूसरी शादी,
   शादी कब|किससे, कहां|kahan रहता|रहती|रहते, बच्चों|सदस्यों के नाम`,
);

/** Published for officials under section 4(1)(b), but private for a relative or neighbour. */
export const CONTEXTUAL_DATA = matchWords(
  `gratuity|pf|locker|gold|salary|income|earning|earn|loan|balance|address|photo|photograph|
   pension|property, mobile|phone|contact number|no`,
  'वेतन|सैलरी|तनख्वाह|आय|आमदनी|कमाई|लोन|कर्ज|ऋण|पता|फोटो|पेंशन|खाते|tankha|tankhah, मोबाइल|फोन नंबर',
);

export const PRIVATE_DATA = matchAny(
  FINANCIAL_DATA,
  MEDICAL_DATA,
  EMPLOYMENT_DATA,
  IDENTITY_DATA,
  matchEnglish('where').concat(matchEnglish('live|living|reside|residing|stay|staying'), 8),
);

/** Nobody asks for these about an institution, so the owner need not be recognised. */
export const SURVEILLANCE_DATA = matchWords(
  `itr|cdr, call detail|record, tower location, home|residential address, marital status,
   medical history`,
  'आईटीआर, कॉल डिटेल|रिकॉर्ड, घर का पता|address, निजी मोबाइल|फोन, वैवाहिक स्थिति',
);
