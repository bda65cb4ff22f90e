- id: missing-from-refusal
  answerIndex: 2
  text:
    en:
      prompt: Your refusal gives full reasons and the appellate authority's address. What else does section 7(8) require?
      options:
        - The signature of the head of office
        - A refund of the application fee
        - The period allowed for an appeal
        - A court ruling that supports you
      explanation: A refusal must give the reasons, the appeal period and the appellate authority's particulars.
    hi:
      prompt: आपके इनकार में पूरे कारण और अपीलीय प्राधिकारी का पता है। धारा 7(8) और क्या माँगती है?
      options:
        - कार्यालय प्रमुख के हस्ताक्षर
        - आवेदन शुल्क की पूरी वापसी
        - अपील करने के लिए मिलने वाली अवधि
        - आपके पक्ष में अदालत का निर्णय
      explanation: इनकार में कारण, अपील की अवधि और अपीलीय प्राधिकारी का ब्योरा, तीनों देने होते हैं।

- id: embarrassing-audit
  answerIndex: 1
  text:
    en:
      prompt: A requested audit note shows waste and will embarrass your office. No exemption applies. What do you do?
      options:
        - Refuse it as an internal paper
        - Supply the note as it stands
        - Supply a softened version of it
        - Hold it until the matter is fixed
      explanation: A request can be refused only on a ground in the Act, and embarrassment is not one.
    hi:
      prompt: माँगे गए ऑडिट नोट में फ़िज़ूलखर्ची दर्ज है, जिससे दफ़्तर की किरकिरी होगी। कोई छूट नहीं लगती। आप क्या करेंगे?
      options:
        - अंदरूनी कागज़ कहकर मना करेंगे
        - नोट जैसा है, वैसा ही दे देंगे
        - भाषा नरम करके नोट देंगे
        - मामला सुधरने तक रोककर रखेंगे
      explanation: इनकार केवल अधिनियम के किसी आधार पर हो सकता है, और शर्मिंदगी ऐसा आधार नहीं है।

- id: account-numbers-in-record
  answerIndex: 0
  text:
    en:
      prompt: A requested payment register shows people's bank account numbers. The rest is not exempt. What do you do?
      options:
        - Cover the numbers, supply it and say why
        - Refuse the whole register as personal
        - Supply it with the numbers left visible
        - Cover the numbers without mentioning it
      explanation: Section 10 lets you sever the exempt part, and requires a notice saying that access is partial and why.
    hi:
      prompt: माँगे गए भुगतान रजिस्टर में लोगों के बैंक खाता नंबर हैं। बाकी पर छूट नहीं लगती। आप क्या करेंगे?
      options:
        - नंबर ढककर देंगे और कारण बताएँगे
        - पूरा रजिस्टर व्यक्तिगत कहकर रोकेंगे
        - नंबरों समेत पूरा रजिस्टर दे देंगे
        - नंबर ढकेंगे, पर इसका ज़िक्र नहीं करेंगे
      explanation: धारा 10 में छूट वाला हिस्सा अलग होता है, और नोटिस में बताना होता है कि सूचना आंशिक है और क्यों।

- id: study-never-made
  answerIndex: 3
  text:
    en:
      prompt: An applicant asks for a study that your office never carried out. What is the right reply?
      options:
        - Carry out the study and send it
        - Say that it is under process
        - Refuse it under section 8(1)
        - State that no such record exists
      explanation: Say plainly that the record does not exist. You need not create it, and no exemption is involved.
    hi:
      prompt: आवेदक ऐसा अध्ययन माँगता है जो आपके दफ़्तर ने कभी किया ही नहीं। सही जवाब क्या है?
      options:
        - अध्ययन कराकर उसकी रिपोर्ट भेजना
        - लिखना कि मामला प्रक्रिया में है
        - धारा 8(1) में इनकार करना
        - बताना कि ऐसा रिकॉर्ड नहीं है
      explanation: साफ़ बताइए कि रिकॉर्ड मौजूद नहीं है। उसे बनाना ज़रूरी नहीं, और इसमें किसी छूट का सवाल नहीं।
