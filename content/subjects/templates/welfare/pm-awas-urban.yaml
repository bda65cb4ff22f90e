title:
  en: PM Awas house in a town
  hi: प्रधानमंत्री आवास (शहरी)
authorityIds: [municipality, development-authority]
trap:
  en: The state runs the scheme. Records of an interest subsidy are with your lender and the central
    nodal agency.
  hi: योजना राज्य चलाता है। ब्याज सब्सिडी का रिकॉर्ड ऋण देने वाली संस्था और केंद्रीय नोडल एजेंसी के
    पास होता है।
questions:
  - en: A copy of the verification report on my PM Awas (Urban) application of {applicationDate} (number
      {applicationNumber}) from {locality}.
    hi: "{locality} से {applicationDate} के मेरे प्रधानमंत्री आवास (शहरी) आवेदन (संख्या
      {applicationNumber}) की सत्यापन रिपोर्ट की प्रति।"
  - en: A copy of my entry in the approved beneficiary list, or of the rejection recorded on this
      application.
    hi: स्वीकृत लाभार्थी सूची में मेरी प्रविष्टि की, या इस आवेदन पर दर्ज अस्वीकृति की प्रति।
  - en: Copies of the geo-tagging record and instalment release orders for this application.
    hi: इस आवेदन के जियो-टैगिंग रिकॉर्ड और किस्त जारी करने के आदेशों की प्रतियाँ।
sharedQuestionIds: [officer]
inheritsTermsFrom: [pm-awas-rural]
terms:
  defining: $awas $city, pmay $city, pmay u, pmayu, clss, duda, डूडा
