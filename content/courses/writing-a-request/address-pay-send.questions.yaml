- id: office-with-the-records
  answerIndex: 0
  text:
    en:
      prompt: Babita wants the repair bills of her local railway station. Whose PIO is likely to answer soonest?
      options:
        - The railway division that paid them
        - The Prime Minister's Office in Delhi
        - The Central Information Commission
        - The State's transport department
      explanation: Write to the office that holds the records. Anywhere else, the best outcome is a transfer that costs days.
    hi:
      prompt: बबीता को अपने रेलवे स्टेशन की मरम्मत के बिल चाहिए। कहाँ से जवाब सबसे जल्दी मिलने की संभावना है?
      options:
        - भुगतान करने वाले रेल मंडल से
        - दिल्ली में प्रधानमंत्री कार्यालय से
        - केंद्रीय सूचना आयोग से
        - राज्य सरकार के परिवहन विभाग से
      explanation: उसी दफ़्तर को लिखिए जिसके पास रिकॉर्ड हैं। कहीं और लिखने पर ज़्यादा से ज़्यादा अंतरण होगा, जिसमें दिन लगेंगे।

- id: postal-order-payee
  answerIndex: 3
  text:
    en:
      prompt: Under the Central rules, to whom should Yusuf make his ₹10 postal order payable?
      options:
        - The PIO, by his personal name
        - The Central Information Commission
        - The postmaster of his own town
        - The authority's Accounts Officer
      explanation: Drafts, banker's cheques and postal orders are payable to the Accounts Officer of the public authority.
    hi:
      prompt: केंद्रीय नियमों के अनुसार यूसुफ़ ₹10 का पोस्टल ऑर्डर किसके नाम बनाए?
      options:
        - लोक सूचना अधिकारी के निजी नाम पर
        - केंद्रीय सूचना आयोग के नाम
        - अपने शहर के पोस्टमास्टर के नाम
        - प्राधिकरण के लेखा अधिकारी के नाम
      explanation: ड्राफ़्ट, बैंकर्स चेक और पोस्टल ऑर्डर लोक प्राधिकरण के लेखा अधिकारी के नाम बनते हैं।

- id: payment-to-avoid
  answerIndex: 2
  text:
    en:
      prompt: Mohan is applying to a Central ministry. Which way of paying should he avoid?
      options:
        - An Indian Postal Order
        - A demand draft
        - A court-fee stamp
        - Cash against a receipt
      explanation: Some States accept court-fee stamps, but the Central rules do not list them.
    hi:
      prompt: मोहन केंद्रीय मंत्रालय में आवेदन कर रहा है। उसे भुगतान के किस तरीके से बचना चाहिए?
      options:
        - भारतीय पोस्टल ऑर्डर
        - डिमांड ड्राफ़्ट
        - कोर्ट फ़ीस स्टांप
        - रसीद लेकर नकद
      explanation: कुछ राज्य कोर्ट फ़ीस स्टांप मानते हैं, पर केंद्रीय नियमों में वह शामिल नहीं है।

- id: panchayat-route
  answerIndex: 3
  text:
    en:
      prompt: Kamla wants records from her gram panchayat in Rajasthan. Which route will not work?
      options:
        - Speed Post to the panchayat's PIO
        - Handing it in at the panchayat
        - Sending a relative to hand it in
        - The Central RTI Online portal
      explanation: RTI Online serves Central authorities only. A panchayat is a State authority.
    hi:
      prompt: कमला को राजस्थान में अपनी ग्राम पंचायत से रिकॉर्ड चाहिए। कौन-सा रास्ता काम नहीं करेगा?
      options:
        - पंचायत के पते पर स्पीड पोस्ट भेजना
        - पंचायत के दफ़्तर में खुद जाकर जमा करना
        - रिश्तेदार के हाथ पंचायत में जमा कराना
        - केंद्र का आरटीआई ऑनलाइन पोर्टल
      explanation: आरटीआई ऑनलाइन केवल केंद्रीय प्राधिकरणों के लिए है। पंचायत राज्य का प्राधिकरण है।

- id: handing-in
  answerIndex: 1
  text:
    en:
      prompt: Arif hands in his request at an office counter. What should he take home as proof?
      options:
        - The name of the clerk who took it
        - His own copy, stamped and dated
        - The counterfoil of his postal order
        - A photo of his signed letter
      explanation: A stamped, dated copy proves what he asked and when the reply period began.
    hi:
      prompt: आरिफ़ दफ़्तर के काउंटर पर आवेदन जमा करता है। सबूत के तौर पर वह क्या लेकर लौटे?
      options:
        - आवेदन लेने वाले बाबू का नाम
        - मुहर और तारीख लगी अपनी प्रति
        - अपने पोस्टल ऑर्डर की पर्ची
        - हस्ताक्षर किए पत्र की फ़ोटो
      explanation: मुहर और तारीख वाली प्रति से साबित होता है कि क्या माँगा गया और जवाब की अवधि कब शुरू हुई।
