title:
  en: Income tax refund
  hi: आयकर रिफ़ंड
authorityIds: [income-tax]
trap:
  en: Choose the income-tax office of your region. Another person’s return is personal information.
  hi: अपने क्षेत्र का आयकर कार्यालय चुनें। किसी दूसरे का रिटर्न व्यक्तिगत सूचना है।
questions:
  - en: A copy of the processing record of my return for assessment year {assessmentYear}, PAN {pan}
      (acknowledgement number {acknowledgementNumber}).
    hi: पैन {pan} पर निर्धारण वर्ष {assessmentYear} के मेरे रिटर्न (पावती संख्या
      {acknowledgementNumber}) के प्रोसेसिंग रिकॉर्ड की प्रति।
  - en: A copy of the refund order on this return, with the date and reference of payment.
    hi: इस रिटर्न के रिफ़ंड आदेश की प्रति, भुगतान की तारीख और संदर्भ संख्या सहित।
  - en: A copy of any notice and order adjusting this refund against an earlier demand.
    hi: इस रिफ़ंड को पुरानी माँग में समायोजित करने के नोटिस और आदेश की प्रति।
  - en: A copy of the sheet on which the interest on this refund was calculated.
    hi: इस रिफ़ंड पर ब्याज के गणना पत्रक की प्रति।
sharedQuestionIds: [officer]
terms:
  defining: itr, आईटीआर, $income $tax, आयकर, tds, टीडीएस, 26 as, form 16, assessment year, assessing
    officer, it refund, it return, cpc bangalore, cpc bengaluru, 143 1, outstanding demand, under
    154, 154 rectification, section 154, section 245, 80 c, 80 g, 12 a registration, tax evasion, कर
    चोरी, टैक्स चोरी, tep, ais mismatch, advance $tax, faceless, cit appeal, cit appeals, itat,
    efiling, e filing, ito, return processed, $refund reissue, husband $income, पति $income, 15 g,
    15 h, capital gains, ay $refund, $pan return, $pan रिटर्न
  strong: $tax $refund, $tax return, $tax demand, रिटर्न, return filed, rectification, intimation,
    $tax notice, $tax $deduct, assessee, taxpayer, करदाता, scrutiny notice, demand notice, return
    $refund, return bhara, return file, ay
  weak: $tax, ay
  supporting: $refund
