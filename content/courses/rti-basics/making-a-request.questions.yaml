- id: pio-name-unknown
  answerIndex: 0
  text:
    en:
      prompt: Joseph cannot find the name of the PIO of a railway office. What should he do?
      options:
        - Write to "The Public Information Officer" there
        - Send the request to the Railway Minister instead
        - Ask the Information Commission to forward it
        - Wait until the office publishes the officer's name
      explanation: The designation and the office's address are enough. A request does not need the officer's name.
    hi:
      prompt: जोसेफ़ को रेलवे दफ़्तर के लोक सूचना अधिकारी का नाम नहीं मिल रहा। वह क्या करे?
      options:
        - उसी दफ़्तर के "लोक सूचना अधिकारी" को लिखे
        - आवेदन सीधे रेल मंत्री के नाम भेज दे
        - सूचना आयोग से आवेदन आगे भेजने को कहे
        - अधिकारी का नाम छपने तक इंतज़ार करे
      explanation: पदनाम और दफ़्तर का पता काफ़ी है। आवेदन में अधिकारी का नाम ज़रूरी नहीं।

- id: bpl-total-cost
  answerIndex: 1
  text:
    en:
      prompt: Sunita attaches her below-poverty-line certificate to a request to a Central office. The answer runs to 20 pages. What does she pay in all?
      options:
        - ₹10
        - ₹0
        - ₹40
        - ₹50
      explanation: With a copy of the certificate attached, she pays neither the ₹10 application fee nor the copying charge.
    hi:
      prompt: सुनीता केंद्रीय दफ़्तर को भेजे आवेदन में गरीबी रेखा का प्रमाणपत्र लगाती है। सूचना 20 पृष्ठ की है। उसे कुल कितना देना होगा?
      options:
        - ₹10
        - ₹0
        - ₹40
        - ₹50
      explanation: प्रमाणपत्र की प्रति लगी हो, तो न ₹10 का आवेदन शुल्क लगता है, न प्रतियों का शुल्क।

- id: applicant-cannot-write
  answerIndex: 2
  text:
    en:
      prompt: Bhola cannot write. He goes to the PIO and says what he wants to know. What must the PIO do?
      options:
        - Send him to a notary for an affidavit
        - Tell him to come back with a lawyer
        - Help him put the request in writing
        - Answer aloud and keep no record
      explanation: Section 6(1) requires the PIO to give all reasonable help to put an oral request in writing.
    hi:
      prompt: भोला लिख नहीं सकता। वह लोक सूचना अधिकारी को बोलकर बताता है कि उसे क्या जानना है। अधिकारी को क्या करना होगा?
      options:
        - शपथपत्र के लिए नोटरी के पास भेजना होगा
        - वकील के साथ दोबारा आने को कहना होगा
        - आवेदन लिखने में उसकी मदद करनी होगी
        - बिना दर्ज किए मौखिक जवाब देना होगा
      explanation: धारा 6(1) के अनुसार मौखिक अनुरोध को लिखित रूप देने में अधिकारी को हर उचित मदद करनी होती है।

- id: proof-of-receipt
  answerIndex: 3
  text:
    en:
      prompt: An office says that it never got the request that Geeta posted. Which paper best proves that it did?
      options:
        - The postal order counterfoil
        - A photo of the signed letter
        - A copy of her ID card
        - The postal tracking report
      explanation: Only the tracking report shows delivery and its date. The other papers show what she wrote or paid, or who she is.
    hi:
      prompt: दफ़्तर कहता है कि गीता का डाक से भेजा आवेदन उसे मिला ही नहीं। आवेदन पहुँचने का सबसे अच्छा सबूत क्या है?
      options:
        - पोस्टल ऑर्डर की पर्ची
        - हस्ताक्षर किए पत्र की फ़ोटो
        - उसके पहचान पत्र की प्रति
        - डाक विभाग की ट्रैकिंग रिपोर्ट
      explanation: आवेदन पहुँचने की बात और तारीख केवल ट्रैकिंग रिपोर्ट दिखाती है। बाकी कागज़ उसका पत्र, भुगतान या पहचान दिखाते हैं।
