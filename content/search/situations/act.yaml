# Situations that each article answers, in everyday words. They are indexed and never shown.
section-1:
  en: law passed in 2005, date it took effect, union territory, basic introduction
  hi: कानून कब से चला, किस साल, केंद्र शासित प्रदेश
what-is-information:
  en: office need not prepare or create a list or table it does not keep, unfinished draft report,
    oral instructions, future plans, sms or chat messages, database, photos, dashcam,
    visitor register, meeting agenda, research or analysis
  hi: नई सूची बनाकर देना, सूचना की श्रेणी में नहीं आता, सूचना सृजित करना, मैसेज, कैमरा,
    बैठक का कार्यवृत्त, हिसाब किताब
section-3:
  en: student in class 10 or 12, boy or girl, senior citizen, housewife,
    two or more people signing together, advocate filing for a client, office bearer,
    director or secretary using his designation, pakistani or other nationality, tourist,
    settled in the uk or gulf, resident or domicile of a different state, must I be affected,
    staff asking their own employer, soldier, retired or contract worker, fundamental right
  hi: लड़का या लड़की, पंद्रह सोलह सत्रह साल, बुजुर्ग, महिला, दो लोग साथ में, देश के बाहर रहता हूं,
    सरकारी नौकरी वाला या टीचर भी मांग सकता है, फौजी, वकील मुवक्किल के लिए, अध्यक्ष पदनाम से,
    मूल निवासी, मौलिक अधिकार, किसको हक है
section-4:
  en: should be put online, site not updated, handbook revised yearly, signboard outside the office,
    staff list with phone numbers, transfer orders, tenders, audit reports, tour details,
    mp or mla fund, waiting list, ration stock, open to all, facts behind a new policy,
    reasons for administrative decisions to those affected
  hi: दफ्तर के बाहर बोर्ड या पट्टिका, साइट पर डालना, नेट पर अपडेट नहीं, बिना पूछे बताना,
    जनता के सामने, कर्मचारियों की सूची, आय व्यय, विधायक सांसद निधि, स्वैच्छिक प्रकटीकरण, चस्पा
section-5:
  en: who answers in a panchayat, school, police station or tehsil, rank of the officer,
    more than one officer, post vacant, officer transferred or on leave, in charge,
    help from seniors or juniors, clerk holding the file, sub divisional level,
    post office accepting requests, help with my application
  hi: पंचायत, स्कूल या थाने में सूचना कौन देता है, किस पद का अधिकारी, तबादला या छुट्टी, प्रभारी,
    मदद करना, दूसरे कर्मचारी से सहायता, तहसील स्तर, डाकघर में जमा
section-6:
  en: what will you do with it, what is your interest or connection, undertaking or affidavit,
    fathers name, age, caste, photo or occupation of applicant,
    approach the concerned department yourself, we do not hold it, bounced from office to office,
    head office or branch
  hi: सूचना का क्या करोगे, तुम्हारा क्या लेना देना, पिता का नाम या फोटो, शपथ पत्र मांगा,
    हमारे यहां का मामला नहीं, संबंधित विभाग से लो, इधर से उधर घुमा रहे, दूसरी जगह भेजा
section-7:
  en: in the form I asked, help to read, refusal letter names no appellate officer,
    backdated letter posted late, interim reply, more time wanted, paid but copies not sent
  hi: मांगे गए रूप में, पिछली तारीख का पत्र, और समय मांगा, पैसे भर दिए कागज नहीं भेजे,
    अपील अधिकारी का नाम नहीं लिखा
section-8:
  en: when can an office say no, valid reasons to refuse, what is barred or prohibited,
    sensitive matter, limits of the right
  hi: किन बातों पर मना कर सकते हैं, कब इनकार हो सकता है, क्या नहीं बताया जाता, संवेदनशील, रोक,
    पाबंदी
exemption-personal-information:
  en: phone or mobile number, location, date of birth, address, job, pension, insurance policy,
    locker, gst, licence, visa, marriage, family members or bills of another individual,
    my own file called personal, punishment of an employee
  hi: किसी का मोबाइल नंबर, पता, जन्म तिथि, नौकरी, जमीन, गाड़ी, बिल या शादी का ब्योरा,
    निजी बताकर या बोलकर मना
