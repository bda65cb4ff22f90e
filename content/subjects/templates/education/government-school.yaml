title:
  en: Government school
  hi: सरकारी स्कूल
authorityIds: [education-office]
trap:
  en: Kendriya and Navodaya schools are central authorities.
  hi: केंद्रीय विद्यालय और नवोदय विद्यालय केंद्रीय प्राधिकरण हैं।
questions:
  - en: A copy of the record of sanctioned and filled teaching posts at {schoolName} from {startDate} to
      {endDate}.
    hi: "{schoolName} में {startDate} से {endDate} तक शिक्षकों के स्वीकृत और भरे हुए पदों के रिकॉर्ड की
      प्रति।"
  - en: A copy of the teachers' attendance register of this school for that period.
    hi: उक्त अवधि के इस स्कूल के शिक्षक उपस्थिति रजिस्टर की प्रति।
  - en: Copies of the grant orders and cash book of this school for that period.
    hi: उक्त अवधि के इस स्कूल के अनुदान आदेशों और रोकड़ बही की प्रतियाँ।
  - en: A copy of the midday meal register of this school for that period.
    hi: उक्त अवधि के इस स्कूल के मध्याह्न भोजन रजिस्टर की प्रति।
terms:
  defining: $government $school, primary $school, prathmik $school, प्राथमिक $school, प्राइमरी
    $school, middle $school, midday, mid day, मिड डे, मध्याह्न, mdm, $school $teacher, $school
    $toilet, $school building, $school भवन, $school khana, $school खाना, $school $water, $village
    $school, $school $child, $school dress, $school ड्रेस, $school cycle, $school साइकिल, smc,
    $school management committee, kasturba, कस्तूरबा, samagra shiksha, समग्र शिक्षा, sarva shiksha,
    सर्व शिक्षा, $school $spend, $school छत, $school roof, zp $school, parishadiya, परिषदीय, udise,
    रसोइया, rasoiya
  strong: $school, $teacher, uniform, यूनिफॉर्म, textbooks, classroom, padhai, पढ़ाई, primary,
    प्राइमरी, madam, मैडम, principal, प्रिंसिपल, प्रधानाचार्य, shiksha, शिक्षा, education, कक्षा,
    kaksha, $child dress, $child cycle, $child साइकिल, $child ड्रेस, पोशाक, poshak, madarsa, मदरसा
  weak: books, किताबें, kitab, ड्रेस, dress, पढ़ाते, padhate, students, class, छात्रों, laptop, लैपटॉप
  supporting: $child
