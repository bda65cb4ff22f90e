- id: inquiry-is-pending
  answerIndex: 1
  text:
    en:
      prompt: 'A refusal says only, "An investigation is pending: section 8(1)(h)." What is missing?'
      options:
        - When the investigation will end
        - How disclosure would impede it
        - Who is leading the investigation
        - Whether the accused has objected
      explanation: The exemption needs an impediment, and the authority must show how disclosure would cause it.
    hi:
      prompt: 'इनकार में बस लिखा है, "जाँच चल रही है: धारा 8(1)(h)।" इसमें कौन-सी ज़रूरी बात नहीं है?'
      options:
        - जाँच किस तारीख तक पूरी होगी
        - सूचना देने से बाधा कैसे पड़ेगी
        - जाँच कौन-सा अधिकारी कर रहा है
        - आरोपी ने आपत्ति की है या नहीं
      explanation: इस छूट के लिए बाधा ज़रूरी है, और प्राधिकरण को दिखाना होता है कि सूचना देने से वह कैसे पड़ेगी।

- id: sub-judice
  answerIndex: 0
  text:
    en:
      prompt: A land file is the subject of a court case. When does section 8(1)(b) exempt it?
      options:
        - When the court has barred its publication
        - As soon as the case is filed in any court
        - Whenever the government is a party
        - Until the time for appeal has run out
      explanation: A pending case is not enough. A court must have expressly forbidden publication, or disclosure must risk contempt.
    hi:
      prompt: ज़मीन की एक फ़ाइल पर मुकदमा चल रहा है। उसे धारा 8(1)(b) की छूट कब मिलेगी?
      options:
        - जब अदालत ने प्रकाशन पर रोक लगाई हो
        - किसी भी अदालत में मुकदमा दायर होते ही
        - जब भी सरकार मुकदमे में पक्षकार हो
        - जब तक अपील का समय खत्म न हो जाए
      explanation: मुकदमा चलना काफ़ी नहीं। अदालत की साफ़ रोक होनी चाहिए, या खुलासे से अवमानना का खतरा।

- id: informer-name
  answerIndex: 2
  text:
    en:
      prompt: A trader asks who secretly tipped off the police about his warehouse. Which clause most directly protects the name?
      options:
        - Section 8(1)(b)
        - Section 8(1)(d)
        - Section 8(1)(g)
        - Section 8(1)(i)
      explanation: Clause (g) protects people's safety and sources who help law enforcement in confidence.
    hi:
      prompt: एक व्यापारी पूछता है कि उसके गोदाम की गुप्त खबर पुलिस को किसने दी। नाम को सबसे सीधे कौन-सा खंड बचाता है?
      options:
        - धारा 8(1)(b)
        - धारा 8(1)(d)
        - धारा 8(1)(g)
        - धारा 8(1)(i)
      explanation: खंड (g) लोगों की सुरक्षा और कानून लागू करने में गुप्त मदद देने वालों की पहचान बचाता है।

- id: spot-real-impediment
  answerIndex: 3
  text:
    en:
      prompt: A fraud in a housing scheme is being investigated. Which record is most clearly covered by section 8(1)(h)?
      options:
        - The scheme's published guidelines
        - The budget approved for the scheme
        - The original call for applications
        - The plan for next week's searches
      explanation: Revealing planned searches would let suspects remove evidence. The other records would not hamper the investigation.
    hi:
      prompt: एक आवास योजना में धोखाधड़ी की जाँच चल रही है। कौन-सा रिकॉर्ड सबसे साफ़ तौर पर धारा 8(1)(h) में आता है?
      options:
        - योजना के प्रकाशित दिशानिर्देश
        - योजना के लिए मंज़ूर हुआ बजट
        - आवेदन मँगाने का मूल विज्ञापन
        - अगले हफ़्ते पड़ने वाले छापों की सूची
      explanation: छापों की सूची खुलने से सबूत हटाए जा सकते हैं। बाकी रिकॉर्ड से जाँच में बाधा नहीं पड़ती।