section-9:
  en: creative work, design, building plan, standards, priced publication, journal, music,
    photograph, study material, licensed, owner's rights, piracy
  hi: रचना, डिजाइन, नक्शा, पुस्तक, गाना, फिल्म, मालिकाना हक
section-10:
  en: strike out, cover, blur, delete or omit names and numbers and give the remainder,
    separate the exempt lines, edited copy, pages removed, everything refused for one item
  hi: नाम या नंबर ढककर दें, अलग करके, पन्ने निकाल लिए, स्याही पोत दी, एक बात के कारण सब मना
section-11:
  en: they say do not share my papers, letter asking whether I agree, somebody wants my records,
    released without asking or telling me, against my wish, stop disclosure, waiting for his answer,
    he said no, days to object
  hi: मेरी जानकारी मत दो, मुझसे पूछे बिना दे दी, मेरे बारे में कोई पूछ रहा है, उससे पूछकर देंगे,
    उसने मना कर दिया, नोटिस का जवाब, रुकवाना
section-12:
  en: panel of prime minister and leader of opposition, head of the commission, strength,
    seat in delhi, politician, judge or bureaucrat as member
  hi: प्रधानमंत्री और नेता प्रतिपक्ष की समिति, अध्यक्ष, दिल्ली में दफ्तर
section-13:
  en: three years or five, 65, pay and status equal to election commissioner, step down, second term
  hi: तीन साल या पांच, पद पर कब तक, दोबारा, दर्जा
section-14:
  en: president's order, insolvent, convicted, unfit, biased, thrown out, lose the post
  hi: राष्ट्रपति, दिवालिया, पद से निकालना, पक्षपात
section-18:
  en: no one takes my request at the counter, turned away, no stamp or receipt given,
    nobody designated, rude or misbehaving staff, where to report,
    commission calling witnesses and evidence
  hi: कोई आवेदन लेता या पकड़ता नहीं, भगा दिया, फेंक दिया, बदतमीजी, अधिकारी तय ही नहीं, आयोग की जांच,
    गवाही
section-20:
  en: per day, from his own pocket, goes to the treasury, officer retired or transferred,
    let off with a warning, not imposed or collected, adverse entry, lose his job,
    consequences of not replying
  hi: रोज या प्रतिदिन, ढाई सौ, पच्चीस हजार, वेतन से कटौती, जेब से, चेतावनी देकर छोड़ा, नौकरी जाएगी,
    सूचना न दे तो क्या होगा
section-21:
  en: can a case, suit or prosecution be brought against me for giving information,
    legal notice to the officer, blamed for a wrong disclosure, personally liable,
    risk for doing my duty
  hi: सूचना देने पर मुझ पर केस या एफआईआर, अधिकारी को डर, कानूनी नोटिस, भूल हो गई
section-22:
  en: their act, code, manual or circular bars or prohibits disclosure, quoting secrecy,
    use our own procedure instead, which one applies, stronger law
  hi: उनके कानून या परिपत्र में मनाही, अपनी प्रक्रिया से लो, कौन सा चलेगा, प्राथमिकता
section-23:
  en: district court, stay, deficiency of service, skip the appeals and approach a court
  hi: जिला अदालत, सीधे कोर्ट, वाद, स्टे
section-24:
  en: is the army, police, vigilance, anti corruption bureau or lokayukta exempt,
    notified by the state, jawan, constable, service matter in a force
  hi: सेना, पुलिस या लोकायुक्त को छूट, अधिसूचना, जवान, सिपाही
section-25:
  en: figures of requests received, refused and penalties, placed in parliament,
    report sent to the commission, recommend steps or reform, performance, fees collected
  hi: कुल कितने आवेदन, प्रतिवेदन, संसद में पेश, सिफारिश, आयोग को रिपोर्ट भेजना
section-26:
  en: programmes and camps to teach villagers and disadvantaged communities, learn, course,
    booklet in local language, advertise
  hi: गांव में शिविर, लोगों को सिखाना, शिक्षा, वंचित समुदाय, पुस्तिका, प्रसार
section-27:
  en: state charges 20, 50 or 100, fee for appeals, compulsory form, notification,
    who has authority to set charges
  hi: पचास रुपये, राज्य का फॉर्म, कौन निर्धारित करता है
