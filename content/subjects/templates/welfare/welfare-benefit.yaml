title:
  en: State scheme for women and families
  hi: महिलाओं और परिवारों के लिए राज्य की योजना
authorityIds: [child-development, social-welfare]
trap:
  en: The department differs by scheme and state. Use the one named on your receipt.
  hi: विभाग योजना और राज्य के अनुसार बदलता है। अपनी रसीद पर लिखे विभाग को आवेदन भेजें।
questions:
  - en: A copy of the verification report on my application of {applicationDate} (number
      {applicationNumber}) under {schemeName}.
    hi: "{schemeName} में {applicationDate} के मेरे आवेदन (संख्या {applicationNumber}) की सत्यापन
      रिपोर्ट की प्रति।"
  - en: A copy of the order sanctioning, rejecting or stopping the benefit on this application.
    hi: इस आवेदन पर लाभ मंज़ूर करने, अस्वीकार करने या रोकने के आदेश की प्रति।
  - en: A copy of the payment record for this application, including failed transfers.
    hi: इस आवेदन के भुगतान रिकॉर्ड की प्रति, असफल भुगतान सहित।
sharedQuestionIds: [timeLimit]
terms:
  defining: ladli, laadli, लाडली, ladki bahin, लाडकी, sumangala, सुमंगला, kanyadan, कन्यादान, kanya
    $scheme, कन्या $scheme, $marriage $subsidy, $marriage $scheme, $marriage assistance, gruha
    lakshmi, gruhalakshmi, mahtari, महतारी, maiya samman, मंईयां, lakshmir bhandar, kanyashree,
    magalir, subhadra, kalyana lakshmi, पारिवारिक लाभ, parivarik labh, intercaste, inter caste,
    अंतरजातीय, antarjatiya, सामूहिक विवाह, samuhik vivah, $marriage $money, shagun, शगुन, राजश्री,
    rajshri, lado lakshmi, लाडो, mahila samman $scheme, mahila rojgar, महिला रोजगार, orunodoi,
    shaadi mubarak, amma vodi, sambal, संबल, bhagyalakshmi, funeral assistance, अंत्येष्टि
  strong: mahila $scheme, महिला $scheme, women $scheme, mukhyamantri $scheme, मुख्यमंत्री $scheme,
    बेटी $scheme, beti $scheme
  weak: $scheme, beneficiary, लाभार्थी, labh, लाभ
