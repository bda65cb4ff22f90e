title:
  en: Ration card
  hi: राशन कार्ड
authorityIds: [supply-office]
trap:
  en: The food security law is central, but the state runs it. Do not write to the Food Corporation of
    India.
  hi: खाद्य सुरक्षा कानून केंद्र का है, पर उसे राज्य चलाता है। भारतीय खाद्य निगम को आवेदन न भेजें।
questions:
  - en: The dated movement record of my ration card application of {applicationDate} (application or
      card number {applicationNumber}).
    hi: "{applicationDate} के मेरे राशन कार्ड आवेदन (आवेदन या कार्ड संख्या {applicationNumber}) पर हुई
      कार्यवाही का तारीखवार रिकॉर्ड।"
  - en: A copy of the field verification report on this application.
    hi: इस आवेदन की स्थलीय सत्यापन रिपोर्ट की प्रति।
  - en: A copy of any order rejecting this application, cancelling my card or deleting a name from it.
    hi: इस आवेदन को अस्वीकार करने, मेरा कार्ड रद्द करने या उससे नाम हटाने के आदेश की प्रति।
sharedQuestionIds: [officer, timeLimit]
terms:
  defining: $ration $card, rationcard, राशनकार्ड, bpl $card, बीपीएल $card, apl $card, antyodaya,
    अंत्योदय, nfsa, khadya suraksha, खाद्य सुरक्षा, $ration $name, $ration unit, $ration यूनिट,
    पात्र गृहस्थी, white $card, yellow $card, पीला $card, peela $card, लाल $card, lal $card, गुलाबी
    $card, phh, aay $card, priority household, food security, patrata parchi, पात्रता पर्ची, rice
    $card, family $card, $ration kyc, $ration ekyc, $ration केवाईसी, $ration $list
  strong: $ration, bpl, बीपीएल
