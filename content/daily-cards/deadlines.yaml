- articleId: reply-deadline
  section: "7(1)"
  text:
    en: "The officer normally has 30 days to give you the information or refuse with reasons."
    hi: "सूचना देने या कारण बताकर मना करने के लिए अधिकारी के पास आम तौर पर 30 दिन होते हैं।"

- articleId: reply-deadline
  section: "7(1)"
  text:
    en: "The 30 days run from when the office gets your request, not from when you post it."
    hi: "30 दिन दफ़्तर को आवेदन मिलने से गिने जाते हैं, डाक में डालने से नहीं।"

- articleId: section-7
  section: "7(1)"
  text:
    en: "Thirty days is the outer limit. The Act says to reply as quickly as possible."
    hi: "तीस दिन तो आखिरी हद है। अधिनियम जल्द से जल्द जवाब देने को कहता है।"

- articleId: life-or-liberty-deadline
  section: "7(1)"
  text:
    en: "Information that concerns a person's life or liberty is due in 48 hours."
    hi: "किसी के जीवन या स्वतंत्रता से जुड़ी सूचना 48 घंटे में देनी होती है।"

- articleId: life-or-liberty-deadline
  section: "7(1)"
  text:
    en: "Filing a 48-hour request? Get the time written on your receipt, not just the date."
    hi: "48 घंटे वाला आवेदन दे रहे हैं? रसीद पर तारीख के साथ समय भी लिखवाएँ।"

- articleId: apio-and-transfer-deadlines
  section: "6(3)"
  text:
    en: "Wrong authority? It must pass your request to the right one within five days."
    hi: "आवेदन गलत प्राधिकरण में पहुँच गया? उसे पाँच दिन में सही जगह भेजना होगा।"

- articleId: apio-and-transfer-deadlines
  section: "6(3)"
  text:
    en: "An office that transfers your request must tell you at once."
    hi: "आपका आवेदन अंतरित करने वाले दफ़्तर को आपको तुरंत बताना होगा।"

- articleId: apio-and-transfer-deadlines
  section: "5(2)"
  text:
    en: "Applying through an Assistant Public Information Officer adds five days."
    hi: "सहायक लोक सूचना अधिकारी के ज़रिए आवेदन देने पर पाँच दिन और जुड़ते हैं।"

- articleId: third-party-deadline
  section: "11(3)"
  text:
    en: "If a third party is given the chance to object, the decision is due in 40 days."
    hi: "तृतीय पक्ष को आपत्ति का मौका दिया जाए, तो निर्णय 40 दिन में होना चाहिए।"

- articleId: third-party-deadline
  section: "11(2)"
  text:
    en: "A third party has ten days from receiving the notice to object."
    hi: "नोटिस मिलने के बाद तृतीय पक्ष के पास आपत्ति के लिए दस दिन होते हैं।"

- articleId: officer-reply-timelines
  section: "11(1)"
  text:
    en: "A notice to a third party must go out within five days of the request arriving."
    hi: "तृतीय पक्ष को नोटिस आवेदन मिलने के पाँच दिन के भीतर देना होता है।"

- articleId: fee-pause
  section: "7(3)"
  text:
    en: "A fee demand sent in time stops the reply clock until you pay."
    hi: "अतिरिक्त शुल्क की माँग समय पर भेजी जाए, तो भुगतान तक दिनों की गिनती रुकी रहती है।"

- articleId: first-appeal-deadlines
  section: "19(1)"
  text:
    en: "You have 30 days from receiving a reply to file a first appeal against it."
    hi: "जवाब मिलने के बाद उसके खिलाफ़ प्रथम अपील के लिए आपके पास 30 दिन हैं।"

- articleId: first-appeal-deadlines
  section: "19(1)"
  text:
    en: "No reply? Your 30 days to appeal start when the reply period ends."
    hi: "जवाब नहीं आया? जवाब की अवधि खत्म होते ही अपील के 30 दिन शुरू हो जाते हैं।"

- articleId: first-appeal-deadlines
  section: "19(6)"
  text:
    en: "A first appeal must be decided in 30 days, or 45 at most with written reasons."
    hi: "प्रथम अपील का निर्णय 30 दिन में होना चाहिए; लिखित कारण हों तो अधिकतम 45 दिन में।"

- articleId: second-appeal-deadline
  section: "19(3)"
  text:
    en: "A second appeal is due in 90 days from when the first appeal's order came or was due."
    hi: "प्रथम अपील का आदेश मिलने या उसकी तय तारीख से 90 दिन में द्वितीय अपील करनी होती है।"

- articleId: second-appeal-deadline
  text:
    en: "Central first appeal undecided 45 days after filing? You can go to the Commission."
    hi: "केंद्र के दफ़्तर में प्रथम अपील किए 45 दिन बीत गए, पर आदेश नहीं आया? अब आयोग जाएँ।"

- articleId: counting-days
  text:
    en: "Leave out the first day: a request received on 1 March is due by 31 March."
    hi: "पहला दिन न गिनें: 1 मार्च को मिले आवेदन का जवाब 31 मार्च तक देना होता है।"

- articleId: counting-days
  text:
    en: "Sundays and holidays inside the 30 days count like any other day."
    hi: "30 दिन के बीच पड़ने वाले रविवार और छुट्टियाँ भी गिनती में आती हैं।"
