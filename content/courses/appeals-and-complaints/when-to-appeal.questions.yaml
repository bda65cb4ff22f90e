- id: dated-and-received
  answerIndex: 0
  text:
    en:
      prompt: A refusal is dated 15 July and reaches Sameer on 20 July. What is his last day for a first appeal in time?
      options:
        - 19 August
        - 14 August
        - 20 August
        - 18 October
      explanation: "The 30 days run from receipt of the decision: 20 July + 30 days is 19 August."
    hi:
      prompt: इनकार के पत्र पर 15 जुलाई लिखा है और वह समीर को 20 जुलाई को मिला। समय के भीतर प्रथम अपील का आखिरी दिन कौन-सा है?
      options:
        - 19 अगस्त
        - 14 अगस्त
        - 20 अगस्त
        - 18 अक्टूबर
      explanation: "30 दिन निर्णय मिलने से गिने जाते हैं: 20 जुलाई + 30 दिन = 19 अगस्त।"

- id: silence-and-reminder
  answerIndex: 2
  text:
    en:
      prompt: A PIO receives Uma's request on 1 September and never replies. She sends a reminder on 10 October. What is her last day for a first appeal in time?
      options:
        - 1 October
        - 9 November
        - 31 October
        - 30 November
      explanation: The reply was due on 1 October, and 30 days from then is 31 October. A reminder moves neither date.
    hi:
      prompt: उमा का आवेदन 1 सितंबर को अधिकारी को मिला, पर जवाब नहीं आया। उसने 10 अक्टूबर को याद दिलाया। समय के भीतर प्रथम अपील का आखिरी दिन कौन-सा है?
      options:
        - 1 अक्टूबर
        - 9 नवंबर
        - 31 अक्टूबर
        - 30 नवंबर
      explanation: जवाब 1 अक्टूबर तक आना था और उससे 30 दिन 31 अक्टूबर को पूरे होते हैं। याद दिलाने से तारीख नहीं बदलती।

- id: flood-delay
  answerIndex: 1
  text:
    en:
      prompt: Floods cut off Biren's village, and he missed the first appeal date by two weeks. What should he do?
      options:
        - Appeal now but put an earlier date on it
        - Appeal now and explain the delay with proof
        - Skip ahead and file a second appeal instead
        - Give up, since a late appeal is never heard
      explanation: A late appeal may be admitted if sufficient cause prevented filing in time.
    hi:
      prompt: बाढ़ से बीरेन का गाँव कट गया और प्रथम अपील की तारीख निकले दो हफ़्ते हो गए। वह क्या करे?
      options:
        - अभी अपील करे, पर उस पर पुरानी तारीख डाले
        - अभी अपील करे और सबूत सहित कारण बताए
        - इसे छोड़कर सीधे द्वितीय अपील कर दे
        - रहने दे, देर की अपील कभी नहीं सुनी जाती
      explanation: समय पर अपील न कर पाने का पर्याप्त कारण हो, तो देर से आई अपील ली जा सकती है।

- id: partial-answer
  answerIndex: 3
  text:
    en:
      prompt: A PIO answers three of Jaya's five points and ignores the rest. Can she file a first appeal?
      options:
        - Yes, but only after two reminders
        - No, most of her points were answered
        - No, only a full refusal is appealable
        - Yes, on the two unanswered points
      explanation: Anyone aggrieved by a decision may appeal, and that includes a partial answer.
    hi:
      prompt: अधिकारी ने जया के पाँच में से तीन बिंदुओं का जवाब दिया और बाकी छोड़ दिए। क्या वह प्रथम अपील कर सकती है?
      options:
        - हाँ, पर दो बार याद दिलाने के बाद ही
        - नहीं, ज़्यादातर बिंदुओं का जवाब मिल गया
        - नहीं, अपील केवल पूरे इनकार पर होती है
        - हाँ, उन दो बिंदुओं पर जिनका जवाब नहीं मिला
      explanation: निर्णय से असंतुष्ट कोई भी व्यक्ति अपील कर सकता है। अधूरा जवाब भी इसमें आता है।
