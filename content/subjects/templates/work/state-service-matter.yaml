title:
  en: State employee’s pay, promotion or transfer
  hi: राज्य कर्मचारी का वेतन, पदोन्नति या तबादला
authorityIds: [state-department, education-office, treasury]
acceptsAnyAuthority: true
trap:
  en: Write to the office that keeps your service book. A colleague’s appraisal or disciplinary file
    is usually refused.
  hi: उस कार्यालय को लिखें जहाँ आपकी सेवा पुस्तिका रहती है। सहकर्मी की गोपनीय रिपोर्ट या अनुशासनिक
    फ़ाइल आम तौर पर नहीं मिलती।
questions:
  - en: A copy of the notings and orders on my representation of {applicationDate} (sent to
      {officeName}) about {matter} (employee number {employeeNumber}).
    hi: "{matter} के बारे में ({officeName} को भेजे गए) {applicationDate} के मेरे अभ्यावेदन (कर्मचारी
      संख्या {employeeNumber}) पर टिप्पणियों और आदेशों की प्रति।"
  - en: A certified copy of my service book and my latest pay fixation order.
    hi: मेरी सेवा पुस्तिका और मेरे नवीनतम वेतन निर्धारण आदेश की प्रमाणित प्रति।
  - en: A copy of the seniority list of my cadre in force on {applicationDate}.
    hi: "{applicationDate} को लागू मेरे संवर्ग की वरिष्ठता सूची की प्रति।"
sharedQuestionIds: [officer]
terms:
  defining: $teacher $salary, $teacher $transfer, $government $employee $salary, compassionate,
    anukampa, अनुकंपा, मृतक आश्रित, mritak ashrit
  strong: promotion, पदोन्नति, प्रमोशन, seniority, वरिष्ठता, service book, सेवा पुस्तिका, सर्विस बुक,
    increment, वेतनवृद्धि, pay fixation, pay commission, वेतन आयोग, macp, acp, dpc, apar, acr,
    suspension, निलंबन, compassionate, anukampa, अनुकंपा, departmental inquiry, विभागीय जांच,
    $transfer posting, regularisation, samvida, संविदा, मानदेय, mandey, $employee $transfer,
    promoted, suspended, निलंबित, nilambit, dismissed, बर्खास्त, charge memo, disciplinary,
    deputation, प्रतिनियुक्ति, probation, परिवीक्षा, earned leave, child care leave, maternity
    leave, अवकाश, pay scale, वेतनमान, grade pay, dearness allowance, महंगाई भत्ता, hra, ltc,
    confidential report, नियमितीकरण, contractual, honorarium, medical reimbursement, चिकित्सा
    प्रतिपूर्ति, transfer order, transfer policy, tabadla, तबादला, स्थानांतरण, cadre, quarter
    allotment, service record, padonnati, daily wager, दैनिक वेतन
  weak: $employee, posting
  supporting: $salary, arrears, एरियर, $transfer
