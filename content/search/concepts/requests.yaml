# Writing, sending and paying for a request, and the forms in which information comes.
fee:
  en: fee, cost, charge, pay, paid, payment, money, price, rupees, rs, amount, rate, expense
  hi: शुल्क, फीस, पैसा, रुपये, रु, खर्च, भुगतान, राशि, रकम, चार्ज, कीमत, पेमेंट
paymentMode:
  en: postal order, ipo, eipo, demand draft, dd, cheque, cash, court fee stamp, court fee,
    money order, upi, challan, net banking, debit card, payable to, in favour of, in favor of,
    payee, accounts officer, mode of payment, application fee, non judicial stamp
  hi: पोस्टल ऑर्डर, पोस्टल आर्डर, पोस्टल, डिमांड ड्राफ्ट, नकद, नगद, चालान, मनी ऑर्डर, मनीऑर्डर,
    कोर्ट फीस, टिकट, किसके नाम, लेखा अधिकारी, आवेदन शुल्क
  broader: fee
page:
  en: page, per copy, photocopy, xerox, photostat, printout, copying, a4, postage
  hi: पेज, पन्ना, पृष्ठ, फोटोकॉपी, फोटो कॉपी, छायाप्रति, जेरॉक्स, फोटोस्टेट, डाक खर्च
excessive:
  en: too much, too high, excessive, exorbitant, huge, unreasonable, overcharging, inflated,
    thousands, lakh, hefty, search fee, labour charges, staff time, manpower
  hi: ज्यादा, अधिक, हजार, लाख, मनमाना, भारी, अनुचित
additional:
  en: additional, extra, further fee, fee demand, demand letter
  hi: अतिरिक्त, एक्स्ट्रा, और पैसे
free:
  en: free, free of cost, free of charge, waiver, waive, no fee, concession
  hi: मुफ्त, निशुल्क, निःशुल्क, फ्री, फीस माफ, fees maaf, बिना पैसे
poverty:
  en: bpl, below poverty line, poverty, poor, antyodaya, yellow card, cannot afford, cant afford,
    low income, ews
  hi: गरीबी रेखा, गरीब, बीपीएल, अंत्योदय, निर्धन, पीला कार्ड
format:
  en: format, form, template, proforma, sample application, sample letter, plain paper, stamp paper,
    handwritten, hand written, typed, draft, write, signature, notarised
  hi: प्रारूप, फॉर्म, फार्म, फॉर्मेट, प्रपत्र, सादा कागज, हाथ से, लिखें, लिखना, टाइप, स्टाम्प पेपर,
    आवेदन का नमूना, अपील का नमूना
language:
  en: language, hindi, english, marathi, tamil, telugu, kannada, bengali, gujarati, urdu, malayalam,
    regional, translate, mother tongue
  hi: भाषा, हिंदी, अंग्रेजी, मराठी, उर्दू, अनुवाद, इंग्लिश
length:
  en: word limit, 500 words, 150 words, words, questions, points, queries, one subject,
    multiple subjects, too long, lengthy, characters
  hi: शब्द, शब्द सीमा, सवाल, प्रश्न, बिंदु, एक विषय, लंबा
online:
  en: online, portal, rtionline, login, otp, registration number, track, status, mobile, internet,
    transaction failed, deducted
  hi: ऑनलाइन, आनलाइन, पोर्टल, मोबाइल, घर बैठे, स्टेटस, पंजीकरण संख्या, पैसे कट
post:
  en: speed post, registered post, by post, courier, by hand, ordinary post, acknowledgement,
    receipt, send, regd
  hi: डाक, स्पीड पोस्ट, रजिस्टर्ड, कूरियर, पावती, रसीद, भेजें, भेजना, रिसीविंग
