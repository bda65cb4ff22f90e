title:
  en: Delhi Police complaint or FIR
  hi: दिल्ली पुलिस में शिकायत या एफ़आईआर
authorityIds: [delhi-police]
trap:
  en: Delhi Police is a central authority, so use the national portal and name the district or unit.
  hi: दिल्ली पुलिस केंद्रीय प्राधिकरण है, इसलिए राष्ट्रीय पोर्टल का उपयोग करें और ज़िले या इकाई का नाम
    लिखें।
questions:
  - en: A copy of the daily diary entry of my complaint of {complaintDate} (number {complaintNumber}) at
      {policeStation} police station.
    hi: थाना {policeStation} में {complaintDate} की मेरी शिकायत (संख्या {complaintNumber}) की डीडी
      प्रविष्टि की प्रति।
  - en: A certified copy of any FIR registered on this complaint.
    hi: इस शिकायत पर दर्ज एफ़आईआर की प्रमाणित प्रति।
  - en: A copy of the inquiry officer's report on this complaint, with the senior officer's order on it.
    hi: इस शिकायत पर जाँच अधिकारी की रिपोर्ट की प्रति, उस पर वरिष्ठ अधिकारी के आदेश सहित।
sharedQuestionIds: [officer]
terms:
  strong: delhi $police, दिल्ली $police, dd entry
