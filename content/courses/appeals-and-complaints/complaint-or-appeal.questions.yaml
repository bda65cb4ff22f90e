- id: no-pio-appointed
  answerIndex: 1
  text:
    en:
      prompt: A government board has appointed no PIO, so Lalit cannot submit his request. What is his remedy under the Act?
      options:
        - A second appeal to the Commission
        - A complaint to the Commission
        - A report at the police station
        - A suit in the local civil court
      explanation: Section 18 lets a person complain directly to the Commission when no PIO has been appointed.
    hi:
      prompt: एक सरकारी बोर्ड ने लोक सूचना अधिकारी नियुक्त नहीं किया, इसलिए ललित आवेदन नहीं दे पा रहा। अधिनियम में इसका उपाय क्या है?
      options:
        - सूचना आयोग में द्वितीय अपील
        - सूचना आयोग में सीधी शिकायत
        - पुलिस थाने में रिपोर्ट
        - दीवानी अदालत में मुकदमा
      explanation: अधिकारी नियुक्त न होने पर धारा 18 के तहत सीधे आयोग में शिकायत की जा सकती है।

- id: wants-the-records
  answerIndex: 2
  text:
    en:
      prompt: Hema's request was refused last week. Above all, she wants the documents. What should she file?
      options:
        - A complaint under section 18
        - A penalty claim under section 20
        - A first appeal under section 19
        - A second appeal under section 19
      explanation: Disclosure can be ordered only in an appeal, and the first appeal comes first.
    hi:
      prompt: हेमा का आवेदन पिछले हफ़्ते खारिज हुआ। उसे सबसे बढ़कर दस्तावेज़ चाहिए। वह क्या दायर करे?
      options:
        - धारा 18 में शिकायत
        - धारा 20 में जुर्माने की माँग
        - धारा 19 में प्रथम अपील
        - धारा 19 में द्वितीय अपील
      explanation: सूचना देने का आदेश अपील में ही होता है, और शुरुआत प्रथम अपील से होती है।

- id: complaint-and-appeal-clock
  answerIndex: 0
  text:
    en:
      prompt: Omar complains to the Commission five days after receiving a refusal. What happens to his 30 days for a first appeal?
      options:
        - They keep running as before
        - They pause during the inquiry
        - They restart from the complaint
        - They are extended to 90 days
      explanation: A complaint is a separate remedy and does not stop the appeal clock.
    hi:
      prompt: इनकार मिलने के पाँच दिन बाद उमर आयोग में शिकायत करता है। प्रथम अपील के उसके 30 दिनों का क्या होगा?
      options:
        - वे पहले की तरह चलते रहेंगे
        - वे जाँच के दौरान रुके रहेंगे
        - वे शिकायत से दोबारा शुरू होंगे
        - वे बढ़कर 90 दिन हो जाएँगे
      explanation: शिकायत अलग उपाय है। उससे अपील की गिनती नहीं रुकती।

- id: commission-sees-record
  answerIndex: 3
  text:
    en:
      prompt: In a complaint inquiry, a ministry will not show the Commission a file marked "secret". The Act covers the file. Can the ministry withhold it?
      options:
        - No, unless the file is still in use
        - Yes, if its Secretary objects to it
        - Yes, until a High Court directs it
        - No, the Commission may examine it
      explanation: During an inquiry, no record that the Act covers may be withheld from the Commission on any ground.
    hi:
      prompt: शिकायत की जाँच में मंत्रालय "गुप्त" लिखी फ़ाइल आयोग को नहीं दिखाना चाहता। फ़ाइल अधिनियम के दायरे में है। क्या वह उसे रोक सकता है?
      options:
        - नहीं, बशर्ते फ़ाइल अभी चालू न हो
        - हाँ, अगर मंत्रालय के सचिव को आपत्ति हो
        - हाँ, उच्च न्यायालय का निर्देश आने तक
        - नहीं, आयोग को उसे देखने का अधिकार है
      explanation: जाँच के दौरान अधिनियम के दायरे का कोई रिकॉर्ड किसी भी आधार पर आयोग से नहीं रोका जा सकता।
