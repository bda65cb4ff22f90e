title:
  en: GST refund or registration
  hi: जीएसटी रिफ़ंड या पंजीकरण
authorityIds: [central-gst, state-tax]
trap:
  en: If the taxpayer is assigned to the state, ask the state tax office. File in your own name, not
    the firm’s.
  hi: करदाता राज्य के अधिकार क्षेत्र में हो तो राज्य कर कार्यालय से पूछें। आवेदन अपने नाम से करें,
    फ़र्म के नाम से नहीं।
questions:
  - en: A copy of the notings on the application of {applicationDate} (ARN {applicationNumber}) filed
      under GSTIN {gstin}.
    hi: जीएसटीआईएन {gstin} से {applicationDate} को किए गए आवेदन (ARN {applicationNumber}) पर टिप्पणियों
      की प्रति।
  - en: A copy of any deficiency memo or show-cause notice on this application, with its date of issue.
    hi: इस आवेदन पर जारी कमी ज्ञापन या कारण बताओ नोटिस की प्रति, जारी होने की तारीख सहित।
  - en: A copy of the sanction or rejection order on this application, and of any payment order.
    hi: इस आवेदन के स्वीकृति या अस्वीकृति आदेश और भुगतान आदेश की प्रति।
sharedQuestionIds: [timeLimit]
terms:
  defining: gst, gstin, igst, gstr, जीएसटी, input $tax credit, itc, rfd, service tax, eway
  strong: central excise, उत्पाद शुल्क, fake invoice, composition $scheme, pakka $bill
  weak: arn
  supporting: $refund, export
