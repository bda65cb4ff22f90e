- id: search-time-charge
  answerIndex: 3
  text:
    en:
      prompt: Staff at your Central office spent a day, costing ₹800, finding 60 A4 pages. The applicant will collect the copies. What further fee may you ask for?
      options:
        - ₹920
        - ₹800
        - ₹300
        - ₹120
      explanation: Only the prescribed ₹2 a page can be charged. There is no fee for searching or staff time.
    hi:
      prompt: आपके केंद्रीय दफ़्तर में A4 के 60 पन्ने खोजने में स्टाफ़ का एक दिन लगा, जिसकी लागत ₹800 है। आवेदक प्रतियाँ खुद ले जाएगा। आप कितना अतिरिक्त शुल्क माँग सकते हैं?
      options:
        - ₹920
        - ₹800
        - ₹300
        - ₹120
      explanation: केवल तय ₹2 प्रति पृष्ठ लिया जा सकता है। खोज या स्टाफ़ के समय का कोई शुल्क नहीं है।

- id: days-left-after-payment
  answerIndex: 2
  text:
    en:
      prompt: You despatch a fee demand on day 22 of the 30. The applicant pays two weeks later. How many days do you then have left?
      options:
        - 30 days
        - 14 days
        - 8 days
        - 0 days
      explanation: The clock pauses between despatch and payment and then resumes, leaving 30 − 22 = 8 days.
    hi:
      prompt: आपने 30 में से 22वें दिन शुल्क की माँग भेजी। आवेदक ने दो हफ़्ते बाद भुगतान किया। अब आपके पास कितने दिन हैं?
      options:
        - 30 दिन
        - 14 दिन
        - 8 दिन
        - 0 दिन
      explanation: माँग भेजने से भुगतान तक गिनती रुकती है और फिर आगे चलती है, इसलिए 30 − 22 = 8 दिन बचते हैं।

- id: fee-letter-contents
  answerIndex: 0
  text:
    en:
      prompt: Your draft letter says only, "Deposit ₹240." What does section 7(3) require you to add?
      options:
        - The calculation and the right of review
        - A warning that the request may lapse
        - A form asking how the copies will be used
        - The approval of the head of the office
      explanation: A fee demand must show how the amount was reached, and how and where to have it reviewed.
    hi:
      prompt: आपके पत्र के मसौदे में बस लिखा है, "₹240 जमा करें।" धारा 7(3) के अनुसार और क्या जोड़ना होगा?
      options:
        - रकम का हिसाब और समीक्षा का अधिकार
        - आवेदन रद्द हो जाने की चेतावनी
        - प्रतियों का उपयोग पूछने वाला एक फ़ॉर्म
        - कार्यालय प्रमुख की लिखित मंज़ूरी
      explanation: शुल्क की माँग में बताना होता है कि रकम कैसे बनी, और उसकी समीक्षा कहाँ और कैसे हो सकती है।

- id: overlooked-request
  answerIndex: 1
  text:
    en:
      prompt: On day 38 you find an unanswered request for 200 pages. Nothing in them is exempt. What do you do?
      options:
        - Ask for ₹400, which pauses the clock
        - Supply the pages now, free of charge
        - Close the case as a deemed refusal
        - Ask the applicant to apply once again
      explanation: Once the time limit is missed, section 7(6) makes the information free, and every further day adds to the delay.
    hi:
      prompt: 38वें दिन आपको 200 पन्नों का एक आवेदन मिलता है जिसका जवाब नहीं गया। किसी पन्ने पर छूट नहीं लगती। आप क्या करेंगे?
      options:
        - ₹400 माँगेंगे, जिससे गिनती रुके
        - सभी पन्ने तुरंत और मुफ़्त भेज देंगे
        - इनकार मानकर मामला बंद कर देंगे
        - आवेदक से नया आवेदन करने को कहेंगे
      explanation: समय-सीमा चूकने पर धारा 7(6) में सूचना मुफ़्त हो जाती है, और हर अगला दिन देरी बढ़ाता है।
