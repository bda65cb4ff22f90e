title:
  en: Central employee’s pay, promotion or transfer
  hi: केंद्रीय कर्मचारी का वेतन, पदोन्नति या तबादला
authorityIds: [central-department, dopt]
acceptsAnyAuthority: true
trap:
  en: Your own office holds your file. The Department of Personnel and Training holds only the general
    rules.
  hi: आपकी फ़ाइल आपके अपने कार्यालय में होती है। कार्मिक और प्रशिक्षण विभाग के पास केवल सामान्य नियम
    होते हैं।
questions:
  - en: A copy of the notings and orders on my representation of {applicationDate} (sent to
      {officeName}) about {matter} (employee number {employeeNumber}).
    hi: "{matter} के बारे में ({officeName} को भेजे गए) {applicationDate} के मेरे अभ्यावेदन (कर्मचारी
      संख्या {employeeNumber}) पर टिप्पणियों और आदेशों की प्रति।"
  - en: A copy of the part that concerns me in the minutes of the last promotion or screening committee
      that considered my case.
    hi: मेरे मामले पर विचार करने वाली पिछली पदोन्नति या स्क्रीनिंग समिति के कार्यवृत्त के मुझसे संबंधित
      भाग की प्रति।
  - en: A copy of the rule or office memorandum applied to this representation.
    hi: इस अभ्यावेदन पर लागू किए गए नियम या कार्यालय ज्ञापन की प्रति।
sharedQuestionIds: [officer]
inheritsTermsFrom: [state-service-matter]
terms:
  strong: $central $government $employee, $central $employee, ministry, मंत्रालय
