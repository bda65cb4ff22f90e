title:
  en: Loan from a public sector bank
  hi: सरकारी बैंक का ऋण
authorityIds: [public-bank, rbi]
trap:
  en: Regional rural banks are central authorities too. For a private bank or finance company, ask the
    Reserve Bank.
  hi: क्षेत्रीय ग्रामीण बैंक भी केंद्रीय प्राधिकरण हैं। निजी बैंक या फ़ाइनेंस कंपनी के लिए रिज़र्व बैंक
    से पूछें।
questions:
  - en: A copy of the appraisal note on my loan application of {applicationDate} (number
      {applicationNumber}) at the {branchName} branch.
    hi: "{branchName} शाखा में {applicationDate} के मेरे ऋण आवेदन (संख्या {applicationNumber}) की
      मूल्यांकन टिप्पणी की प्रति।"
  - en: A copy of the sanction letter or rejection record for this loan.
    hi: इस ऋण के स्वीकृति पत्र या अस्वीकृति के रिकॉर्ड की प्रति।
  - en: A copy of the statement of this loan, showing the interest rates and charges applied.
    hi: इस ऋण के खाता विवरण की प्रति, जिसमें लगाई गई ब्याज दरें और शुल्क दर्ज हों।
  - en: A copy of any subsidy claim lodged for this loan, with the entry crediting it.
    hi: इस ऋण के लिए भेजे गए सब्सिडी दावे और उसके जमा होने की प्रविष्टि की प्रति।
terms:
  defining: $bank $loan, education $loan, शिक्षा $loan, $house $loan, gold $loan, personal $loan,
    $vehicle $loan, mudra, मुद्रा, kcc, केसीसी, $farmer credit $card, किसान क्रेडिट, pmegp,
    svanidhi, स्वनिधि, cibil, सिबिल, sarfaesi, ots, one time settlement, npa, एनपीए, gold pledged,
    gold auction, सोना गिरवी, गोल्ड $loan, होम $loan, study $loan, padhai $loan, पढ़ाई $loan,
    एजुकेशन $loan, $crop $loan, tractor $loan, business $loan, vidya lakshmi, csis, overdraft, cash
    credit, mukhyamantri $loan
  strong: $loan, emi, ईएमआई, foreclosure, mortgage, moratorium, guarantor, गारंटर, pledged, girvi,
    गिरवी, interest rate, ब्याज दर, interest $subsidy, ब्याज $subsidy, no dues, नो ड्यूज, processing
    fee, collateral, defaulter, डिफॉल्टर, disbursed, credit score, borrower, byaj, ब्याज
  weak: interest, byaj, ब्याज, sanction, auction, नीलामी, nilami
  supporting: $bank, $subsidy, branch, manager, मैनेजर
