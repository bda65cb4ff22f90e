- articleId: language-and-format
  text:
    en: "Plain paper is enough for a request to a Central office. You need no form."
    hi: "केंद्र के दफ़्तर में आवेदन के लिए सादा कागज़ काफ़ी है। किसी फ़ॉर्म की ज़रूरत नहीं।"

- articleId: first-request
  text:
    en: "Keep a copy of your request and its receipt. An appeal will rest on them."
    hi: "आवेदन की प्रति और रसीद सँभालकर रखें। अपील इन्हीं पर टिकेगी।"

- articleId: ask-for-records
  section: "2(f)"
  text:
    en: "Don't ask \"why?\" Ask for the paper on which the reason is written."
    hi: "\"क्यों?\" न पूछें। वह कागज़ माँगें जिस पर कारण लिखा है।"

- articleId: what-is-information
  section: "2(f)"
  text:
    en: "The Act gets you records that exist. An office need not create new ones for you."
    hi: "आरटीआई से मौजूद रिकॉर्ड मिलता है। दफ़्तर को आपके लिए नया रिकॉर्ड नहीं बनाना पड़ता।"

- articleId: keep-it-specific
  section: "6(1)"
  text:
    en: "Name the record, the place and the dates. A precise request is harder to dodge."
    hi: "रिकॉर्ड, जगह और तारीखें साफ़ लिखें। सटीक आवेदन को टालना मुश्किल होता है।"

- articleId: keep-it-specific
  text:
    en: "Aim for 500 words, but a Central office cannot reject a request for length alone."
    hi: "आवेदन 500 शब्दों में रखें, पर केंद्र का दफ़्तर केवल लंबाई के कारण उसे खारिज नहीं कर सकता।"

- articleId: first-request
  text:
    en: "Number your points. Then you can show exactly which ones went unanswered."
    hi: "हर बिंदु पर नंबर डालें। तब आप ठीक-ठीक दिखा सकेंगे कि किसका जवाब नहीं मिला।"

- articleId: request-not-grievance
  text:
    en: "RTI cannot order your work done, but it can show whose desk the file is on."
    hi: "आरटीआई काम करने का आदेश नहीं दिलाती, पर बता सकती है कि फ़ाइल किसकी मेज़ पर है।"

- articleId: request-not-grievance
  text:
    en: "Complaint ignored? Ask for the record of the action taken on it."
    hi: "शिकायत पर सुनवाई नहीं हुई? उस पर हुई कार्रवाई का रिकॉर्ड माँगें।"

- articleId: application-fee
  text:
    en: "A request to a Central government office costs ₹10. States set their own fees."
    hi: "केंद्र सरकार के दफ़्तर में आवेदन का शुल्क ₹10 है। राज्य अपना शुल्क खुद तय करते हैं।"

- articleId: application-fee
  text:
    en: "For a Central office, make the postal order payable to its Accounts Officer."
    hi: "केंद्र के दफ़्तर के लिए पोस्टल ऑर्डर उसके लेखा अधिकारी के नाम बनवाएँ।"

- articleId: application-fee
  text:
    en: "Court-fee stamps are not a way to pay under the Central RTI rules."
    hi: "केंद्र के आरटीआई नियमों में कोर्ट फ़ीस स्टांप से शुल्क देने का प्रावधान नहीं है।"

- articleId: copying-charges
  text:
    en: "Under the Central rules, an ordinary photocopy costs ₹2 a page."
    hi: "केंद्रीय नियमों में साधारण फ़ोटोकॉपी का शुल्क ₹2 प्रति पृष्ठ है।"

- articleId: copying-charges
  text:
    en: "Under the Central rules, you pay only the part of the postage above ₹50."
    hi: "केंद्रीय नियमों में आपको डाक खर्च का केवल ₹50 से ऊपर वाला हिस्सा देना होता है।"

- articleId: bpl-exemption
  section: "7(5)"
  text:
    en: "Below the poverty line? Attach your proof and pay no application fee."
    hi: "गरीबी रेखा से नीचे हैं? प्रमाण लगाएँ, आवेदन शुल्क नहीं लगेगा।"

- articleId: post-or-portal
  text:
    en: "Posting a request? Save the tracking page that shows the day it was delivered."
    hi: "आवेदन डाक से भेजा है? पहुँचने की तारीख दिखाने वाला ट्रैकिंग पेज सहेज लें।"

- articleId: using-rti-online
  text:
    en: "RTI Online is for Central authorities only. Don't use it for a State office."
    hi: "RTI Online केवल केंद्र के प्राधिकरणों के लिए है। राज्य के दफ़्तर का आवेदन वहाँ न डालें।"

- articleId: using-rti-online
  text:
    en: "RTI Online takes 3,000 characters. Attach a longer request as a PDF."
    hi: "RTI Online पर 3,000 अक्षर तक लिख सकते हैं। लंबा आवेदन PDF बनाकर लगाएँ।"

- articleId: inspection
  section: "2(j)"
  text:
    en: "Not sure which pages you need? Inspect the file first, then ask for copies."
    hi: "पता नहीं कौन-से पन्ने चाहिए? पहले फ़ाइल का निरीक्षण करें, फिर प्रतियाँ माँगें।"

- articleId: inspection
  text:
    en: "Under the Central rules, your first hour of inspecting records is free."
    hi: "केंद्रीय नियमों में रिकॉर्ड के निरीक्षण का पहला घंटा मुफ़्त है।"

- articleId: inspection
  section: "2(j)"
  text:
    en: "You can inspect a public work itself, not just the papers about it."
    hi: "आप सरकारी काम के कागज़ों का ही नहीं, खुद उस काम का भी निरीक्षण कर सकते हैं।"

- articleId: file-notings
  section: "2(f)"
  text:
    en: "Ask for the file notings. They show how a decision was reached."
    hi: "फ़ाइल नोटिंग माँगें। उससे पता चलता है कि निर्णय कैसे हुआ।"

- articleId: certified-copies
  section: "2(j)"
  text:
    en: "Need a record as proof? Ask for a certified copy. It is your right."
    hi: "रिकॉर्ड सबूत के लिए चाहिए? प्रमाणित प्रति माँगें। यह आपका अधिकार है।"

- articleId: language-and-format
  section: "6(1)"
  text:
    en: "You may apply in Hindi, English or the official language of the area."
    hi: "आप हिन्दी, अंग्रेज़ी या उस क्षेत्र की राजभाषा में आवेदन कर सकते हैं।"

- articleId: section-6
  section: "6(1)"
  text:
    en: "If you cannot write, the officer must help to put your spoken request on paper."
    hi: "आप लिख नहीं सकते, तो आपकी कही बात को आवेदन में लिखने में अधिकारी को मदद करनी होगी।"

- articleId: section-2
  section: "2(j)"
  text:
    en: "If a record is kept on a computer, you can ask for an electronic copy."
    hi: "रिकॉर्ड कंप्यूटर में रखा है, तो आप उसकी इलेक्ट्रॉनिक प्रति माँग सकते हैं।"

- articleId: protect-your-privacy
  section: "6(2)"
  text:
    en: "The Act asks for no personal details beyond those needed to contact you."
    hi: "अधिनियम आपसे संपर्क के लिए ज़रूरी ब्योरे के सिवा कोई निजी जानकारी नहीं माँगता।"

- articleId: asking-about-another-person
  section: "8(1)(j)"
  text:
    en: "Asking about someone else? Rules and totals are easier to get than personal files."
    hi: "किसी और के बारे में पूछना है? निजी फ़ाइल के मुकाबले नियम और आँकड़े आसानी से मिलते हैं।"
