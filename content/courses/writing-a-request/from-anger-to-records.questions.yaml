- id: passport-wording
  answerIndex: 0
  text:
    en:
      prompt: Asha's passport is delayed. Which point is a PIO bound to answer?
      options:
        - Give me a copy of the notings on my file
        - Explain why your staff are so careless
        - Say whether you think this delay is fair
        - Issue my passport within one week
      explanation: Notings are an existing record. The other points ask for a fresh explanation, an opinion or an action.
    hi:
      prompt: आशा का पासपोर्ट अटका है। लोक सूचना अधिकारी किस बिंदु का जवाब देने को बाध्य है?
      options:
        - मेरी फ़ाइल की नोटिंग की प्रति दीजिए
        - समझाइए कि कर्मचारी लापरवाह क्यों हैं
        - बताइए कि आपकी राय में देरी ठीक है या नहीं
        - मेरा पासपोर्ट तुरंत जारी कीजिए
      explanation: नोटिंग मौजूदा रिकॉर्ड है। बाकी बिंदु नई सफ़ाई, राय या कार्रवाई माँगते हैं।

- id: finding-recorded-reasons
  answerIndex: 2
  text:
    en:
      prompt: Manoj wants to know why a train halt was closed. What should he ask for?
      options:
        - A note, written for him, justifying it
        - The present manager's opinion of it
        - The file notings and order on the closure
        - A forecast of when it will open again
      explanation: Recorded reasons are found in the notings and the order. A PIO need not create a justification, an opinion or a forecast.
    hi:
      prompt: मनोज जानना चाहता है कि एक रेलवे हॉल्ट क्यों बंद हुआ। वह क्या माँगे?
      options:
        - उसके लिए लिखा गया नया स्पष्टीकरण
        - इस पर मौजूदा प्रबंधक की राय
        - बंद करने की फ़ाइल नोटिंग और आदेश
        - हॉल्ट दोबारा खुलने का अनुमान
      explanation: दर्ज कारण नोटिंग और आदेश में मिलते हैं। अधिकारी को नया स्पष्टीकरण, राय या अनुमान नहीं बनाना होता।

- id: broken-streetlight
  answerIndex: 1
  text:
    en:
      prompt: Zoya wants a streetlight repaired. How can she best use RTI?
      options:
        - Ask the PIO to order the repair at once
        - Complain, then ask for the action taken
        - Ask the Commission to order the repair work
        - Ask the PIO to promise a repair date
      explanation: RTI does not order repairs. A complaint creates a file, and RTI then shows what was done with it.
    hi:
      prompt: ज़ोया स्ट्रीट लाइट ठीक कराना चाहती है। आरटीआई का सबसे अच्छा उपयोग क्या होगा?
      options:
        - सूचना अधिकारी से मरम्मत का आदेश देने को कहे
        - शिकायत करे, फिर कार्रवाई का रिकॉर्ड माँगे
        - सूचना आयोग से मरम्मत का आदेश माँगे
        - सूचना अधिकारी से मरम्मत का वादा माँगे
      explanation: आरटीआई से मरम्मत का आदेश नहीं मिलता। शिकायत से फ़ाइल बनती है, और आरटीआई दिखाती है कि उस पर क्या हुआ।

- id: no-report-exists
  answerIndex: 3
  text:
    en:
      prompt: A PIO replies that no safety inspection report exists for a new footbridge. What use is that reply?
      options:
        - It obliges the PIO to write a report
        - It entitles the applicant to a refund
        - It is of no use without any document
        - It is evidence to support a complaint
      explanation: A written statement that a record does not exist is itself evidence. The Act does not make the PIO create the record.
    hi:
      prompt: लोक सूचना अधिकारी लिखता है कि नए पैदल पुल की कोई सुरक्षा जाँच रिपोर्ट नहीं है। यह जवाब किस काम का है?
      options:
        - अब अधिकारी को रिपोर्ट बनानी पड़ेगी
        - इससे शुल्क वापसी का हक मिलता है
        - दस्तावेज़ के बिना यह बेकार है
        - यह शिकायत के लिए सबूत बन सकता है
      explanation: रिकॉर्ड न होने का लिखित बयान खुद एक सबूत है। अधिनियम अधिकारी से नया रिकॉर्ड नहीं बनवाता।

- id: spot-the-prediction
  answerIndex: 1
  text:
    en:
      prompt: Tenzin's draft about a canal has four points. Which one should he rewrite?
      options:
        - Give a copy of the latest inspection note.
        - Will the canal flood if it rains hard?
        - Give the date on which it was last cleaned.
        - Name the officer who passed the bill.
      explanation: That point asks for a prediction. The others ask for things that are on record.
    hi:
      prompt: नहर के बारे में तेनज़िन के मसौदे में चार बिंदु हैं। कौन-सा दोबारा लिखना चाहिए?
      options:
        - पिछले निरीक्षण नोट की प्रति दीजिए।
        - तेज़ बारिश हुई तो क्या नहर उफन जाएगी?
        - पिछली सफ़ाई की तारीख बताइए।
        - बिल पास करने वाले अधिकारी का नाम बताइए।
      explanation: यह बिंदु भविष्यवाणी माँगता है। बाकी में वही माँगा गया है जो रिकॉर्ड में होता है।
