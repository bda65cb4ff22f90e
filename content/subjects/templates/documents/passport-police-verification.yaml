title:
  en: Police verification for a passport
  hi: पासपोर्ट का पुलिस सत्यापन
authorityIds: [police, passport-office]
trap:
  en: Some states exempt the special branch under section 24. Delhi Police is a central authority.
  hi: कुछ राज्यों में विशेष शाखा को धारा 24 में छूट है। दिल्ली पुलिस केंद्रीय प्राधिकरण है।
questions:
  - en: A copy of the register entry showing when {policeStation} police station received the
      verification request for my passport file {fileNumber}.
    hi: मेरी पासपोर्ट फ़ाइल {fileNumber} का सत्यापन अनुरोध थाना {policeStation} में प्राप्त होने की
      रजिस्टर प्रविष्टि की प्रति।
  - en: A certified copy of the verification report prepared on this file.
    hi: इस फ़ाइल पर तैयार सत्यापन रिपोर्ट की प्रमाणित प्रति।
  - en: The date and dispatch number under which this report was sent to the passport office.
    hi: यह रिपोर्ट पासपोर्ट कार्यालय को भेजे जाने की तारीख और प्रेषण संख्या।
sharedQuestionIds: [officer, timeLimit]
terms:
  defining: $police $verification, $passport $police, liu, एलआईयू, character $certificate, charitra
    $certificate, चरित्र $certificate, $police clearance, $passport $verification $police, $passport
    $police report, $passport adverse, tenant $verification
  strong: $passport, सिपाही $passport, police station $passport, constable $passport
  weak: constable, सिपाही, bribe
  supporting: $verification
