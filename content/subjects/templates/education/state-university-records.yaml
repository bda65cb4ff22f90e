title:
  en: Degree or admission at a state university
  hi: राज्य विश्वविद्यालय की डिग्री या प्रवेश
authorityIds: [state-university, higher-education]
trap:
  en: For a private college, ask the university that it is affiliated to. Central universities, IITs
    and NITs are central authorities.
  hi: निजी कॉलेज के लिए उससे संबद्ध विश्वविद्यालय से पूछें। केंद्रीय विश्वविद्यालय, आईआईटी और एनआईटी
    केंद्रीय प्राधिकरण हैं।
questions:
  - en: A copy of the notings on my application of {applicationDate} about {matter}, enrolment number
      {rollNumber} (institution {institutionName}).
    hi: नामांकन संख्या {rollNumber} (संस्थान {institutionName}) के अंतर्गत {matter} के बारे में
      {applicationDate} के मेरे आवेदन पर टिप्पणियों की प्रति।
  - en: A copy of my entries in the enrolment and tabulation registers.
    hi: नामांकन रजिस्टर और अंक सारणी रजिस्टर में मेरी प्रविष्टियों की प्रति।
  - en: A copy of the issue, dispatch or payment entry made on this application.
    hi: इस आवेदन पर दस्तावेज़ जारी करने, भेजने या भुगतान करने की प्रविष्टि की प्रति।
sharedQuestionIds: [timeLimit]
terms:
  strong: $university, $college, degree, digri, डिग्री, semester, sem, सेमेस्टर, convocation,
    दीक्षांत, phd, पीएचडी, migration $certificate, माइग्रेशन, provisional $certificate, transcript,
    graduation, स्नातक, ba, bsc, bcom, btech, msc, mba, llb, b ed, बीए, बीएससी, बीकॉम, बीएड, एमए,
    thesis, backlog, pg, पीजी, ug, ma final, mcom, mtech, bca, bba, mbbs, bams, bpharm, diploma,
    डिप्लोमा, बीटेक, एमएससी, एलएलबी, एमबीए, एमबीबीएस, professor, प्रोफेसर, vice chancellor, कुलपति,
    affiliation, संबद्धता, caution $money, original certificates, ragging, रैगिंग, campus, कैंपस,
    distance education, viva, atkt, upadhi, उपाधि, nursing course, counselling, काउंसलिंग, final
    year
  weak: $admission, hostel, course, कोर्स
