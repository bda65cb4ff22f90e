- id: penalty-ceiling
  answerIndex: 0
  text:
    en:
      prompt: The Commission finds that a PIO delayed information by 140 days without reasonable cause. What is the highest penalty it can impose?
      options:
        - ₹25,000
        - ₹35,000
        - ₹14,000
        - ₹50,000
      explanation: 140 days at ₹250 would be ₹35,000, but the penalty is capped at ₹25,000.
    hi:
      prompt: आयोग पाता है कि अधिकारी ने बिना उचित कारण सूचना में 140 दिन की देर की। अधिकतम कितना जुर्माना लग सकता है?
      options:
        - ₹25,000
        - ₹35,000
        - ₹14,000
        - ₹50,000
      explanation: ₹250 की दर से 140 दिन के ₹35,000 बनते, पर जुर्माने की सीमा ₹25,000 है।

- id: who-gets-the-penalty
  answerIndex: 2
  text:
    en:
      prompt: In Seema's appeal, the PIO is fined ₹10,000. Who receives that money?
      options:
        - Seema herself, in full
        - Seema and the State, equally
        - The government, in full
        - The first appellate authority
      explanation: A penalty goes to the government. An applicant is paid only if compensation is awarded.
    hi:
      prompt: सीमा की अपील में अधिकारी पर ₹10,000 का जुर्माना लगा। यह पैसा किसे मिलेगा?
      options:
        - पूरा खुद सीमा को
        - सीमा और सरकार को आधा-आधा
        - पूरा सरकारी खज़ाने को
        - प्रथम अपीलीय प्राधिकारी को
      explanation: जुर्माना सरकार को जाता है। आवेदक को पैसा तभी मिलता है जब मुआवज़े का आदेश हो।

- id: who-pays-compensation
  answerIndex: 1
  text:
    en:
      prompt: The Commission awards Raghav ₹3,000 as compensation. Who has to pay it?
      options:
        - The PIO, out of his own salary
        - The public authority concerned
        - The Information Commission itself
        - The first appellate officer
      explanation: Under section 19(8)(b), the public authority pays compensation. The PIO personally pays only a penalty.
    hi:
      prompt: आयोग राघव को ₹3,000 का मुआवज़ा दिलाता है। यह किसे देना होगा?
      options:
        - सूचना अधिकारी को अपने वेतन से
        - संबंधित लोक प्राधिकरण को
        - खुद सूचना आयोग को
        - प्रथम अपीलीय अधिकारी को
      explanation: धारा 19(8)(b) में मुआवज़ा लोक प्राधिकरण देता है। अधिकारी अपनी जेब से केवल जुर्माना भरता है।

- id: supporting-compensation
  answerIndex: 3
  text:
    en:
      prompt: Nandini wants compensation for being wrongly denied a record. What best supports her claim?
      options:
        - A demand for a large, round sum of money
        - News reports about the office's bad name
        - A petition signed by all of her neighbours
        - Receipts for costs that the denial caused
      explanation: Compensation repairs a loss, so she should show what the denial cost her.
    hi:
      prompt: नंदिनी रिकॉर्ड गलत ढंग से रोके जाने का मुआवज़ा चाहती है। उसके दावे को सबसे ज़्यादा बल किससे मिलेगा?
      options:
        - एक बड़ी, मोटी रकम की माँग से
        - दफ़्तर की बदनामी के बारे में छपी खबरों से
        - सभी पड़ोसियों के हस्ताक्षर वाले पत्र से
        - इनकार के कारण हुए खर्च की रसीदों से
      explanation: मुआवज़ा नुकसान की भरपाई है, इसलिए दिखाना होगा कि इनकार से क्या नुकसान हुआ।
