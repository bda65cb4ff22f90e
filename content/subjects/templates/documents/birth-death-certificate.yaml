title:
  en: Birth or death certificate
  hi: जन्म या मृत्यु प्रमाणपत्र
authorityIds: [municipality, gram-panchayat]
ruralAuthorityIds: [gram-panchayat, block-office, municipality]
pioDesignation:
  en: Registrar of Births and Deaths
  hi: जन्म-मृत्यु रजिस्ट्रार
trap:
  en: An RTI request does not issue the certificate. The cause of death is not disclosed from the
    register.
  hi: आरटीआई से प्रमाणपत्र जारी नहीं होता। रजिस्टर से मृत्यु का कारण नहीं बताया जाता।
questions:
  - en: The dated movement record of my application of {applicationDate} (number {applicationNumber})
      for the birth or death certificate of {personName}.
    hi: "{personName} के जन्म या मृत्यु प्रमाणपत्र के लिए {applicationDate} के मेरे आवेदन (संख्या
      {applicationNumber}) पर हुई कार्यवाही का तारीखवार रिकॉर्ड।"
  - en: A copy of the register entry to which this application relates, for the birth or death on {birthOrDeathDate}.
    hi: इस आवेदन से संबंधित {birthOrDeathDate} के जन्म या मृत्यु की रजिस्टर प्रविष्टि की प्रति।
  - en: A copy of any inquiry report, objection or correction order on this application.
    hi: इस आवेदन पर हुई जाँच की रिपोर्ट, आपत्ति या सुधार आदेश की प्रति।
sharedQuestionIds: [officer, timeLimit]
terms:
  defining: $birth $certificate, $death $certificate, $birth $registration, $death $registration
  strong: janampatri, janm patra, जन्म पंजी, crs portal, non availability $certificate
  weak: $birth, born, paida, पैदा, $death
  supporting: $certificate
