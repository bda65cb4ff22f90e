title:
  en: Payment for a crop sold
  hi: बेची गई फसल का भुगतान
authorityIds: [supply-office, market-committee, cane-office]
trap:
  en: Write to the agency named on your receipt. For a private sugar mill, ask the cane office.
  hi: अपनी रसीद पर लिखी एजेंसी को आवेदन भेजें। निजी चीनी मिल के लिए गन्ना कार्यालय से पूछें।
questions:
  - en: A copy of the weighment slip and purchase entry for my {cropSeason} crop, sold at {centreName}
      on {transactionDate}.
    hi: "{transactionDate} को {centreName} पर बेची गई मेरी फसल {cropSeason} की तौल पर्ची और खरीद
      प्रविष्टि की प्रति।"
  - en: A copy of the quality report and any deduction recorded on this purchase.
    hi: इस खरीद की गुणवत्ता रिपोर्ट और उस पर दर्ज कटौती की प्रति।
  - en: A copy of the payment order for this purchase, with the bank reference.
    hi: बैंक संदर्भ संख्या सहित इस खरीद के भुगतान आदेश की प्रति।
sharedQuestionIds: [timeLimit]
terms:
  defining: msp, एमएसपी, समर्थन मूल्य, samarthan mulya, support price, $crop $sell, wheat $sell, gehu
    $sell, गेहूं $sell, procurement centre, क्रय केंद्र, खरीद केंद्र, kharid kendra, उपार्जन,
    sugarcane, ganna, ganne, गन्ना, गन्ने, apmc, $crop तौल, $crop taul, $crop token, $crop टोकन,
    $crop bonus, $crop बोनस, bhavantar, भावांतर, arhtiya, आढ़ती, आढ़तिया, commission agent, $crop
    $money, गेहूं $money, gehu $money, wheat payment, nafed, markfed
  strong: mandi, मंडी
