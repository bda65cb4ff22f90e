title:
  en: UPSC, SSC or other central recruitment
  hi: यूपीएससी, एसएससी या अन्य केंद्रीय भर्ती
authorityIds: [upsc, ssc]
acceptsAnyAuthority: true
trap:
  en: Marks are often withheld until the selection ends. UPSC usually refuses answer scripts and raw
    marks.
  hi: चयन पूरा होने तक अंक अक्सर नहीं दिए जाते। यूपीएससी आम तौर पर उत्तर पुस्तिका और मूल अंक नहीं देता।
questions:
  - en: The marks recorded for me at each stage of {examName}, roll number {rollNumber}.
    hi: "{examName} के हर चरण में अनुक्रमांक {rollNumber} पर दर्ज मेरे अंक।"
  - en: A copy of the approved cut-off marks for each category and stage of this examination.
    hi: इस परीक्षा के हर चरण और श्रेणी के लिए स्वीकृत कट-ऑफ़ अंकों की प्रति।
  - en: A copy of the final answer key used for my paper in this examination.
    hi: इस परीक्षा में मेरे प्रश्नपत्र के लिए उपयोग की गई अंतिम उत्तर कुंजी की प्रति।
  - en: My recorded position in the merit or reserve list of this examination.
    hi: इस परीक्षा की मेरिट या आरक्षित सूची में दर्ज मेरा स्थान।
inheritsTermsFrom: [state-recruitment]
terms:
  defining: civil services, सिविल सेवा, civil seva, $central $government $recruitment, delhi $police
    $exam, delhi $police $recruitment, दिल्ली $police $recruitment, दिल्ली $police $exam, $bank
    $exam, $bank $recruitment, सिविल सर्विस, सिविल सर्विसेज, csat, सीसैट, engineering services, ies
    $exam, ifos, combined graduate, combined defence, cpo $exam, selection post, ibps
  strong: ias, ips, आईएएस, ibps, tier 1, tier 2, टियर, stenographer, optional paper, dossier
