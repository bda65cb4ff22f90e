title:
  en: Caste, income or residence certificate
  hi: जाति, आय या निवास प्रमाणपत्र
authorityIds: [tehsil, collector]
trap:
  en: The service centre only forwards applications. An appeal under your state’s service guarantee
    law may be faster.
  hi: सेवा केंद्र केवल आवेदन आगे भेजता है। राज्य के लोक सेवा गारंटी कानून में अपील से काम जल्दी हो
    सकता है।
questions:
  - en: The dated movement record of my application of {applicationDate} (number {applicationNumber})
      for the {certificateName}.
    hi: "{certificateName} के लिए {applicationDate} के मेरे आवेदन (संख्या {applicationNumber}) पर हुई
      कार्यवाही का तारीखवार रिकॉर्ड।"
  - en: A certified copy of the field inquiry report on this application.
    hi: इस आवेदन पर हुई मौके की जाँच की रिपोर्ट की प्रमाणित प्रति।
  - en: A copy of any objection or rejection order recorded on this application.
    hi: इस आवेदन पर दर्ज आपत्ति या अस्वीकृति आदेश की प्रति।
sharedQuestionIds: [officer, timeLimit]
terms:
  defining: $caste $certificate, $income $certificate, domicile, residence $certificate, residential
    $certificate, niwas $certificate, निवास $certificate, mool niwas, मूल निवास, अधिवास, डोमिसाइल,
    creamy layer, क्रीमी लेयर, $caste validity, heir $certificate, nativity, solvency, हैसियत, वारिस
    $certificate, waris $certificate, आवासीय $certificate, $caste niwas, $caste निवास, heirship,
    varisu, family member $certificate, surviving member, उत्तराधिकार $certificate, वंशावली,
    vanshavali, bonafide resident, स्थायी निवास, sthai niwas, nivasi $certificate, निवासी
    $certificate, rahivasi, minority $certificate
  strong: edistrict, e district, rtps, jati, जाति, caste, ews, ईडब्ल्यूएस, ncl, niwas, निवास,
    nadakacheri, meeseva, lok seva kendra, लोक सेवा केंद्र
  weak: $certificate, csc, emitra, lekhpal, लेखपाल, obc
