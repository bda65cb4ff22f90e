- id: penalty-for-delay
  answerIndex: 2
  text:
    en:
      prompt: You supplied information 18 days late, and the Commission finds no reasonable cause. What does the penalty come to?
      options:
        - ₹1,800
        - ₹12,000
        - ₹4,500
        - ₹25,000
      explanation: "The rate is ₹250 for each day of delay: 18 × ₹250 is ₹4,500."
    hi:
      prompt: आपने सूचना 18 दिन देर से दी और आयोग को कोई उचित कारण नहीं मिला। जुर्माना कितना बनेगा?
      options:
        - ₹1,800
        - ₹12,000
        - ₹4,500
        - ₹25,000
      explanation: "दर देरी के हर दिन ₹250 है: 18 × ₹250 = ₹4,500।"

- id: overruled-in-good-faith
  answerIndex: 3
  text:
    en:
      prompt: You refused a record on time, in good faith and with reasons. The Commission disagrees and orders disclosure. Does a penalty follow?
      options:
        - No, unless the applicant asks for a penalty
        - Yes, ₹250 for each day since the refusal
        - Yes, but the authority pays it for you
        - No, being overruled is not itself a ground
      explanation: Section 20 targets conduct such as unreasonable delay or bad faith, not an honest, reasoned decision that is reversed.
    hi:
      prompt: आपने समय पर, नेकनीयती से और कारण देकर इनकार किया। आयोग असहमत होकर सूचना देने का आदेश देता है। क्या जुर्माना लगेगा?
      options:
        - नहीं, जब तक आवेदक जुर्माने की माँग न करे
        - हाँ, इनकार के बाद के हर दिन के ₹250
        - हाँ, पर उसे आपकी जगह प्राधिकरण भरेगा
        - नहीं, केवल निर्णय पलटना इसका आधार नहीं
      explanation: धारा 20 अनुचित देरी या बदनीयती जैसे आचरण के लिए है, ईमानदारी से लिए निर्णय के पलटने के लिए नहीं।

- id: showing-diligence
  answerIndex: 1
  text:
    en:
      prompt: The Commission asks why you should not be fined for a delay. What best shows that you were diligent?
      options:
        - A statement that the office is always busy
        - Dated notes and reminders seeking the file
        - Proof that the applicant files very often
        - A letter praising your years of service
      explanation: You must prove that you acted reasonably and diligently on this request, and a dated trail does that.
    hi:
      prompt: आयोग पूछता है कि देरी पर जुर्माना क्यों न लगे। आपकी तत्परता सबसे अच्छी तरह किससे साबित होगी?
      options:
        - यह बयान कि दफ़्तर में हमेशा काम रहता है
        - फ़ाइल माँगने के तारीखवार नोट और पत्र
        - यह सबूत कि आवेदक बहुत आवेदन करता है
        - आपकी लंबी सेवा की तारीफ़ में लिखा पत्र
      explanation: आपको साबित करना है कि इस आवेदन पर आपने उचित ढंग और तत्परता से काम किया। तारीखवार रिकॉर्ड यही करता है।

- id: repeated-requests
  answerIndex: 0
  text:
    en:
      prompt: Dozens of people ask your office for the same non-exempt list every month. What does section 4 encourage?
      options:
        - Publishing the list without being asked
        - Refusing the later requests as repetitive
        - Charging a higher fee for that one list
        - Answering them together once a year
      explanation: Authorities should publish as much as they can on their own, so that people seldom need to apply.
    hi:
      prompt: हर महीने दर्जनों लोग आपके दफ़्तर से एक ही सूची माँगते हैं, जिस पर कोई छूट नहीं है। धारा 4 क्या करने को कहती है?
      options:
        - सूची को बिना माँगे ही प्रकाशित कर देना
        - बाद के आवेदन दोहराव कहकर लौटाना
        - उस सूची का शुल्क बढ़ा देना
        - साल में एक बार सबको जवाब देना
      explanation: प्राधिकरण को ज़्यादा से ज़्यादा सूचना खुद छापनी चाहिए, ताकि लोगों को आवेदन कम करने पड़ें।
