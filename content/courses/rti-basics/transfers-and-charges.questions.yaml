- id: sent-to-wrong-ministry
  answerIndex: 2
  text:
    en:
      prompt: Deepak's request reaches one ministry, but another ministry holds the records. What should the first one do?
      options:
        - Transfer it within 30 days and tell him
        - Reject it and refund his application fee
        - Transfer it within 5 days and tell him
        - Hold it until he pays a second fee
      explanation: Section 6(3) requires a transfer within five days of receipt, and the applicant must be told at once.
    hi:
      prompt: दीपक का आवेदन एक मंत्रालय में पहुँचा, पर रिकॉर्ड दूसरे मंत्रालय के पास हैं। पहला मंत्रालय क्या करे?
      options:
        - 30 दिन में अंतरित करके उसे बताए
        - खारिज करके आवेदन शुल्क लौटा दे
        - 5 दिन में अंतरित करके उसे बताए
        - दोबारा शुल्क मिलने तक रोककर रखे
      explanation: धारा 6(3) के अनुसार प्राप्ति से पाँच दिन में अंतरण करना और आवेदक को तुरंत बताना होता है।

- id: fee-pause-date
  answerIndex: 1
  text:
    en:
      prompt: A request is received on 1 March. The PIO sends a demand for copying charges on 10 March, and it is paid on 20 March. When is the information due?
      options:
        - 31 March
        - 10 April
        - 9 April
        - 19 April
      explanation: The ten days between the demand and the payment are added to 31 March, giving 10 April. The count does not restart.
    hi:
      prompt: आवेदन 1 मार्च को मिला। अधिकारी ने 10 मार्च को प्रतियों के शुल्क की माँग भेजी और 20 मार्च को भुगतान हुआ। सूचना कब तक देनी है?
      options:
        - 31 मार्च
        - 10 अप्रैल
        - 9 अप्रैल
        - 19 अप्रैल
      explanation: माँग और भुगतान के बीच के दस दिन 31 मार्च में जुड़ते हैं, यानी 10 अप्रैल। गिनती दोबारा शुरू नहीं होती।

- id: late-fee-demand
  answerIndex: 0
  text:
    en:
      prompt: After 45 days of silence, a Central PIO asks Nisha for ₹200 for 100 pages. How much does she owe for them?
      options:
        - ₹0
        - ₹10
        - ₹100
        - ₹200
      explanation: The 30-day limit was missed, so section 7(6) makes the information free.
    hi:
      prompt: 45 दिन की चुप्पी के बाद केंद्रीय लोक सूचना अधिकारी निशा से 100 पृष्ठों के ₹200 माँगता है। उसे इनके लिए कितना देना है?
      options:
        - ₹0
        - ₹10
        - ₹100
        - ₹200
      explanation: 30 दिन की समय-सीमा बीत चुकी है, इसलिए धारा 7(6) के तहत सूचना मुफ़्त मिलेगी।

- id: copying-charge
  answerIndex: 3
  text:
    en:
      prompt: A Central PIO replies in time that the record has 35 ordinary pages. The applicant is not below the poverty line. What is the copying charge?
      options:
        - ₹35
        - ₹175
        - ₹350
        - ₹70
      explanation: The Central rate is ₹2 a page, so 35 pages cost ₹70.
    hi:
      prompt: केंद्रीय लोक सूचना अधिकारी समय पर बताता है कि रिकॉर्ड 35 साधारण पृष्ठों का है। आवेदक गरीबी रेखा से नीचे नहीं है। प्रतियों का शुल्क कितना होगा?
      options:
        - ₹35
        - ₹175
        - ₹350
        - ₹70
      explanation: केंद्रीय दर ₹2 प्रति पृष्ठ है, इसलिए 35 पृष्ठों के ₹70 लगेंगे।
