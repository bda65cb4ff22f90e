title:
  en: PAN card
  hi: पैन कार्ड
authorityIds: [income-tax]
trap:
  en: Address the Income Tax Department, not the agency that took your application.
  hi: आवेदन आयकर विभाग को भेजें, फ़ॉर्म लेने वाली एजेंसी को नहीं।
questions:
  - en: The dated processing history of my PAN application or correction request of {applicationDate}
      (acknowledgement number {acknowledgementNumber}).
    hi: "{applicationDate} के मेरे पैन आवेदन या सुधार अनुरोध (पावती संख्या {acknowledgementNumber}) पर
      हुई कार्यवाही का तारीखवार रिकॉर्ड।"
  - en: A copy of any objection or discrepancy recorded on this application.
    hi: इस आवेदन पर दर्ज आपत्ति या विसंगति की प्रति।
  - en: A copy of the dispatch entry for this card, with the date and tracking number.
    hi: तारीख और ट्रैकिंग संख्या सहित इस कार्ड की प्रेषण प्रविष्टि की प्रति।
sharedQuestionIds: [timeLimit]
terms:
  defining: $pan $card, pancard, पैनकार्ड, $pan $aadhaar, $pan $correction, $pan inoperative, $pan
    $apply, $pan number, $pan link, duplicate $pan, pen $card, पेन कार्ड, utiitsl
  strong: $pan, nsdl, protean
