import { matchEnglish, matchHindi, matchWords } from '../matching/vocabulary';

export const REMEDY_VERB = matchEnglish(
  `remove|restore|reinstate|cancel|punish|suspend|dismiss|terminate|sack|prosecute|penalise|
   demolish|evict|rectify|resolve|solve|redress|settle|expedite|reconsider|regularise|reimburse|
   compensate|disburse|allot|appoint|promote|install|construct|rebuild|reconnect|replace|revoke|
   quash|withdraw|waive|reduce|enhance|ensure|instruct|investigate|intervene|initiate|impose|
   approve|renew|resume|restart|reopen|recheck|reevaluate|revaluate|revise|unblock|unfreeze|
   activate|reactivate|delete|depute|deploy|blacklist|recover|enforce|implement|prevent|relocate|
   vacate|widen|desilt|reissue|compel|lodge|build|shut|seize|finalise|rehabilitate|absorb|amend|
   modify|upgrade|reschedule|mutate|demarcate|condone|accept, take some|an|the? strict|immediate|
   necessary|stern|legal|disciplinary|appropriate|suitable|urgent|strong? legal|disciplinary|
   departmental? action|step|measure|cognizance, take back, look into|after, sort out, speed up,
   set aside|right, re evaluate|check|open|examine|conduct|issue, see to it, see that,
   let me|us join|appear|sit|work|rejoin, make sure, make the|my? payment|arrangement,
   give back, hand over|back, put an end, fill up? the|all? vacant|pothole|vacancy`,
);

/** Also the first word of noun phrases ("Transfer policy"), so an imperative needs more evidence. */
export const REMEDY_NOUN_OR_VERB = matchEnglish(
  `issue|release|pay|refund|repair|fix|transfer|grant|sanction|stop|start|clear|clean|correct|
   update|change|direct|order|register|arrest|close|seal|shift|credit|return|process|increase|
   conduct|arrange|add|post|ban|book|award|reverse|review|extend|lift|catch|open|deliver|
   dispatch|admit|declare|fire|lay|hold|file|finish|deposit`,
);

export const REMEDY_PARTICIPLE = matchEnglish(
  `removed|restored|reinstated|cancelled|punished|suspended|dismissed|terminated|sacked|
   prosecuted|penalised|demolished|evicted|rectified|resolved|solved|redressed|settled|expedited|
   reconsidered|regularised|reimbursed|compensated|disbursed|allotted|appointed|promoted|
   installed|constructed|built|rebuilt|reconnected|replaced|revoked|quashed|withdrawn|waived|
   reduced|enhanced|ensured|instructed|investigated|initiated|imposed|approved|renewed|resumed|
   restarted|reopened|rechecked|reevaluated|evaluated|revised|unblocked|activated|deleted|
   deputed|deployed|blacklisted|recovered|enforced|implemented|relocated|vacated|widened|lodged|
   issued|released|paid|refunded|repaired|fixed|refixed|transferred|granted|sanctioned|stopped|
   started|cleared|cleaned|corrected|updated|changed|directed|ordered|registered|arrested|closed|
   sealed|shifted|credited|returned|processed|increased|conducted|added|posted|banned|booked|
   awarded|reversed|fined|jailed|completed|taken|shut|redone|entered|enrolled|linked|admitted|
   mutated|delivered|included|demarcated|arranged|filled|laid|lifted|dropped|accepted|considered|
   modified|amended|seized|opened|deposited, set aside|right, looked into, given back`,
);

/** Becomes a remedy when a form of करना follows. */
export const HINDI_REMEDY_NOUN = matchWords(
  `action|payment|enquiry|inquiry|fir|pass|correction|complete|solution|posting|promotion|
   regular|active|link|check`,
  `ठीक|सही|दुरुस्त|सुधार|संशोधन|संशोधित|मरम्मत|निर्माण|सफाई|साफ|बहाल|चालू|शुरू|प्रारंभ|बंद|निरस्त|रद्द|खारिज|माफ|
   कम|वापस|वापिस|जारी|निर्गत|स्वीकृत|मंजूर|पास|भुगतान|अदा|आवंटित|आवंटन|नियुक्त|नियुक्ति|तैनात|तैनाती|नियमित|
   स्थायी|पदोन्नत|पदोन्नति|तबादला|स्थानांतरण|ट्रांसफर|निलंबित|सस्पेंड|बर्खास्त|दंडित|गिरफ्तार|कार्रवाई|कार्यवाही|
   कारवाई|कार्यवाई|जांच|दर्ज|वसूल|वसूली|सील|ध्वस्त|मुक्त|खाली|समाधान|निस्तारण|निराकरण|निवारण|निपटारा|हल|दूर|
   व्यवस्था|इंतजाम|प्रबंध|मदद|सहायता|न्याय|सुनवाई|पूरा|पूर्ण|पक्का|पक्की|अपडेट|पुनर्मूल्यांकन|पैमाइश|सीमांकन|नामांतरण|
   छिड़काव|सुनिश्चित|घोषित|लागू|समाप्त|खत्म|जब्त|कुछ|karvahi|janch|jach|tik|kuch`,
);

export const HINDI_REMEDY_STEMS = `हटा|हटवा|लगा|लगवा|बनवा|रुकवा|खुलवा|जुड़वा|बदलवा|सुधरवा|बढ़ा|बढ़वा|घटा|लौटा|छुड़ा|छुड़वा|
  तुड़वा|गिरवा|डलवा|भरवा|उठवा|पकड़वा|चढ़ा|चढ़वा|चलवा|बिछा|बिछवा|निपटा|सुलझा|बचा|कटवा`;

/** Things other than information that people ask an office to give. */
export const BENEFIT = matchWords(
  `justice|refund|compensation|money|job|pension|arrear|scholarship|subsidy|connection|promotion|
   admission|relief|chance|loan|protection|teacher|doctor|tanker|possession|appointment|salary|
   payment|passport|gratuity|instalment|cancellation|removal|restoration|reinstatement|
   regularisation|waiver|reimbursement|redressal|intervention|apology|revaluation|toilet|
   handpump|transformer|dustbin|ambulance|employment|accommodation|shelter, street light,
   drinking|clean water, speed breaker, ration card`,
  `न्याय|इंसाफ|मुआवजा|हर्जाना|पैसा|पैसे|रुपये|नौकरी|रोजगार|नियुक्ति|पेंशन|एरियर|बकाया|वेतन|मजदूरी|मानदेय|
   छात्रवृत्ति|सब्सिडी|अनुदान|किस्त|लाभ|राशन|आवास|मकान|शौचालय|कनेक्शन|पट्टा|कब्जा|प्रमोशन|भत्ता|खाद|बीज|इलाज|
   सहायता|मदद|पदोन्नति|प्रवेश|दाखिला|राहत|ऋण|लोन|सुरक्षा|सजा|दंड|वापस|वापिस|शिक्षक|अध्यापक|डॉक्टर|टैंकर|
   पानी|बिजली|जेल|छुटकारा|निजात|हक|मौका`,
);

export const URGENCY = matchWords(
  `immediately|urgently|forthwith|asap|soon|now|today, at once, at the earliest,
   without any? further|more? delay, right away`,
  'तुरंत|तत्काल|शीघ्र|अतिशीघ्र|यथाशीघ्र|अविलंब|फौरन|जल्द|जल्दी|दोबारा|पुनः, जल्दी|फिर से',
);

export const PUBLIC_WORK = matchHindi(
  'सड़क|नाली|नाला|पुल|पुलिया|शौचालय|रास्ता|कार्ड|पासपोर्ट|road|card|passport, प्रमाण पत्र',
);
