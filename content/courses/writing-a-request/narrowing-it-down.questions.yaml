- id: most-specific-point
  answerIndex: 2
  text:
    en:
      prompt: Rekha wants to check spending on her ward's park. Which wording is most likely to get the records?
      options:
        - All papers on every park in the city since 2005
        - Full details of recent spending on greenery
        - Bills for the Ward 7 park, April to June 2026
        - Whatever you hold about the park near my home
      explanation: It names the record, the place and the period, so a clerk can find it.
    hi:
      prompt: रेखा अपने वार्ड के पार्क का खर्च जाँचना चाहती है। किन शब्दों से रिकॉर्ड मिलने की संभावना सबसे ज़्यादा है?
      options:
        - 2005 से अब तक शहर के हर पार्क के सारे कागज़
        - हरियाली पर हाल में हुए खर्च का पूरा ब्योरा
        - वार्ड 7 के पार्क के अप्रैल से जून 2026 के बिल
        - मेरे घर के पास वाले पार्क पर जो कुछ भी मौजूद हो
      explanation: इसमें रिकॉर्ड, जगह और अवधि तीनों हैं, इसलिए बाबू इसे खोज सकता है।

- id: best-identifier
  answerIndex: 0
  text:
    en:
      prompt: Vikram is asking what happened to a complaint he made. Which detail helps most in finding the file?
      options:
        - The complaint's number and date
        - The number of visits he has made
        - The hardship that it has caused
        - The name of his local legislator
      explanation: A reference number and date lead straight to the record.
    hi:
      prompt: विक्रम पूछ रहा है कि उसकी शिकायत का क्या हुआ। फ़ाइल खोजने में कौन-सी बात सबसे ज़्यादा मदद करेगी?
      options:
        - शिकायत की संख्या और तारीख
        - दफ़्तर के चक्करों की गिनती
        - उसे हुई परेशानी का ब्योरा
        - उसके इलाके के विधायक का नाम
      explanation: संदर्भ संख्या और तारीख सीधे रिकॉर्ड तक पहुँचाती हैं।

- id: four-records-layout
  answerIndex: 3
  text:
    en:
      prompt: Neha needs four records about one contract. How should she set them out?
      options:
        - As one long sentence covering all four
        - As a demand for "all relevant papers"
        - As one now and three more in the appeal
        - As four numbered points in one request
      explanation: One item to a number makes any skipped point obvious and easy to raise in an appeal.
    hi:
      prompt: नेहा को एक ही ठेके के चार रिकॉर्ड चाहिए। वह उन्हें कैसे लिखे?
      options:
        - चारों को एक लंबे वाक्य में जोड़कर
        - बस "सभी संबंधित कागज़ दीजिए" लिखकर
        - एक अभी और बाकी तीन अपील में माँगकर
        - एक आवेदन में चार नंबरवार बिंदु बनाकर
      explanation: हर नंबर पर एक चीज़ हो, तो छूटा बिंदु साफ़ दिखता है और अपील में उठाया जा सकता है।

- id: unrelated-subjects
  answerIndex: 0
  text:
    en:
      prompt: Gopal has questions on a hospital's medicine stock and on its staff recruitment. What is the best approach?
      options:
        - Send a separate request on each
        - Mix them both in one long paragraph
        - Ask for all the hospital's files
        - Send both to the Commission first
      explanation: Different sections hold those records, and some States allow only one subject in an application.
    hi:
      prompt: गोपाल को अस्पताल के दवा भंडार और कर्मचारियों की भर्ती, दोनों पर सूचना चाहिए। सबसे अच्छा तरीका क्या है?
      options:
        - हर विषय का अलग आवेदन भेजे
        - दोनों को एक पैराग्राफ़ में लिखे
        - अस्पताल की सारी फ़ाइलें माँगे
        - दोनों पहले आयोग को भेजे
      explanation: ये रिकॉर्ड अलग अनुभागों में होते हैं, और कुछ राज्य एक आवेदन में एक ही विषय लेते हैं।
