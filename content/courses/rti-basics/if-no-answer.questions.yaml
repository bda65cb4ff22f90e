- id: silence-is-refusal
  answerIndex: 3
  text:
    en:
      prompt: The reply deadline has passed and Arjun has heard nothing. How does the Act treat his request?
      options:
        - As lapsed, so he must reapply
        - As pending, so he has to wait
        - As sent on to the Commission
        - As refused, so he can appeal
      explanation: Under section 7(2), failing to decide in time is a deemed refusal, which opens the first appeal.
    hi:
      prompt: जवाब की समय-सीमा बीत गई और अर्जुन को कुछ नहीं मिला। अधिनियम उसके आवेदन को क्या मानता है?
      options:
        - समाप्त, इसलिए नया आवेदन करना होगा
        - लंबित, इसलिए उसे इंतज़ार करना होगा
        - अपने आप आयोग को भेजा हुआ
        - अस्वीकृत, इसलिए वह अपील कर सकता है
      explanation: धारा 7(2) में समय पर निर्णय न देना इनकार माना जाता है, जिस पर प्रथम अपील हो सकती है।

- id: who-hears-first-appeal
  answerIndex: 0
  text:
    en:
      prompt: Pooja is unhappy with a PIO's reply. Who hears her first appeal?
      options:
        - A senior officer of the same authority
        - A member of the Information Commission
        - A judge of the district civil court
        - The PIO of a neighbouring office
      explanation: Section 19(1) sends the first appeal to an officer senior to the PIO in the same public authority.
    hi:
      prompt: पूजा लोक सूचना अधिकारी के जवाब से संतुष्ट नहीं है। उसकी प्रथम अपील कौन सुनेगा?
      options:
        - उसी प्राधिकरण का वरिष्ठ अधिकारी
        - सूचना आयोग का कोई आयुक्त
        - ज़िले की दीवानी अदालत का न्यायाधीश
        - पास के दफ़्तर का सूचना अधिकारी
      explanation: धारा 19(1) के अनुसार प्रथम अपील उसी लोक प्राधिकरण में लोक सूचना अधिकारी से वरिष्ठ अधिकारी सुनता है।

- id: appeal-after-silence
  answerIndex: 1
  text:
    en:
      prompt: A reply was due on 31 July and never came. What is the last day for a first appeal in time?
      options:
        - 15 August
        - 30 August
        - 14 September
        - 29 October
      explanation: "The first appeal is due within 30 days of the end of the reply period: 31 July + 30 days is 30 August."
    hi:
      prompt: जवाब 31 जुलाई तक आना था, पर नहीं आया। समय के भीतर प्रथम अपील का आखिरी दिन कौन-सा है?
      options:
        - 15 अगस्त
        - 30 अगस्त
        - 14 सितंबर
        - 29 अक्टूबर
      explanation: "प्रथम अपील जवाब की अवधि खत्म होने से 30 दिन में करनी होती है: 31 जुलाई + 30 दिन = 30 अगस्त।"

- id: municipal-second-appeal
  answerIndex: 2
  text:
    en:
      prompt: Harpreet's first appeal against a municipality in Punjab has failed. Where does her second appeal go?
      options:
        - The Central Information Commission
        - The office of the District Collector
        - Punjab State Information Commission
        - Punjab's local government department
      explanation: A municipality is a State authority, so the second appeal goes to that State's Information Commission.
    hi:
      prompt: पंजाब की एक नगरपालिका के मामले में हरप्रीत की प्रथम अपील खारिज हो गई। द्वितीय अपील कहाँ जाएगी?
      options:
        - केंद्रीय सूचना आयोग
        - ज़िला कलेक्टर का कार्यालय
        - पंजाब राज्य सूचना आयोग
        - पंजाब का स्थानीय निकाय विभाग
      explanation: नगरपालिका राज्य का प्राधिकरण है, इसलिए द्वितीय अपील उसी राज्य के सूचना आयोग में जाती है।
