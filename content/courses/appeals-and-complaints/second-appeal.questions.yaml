- id: required-enclosure
  answerIndex: 2
  text:
    en:
      prompt: Which of these must go with a second appeal to the Central Information Commission?
      options:
        - A letter from an advocate
        - The PIO's written consent
        - A copy of the first appeal
        - The reasons for the request
      explanation: The Central rules require the request, the first appeal, any reply and order, other papers relied on and an index.
    hi:
      prompt: केंद्रीय सूचना आयोग में द्वितीय अपील के साथ इनमें से क्या लगाना ज़रूरी है?
      options:
        - किसी वकील का पत्र
        - अधिकारी की लिखित सहमति
        - प्रथम अपील की एक प्रति
        - सूचना माँगने का कारण
      explanation: केंद्रीय नियम आवेदन, प्रथम अपील, मिला हुआ जवाब और आदेश, सहारे के दूसरे कागज़ और उनकी सूची माँगते हैं।

- id: appeal-returned
  answerIndex: 0
  text:
    en:
      prompt: The Commission returns Iqbal's second appeal because a document is missing. What should he do?
      options:
        - Add the document and file again promptly
        - Start again with a new request to the PIO
        - Challenge the dismissal in the High Court
        - Wait and bring the document to the hearing
      explanation: A return is for correcting a defect. It is not a decision, and no hearing follows until the appeal is filed complete.
    hi:
      prompt: एक दस्तावेज़ छूटने पर आयोग इकबाल की द्वितीय अपील लौटा देता है। वह क्या करे?
      options:
        - दस्तावेज़ लगाकर तुरंत दोबारा दायर करे
        - अधिकारी को नया आवेदन देकर शुरुआत करे
        - खारिज होने को उच्च न्यायालय में चुनौती दे
        - रुका रहे और सुनवाई में दस्तावेज़ ले जाए
      explanation: अपील कमी सुधारने के लिए लौटाई जाती है। यह निर्णय नहीं है, और पूरी अपील दायर होने तक सुनवाई नहीं होती।

- id: cannot-travel
  answerIndex: 3
  text:
    en:
      prompt: Shanti cannot travel to her hearing at the Central Commission. What do the rules allow?
      options:
        - Only an enrolled advocate in her place
        - A move to her own State's Commission
        - Nothing, as she has to attend in person
        - A representative, or video if available
      explanation: An appellant may attend in person, through an authorised representative or by video where available. The representative need not be a lawyer.
    hi:
      prompt: शांति केंद्रीय आयोग की सुनवाई के लिए यात्रा नहीं कर सकती। नियम क्या सुविधा देते हैं?
      options:
        - उसकी जगह केवल पंजीकृत वकील
        - मामला उसके राज्य के आयोग में भेजना
        - कोई नहीं, उसे खुद ही हाज़िर होना होगा
        - प्रतिनिधि, या सुविधा हो तो वीडियो
      explanation: अपीलकर्ता खुद, अधिकृत प्रतिनिधि के ज़रिए या सुविधा होने पर वीडियो से शामिल हो सकता है। प्रतिनिधि का वकील होना ज़रूरी नहीं।

- id: after-state-commission
  answerIndex: 1
  text:
    en:
      prompt: A State Information Commission rejects Prakash's second appeal. Where can he challenge that decision?
      options:
        - In the Central Commission, by appeal
        - In the High Court, by a writ petition
        - In the district court, by a civil suit
        - Before the Governor, by a petition
      explanation: There is no third appeal, and the Central Commission does not sit above State Commissions. A writ petition remains open.
    hi:
      prompt: राज्य सूचना आयोग प्रकाश की द्वितीय अपील खारिज कर देता है। वह इस निर्णय को कहाँ चुनौती दे सकता है?
      options:
        - केंद्रीय सूचना आयोग में, अपील से
        - उच्च न्यायालय में, रिट याचिका से
        - ज़िला अदालत में, दीवानी मुकदमे से
        - राज्यपाल के पास, याचिका से
      explanation: तीसरी अपील नहीं होती और केंद्रीय आयोग राज्य आयोगों से ऊपर नहीं है। रिट याचिका का रास्ता खुला रहता है।
