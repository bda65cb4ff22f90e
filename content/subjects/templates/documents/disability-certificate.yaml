title:
  en: Disability certificate or UDID card
  hi: दिव्यांगता प्रमाणपत्र या यूडीआईडी कार्ड
authorityIds: [health-office, social-welfare]
trap:
  en: The UDID website is national, but the district’s medical authority holds the assessment.
  hi: यूडीआईडी की वेबसाइट राष्ट्रीय है, पर आकलन का रिकॉर्ड ज़िले के चिकित्सा अधिकारी के पास होता है।
questions:
  - en: The dated movement record of my application of {applicationDate} (number {applicationNumber})
      for a disability certificate.
    hi: दिव्यांगता प्रमाणपत्र के लिए {applicationDate} के मेरे आवेदन (संख्या {applicationNumber}) पर
      हुई कार्यवाही का तारीखवार रिकॉर्ड।
  - en: A certified copy of the medical board's assessment sheet on this application.
    hi: इस आवेदन पर मेडिकल बोर्ड के आकलन पत्रक की प्रमाणित प्रति।
  - en: A copy of any objection or rejection order on this application, or of the card's dispatch entry.
    hi: इस आवेदन पर दर्ज आपत्ति या अस्वीकृति आदेश की, या कार्ड की प्रेषण प्रविष्टि की प्रति।
sharedQuestionIds: [timeLimit]
terms:
  defining: $disabled $certificate, $disabled $card, udid, यूडीआईडी, $disabled percentage
  weak: medical board
  supporting: $disabled
