title:
  en: Central university, IIT, NIT or IGNOU
  hi: केंद्रीय विश्वविद्यालय, आईआईटी, एनआईटी या इग्नू
authorityIds: [central-university, ugc]
trap:
  en: Each institution is its own authority. The UGC does not hold students’ files.
  hi: हर संस्थान अलग प्राधिकरण है। विद्यार्थियों की फ़ाइलें यूजीसी के पास नहीं होतीं।
questions:
  - en: A copy of the notings on my application of {applicationDate} about {matter}, enrolment number
      {rollNumber} (institution {institutionName}).
    hi: नामांकन संख्या {rollNumber} (संस्थान {institutionName}) के अंतर्गत {matter} के बारे में
      {applicationDate} के मेरे आवेदन पर टिप्पणियों की प्रति।
  - en: A copy of my marks record, evaluated script or admission list entry to which this application
      relates.
    hi: इस आवेदन से संबंधित मेरे अंकों के रिकॉर्ड, जाँची हुई उत्तर पुस्तिका या प्रवेश सूची की प्रविष्टि
      की प्रति।
  - en: A copy of any degree dispatch entry or fellowship release order made on this application.
    hi: इस आवेदन पर डिग्री भेजने की प्रविष्टि या फ़ेलोशिप जारी करने के आदेश की प्रति।
sharedQuestionIds: [timeLimit]
inheritsTermsFrom: [state-answer-sheet, state-university-records, scholarship]
terms:
  weak: fellowship, फेलोशिप, jrf, stipend
