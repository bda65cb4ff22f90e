- id: extended-decision-date
  answerIndex: 1
  text:
    en:
      prompt: A first appeal is filed and received on 10 August. The officer records reasons for needing more time. What is the latest date for the decision?
      options:
        - 9 September
        - 24 September
        - 9 October
        - 8 November
      explanation: "With written reasons, the limit is 45 days in all from filing: 10 August + 45 days is 24 September."
    hi:
      prompt: प्रथम अपील 10 अगस्त को दायर हुई और उसी दिन मिली। अधिकारी ने ज़्यादा समय लेने के कारण दर्ज किए। निर्णय की आखिरी तारीख क्या है?
      options:
        - 9 सितंबर
        - 24 सितंबर
        - 9 अक्टूबर
        - 8 नवंबर
      explanation: "लिखित कारणों के साथ सीमा दायर होने से कुल 45 दिन है: 10 अगस्त + 45 दिन = 24 सितंबर।"

- id: second-appeal-date
  answerIndex: 2
  text:
    en:
      prompt: A first appeal order dated 5 April reaches Mala on 12 April. What is her last day for a second appeal in time?
      options:
        - 4 July
        - 12 May
        - 11 July
        - 11 June
      explanation: "The 90 days run from receipt of the order: 12 April + 90 days is 11 July."
    hi:
      prompt: प्रथम अपील का 5 अप्रैल का आदेश माला को 12 अप्रैल को मिला। समय के भीतर द्वितीय अपील का आखिरी दिन कौन-सा है?
      options:
        - 4 जुलाई
        - 12 मई
        - 11 जुलाई
        - 11 जून
      explanation: "90 दिन आदेश मिलने से गिने जाते हैं: 12 अप्रैल + 90 दिन = 11 जुलाई।"

- id: silent-appellate-authority
  answerIndex: 0
  text:
    en:
      prompt: Ajay filed a first appeal with a Central office 35 days ago and has no order. When will the Central Commission take his second appeal?
      options:
        - Once 45 days have passed since filing
        - Right now, as 30 days have passed
        - Once 90 days have passed since filing
        - Only after an order is finally issued
      explanation: With no order on the first appeal, the Central rules require 45 days to have passed since it was filed.
    hi:
      prompt: अजय ने 35 दिन पहले केंद्रीय दफ़्तर में प्रथम अपील की थी, पर आदेश नहीं आया। केंद्रीय आयोग उसकी द्वितीय अपील कब लेगा?
      options:
        - अपील के 45 दिन बीत जाने पर
        - अभी, क्योंकि 30 दिन बीत चुके हैं
        - अपील के 90 दिन बीत जाने पर
        - आदेश जारी होने के बाद ही
      explanation: प्रथम अपील पर आदेश न हो, तो केंद्रीय नियमों में उसके दायर होने से 45 दिन बीतना ज़रूरी है।

- id: appellate-authority-power
  answerIndex: 3
  text:
    en:
      prompt: The first appellate authority finds that a refusal was wrong. What can it do?
      options:
        - Fine the PIO ₹250 for each day lost
        - Only refer the case to the Commission
        - Only advise the PIO to think it over
        - Direct the PIO to supply the records
      explanation: It can order disclosure. A penalty can be imposed only by the Information Commission.
    hi:
      prompt: प्रथम अपीलीय प्राधिकारी पाता है कि इनकार गलत था। वह क्या कर सकता है?
      options:
        - अधिकारी पर ₹250 रोज़ का जुर्माना
        - केवल मामला आयोग को भेजने की सिफ़ारिश
        - अधिकारी को केवल पुनर्विचार की सलाह
        - अधिकारी को रिकॉर्ड देने का निर्देश
      explanation: वह सूचना देने का आदेश दे सकता है। जुर्माना केवल सूचना आयोग लगा सकता है।
