- id: thick-file
  answerIndex: 2
  text:
    en:
      prompt: Sana needs a few pages from a 900-page file but does not know which. What is the cheapest reliable way to get them?
      options:
        - Pay for a copy of the whole file by post
        - Ask the PIO to write a summary of the file
        - Inspect the file, then copy chosen pages
        - Guess ten page numbers and ask for those
      explanation: Inspection costs little and lets her pay only for the pages that she needs.
    hi:
      prompt: सना को 900 पृष्ठ की फ़ाइल के कुछ पन्ने चाहिए, पर पता नहीं कौन-से। सबसे सस्ता और पक्का तरीका क्या है?
      options:
        - पूरी फ़ाइल की प्रति डाक से मँगाए
        - अधिकारी से फ़ाइल का सार लिखने को कहे
        - निरीक्षण करके चुने पन्नों की प्रति ले
        - अंदाज़े से दस पन्नों के नंबर लिखकर माँगे
      explanation: निरीक्षण सस्ता है, और फिर केवल काम के पन्नों का पैसा लगता है।

- id: inspection-fee
  answerIndex: 3
  text:
    en:
      prompt: Kiran inspects records at a Central office for 3 hours and 20 minutes. What is the inspection fee?
      options:
        - ₹10
        - ₹20
        - ₹50
        - ₹15
      explanation: The first hour is free. The remaining 2 hours and 20 minutes count as three hours at ₹5 each.
    hi:
      prompt: किरण केंद्रीय दफ़्तर में 3 घंटे 20 मिनट रिकॉर्ड का निरीक्षण करती है। निरीक्षण शुल्क कितना होगा?
      options:
        - ₹10
        - ₹20
        - ₹50
        - ₹15
      explanation: पहला घंटा मुफ़्त है। बाकी 2 घंटे 20 मिनट तीन घंटे गिने जाएँगे, हर घंटे के ₹5।

- id: copy-for-court
  answerIndex: 1
  text:
    en:
      prompt: Dinesh plans to produce an allotment order in court. What should he ask the PIO for?
      options:
        - A typed summary of the order
        - A certified copy of the order
        - An inspection of the order
        - A phone call confirming the order
      explanation: A certified copy is signed and stamped by the office as a true copy, which suits use as evidence.
    hi:
      prompt: दिनेश को एक आवंटन आदेश अदालत में पेश करना है। वह लोक सूचना अधिकारी से क्या माँगे?
      options:
        - आदेश का टाइप किया सार
        - आदेश की प्रमाणित प्रति
        - दफ़्तर में आदेश का निरीक्षण
        - फ़ोन पर आदेश की मौखिक पुष्टि
      explanation: प्रमाणित प्रति पर दफ़्तर के हस्ताक्षर और मुहर होते हैं, इसलिए वह सबूत के काम आती है।

- id: data-on-computer
  answerIndex: 2
  text:
    en:
      prompt: An office keeps its payments in a database. Leela wants to study the trends. What is she entitled to ask for?
      options:
        - A new report that analyses the trends
        - A table of her design, worked out for her
        - An electronic copy of the existing data
        - A login to the office's own computers
      explanation: She can have what the office holds, in electronic form. It need not prepare a new analysis.
    hi:
      prompt: एक दफ़्तर भुगतान का हिसाब डेटाबेस में रखता है। लीला रुझान समझना चाहती है। उसे क्या माँगने का हक है?
      options:
        - रुझानों के विश्लेषण की नई रिपोर्ट
        - अपनी बनाई तालिका में नई गणना
        - मौजूदा डेटा की इलेक्ट्रॉनिक प्रति
        - दफ़्तर के कंप्यूटर का लॉगिन
      explanation: दफ़्तर के पास जो है, वह इलेक्ट्रॉनिक रूप में मिल सकता है। नया विश्लेषण बनाना उसका काम नहीं।

- id: sample-of-material
  answerIndex: 0
  text:
    en:
      prompt: Villagers suspect that poor bricks are being used in a government school building. Can they get a sample under the Act?
      options:
        - Yes, the right covers certified samples
        - Yes, but only if the contractor agrees
        - No, the right covers only documents
        - No, only a court can call for samples
      explanation: The right to information includes inspecting works and taking certified samples of material.
    hi:
      prompt: गाँव वालों को शक है कि सरकारी स्कूल की इमारत में घटिया ईंटें लग रही हैं। क्या अधिनियम से नमूना मिल सकता है?
      options:
        - हाँ, प्रमाणित नमूना लेना इस अधिकार में है
        - हाँ, पर केवल ठेकेदार की सहमति से
        - नहीं, अधिकार केवल दस्तावेज़ों का है
        - नहीं, नमूना केवल अदालत मँगा सकती है
      explanation: सूचना के अधिकार में काम का निरीक्षण और सामग्री के प्रमाणित नमूने लेना शामिल है।