reason:
  en: reason, why i want, why i need, why do you, why you want, why we need, purpose, motive,
    justify, justification, locus standi, intention, your interest, my interest, use of information,
    what for, why i am asking, why am i, any ground, no ground, without ground, any section,
    no section, any explanation, no explanation
  hi: कारण, वजह, मकसद, उद्देश्य, क्यों चाहिए, kyu chahiye, kyun chahiye, प्रयोजन, किसलिए, किस लिए,
    क्या करोगे, क्यों मांग, किस काम
identity:
  en: id proof, id, identity, aadhaar, aadhar, voter id, address proof, proof of citizenship,
    citizenship proof, phone number, mobile number, prove i am, prove citizenship, prove my,
    photo id, kyc
  hi: पहचान, पहचान पत्र, आधार कार्ड, aadhar card, आईडी, मोबाइल नंबर, नागरिकता का सबूत,
    नागरिकता का प्रमाण, aadhar
anonymity:
  en: anonymous, my name, my address, my identity, fake name, false name, post box, po box,
    pseudonym, secretly, without name, hide name, hide identity, hide address
  hi: गुमनाम, बिना नाम, नाम छुपा, नाम छिपा, नाम गुप्त, मेरा नाम, अपना नाम, फर्जी नाम, पहचान छुपा,
    पहचान छिपा, पहचान गुप्त, नाम बताए, पोस्ट बॉक्स
threat:
  en: threat, threaten, intimidate, pressure, attack, retaliation, revenge, afraid, scared,
    withdraw, whistleblower, take back
  hi: धमकी, धमका, दबाव, हमला, वापस लेने, डरा, वापस लो, वापस लेना
transfer:
  en: transfer, forward, wrong department, wrong office, wrong pio, wrong authority, wrong ministry,
    another department, other department, another office, other office, different offices,
    different departments, multiple departments, another authority, not pertain, not related,
    not concerned, not our, redirect, passed on, passing the buck, apply separately,
    concerned department, concerned office, concerned authority, not belong, not with us,
    not held by, wrong address
  hi: अंतरण, अंतरित, हस्तांतरण, हस्तांतरित, स्थानांतरित, ट्रांसफर, फॉरवर्ड, गलत विभाग, गलत दफ्तर,
    गलत जगह, गलत कार्यालय, galat office, galat department, दूसरे विभाग, दूसरे दफ्तर, दूसरे कार्यालय,
    dusre office, dusre department, संबंधित नहीं, अन्य विभाग, हमारे विभाग, हमारे यहां, हमारा मामला,
    संबंधित विभाग, गलत पते, दूसरी जगह
urgency:
  en: urgent, emergency, immediately, 48 hours, 48 hrs, life and liberty, life or liberty, liberty,
    life at risk, life in danger, life threat, tatkal, fast, quickly, detained, detention, arrested,
    custody, dying, icu, faster, life and death, critical, at the earliest
  hi: तुरंत, तत्काल, जल्दी, फौरन, अर्जेंट, इमरजेंसी, 48 घंटे, जान का खतरा, जान को खतरा, जान खतरे,
    जीवन, स्वतंत्रता, हिरासत, गिरफ्तार, आपात, जिंदगी, जान पर, जीवन मरण, अति आवश्यक
holiday:
  en: holiday, sunday, saturday, weekend, working days, calendar days, counted, counting, calculate,
    from which date, start from, date of receipt
  hi: रविवार, अवकाश, कार्य दिवस, गिनती, गिनें, गणना, किस तारीख से
certified:
  en: certified, attested, true copy, stamp, seal, unsigned, authenticated, certification, and sign,
    no sign, no signature, not signed, without signature
  hi: प्रमाणित, सत्यापित, मुहर, मोहर, सील, हस्ताक्षर, दस्तखत, अटेस्टेड, सर्टिफाइड, नकल,
    सत्य प्रतिलिपि
inspection:
  en: inspect, see the file, see files, see the records, see original, view the file, look at,
    go through, verify in person, come and see, come to office, visit, take photos, photograph,
    take notes, examine records
  hi: निरीक्षण, मुआयना, अवलोकन, देखना, देख सकते, देख सकता, जाकर, आकर, फोटो खींच, इंस्पेक्शन
