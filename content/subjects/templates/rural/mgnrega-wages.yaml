title:
  en: MGNREGA wages and work
  hi: मनरेगा की मज़दूरी और काम
authorityIds: [gram-panchayat, block-office]
trap:
  en: The state runs the scheme. A December 2025 law replaces MGNREGA with VB-G RAM G, so name both
    and give the period.
  hi: योजना राज्य चलाता है। दिसंबर 2025 के कानून ने मनरेगा की जगह वीबी-जी राम जी को दी है, इसलिए दोनों
    नाम और अवधि लिखें।
questions:
  - en: Copies of the muster rolls that list job card {jobCardNumber} from {startDate} to {endDate},
      under MGNREGA or VB-G RAM G.
    hi: मनरेगा या वीबी-जी राम जी में {startDate} से {endDate} तक के उन मस्टर रोल की प्रतियाँ जिनमें जॉब
      कार्ड {jobCardNumber} दर्ज है।
  - en: Copies of the measurement book entries for the work in these muster rolls.
    hi: इन मस्टर रोल के काम की माप पुस्तिका की प्रविष्टियों की प्रतियाँ।
  - en: Copies of the wage lists and fund transfer orders for this job card in that period.
    hi: उक्त अवधि में इस जॉब कार्ड की मज़दूरी सूचियों और भुगतान आदेशों की प्रतियाँ।
  - en: A copy of the record of delay compensation due or paid on this job card for that period.
    hi: उक्त अवधि में इस जॉब कार्ड पर देय या दिए गए विलंब मुआवज़े के रिकॉर्ड की प्रति।
terms:
  defining: mgnrega, nrega, mnrega, manrega, narega, mgnregs, मनरेगा, नरेगा, job $card, jobcard, जॉब
    कार्ड, जाब कार्ड, जॉबकार्ड, muster, मस्टर, मस्टरोल, rojgar sevak, rojgar sahayak, रोजगार सेवक,
    रोजगार सहायक, रोजगार गारंटी, employment guarantee, 100 days work, 100 din kaam, 100 दिन काम, g
    ram g, जी राम जी, nregs, nreg, mgnarega, manarega, mnregs, rural employment, nmms, mate
    attendance, मेट, fto, $village $salary, $panchayat $salary, तालाब $salary, talab $salary, pond
    $salary, khudai $salary, खुदाई $salary, thozhilurappu, upadhi hami, $cattle shed, पशु शेड,
    $sarpanch $salary, 100 days $scheme, 100 days $salary, 100 days job, सौ दिन काम, सौ दिन रोजगार
  strong: हाजिरी, hajiri, haziri
  weak: khudai, खुदाई, 100 days, sau din, सौ दिन
  supporting: $salary, $labour, $village, $sarpanch
