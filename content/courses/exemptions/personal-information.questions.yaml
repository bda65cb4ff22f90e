- id: spot-personal-information
  answerIndex: 3
  text:
    en:
      prompt: Which of these requests is most likely to be lawfully refused under section 8(1)(j)?
      options:
        - A school building's repair estimate
        - A department's transfer policy
        - A bridge's load test report
        - A neighbour's income tax returns
      explanation: Another person's tax returns are personal information. The other records concern public work.
    hi:
      prompt: इनमें से किस माँग पर धारा 8(1)(j) में सही इनकार की संभावना सबसे ज़्यादा है?
      options:
        - स्कूल की मरम्मत का अनुमान
        - किसी विभाग की तबादला नीति
        - पुल की भार जाँच रिपोर्ट
        - पड़ोसी के पिछले आयकर रिटर्न
      explanation: दूसरे व्यक्ति के आयकर रिटर्न व्यक्तिगत सूचना हैं। बाकी रिकॉर्ड सार्वजनिक काम के हैं।

- id: outdated-argument
  answerIndex: 0
  text:
    en:
      prompt: In 2027, Vani is appealing a refusal under section 8(1)(j). Which argument rests on words no longer in the Act?
      options:
        - What Parliament can get, I can get
        - The private details can be covered
        - Public interest outweighs the harm
        - This record is about a public work
      explanation: The line about Parliament is gone from the official text since the amendment of November 2025. The other arguments remain open.
    hi:
      prompt: 2027 में वाणी धारा 8(1)(j) के इनकार पर अपील कर रही है। कौन-सी दलील ऐसे शब्दों पर टिकी है जो अब अधिनियम में नहीं हैं?
      options:
        - जो संसद को मिल सकता है, वह मुझे भी
        - निजी ब्योरा ढककर बाकी दिया जा सकता है
        - लोक हित होने वाले नुकसान से बड़ा है
        - यह रिकॉर्ड सार्वजनिक काम के बारे में है
      explanation: नवंबर 2025 के संशोधन के बाद संसद वाली पंक्ति आधिकारिक पाठ में नहीं है। बाकी दलीलें अब भी दी जा सकती हैं।

- id: public-interest-route
  answerIndex: 2
  text:
    en:
      prompt: Ashok believes that a serious public interest justifies disclosing some personal information. Which provision should he rely on today?
      options:
        - Section 8(1)(j)
        - Section 7(9)
        - Section 8(2)
        - Section 6(2)
      explanation: Clause (j) no longer has its own public interest test, but section 8(2) was not changed.
    hi:
      prompt: अशोक मानता है कि गंभीर लोक हित में एक व्यक्तिगत सूचना दी जानी चाहिए। आज उसे किस प्रावधान का सहारा लेना चाहिए?
      options:
        - धारा 8(1)(j)
        - धारा 7(9)
        - धारा 8(2)
        - धारा 6(2)
      explanation: खंड (j) में अब लोक हित की अपनी कसौटी नहीं है, पर धारा 8(2) नहीं बदली।

- id: rewording-for-totals
  answerIndex: 1
  text:
    en:
      prompt: Maya is studying dengue cases at a government hospital. Which request best avoids the personal information exemption?
      options:
        - The case sheets of all the patients
        - The monthly case totals on record
        - The patients' names and addresses
        - The lab report of each patient
      explanation: Totals show the public picture without revealing anything about an individual.
    hi:
      prompt: माया सरकारी अस्पताल में डेंगू के मामलों का अध्ययन कर रही है। कौन-सी माँग व्यक्तिगत सूचना की छूट से सबसे अच्छी तरह बचती है?
      options:
        - सभी मरीज़ों के इलाज के पर्चे
        - हर महीने दर्ज मामलों की कुल संख्या
        - सभी मरीज़ों के नाम और घर के पते
        - हर मरीज़ की खून की जाँच रिपोर्ट
      explanation: कुल संख्या से किसी व्यक्ति की जानकारी खुले बिना पूरी तस्वीर मिल जाती है।
