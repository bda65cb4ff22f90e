title:
  en: State government pension
  hi: राज्य सरकार की पेंशन
authorityIds: [treasury, state-department, accountant-general]
acceptsAnyAuthority: true
trap:
  en: Start with your last office or the treasury. The Accountant General’s office is a central
    authority.
  hi: पहले अपने अंतिम कार्यालय या कोषागार से पूछें। महालेखाकार का कार्यालय केंद्रीय प्राधिकरण है।
questions:
  - en: A copy of the pension proposal prepared on my retirement from {officeName} on {retirementDate}
      (PPO {ppoNumber}), with its dispatch date.
    hi: "{retirementDate} को {officeName} से मेरी सेवानिवृत्ति पर तैयार पेंशन प्रस्ताव (PPO {ppoNumber})
      की प्रति, भेजे जाने की तारीख सहित।"
  - en: Copies of the objections raised on this proposal and of the replies to them.
    hi: इस प्रस्ताव पर लगी आपत्तियों और उनके उत्तरों की प्रतियाँ।
  - en: A copy of the calculation sheet for my pension and gratuity.
    hi: मेरी पेंशन और ग्रेच्युटी के गणना पत्रक की प्रति।
  - en: A certified copy of my service book.
    hi: मेरी सेवा पुस्तिका की प्रमाणित प्रति।
sharedQuestionIds: [officer]
terms:
  defining: $retired $teacher, $state $government $pension, $state $government $retired, $teacher
    $pension, provisional $pension, अनंतिम $pension
  strong: $retired, $retired $pension, gratuity, ग्रेच्युटी, gpf, जीपीएफ, ppo, पीपीओ, commutation,
    family $pension, पारिवारिक $pension, parivarik $pension, फैमिली $pension, leave encashment, life
    $certificate, jeevan pramaan, जीवन प्रमाण, terminal benefits, pensionary, ops, purani $pension,
    पुरानी $pension, gis, service $pension, $pension arrears, $pension एरियर, $pension revision,
    $pension fixation, $pension revised, $employee $pension, $government naukri $pension,
    $government नौकरी $pension, dearness relief, pensioner, पेंशनर, उपादान, dcrg
  supporting: $pension, arrears, एरियर, revision
