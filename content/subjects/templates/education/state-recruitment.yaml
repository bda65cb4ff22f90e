title:
  en: State recruitment examination
  hi: राज्य की भर्ती परीक्षा
authorityIds: [state-service-commission, state-selection-board]
acceptsAnyAuthority: true
trap:
  en: After selection, a delayed appointment is with the hiring department. Examiners’ names are not
    disclosed.
  hi: चयन के बाद नियुक्ति में देरी का रिकॉर्ड नियुक्ति करने वाले विभाग में होता है। परीक्षकों के नाम
    नहीं बताए जाते।
questions:
  - en: The marks recorded for me at each stage of {examName}, roll number {rollNumber}.
    hi: "{examName} के हर चरण में अनुक्रमांक {rollNumber} पर दर्ज मेरे अंक।"
  - en: A copy of the approved cut-off marks for each category in this examination.
    hi: इस परीक्षा में हर श्रेणी के लिए स्वीकृत कट-ऑफ़ अंकों की प्रति।
  - en: Copies of my answer sheet and the final answer key for this examination.
    hi: इस परीक्षा की मेरी उत्तर पुस्तिका और अंतिम उत्तर कुंजी की प्रतियाँ।
  - en: Copies of the reservation roster and waiting list for this recruitment.
    hi: इस भर्ती के आरक्षण रोस्टर और प्रतीक्षा सूची की प्रतियाँ।
terms:
  defining: $teacher $recruitment, patwari $exam, patwari $recruitment, पटवारी $exam, पटवारी
    $recruitment, lekhpal $recruitment, लेखपाल $recruitment, lekhpal $exam, $state $recruitment,
    $state civil services, tet, uptet, reet, stet, htet, टीईटी, रीट, talathi $exam, $police
    $recruitment, $police $exam, group 1 $exam, group 2 $exam, group 4 $exam, si $recruitment, si
    $exam, दरोगा $recruitment, daroga $recruitment, vdo $exam, gram sevak $recruitment, cet $marks,
    pet $marks, naib tehsildar $exam, forest guard $recruitment, वनरक्षक, staff nurse $recruitment,
    je $recruitment, judicial service, शिक्षक पात्रता, dsc $exam, trb, home guard $recruitment,
    होमगार्ड $recruitment, $recruitment $exam, अधिकारी भर्ती, सहायक भर्ती, $recruitment पेपर, ग्राम
    विकास अधिकारी $recruitment
  strong: $recruitment, cut off, cutoff, कट ऑफ, कटऑफ, prelims, mains, interview, इंटरव्यू,
    साक्षात्कार, merit $list, मेरिट, answer key, उत्तर कुंजी, roster, प्रारंभिक $exam, मुख्य $exam,
    physical test, paper leak, पेपर लीक, document $verification, दस्तावेज $verification, admit card,
    प्रवेश पत्र, एडमिट कार्ड, $government job, $government naukri, सरकारी नौकरी, competitive $exam,
    प्रतियोगी, written $exam, लिखित $exam, typing test, skill test, reserve $list, wait $list,
    प्रतीक्षा $list, वेटिंग $list, advertisement, advt, विज्ञापन, vacant posts, रिक्त पद, खाली पद,
    assistant professor, मेन्स, प्रीलिम्स, आंसर की, normalisation, shortlisted, key objections,
    selected candidates, चयनित, age relaxation, offer letter, $recruitment $marks
  weak: $marks, $exam, omr, constable, naukri, नौकरी, job, waiting $list, candidate, अभ्यर्थी, selected
  supporting: post, clerk
