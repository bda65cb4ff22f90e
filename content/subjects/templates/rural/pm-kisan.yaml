title:
  en: PM-KISAN instalments
  hi: पीएम-किसान की किस्त
authorityIds: [agriculture-office, tehsil, agriculture-ministry]
trap:
  en: The state verifies farmers and holds your file. The Union department only releases the funds.
  hi: किसानों का सत्यापन राज्य करता है और फ़ाइल उसी के पास होती है। केंद्रीय विभाग केवल राशि जारी करता
    है।
questions:
  - en: A copy of the eligibility and land verification record for my PM-KISAN registration (number
      {registrationNumber}) in {village}.
    hi: "{village} में मेरे पीएम-किसान पंजीकरण (संख्या {registrationNumber}) की पात्रता और भूमि सत्यापन
      के रिकॉर्ड की प्रति।"
  - en: A copy of the instalment record for this registration from {startDate} to {endDate}, including
      failed transfers.
    hi: "{startDate} से {endDate} तक इस पंजीकरण की किस्तों के रिकॉर्ड की प्रति, असफल भुगतान सहित।"
  - en: A copy of any entry or order that stopped payment on this registration, showing the ground
      recorded.
    hi: इस पंजीकरण पर भुगतान रोकने वाली प्रविष्टि या आदेश की प्रति, जिसमें उसका आधार दर्ज हो।
sharedQuestionIds: [officer]
terms:
  defining: $pm $farmer, pmkisan, $farmer samman, किसान सम्मान, samman nidhi, सम्मान निधि, $farmer
    $instalment, $farmer nidhi, $farmer 2000, $farmer 6000, 2000 $instalment, land seeding, rythu
    bandhu, rythu bharosa, pradhan mantri $farmer, modi $instalment, मोदी $instalment, $farmer
    $scheme $money, farmer registry, फार्मर रजिस्ट्री, $farmer id, भूमि सीडिंग, लैंड सीडिंग, do
    hajar $instalment, दो हजार $instalment, namo shetkari, krishak bandhu, kalia, किसान कल्याण
  weak: $instalment, ekyc
  supporting: $farmer
