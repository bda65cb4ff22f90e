title:
  en: CGHS reimbursement
  hi: सीजीएचएस प्रतिपूर्ति
authorityIds: [cghs]
trap:
  en: If you are still in service, your own office holds the claim.
  hi: आप अभी सेवा में हों तो दावा आपके अपने कार्यालय के पास होता है।
questions:
  - en: A copy of the sheet showing the items allowed and deducted in my claim of {claimDate} (number
      {claimNumber}), beneficiary ID {beneficiaryNumber}.
    hi: लाभार्थी संख्या {beneficiaryNumber} पर {claimDate} के मेरे दावे (संख्या {claimNumber}) में
      स्वीकृत और काटी गई मदों के पत्रक की प्रति।
  - en: A copy of the rate list entries applied to this claim.
    hi: इस दावे पर लागू की गई दर-सूची की प्रविष्टियों की प्रति।
  - en: A copy of the sanction order on this claim, with the date and reference of payment.
    hi: इस दावे के स्वीकृति आदेश की प्रति, भुगतान की तारीख और संदर्भ संख्या सहित।
sharedQuestionIds: [movement, timeLimit]
inheritsTermsFrom: [government-hospital, private-hospital, central-government-pension, defence-pension]
terms:
  defining: cghs, सीजीएचएस, echs, ईसीएचएस, $central $government medical reimbursement
  strong: wellness centre, cs ma rules
  weak: reimbursement, प्रतिपूर्ति, wellness
