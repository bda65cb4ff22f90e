sortOrder: 2
title:
  en: A Citizen's Handbook
  hi: नागरिक पुस्तिका
description:
  en: From the first question to the final order, in the sequence in which a real case unfolds.
  hi: पहले सवाल से आखिरी आदेश तक, उसी क्रम में जिसमें असली मामला आगे बढ़ता है।
updatedAt: "2027-01-08"
chapters:
  - id: before-you-start
    title:
      en: Is RTI the right tool?
      hi: क्या आरटीआई सही रास्ता है?
    introduction:
      en: |-
        Most people come to RTI with a problem: a pension that stopped, a road that broke, a file that will not move. This book follows such a case from beginning to end, so read as far as yours has reached.

        Start by finishing this sentence: "It would help me to see the paper that shows…" If you can, you have a request.
      hi: |-
        ज़्यादातर लोग किसी परेशानी के साथ आरटीआई तक आते हैं: रुकी पेंशन, टूटी सड़क, अटकी फ़ाइल। यह किताब ऐसे मामले के साथ शुरू से अंत तक चलती है। आपका मामला जहाँ तक पहुँचा है, वहाँ तक पढ़िए।

        पहले यह वाक्य पूरा कीजिए: "मुझे वह कागज़ देखना है जिसमें लिखा हो कि…" पूरा हो गया, तो आपके आवेदन का विषय तैयार है।
    articleIds: [first-request, what-is-information, request-not-grievance]

  - id: find-the-office
    title:
      en: Find the right office
      hi: सही दफ़्तर खोजें
    introduction:
      en: |-
        A well-written request sent to the wrong office loses weeks. Think of the desk where the paper would have been signed or filed, which is often nearer home than a ministry.

        By the end of this chapter you should have an address, and know whether Central or State rules apply to it.
      hi: |-
        अच्छा आवेदन भी गलत दफ़्तर में पहुँचकर हफ़्ते गँवा देता है। सोचिए कि वह कागज़ किस दफ़्तर में बना या रखा होगा। अक्सर वह कोई मंत्रालय नहीं, आपके घर के पास का दफ़्तर होता है।

        इस अध्याय के बाद आपके पास एक पता होना चाहिए, और यह जानकारी कि वहाँ केंद्र के नियम लगते हैं या राज्य के।
    articleIds: [who-is-covered, central-or-state, private-bodies, ngos-and-cooperatives, finding-the-pio]

  - id: write-the-request
    title:
      en: Write the request
      hi: आवेदन लिखें
    introduction:
      en: |-
        Write for a busy stranger who has to fetch a file. Every later appeal is judged against these same words, so this is the best place to spend an extra half hour.

        When you finish, show the draft to a friend. If they can say which papers you want, so can the officer.
      hi: |-
        ऐसे लिखिए जैसे किसी व्यस्त अजनबी को फ़ाइल निकालकर लानी हो। आगे की हर अपील इन्हीं शब्दों पर परखी जाएगी, इसलिए आधा घंटा और लगाने की सबसे सही जगह यही है।

        लिखकर किसी दोस्त को दिखाइए। वह बता सके कि आपको कौन-से कागज़ चाहिए, तो अधिकारी भी समझ लेगा।
    articleIds:
      - ask-for-records
      - keep-it-specific
      - file-notings
      - certified-copies
      - inspection
      - language-and-format
      - protect-your-privacy
      - asking-about-another-person

  - id: pay-and-send
    title:
      en: Pay and send
      hi: शुल्क दें और भेजें
    introduction:
      en: |-
        The fee is small, but paying it the wrong way can bring the whole request back. Check the amount and the method for your authority before you go to the post office.

        Then start a folder with three things: your signed copy, proof of payment and proof of delivery.
      hi: |-
        शुल्क छोटा है, पर गलत तरीके से देने पर पूरा आवेदन लौट सकता है। डाकघर जाने से पहले अपने प्राधिकरण की रकम और भुगतान का तरीका देख लीजिए।

        फिर तीन चीज़ों से अपनी फ़ाइल शुरू कीजिए: हस्ताक्षर वाली प्रति, भुगतान का सबूत और आवेदन पहुँचने का सबूत।
    articleIds: [application-fee, bpl-exemption, post-or-portal, using-rti-online, copying-charges]

  - id: track-the-dates
    title:
      en: Watch the dates
      hi: तारीखों पर नज़र रखें
    introduction:
      en: |-
        Nobody will write to tell you that the office is late, or that your own time to appeal has begun. As soon as the request is delivered, note two dates: when the reply is due, and the last day to appeal if none comes.

        Look at both again whenever a letter arrives.
      hi: |-
        कोई आपको लिखकर नहीं बताएगा कि दफ़्तर ने देर कर दी है या अपील का आपका समय शुरू हो चुका है। आवेदन पहुँचते ही दो तारीखें लिख लीजिए: जवाब कब तक आना है, और न आए तो अपील कब तक करनी है।

        हर नया पत्र आने पर दोनों तारीखें फिर देखिए।
    articleIds:
      - reply-deadline
      - counting-days
      - life-or-liberty-deadline
      - apio-and-transfer-deadlines
      - third-party-deadline
      - fee-pause

  - id: read-the-reply
    title:
      en: Make sense of the reply
      hi: जवाब को समझें
    introduction:
      en: |-
        Keep the envelope and write on it the day it came. Then lay the reply beside your request and mark each point: answered, partly answered, refused or ignored.

        Read the article that matches each mark. Those marks will become your grounds of appeal.
      hi: |-
        लिफ़ाफ़ा सँभालिए और उस पर मिलने की तारीख लिखिए। फिर जवाब को आवेदन के बगल में रखकर हर बिंदु पर निशान लगाइए: मिला, अधूरा मिला, मना किया या छोड़ दिया।

        हर निशान से मेल खाता लेख पढ़िए। यही निशान आपकी अपील के आधार बनेंगे।
    articleIds:
      - no-reply
      - incomplete-reply
      - answering-exemption-refusals
      - answering-file-not-traceable
      - answering-other-refusals
      - challenging-a-fee

  - id: first-appeal
    title:
      en: Appeal within the office
      hi: विभाग के भीतर अपील
    introduction:
      en: |-
        The first appeal is a letter to a more senior officer, and you can write it yourself. File it even if you expect that officer to side with a colleague: a second appeal is open only to someone who has made the first.
      hi: |-
        प्रथम अपील वरिष्ठ अधिकारी के नाम एक पत्र है, जिसे आप खुद लिख सकते हैं। आपको लगे कि वह अपने सहकर्मी का ही पक्ष लेगा, तब भी अपील कीजिए: द्वितीय अपील वही कर सकता है जिसने प्रथम अपील की हो।
    articleIds: [first-appeal, first-appeal-deadlines, late-appeal]

  - id: commission
    title:
      en: Go to the Commission
      hi: आयोग में जाएँ
    introduction:
      en: |-
        Here, for the first time, someone outside the department reads your case. They know only what your papers show, so a complete, orderly set matters more than strong language.

        The wait can be long. Keep your folder together, and tell the Commission if your address changes.
      hi: |-
        यहाँ पहली बार विभाग से बाहर का कोई आपका मामला पढ़ता है। उसे उतना ही पता होगा जितना आपके कागज़ बताएँगे, इसलिए तीखी भाषा से ज़्यादा पूरे और क्रम से लगे कागज़ काम आते हैं।

        इंतज़ार लंबा हो सकता है। अपनी फ़ाइल सँभालकर रखिए और पता बदले तो आयोग को बताइए।
    articleIds:
      - second-appeal
      - second-appeal-deadline
      - complaint
      - hearings
      - penalty
      - compensation
      - order-not-complied-with
      - after-the-commission
