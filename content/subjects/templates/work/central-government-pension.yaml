title:
  en: Central government pension
  hi: केंद्र सरकार की पेंशन
authorityIds: [cpao, central-department, pensioners-welfare]
acceptsAnyAuthority: true
trap:
  en: Your last office sanctions the pension, the accounts office authorises it and the bank pays it.
    Write to the one where it is stuck.
  hi: पेंशन आपका अंतिम कार्यालय मंज़ूर करता है, लेखा कार्यालय प्राधिकृत करता है और बैंक देता है। जहाँ
    मामला अटका हो, वहीं आवेदन करें।
questions:
  - en: The dated movement record of my pension papers following retirement from {officeName} on
      {retirementDate} (PPO {ppoNumber}).
    hi: "{retirementDate} को {officeName} से सेवानिवृत्ति के बाद मेरे पेंशन कागज़ों (PPO {ppoNumber}) पर
      हुई कार्यवाही का तारीखवार रिकॉर्ड।"
  - en: A copy of the calculation sheet for my pension, gratuity and commutation.
    hi: मेरी पेंशन, ग्रेच्युटी और कम्यूटेशन के गणना पत्रक की प्रति।
  - en: A copy of the latest authority or revision order for this pension, with the date it was sent to
      the bank.
    hi: इस पेंशन के नवीनतम प्राधिकार पत्र या संशोधन आदेश की प्रति, बैंक को भेजे जाने की तारीख सहित।
sharedQuestionIds: [officer, timeLimit]
inheritsTermsFrom: [state-government-pension]
terms:
  defining: $central $government $pension, $central $government $retired, $central $employee $pension,
    $central $pension, bhavishya portal, ccs $pension, cpc $pension
  strong: $central $government, $central $employee