materialSample:
  en: sample, specimen, material, cement, concrete, construction quality, road work
  hi: नमूना, सैंपल, सामग्री, सीमेंट, निर्माण कार्य, गुणवत्ता
noting:
  en: noting, file noting, note sheet, notesheet, office note, green sheet, remarks, internal notes,
    correspondence, file movement
  hi: नोटिंग, नोटशीट, नोट शीट, टिप्पणी, टिप्पण, पत्राचार
electronic:
  en: pendrive, pen drive, cd, dvd, soft copy, softcopy, pdf, email, e mail, mail, electronic,
    digital, scanned, excel, usb, whatsapp, hard copy
  hi: पेनड्राइव, पेन ड्राइव, सीडी, ईमेल, सॉफ्ट कॉपी, पीडीएफ, डिजिटल, इलेक्ट्रॉनिक, व्हाट्सएप
recordType:
  en: cctv, footage, video recording, audio, log book, logbook, minutes, circular, muster roll,
    vouchers, bills, map, measurement book, legal opinion, recording, camera, call log
  hi: सीसीटीवी, फुटेज, रिकॉर्डिंग, लॉग बुक, लॉगबुक, मस्टर रोल, वाउचर, नक्शा, परिपत्र, खतौनी, खसरा,
    कैमरा
opinion:
  en: opinion, ask why, why questions, clarification, explanation, hypothetical, interpretation,
    advice, yes or no, ask questions, question form, interrogative, not information,
    create information, what can i ask, what can be asked, what information, what kind of,
    what type of, what all, questions cannot, questions not allowed, not a record,
    not covered under information
  hi: राय, स्पष्टीकरण, काल्पनिक, सलाह, प्रश्नवाचक, सवाल पूछ, प्रश्न पूछ, क्यों पूछ, क्या क्या,
    किस तरह की, कौन सी जानकारी, कौन सी सूचना, प्रश्नात्मक
grievance:
  en: grievance, stuck, pension, refund, pf, epf, provident fund, ration card, scholarship,
    mutation, passport delay, driving licence, water connection, electricity connection,
    action taken, daily progress, not credited, work done, pothole, arrears
  hi: अटका, रुका, रुकी, पेंशन, राशन कार्ड, rashan, छात्रवृत्ति, दाखिल खारिज, नामांतरण, काम नहीं,
    समस्या, रिफंड, किस्त
publication:
  en: website, web site, publish, suo motu, suo moto, suomoto, proactive, voluntary, upload,
    display, notice board, public domain, made public, be public, on their own, on its own,
    by itself, without asking, without rti, without filing, without applying, mandatory disclosure,
    17 manuals, manuals, directory, citizen charter, put online, available online, posted online,
    signboard, sign board, name board, board outside, self disclosure, transparency audit
  hi: वेबसाइट, websait, प्रकाशित, छापना, सार्वजनिक, स्वतः, स्वप्रेरणा, अपने आप, खुद, बिना मांगे,
    बिना आवेदन, bina rti, बिना आरटीआई, अपलोड, सूचना पट, नोटिस बोर्ड, दीवार, स्वयं, 17 बिंदु, मैनुअल,
    सत्रह बिंदु, नेट पर, साइट, बोर्ड लगाना, ऑनलाइन डालना, प्रकटन, प्रकटीकरण
publicSpending:
  en: beneficiary, subsidy, budget, scheme, expenditure, funds, permits, concessions, policy,
    mgnrega, nrega, development work, money spent, amount spent, mplads
  hi: लाभार्थी, सब्सिडी, बजट, योजना, मनरेगा, नरेगा, निधि, आवास, नीति, का हिसाब, हिसाब किताब, विकास कार्य
recordKeeping:
  en: record keeping, maintain records, maintenance of records, computerise, digitise, catalogue,
    indexed, retention, record management, digitisation
  hi: रखरखाव, रख रखाव, कंप्यूटरीकरण, सूचीबद्ध
