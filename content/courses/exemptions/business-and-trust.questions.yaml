- id: spot-trade-secret
  answerIndex: 3
  text:
    en:
      prompt: A ministry holds four records about a supplier. Which has the strongest claim under section 8(1)(d)?
      options:
        - The value of its finished contract
        - The date on which it was last paid
        - The tender notice that it answered
        - Its secret manufacturing process
      explanation: Revealing a trade secret could harm the supplier's competitive position. The other records are ordinary facts of public spending.
    hi:
      prompt: मंत्रालय के पास एक आपूर्तिकर्ता के चार रिकॉर्ड हैं। धारा 8(1)(d) का सबसे मज़बूत दावा किस पर बनता है?
      options:
        - उसके पूरे हो चुके ठेके की रकम
        - उसे हुए पिछले भुगतान की तारीख
        - वह टेंडर सूचना जिस पर बोली लगी
        - माल बनाने की उसकी गुप्त विधि
      explanation: व्यापारिक राज़ खुलने से प्रतिस्पर्धा में नुकसान हो सकता है। बाकी सरकारी खर्च के साधारण तथ्य हैं।

- id: spot-fiduciary
  answerIndex: 1
  text:
    en:
      prompt: A PIO claims a fiduciary relationship in four cases. In which is the claim strongest?
      options:
        - An inspector holding a factory's report
        - A doctor holding a patient's history
        - A buyer holding a supplier's invoice
        - A clerk holding a public tender notice
      explanation: A fiduciary is trusted to act for the other's benefit, as a doctor is for a patient.
    hi:
      prompt: अधिकारी चार मामलों में वैश्वासिक संबंध का दावा करता है। दावा किसमें सबसे मज़बूत है?
      options:
        - निरीक्षक के पास कारखाने की जाँच रिपोर्ट
        - डॉक्टर के पास मरीज़ की बीमारी का ब्योरा
        - खरीदार के पास आपूर्तिकर्ता का बिल
        - बाबू के पास सार्वजनिक टेंडर सूचना
      explanation: वैश्वासिक संबंध में एक पक्ष भरोसे पर दूसरे के हित में काम करता है, जैसे डॉक्टर मरीज़ के लिए।

- id: own-answer-book
  answerIndex: 0
  text:
    en:
      prompt: An exam board still holds Rohit's evaluated answer book but refuses it as "fiduciary". What is he entitled to?
      options:
        - The book, without examiners' identities
        - The book, with the examiners' names on it
        - Only the total marks that he was given
        - Nothing, unless the examiner consents
      explanation: In CBSE v. Aditya Bandopadhyay, the Supreme Court allowed a candidate to see his own answer book, with anything identifying the examiners removed.
    hi:
      prompt: परीक्षा बोर्ड के पास रोहित की जाँची हुई उत्तर पुस्तिका है, पर वह "वैश्वासिक" कहकर नहीं देता। रोहित किसका हकदार है?
      options:
        - परीक्षकों की पहचान हटाकर पुस्तिका का
        - परीक्षकों के नाम सहित पुस्तिका का
        - केवल अपने कुल अंकों की जानकारी का
        - परीक्षक की सहमति के बिना किसी चीज़ का नहीं
      explanation: सीबीएसई बनाम आदित्य बंदोपाध्याय में उच्चतम न्यायालय ने परीक्षकों की पहचान हटाकर अपनी उत्तर पुस्तिका देखने का हक माना।

- id: contractor-objects
  answerIndex: 2
  text:
    en:
      prompt: A contractor answers a section 11 notice with "I do not consent." What follows?
      options:
        - The PIO is bound to refuse the request
        - The Commission must decide in his place
        - The PIO weighs the objection and decides
        - The applicant must get a court's order
      explanation: A third party has a right to be heard, not a veto. The decision remains the PIO's.
    hi:
      prompt: धारा 11 के नोटिस पर ठेकेदार लिखता है, "मैं सहमत नहीं हूँ।" अब क्या होगा?
      options:
        - अधिकारी को आवेदन खारिज करना ही होगा
        - उसकी जगह आयोग को निर्णय लेना होगा
        - अधिकारी आपत्ति पर विचार करके निर्णय लेगा
        - आवेदक को अदालत से आदेश लाना होगा
      explanation: तृतीय पक्ष को सुने जाने का हक है, रोकने का नहीं। निर्णय लोक सूचना अधिकारी का ही रहता है।
