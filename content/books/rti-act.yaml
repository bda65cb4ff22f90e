sortOrder: 1
title:
  en: The RTI Act, 2005
  hi: आरटीआई अधिनियम, 2005
description:
  en: All 31 sections and both schedules, explained one by one in the Act's own order.
  hi: सभी 31 धाराएँ और दोनों अनुसूचियाँ, अधिनियम के ही क्रम में एक-एक करके समझाई गईं।
updatedAt: "2027-01-08"
chapters:
  - id: preliminary
    title:
      en: Reach and definitions
      hi: विस्तार और परिभाषाएँ
    introduction:
      en: |-
        This book follows the Act from its first section to its last. It explains the law in plain words and is not the official text, so open an article's source when you need to quote.

        Do not skip the definitions. Many disputes never reach an exemption, because they turn on two earlier questions: is this body a **public authority**, and is the thing asked for **information**?
      hi: |-
        यह किताब अधिनियम की पहली धारा से आखिरी धारा तक चलती है। यह कानून की सरल व्याख्या है, आधिकारिक पाठ नहीं। उद्धरण देना हो तो लेख का स्रोत खोलिए।

        परिभाषाएँ मत छोड़िए। कई विवाद छूट तक पहुँचते ही नहीं, क्योंकि वे पहले के दो सवालों पर टिके होते हैं: क्या यह संस्था **लोक प्राधिकरण** है, और क्या माँगी गई चीज़ **सूचना** है?
    articleIds: [section-1, section-2, what-is-information]

  - id: right-and-duties
    title:
      en: The right and the duties behind it
      hi: अधिकार और उससे जुड़े कर्तव्य
    introduction:
      en: |-
        Section 3 grants the right in a single sentence. The next four sections make it usable: what an authority publishes unasked, whom it appoints, how you ask and how it must answer.

        If you have time for only two sections, read 6 and 7. Almost every date in a request's life begins there.
      hi: |-
        धारा 3 एक ही वाक्य में अधिकार दे देती है। अगली चार धाराएँ उसे काम का बनाती हैं: प्राधिकरण बिना माँगे क्या छापेगा, किसे नियुक्त करेगा, आप कैसे माँगेंगे और वह कैसे जवाब देगा।

        केवल दो धाराओं का समय हो तो 6 और 7 पढ़िए। आवेदन की लगभग हर तारीख वहीं से निकलती है।
    articleIds: [section-3, section-4, section-5, section-6, section-7]

  - id: limits
    title:
      en: What may be withheld
      hi: क्या रोका जा सकता है
    introduction:
      en: |-
        Sections 8 to 11 mark the edges of the right. Section 8 comes first as a whole, then clause by clause.

        Notice that the four sections do different jobs. Only 8 and 9 give grounds for refusing. Section 10 saves the open part of a record, and section 11 gives a third party a hearing.
      hi: |-
        धारा 8 से 11 अधिकार की सीमाएँ तय करती हैं। पहले पूरी धारा 8 है, फिर उसके खंड।

        ध्यान दीजिए कि चारों धाराओं का काम अलग है। इनकार का आधार केवल 8 और 9 देती हैं। धारा 10 रिकॉर्ड का देने लायक हिस्सा बचाती है, और धारा 11 तृतीय पक्ष को अपनी बात कहने का मौका देती है।
    articleIds:
      - section-8
      - exemption-security-and-safety
      - exemption-courts-and-legislatures
      - exemption-commercial-confidence
      - exemption-fiduciary
      - exemption-investigation
      - exemption-cabinet-papers
      - exemption-personal-information
      - public-interest-override
      - twenty-year-rule
      - section-9
      - section-10
      - section-11

  - id: commissions
    title:
      en: The Information Commissions
      hi: सूचना आयोग
    introduction:
      en: |-
        A right against government needs a referee from outside the department. Sections 12 to 14 create the Central Commission, and sections 15 to 17 follow the same plan for each State: appointment, term and removal.

        The Commissions stand side by side. The Central one does not hear appeals from a State's.
      hi: |-
        जब विवाद सरकार से ही हो, तो फ़ैसला करने वाला विभाग से बाहर का होना चाहिए। धारा 12 से 14 केंद्रीय आयोग बनाती हैं, और धारा 15 से 17 हर राज्य के लिए वही ढाँचा रखती हैं: नियुक्ति, कार्यकाल और पद से हटाना।

        कोई आयोग दूसरे के ऊपर नहीं है। राज्य आयोग के निर्णय की अपील केंद्रीय आयोग नहीं सुनता।
    articleIds: [section-12, section-13, section-14, section-15, section-16, section-17]

  - id: remedies
    title:
      en: Complaints, appeals and penalties
      hi: शिकायत, अपील और जुर्माना
    introduction:
      en: |-
        These three sections say what happens when the earlier ones are not followed. As you read each, ask what it can deliver: an inquiry, the information itself, or a consequence for the officer.

        The grounds in sections 18 and 19 overlap, but their results do not. Choosing the wrong one can cost months.
      hi: |-
        ये तीन धाराएँ बताती हैं कि पिछली धाराओं का पालन न होने पर क्या होगा। हर धारा पढ़ते हुए देखिए कि उससे क्या मिलता है: जाँच, खुद सूचना, या अधिकारी पर कार्रवाई।

        धारा 18 और 19 के आधार मिलते-जुलते हैं, पर नतीजे नहीं। गलत रास्ता चुनने में महीनों जा सकते हैं।
    articleIds: [section-18, section-19, section-20]

  - id: miscellaneous
    title:
      en: Other laws, reports and rules
      hi: दूसरे कानून, रिपोर्ट और नियम
    introduction:
      en: |-
        The Act calls this part "Miscellaneous", which undersells it. Section 22 settles conflicts with other laws, section 24 takes some security bodies out of the Act, and sections 27 and 28 explain why fees and forms change from one State or court to the next.
      hi: |-
        अधिनियम में यह हिस्सा फुटकर प्रावधानों का है, पर इसे मामूली मत समझिए। धारा 22 दूसरे कानूनों से टकराव सुलझाती है, धारा 24 कुछ सुरक्षा संगठनों को बाहर रखती है, और धारा 27 व 28 से पता चलता है कि हर राज्य या अदालत में शुल्क और फ़ॉर्म अलग क्यों हैं।
    articleIds:
      - section-21
      - section-22
      - section-23
      - section-24
      - section-25
      - section-26
      - section-27
      - section-28
      - section-29
      - section-30
      - section-31

  - id: schedules
    title:
      en: The schedules
      hi: अनुसूचियाँ
    introduction:
      en: |-
        The Act closes with an oath and a list. Applicants rarely need the first. Check the second before writing to any intelligence or security body, and remember that the Central Government can change it by notification.
      hi: |-
        अधिनियम के अंत में एक शपथ और एक सूची है। आवेदक को शपथ की ज़रूरत कम ही पड़ती है। किसी खुफ़िया या सुरक्षा संगठन को लिखने से पहले सूची देख लीजिए, और याद रखिए कि केंद्र सरकार अधिसूचना से उसे बदल सकती है।
    articleIds: [first-schedule, second-schedule]
