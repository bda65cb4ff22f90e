- id: over-word-limit
  answerIndex: 1
  text:
    en:
      prompt: A request to a Central ministry has 620 words. Can the PIO reject it for its length?
      options:
        - No, but only 500 words get a reply
        - No, length alone is not a ground
        - Yes, 500 words is a strict limit
        - Yes, unless a double fee is paid
      explanation: The Central rules say "ordinarily" 500 words and forbid rejecting a request only because it is longer.
    hi:
      prompt: केंद्रीय मंत्रालय को भेजा आवेदन 620 शब्दों का है। क्या अधिकारी उसे लंबाई के कारण खारिज कर सकता है?
      options:
        - नहीं, पर जवाब 500 शब्दों तक का ही मिलेगा
        - नहीं, केवल लंबाई इसका आधार नहीं है
        - हाँ, 500 शब्दों की सीमा पक्की है
        - हाँ, जब तक दोगुना शुल्क न दिया जाए
      explanation: केंद्रीय नियम "आम तौर पर" 500 शब्द कहते हैं और केवल लंबाई के कारण खारिज करने से रोकते हैं।

- id: details-to-include
  answerIndex: 3
  text:
    en:
      prompt: Besides her name, which personal detail does Anita need to put in her request?
      options:
        - Her Aadhaar card number
        - Her family's yearly income
        - Her occupation and employer
        - An address for the reply
      explanation: Section 6(2) allows an office to require only the details needed to contact the applicant.
    hi:
      prompt: नाम के अलावा अनीता को आवेदन में अपनी कौन-सी जानकारी देनी होगी?
      options:
        - अपने आधार कार्ड का नंबर
        - परिवार की सालाना आमदनी
        - अपना पेशा और नियोक्ता
        - जवाब पाने के लिए अपना पता
      explanation: धारा 6(2) के अनुसार दफ़्तर केवल संपर्क के लिए ज़रूरी ब्योरा माँग सकता है।

- id: neutral-wording
  answerIndex: 1
  text:
    en:
      prompt: Suresh suspects false entries in a muster roll for May. Which wording serves him best?
      options:
        - Give a list of the fake workers in May
        - Give a copy of the muster roll for May
        - Admit that the May muster roll is forged
        - State how much was stolen during May
      explanation: Neutral wording gets the whole record. A loaded request can be answered by denying the accusation.
    hi:
      prompt: सुरेश को मई के मस्टर रोल में झूठी प्रविष्टियों का शक है। कौन-से शब्द सबसे ज़्यादा काम आएँगे?
      options:
        - मई के फ़र्ज़ी मज़दूरों की सूची दीजिए
        - मई के पूरे मस्टर रोल की प्रति दीजिए
        - मानिए कि मई का मस्टर रोल जाली है
        - बताइए कि मई में कितना पैसा चुराया गया
      explanation: बिना आरोप की भाषा से पूरा रिकॉर्ड मिलता है। आरोप वाले सवाल को आरोप नकारकर निपटाया जा सकता है।

- id: point-likely-refused
  answerIndex: 2
  text:
    en:
      prompt: Priya is looking into a drain contract. Which point is most likely to be refused as personal information?
      options:
        - The engineer's site inspection note
        - The engineer's official designation
        - The engineer's medical records
        - The engineer's order approving it
      explanation: Medical records are personal information. The other items concern official work.
    hi:
      prompt: प्रिया नाली के एक ठेके की पड़ताल कर रही है। किस बिंदु पर व्यक्तिगत सूचना कहकर इनकार की संभावना सबसे ज़्यादा है?
      options:
        - इंजीनियर का निरीक्षण नोट
        - इंजीनियर का सरकारी पदनाम
        - इंजीनियर के इलाज के कागज़
        - इंजीनियर का मंज़ूरी आदेश
      explanation: इलाज के कागज़ व्यक्तिगत सूचना हैं। बाकी चीज़ें सरकारी काम से जुड़ी हैं।
