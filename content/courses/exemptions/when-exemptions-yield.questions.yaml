- id: one-exempt-page
  answerIndex: 3
  text:
    en:
      prompt: One page of a 40-page audit report is exempt and can easily be separated. What should the applicant get?
      options:
        - All 40 pages, since most of them are open
        - No pages, since a report is a single record
        - A summary of the report written by the PIO
        - 39 pages, with reasons for the one withheld
      explanation: Section 10 allows the exempt part to be severed and the rest supplied, with a notice giving reasons.
    hi:
      prompt: 40 पन्नों की ऑडिट रिपोर्ट के एक पन्ने पर छूट लगती है और वह आसानी से अलग हो सकता है। आवेदक को क्या मिलना चाहिए?
      options:
        - पूरे 40 पन्ने, क्योंकि ज़्यादातर खुले हैं
        - कुछ नहीं, क्योंकि रिपोर्ट एक रिकॉर्ड है
        - अधिकारी का लिखा हुआ रिपोर्ट का सार
        - 39 पन्ने, और एक पन्ना रोकने के कारण
      explanation: धारा 10 में छूट वाला हिस्सा अलग करके बाकी दिया जाता है, और नोटिस में कारण बताए जाते हैं।

- id: persuasive-public-interest
  answerIndex: 2
  text:
    en:
      prompt: Divya wants an exempt test report on a water plant. Which argument best fits section 8(2)?
      options:
        - I need the report to finish my college thesis
        - This is clearly a matter of public interest
        - Thousands drink this water and many are ill
        - I have paid the fee and waited a full month
      explanation: Section 8(2) weighs public interest against harm, so it needs facts about who is affected. A bare assertion or a private need carries little weight.
    hi:
      prompt: दिव्या को जल संयंत्र की एक जाँच रिपोर्ट चाहिए जिस पर छूट लगती है। धारा 8(2) के लिए सबसे अच्छी दलील कौन-सी है?
      options:
        - मुझे कॉलेज के शोध के लिए रिपोर्ट चाहिए
        - यह साफ़ तौर पर लोक हित का ही मामला है
        - हज़ारों लोग यह पानी पीते हैं और कई बीमार हैं
        - मैंने शुल्क देकर पूरा महीना इंतज़ार किया है
      explanation: धारा 8(2) लोक हित को नुकसान से तौलती है, इसलिए प्रभावित लोगों के तथ्य चाहिए। कोरे दावे या निजी ज़रूरत का वज़न कम है।

- id: survives-twenty-years
  answerIndex: 0
  text:
    en:
      prompt: Gurmeet asks about events of 30 years ago. Under section 8(3), which exemption can still apply?
      options:
        - Harm to national security
        - Commercial confidence
        - Fiduciary relationship
        - Impeding an investigation
      explanation: "After 20 years, section 8(3) keeps only clauses (a), (c) and (i): security, legislative privilege and Cabinet papers."
    hi:
      prompt: गुरमीत 30 साल पुरानी घटनाओं पर सूचना माँगता है। धारा 8(3) के अनुसार कौन-सी छूट अब भी लग सकती है?
      options:
        - देश की सुरक्षा को नुकसान
        - वाणिज्यिक विश्वास
        - वैश्वासिक संबंध में मिली सूचना
        - चल रही जाँच में बाधा
      explanation: "20 साल बाद धारा 8(3) केवल खंड (a), (c) और (i) रखती है: सुरक्षा, विधायिका के विशेषाधिकार और मंत्रिमंडल के कागज़।"

- id: lawfully-destroyed
  answerIndex: 1
  text:
    en:
      prompt: A file from 22 years ago was lawfully destroyed after ten years. What does the 20-year rule require of the office?
      options:
        - Rebuilding the file from other offices' papers
        - Nothing, as it covers only surviving records
        - Paying compensation for destroying the file
        - Getting statements from the officers involved
      explanation: Section 8(3) lifts exemptions. It does not require records to be kept for 20 years or recreated.
    hi:
      prompt: 22 साल पुरानी एक फ़ाइल दस साल बाद नियम के अनुसार नष्ट कर दी गई थी। 20 साल का नियम दफ़्तर से क्या चाहता है?
      options:
        - दूसरे दफ़्तरों के कागज़ों से फ़ाइल फिर बनाना
        - कुछ नहीं, वह बचे हुए रिकॉर्ड पर ही लगता है
        - फ़ाइल नष्ट करने के लिए मुआवज़ा देना
        - उस समय के अधिकारियों के बयान लेना
      explanation: धारा 8(3) छूटें हटाती है। वह रिकॉर्ड 20 साल रखने या दोबारा बनाने को नहीं कहती।
