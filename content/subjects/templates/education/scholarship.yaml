title:
  en: Scholarship
  hi: छात्रवृत्ति
authorityIds: [social-welfare, education-office, education-ministry]
pioDesignation:
  en: District Welfare Officer
  hi: ज़िला कल्याण अधिकारी
trap:
  en: Applying on the National Scholarship Portal does not make it a central matter. Only fully
    central schemes go to the ministry.
  hi: राष्ट्रीय छात्रवृत्ति पोर्टल पर आवेदन करने से मामला केंद्र का नहीं हो जाता। केवल पूरी तरह
    केंद्रीय योजनाओं के लिए मंत्रालय को लिखें।
questions:
  - en: A copy of the verification log of my scholarship application {applicationNumber} for
      {academicYear} (scheme {schemeName}).
    hi: सत्र {academicYear} के मेरे छात्रवृत्ति आवेदन {applicationNumber} (योजना {schemeName}) के
      सत्यापन लॉग की प्रति।
  - en: A copy of my entry in the sanction list, or of the rejection recorded on this application.
    hi: स्वीकृति सूची में मेरी प्रविष्टि की, या इस आवेदन पर दर्ज अस्वीकृति की प्रति।
  - en: A copy of the payment record for this application, including any failed transfer and its error
      code.
    hi: इस आवेदन के भुगतान रिकॉर्ड की प्रति, असफल भुगतान और उसके त्रुटि कोड सहित।
sharedQuestionIds: [officer]
terms:
  defining: scholarship, scholership, scolarship, स्कॉलरशिप, स्कालरशिप, छात्रवृत्ति, छात्रवृति,
    chatravriti, chhatravritti, wazifa, वजीफा, nsp, post matric, pre matric, पोस्ट मैट्रिक, $fee
    reimbursement, शुल्क प्रतिपूर्ति, mahadbt, freeship, epass
  strong: welfare hostel, छात्रावास, stipend, स्टाइपेंड, protsahan rashi, प्रोत्साहन राशि, medhavi,
    मेधावी, kanya utthan, कन्या उत्थान, student credit card, vidya deevena, ssp portal, oasis,
    svmcm, e kalyan, ई कल्याण, $caste hostel, आश्रम $school, hostel food, $child scooty
