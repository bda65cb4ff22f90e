sortOrder: 3
title:
  en: The PIO's Desk Guide
  hi: सूचना अधिकारी की मार्गदर्शिका
description:
  en: What a Public Information Officer does from the day a request arrives, with the rulings to keep at hand.
  hi: आवेदन मिलने के दिन से लोक सूचना अधिकारी को क्या करना है, और कौन-से निर्णय पास रखने हैं।
updatedAt: "2027-01-08"
chapters:
  - id: your-role
    title:
      en: Taking charge
      hi: ज़िम्मेदारी सँभालना
    introduction:
      en: |-
        The designation usually comes on top of another job, and often with requests already waiting. On your first day, list every pending request with the date on which the office received it. A change of officer restarts nothing.

        This guide uses the Central rules. In a State office or a court, keep your own fee rules beside it.
      hi: |-
        यह ज़िम्मेदारी अक्सर अतिरिक्त प्रभार के रूप में मिलती है, और कई आवेदन पहले से इंतज़ार में होते हैं। पहले ही दिन हर लंबित आवेदन और उसके दफ़्तर पहुँचने की तारीख की सूची बनाइए। अधिकारी बदलने से गिनती दोबारा शुरू नहीं होती।

        इस मार्गदर्शिका में केंद्र के नियम हैं। राज्य के दफ़्तर या अदालत में अपने शुल्क नियम साथ रखिए।
    articleIds: [pio-duties, section-5, what-is-information, jp-agrawal-v-union-of-india]

  - id: first-five-days
    title:
      en: The first five days
      hi: पहले पाँच दिन
    introduction:
      en: |-
        Thirty days sounds generous, but three duties fall due much sooner. Read each request on the day it arrives and ask: is someone's life or liberty involved, does another authority hold any part, and must a third party be given notice?
      hi: |-
        तीस दिन बहुत लगते हैं, पर तीन काम उससे कहीं पहले करने होते हैं। हर आवेदन उसी दिन पढ़िए और पूछिए: क्या किसी का जीवन या स्वतंत्रता दाँव पर है, क्या कोई हिस्सा दूसरे प्राधिकरण के पास है, और क्या किसी तृतीय पक्ष को नोटिस देना है?
    articleIds:
      - officer-reply-timelines
      - section-6
      - life-or-liberty-deadline
      - apio-and-transfer-deadlines
      - section-11
      - third-party-deadline

  - id: supplying-records
    title:
      en: Fees and supplying records
      hi: शुल्क और रिकॉर्ड देना
    introduction:
      en: |-
        Many requests need nothing more than finding, counting and copying. Send any fee demand early: the clock pauses while you wait for payment, but the days already used do not come back.

        Several articles here speak to applicants. Read them as a statement of what the person across the desk is entitled to expect.
      hi: |-
        बहुत-से आवेदनों में बस रिकॉर्ड खोजना, पृष्ठ गिनना और प्रति बनाना होता है। शुल्क की माँग जल्दी भेजिए: भुगतान के इंतज़ार में गिनती रुकती है, पर बीते दिन वापस नहीं मिलते।

        यहाँ के कई लेख आवेदकों के लिए लिखे गए हैं। उन्हें यह जानने के लिए पढ़िए कि सामने बैठा व्यक्ति किस चीज़ का हकदार है।
    articleIds:
      - section-7
      - copying-charges
      - bpl-exemption
      - fee-pause
      - certified-copies
      - inspection
      - file-notings
      - union-of-india-v-vishwas-bhamburkar

  - id: deciding-to-withhold
    title:
      en: Deciding to withhold
      hi: सूचना रोकने का निर्णय
    introduction:
      en: |-
        In an appeal it is you who must prove that a refusal was justified, perhaps years later and from the letter alone. Before signing one, check that it names the clause, shows why the clause fits this record, and releases whatever can be separated.
      hi: |-
        अपील में इनकार को सही साबित करना आपका काम होगा, शायद बरसों बाद और केवल उसी पत्र के सहारे। हस्ताक्षर से पहले देखिए कि पत्र में खंड लिखा है, यह बताया है कि वह इस रिकॉर्ड पर क्यों लगता है, और जो हिस्सा अलग हो सकता था वह दे दिया है।
    articleIds:
      - section-8
      - exemption-personal-information
      - exemption-commercial-confidence
      - exemption-fiduciary
      - cbse-v-aditya-bandopadhyay
      - exemption-investigation
      - bhagat-singh-v-cic
      - public-interest-override
      - section-9
      - section-10
      - writing-a-refusal

  - id: appeals-and-penalties
    title:
      en: When your decision is challenged
      hi: जब आपके निर्णय को चुनौती मिले
    introduction:
      en: |-
        An appeal is a review of your decision, and losing one does not by itself bring a penalty. What protects an officer is a dated trail: when the request came, whom you asked, when you reminded them and when the reply left.
      hi: |-
        अपील आपके निर्णय की समीक्षा है, और केवल उसमें हारने से जुर्माना नहीं लगता। अधिकारी को तारीखवार रिकॉर्ड बचाता है: आवेदन कब आया, आपने किससे पूछा, कब याद दिलाया और जवाब कब भेजा।
    articleIds:
      - appellate-authority-duties
      - section-19
      - section-20
      - manohar-anchule-v-state-of-maharashtra
      - section-21

  - id: publishing-and-reporting
    title:
      en: Publishing and reporting
      hi: स्वतः प्रकटन और रिपोर्ट
    introduction:
      en: |-
        Your register is useful twice more. It supplies the figures for the authority's return, and it shows what people keep asking for. Publish those records, and the next person will not need to apply.
      hi: |-
        आपका रजिस्टर दो और काम आता है। उससे प्राधिकरण की विवरणी के आँकड़े मिलते हैं, और पता चलता है कि लोग बार-बार क्या माँगते हैं। वे रिकॉर्ड प्रकाशित कर दीजिए, फिर अगले व्यक्ति को आवेदन नहीं करना पड़ेगा।
    articleIds: [proactive-disclosure-duties, section-4, section-25]
