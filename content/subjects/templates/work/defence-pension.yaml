title:
  en: Defence pension
  hi: रक्षा पेंशन
authorityIds: [cgda, defence-ministry]
trap:
  en: Service records are with your record office. Central armed police forces such as the CRPF are
    largely exempt under section 24.
  hi: सेवा का रिकॉर्ड आपके अभिलेख कार्यालय में होता है। सीआरपीएफ़ जैसे केंद्रीय सशस्त्र पुलिस बलों को
    धारा 24 में काफ़ी हद तक छूट है।
questions:
  - en: Copies of the pension payment order and its corrigenda for service number {serviceNumber} (PPO
      {ppoNumber}).
    hi: सर्विस नंबर {serviceNumber} के पेंशन भुगतान आदेश (PPO {ppoNumber}) और उसके शुद्धिपत्रों की
      प्रतियाँ।
  - en: A copy of the due and drawn statement and arrears sheet for this pension from {startDate} to
      {endDate}.
    hi: "{startDate} से {endDate} तक इस पेंशन के देय-आहरित विवरण और एरियर पत्रक की प्रति।"
  - en: Copies of the notes recorded on my SPARSH grievances in that period.
    hi: उक्त अवधि में स्पर्श पर की गई मेरी शिकायतों पर दर्ज टिप्पणियों की प्रतियाँ।
sharedQuestionIds: [officer]
inheritsTermsFrom: [state-government-pension]
terms:
  defining: orop, sparsh, स्पर्श, ओआरओपी, one rank, वन रैंक, $soldier $pension, $soldier $retired, air
    force $pension, ex $soldier, पूर्व सैनिक, भूतपूर्व सैनिक
  strong: $soldier, air force, हवलदार, shaheed, शहीद, csd, canteen $card, zila sainik, sainik $board,
    afgis, agif, dpdo, naib, lance, corporal, brigadier, jawan, जवान, veer nari, वीर नारी, वीरांगना
