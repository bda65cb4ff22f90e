- id: strongest-ground
  answerIndex: 2
  text:
    en:
      prompt: Which of these is the most useful ground in a first appeal?
      options:
        - The whole reply is unsatisfactory and disappointing
        - The PIO is known in the town to be a dishonest man
        - Point 2 was refused without citing any exemption
        - I pay my taxes and deserve much better treatment
      explanation: A good ground names the point and the defect, so that the officer has something definite to decide.
    hi:
      prompt: प्रथम अपील में इनमें से कौन-सा आधार सबसे उपयोगी है?
      options:
        - पूरा जवाब असंतोषजनक और निराशाजनक है
        - अधिकारी पूरे शहर में बेईमान माना जाता है
        - बिंदु 2 पर कोई छूट बताए बिना इनकार हुआ
        - मैं कर देता हूँ और बेहतर बर्ताव चाहता हूँ
      explanation: अच्छा आधार बिंदु और उसकी कमी बताता है, ताकि अधिकारी के सामने तय करने को ठोस बात हो।

- id: burden-of-proof
  answerIndex: 1
  text:
    en:
      prompt: At an appeal hearing, Naresh is told to prove that the refusal was wrong. Who really carries the burden of proof?
      options:
        - The applicant who filed the appeal
        - The PIO who refused the request
        - The head of the public authority
        - The two sides in equal measure
      explanation: Section 19(5) puts the onus of justifying a denial on the PIO.
    hi:
      prompt: अपील की सुनवाई में नरेश से कहा जाता है कि इनकार को गलत साबित करो। साबित करने का भार असल में किस पर है?
      options:
        - अपील दायर करने वाले आवेदक पर
        - इनकार करने वाले सूचना अधिकारी पर
        - लोक प्राधिकरण के सबसे बड़े अधिकारी पर
        - दोनों पक्षों पर बराबर-बराबर
      explanation: धारा 19(5) इनकार को सही साबित करने का भार लोक सूचना अधिकारी पर डालती है।

- id: new-question-in-appeal
  answerIndex: 3
  text:
    en:
      prompt: While drafting her appeal, Ritu thinks of a record that she never asked for. What should she do about it?
      options:
        - Add it to the first appeal
        - Save it for the second appeal
        - Raise it in a complaint
        - File a fresh request for it
      explanation: An appeal tests the answer to the original request. New information needs a new request.
    hi:
      prompt: अपील लिखते समय ऋतु को एक ऐसा रिकॉर्ड याद आता है जो उसने माँगा ही नहीं था। वह क्या करे?
      options:
        - उसे प्रथम अपील में जोड़ दे
        - उसे द्वितीय अपील के लिए रखे
        - उसे आयोग से शिकायत में माँगे
        - उसके लिए नया आवेदन करे
      explanation: अपील में मूल आवेदन का जवाब परखा जाता है। नई सूचना के लिए नया आवेदन चाहिए।

- id: central-appeal-fee
  answerIndex: 0
  text:
    en:
      prompt: Thomas is filing a first appeal with a Central ministry. What fee must he enclose?
      options:
        - ₹0
        - ₹10
        - ₹20
        - ₹50
      explanation: The Central rules prescribe no fee for an appeal. Some States do charge one.
    hi:
      prompt: थॉमस केंद्रीय मंत्रालय में प्रथम अपील कर रहा है। उसे कितना शुल्क लगाना होगा?
      options:
        - ₹0
        - ₹10
        - ₹20
        - ₹50
      explanation: केंद्रीय नियमों में अपील का कोई शुल्क नहीं है। कुछ राज्य शुल्क लेते हैं।
