title:
  en: Old-age, widow or disability pension
  hi: वृद्धावस्था, विधवा या दिव्यांग पेंशन
authorityIds: [social-welfare, block-office]
trap:
  en: The state runs these pensions, even where the Centre pays a share.
  hi: इन पेंशनों में केंद्र का हिस्सा हो, तब भी इन्हें राज्य चलाता है।
questions:
  - en: A copy of the sanction order or verification report on my pension under {schemeName}
      (application or beneficiary number {beneficiaryNumber}).
    hi: "{schemeName} में मेरी पेंशन (आवेदन या लाभार्थी संख्या {beneficiaryNumber}) के स्वीकृति आदेश या
      सत्यापन रिपोर्ट की प्रति।"
  - en: A copy of the payment ledger of this pension from {startDate} to {endDate}.
    hi: "{startDate} से {endDate} तक इस पेंशन की भुगतान बही की प्रति।"
  - en: A copy of any order rejecting or stopping this pension, with the report that it relies on.
    hi: इस पेंशन को अस्वीकार करने या रोकने के आदेश की प्रति, आधार बनाई गई रिपोर्ट सहित।
sharedQuestionIds: [officer, timeLimit]
terms:
  defining: $elderly $pension, old age, $widow $pension, $disabled $pension, social security, samajik
    suraksha, सामाजिक सुरक्षा, nsap, niradhar, निराधार, aasara, 60 $pension, 65 $pension, 70
    $pension, umar $pension, उम्र $pension, tricycle, ट्राइसाइकिल, wheelchair, hearing aid, सहायक
    उपकरण, sandhya suraksha, shravan bal, palanhar, पालनहार, ignoaps, oap, $pension $sarpanch,
    $pension $panchayat, welfare $pension, $farmer $pension, वृद्धापेंशन, vridhapension, कल्याणी
    $pension
  strong: $pension, $widow, $pension $money, $pension $account, $pension $bank, $pension $account $bank
  weak: $elderly, $disabled, वृद्धाश्रम
