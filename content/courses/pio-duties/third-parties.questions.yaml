- id: when-notice-is-needed
  answerIndex: 3
  text:
    en:
      prompt: In which case must you send a section 11 notice?
      options:
        - You plan to release a firm's public brochure
        - You plan to refuse a firm's secret formula
        - You plan to release your office's own budget
        - You plan to release a firm's confidential bid
      explanation: Notice is needed when you intend to disclose what a third party has treated as confidential.
    hi:
      prompt: धारा 11 का नोटिस किस स्थिति में भेजना ज़रूरी है?
      options:
        - आप कंपनी का छपा विज्ञापन देना चाहते हैं
        - आप कंपनी का गुप्त फ़ॉर्मूला रोकना चाहते हैं
        - आप अपने दफ़्तर का बजट देना चाहते हैं
        - आप कंपनी की गोपनीय बोली देना चाहते हैं
      explanation: नोटिस तब चाहिए जब आप ऐसी सूचना देना चाहें जिसे तृतीय पक्ष ने गोपनीय माना हो।

- id: representation-date
  answerIndex: 2
  text:
    en:
      prompt: You send a third-party notice on 8 July and the firm receives it on 12 July. Until when can it make its representation?
      options:
        - 18 July
        - 17 July
        - 22 July
        - 11 August
      explanation: "The third party has ten days from receiving the notice: 12 July + 10 days is 22 July."
    hi:
      prompt: आपने 8 जुलाई को तृतीय पक्ष को नोटिस भेजा, जो उसे 12 जुलाई को मिला। वह कब तक अपना पक्ष रख सकता है?
      options:
        - 18 जुलाई
        - 17 जुलाई
        - 22 जुलाई
        - 11 अगस्त
      explanation: "तृतीय पक्ष को नोटिस मिलने से दस दिन मिलते हैं: 12 जुलाई + 10 दिन = 22 जुलाई।"

- id: third-party-decision-date
  answerIndex: 1
  text:
    en:
      prompt: A request arrives on 5 July. The third party receives your timely notice on 12 July. By when must you decide?
      options:
        - 4 August
        - 14 August
        - 19 August
        - 21 August
      explanation: "The 40 days run from receipt of the request, not of the notice: 5 July + 40 days is 14 August."
    hi:
      prompt: आवेदन 5 जुलाई को आया। समय पर भेजा आपका नोटिस तृतीय पक्ष को 12 जुलाई को मिला। निर्णय कब तक लेना है?
      options:
        - 4 अगस्त
        - 14 अगस्त
        - 19 अगस्त
        - 21 अगस्त
      explanation: "40 दिन आवेदन मिलने से गिने जाते हैं, नोटिस से नहीं: 5 जुलाई + 40 दिन = 14 अगस्त।"

- id: overruling-objection
  answerIndex: 0
  text:
    en:
      prompt: You decide to disclose despite a firm's objection. What must your notice to the firm state?
      options:
        - That it is entitled to appeal
        - Why the applicant wants the record
        - That your decision is final
        - What fee it must pay to object
      explanation: Section 11(4) requires the notice to say that the third party may appeal under section 19.
    hi:
      prompt: कंपनी की आपत्ति के बावजूद आप सूचना देने का निर्णय लेते हैं। कंपनी को भेजे नोटिस में क्या लिखना ज़रूरी है?
      options:
        - कि उसे अपील करने का अधिकार है
        - कि आवेदक को रिकॉर्ड क्यों चाहिए
        - कि आपका निर्णय अंतिम है
        - कि आपत्ति का शुल्क कितना है
      explanation: धारा 11(4) के अनुसार नोटिस में लिखना होता है कि तृतीय पक्ष धारा 19 में अपील कर सकता है।
