- articleId: first-appeal
  section: "19(1)"
  text:
    en: "A first appeal goes to a senior officer in the same authority, not to a court."
    hi: "प्रथम अपील उसी प्राधिकरण के वरिष्ठ अधिकारी के पास जाती है, अदालत में नहीं।"

- articleId: first-appeal
  section: "19(5)"
  text:
    en: "In an appeal, it is the officer who must prove that the refusal was right."
    hi: "अपील में अधिकारी को साबित करना होता है कि उसका इनकार सही था।"

- articleId: first-appeal
  text:
    en: "The Central rules set no fee for an appeal. Some States do charge one."
    hi: "केंद्रीय नियमों में अपील का कोई शुल्क नहीं है। कुछ राज्य शुल्क लेते हैं।"

- articleId: no-reply
  section: "7(2)"
  text:
    en: "Silence past the deadline counts as a refusal, and you can appeal against it."
    hi: "समय-सीमा के बाद की चुप्पी इनकार मानी जाती है, और आप उसके खिलाफ़ अपील कर सकते हैं।"

- articleId: no-reply
  section: "19(1)"
  text:
    en: "A reminder is not an appeal. Your time to appeal keeps running while you wait."
    hi: "स्मरण-पत्र अपील नहीं है। इंतज़ार के दौरान अपील का समय बीतता रहता है।"

- articleId: section-19
  section: "19(3)"
  text:
    en: "You cannot skip the first appeal on your way to a second one."
    hi: "प्रथम अपील किए बिना द्वितीय अपील नहीं हो सकती।"

- articleId: second-appeal
  text:
    en: "A second appeal to the Central Commission needs an index of the papers you enclose."
    hi: "केंद्रीय सूचना आयोग में द्वितीय अपील के साथ संलग्न कागज़ों की सूची भी लगानी होती है।"

- articleId: complaint
  section: "18(1)"
  text:
    en: "No information officer to take your request? Complain straight to the Commission."
    hi: "आवेदन लेने के लिए कोई लोक सूचना अधिकारी ही नहीं? सीधे आयोग से शिकायत करें।"

- articleId: complaint
  section: "18"
  text:
    en: "A complaint cannot get you an order for the information. For that, you must appeal."
    hi: "शिकायत से सूचना देने का आदेश नहीं मिलता। उसके लिए अपील करनी होगी।"

- articleId: section-18
  section: "18(3)"
  text:
    en: "When it inquires into a complaint, the Commission can summon people like a civil court."
    hi: "शिकायत की जाँच में आयोग सिविल न्यायालय की तरह लोगों को तलब कर सकता है।"

- articleId: late-appeal
  section: "19(1)"
  text:
    en: "Missed the date to appeal? It can still be admitted if you show sufficient cause."
    hi: "अपील की तारीख निकल गई? पर्याप्त कारण बताने पर वह अब भी स्वीकार हो सकती है।"

- articleId: hearings
  text:
    en: "The Central Commission must give you seven clear days' notice of an appeal hearing."
    hi: "केंद्रीय सूचना आयोग को अपील की सुनवाई की खबर पूरे सात दिन पहले देनी होती है।"

- articleId: hearings
  text:
    en: "You can authorise someone to attend a Central Commission hearing for you."
    hi: "केंद्रीय सूचना आयोग की सुनवाई में आप अपनी जगह अधिकृत प्रतिनिधि भेज सकते हैं।"

- articleId: penalty
  section: "20(1)"
  text:
    en: "Delay without reasonable cause can cost the officer ₹250 a day, up to ₹25,000."
    hi: "बिना उचित कारण देरी पर अधिकारी को रोज़ ₹250, अधिकतम ₹25,000 जुर्माना लग सकता है।"

- articleId: penalty
  section: "20(1)"
  text:
    en: "Only the Commission can fine an officer. The first appellate authority cannot."
    hi: "अधिकारी पर जुर्माना केवल आयोग लगा सकता है, प्रथम अपीलीय प्राधिकारी नहीं।"

- articleId: penalty
  section: "20(1)"
  text:
    en: "An officer can be fined even for refusing to accept your application."
    hi: "आपका आवेदन लेने से मना करने पर भी अधिकारी पर जुर्माना लग सकता है।"

- articleId: compensation
  section: "19(8)"
  text:
    en: "A penalty is not paid to you. If you suffered a loss, ask for compensation."
    hi: "जुर्माने की रकम आपको नहीं मिलती। नुकसान हुआ है तो मुआवज़ा माँगें।"

- articleId: compensation
  section: "19(8)"
  text:
    en: "The Act sets no upper limit on compensation. Keep the bills that prove your loss."
    hi: "अधिनियम में मुआवज़े की कोई ऊपरी सीमा नहीं है। नुकसान साबित करने वाले बिल सँभालकर रखें।"

- articleId: order-not-complied-with
  section: "19(7)"
  text:
    en: "The Commission's decision is binding. An office cannot treat it as advice."
    hi: "आयोग का निर्णय बाध्यकारी है। दफ़्तर उसे सलाह मानकर नहीं टाल सकता।"

- articleId: incomplete-reply
  section: "19(1)"
  text:
    en: "Got half an answer? You can appeal for the other half."
    hi: "आधा जवाब मिला? बाकी आधे के लिए आप अपील कर सकते हैं।"

- articleId: answering-exemption-refusals
  section: "7(8)"
  text:
    en: "Quoting a section number is not a reason. A refusal must say why it applies."
    hi: "धारा का नंबर लिख देना कारण नहीं है। इनकार में बताना होगा कि वह क्यों लागू है।"

- articleId: answering-file-not-traceable
  text:
    en: "\"File not traceable\" is not one of the Act's exemptions."
    hi: "\"फ़ाइल नहीं मिल रही\" अधिनियम की छूटों में शामिल नहीं है।"

- articleId: answering-other-refusals
  section: "7(9)"
  text:
    en: "\"Too much work\" may change the form you get a record in. It is not an exemption."
    hi: "\"काम बहुत ज़्यादा है\" से सूचना देने का रूप बदल सकता है। यह कोई छूट नहीं है।"

- articleId: challenging-a-fee
  section: "7(3)"
  text:
    en: "A demand for more fees must show how the amount was worked out."
    hi: "अतिरिक्त शुल्क की माँग में यह दिखाना ज़रूरी है कि रकम का हिसाब कैसे लगा।"

- articleId: challenging-a-fee
  text:
    en: "A Central office cannot charge you for the time its staff spend searching."
    hi: "केंद्र का दफ़्तर रिकॉर्ड खोजने में लगे कर्मचारियों के समय का पैसा आपसे नहीं ले सकता।"

- articleId: after-the-commission
  section: "23"
  text:
    en: "There is no third appeal, but a High Court can hear a writ petition against the order."
    hi: "तीसरी अपील नहीं होती, पर आयोग के आदेश के खिलाफ़ उच्च न्यायालय में रिट याचिका हो सकती है।"
