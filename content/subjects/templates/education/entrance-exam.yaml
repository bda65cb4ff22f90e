title:
  en: NEET, JEE, CUET or NET
  hi: नीट, जेईई, सीयूईटी या नेट
authorityIds: [nta]
trap:
  en: These records are kept only for a short time. Counselling for state seats is a state matter.
  hi: ये रिकॉर्ड थोड़े समय तक ही रखे जाते हैं। राज्य की सीटों की काउंसलिंग राज्य का विषय है।
questions:
  - en: A copy of my response or OMR sheet in {examName}, roll number {rollNumber} (application number
      {applicationNumber}).
    hi: "{examName} में अनुक्रमांक {rollNumber} (आवेदन संख्या {applicationNumber}) की मेरी रिस्पॉन्स या
      ओएमआर शीट की प्रति।"
  - en: A copy of the final answer key for my paper and shift in this examination.
    hi: इस परीक्षा में मेरे प्रश्नपत्र और पाली की अंतिम उत्तर कुंजी की प्रति।
  - en: A copy of the record showing how my score in this examination was calculated, with the
      normalisation formula.
    hi: इस परीक्षा में मेरे अंकों की गणना के रिकॉर्ड की प्रति, सामान्यीकरण के सूत्र सहित।
inheritsTermsFrom: [state-answer-sheet]
terms:
  defining: neet, नीट, jee, जेईई, jee mains, cuet, सीयूईटी, ugc net, csir net, net $exam, net jrf,
    यूजीसी नेट, नेट $exam, cmat, nit ka $exam, जेईई मेन, josaa, all india quota, mcc counselling,
    net $certificate, नेट जेआरएफ, medical entrance, engineering entrance, aissee, gpat, net $marks,
    नेट $marks, net answer key
  strong: entrance $exam, प्रवेश परीक्षा, percentile, response sheet
  weak: omr, ओएमआर
